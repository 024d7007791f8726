import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { listAllergens } from '@domain/ingredients/allergens';
import { ingredientTableAtom } from '@/store/atoms/ingredients';

export function useIngredientName(): (id: string) => string {
  const { t } = useTranslation();
  const table = useAtomValue(ingredientTableAtom);
  return id => {
    const [allergenId] = listAllergens([id]);
    return allergenId
      ? t(`allergens.${allergenId}`)
      : (table.get(id)?.name ?? id);
  };
}
