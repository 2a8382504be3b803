let holding = false;

// A browser takes a moving finger for a scroll, and ends the drag, unless this listener was
// there before the touch began.
document.addEventListener(
  "touchmove",
  (event) => holding && event.preventDefault(),
  { passive: false },
);
for (const start of ["touchstart", "touchend"]) {
  document.addEventListener(start, () => (holding = false), { capture: true });
}

/** Keeps the page from scrolling until the finger lifts. */
export function holdScrolling() {
  holding = true;
}
