import findLast from 'lodash/findLast';
import range from 'lodash/range';
import sample from 'lodash/sample';
import type { StepData } from './model';
import { getTodayMilestone } from './streak';

export const MASCOT_MOODS = [
  'cheerful',
  'nudge',
  'worried',
  'pleading',
  'determined',
  'celebrating',
  'milestone',
] as const;

/** Selects the list of lines. `milestone` uses the art of the `celebrating` stage. */
export type MascotMood = (typeof MASCOT_MOODS)[number];
export type MascotStage = Exclude<MascotMood, 'milestone'>;

export interface MascotLine {
  mood: MascotMood;
  index: number;
}

export interface DebtLevel {
  stage: MascotStage;
  minBalance: number;
  parcelCount: number;
}

const DEBT_FREE_LEVEL: DebtLevel = { stage: 'cheerful', minBalance: 0, parcelCount: 0 };

const DEBT_LEVELS: DebtLevel[] = [
  { stage: 'nudge', minBalance: 1, parcelCount: 1 },
  { stage: 'worried', minBalance: 5000, parcelCount: 2 },
  { stage: 'pleading', minBalance: 20_000, parcelCount: 3 },
  { stage: 'determined', minBalance: 50_000, parcelCount: 4 },
];

export function getDebtLevel(balance: number): DebtLevel {
  return findLast(DEBT_LEVELS, level => balance >= level.minBalance) ?? DEBT_FREE_LEVEL;
}

export function getMascotStage({ history, todayRecord }: StepData): MascotStage {
  return todayRecord.met ? 'celebrating' : getDebtLevel(history.debtLedger.balance).stage;
}

export function getMascotMood(stepData: StepData): MascotMood {
  return getTodayMilestone(stepData) === null ? getMascotStage(stepData) : 'milestone';
}

/** Picks one of the `lineCount` lines of `mood` at random, never `previousLine`. */
export function pickMascotLine(
  mood: MascotMood,
  lineCount: number,
  previousLine: MascotLine | null,
): MascotLine {
  const excludedIndex = previousLine?.mood === mood ? previousLine.index : null;
  const candidateIndexes = range(lineCount).filter(index => index !== excludedIndex);
  return { mood, index: sample(candidateIndexes) ?? 0 };
}
