import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Heading,
  IconButton,
  TextLink,
  type LabelledAction,
} from '@/components/ui';
import { spacing, TOUCH_TARGET, type ColorName } from '@/theme';
import { Row } from './Flex';

interface TitledProps {
  title: string;
}

/** The header of a tab's first screen. `children` are its actions. */
export function TabHeader({
  title,
  color,
  children,
}: PropsWithChildren<TitledProps & { color?: ColorName }>) {
  return (
    <Row wrap spread style={styles.tabHeader}>
      <Heading variant="title" color={color}>
        {title}
      </Heading>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

/** The header of a pushed screen, or with `isModal` of one that is closed. */
export function BackHeader({
  title,
  isModal,
  children,
}: PropsWithChildren<TitledProps & { isModal?: boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.backHeader}>
      <IconButton
        icon={isModal ? 'x' : 'arrow-left'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <Heading
        variant="large"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        aria-hidden={title === ''}
        style={styles.title}>
        {title}
      </Heading>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

export function SectionHeader({
  title,
  link,
}: TitledProps & { link?: LabelledAction }) {
  return (
    <Row spread>
      <Heading style={styles.sectionTitle}>{title}</Heading>
      {link && <TextLink aria-label={`${link.label}: ${title}`} {...link} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 56,
    gap: 0,
    alignContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  backHeader: { minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1, textAlign: 'center' },
  actions: { minWidth: TOUCH_TARGET, gap: 0, marginLeft: 'auto' },
  sectionTitle: { flexShrink: 1 },
});
