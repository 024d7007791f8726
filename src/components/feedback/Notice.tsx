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
  Icon,
  TextLink,
  TONES,
  type IconName,
  type LabelledAction,
  type Tone,
} from '@/components/ui';
import { describeError } from '@/i18n/describeError';
import { radius, spacing, useColors } from '@/theme';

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
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={18} color={foreground} />
      )}
      <AppText variant="control" color={foreground} style={styles.message}>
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
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm, fontSize: 14 },
});
