import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import type { NutrientKey } from '@domain/nutrition/nutrients';
import { Card, Column } from '@/components/layout';
import { RecipeRow } from '@/components/recipe/RecipeRow';
import { Button, Heading, Icon } from '@/components/ui';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useBestSwap } from '@/hooks/useSwapSuggestions';
import { formatSlot } from '@/i18n/formatDate';
import { formatPercent } from '@/i18n/formatNumber';
import { capitalizeText } from '@/i18n/formatText';
import { selectedWeekAtom } from '@/store/atoms/weeks';

export function BestSwapCard({ nutrient }: { nutrient: NutrientKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignRecipe } = usePlanEditor(useAtomValue(selectedWeekAtom));
  const swap = useBestSwap(nutrient);
  if (!swap) {
    return null;
  }
  const name = t(`nutrients.${nutrient}`);
  const slot = formatSlot(swap);
  return (
    <Column gap="sm">
      <Heading>{t('balance.swapTitle', { name })}</Heading>
      <Card>
        <RecipeRow
          recipe={swap.recipe}
          overline={slot}
          detail={`${capitalizeText(name)} ${formatPercent(swap.shareBefore)} → ${formatPercent(swap.shareAfter)}`}
          accessory={<Icon name="chevron-right" color="quietText" />}
          onPress={() => navigation.navigate('Recipe', { id: swap.recipe.id })}
        />
        <Button
          variant="outline"
          icon="repeat"
          label={t('balance.swapIn')}
          onPress={() =>
            assignRecipe(swap.recipe, [swap], {
              message: t('planner.slotChanged', { slot }),
            })
          }
        />
      </Card>
    </Column>
  );
}
