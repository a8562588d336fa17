const SPACE_KEY_ROLES = ["checkbox", "radio", "switch", "tab"];

const GROUP_ROLES = { radio: "radiogroup", tab: "tablist" };

const ARROW_STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** `keys` is the `aria-keyshortcuts` of the button that the shortcut presses. */
export const UNDO_SHORTCUT = {
  keys: "Control+Z Meta+Z",
  label: navigator.userAgent.includes("Mac") ? "⌘Z" : "Ctrl+Z",
};

function pressElement(element, event) {
  event.preventDefault();
  element.click();
}

function selectAdjacentOption(event) {
  const { target, key } = event;
  const group = target.closest(`[role=${GROUP_ROLES[target.role]}]`);
  const options = [...group.querySelectorAll(`[role=${target.role}]`)];
  const option = options.at(
    (options.indexOf(target) + ARROW_STEPS[key]) % options.length,
  );
  option.focus();
  pressElement(option, event);
}

function pressUndo(event) {
  const button = document.querySelector(
    `[aria-keyshortcuts="${UNDO_SHORTCUT.keys}"]`,
  );
  if (button) pressElement(button, event);
}

/** Adds Undo, and the keys that ARIA's roles promise but react-native-web lacks. */
export function handleKeyDown(event) {
  const { key, target } = event;
  if (target.matches("input, textarea") || event.altKey || event.shiftKey) {
    return;
  }
  if (event.ctrlKey || event.metaKey) {
    if (key.toLowerCase() === "z") pressUndo(event);
  } else if (key === "Enter" && event.repeat) {
    // A held key would take an order through every step.
    event.preventDefault();
  } else if (key === "Enter" && target.role === "link") {
    pressElement(target, event);
  } else if (key === " " && SPACE_KEY_ROLES.includes(target.role)) {
    pressElement(target, event);
  } else if (key in ARROW_STEPS && target.role in GROUP_ROLES) {
    selectAdjacentOption(event);
  }
}
