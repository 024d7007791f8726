import type { PlannableRecipe } from '@domain/plans/plannable';
import type { RecipeSummary } from '@domain/recipes/types';
import { getPictureUrls } from '../pictures/pictureUrls';
import { PlannableRow } from './plannableRow';
import type { RecipeColumns } from './recipeColumns';

/** The published recipe at `index` of `columns`. */
export class IndexedRecipe {
  constructor(
    private readonly columns: RecipeColumns,
    readonly index: number,
  ) {}

  get id(): string {
    return this.columns.id.getValue(this.index);
  }

  get plannable(): PlannableRecipe {
    return new PlannableRow(this.columns, this.index);
  }

  get summary(): RecipeSummary {
    const { columns, index } = this;
    const { kcal, protein, carbs, fat } = columns.nutrientsPerServing.amounts;
    const { imageUrl, thumbnailUrl } = getPictureUrls(
      columns.pictureId.getValue(index) || null,
    );
    return {
      id: this.id,
      source: columns.source.getValue(index),
      title: columns.title.getValue(index),
      imageUrl,
      thumbnailUrl,
      diet: columns.diet.getValue(index),
      dietVerified: columns.dietVerified.getValue(index),
      prepMinutes: columns.prepMinutes.getValue(index),
      servings: columns.servings.getValue(index),
      tags: columns.tags.getValue(index),
      nutrientsPerServing: {
        kcal: kcal.getValue(index),
        protein: protein.getValue(index),
        carbs: carbs.getValue(index),
        fat: fat.getValue(index),
      },
      nutrientsIncomplete: columns.nutrientsIncomplete.getValue(index),
    };
  }
}
