import { range } from 'd3-array';

/** Every shape is drawn in a square of this size, with the origin at the top left. */
export const CANVAS_SIZE = 1024;

const CENTER = CANVAS_SIZE / 2;
/** The course rises to the right, in the direction of travel. */
const COURSE_TRANSFORM = `rotate(-8 ${CENTER} ${CENTER})`;

/** The nearer line has larger buoys. The paddle blade enters between two buoys of the first. */
const BUOY_LINES = [
  { y: 742, radius: 17, spacing: 96, opacity: 0.65 },
  { y: 852, radius: 23, spacing: 126, opacity: 0.4 },
];

const HULL_PATH =
  'M72 592 Q260 570 400 568 L560 560 Q780 556 956 568 Q930 634 760 638 L330 638 Q130 636 72 592Z';
const TORSO_PATH = 'M338 584 Q350 480 420 394 Q452 358 494 378 Q530 400 514 444 Q462 510 450 584Z';
const ARMS_PATH = 'M482 420 L664 462 M470 398 L560 388 L618 336';
const BLADE_PATH = 'M150 -11 Q220 -44 300 -40 Q326 -4 304 36 Q220 42 150 11Z';

const PADDLE = `<g transform="translate(650 424) rotate(70)">
  <rect x="-160" y="-11" width="320" height="22"/>
  <path d="${BLADE_PATH}"/>
  <path d="${BLADE_PATH}" transform="rotate(180)"/>
</g>`;

/** Scales `content` about the centre of the canvas. */
export function scaleArtwork(content: string, scale: number): string {
  return `<g transform="scale(${scale})" transform-origin="${CENTER} ${CENTER}">${content}</g>`;
}

/** Draws a K1 from the side, with the paddler at the catch. */
export function drawKayak(color: string): string {
  return `<g transform="${COURSE_TRANSFORM}" fill="${color}" stroke-linejoin="round">
    <mask id="paddle-outline">
      <rect width="100%" height="100%" fill="white"/>
      <g fill="black" stroke="black" stroke-width="26">${PADDLE}</g>
    </mask>
    <path d="${HULL_PATH}" mask="url(#paddle-outline)"/>
    <path d="${TORSO_PATH}"/>
    <circle cx="502" cy="302" r="54"/>
    <path d="${ARMS_PATH}" fill="none" stroke="${color}" stroke-width="44" stroke-linecap="round"/>
    ${PADDLE}
  </g>`;
}

/** Draws the buoys that are at most `maxDistance` from the centre of the canvas. */
export function drawBuoyLines(color: string, maxDistance: number): string {
  const lines = BUOY_LINES.map(({ y, radius, spacing, opacity }) => {
    const buoys = range(-10, 11)
      .map((index) => CENTER + index * spacing)
      .filter((x) => Math.hypot(x - CENTER, y - CENTER) <= maxDistance)
      .map((x) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`);
    return `<g opacity="${opacity}">${buoys.join('')}</g>`;
  });
  return `<g transform="${COURSE_TRANSFORM}" fill="${color}">${lines.join('')}</g>`;
}
