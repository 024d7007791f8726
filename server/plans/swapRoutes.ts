import type { Profile } from '@domain/account/types';
import type { SuggestedSwap } from '@domain/plans/responses';
import {
  bestSwapRequestSchema,
  swapRequestSchema,
  type SwapRequest,
} from '@domain/plans/schemas';
import { findBestSwap, rankSwapCandidates } from '@domain/plans/swaps';
import { requireProfile } from '../auth/authentication';
import { resolvePlanFilters } from '../catalogue/viewerFilters';
import { parseBody } from '../http/input';
import { createRouter } from '../http/router';
import { findRecipes } from '../recipes/queries';
import type { Services } from '../services';
import { loadPlannableMeals } from './plannableMeals';
import { listPool } from './recipePools';

const SUGGESTION_COUNT = 12;

export function createSwapRoutes({ db, getCatalogue, rateLimiter }: Services) {
  async function loadSwapContext(
    profile: Profile,
    request: Pick<SwapRequest, 'entries' | 'filters'>,
  ) {
    const catalogue = await getCatalogue();
    const filters = resolvePlanFilters(catalogue, profile, request.filters);
    return {
      candidates: listPool(catalogue, filters),
      meals: await loadPlannableMeals(
        db,
        catalogue,
        profile.uid,
        request.entries,
      ),
      filters,
    };
  }

  return createRouter()
    .post('/swap-suggestions', async context => {
      const profile = requireProfile(context);
      await rateLimiter.consumeForClient(context, 'swapPerClient');
      const request = await parseBody(context, swapRequestSchema);
      const ranked = rankSwapCandidates({
        ...(await loadSwapContext(profile, request)),
        address: request,
        limit: SUGGESTION_COUNT,
      });
      const recipeIds = ranked.map(({ id }) => id);
      return context.json({ items: await findRecipes(db, recipeIds) });
    })
    .post('/best-swap', async context => {
      const profile = requireProfile(context);
      await rateLimiter.consumeForClient(context, 'swapPerClient');
      const request = await parseBody(context, bestSwapRequestSchema);
      const best = findBestSwap({
        ...(await loadSwapContext(profile, request)),
        lockedSlots: request.entries.filter(({ locked }) => locked),
        nutrient: request.nutrient,
      });
      const [recipe] = best ? await findRecipes(db, [best.recipe.id]) : [];
      const swap: SuggestedSwap | null =
        best && recipe ? { ...best, recipe } : null;
      return context.json({ swap });
    });
}
