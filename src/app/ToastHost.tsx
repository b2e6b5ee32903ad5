import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Toast, type ToastProps } from '../components/Toast';
import { useSessionStore, useToastStore } from '../store/StoresContext';
import type { ToastKind } from '../store/toastStore';

type ToastStyle = Pick<ToastProps, 'icon' | 'tone'>;

const ERROR_STYLE: ToastStyle = { icon: CircleAlert, tone: 'debt' };

const NON_ERROR_STYLES: Partial<Record<ToastKind, ToastStyle>> = {
  debtCleared: { icon: CircleCheck, tone: 'met' },
  adDismissed: { icon: Info, tone: 'primary' },
  entryReplaced: { icon: Info, tone: 'primary' },
};

/** A toast that a background refresh raises waits until the app is open. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const { kind, sequenceNumber, hideToast } = useToastStore(state => state);
  const isActive = useSessionStore(state => state.isActive);
  if (kind === null || !isActive) {
    return null;
  }

  const style = NON_ERROR_STYLES[kind] ?? ERROR_STYLE;
  const toast = (
    <Toast key={sequenceNumber} message={t(`toast.${kind}`)} onExpire={hideToast} {...style} />
  );
  // On iOS a sheet is a native modal, which covers every view of the root.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay key={sequenceNumber} unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}
