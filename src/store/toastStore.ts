import { createStore, type StoreApi } from 'zustand/vanilla';
import type { en } from '../i18n/en';

export type ToastKind = keyof typeof en.toast;

export interface ToastState {
  kind: ToastKind | null;
  /** Distinguishes two consecutive toasts of the same kind. */
  sequenceNumber: number;
  showToast(kind: ToastKind): void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore(set => ({
    kind: null,
    sequenceNumber: 0,
    showToast: kind => set(state => ({ kind, sequenceNumber: state.sequenceNumber + 1 })),
    hideToast: () => set({ kind: null }),
  }));
}
