import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AbsenceSummarySheet } from '../features/absenceSummary/AbsenceSummarySheet';
import { AdResetSheet } from '../features/adReset/AdResetSheet';
import { CelebrationScreen } from '../features/celebration/CelebrationScreen';
import { DiscardFeedbackSheet } from '../features/feedback/DiscardFeedbackSheet';
import { FeedbackScreen } from '../features/feedback/FeedbackScreen';
import { HowItWorksScreen } from '../features/help/HowItWorksScreen';
import { PrivacyScreen } from '../features/help/PrivacyScreen';
import { LedgerScreen } from '../features/ledger/LedgerScreen';
import { ManualEntrySheet } from '../features/manualEntry/ManualEntrySheet';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { UnreadableStorageScreen } from '../features/recovery/UnreadableStorageScreen';
import { EraseDataSheet } from '../features/settings/EraseDataSheet';
import { QuotaEditorSheet } from '../features/settings/QuotaEditorSheet';
import { ReminderTimeEditor } from '../features/settings/ReminderTimeEditor';
import { WeightEditorSheet } from '../features/settings/WeightEditorSheet';
import { type RootStackParams, Routes } from '../routes';
import { useSessionStore } from '../store/StoresContext';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** `formSheet` has keyboard faults on Android, so `Sheet` draws and animates itself. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
};

export function RootStack(): ReactElement {
  const dataStatus = useSessionStore(state => state.dataStatus);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {dataStatus === 'onboarding' && (
        <Stack.Screen name={Routes.onboarding} component={OnboardingScreen} />
      )}
      {dataStatus === 'unreadable' && (
        <Stack.Screen name={Routes.unreadableStorage} component={UnreadableStorageScreen} />
      )}
      {dataStatus === 'ready' && (
        <>
          <Stack.Screen name={Routes.tabs} component={MainTabs} />
          <Stack.Screen name={Routes.ledger} component={LedgerScreen} />
          <Stack.Screen name={Routes.howItWorks} component={HowItWorksScreen} />
          <Stack.Screen name={Routes.privacy} component={PrivacyScreen} />
          <Stack.Screen name={Routes.feedback} component={FeedbackScreen} />
          <Stack.Screen name={Routes.feedbackEditor} component={FeedbackScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name={Routes.manualEntry} component={ManualEntrySheet} />
            <Stack.Screen name={Routes.adReset} component={AdResetSheet} />
            <Stack.Screen name={Routes.absenceSummary} component={AbsenceSummarySheet} />
            <Stack.Screen name={Routes.quotaEditor} component={QuotaEditorSheet} />
            <Stack.Screen name={Routes.weightEditor} component={WeightEditorSheet} />
            <Stack.Screen name={Routes.reminderTimeEditor} component={ReminderTimeEditor} />
            <Stack.Screen name={Routes.discardFeedback} component={DiscardFeedbackSheet} />
            <Stack.Screen
              name={Routes.celebration}
              component={CelebrationScreen}
              options={{ animation: 'fade' }}
            />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name={Routes.eraseData}
        component={EraseDataSheet}
        options={SHEET_OPTIONS}
        navigationKey={dataStatus}
      />
    </Stack.Navigator>
  );
}
