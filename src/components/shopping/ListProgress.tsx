import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countProgress } from '@domain/shopping/countProgress';
import { Row } from '@/components/layout';
import {
  AppText,
  Icon,
  ProgressBar,
  TextLink,
  Touchable,
} from '@/components/ui';
import { useListActions } from '@/hooks/useListActions';
import { formatWeekday, formatWeekName } from '@/i18n/formatDate';
import { joinParts } from '@/i18n/formatText';
import { firstListedDayAtom, listSectionsAtom } from '@/store/atoms/shopping';
import { weekOffsetAtom } from '@/store/atoms/weeks';
import { spacing } from '@/theme';

export function ListProgress({ onPressWeek }: { onPressWeek: () => void }) {
  const { t } = useTranslation();
  const { removeItems } = useListActions();
  const weekName = formatWeekName(useAtomValue(weekOffsetAtom));
  const firstDay = useAtomValue(firstListedDayAtom);
  const periodName =
    firstDay > 0
      ? t('shopping.fromDay', { day: formatWeekday(firstDay) })
      : weekName;
  const items = useAtomValue(listSectionsAtom).flatMap(
    section => section.items,
  );
  const checkedItems = items.filter(({ checked }) => checked);
  // Staples are checked at home, so they are not part of the shop.
  const progress = countProgress(items.filter(({ staple }) => !staple));
  return (
    <View>
      <Row wrap spread style={styles.controls}>
        <Touchable onPress={onPressWeek} style={styles.week}>
          <AppText
            variant="secondary"
            color="quietText"
            style={styles.weekLabel}>
            {joinParts([
              periodName,
              progress.total > 0 && t('shopping.progress', progress),
            ])}
          </AppText>
          <Icon name="chevron-down" size={16} color="quietText" />
        </Touchable>
        {checkedItems.length > 0 && (
          <TextLink
            label={t('shopping.clearChecked')}
            onPress={() => removeItems(checkedItems)}
          />
        )}
      </Row>
      <ProgressBar
        share={progress.checked / Math.max(1, progress.total)}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: 0 },
  week: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  weekLabel: { flexShrink: 1 },
  bar: { height: 6, marginBottom: spacing.xs },
});
