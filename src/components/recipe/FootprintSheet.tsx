import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets';
import { AppText } from '@/components/ui';

export function FootprintSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('recipe.footprintTitle')} onClose={onClose}>
      <AppText>{t('recipe.footprintMethod')}</AppText>
      <AppText color="quietText">{t('recipe.footprintCaveat')}</AppText>
    </Sheet>
  );
}
