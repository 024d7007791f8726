import { useStore } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  confirmationAtom,
  toastAtom,
  type Confirmation,
  type ToastContent,
} from '@/store/atoms/overlays';
import { openPrompt } from '@/store/openPrompt';

export function useFeedback() {
  const { t } = useTranslation();
  const store = useStore();
  return useMemo(
    () => ({
      showToast: (message: string, action?: ToastContent['action']) =>
        store.set(toastAtom, { message, action }),
      offerUndo: (message: string, undo: () => void) =>
        store.set(toastAtom, {
          message,
          action: { label: t('common.undo'), onPress: undo },
        }),
      requestConfirmation: (confirmation: Confirmation) =>
        openPrompt(store, confirmationAtom, confirmation),
    }),
    [store, t],
  );
}
