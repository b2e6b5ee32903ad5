import type { TimeRange } from '../../domain/localDate';
import type { MotionPermissionStatus } from '../../services/PermissionStatus';

/** The parts of a `StepSource` that differ between the native APIs. */
export interface StepProvider {
  /** The provider holds this many days in full, today included, and part of the day before them. */
  retentionDayCount: number;
  pollIntervalMs: number;
  getPermissionStatus(): Promise<MotionPermissionStatus>;
  /** Resolves when the user has answered, or at once if the system no longer prompts. */
  showPermissionPrompt(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  /** Call only while the permission is granted. */
  readSteps(range: TimeRange): Promise<number>;
}

export interface AndroidStepProvider extends StepProvider {
  /** Call only while the permission is granted. Never prompts. */
  startRecording(): Promise<void>;
}
