import { useTranslation } from 'react-i18next';
import type { Preferences } from '@domain/account/types';
import { ALLERGEN_IDS } from '@domain/ingredients/allergens';
import { IngredientChips } from '@/components/filters/IngredientChips';
import { MultipleChoice, ServingsStepper } from '@/components/forms';
import { Card } from '@/components/layout';
import { capitalizeText } from '@/i18n/formatText';
import { DietPicker } from './DietPicker';

export const PREFERENCE_SECTIONS = ['diet', 'exclusions', 'household'] as const;

interface PreferenceSectionProps {
  section: (typeof PREFERENCE_SECTIONS)[number];
  preferences: Preferences;
  onChange: (changes: Partial<Preferences>) => void;
  onPendingChange: (isPending: boolean) => void;
}

/** The controls of one question, for Onboarding and for the profile. */
export function PreferenceSection({
  section,
  preferences,
  onChange,
  onPendingChange,
}: PreferenceSectionProps) {
  const { t } = useTranslation();
  const excludedIds = preferences.excludedIngredientIds;
  const setExcludedIds = (excludedIngredientIds: string[]) =>
    onChange({ excludedIngredientIds });

  switch (section) {
    case 'diet':
      return (
        <DietPicker
          value={preferences.diet}
          onChange={diet => onChange({ diet })}
        />
      );
    case 'exclusions':
      return (
        <>
          <IngredientChips
            label={t('filters.leaveOut')}
            ids={excludedIds}
            hiddenIds={ALLERGEN_IDS}
            onPendingChange={onPendingChange}
            onChange={setExcludedIds}
          />
          <MultipleChoice
            label={t('preferences.allergens')}
            options={ALLERGEN_IDS}
            values={excludedIds}
            getLabel={id => capitalizeText(t(`allergens.${id}`))}
            onChange={setExcludedIds}
          />
        </>
      );
    case 'household':
      return (
        <Card>
          <ServingsStepper
            label={t('preferences.people')}
            value={preferences.householdSize}
            onChange={householdSize => onChange({ householdSize })}
          />
        </Card>
      );
  }
}
