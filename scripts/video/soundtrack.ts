import sumBy from 'lodash/sumBy';
import { getProgress, sampleSine } from './animation';
import { BEAT, DURATION, WALKS } from './timeline';

/** Hertz. */
export const SAMPLE_RATE = 32000;

type Harmonic = [frequencyRatio: number, amplitude: number, decayPerSecond: number];

interface Note {
  /** MIDI note number. */
  pitch: number;
  startTime: number;
  harmonics: Harmonic[];
}

const NOTE_DURATION = 2;
const ATTACK_DURATION = 0.006;
const FADE_OUT_DURATION = 0.3;

const MARIMBA: Harmonic[] = [
  [1, 0.12, 5],
  [2, 0.02, 9],
  [4, 0.02, 24],
];
const BASS: Harmonic[] = [
  [1, 0.08, 4],
  [2, 0.035, 6],
  [3, 0.015, 9],
];
const ACCOMPANIMENT: Harmonic[] = [[1, 0.035, 8]];
const CHIME: Harmonic[] = [[1, 0.04, 7]];

const CHORDS = {
  C: { root: 48, triad: [60, 64, 67] },
  F: { root: 53, triad: [60, 65, 69] },
  G: { root: 55, triad: [59, 62, 67] },
};

/** Each measure lasts two beats. `melody` holds eighth notes, and null is a rest. */
const MEASURES: { chord: keyof typeof CHORDS; melody: (number | null)[] }[] = [
  { chord: 'C', melody: [72, null, 76, 79] },
  { chord: 'C', melody: [81, 79, 76, null] },
  { chord: 'F', melody: [77, null, 81, 77] },
  { chord: 'G', melody: [74, null, 67, 71] },
  { chord: 'C', melody: [72, 74, 76, 72] },
  { chord: 'C', melody: [76, 77, 79, null] },
  { chord: 'F', melody: [72, 74, 77, 72] },
  { chord: 'F', melody: [77, 79, 81, null] },
  { chord: 'G', melody: [74, 76, 79, 74] },
  { chord: 'G', melody: [79, 81, 83, null] },
  { chord: 'C', melody: [84, null, 79, 76] },
  { chord: 'F', melody: [81, null, 77, 72] },
  { chord: 'G', melody: [74, 79, 81, 83] },
  { chord: 'C', melody: [84, 79, 84, null] },
  { chord: 'F', melody: [81, 77, 81, null] },
  { chord: 'G', melody: [79, 81, 83, 86] },
  { chord: 'C', melody: [84] },
];

function createNotes(
  pitches: (number | null)[],
  startTime: number,
  interval: number,
  harmonics: Harmonic[],
): Note[] {
  return pitches.flatMap((pitch, index) =>
    pitch === null ? [] : [{ pitch, startTime: startTime + index * interval, harmonics }],
  );
}

function createScore(): Note[] {
  const tune = MEASURES.flatMap(({ chord, melody }, index) => {
    const startTime = 2 * BEAT * index;
    const triadDelay = index === MEASURES.length - 1 ? 0 : BEAT;
    return [
      ...createNotes(melody, startTime, BEAT / 2, MARIMBA),
      ...createNotes([CHORDS[chord].root], startTime, 0, BASS),
      ...createNotes(CHORDS[chord].triad, startTime + triadDelay, 0.012, ACCOMPANIMENT),
    ];
  });
  const chimes = WALKS.flatMap(({ endTime }) => createNotes([91, 98], endTime, BEAT / 4, CHIME));
  return [...tune, ...chimes];
}

function sampleNote({ pitch, startTime, harmonics }: Note, time: number): number {
  const elapsedTime = time - startTime;
  if (elapsedTime < 0 || elapsedTime > NOTE_DURATION) {
    return 0;
  }
  const frequency = 440 * 2 ** ((pitch - 69) / 12);
  const sample = sumBy(
    harmonics,
    ([ratio, amplitude, decay]) =>
      amplitude * Math.exp(-decay * elapsedTime) * sampleSine(elapsedTime, 1 / (ratio * frequency)),
  );
  return sample * getProgress(elapsedTime, 0, ATTACK_DURATION);
}

/** Returns mono PCM samples at SAMPLE_RATE. */
export function synthesizeSoundtrack(): Float32Array {
  const notes = createScore();
  return Float32Array.from({ length: DURATION * SAMPLE_RATE }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const gain = 1 - getProgress(time, DURATION - FADE_OUT_DURATION, FADE_OUT_DURATION);
    return gain * sumBy(notes, note => sampleNote(note, time));
  });
}
