import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

/** Blocks while a food is typed but not picked, because it is not excluded yet. */
export function ConfirmExclusionsButton({
  hasPendingFood,
  ...buttonProps
}: ComponentProps<typeof Button> & { hasPendingFood: boolean }) {
  const { t } = useTranslation();
  return hasPendingFood ? (
    <Button disabled label={t('filters.pickFirst')} />
  ) : (
    <Button {...buttonProps} />
  );
}
