import { randomInt } from 'node:crypto';
import type { Profile } from '@domain/account/types';
import { generateWeek } from '@domain/plans/generator/generateWeek';
import type { PlannableRecipe } from '@domain/plans/plannable';
import { listPlanEntries } from '@domain/plans/plannedMeals';
import type { GenerationRequest } from '@domain/plans/schemas';
import { listSlotReplacements } from '@domain/plans/slotEdits';
import { findAtSlot } from '@domain/plans/slots';
import type { Meal, PlanEntry } from '@domain/plans/types';
import { listPreviousWeeks } from '@domain/plans/weekDates';
import { findExcludedId } from '@domain/recipes/filters';
import { createEditTimestamp } from '@domain/sync/timestamps';
import { writeAccountData } from '../account/profiles';
import type { Catalogue } from '../catalogue/catalogueCache';
import { resolvePlanFilters } from '../catalogue/viewerFilters';
import type { Database } from '../db/connection';
import { weekPlans } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { upsertRows } from '../db/upsert';
import { createInputError, HttpError } from '../http/errors';
import { adaptTemplate, toPlanEntry } from './adaptTemplate';
import { loadPlannableMeals } from './plannableMeals';
import { readSlots, writeSlots } from './queries';
import { samplePool } from './recipePools';
import { getStandardPlan } from './standardPlan';
import { requireThemedPlan } from './themedQueries';

interface FillContext {
  db: Database;
  catalogue: Catalogue;
  profile: Profile;
  lockedMeals: Meal<PlannableRecipe>[];
}

async function createPersonalEntries(
  { db, catalogue, profile, lockedMeals }: FillContext,
  { weekStart, filters: requested, leftovers }: GenerationRequest,
): Promise<PlanEntry[]> {
  const weekStarts = [weekStart, ...listPreviousWeeks(weekStart)];
  const slots = await readSlots(db, profile.uid, weekStarts);
  const [replacedIds = [], lastWeekIds = [], earlierIds = []] = weekStarts.map(
    week =>
      slots
        .filter(slot => slot.weekStart === week)
        .flatMap(({ recipeId }) => recipeId ?? []),
  );
  const filters = resolvePlanFilters(catalogue, profile, requested);
  return generateWeek({
    recipes: samplePool(catalogue, filters),
    filters,
    weekStart,
    fixedMeals: lockedMeals,
    // Counting the replaced meals as recent makes generating again give a new week.
    recentRecipeIds: [lastWeekIds, [...earlierIds, ...replacedIds]],
    leftovers,
    seed: randomInt(2 ** 31),
  }).map(meal => toPlanEntry(meal, profile.householdSize));
}

async function createTemplateEntries(
  { db, catalogue, profile, lockedMeals }: FillContext,
  { weekStart, kind, themedPlanId, filters: requested }: GenerationRequest,
): Promise<PlanEntry[]> {
  const filters = resolvePlanFilters(catalogue, profile, {
    diet: requested?.diet,
    excluded: requested?.excluded,
  });
  const template =
    kind === 'standard'
      ? await getStandardPlan(db, catalogue, filters.diet, weekStart)
      : (await requireThemedPlan(db, themedPlanId ?? '')).entries;
  return adaptTemplate(catalogue, template, {
    filters,
    weekStart,
    servings: profile.householdSize,
    lockedMeals,
  });
}

/** Replaces every slot of the week that holds no locked meal. */
export function fillWeek(
  pool: Database,
  catalogue: Catalogue,
  uid: string,
  request: GenerationRequest,
): Promise<void> {
  const { weekStart, kind } = request;
  return writeAccountData(pool, uid, async (db, profile) => {
    if (kind !== 'standard' && profile.tier !== 'plus') {
      throw new HttpError('plus_required', `A ${kind} plan needs Plus`);
    }
    if (kind === 'themed' && !request.themedPlanId) {
      throw createInputError({ themedPlanId: 'Required when kind is themed' });
    }
    const slots = await readSlots(db, uid, [weekStart]);
    const lockedEntries = listPlanEntries(slots).filter(({ locked }) => locked);
    // A lock does not keep a meal that the user has since excluded.
    const lockedMeals = (
      await loadPlannableMeals(db, catalogue, uid, lockedEntries)
    ).filter(
      ({ recipe }) => !findExcludedId(recipe, profile.excludedIngredientIds),
    );

    const createEntries =
      kind === 'personal' ? createPersonalEntries : createTemplateEntries;
    const entries = await createEntries(
      { db, catalogue, profile, lockedMeals },
      request,
    );
    const newSlots = listSlotReplacements(entries, lockedMeals).map(edit => ({
      ...edit,
      weekStart,
      changedAt: createEditTimestamp(Date.now(), findAtSlot(slots, edit)),
    }));
    await writeSlots(db, uid, newSlots);

    const themedPlanId = kind === 'themed' ? request.themedPlanId : null;
    const generatedAt = getCurrentTimestamp();
    await upsertRows(
      db,
      weekPlans,
      [weekPlans.uid, weekPlans.weekStart],
      [{ uid, weekStart, kind, themedPlanId, generatedAt }],
    );
  });
}
