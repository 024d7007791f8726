import { DEFAULT_PREFERENCES } from '@domain/account/types';
import { listUnique } from '@domain/collections';
import type {
  ThemedPlanPreview,
  ThemedPlanSummary,
} from '@domain/plans/responses';
import { DAYS_PER_WEEK } from '@domain/plans/types';
import { getWeekStart } from '@domain/plans/weekDates';
import { filtersSchema } from '@domain/recipes/schemas';
import { weekStartField } from '@domain/validation/fields';
import { findProfile } from '../auth/authentication';
import { resolveFilters } from '../catalogue/viewerFilters';
import { parseIdParameter, parseQuery } from '../http/input';
import { createRouter, type RequestContext } from '../http/router';
import { findRecipes } from '../recipes/queries';
import type { Services } from '../services';
import { adaptTemplate, listAllowedMeals, toPlanEntry } from './adaptTemplate';
import { listThemedPlans, requireThemedPlan } from './themedQueries';

const THUMBNAIL_COUNT = 3;

const querySchema = filtersSchema.pick(['diet', 'excluded']).shape({
  weekStart: weekStartField.default(() => getWeekStart(new Date())),
});

export function createThemedPlanRoutes({
  db,
  getCatalogue,
  rateLimiter,
}: Services) {
  async function resolveViewer(context: RequestContext) {
    const profile = findProfile(context);
    const {
      diet = profile?.diet,
      excluded,
      weekStart,
    } = parseQuery(context, querySchema);
    const catalogue = await getCatalogue();
    return {
      catalogue,
      weekStart,
      filters: resolveFilters(catalogue, profile, { diet, excluded }),
      servings: (profile ?? DEFAULT_PREFERENCES).householdSize,
    };
  }

  return createRouter()
    .get('/', async context => {
      const { catalogue, filters, servings } = await resolveViewer(context);
      const plans = await listThemedPlans(db);
      const items = plans.map((plan): ThemedPlanSummary => {
        const meals = listAllowedMeals(catalogue, plan.entries, filters);
        const thumbnailUrls = meals.flatMap(
          ({ recipe }) =>
            catalogue.recipesById.get(recipe.id)?.summary.thumbnailUrl ?? [],
        );
        return {
          ...plan,
          days: DAYS_PER_WEEK,
          entries: meals.map(meal => toPlanEntry(meal, servings)),
          thumbnailUrls: listUnique(thumbnailUrls).slice(0, THUMBNAIL_COUNT),
        };
      });
      return context.json({ items });
    })
    .get('/:id', async context => {
      await rateLimiter.consumeForClient(context, 'previewPerClient');
      const { catalogue, ...viewer } = await resolveViewer(context);
      const plan = await requireThemedPlan(db, parseIdParameter(context));
      const entries = adaptTemplate(catalogue, plan.entries, {
        ...viewer,
        lockedMeals: [],
      });
      const preview: ThemedPlanPreview = {
        ...plan,
        days: DAYS_PER_WEEK,
        entries,
        recipes: await findRecipes(
          db,
          entries.map(({ recipeId }) => recipeId),
        ),
      };
      return context.json(preview);
    });
}
