import sumBy from 'lodash/sumBy';

export const DAY_MS = 86_400_000;

/** The steps that the user takes, by ISO instant. A provider may have recorded only some of them. */
export type StepSamples = Record<string, number>;

export function sumSteps(samples: StepSamples, startEpochMs: number, endEpochMs: number): number {
  return sumBy(Object.entries(samples), ([time, steps]) =>
    Date.parse(time) >= startEpochMs && Date.parse(time) < endEpochMs ? steps : 0,
  );
}
