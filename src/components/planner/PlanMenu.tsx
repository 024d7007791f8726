import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout';
import { ActionSheet } from '@/components/sheets';
import { AppText, Button, Heading, type MenuItem } from '@/components/ui';
import type { FillRequest } from '@/hooks/usePlanFilling';
import { isPlusAtom, preferencesAtom } from '@/store/atoms/account';
import { weekOffsetAtom } from '@/store/atoms/weeks';

export interface FillActions {
  onFill: (request: FillRequest) => void;
  onChooseTheme: () => void;
}

function useFillItems({ onFill, onChooseTheme }: FillActions) {
  const { t } = useTranslation();
  const { diet } = useAtomValue(preferencesAtom);
  const hasStandardPlan = [0, 1].includes(useAtomValue(weekOffsetAtom));
  const badge = useAtomValue(isPlusAtom) ? undefined : t('tiers.plus');
  return {
    personal: {
      icon: 'zap',
      label: t('planner.generate'),
      detail: t('planner.generateDetail'),
      badge,
      onPress: () => onFill({ kind: 'personal' }),
    },
    standard: {
      icon: 'calendar',
      label: t('planner.loadStandard'),
      detail: hasStandardPlan
        ? t('planner.standardDetail', { diet: t(`diets.${diet}.name`) })
        : t('planner.standardUnavailable'),
      disabled: !hasStandardPlan,
      onPress: () => onFill({ kind: 'standard' }),
    },
    themed: {
      icon: 'book',
      label: t('planner.chooseThemed'),
      detail: t('planner.themedDetail'),
      badge,
      onPress: onChooseTheme,
    },
  } satisfies Record<string, MenuItem>;
}

export function EmptyWeekCard(actions: FillActions) {
  const { t } = useTranslation();
  const { personal, standard, themed } = useFillItems(actions);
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

interface PlanMenuProps extends FillActions {
  onCopyLastWeek: () => void;
  onOpenOptions: () => void;
  onClose: () => void;
}

export function PlanMenu({
  onCopyLastWeek,
  onOpenOptions,
  onClose,
  ...actions
}: PlanMenuProps) {
  const { t } = useTranslation();
  const { personal, standard, themed } = useFillItems(actions);
  return (
    <ActionSheet
      title={t('planner.menuTitle')}
      onClose={onClose}
      actions={[
        personal,
        standard,
        themed,
        {
          icon: 'copy',
          label: t('planner.copyLastWeek'),
          onPress: onCopyLastWeek,
        },
        {
          icon: 'sliders',
          label: t('planner.options'),
          onPress: onOpenOptions,
        },
      ]}
    />
  );
}
