import { useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toggleItem } from '@domain/collections';
import { countProgress } from '@domain/shopping/countProgress';
import { Cell, StackingRow } from '@/components/layout';
import { AppText, Caption, Icon, Touchable } from '@/components/ui';
import { foldedSectionsAtom, type ListSection } from '@/store/atoms/shopping';
import { createStylesHook, spacing } from '@/theme';

export function AisleHeader({ section }: { section: ListSection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [foldedIds, setFoldedIds] = useAtom(foldedSectionsAtom);
  const isFolded = foldedIds.includes(section.id);
  return (
    <Touchable
      aria-expanded={!isFolded}
      onPress={() => setFoldedIds(toggleItem(foldedIds, section.id))}
      style={styles.header}>
      <StackingRow fill style={styles.content}>
        <Cell>
          <AppText variant="label">{t(`aisles.${section.id}`)}</AppText>
        </Cell>
        <Caption>
          {t('shopping.progress', countProgress(section.items))}
        </Caption>
      </StackingRow>
      <Icon name={isFolded ? 'chevron-down' : 'chevron-up'} color="quietText" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderBottomWidth: 1,
      borderColor: colors.surface,
      backgroundColor: colors.quietSurface,
    },
    content: { rowGap: 0 },
  }),
);
