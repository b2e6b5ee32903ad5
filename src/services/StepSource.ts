import type { LocalDate } from '../domain/localDate';
import type { MotionPermissionStatus } from './PermissionStatus';

/** Only `requestPermission` prompts, so the other methods are safe in a background task. */
export interface StepSource {
  getPermissionStatus(): Promise<MotionPermissionStatus>;
  /** Call only from a user action. */
  requestPermission(): Promise<MotionPermissionStatus>;
  /** Opens the system screen that holds the permission. */
  openPermissionSettings(): Promise<void>;
  /**
   * Resolves null, without a query, for a date that the source does not keep.
   * Rejects when the read fails or the permission is missing.
   */
  getStepsForDate(date: LocalDate): Promise<number | null>;
  getTodaySteps(): Promise<number | null>;
  /** Resolves the first date that the source holds in full. It is tomorrow if recording began today. */
  getCoverageStartDate(): Promise<LocalDate>;
  /** Returns the shortest useful interval between two calls of `getTodaySteps`. */
  getPollIntervalMs(): number;
}
