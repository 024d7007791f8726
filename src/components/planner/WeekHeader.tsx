import { useAtom, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Caption, Heading, IconButton } from '@/components/ui';
import { formatWeekName, formatWeekRange } from '@/i18n/formatDate';
import { selectedWeekAtom, weekOffsetAtom } from '@/store/atoms/weeks';
import { spacing } from '@/theme';

export function WeekHeader({ onOpenMenu }: { onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const [weekOffset, setWeekOffset] = useAtom(weekOffsetAtom);
  const range = formatWeekRange(useAtomValue(selectedWeekAtom));
  return (
    <Row style={styles.header}>
      <Column fill>
        <Heading variant="title" numberOfLines={1}>
          {formatWeekName(weekOffset)}
        </Heading>
        <Caption>{range}</Caption>
      </Column>
      {Math.abs(weekOffset) > 1 && (
        <IconButton
          icon="corner-down-left"
          size={20}
          color="brand"
          label={t('planner.backToThisWeek')}
          onPress={() => setWeekOffset(0)}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('planner.previousWeek')}
        onPress={() => setWeekOffset(weekOffset - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('planner.nextWeek')}
        onPress={() => setWeekOffset(weekOffset + 1)}
      />
      <IconButton
        icon="more-horizontal"
        label={t('planner.menu')}
        onPress={onOpenMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
