export const FOCUS_WAITS_FOR_PAGE = false;

export const isKeyboardOpen = () => true;

export function focusWithCaret(input, caret) {
  // Or the browser would scroll the pager towards a page that is still sliding in.
  input.focus({ preventScroll: true });
  if (caret !== undefined) input.setSelectionRange(caret, caret);
}

// `selectTextOnFocus` selects after a timer here, which can swallow the first digit.
export const selectingOnFocus = (onFocus) => ({
  onFocus(event) {
    event.target.select();
    onFocus();
  },
});

export const keepingFocus = { onMouseDown: (event) => event.preventDefault() };
