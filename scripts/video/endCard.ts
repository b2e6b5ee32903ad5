import times from 'lodash/times';
import { getProgress, sampleSine } from './animation';
import { renderGradientBackground, renderGroup, renderIrisWipe } from './svg';
import { CELEBRATION_GRADIENT, CENTER_X, COLORS, CONFETTI_COLORS, HEIGHT } from './theme';
import { BEAT, END_CARD_TIME } from './timeline';

const ORIGIN_Y = 820;
const RAY_COUNT = 12;
const CONFETTI_COUNT = 34;

/** Radians. Multiples of this angle distribute particles evenly without a random source. */
const GOLDEN_ANGLE = 2.39996;

function renderRay(index: number): string {
  return `<path d="M0 0l-130-1000h260z" transform="rotate(${(360 * index) / RAY_COUNT})"
    fill="${COLORS.white}" fill-opacity=".07"/>`;
}

function renderConfetti(index: number, elapsedTime: number): string {
  const distance = (220 + 5 * index) * (1 - Math.exp(-5 * elapsedTime));
  const x = distance * Math.cos(index * GOLDEN_ANGLE) + 10 * sampleSine(elapsedTime + index, 1.7);
  const y = distance * (0.7 * Math.sin(index * GOLDEN_ANGLE) - 0.25) + 70 * elapsedTime;
  const angle = 47 * index + (index % 2 === 0 ? 140 : -140) * elapsedTime;
  const color = CONFETTI_COLORS[index % CONFETTI_COLORS.length];

  return renderGroup(
    `translate(${x} ${y}) rotate(${angle}) scale(${getProgress(elapsedTime, 0, 0.1)})`,
    index % 3 === 0
      ? `<circle r="9" fill="${color}"/>`
      : `<rect x="-14" y="-7" width="28" height="14" rx="4" fill="${color}"/>`,
  );
}

export function renderEndCard(time: number): string {
  const confettiTime = time - END_CARD_TIME - BEAT;
  const confetti =
    confettiTime > 0 ? times(CONFETTI_COUNT, index => renderConfetti(index, confettiTime)) : [];

  return renderIrisWipe(
    { x: CENTER_X, y: ORIGIN_Y },
    getProgress(time, END_CARD_TIME, 0.5),
    renderGradientBackground(CELEBRATION_GRADIENT, HEIGHT),
    renderGroup(`translate(${CENTER_X} ${ORIGIN_Y})`, ...times(RAY_COUNT, renderRay), ...confetti),
  );
}
