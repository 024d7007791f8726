import { useFocusEffect } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncNotice } from '@/components/feedback';
import { Column, Screen, TabHeader } from '@/components/layout';
import { ActionSheet } from '@/components/sheets';
import { AddItemField } from '@/components/shopping/AddItemField';
import { formatListText } from '@/components/shopping/formatListText';
import { ListContent } from '@/components/shopping/ListContent';
import { ListProgress } from '@/components/shopping/ListProgress';
import { IconButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { formatWeekRange } from '@/i18n/formatDate';
import { listSectionsAtom } from '@/store/atoms/shopping';
import { selectedWeekAtom, weekOffsetAtom } from '@/store/atoms/weeks';
import { spacing } from '@/theme';
import type { ScreenProps, ShoppingRoutes } from '@/types/navigation';

export function ShoppingScreen({
  navigation,
}: ScreenProps<ShoppingRoutes, 'Shopping'>) {
  const { t } = useTranslation();
  const { device, scheduler, store } = useRuntime();
  const [weekOffset, setWeekOffset] = useAtom(weekOffsetAtom);
  const range = formatWeekRange(useAtomValue(selectedWeekAtom));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useFocusEffect(scheduler.startPolling);

  const shareList = useAction(() => {
    const title = t('shopping.shareTitle', { range });
    return device.shareText({
      title,
      message: formatListText(title, store.get(listSectionsAtom)),
    });
  });

  return (
    <Screen>
      <TabHeader title={t('tabs.ShoppingTab')}>
        <IconButton
          icon="share"
          label={t('shopping.share')}
          onPress={shareList.mutate}
        />
        <IconButton
          icon="more-horizontal"
          label={t('shopping.menu')}
          onPress={() => setIsMenuOpen(true)}
        />
      </TabHeader>
      <Column gap="sm" style={styles.controls}>
        <Column inset gap="sm">
          <ListProgress onPressWeek={() => setIsMenuOpen(true)} />
          <SyncNotice />
        </Column>
        <AddItemField />
      </Column>
      <ListContent key={weekOffset} />
      {isMenuOpen && (
        <ActionSheet
          title={t('shopping.menuTitle')}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            weekOffset !== 0 && {
              icon: 'calendar',
              label: t('shopping.showThisWeek'),
              onPress: () => setWeekOffset(0),
            },
            weekOffset !== 1 && {
              icon: 'calendar',
              label: t('shopping.showNextWeek'),
              onPress: () => setWeekOffset(1),
            },
            {
              icon: 'list',
              label: t('shopping.orderAisles'),
              onPress: () => navigation.navigate('AisleOrder'),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
