import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AbsenceSummary } from './domain/absence';
import type { LocalDate } from './domain/localDate';
import type { Milestone } from './domain/streak';

export const Routes = {
  onboarding: 'onboarding',
  unreadableStorage: 'unreadableStorage',
  tabs: 'tabs',
  home: 'home',
  history: 'history',
  settings: 'settings',
  manualEntry: 'manualEntry',
  adReset: 'adReset',
  celebration: 'celebration',
  absenceSummary: 'absenceSummary',
  ledger: 'ledger',
  quotaEditor: 'quotaEditor',
  weightEditor: 'weightEditor',
  reminderTimeEditor: 'reminderTimeEditor',
  howItWorks: 'howItWorks',
  privacy: 'privacy',
  eraseData: 'eraseData',
  feedback: 'feedback',
  feedbackEditor: 'feedbackEditor',
  discardFeedback: 'discardFeedback',
} as const;

export type MainTabParams = {
  [Routes.home]: undefined;
  [Routes.history]: undefined;
  [Routes.settings]: undefined;
};

export type RootStackParams = {
  [Routes.onboarding]: undefined;
  [Routes.unreadableStorage]: undefined;
  [Routes.tabs]: NavigatorScreenParams<MainTabParams> | undefined;
  [Routes.manualEntry]: { date: LocalDate };
  [Routes.adReset]: undefined;
  [Routes.celebration]: Milestone;
  [Routes.absenceSummary]: AbsenceSummary;
  [Routes.ledger]: undefined;
  [Routes.quotaEditor]: undefined;
  [Routes.weightEditor]: undefined;
  [Routes.reminderTimeEditor]: undefined;
  [Routes.howItWorks]: undefined;
  [Routes.privacy]: undefined;
  [Routes.eraseData]: undefined;
  [Routes.feedback]: undefined;
  [Routes.feedbackEditor]: { editedItemId: string };
  [Routes.discardFeedback]: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
