import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { themedPlans } from '../db/schema';
import { requireFound } from '../http/errors';

const isPublished = eq(themedPlans.status, 'published');

export function listThemedPlans(db: Database) {
  return db
    .select()
    .from(themedPlans)
    .where(isPublished)
    .orderBy(themedPlans.title);
}

export async function requireThemedPlan(db: Database, id: string) {
  const [plan] = await db
    .select()
    .from(themedPlans)
    .where(and(isPublished, eq(themedPlans.id, id)));
  return requireFound(plan, 'themed plan');
}
