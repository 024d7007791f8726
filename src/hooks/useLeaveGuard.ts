import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '@/store/atoms/overlays';
import { useFeedback } from './useFeedback';

/** Asks before the screen closes while `isGuarded`. Returns a way out that does not ask. */
export function useLeaveGuard(
  isGuarded: boolean,
  confirmation?: Confirmation,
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
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
