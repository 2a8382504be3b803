import { KeyboardController } from "react-native-keyboard-controller";

/** A phone attaches a page only as it slides in, and takes the focus from the one that left. */
export const FOCUS_WAITS_FOR_PAGE = true;

/** Android's Back closes the keyboard and leaves the focus, which a swipe must not reopen. */
export const isKeyboardOpen = () => KeyboardController.isVisible();

export function focusWithCaret(input, caret) {
  input.focus();
  if (caret !== undefined) input.setSelection(caret, caret);
}

/** Props for an input whose text is selected as it gets the focus. */
export const selectingOnFocus = (onFocus) => ({
  selectTextOnFocus: true,
  onFocus,
});

/** Props for controls that leave the focus where it is. On a phone, all do. */
export const keepingFocus = {};
