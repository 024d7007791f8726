import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout';
import { AppText, Button, Heading } from '@/components/ui';
import { confirmationAtom } from '@/store/atoms/overlays';
import { createStylesHook, radius, spacing } from '@/theme';

export function ConfirmationHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const prompt = useAtomValue(confirmationAtom);
  if (!prompt) {
    return null;
  }
  const { request, resolve } = prompt;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={() => resolve(false)}>
      <View style={styles.backdrop}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <Heading>{request.title}</Heading>
          <AppText color="quietText" style={styles.message}>
            {request.message}
          </AppText>
          <Column gap="xs">
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolve(true)}
            />
            <Button
              variant="plain"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={() => resolve(false)}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      maxHeight: '90%',
      flexGrow: 0,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    content: {
      gap: spacing.md,
      padding: spacing.xl,
      paddingBottom: spacing.md,
    },
    message: { marginBottom: spacing.sm },
  }),
);
