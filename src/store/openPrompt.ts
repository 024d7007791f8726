import type { PrimitiveAtom } from 'jotai';
import type { Prompt } from './atoms/overlays';
import type { Store } from './types';

/** Shows `request` and resolves to the user's answer. It cancels an open prompt. */
export function openPrompt<Request>(
  store: Store,
  promptAtom: PrimitiveAtom<Prompt<Request> | null>,
  request: Request,
): Promise<boolean> {
  store.get(promptAtom)?.resolve(false);
  return new Promise(resolvePromise => {
    store.set(promptAtom, {
      request,
      resolve(isAccepted) {
        store.set(promptAtom, null);
        resolvePromise(isAccepted);
      },
    });
  });
}
