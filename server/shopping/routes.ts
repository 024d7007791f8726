import type { Profile } from '@domain/account/types';
import { indexById } from '@domain/collections';
import { weekSchema } from '@domain/plans/schemas';
import { applyItemRecords, sortItems } from '@domain/shopping/applyRecords';
import { deriveItems } from '@domain/shopping/deriveItems';
import type { ShoppingItem } from '@domain/shopping/types';
import { itemChangesSchema } from '@domain/sync/schemas';
import { requireProfile } from '../auth/authentication';
import { parseBody, parseQuery } from '../http/input';
import { createRouter } from '../http/router';
import { getWeekPlanId, readMeals } from '../plans/queries';
import type { Services } from '../services';
import { readItemRecords, writeItemRecords } from './queries';

export function createShoppingRoutes({ db, getCatalogue }: Services) {
  async function loadDerivedItems(profile: Profile, weekStart: string) {
    const [meals, { ingredients }] = await Promise.all([
      readMeals(db, profile, weekStart),
      getCatalogue(),
    ]);
    return deriveItems(weekStart, meals, ingredients.table);
  }

  async function buildList(
    uid: string,
    weekStart: string,
    derivedItems: ShoppingItem[],
  ) {
    const records = await readItemRecords(db, uid, [weekStart]);
    const items = sortItems(applyItemRecords(derivedItems, records));
    return {
      items: items.map(item => ({
        ...item,
        uid,
        weekPlanId: item.manual ? null : getWeekPlanId(uid, weekStart),
      })),
    };
  }

  return createRouter()
    .get('/', async context => {
      const profile = requireProfile(context);
      const { weekStart } = parseQuery(context, weekSchema);
      const derivedItems = await loadDerivedItems(profile, weekStart);
      return context.json(
        await buildList(profile.uid, weekStart, derivedItems),
      );
    })
    .put('/', async context => {
      const profile = requireProfile(context);
      const { weekStart, items } = await parseBody(context, itemChangesSchema);
      const derivedItems = weekStart
        ? await loadDerivedItems(profile, weekStart)
        : [];
      const derivedById = indexById(derivedItems);
      // A tick that states no quantity applies to the current amount.
      const records = items.map(item => ({
        quantity: derivedById.get(item.id)?.quantity ?? null,
        ...item,
      }));
      await writeItemRecords(db, profile.uid, records);
      if (!weekStart) {
        return context.body(null, 204);
      }
      return context.json(
        await buildList(profile.uid, weekStart, derivedItems),
      );
    });
}
