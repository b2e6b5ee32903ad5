import type { Feedback } from '../../domain/feedbackSchema';
import type { LocalDate } from '../../domain/localDate';
import type { WalkerProfile } from '../../domain/settings';
import type { Milestone } from '../../domain/streak';
import type { DeliveryResult } from '../../services/FeedbackClient';
import type { SettingsChange } from './settingsActions';

/**
 * No action throws or rejects. One that fails shows a toast and returns false. One that would write
 * in the wrong `dataStatus`, such as a save queued behind an erase, only returns false.
 */
export interface Actions {
  enterForeground(): Promise<boolean>;
  retryLoadingData(): Promise<boolean>;
  enterBackground(): void;
  runBackgroundRefresh(): Promise<boolean>;
  completeOnboarding(profile: WalkerProfile): Promise<boolean>;
  eraseAllData(): Promise<boolean>;
  refreshSteps(): Promise<boolean>;
  pollTodaySteps(): Promise<boolean>;
  saveManualEntry(date: LocalDate, steps: number): Promise<boolean>;
  saveQuota(dailyQuota: number): Promise<boolean>;
  updateSettings(change: SettingsChange): Promise<boolean>;
  requestMotionPermission(): Promise<boolean>;
  requestNotificationPermission(): Promise<boolean>;
  watchAd(): Promise<boolean>;
  recordCelebration(milestone: Milestone): boolean;
  markAbsenceSeen(): void;
  changeMascotLine(): boolean;
  addOutboxItem(feedback: Feedback, replacedId?: string): boolean;
  recordDelivery(id: string, status: DeliveryResult): boolean;
}
