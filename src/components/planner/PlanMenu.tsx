import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/sheets';
import { useFillMenu, type FillActions } from '@/hooks/useFillMenu';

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
  const { personal, standard, themed } = useFillMenu(actions);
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
