// The marker and the credit. The letters are strokes, because a server often has no fonts.

const PLUM = "#5D1049";
const CREDIT = "© OpenStreetMap contributors";
const LETTER_GAP = 4.6;
const LETTER_SCALE = 1.25;
const PADDING = 14;
const BOX_HEIGHT = 46;

const BOWL = "M0 -7a6 7 0 1 0 12 0a6 7 0 1 0 -12 0";

// Width and path. The baseline is at 0, small letters reach -14, and capitals -20.
const LETTERS = {
  " ": [4, ""],
  "©": [
    22,
    "M0 -10a11 11 0 1 0 22 0a11 11 0 1 0 -22 0M14.5 -13.3a4.8 4.8 0 1 0 0 6.6",
  ],
  M: [18, "M0 0V-20L9 -2L18 -20V0"],
  O: [17, "M0 -10a8.5 10 0 1 0 17 0a8.5 10 0 1 0 -17 0"],
  S: [13, "M12 -17C9 -22 0.5 -21 0.5 -15C0.5 -9 13 -12 13 -5C13 1 3 2 0 -3"],
  a: [12, `${BOWL}M12 -14V0`],
  b: [12, `${BOWL}M0 -21V0`],
  c: [10, "M10.5 -11.7a6 7 0 1 0 0 9.4"],
  e: [12, "M0 -7H12a6 7 0 1 0 -1.3 4.4"],
  i: [0.5, "M0 -14V0M0 -20v0.5"],
  n: [11, "M0 -14V0M0 -8C0 -16 11 -16 11 -9V0"],
  o: [12, BOWL],
  p: [12, `${BOWL}M0 -14V6`],
  r: [6, "M0 -14V0M0 -7Q0 -14 7 -14"],
  s: [10, "M9 -12C7 -15 0.5 -15 0.5 -10.5C0.5 -6 10 -8 10 -3.5C10 1 2 1 0 -2"],
  t: [7, "M2.5 -18V-4Q2.5 0 7 0M-0.5 -14H7"],
  u: [11, "M11 0V-14M11 -6C11 2 0 2 0 -5V-14"],
};

function credit(right, bottom) {
  let length = 0;
  const strokes = [...CREDIT].map((letter) => {
    const [width, path] = LETTERS[letter];
    const stroke = `<path transform="translate(${length})" d="${path}"/>`;
    length += width + LETTER_GAP;
    return stroke;
  });
  const left = right - (length - LETTER_GAP) * LETTER_SCALE - 2 * PADDING;
  return `
    <rect x="${left}" y="${bottom - BOX_HEIGHT}" width="100%" height="100%" rx="8" fill="white" opacity="0.85"/>
    <g transform="translate(${left + PADDING} ${bottom - 12}) scale(${LETTER_SCALE})"
       fill="none" stroke="#333" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">
      ${strokes.join("")}
    </g>`;
}

const marker = (tipX, tipY) => `
  <g transform="translate(${tipX} ${tipY})">
    <ellipse rx="18" ry="7" opacity="0.25"/>
    <path d="M0 0C-14 -26 -42 -48 -42 -76a42 42 0 0 1 84 0C42 -48 14 -26 0 0Z"
          fill="${PLUM}" stroke="white" stroke-width="5" stroke-linejoin="round"/>
    <circle cy="-76" r="15" fill="white"/>
  </g>`;

export const overlaySvg = (width, height) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${marker(width / 2, height / 2)}${credit(width, height)}
  </svg>`;
