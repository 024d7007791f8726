import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout';
import { AppText, Button, Heading } from '@/components/ui';
import { useFillMenu, type FillActions } from '@/hooks/useFillMenu';
import { isPlusAtom } from '@/store/atoms/account';

export function EmptyWeekCard(actions: FillActions) {
  const { t } = useTranslation();
  const { personal, standard, themed } = useFillMenu(actions);
  const [first, second] =
    useAtomValue(isPlusAtom) || standard.disabled
      ? [personal, standard.disabled ? themed : standard]
      : [standard, personal];
  return (
    <Card isFilled>
      <Heading>{t('planner.emptyTitle')}</Heading>
      <AppText variant="secondary" color="quietText">
        {t('planner.emptyDetail')}
      </AppText>
      <Button label={first.label} onPress={first.onPress} />
      <Button variant="outline" label={second.label} onPress={second.onPress} />
    </Card>
  );
}
