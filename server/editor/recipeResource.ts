import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { PublishBlocker } from '@domain/editor/types';
import { recipeDraftSchema, type RecipeDraft } from '@domain/recipes/schemas';
import { hasMealTag } from '@domain/recipes/tags';
import type { Recipe } from '@domain/recipes/types';
import type { Catalogue } from '../catalogue/catalogueCache';
import { recipes } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { createInputError } from '../http/errors';
import { parsePictureId } from '../pictures/pictureUrls';
import { findUsablePictureId } from '../pictures/queries';
import { buildRecipe } from '../recipes/buildRecipe';
import { isUnweighed } from '../recipes/estimateRecipe';
import { findRecipes, upsertRecipes } from '../recipes/queries';
import { listFailedChecks, type EditorResource } from './resource';

const CATALOGUE_OWNERSHIP = { source: 'catalogue', ownerUid: null } as const;

export function buildRecipePreview(
  draft: RecipeDraft,
  catalogue: Catalogue,
): Recipe {
  const pictureId = parsePictureId(draft.imageUrl);
  return buildRecipe(
    draft,
    { ...CATALOGUE_OWNERSHIP, id: 'preview', publishedAt: null, pictureId },
    catalogue.ingredients,
  );
}

function listLineBlockers(draft: RecipeDraft, catalogue: Catalogue) {
  return buildRecipePreview(draft, catalogue).ingredients.flatMap(
    (line): PublishBlocker[] => {
      if (line.ingredientId === null) {
        return [{ code: 'unmatchedLine', subject: line.text }];
      }
      return isUnweighed(line, catalogue.ingredients)
        ? [{ code: 'unweighedLine', subject: line.text }]
        : [];
    },
  );
}

export const recipeResource: EditorResource<RecipeDraft> = {
  kind: 'recipes',
  draftSchema: recipeDraftSchema,
  describeDraft: ({ title, imageUrl }) => ({
    title,
    pictureId: parsePictureId(imageUrl),
  }),
  listLive(db) {
    const { id, title, status, pictureId } = recipes;
    return db
      .select({ id, title, status, pictureId })
      .from(recipes)
      .where(isNull(recipes.ownerUid));
  },
  async findLive(db, id) {
    const [recipe] = await findRecipes(db, [id]);
    return recipe && { status: recipe.status, draft: recipe };
  },
  listBlockers: (draft, catalogue) => [
    ...listLineBlockers(draft, catalogue),
    ...listFailedChecks({
      noLines: draft.ingredients.length === 0,
      noSteps: draft.steps.length === 0,
      noTime: draft.prepMinutes === 0,
      noPicture: parsePictureId(draft.imageUrl) === null,
      noMealTag: !hasMealTag(draft.tags),
    }),
  ],
  async publish(db, id, draft, revision, catalogue) {
    const isMemberRecipe = and(eq(recipes.id, id), isNotNull(recipes.ownerUid));
    if ((await db.$count(recipes, isMemberRecipe)) > 0) {
      throw createInputError({ id: 'This id is in use' });
    }
    const pictureId = await findUsablePictureId(db, draft.imageUrl, null);
    if (!pictureId) {
      throw createInputError({ imageUrl: 'Upload the picture again' });
    }
    const [live] = await findRecipes(db, [id]);
    // Keeping the first publication time keeps an edited recipe out of "New".
    const publishedAt = live?.publishedAt ?? getCurrentTimestamp();
    const recipe = buildRecipe(
      draft,
      { ...CATALOGUE_OWNERSHIP, id, publishedAt, pictureId },
      catalogue.ingredients,
    );
    await upsertRecipes(db, [recipe], revision);
  },
  async archive(db, id, revision) {
    await db
      .update(recipes)
      .set({ status: 'archived', revision, updatedAt: getCurrentTimestamp() })
      .where(eq(recipes.id, id));
  },
};
