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

  it('keeps a line whose amount changes', () => {
    expect(saveStep({ linesText: '120 g oats\n1 banana' }).lineIndexes).toEqual(
      [0],
    );
  });

  it('gains a line that its new text names', () => {
    expect(
      saveStep({ stepsText: 'Simmer the oats and banana.' }).lineIndexes,
    ).toEqual([0, 1]);
  });

  it('loses a timer that its changed text does not state', () => {
    expect(
      saveStep({ stepsText: 'Soak the oats.' }).timerSeconds,
    ).toBeUndefined();
  });
});

describe('a reworded step with a timer', () => {
  const values = toRecipeFormValues({
    title: 'Curry',
    ingredients: [{ text: '200 g rice' }, { text: '250 ml water' }],
    steps: [
      {
        text: 'Boil the rice in water for 10 minutes.',
        timerSeconds: 600,
        timerLabel: 'Rice',
        lineIndexes: [0],
      },
    ],
  });
  const saveStep = stepsText =>
    toRecipeDraft({ ...values, stepsText }).steps[0];

  it('keeps its label and its own lines', () => {
    expect(
      saveStep('Boil the rice in fresh water for 10 minutes.'),
    ).toMatchObject({ timerLabel: 'Rice', lineIndexes: [0] });
  });

  it('leaves a changed duration to the server', () => {
    expect(
      saveStep('Boil the rice in water for 12 minutes.').timerSeconds,
    ).toBeUndefined();
  });
});
