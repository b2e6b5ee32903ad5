import { MIN_ABSENCE_DAYS, summarizeAbsence } from '../../domain/absence';
import { addDays, countDaysBetween } from '../../domain/localDate';
import { getMascotMood, pickMascotLine } from '../../domain/mascot';
import { en } from '../../i18n/en';
import { type ActionContext, isDataReady } from './ActionContext';

export function changeMascotLine({ stepStore, uiStore }: ActionContext): void {
  const { uiState, saveUiState } = uiStore.getState();
  const mood = getMascotMood(stepStore.getState().stepData);
  const lineCount = en.mascot.lines[mood].length;
  saveUiState({ mascotLine: pickMascotLine(mood, lineCount, uiState.mascotLine) });
}

/** After an absence it waits until yesterday is finalized, so that the summary is complete. */
function recordForegroundDate({ stepStore, uiStore, sessionStore }: ActionContext): void {
  const { stepData } = stepStore.getState();
  const { uiState, saveUiState } = uiStore.getState();
  const today = stepData.todayRecord.date;
  const lastForegroundDate = uiState.lastForegroundDate ?? today;
  const isAfterAbsence = countDaysBetween(lastForegroundDate, today) >= MIN_ABSENCE_DAYS;
  if (isAfterAbsence && stepData.history.lastFinalizedDate !== addDays(today, -1)) {
    return;
  }
  saveUiState({ lastForegroundDate: today });
  const unseenAbsence = summarizeAbsence(stepData, lastForegroundDate);
  // A date that moved back invalidates a summary that is still unseen.
  if (unseenAbsence !== null || today < lastForegroundDate) {
    sessionStore.setState({ unseenAbsence });
  }
}

/** Updates `mascotLine` and `lastForegroundDate` after the step data has changed. */
export function syncUiState(context: ActionContext): void {
  if (!isDataReady(context)) {
    return;
  }
  const { mascotLine } = context.uiStore.getState().uiState;
  if (mascotLine?.mood !== getMascotMood(context.stepStore.getState().stepData)) {
    changeMascotLine(context);
  }
  recordForegroundDate(context);
}
