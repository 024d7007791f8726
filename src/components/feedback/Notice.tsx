import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  AppText,
  Decoration,
  Icon,
  TextLink,
  TONES,
  type IconName,
  type LabelledAction,
  type Tone,
} from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeError } from '@/i18n/describeError';
import { radius, spacing, useColors, useIsLargeText } from '@/theme';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  tone = 'notice',
  icon = 'info',
  isBusy,
  action,
  style,
}: NoticeProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const isStacked = useIsLargeText() && action !== undefined;
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.notice,
        !isStacked && styles.row,
        { backgroundColor: colors[background] },
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Decoration>
          <Icon name={icon} size={18} color={foreground} />
        </Decoration>
      )}
      <AppText
        variant="note"
        color={foreground}
        style={[styles.message, !isStacked && styles.fill]}>
        {message}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

/** Renders nothing when `error` is null. */
export function ErrorNotice({
  error,
  onRetry,
  ...noticeProps
}: { error: unknown; onRetry?: () => void } & Partial<NoticeProps>) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={describeError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      {...noticeProps}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { paddingVertical: spacing.sm },
  fill: { flex: 1 },
});
