import { listAllergens } from '@domain/ingredients/allergens';
import { expandLinks } from '@domain/ingredients/links';
import { searchQuerySchema } from '@domain/recipes/schemas';
import { parseQuery } from '../http/input';
import { createRouter } from '../http/router';
import type { Services } from '../services';
import { sendIndex } from './sendIndex';

const querySchema = searchQuerySchema.pick(['q', 'limit']);

export function createIngredientRoutes({
  getCatalogue,
  rateLimiter,
}: Services) {
  return createRouter()
    .get('/', async context => {
      await rateLimiter.consumeForClient(context, 'searchPerClient');
      const { q, limit } = parseQuery(context, querySchema);
      const { ingredients } = await getCatalogue(
        context.get('session')?.catalogueRevision,
      );
      const items = ingredients.search(q, limit).map(ingredient => ({
        ...ingredient,
        allergens: listAllergens(
          expandLinks([ingredient.id], ingredients.table),
        ),
      }));
      return context.json({ items });
    })
    .get('/index', async context => {
      const { index } = (await getCatalogue()).ingredients;
      return context.req.query('version') === index.version
        ? context.body(null, 204)
        : sendIndex(context, index);
    });
}
