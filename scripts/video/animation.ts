import clamp from 'lodash/clamp';

/** Returns 0 until `startTime`, then rises linearly to 1 over `duration`. */
export function getProgress(time: number, startTime: number, duration: number): number {
  return clamp((time - startTime) / duration, 0, 1);
}

export function interpolateNumber(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

export function easeInOut(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}

/** Overshoots 1 by 10% before it settles. */
export function easeOutBack(progress: number): number {
  return 1 + 2.7 * (progress - 1) ** 3 + 1.7 * (progress - 1) ** 2;
}

/** Returns 0 at `progress` 0 and 1, and 1 at `progress` 0.5. */
export function sampleParabola(progress: number): number {
  return 4 * progress * (1 - progress);
}

export function sampleSine(position: number, period: number): number {
  return Math.sin((2 * Math.PI * position) / period);
}
