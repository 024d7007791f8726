import { and, arrayContains, eq, gte } from 'drizzle-orm';
import type { RecipeUsage } from '@domain/editor/types';
import { getWeekStart } from '@domain/plans/weekDates';
import type { Database } from '../db/connection';
import { articles, planSlots, savedRecipes } from '../db/schema';
import { requireFound } from '../http/errors';
import { listThemedPlans } from '../plans/themedQueries';
import { findRecipes } from '../recipes/queries';

export async function readRecipeUsage(
  db: Database,
  id: string,
): Promise<RecipeUsage> {
  const [recipe] = await findRecipes(db, [id]);
  requireFound(recipe, 'catalogue recipe');
  const linkingArticles = await db
    .select({ title: articles.title })
    .from(articles)
    .where(
      and(
        eq(articles.status, 'published'),
        arrayContains(articles.linkedRecipeIds, [id]),
      ),
    );
  const plans = await listThemedPlans(db);
  return {
    articleTitles: linkingArticles.map(({ title }) => title),
    themedPlanTitles: plans
      .filter(({ entries }) => entries.some(({ recipeId }) => recipeId === id))
      .map(({ title }) => title),
    saveCount: await db.$count(
      savedRecipes,
      and(eq(savedRecipes.recipeId, id), eq(savedRecipes.saved, true)),
    ),
    plannedMealCount: await db.$count(
      planSlots,
      and(
        eq(planSlots.recipeId, id),
        gte(planSlots.weekStart, getWeekStart(new Date())),
      ),
    ),
  };
}
