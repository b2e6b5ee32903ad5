import { easeInOut, interpolateNumber, sampleParabola, sampleSine } from './animation';
import type { Part } from './mascotParts';
import { renderGroup } from './svg';
import { GROUND_SPEED, MASCOT_SCALE } from './theme';
import { BEAT } from './timeline';

export interface Gait {
  /** Beats elapsed. A foot is in stance for one beat and in swing for the next. */
  phase: number;
  /** 1 while walking, 0 while standing. */
  walkWeight: number;
  /** 1 at the apex of a jump, 0 on the ground. */
  jumpWeight: number;
}

// A foot in stance moves at GROUND_SPEED, so it does not slide.
const HALF_STRIDE = (GROUND_SPEED * BEAT) / MASCOT_SCALE / 2;
const ANKLE = '0 22';

function renderLeg(leg: Part, index: number, gait: Gait): string {
  const phase = (gait.phase + index) % 2;
  const swing = Math.max(0, phase - 1);
  const strideOffset =
    phase < 1
      ? interpolateNumber(HALF_STRIDE, -HALF_STRIDE, phase)
      : interpolateNumber(-HALF_STRIDE, HALF_STRIDE, easeInOut(swing));
  const offsetX = strideOffset * gait.walkWeight;
  const lift = 9 * sampleParabola(swing) * gait.walkWeight;
  const shoeAngle = 15 * sampleSine(swing, 1) * gait.walkWeight;
  const jumpAngle = (index === 0 ? 32 : -36) * gait.jumpWeight;

  return renderGroup(
    `translate(${leg.x + offsetX} ${leg.y - lift}) rotate(${jumpAngle})`,
    renderGroup(`rotate(${-1.6 * offsetX} ${ANKLE})`, ...leg.shapes.slice(0, 1)),
    renderGroup(`rotate(${shoeAngle} ${ANKLE})`, ...leg.shapes.slice(1)),
  );
}

/** `legs` holds the rear and front leg of one side, which move in antiphase. */
export function renderLegs(legs: Part[], gait: Gait): string {
  return legs.map((leg, index) => renderLeg(leg, index, gait)).join('');
}
