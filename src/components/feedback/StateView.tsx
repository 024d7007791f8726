import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Decoration,
  Heading,
  Icon,
  type IconName,
} from '@/components/ui';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode, RequestError } from '@/services/requestError';
import { createStylesHook, radius, spacing, useColors } from '@/theme';

interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty, error or offline state. `children` offer the next step. */
export function StateView({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<StateViewProps>) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}>
      <Decoration>
        <View style={styles.emblem}>
          <Icon name={icon} size={28} color="brand" />
        </View>
      </Decoration>
      <Heading style={styles.centred}>{title}</Heading>
      {message ? (
        <AppText variant="secondary" color="quietText" style={styles.centred}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={useColors().brand}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

interface ErrorViewProps {
  error: unknown;
  offlineMessage?: string;
  onRetry: () => void;
}

export function ErrorView({ error, offlineMessage, onRetry }: ErrorViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = error instanceof RequestError && error.kind === 'offline';
  const action = hasErrorCode(error, 'not_found')
    ? { label: t('common.goBack'), onPress: navigation.goBack }
    : { label: t('common.retry'), onPress: onRetry };

  return (
    <StateView
      icon={isOffline ? 'cloud-off' : 'alert-circle'}
      title={describeError(error)}
      message={
        isOffline ? (offlineMessage ?? t('common.storedDataWorks')) : undefined
      }>
      <Button variant="outline" {...action} />
    </StateView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
    },
    emblem: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.sm,
      borderRadius: radius.round,
      backgroundColor: colors.brandTint,
    },
    centred: { width: '100%', maxWidth: 320, textAlign: 'center' },
    actions: {
      width: '100%',
      maxWidth: 320,
      gap: spacing.sm,
      marginTop: spacing.md,
    },
  }),
);
