import { useAtom, useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDisplayName } from '@domain/ingredients/displayName';
import { LIMITS } from '@domain/limits';
import { parseListItem, parseListItems } from '@domain/parsing/parseListItem';
import { TextField } from '@/components/forms';
import { Column, ScrollRow } from '@/components/layout';
import { Chip, TextLink } from '@/components/ui';
import { useAddItems } from '@/hooks/useAddItems';
import { capitalizeText } from '@/i18n/formatText';
import {
  ingredientMatcherAtom,
  ingredientSearchAtom,
} from '@/store/atoms/ingredients';
import { itemInputAtom } from '@/store/atoms/settings';
import { spacing } from '@/theme';

const SUGGESTION_COUNT = 5;
const MIN_SUGGESTION_LENGTH = 3;

function FoodSuggestions({ text }: { text: string }) {
  const addItems = useAddItems();
  const parsed = parseListItem(text, useAtomValue(ingredientMatcherAtom));
  const foods = useAtomValue(ingredientSearchAtom)
    .search(parsed.name, SUGGESTION_COUNT)
    .filter(({ family }) => !family);
  return (
    <ScrollRow>
      {foods.map(food => {
        const name = getDisplayName(food, parsed.quantity, parsed.unit);
        return (
          <Chip
            key={food.id}
            icon="plus"
            label={capitalizeText(name)}
            onPress={() => addItems([{ ...parsed, name, aisle: food.aisle }])}
          />
        );
      })}
    </ScrollRow>
  );
}

export function AddItemField() {
  const { t } = useTranslation();
  const store = useStore();
  const addItems = useAddItems();
  const [text, setText] = useAtom(itemInputAtom);
  const typedLength = text.trim().length;
  const label = t('shopping.addItem');
  const submitText = () =>
    typedLength > 0 &&
    addItems(parseListItems(text, store.get(ingredientMatcherAtom)));
  return (
    <>
      <Column inset>
        <TextField
          isLabelHidden
          icon="plus"
          label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={submitText}
          accessory={
            typedLength > 0 && (
              <TextLink
                label={t('common.add')}
                onPress={submitText}
                style={styles.submit}
              />
            )
          }
        />
      </Column>
      {typedLength >= MIN_SUGGESTION_LENGTH &&
        typedLength <= LIMITS.queryLength && <FoodSuggestions text={text} />}
    </>
  );
}

const styles = StyleSheet.create({
  submit: { paddingRight: spacing.md },
});
