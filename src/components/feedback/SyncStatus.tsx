import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/hooks/useRuntime';
import { joinParts } from '@/i18n/formatText';
import { RequestError } from '@/services/requestError';
import { isOfflineAtom, syncFailureAtom } from '@/store/atoms/connection';
import { pendingChangeCountAtom } from '@/store/atoms/localCopy';
import { Notice } from './Notice';
import { ErrorView, LoadingView } from './StateView';

/** A quiet line about the connection and the changes that wait for it. */
export function SyncNotice() {
  const { t } = useTranslation();
  const isOffline = useAtomValue(isOfflineAtom);
  const failure = useAtomValue(syncFailureAtom);
  const { scheduler } = useRuntime();
  const count = useAtomValue(pendingChangeCountAtom);
  if (!isOffline && !failure) {
    return null;
  }
  const parts = [
    t(isOffline ? 'errors.kinds.offline' : 'errors.kinds.server'),
    count > 0 && t('sync.waiting', { count }),
  ];
  return isOffline ? (
    <Notice icon="cloud-off" message={joinParts(parts)} />
  ) : (
    <Notice
      icon="alert-circle"
      message={joinParts(parts)}
      action={{ label: t('common.retry'), onPress: scheduler.requestSync }}
    />
  );
}

/** Stands in for account data that the device has not downloaded yet. */
export function AwaitingSyncView() {
  const { t } = useTranslation();
  const { synchronize } = useRuntime();
  const isOffline = useAtomValue(isOfflineAtom);
  const failure = useAtomValue(syncFailureAtom);
  const retry = useMutation({ mutationFn: synchronize });
  if (retry.isPending || (!isOffline && !failure)) {
    return <LoadingView />;
  }
  return (
    <ErrorView
      error={new RequestError(isOffline ? 'offline' : 'server')}
      offlineMessage={t('sync.notDownloaded')}
      onRetry={retry.mutate}
    />
  );
}
