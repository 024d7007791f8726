import { eq } from 'drizzle-orm';
import type { articles, themedPlans } from '../db/schema';
import type { EditorResource } from './resource';

/** The parts of a resource that articles and themed plans share. */
export function createTableOperations(
  table: typeof articles | typeof themedPlans,
): Pick<
  EditorResource<{ title: string }>,
  'describeDraft' | 'listLive' | 'archive'
> {
  return {
    describeDraft: ({ title }) => ({ title }),
    listLive: db =>
      db
        .select({ id: table.id, title: table.title, status: table.status })
        .from(table),
    async archive(db, id) {
      await db
        .update(table)
        .set({ status: 'archived' })
        .where(eq(table.id, id));
    },
  };
}
