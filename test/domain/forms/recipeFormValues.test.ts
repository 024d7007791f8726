import { indexById } from '@domain/collections';
import { createIngredientMatcher } from '@domain/parsing/matcher';
import { recipeDraftSchema } from '@domain/recipes/schemas';
import { validateInput } from '@domain/validation/validateInput';
import {
  recipeFormSchema,
  toRecipeDraft,
  toRecipeFormValues,
} from '@/components/recipeForm/formValues';
import { readIngredients } from '../../../server/content/readIngredients';
import { readRecipes } from '../../../server/content/readRecipes';
import { buildRecipe } from '../../../server/recipes/buildRecipe';

const ingredients = readIngredients('content');
const catalogue = {
  table: indexById(ingredients),
  matcher: createIngredientMatcher(ingredients),
};
const recipes = readRecipes('content', catalogue.table);

describe('opening and saving each catalogue recipe without an edit', () => {
  const savedRecipes = recipes.map(recipe => {
    const body = JSON.parse(
      JSON.stringify(toRecipeDraft(toRecipeFormValues(recipe))),
    );
    return buildRecipe(
      validateInput(recipeDraftSchema, body).value,
      { id: recipe.id, pictureId: null },
      catalogue,
    );
  });

  /** Lists the recipes for which `selectFields` differs after saving. */
  function listDifferences(selectFields) {
    return recipes
      .map((recipe, index) => ({
        id: recipe.id,
        before: JSON.stringify(selectFields(recipe)),
        after: JSON.stringify(selectFields(savedRecipes[index])),
      }))
      .filter(({ before, after }) => before !== after);
  }

  it("passes the form's validation", () => {
    const invalidRecipes = recipes.filter(
      recipe => !recipeFormSchema.isValidSync(toRecipeFormValues(recipe)),
    );
    expect(invalidRecipes.map(({ id }) => id)).toEqual([]);
  });

  it.each([
    'title',
    'description',
    'servings',
    'prepMinutes',
    'tags',
    'steps',
    'diet',
    'nutrientsPerServing',
    'nutrientsIncomplete',
  ])('keeps %s', key => {
    expect(listDifferences(recipe => recipe[key])).toEqual([]);
  });

  const changedIds = listDifferences(recipe => recipe.containedIds).map(
    ({ id }) => id,
  );

  it('keeps containedIds', () => {
    expect(changedIds).toEqual([]);
  });

  it.each(['text', 'ingredientId', 'quantity', 'quantityMax', 'unit'])(
    'keeps %s of every line',
    key => {
      expect(
        listDifferences(recipe => recipe.ingredients.map(line => line[key])),
      ).toEqual([]);
    },
  );
});

describe('a saved step', () => {
  const values = toRecipeFormValues({
    title: 'Porridge',
    ingredients: [{ text: '100 g oats' }, { text: '1 banana' }],
    steps: [{ text: 'Simmer the oats.', timerSeconds: 300, lineIndexes: [0] }],
  });
  const saveStep = changes => toRecipeDraft({ ...values, ...changes }).steps[0];

  it('follows its line when the lines are reordered', () => {
    expect(saveStep({ linesText: '1 banana\n100 g oats' }).lineIndexes).toEqual(
      [1],
    );
  });

  it('leaves its lines to the server when its line is reworded', () => {
    expect(
      saveStep({ linesText: '120 g oats\n1 banana' }).lineIndexes,
    ).toBeUndefined();
  });

  it('loses its timer when its text changes', () => {
    expect(saveStep({ stepsText: 'Soak the oats.' })).toEqual({
      text: 'Soak the oats.',
    });
  });
});
