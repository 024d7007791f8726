import { and, eq, not, sql } from 'drizzle-orm';
import {
  estimateSchema,
  recipeDraftSchema,
  searchQuerySchema,
} from '@domain/recipes/schemas';
import { findProfile, requireProfile } from '../auth/authentication';
import { recipes } from '../db/schema';
import { requireFound } from '../http/errors';
import {
  parseBody,
  parseIdParameter,
  parseQuery,
  parseUuidParameter,
} from '../http/input';
import { createRouter } from '../http/router';
import type { Services } from '../services';
import { estimateRecipe } from './estimateRecipe';
import { deleteOwnRecipe, saveOwnRecipe } from './ownRecipes';
import { isObsoleteRecipe, isVisibleTo } from './queries';
import { toRecipe } from './rows';
import { buildSearchPage } from './searchPage';

export function createRecipeRoutes({
  db,
  getCatalogue,
  rateLimiter,
}: Services) {
  const recipeQuery = db
    .select()
    .from(recipes)
    .where(
      and(
        eq(recipes.id, sql.placeholder('id')),
        isVisibleTo(sql.placeholder('uid')),
        not(isObsoleteRecipe(db)),
      ),
    )
    .prepare('recipe_by_id');

  return createRouter()
    .get('/', async context => {
      await rateLimiter.consumeForClient(context, 'searchPerClient');
      const query = parseQuery(context, searchQuerySchema);
      const catalogue = await getCatalogue(
        context.get('session')?.catalogueRevision,
      );
      return context.json(
        buildSearchPage(catalogue, findProfile(context), query),
      );
    })
    .post('/estimate', async context => {
      await rateLimiter.consumeForClient(context, 'estimatePerClient');
      const request = await parseBody(context, estimateSchema);
      const { ingredients } = await getCatalogue();
      return context.json(estimateRecipe(request, ingredients));
    })
    .get('/:id', async context => {
      const [row] = await recipeQuery.execute({
        id: parseIdParameter(context),
        uid: findProfile(context)?.uid ?? null,
      });
      return context.json(toRecipe(requireFound(row, 'recipe')));
    })
    .put('/:id', async context => {
      const { uid } = requireProfile(context);
      // A UUID cannot collide with the slug of a future catalogue recipe.
      const id = parseUuidParameter(context);
      const draft = await parseBody(context, recipeDraftSchema);
      const { ingredients } = await getCatalogue();
      return context.json(
        await saveOwnRecipe(db, ingredients, { uid, id }, draft),
      );
    })
    .delete('/:id', async context => {
      const { uid } = requireProfile(context);
      await deleteOwnRecipe(db, uid, parseIdParameter(context));
      return context.body(null, 204);
    });
}
