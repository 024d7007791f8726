import { and, eq, isNotNull } from 'drizzle-orm';
import type { Profile } from '@domain/account/types';
import type { Database } from '../db/connection';
import {
  planSlots,
  recipes,
  savedRecipes,
  shoppingItems,
  tickets,
  weekPlans,
} from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { selectRecipes } from '../recipes/queries';
import { selectTickets } from '../support/queries';

export async function exportAccount(db: Database, profile: Profile) {
  const { uid } = profile;
  const ownTickets = await selectTickets(db, eq(tickets.uid, uid));
  return {
    exportedAt: getCurrentTimestamp(),
    profile,
    recipes: await selectRecipes(db, eq(recipes.ownerUid, uid)),
    savedRecipes: await db
      .select({
        recipeId: recipes.id,
        title: recipes.title,
        savedAt: savedRecipes.changedAt,
      })
      .from(savedRecipes)
      .innerJoin(recipes, eq(recipes.id, savedRecipes.recipeId))
      .where(and(eq(savedRecipes.uid, uid), eq(savedRecipes.saved, true))),
    weekPlans: await db.select().from(weekPlans).where(eq(weekPlans.uid, uid)),
    plannedMeals: await db
      .select()
      .from(planSlots)
      .where(and(eq(planSlots.uid, uid), isNotNull(planSlots.recipeId))),
    shoppingItems: await db
      .select()
      .from(shoppingItems)
      .where(eq(shoppingItems.uid, uid)),
    // A reply's author is the agent's own address, which is not the user's data.
    tickets: ownTickets.map(ticket => ({
      ...ticket,
      replies: ticket.replies.map(({ text, at }) => ({ text, at })),
    })),
  };
}
