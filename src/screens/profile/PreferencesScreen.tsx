import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preferences } from '@domain/account/types';
import { BOUND_KEYS } from '@domain/nutrition/nutrientRange';
import { nutrientRangeSchema } from '@domain/nutrition/schemas';
import { ConfirmExclusionsButton } from '@/components/filters/ConfirmExclusionsButton';
import { RangeFields } from '@/components/filters/RangeFields';
import { ActionBar, BackHeader, Screen, ScrollBody } from '@/components/layout';
import { PreferenceSection } from '@/components/preferences/PreferenceSection';
import { AppText } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNumberInputs } from '@/hooks/useNumberInputs';
import { useSavePreferences } from '@/hooks/useSavePreferences';
import { preferencesAtom } from '@/store/atoms/account';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

export function PreferencesScreen({
  route,
}: ScreenProps<RootRoutes, 'Preferences'>) {
  const { t } = useTranslation();
  const { section } = route.params;
  const preferences = useAtomValue(preferencesAtom);
  const [choices, setChoices] = useState<Partial<Preferences>>({});
  const [hasPendingFood, setHasPendingFood] = useState(false);
  const range = useNumberInputs(
    nutrientRangeSchema,
    preferences.nutrientDefaults,
  );
  const isRangeChanged = BOUND_KEYS.some(
    key => range.values?.[key] !== preferences.nutrientDefaults[key],
  );
  const save = useSavePreferences(
    useLeaveGuard(isRangeChanged || Object.keys(choices).length > 0),
  );
  const changes =
    isRangeChanged && range.values
      ? { nutrientDefaults: range.values }
      : choices;

  return (
    <Screen>
      <BackHeader title={t(`preferences.sections.${section}.title`)} />
      <ScrollBody>
        <AppText color="quietText">
          {t(`preferences.sections.${section}.detail`)}
        </AppText>
        {section === 'nutrients' ? (
          <RangeFields inputs={range} />
        ) : (
          <PreferenceSection
            section={section}
            preferences={{ ...preferences, ...choices }}
            onChange={setChoices}
            onPendingChange={setHasPendingFood}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <ConfirmExclusionsButton
          hasPendingFood={hasPendingFood}
          label={t('common.save')}
          disabled={!range.values}
          isBusy={save.isPending}
          onPress={() => save.mutate(changes)}
        />
      </ActionBar>
    </Screen>
  );
}
