// All times and durations in this directory are in seconds.
export const DURATION = 15;
export const FRAME_RATE = 30;

/** One footfall and one quarter note, which keeps the animation in sync with the soundtrack. */
export const BEAT = 0.45;

export type Meal = 'breakfast' | 'lunch' | 'dinner';

export interface Walk {
  meal: Meal;
  startTime: number;
  endTime: number;
}

export const WALKS: readonly [Walk, Walk, Walk] = [
  { meal: 'breakfast', startTime: 8 * BEAT, endTime: 11 * BEAT },
  { meal: 'lunch', startTime: 12 * BEAT, endTime: 15 * BEAT },
  { meal: 'dinner', startTime: 16 * BEAT, endTime: 19 * BEAT },
];

export const SUMMARY_TIME = 20 * BEAT;
export const END_CARD_TIME = 26 * BEAT;
