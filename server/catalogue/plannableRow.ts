import type { Nutrients } from '@domain/nutrition/nutrients';
import type { PlannableRecipe } from '@domain/plans/plannable';
import type { RecipeColumns } from './recipeColumns';

/** Decodes a field when it is read: planning reads few fields of most of its pool. */
export class PlannableRow implements PlannableRecipe {
  readonly id: string;
  private nutrients: Nutrients | undefined;

  constructor(
    private readonly columns: RecipeColumns,
    private readonly index: number,
  ) {
    this.id = columns.id.getValue(index);
  }

  get diet() {
    return this.columns.diet.getValue(this.index);
  }

  get dietVerified() {
    return this.columns.dietVerified.getValue(this.index);
  }

  get prepMinutes() {
    return this.columns.prepMinutes.getValue(this.index);
  }

  /** Decoded once, because a swap search reads it for each meal of the week. */
  get nutrientsPerServing() {
    this.nutrients ??= this.columns.nutrientsPerServing.getValue(this.index);
    return this.nutrients;
  }

  get nutrientsIncomplete() {
    return this.columns.nutrientsIncomplete.getValue(this.index);
  }

  get tags() {
    return this.columns.tags.getValue(this.index);
  }

  get containedIds() {
    return this.columns.containedIds.getValue(this.index);
  }

  get perishableIds() {
    return this.columns.perishableIds.getValue(this.index);
  }

  get keywords() {
    return this.columns.keywords.getValue(this.index);
  }
}
