import type { WalkerProfile } from '../../domain/settings';
import { type ActionContext, assertDataStatus, isDataReady } from './ActionContext';
import { createInitialData, loadStoredData } from './dataActions';
import { refreshSteps } from './refreshActions';
import { changeMascotLine } from './uiActions';

export async function enterForeground(context: ActionContext): Promise<void> {
  const { services, sessionStore } = context;
  try {
    loadStoredData(context);
    services.rewardedAd.loadAd();
    if (isDataReady(context)) {
      await refreshSteps(context);
      changeMascotLine(context);
    }
  } finally {
    const isActive = services.appLifecycle.getAppState() === 'foreground';
    sessionStore.setState({ hasLaunched: true, isActive });
  }
}

export async function retryLoadingData(context: ActionContext): Promise<void> {
  await enterForeground(context);
  if (context.sessionStore.getState().dataStatus === 'unreadable') {
    context.toastStore.getState().showToast('stillUnreadable');
  }
}

export function enterBackground({ sessionStore }: ActionContext): void {
  sessionStore.setState({ isActive: false });
}

export async function runBackgroundRefresh(context: ActionContext): Promise<void> {
  loadStoredData(context);
  await refreshSteps(context, 'background');
}

export async function beginOnboarding(
  context: ActionContext,
  profile: WalkerProfile,
): Promise<void> {
  loadStoredData(context);
  assertDataStatus(context, 'onboarding');
  createInitialData(context, profile);
}

export async function finishOnboarding(context: ActionContext): Promise<void> {
  context.sessionStore.setState({ dataStatus: 'ready' });
  await refreshSteps(context);
}
