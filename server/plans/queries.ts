import { and, eq, sql } from 'drizzle-orm';
import type { Profile } from '@domain/account/types';
import { indexById } from '@domain/collections';
import { listPlanEntries, resolveMeals } from '@domain/plans/plannedMeals';
import { findAtSlot } from '@domain/plans/slots';
import type { SlotAddress, WeekPlan } from '@domain/plans/types';
import { findExcludedId } from '@domain/recipes/filters';
import type { SlotRecord } from '@domain/sync/types';
import type { Database } from '../db/connection';
import { defineQuery, isInPlaceholder } from '../db/preparedQueries';
import { planSlots, weekPlans } from '../db/schema';
import { findRecipes } from '../recipes/queries';
import type { Services } from '../services';
import { upsertLatest } from '../sync/latestWins';
import { loadPlannableMeals } from './plannableMeals';

interface WeekPlanView extends WeekPlan {
  /** Slots whose meal contains an ingredient that the profile now excludes. */
  hiddenEntries: (SlotAddress & { excludedId: string })[];
}

const getSlotsQuery = defineQuery(db =>
  db
    .select()
    .from(planSlots)
    .where(
      and(
        eq(planSlots.uid, sql.placeholder('uid')),
        isInPlaceholder(planSlots.weekStart, 'weekStarts'),
      ),
    )
    .prepare('plan_slots_by_weeks'),
);

const getHeaderQuery = defineQuery(db =>
  db
    .select()
    .from(weekPlans)
    .where(
      and(
        eq(weekPlans.uid, sql.placeholder('uid')),
        eq(weekPlans.weekStart, sql.placeholder('weekStart')),
      ),
    )
    .prepare('week_plan_header'),
);

export function readSlots(
  db: Database,
  uid: string,
  weekStarts: string[],
): Promise<SlotRecord[]> {
  return getSlotsQuery(db).execute({ uid, weekStarts });
}

export function writeSlots(db: Database, uid: string, slots: SlotRecord[]) {
  return upsertLatest(
    db,
    planSlots,
    ['uid', 'weekStart', 'day', 'slot'],
    slots.map(slot => ({ ...slot, uid })),
  );
}

export async function readMeals(
  db: Database,
  profile: Profile,
  weekStart: string,
) {
  const entries = listPlanEntries(
    await readSlots(db, profile.uid, [weekStart]),
  );
  const recipeIds = entries.map(({ recipeId }) => recipeId);
  const recipesById = indexById(await findRecipes(db, recipeIds, profile.uid));
  return resolveMeals(entries, recipesById, profile.excludedIngredientIds)
    .meals;
}

export function getWeekPlanId(uid: string, weekStart: string): string {
  return `${uid}:${weekStart}`;
}

export async function readWeekPlan(
  { db, getCatalogue }: Services,
  profile: Profile,
  weekStart: string,
): Promise<WeekPlanView> {
  const { uid, excludedIngredientIds } = profile;
  const [[header], slots, catalogue] = await Promise.all([
    getHeaderQuery(db).execute({ uid, weekStart }),
    readSlots(db, uid, [weekStart]),
    // The recipes are needed only to find the meals that an exclusion hides.
    excludedIngredientIds.length > 0 ? getCatalogue() : null,
  ]);
  const entries = listPlanEntries(slots);
  const meals = catalogue
    ? await loadPlannableMeals(db, catalogue, uid, entries)
    : [];
  const hiddenEntries = meals.flatMap(({ day, slot, recipe }) => {
    const excludedId = findExcludedId(recipe, excludedIngredientIds);
    return excludedId ? { day, slot, excludedId } : [];
  });
  return {
    id: getWeekPlanId(uid, weekStart),
    uid,
    weekStart,
    kind: header?.kind ?? 'manual',
    themedPlanId: header?.themedPlanId ?? null,
    generatedAt: header?.generatedAt ?? null,
    entries: entries.filter(entry => !findAtSlot(hiddenEntries, entry)),
    hiddenEntries,
  };
}
