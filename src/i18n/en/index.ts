import { common, numberError, tabs, toast } from './common';
import { feedback } from './feedback';
import { howItWorks, privacy, recovery } from './help';
import { absence, history, ledger } from './history';
import { adReset, home, manualEntry, onboarding, streak } from './home';
import { mascot } from './mascot';
import { reminder, settings } from './settings';

export const en = {
  absence,
  adReset,
  common,
  feedback,
  history,
  home,
  howItWorks,
  ledger,
  manualEntry,
  mascot,
  numberError,
  onboarding,
  privacy,
  recovery,
  reminder,
  settings,
  streak,
  tabs,
  toast,
};
