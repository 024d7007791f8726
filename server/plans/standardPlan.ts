import { crc32 } from 'node:zlib';
import { addDays } from 'date-fns/addDays';
import { and, eq, inArray } from 'drizzle-orm';
import { generateWeek } from '@domain/plans/generator/generateWeek';
import type { TemplateEntry } from '@domain/plans/types';
import {
  getWeekStart,
  listPreviousWeeks,
  shiftWeek,
} from '@domain/plans/weekDates';
import type { Diet } from '@domain/recipes/diet';
import { NO_FILTERS } from '@domain/recipes/filters';
import type { Catalogue } from '../catalogue/catalogueCache';
import type { Database } from '../db/connection';
import { standardPlans } from '../db/schema';
import { createInputError } from '../http/errors';
import { toTemplateEntry } from './plannableMeals';
import { listPool } from './recipePools';

/** A phone's local date differs from the server's by up to a day. */
function assertCurrentOrNextWeek(weekStart: string): void {
  const earliest = getWeekStart(addDays(new Date(), -1));
  const latest = shiftWeek(getWeekStart(addDays(new Date(), 1)), 1);
  if (weekStart < earliest || weekStart > latest) {
    throw createInputError({
      weekStart: 'The standard plan exists for this week and next week',
    });
  }
}

/** The first request for a diet and week stores the plan that everyone gets. */
export async function getStandardPlan(
  db: Database,
  catalogue: Catalogue,
  diet: Diet,
  weekStart: string,
): Promise<TemplateEntry[]> {
  assertCurrentOrNextWeek(weekStart);
  const previousWeeks = listPreviousWeeks(weekStart);
  const storedPlans = await db
    .select()
    .from(standardPlans)
    .where(
      and(
        eq(standardPlans.diet, diet),
        inArray(standardPlans.weekStart, [weekStart, ...previousWeeks]),
      ),
    );
  const findEntries = (week: string) =>
    storedPlans.find(plan => plan.weekStart === week)?.entries;
  const storedEntries = findEntries(weekStart);
  if (storedEntries) {
    return storedEntries;
  }

  const filters = { ...NO_FILTERS, diet };
  const entries = generateWeek({
    recipes: listPool(catalogue, filters),
    filters,
    weekStart,
    fixedMeals: [],
    recentRecipeIds: previousWeeks.map(week =>
      (findEntries(week) ?? []).map(({ recipeId }) => recipeId),
    ),
    leftovers: false,
    seed: crc32(`${diet}:${weekStart}`),
  }).map(toTemplateEntry);
  // The no-op update returns the plan of a concurrent request that came first.
  const [plan] = await db
    .insert(standardPlans)
    .values({ diet, weekStart, entries })
    .onConflictDoUpdate({
      target: [standardPlans.diet, standardPlans.weekStart],
      set: { diet },
    })
    .returning();
  return plan?.entries ?? entries;
}
