import { drawBlurred } from "./drawing";

const BACKGROUND = "#B9CBC9";
const FINGER_WIDTH = 0.46;
const FINGERS = [
  { centerX: 0.52, top: 0.24 },
  { centerX: 1, top: 0.09 },
  { centerX: 1.48, top: 0.2 },
];
const GRADIENTS = `
  <linearGradient id="finger">
    <stop stop-color="#2A1207" stop-opacity="0.5"/><stop offset="0.2" stop-color="#2A1207" stop-opacity="0.08"/>
    <stop offset="0.42" stop-color="#FFE6D2" stop-opacity="0.1"/><stop offset="0.75" stop-color="#2A1207" stop-opacity="0.12"/>
    <stop offset="1" stop-color="#2A1207" stop-opacity="0.58"/>
  </linearGradient>
  <linearGradient id="nail">
    <stop stop-color="#B07F6C"/><stop offset="0.3" stop-color="#DDB3A1"/><stop offset="0.7" stop-color="#CFA18F"/>
    <stop offset="1" stop-color="#9F6F5D"/>
  </linearGradient>`;
/** Relative to the middle of the fingertip. */
const NAIL_PATH =
  "M-0.155 0.15 C-0.15 -0.005 0.15 -0.005 0.155 0.15 L0.145 0.36 C0.13 0.52 -0.13 0.52 -0.145 0.36 Z";

/** Masks a wide picture of skin into three fingertips, and gives the middle nail a streak. */
export function drawFingertips(): string {
  const outlines = FINGERS.map(({ centerX, top }) => getFingerPath(centerX, top));
  const streak = `<rect x="1.012" y="0.135" width="0.05" height="0.425" fill="#4A2A1B" opacity="0.85"/>`;
  return [
    GRADIENTS,
    `<path d="M0 0H2V1.2H0Z ${outlines.join(" ")}" fill="${BACKGROUND}" fill-rule="evenodd"/>`,
    ...outlines.map((outline) => `<path d="${outline}" fill="url(#finger)"/>`),
    ...FINGERS.map(
      ({ centerX, top }) => `<g transform="translate(${centerX} ${top})">${drawNail()}</g>`,
    ),
    drawBlurred(streak, 0.005),
  ].join("");
}

function getFingerPath(centerX: number, top: number): string {
  const [left, right] = [centerX - FINGER_WIDTH / 2, centerX + FINGER_WIDTH / 2];
  return `M${left} 1.1 L${left + 0.012} ${top + 0.3} C${left + 0.012} ${top - 0.1} ${right - 0.012} ${top - 0.1} ${right - 0.012} ${top + 0.3} L${right} 1.1 Z`;
}

function drawNail(): string {
  const crease =
    'fill="none" stroke="#3A1D0F" stroke-width="0.007" stroke-linecap="round" opacity="0.22"';
  return `
    <path d="${NAIL_PATH}" fill="url(#nail)" stroke="#4A2715" stroke-opacity="0.4" stroke-width="0.014"/>
    <path d="M-0.148 0.14 C-0.14 0.002 0.14 0.002 0.148 0.14 C0.1 0.06 -0.1 0.06 -0.148 0.14 Z" fill="#F1E2D3" opacity="0.85"/>
    <path d="M-0.085 0.445 C-0.05 0.365 0.05 0.365 0.085 0.445 C0.04 0.485 -0.04 0.485 -0.085 0.445 Z" fill="#F0D9CC" opacity="0.5"/>
    <path d="M-0.12 0.7 Q0 0.675 0.12 0.7 M-0.15 0.745 Q0 0.735 0.15 0.745 M-0.11 0.785 Q0 0.81 0.11 0.785" ${crease}/>`;
}
