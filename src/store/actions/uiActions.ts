import { summarizeAbsence } from '../../domain/absence';
import { addDays } from '../../domain/localDate';
import { getMascotMood, pickMascotLine } from '../../domain/mascot';
import { en } from '../../i18n/en';
import { type ActionContext, isDataReady } from './ActionContext';

export function changeMascotLine({ stepStore, uiStore }: ActionContext): void {
  const { uiState, saveUiState } = uiStore.getState();
  const mood = getMascotMood(stepStore.getState().stepData);
  const lineCount = en.mascot.lines[mood].length;
  saveUiState({ mascotLine: pickMascotLine(mood, lineCount, uiState.mascotLine) });
}

/** Waits until yesterday is finalized, so that a failed read does not produce a partial summary. */
function recordForegroundDate({ stepStore, uiStore, sessionStore }: ActionContext): void {
  const { stepData } = stepStore.getState();
  const { uiState, saveUiState } = uiStore.getState();
  const today = stepData.todayRecord.date;
  if (stepData.history.lastFinalizedDate !== addDays(today, -1)) {
    return;
  }
  saveUiState({ lastForegroundDate: today });
  const unseenAbsence = summarizeAbsence(stepData, uiState.lastForegroundDate ?? today);
  if (unseenAbsence !== null) {
    sessionStore.setState({ unseenAbsence });
  }
}

/** Brings the mascot's line and the last foreground date in line with the step data. */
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
