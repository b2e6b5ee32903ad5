import range from 'lodash/range';
import type { BadgeTier } from '../domain/streak';

/** Returns a closed path of `pointCount` points around the centre of a 100 × 100 box. */
function createRadialPath(pointCount: number, getRadius: (index: number) => number): string {
  const points = range(pointCount).map(index => {
    const angle = (2 * Math.PI * index) / pointCount;
    const x = 50 + getRadius(index) * Math.sin(angle);
    const y = 50 - getRadius(index) * Math.cos(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}z`;
}

/** A disc, a shield, a star and a rosette, each in a 100 × 100 box. */
export const BADGE_SHAPES: Record<BadgeTier, string> = {
  bronze: 'M50 7a43 43 0 1 0 0 86a43 43 0 1 0 0-86z',
  silver: 'M50 5q18 10 38 11v32q0 32-38 47q-38-15-38-47v-32q20-1 38-11z',
  gold: createRadialPath(10, index => (index % 2 === 0 ? 47 : 30)),
  rainbow: createRadialPath(144, index => 39 + 7 * Math.abs(Math.cos((index * Math.PI) / 12))),
};
