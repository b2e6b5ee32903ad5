import zipWith from 'lodash/zipWith';
import { getProgress, interpolateNumber, sampleParabola, sampleSine } from './animation';
import { PARTS, SOLE_Y, type Part } from './mascotParts';
import { renderGroup } from './svg';
import { GROUND_SPEED, MASCOT_SCALE } from './theme';
import { BEAT, WALKS } from './timeline';

const FLIGHT_DURATION = 2 * BEAT;

// Coordinates are in units of the mascot SVG files.
const SHELL_TOP_Y = 92;
const LANDING_X = -24;
const LANDING_Y = SOLE_Y - 10;

function renderParcel(parcel: Part, releaseTime: number, time: number, bodyY: number): string {
  const flight = getProgress(time, releaseTime, FLIGHT_DURATION);
  const groundTime = Math.max(0, time - releaseTime - FLIGHT_DURATION);
  const bounce = sampleParabola(getProgress(groundTime, 0, 0.3));
  const stackHeight = SHELL_TOP_Y - parcel.y;
  const sway = 0.08 * stackHeight * sampleSine(time - 0.003 * stackHeight, 2 * BEAT);

  const scrollX = (groundTime * GROUND_SPEED) / MASCOT_SCALE;
  const arcHeight = 0.5 * (LANDING_Y - parcel.y) * sampleParabola(flight) + 12 * bounce;
  const x = interpolateNumber(parcel.x + sway, LANDING_X, flight * (1.4 - 0.4 * flight)) - scrollX;
  const y = interpolateNumber(parcel.y + bodyY, LANDING_Y, flight) - arcHeight;
  const angle = interpolateNumber(parcel.angle + sway, -360, flight) - 14 * bounce;

  return renderGroup(`translate(${x} ${y}) rotate(${angle})`, ...parcel.shapes);
}

/** Releases the top parcel at the end of each walk. `bodyY` is the shell's vertical offset. */
export function renderParcels(time: number, bodyY: number): string {
  const parcels = zipWith(PARTS.parcels, WALKS, (parcel, walk) =>
    renderParcel(parcel, walk.endTime, time, bodyY),
  );
  return parcels.reverse().join('');
}
