import { i18n } from '@/i18n';
import { formatAmountAndName } from '@/i18n/formatAmount';
import type { RequestError } from '@/services/requestError';
import { paywallPromptAtom, toastAtom } from '@/store/atoms/overlays';
import { itemInputAtom } from '@/store/atoms/settings';
import { openPrompt } from '@/store/openPrompt';
import type { Store } from '@/store/types';
import { enqueueEdits } from '@/sync/changeQueue';
import type { Change } from '@/sync/collections';

/** Tells the user about `changes` that the server refused, which are now undone. */
export async function handleRefusal(
  store: Store,
  changes: Change[],
  error: RequestError,
) {
  if (error.code === 'save_limit') {
    if (await openPrompt(store, paywallPromptAtom, 'saveLimit')) {
      enqueueEdits(
        store,
        'saves',
        changes.filter(change => 'saved' in change),
      );
    }
    return;
  }
  const typedTexts = changes
    .filter(change => 'manual' in change)
    .filter(({ manual, removed }) => manual && !removed)
    .map(formatAmountAndName);
  store.set(itemInputAtom, text =>
    [text, ...typedTexts].filter(Boolean).join(', '),
  );
  store.set(toastAtom, {
    message: i18n.t('sync.refused', {
      count: changes.length,
      reason: Object.values(error.fields)[0] ?? error.message,
    }),
  });
}
