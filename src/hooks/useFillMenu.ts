import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ui';
import { isPlusAtom, preferencesAtom } from '@/store/atoms/account';
import { weekOffsetAtom } from '@/store/atoms/weeks';
import type { FillRequest } from './usePlanFilling';

export interface FillActions {
  onFill: (request: FillRequest) => void;
  onChooseTheme: () => void;
}

/** The three ways to fill the selected week. */
export function useFillMenu({ onFill, onChooseTheme }: FillActions) {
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
  } satisfies Record<string, MenuAction>;
}
