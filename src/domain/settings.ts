import type { LocalDate } from './localDate';
import type { Settings } from './model';

export type WalkerProfile = Pick<Settings, 'dailyQuota' | 'weightKg'>;

export const DEFAULT_PROFILE: WalkerProfile = { dailyQuota: 6000, weightKg: 60 };

export function createSettings(
  profile: WalkerProfile,
  onboardingDate: LocalDate,
  onboardedAt: string,
): Settings {
  return {
    ...profile,
    reminderEnabled: true,
    reminderTime: '20:00',
    stepSource: 'sensor',
    onboardedAt,
    onboardingDate,
  };
}
