import { useAtom, useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmExclusionsButton } from '@/components/filters/ConfirmExclusionsButton';
import {
  ActionBar,
  Column,
  Row,
  Screen,
  ScrollBody,
} from '@/components/layout';
import {
  PREFERENCE_SECTIONS,
  PreferenceSection,
} from '@/components/preferences/PreferenceSection';
import {
  AppText,
  Button,
  Heading,
  StepProgress,
  TextLink,
} from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { guestPreferencesAtom, isOnboardedAtom } from '@/store/atoms/account';
import { spacing } from '@/theme';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const setIsOnboarded = useSetAtom(isOnboardedAtom);
  // Each answer is stored at once, so Skip never drops an exclusion.
  const [preferences, setPreferences] = useAtom(guestPreferencesAtom);
  const [stepIndex, setStepIndex] = useState(0);
  const [hasPendingFood, setHasPendingFood] = useState(false);
  const section = PREFERENCE_SECTIONS[stepIndex] ?? 'diet';
  const finishOnboarding = () => setIsOnboarded(true);
  const goBack = () => setStepIndex(stepIndex - 1);
  useBackButton(goBack, stepIndex > 0);

  return (
    <Screen>
      <Row inset spread style={styles.header}>
        <View style={styles.progress}>
          <StepProgress
            stepCount={PREFERENCE_SECTIONS.length}
            stepIndex={stepIndex}
          />
        </View>
        <TextLink
          label={t('preferences.skip')}
          onPress={finishOnboarding}
          style={styles.skip}
        />
      </Row>
      <ScrollBody key={section}>
        <Column gap="sm" style={styles.intro}>
          <Heading variant="hero">
            {t(`preferences.sections.${section}.question`)}
          </Heading>
          <AppText color="quietText">
            {t(`preferences.sections.${section}.detail`)}
          </AppText>
        </Column>
        <PreferenceSection
          section={section}
          preferences={preferences}
          onPendingChange={setHasPendingFood}
          onChange={changes => setPreferences({ ...preferences, ...changes })}
        />
      </ScrollBody>
      <ActionBar>
        {stepIndex > 0 && (
          <Button variant="outline" label={t('common.back')} onPress={goBack} />
        )}
        {stepIndex < PREFERENCE_SECTIONS.length - 1 ? (
          <ConfirmExclusionsButton
            hasPendingFood={hasPendingFood}
            label={t('preferences.continue')}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        ) : (
          <Button label={t('preferences.finish')} onPress={finishOnboarding} />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56 },
  progress: { width: 144 },
  skip: { alignItems: 'flex-end' },
  intro: { marginVertical: spacing.sm },
});
