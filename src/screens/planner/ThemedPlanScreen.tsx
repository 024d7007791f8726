import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/feedback';
import { ActionBar, BackHeader, Screen } from '@/components/layout';
import { ThemedWeek } from '@/components/planner/ThemedWeek';
import { Button } from '@/components/ui';
import { usePlanFilling } from '@/hooks/usePlanFilling';
import { useThemedPlan } from '@/hooks/useThemedPlans';
import { formatWeekRange } from '@/i18n/formatDate';
import { selectedWeekAtom } from '@/store/atoms/weeks';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

export function ThemedPlanScreen({
  navigation,
  route,
}: ScreenProps<RootRoutes, 'ThemedPlan'>) {
  const { t } = useTranslation();
  const themedPlanId = route.params.id;
  const range = formatWeekRange(useAtomValue(selectedWeekAtom));
  const { fillWeek, isFilling } = usePlanFilling(() =>
    navigation.popTo('Tabs', {
      screen: 'PlannerTab',
      params: { screen: 'Planner', pop: true },
    }),
  );
  return (
    <Screen>
      <BackHeader title={t('planner.previewFor', { range })} />
      <QueryView query={useThemedPlan(themedPlanId)}>
        {({ title, description, meals }) => (
          <>
            <ThemedWeek title={title} description={description} meals={meals} />
            <ActionBar>
              <Button
                label={t('planner.usePlan')}
                isBusy={isFilling}
                onPress={() => fillWeek({ kind: 'themed', themedPlanId })}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
