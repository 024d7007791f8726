import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { AwaitingSyncView, StateView } from '@/components/feedback';
import { Button } from '@/components/ui';
import { listSectionsAtom } from '@/store/atoms/shopping';
import { selectedWeekPlanAtom } from '@/store/atoms/weeks';
import { ItemList } from './ItemList';

export function ListContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = useAtomValue(listSectionsAtom);
  const { isStored, meals } = useAtomValue(selectedWeekPlanAtom);
  if (sections.length > 0) {
    return <ItemList sections={sections} />;
  }
  if (!isStored) {
    return <AwaitingSyncView />;
  }
  const isDone = meals.length > 0;
  return (
    <StateView
      icon={isDone ? 'check-circle' : 'shopping-bag'}
      title={isDone ? t('shopping.doneTitle') : t('shopping.emptyTitle')}
      message={isDone ? t('shopping.doneDetail') : t('shopping.emptyDetail')}>
      <Button
        label={t('shopping.openPlanner')}
        onPress={() => navigation.navigate('Tabs', { screen: 'PlannerTab' })}
      />
    </StateView>
  );
}
