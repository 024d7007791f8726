import { eq } from 'drizzle-orm';
import {
  themedPlanDraftSchema,
  type ThemedPlanDraft,
} from '@domain/editor/schemas';
import { findAtSlot, WEEK_SLOTS } from '@domain/plans/slots';
import { themedPlans } from '../db/schema';
import { upsertRows } from '../db/upsert';
import { createTableOperations } from './documentTable';
import { listFailedChecks, type EditorResource } from './resource';

export const themedPlanResource: EditorResource<ThemedPlanDraft> = {
  kind: 'themed-plans',
  draftSchema: themedPlanDraftSchema,
  ...createTableOperations(themedPlans),
  async findLive(db, id) {
    const [plan] = await db
      .select()
      .from(themedPlans)
      .where(eq(themedPlans.id, id));
    return plan && { status: plan.status, draft: plan };
  },
  listBlockers: ({ description, entries }, { recipesById }) =>
    listFailedChecks({
      noSummary: description === '',
      emptySlots: WEEK_SLOTS.some(address => !findAtSlot(entries, address)),
      unpublishedRecipe: entries.some(
        ({ recipeId }) => !recipesById.has(recipeId),
      ),
    }),
  publish: (db, id, draft) =>
    upsertRows(
      db,
      themedPlans,
      [themedPlans.id],
      [{ ...draft, id, status: 'published' }],
    ),
};
