import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';
import { LIMITS } from '@domain/limits';
import { AwaitingSyncView, StateView } from '@/components/feedback';
import { Row, Screen, TabHeader } from '@/components/layout';
import { LibraryList } from '@/components/library/LibraryList';
import { Badge, Button, Touchable } from '@/components/ui';
import { useAccessGates } from '@/hooks/useAccessGates';
import { useRuntime } from '@/hooks/useRuntime';
import { profileAtom } from '@/store/atoms/account';
import { isLibraryStoredAtom, libraryIdsAtom } from '@/store/atoms/library';
import { spacing } from '@/theme';
import type { LibraryRoutes, ScreenProps } from '@/types/navigation';

export function MyRecipesScreen({
  navigation,
}: ScreenProps<LibraryRoutes, 'MyRecipes'>) {
  const { t } = useTranslation();
  const { requireAccount, openPaywall } = useAccessGates();
  const isStandard = useAtomValue(profileAtom)?.tier === 'standard';
  const isStored = useAtomValue(isLibraryStoredAtom);
  const usage = {
    used: useAtomValue(libraryIdsAtom).length,
    limit: LIMITS.standardRecipeCount,
  };
  const openImport = async () =>
    (await requireAccount('save')) && navigation.navigate('Import');
  const openForm = async () =>
    (await requireAccount('save')) &&
    navigation.navigate('OwnRecipe', { id: uuid.v4() });
  useFocusEffect(useRuntime().scheduler.requestSync);

  const emptyState = (
    <StateView
      icon="heart"
      title={t('library.emptyTitle')}
      message={t('library.emptyDetail')}>
      <Button
        label={t('preferences.finish')}
        onPress={() => navigation.navigate('Tabs', { screen: 'DiscoverTab' })}
      />
    </StateView>
  );

  return (
    <Screen>
      <TabHeader title={t('tabs.LibraryTab')}>
        {isStandard && isStored && (
          <Touchable
            aria-label={t('library.usage', usage)}
            onPress={() => openPaywall('upgrade')}
            style={styles.counter}>
            <Badge
              tone={usage.used >= usage.limit ? 'notice' : 'quiet'}
              label={`${usage.used}/${usage.limit}`}
            />
          </Touchable>
        )}
      </TabHeader>
      <Row inset style={styles.actions}>
        <Button
          variant="outline"
          icon="link"
          label={t('library.import')}
          onPress={openImport}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon="plus"
          label={t('library.create')}
          onPress={openForm}
          style={styles.action}
        />
      </Row>
      {isStored ? (
        <LibraryList emptyState={emptyState} />
      ) : (
        <AwaitingSyncView />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { justifyContent: 'center', paddingRight: spacing.md },
  actions: { paddingBottom: spacing.sm },
  action: { flex: 1, minHeight: 46 },
});
