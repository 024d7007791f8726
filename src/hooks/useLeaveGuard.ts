import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '@/store/atoms/overlays';
import { useFeedback } from './useFeedback';

interface LeaveGuardOptions {
  confirmation?: Confirmation;
  /** Runs when the guarded screen is about to close. */
  onLeave?: () => void;
}

/** Asks before the screen closes while `isGuarded`. Returns a way out that does not ask. */
export function useLeaveGuard(
  isGuarded: boolean,
  { confirmation, onLeave }: LeaveGuardOptions = {},
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isLeavingRef = useRef(false);
  const request = confirmation ?? {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  };

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isLeavingRef.current || (await requestConfirmation(request))) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
