import { useAtom, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import {
  Caption,
  Heading,
  Icon,
  IconButton,
  InlineTouchable,
} from '@/components/ui';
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
        <Heading variant="title">{formatWeekName(weekOffset)}</Heading>
        <Row wrap>
          <Caption>{range}</Caption>
          {Math.abs(weekOffset) > 1 && (
            <InlineTouchable
              aria-label={t('planner.backToThisWeek')}
              onPress={() => setWeekOffset(0)}>
              <Row gap="xs">
                <Icon name="corner-down-left" size={13} color="brand" />
                <Caption variant="captionStrong" color="brand">
                  {t('planner.thisWeek')}
                </Caption>
              </Row>
            </InlineTouchable>
          )}
        </Row>
      </Column>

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
