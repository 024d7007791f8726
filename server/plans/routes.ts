import {
  generationSchema,
  slotChangesSchema,
  weekSchema,
} from '@domain/plans/schemas';
import { writeAccountData } from '../account/profiles';
import { requireProfile } from '../auth/authentication';
import { parseBody, parseInput } from '../http/input';
import { createRouter } from '../http/router';
import { assertRecipesVisible } from '../recipes/assertRecipesVisible';
import type { Services } from '../services';
import { fillWeek } from './fillWeek';
import { readWeekPlan, writeSlots } from './queries';

export function createPlanRoutes(services: Services) {
  const { db, getCatalogue, rateLimiter } = services;
  return createRouter()
    .post('/generate', async context => {
      const profile = requireProfile(context);
      await rateLimiter.consumeForClient(context, 'generationPerClient');
      const request = await parseBody(context, generationSchema);
      await fillWeek(db, await getCatalogue(), profile.uid, request);
      return context.json(
        await readWeekPlan(services, profile, request.weekStart),
      );
    })
    .get('/:weekStart', async context => {
      const profile = requireProfile(context);
      const { weekStart } = parseInput(weekSchema, context.req.param());
      return context.json(await readWeekPlan(services, profile, weekStart));
    })
    .put('/:weekStart', async context => {
      const profile = requireProfile(context);
      const { weekStart } = parseInput(weekSchema, context.req.param());
      const { entries } = await parseBody(context, slotChangesSchema);
      const slots = entries.map(entry => ({
        ...entry,
        weekStart,
        servings: entry.servings ?? profile.householdSize,
      }));
      await writeAccountData(db, profile.uid, async transaction => {
        await assertRecipesVisible(transaction, profile.uid, 'entries', slots);
        await writeSlots(transaction, profile.uid, slots);
      });
      return context.json(await readWeekPlan(services, profile, weekStart));
    });
}
