import { useStore } from 'jotai';
import { useMemo } from 'react';
import { i18n } from '@/i18n';
import {
  confirmationAtom,
  toastAtom,
  type Confirmation,
  type ToastContent,
} from '@/store/atoms/overlays';
import { openPrompt } from '@/store/openPrompt';

export function useFeedback() {
  const store = useStore();
  return useMemo(
    () => ({
      showToast: (message: string, action?: ToastContent['action']) =>
        store.set(toastAtom, { message, action }),
      offerUndo: (message: string, undo: () => void) =>
        store.set(toastAtom, {
          message,
          action: { label: i18n.t('common.undo'), onPress: undo },
        }),
      requestConfirmation: (confirmation: Confirmation) =>
        openPrompt(store, confirmationAtom, confirmation),
    }),
    [store],
  );
}
