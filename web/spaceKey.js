const SPACE_KEY_ROLES = ["checkbox", "radio", "switch", "tab"];

/** react-native-web activates only buttons with Space; ARIA expects these roles too. */
export function handleSpaceKey(event) {
  const isNativeInput = event.target instanceof HTMLInputElement;
  if (event.key !== " " || isNativeInput) return;
  if (SPACE_KEY_ROLES.includes(event.target.role)) {
    event.preventDefault();
    event.target.click();
  }
}
