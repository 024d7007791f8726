import { PurchaseError } from '@/services/acquirePlus';
import { RequestError } from '@/services/requestError';
import { i18n, translateValidationMessage } from '.';

/** Says what went wrong in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof PurchaseError) {
    return i18n.t(`paywall.errors.${error.reason}`);
  }
  if (!(error instanceof RequestError)) {
    return i18n.t('errors.unexpected');
  }
  const [fieldMessage] = Object.values(error.fields);
  if (error.code === 'invalid_input' && fieldMessage) {
    return translateValidationMessage(fieldMessage);
  }
  return error.code
    ? i18n.t(`errors.codes.${error.code}`)
    : i18n.t(`errors.kinds.${error.kind}`);
}
