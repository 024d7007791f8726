import { and, eq, inArray } from 'drizzle-orm';
import type { Profile } from '@domain/account/types';
import { indexById } from '@domain/collections';
import { listPlanEntries, resolveMeals } from '@domain/plans/plannedMeals';
import { findAtSlot } from '@domain/plans/slots';
import type { SlotAddress, WeekPlan } from '@domain/plans/types';
import type { SlotRecord } from '@domain/sync/types';
import type { Database } from '../db/connection';
import { planSlots, weekPlans } from '../db/schema';
import { findRecipes } from '../recipes/queries';
import { upsertLatest } from '../sync/latestWins';

interface WeekPlanView extends WeekPlan {
  /** Slots whose meal contains an ingredient that the profile now excludes. */
  hiddenEntries: (SlotAddress & { excludedId: string })[];
}

export function readSlots(
  db: Database,
  uid: string,
  weekStarts: string[],
): Promise<SlotRecord[]> {
  return db
    .select()
    .from(planSlots)
    .where(
      and(eq(planSlots.uid, uid), inArray(planSlots.weekStart, weekStarts)),
    );
}

export function writeSlots(db: Database, uid: string, slots: SlotRecord[]) {
  return upsertLatest(
    db,
    planSlots,
    ['uid', 'weekStart', 'day', 'slot'],
    slots.map(slot => ({ ...slot, uid })),
  );
}

export function readPlanHeaders(
  db: Database,
  uid: string,
  weekStarts: string[],
) {
  return db
    .select()
    .from(weekPlans)
    .where(
      and(eq(weekPlans.uid, uid), inArray(weekPlans.weekStart, weekStarts)),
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
  return {
    entries,
    ...resolveMeals(entries, recipesById, profile.excludedIngredientIds),
  };
}

export function getWeekPlanId(uid: string, weekStart: string): string {
  return `${uid}:${weekStart}`;
}

export async function readWeekPlan(
  db: Database,
  profile: Profile,
  weekStart: string,
): Promise<WeekPlanView> {
  const { uid } = profile;
  const [[header], { entries, hiddenEntries }] = await Promise.all([
    readPlanHeaders(db, uid, [weekStart]),
    readMeals(db, profile, weekStart),
  ]);
  return {
    id: getWeekPlanId(uid, weekStart),
    uid,
    weekStart,
    kind: header?.kind ?? 'manual',
    themedPlanId: header?.themedPlanId ?? null,
    generatedAt: header?.generatedAt ?? null,
    entries: entries.filter(entry => !findAtSlot(hiddenEntries, entry)),
    hiddenEntries: hiddenEntries.map(({ day, slot, excludedId }) => ({
      day,
      slot,
      excludedId,
    })),
  };
}
