/**
 * A ref callback that moves the focus into a sheet, and back to its opener on
 * unmount. Modal does neither for a stacked sheet or one with an autoFocus input.
 */
export function createSheetFocusRef() {
  const opener = document.activeElement;

  function restoreFocus() {
    if (document.activeElement === document.body) opener.focus();
  }

  return (sheetElement) => {
    if (!sheetElement) {
      // Deferred until the opener is displayed and Modal's focus trap is off.
      setTimeout(restoreFocus);
    } else if (!sheetElement.contains(document.activeElement)) {
      sheetElement.querySelector("button")?.focus();
    }
  };
}
