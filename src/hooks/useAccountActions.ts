import { useTranslation } from 'react-i18next';
import { unsavedDocumentsAtom } from '@/store/atoms/editor';
import { pendingChangeCountAtom } from '@/store/atoms/localCopy';
import { recipeDraftsAtom, replyDraftsAtom } from '@/store/atoms/settings';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

export function useAccountActions() {
  const { t } = useTranslation();
  const { api, credentials, device, session, store, synchronize } =
    useRuntime();
  const { requestConfirmation, showToast } = useFeedback();

  const exportData = useAction(async () => {
    await synchronize();
    const json = JSON.stringify(await api.account.exportData(), null, 2);
    await device.shareJsonFile('lovage-export', json);
  });

  const signOut = useAction(async () => {
    const count =
      store.get(pendingChangeCountAtom) +
      Object.keys(store.get(recipeDraftsAtom)).length +
      store.get(unsavedDocumentsAtom).length +
      store.get(replyDraftsAtom).length;
    const isConfirmed = await requestConfirmation({
      title: t('profile.signOutTitle'),
      message:
        count > 0
          ? t('profile.signOutUnsynced', { count })
          : t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
      isDestructive: count > 0,
    });
    const refreshToken = credentials.get()?.refreshToken;
    if (isConfirmed && refreshToken) {
      await session.signOut();
      // Offline, the token is gone from the phone and its session expires unused.
      await Promise.allSettled([api.signIn.logOut(refreshToken)]);
    }
  });

  const deleteAccount = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('profile.deleteTitle'),
      message: t('profile.deleteMessage'),
      confirmLabel: t('profile.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.account.deleteAccount();
      await session.signOut();
      showToast(t('profile.deleted'));
    }
  });

  return { exportData, signOut, deleteAccount };
}
