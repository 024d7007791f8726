import { eq } from 'drizzle-orm';
import {
  ingredientDraftSchema,
  WEIGHT_KEYS,
  type IngredientDraft,
} from '@domain/editor/schemas';
import { loadIngredientCatalogue } from '../catalogue/ingredientCatalogue';
import { catalogueState, ingredients } from '../db/schema';
import { upsertRows } from '../db/upsert';
import { createInputError } from '../http/errors';
import {
  isAffectedByIngredient,
  rederiveRecipes,
} from '../recipes/rederiveRecipes';
import { listFailedChecks, type EditorResource } from './resource';

function isRemoved(liveFigure: unknown, draftFigure: unknown): boolean {
  return typeof liveFigure === 'number' && typeof draftFigure !== 'number';
}

/** Ingredients cannot be archived: profiles and recipes refer to them. */
export const ingredientResource: EditorResource<IngredientDraft> = {
  kind: 'ingredients',
  draftSchema: ingredientDraftSchema,
  describeDraft: ({ name }) => ({ title: name }),
  async listLive(db) {
    const rows = await db
      .select({
        id: ingredients.id,
        title: ingredients.name,
        aliases: ingredients.aliases,
      })
      .from(ingredients);
    return rows.map(row => ({ ...row, status: 'published' }));
  },
  async findLive(db, id) {
    const [row] = await db
      .select()
      .from(ingredients)
      .where(eq(ingredients.id, id));
    return row && { status: 'published', draft: row };
  },
  validateDraft(id, draft, { ingredients: { table, findByName } }) {
    for (const name of [draft.name, ...draft.aliases]) {
      const owner = findByName(name);
      if (owner && owner.id !== id) {
        const field = name === draft.name ? 'draft.name' : 'draft.aliases';
        throw createInputError({
          [field]: `The food ${owner.name} already has the name “${name}”. Choose another name, or remove this one.`,
        });
      }
    }
    const unknownId = draft.linkedIds.find(linkedId => !table.has(linkedId));
    if (unknownId) {
      throw createInputError({
        'draft.linkedIds': `No ingredient has the id ${unknownId}`,
      });
    }
  },
  // Without these figures, the recipes that use the food would lose its nutrients.
  listBlockers(draft, catalogue, id) {
    const live = catalogue.ingredients.table.get(id);
    if (!live) {
      return [];
    }
    return listFailedChecks({
      removedEnergy: isRemoved(
        live.nutrientsPer100g.kcal,
        draft.nutrientsPer100g.kcal,
      ),
      removedWeight:
        isRemoved(live.density, draft.density) ||
        WEIGHT_KEYS.some(key =>
          isRemoved(live.weights[key], draft.weights[key]),
        ),
    });
  },
  async publish(db, id, draft, revision) {
    const animalProduct =
      draft.animalProduct || draft.containsMeat || draft.containsFish;
    await upsertRows(
      db,
      ingredients,
      [ingredients.id],
      [{ ...draft, id, animalProduct }],
    );
    await db.update(catalogueState).set({ ingredientRevision: revision });
    await rederiveRecipes(
      db,
      await loadIngredientCatalogue(db),
      revision,
      isAffectedByIngredient(id),
    );
  },
};
