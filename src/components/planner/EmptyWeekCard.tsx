import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '@/components/layout';
import { AppText, Button, Heading, TextLink } from '@/components/ui';
import { useFillMenu, type FillActions } from '@/hooks/useFillMenu';
import { isPlusAtom } from '@/store/atoms/account';
import { planSheetAtom } from '@/store/atoms/planner';
import { todayIndexAtom, weekOffsetAtom } from '@/store/atoms/weeks';

const FRIDAY_INDEX = 4;

export function EmptyWeekCard(actions: FillActions) {
  const { t } = useTranslation();
  const { personal, standard, themed } = useFillMenu(actions);
  const isPlus = useAtomValue(isPlusAtom);
  const setSheet = useSetAtom(planSheetAtom);
  const [weekOffset, setWeekOffset] = useAtom(weekOffsetAtom);
  const isWeekEnding =
    useAtomValue(todayIndexAtom) >= FRIDAY_INDEX && weekOffset === 0;
  const [first, second] =
    isPlus || standard.disabled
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
      {(isPlus || isWeekEnding) && (
        <Row wrap spread>
          {isPlus && (
            <TextLink
              label={t('planner.setGoals')}
              onPress={() => setSheet('options')}
            />
          )}
          {isWeekEnding && (
            <TextLink
              label={t('planner.planNextWeek')}
              onPress={() => setWeekOffset(1)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
