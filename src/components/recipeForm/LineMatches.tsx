import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RecipeEstimate } from '@domain/recipes/responses';
import type { IngredientLine } from '@domain/recipes/types';
import { IngredientAutocomplete } from '@/components/filters/IngredientAutocomplete';
import { Column } from '@/components/layout';
import { SheetBody, SheetHeader, TallSheet } from '@/components/sheets';
import {
  AppText,
  Button,
  Caption,
  Icon,
  MenuGroup,
  Touchable,
} from '@/components/ui';
import { formatAmount } from '@/i18n/formatAmount';
import { capitalizeText, joinParts } from '@/i18n/formatText';
import { ingredientTableAtom } from '@/store/atoms/ingredients';
import { spacing } from '@/theme';

interface MatchRowProps {
  line: IngredientLine;
  isUnweighed: boolean;
  onPress: () => void;
}

function MatchRow({ line, isUnweighed, onPress }: MatchRowProps) {
  const { t } = useTranslation();
  const table = useAtomValue(ingredientTableAtom);
  const { ingredientId } = line;
  const isComplete = ingredientId !== null && !isUnweighed;
  const match = ingredientId
    ? joinParts([
        capitalizeText(table.get(ingredientId)?.name ?? line.name),
        isUnweighed ? t('recipeForm.needsWeight') : formatAmount(line),
      ])
    : t('recipeForm.noMatch');
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon
        name={isComplete ? 'check-circle' : 'help-circle'}
        size={18}
        color={isComplete ? 'brand' : 'notice'}
      />
      <Column fill>
        <AppText variant="secondary" numberOfLines={2}>
          {line.text}
        </AppText>
        <Caption color={isComplete ? 'quietText' : 'notice'}>{match}</Caption>
      </Column>
      <Icon name="chevron-right" size={18} color="quietText" />
    </Touchable>
  );
}

interface LineMatchesProps {
  estimate: RecipeEstimate;
  onCorrect: (text: string, ingredientId: string | null) => void;
}

/** Shows what each line matched. A tap corrects it. */
export function LineMatches({ estimate, onCorrect }: LineMatchesProps) {
  const { t } = useTranslation();
  const [openLine, setOpenLine] = useState<IngredientLine | null>(null);
  const title = t('recipeForm.whichFood');
  const dismissSheet = () => setOpenLine(null);

  function correctLine(line: IngredientLine, ingredientId: string | null) {
    onCorrect(line.text, ingredientId);
    dismissSheet();
  }

  return (
    <>
      <MenuGroup title={t('recipeForm.matches')}>
        {estimate.ingredients.map((line, index) => (
          <MatchRow
            key={index}
            line={line}
            isUnweighed={estimate.unweighedIndexes.includes(index)}
            onPress={() => setOpenLine(line)}
          />
        ))}
      </MenuGroup>
      {openLine && (
        <TallSheet title={title} onClose={dismissSheet}>
          <SheetHeader title={title} onClose={dismissSheet} />
          <SheetBody>
            <AppText color="quietText">{openLine.text}</AppText>
            <IngredientAutocomplete
              label={t('recipeForm.searchFoods')}
              initialQuery={openLine.name}
              onSelect={({ id }) => correctLine(openLine, id)}
            />
            <Button
              variant="plain"
              label={t('recipeForm.leaveUnmatched')}
              onPress={() => correctLine(openLine, null)}
            />
          </SheetBody>
        </TallSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + 2,
  },
});
