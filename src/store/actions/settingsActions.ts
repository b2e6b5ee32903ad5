import type { Settings } from '../../domain/model';
import type { ActionContext } from './ActionContext';
import { refreshSteps } from './refreshActions';
import { syncReminder } from './reminderActions';

export type SettingsChange = Partial<
  Pick<Settings, 'weightKg' | 'reminderEnabled' | 'reminderTime'>
>;

/** The first refresh gives the days that have ended the old quota; the second gives today the new. */
export async function saveQuota(context: ActionContext, dailyQuota: number): Promise<void> {
  await refreshSteps(context);
  const { settings: previousSettings, saveSettings } = context.settingsStore.getState();
  saveSettings({ dailyQuota });
  try {
    await refreshSteps(context);
  } catch (error) {
    saveSettings({ dailyQuota: previousSettings.dailyQuota });
    throw error;
  }
}

export async function updateSettings(
  context: ActionContext,
  change: SettingsChange,
): Promise<void> {
  context.settingsStore.getState().saveSettings(change);
  await syncReminder(context);
}
