import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cell, Row, StackingRow } from '@/components/layout/Flex';
import { createStylesHook, radius, spacing } from '@/theme';
import { AppText, Caption, Heading } from './AppText';
import { Badge } from './Badge';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './TextLink';
import { Touchable } from './Touchable';

export interface MenuAction extends LabelledAction {
  icon: IconName;
  detail?: string;
  badge?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function MenuRow({
  icon,
  label,
  detail,
  badge,
  isDestructive,
  hasChevron = !isDestructive,
  ...touchableProps
}: MenuAction & { hasChevron?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Decoration>
        <Icon name={icon} color={isDestructive ? 'accent' : 'brand'} />
      </Decoration>
      <StackingRow fill gap="xs">
        <Cell>
          <AppText color={isDestructive ? 'accent' : 'text'}>{label}</AppText>
          {detail ? <Caption numberOfLines={2}>{detail}</Caption> : null}
        </Cell>
        {badge ? (
          <Row>
            <Badge label={badge} tone="brand" />
          </Row>
        ) : null}
      </StackingRow>
      {hasChevron && <Icon name="chevron-right" color="quietText" />}
    </Touchable>
  );
}

export function MenuGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Heading variant="captionStrong" color="quietText">
          {title}
        </Heading>
      ) : null}
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    rows: {
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.line,
    },
    row: {
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },

    divider: { height: 1, backgroundColor: colors.line },
  }),
);
