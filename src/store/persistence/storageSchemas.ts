import { z } from 'zod/v3';
import { feedbackSchema } from '../../domain/feedbackSchema';
import { LOCAL_DATE_PATTERN, LOCAL_TIME_PATTERN, type LocalDate } from '../../domain/localDate';
import { MASCOT_MOODS, type MascotLine } from '../../domain/mascot';
import type { DayRecord, OutboxItem, Settings, StepHistory } from '../../domain/model';
import { quotaSchema, weightSchema } from '../../domain/numberSchemas';
import { hasAscendingDates, isDayRecord, isDebtEntry } from './recordGuards';

export interface UiState {
  mascotLine: MascotLine | null;
  lastForegroundDate: LocalDate | null;
}

/** The Android provider chosen at the first grant. */
export interface StepProviderState {
  provider: 'healthConnect' | 'recordingApi';
  /** The date of the latest grant; null after a revocation. */
  recordingStartDate: LocalDate | null;
}

export interface StoredValues {
  settings: Settings;
  stepHistory: StepHistory;
  todayRecord: DayRecord;
  feedbackOutbox: OutboxItem[];
  uiState: UiState;
  stepProvider: StepProviderState;
}

export type StorageKey = keyof StoredValues;

const localDateSchema = z.string().regex(LOCAL_DATE_PATTERN);
const countSchema = z.number().int().nonnegative();

function createArraySchema<Item>(isItem: (value: unknown) => value is Item): z.ZodType<Item[]> {
  return z.custom<Item[]>(value => Array.isArray(value) && value.every(isItem));
}

/** `settings` is first because `removeStoredValues` removes the keys in this order. */
export const STORAGE_SCHEMAS: { [Key in StorageKey]: z.ZodType<StoredValues[Key]> } = {
  settings: z.object({
    dailyQuota: quotaSchema,
    weightKg: weightSchema,
    reminderEnabled: z.boolean(),
    reminderTime: z.string().regex(LOCAL_TIME_PATTERN),
    stepSource: z.enum(['sensor', 'manual']),
    onboardedAt: z.string().datetime(),
    onboardingDate: localDateSchema,
  }),
  stepHistory: z.object({
    dayRecords: createArraySchema(isDayRecord).refine(
      records => records.length > 0 && hasAscendingDates(records),
    ),
    resetDates: z.array(localDateSchema),
    lastFinalizedDate: localDateSchema,
    debtEntries: createArraySchema(isDebtEntry),
    debtLedger: z.object({ balance: countSchema, updatedAt: z.string().datetime() }),
    streakState: z.object({
      current: countSchema,
      longest: countSchema,
      lastMetDate: localDateSchema.nullable(),
      lastCelebratedMilestone: countSchema.nullable(),
      lastCelebratedDate: localDateSchema.nullable(),
    }),
  }),
  todayRecord: z.custom<DayRecord>(isDayRecord),
  feedbackOutbox: z.array(feedbackSchema.extend({ status: z.enum(['pending', 'sent', 'failed']) })),
  uiState: z.object({
    mascotLine: z.object({ mood: z.enum(MASCOT_MOODS), index: countSchema }).nullable(),
    lastForegroundDate: localDateSchema.nullable(),
  }),
  stepProvider: z.object({
    provider: z.enum(['healthConnect', 'recordingApi']),
    recordingStartDate: localDateSchema.nullable(),
  }),
};
