import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Cell, Row, StackingRow } from '@/components/layout';
import { ExclusionCaption } from '@/components/recipe/ExclusionCaption';
import { Sheet } from '@/components/sheets';
import { AppText, LinkCard, TextLink } from '@/components/ui';
import { useDeleteOwnRecipe } from '@/hooks/useOwnRecipes';
import { useSaveActions } from '@/hooks/useSaveActions';
import { libraryAtom } from '@/store/atoms/library';

/** Saved and own recipes that contain something the user now excludes. */
export function HiddenRecipes() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const { removeSave } = useSaveActions();
  const deleteRecipe = useDeleteOwnRecipe();
  const { hiddenRecipes } = useAtomValue(libraryAtom);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('library.hiddenCount', { hiddenCount: hiddenRecipes.length });

  function editRecipe(id: string) {
    setIsOpen(false);
    navigation.navigate('OwnRecipe', { id });
  }

  return (
    <>
      <LinkCard
        icon="eye-off"
        tone="quiet"
        title={title}
        detail={t('library.hiddenDetail')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {hiddenRecipes.map(recipe => (
            <StackingRow key={recipe.id}>
              <Cell>
                <AppText variant="label" numberOfLines={2}>
                  {recipe.title}
                </AppText>
                <ExclusionCaption ids={recipe.containedIds} />
              </Cell>
              <Row gap="lg">
                {recipe.ownerUid !== null && (
                  <TextLink
                    label={t('common.edit')}
                    onPress={() => editRecipe(recipe.id)}
                  />
                )}
                <TextLink
                  color="accent"
                  label={t('common.remove')}
                  aria-label={t('common.removeNamed', { name: recipe.title })}
                  onPress={() =>
                    recipe.ownerUid === null
                      ? removeSave(recipe)
                      : deleteRecipe(recipe)
                  }
                />
              </Row>
            </StackingRow>
          ))}
        </Sheet>
      )}
    </>
  );
}
