import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { catalogueState } from '../db/schema';

/**
 * Increments the catalogue revision and returns it. The row lock serialises
 * catalogue writes, so revisions commit in order.
 */
export async function incrementCatalogueRevision(
  transaction: Database,
): Promise<number> {
  const [state] = await transaction
    .insert(catalogueState)
    .values({ revision: 1 })
    .onConflictDoUpdate({
      target: catalogueState.id,
      set: { revision: sql`${catalogueState.revision} + 1` },
    })
    .returning();
  return state?.revision ?? 1;
}
