import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recipe } from '@domain/recipes/types';
import { ActionSheet } from '@/components/sheets';
import { IconButton } from '@/components/ui';
import { useDeleteOwnRecipe } from '@/hooks/useOwnRecipes';

export function OwnRecipeMenu({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecipe = useDeleteOwnRecipe(navigation.goBack);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        isRaised
        icon="more-horizontal"
        label={t('library.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={recipe.title}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'edit-2',
              label: t('library.edit'),
              onPress: () =>
                navigation.navigate('OwnRecipe', { id: recipe.id }),
            },
            {
              icon: 'trash-2',
              label: t('library.delete'),
              isDestructive: true,
              onPress: () => deleteRecipe(recipe),
            },
          ]}
        />
      )}
    </>
  );
}
