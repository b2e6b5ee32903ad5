import sumBy from 'lodash/sumBy';
import {
  easeInOut,
  easeOutBack,
  getProgress,
  interpolateNumber,
  sampleParabola,
  sampleSine,
} from './animation';
import { renderLegs, type Gait } from './legs';
import { FACES, PARTS, SOLE_Y, type Face } from './mascotParts';
import { renderParcels } from './parcels';
import { renderGroup } from './svg';
import { CENTER_X, GROUND_Y, MASCOT_SCALE } from './theme';
import { BEAT, END_CARD_TIME, WALKS } from './timeline';

const BODY_CENTER_X = 118;
const BLINK_TIMES = [1.3, 3.1, 6.3, 8, 10.4];
const JUMP_TIMES = [0.5, 2.5, 4.5].map(beats => END_CARD_TIME + beats * BEAT);
const JUMP_DURATION = 1.5 * BEAT;
const SQUASH_TIMES = [END_CARD_TIME, ...JUMP_TIMES.map(jumpTime => jumpTime + JUMP_DURATION)];
const WINK_TIME = END_CARD_TIME + 6.25 * BEAT;

/** Rises from 0 to 1 and back over `duration` after each of `startTimes`. */
function samplePulses(time: number, startTimes: number[], duration: number): number {
  return sumBy(startTimes, startTime => sampleParabola(getProgress(time, startTime, duration)));
}

function selectFace(time: number): Face {
  const isParcelFalling = WALKS.some(({ endTime }) => time > endTime && time < endTime + 2 * BEAT);
  if (time >= WINK_TIME) {
    return FACES.nudge;
  }
  if (isParcelFalling || time >= END_CARD_TIME) {
    return FACES.celebrating;
  }
  return time <= WALKS[0].endTime ? FACES.determined : FACES.cheerful;
}

function renderHead(time: number): string {
  const face = selectFace(time);
  const releasedCount = sumBy(WALKS, walk => easeOutBack(getProgress(time, walk.endTime, 0.4)));
  const y = 116 - 4 * releasedCount + 1.2 * sampleSine(time, BEAT);
  const angle = 3 - 3 * releasedCount + 2 * sampleSine(time, 2 * BEAT);
  const eyeScale = 1 - 0.9 * samplePulses(time, BLINK_TIMES, 0.2);

  return renderGroup(
    `translate(177 ${y}) rotate(${angle})`,
    renderGroup(`rotate(${10 * sampleSine(time - 0.1, BEAT)} -40 -16)`, PARTS.headbandKnot),
    PARTS.head,
    renderGroup(`translate(0 7) scale(1 ${eyeScale}) translate(0 -7)`, face.eyes),
    face.expression,
  );
}

function renderBody(time: number, gait: Gait): string {
  const bodyY = -3 * sampleSine(time, 2 * BEAT) ** 2 * gait.walkWeight;
  const tail = renderGroup(`rotate(${9 * sampleSine(time, 2 * BEAT)} 34 164)`, PARTS.tail);

  return [
    renderLegs(PARTS.farLegs, { ...gait, phase: gait.phase + 1 }),
    renderGroup(`translate(0 ${bodyY})`, tail, PARTS.neck),
    renderLegs(PARTS.nearLegs, gait),
    renderGroup(`translate(0 ${bodyY})`, PARTS.shell),
    renderParcels(time, bodyY),
    renderGroup(`translate(0 ${bodyY})`, renderHead(time)),
  ].join('');
}

export function renderMascot(time: number): string {
  const transition = easeInOut(getProgress(time, END_CARD_TIME, 2 * BEAT));
  const x = interpolateNumber(CENTER_X + 50, CENTER_X, transition);
  const y = interpolateNumber(GROUND_Y, 1060, transition);
  const scale = interpolateNumber(MASCOT_SCALE, 2.3, transition);

  const walkWeight = 1 - getProgress(time, END_CARD_TIME, BEAT / 2);
  const jumpWeight = samplePulses(time, JUMP_TIMES, JUMP_DURATION);
  const squash = 0.09 * samplePulses(time, SQUASH_TIMES, BEAT / 2);
  const origin = `translate(${-BODY_CENTER_X} ${-SOLE_Y})`;

  return renderGroup(
    `translate(${x} ${y}) scale(${scale})`,
    renderGroup(`scale(${1 - 0.3 * jumpWeight}) ${origin}`, PARTS.shadow),
    renderGroup(
      `scale(${1.12 + 0.08 * jumpWeight}) ${origin}`,
      `<g opacity="${transition}">${PARTS.sparkles}</g>`,
    ),
    renderGroup(
      `translate(0 ${-46 * jumpWeight}) rotate(${-9 * jumpWeight})
        scale(${1 + squash / 2} ${1 - squash}) ${origin}`,
      renderBody(time, { phase: time / BEAT, walkWeight, jumpWeight }),
    ),
  );
}
