import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncNotice } from '@/components/feedback';
import { Column, Screen, TabHeader } from '@/components/layout';
import { AddItemField } from '@/components/shopping/AddItemField';
import { formatListText } from '@/components/shopping/formatListText';
import { ListContent } from '@/components/shopping/ListContent';
import { ListMenu } from '@/components/shopping/ListMenu';
import { ListProgress } from '@/components/shopping/ListProgress';
import { IconButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { formatWeekRange } from '@/i18n/formatDate';
import { listSectionsAtom } from '@/store/atoms/shopping';
import { selectedWeekAtom } from '@/store/atoms/weeks';
import { spacing } from '@/theme';
import type { ScreenProps, ShoppingRoutes } from '@/types/navigation';

export function ShoppingScreen({
  navigation,
}: ScreenProps<ShoppingRoutes, 'Shopping'>) {
  const { t } = useTranslation();
  const { device, scheduler, store } = useRuntime();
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
      <ListContent key={range} />
      {isMenuOpen && (
        <ListMenu
          onOrderAisles={() => navigation.navigate('AisleOrder')}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
