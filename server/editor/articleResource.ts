import { eq } from 'drizzle-orm';
import { articleDraftSchema, type ArticleDraft } from '@domain/editor/schemas';
import { articles } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { createTableOperations } from './documentTable';
import { listFailedChecks, type EditorResource } from './resource';

export const articleResource: EditorResource<ArticleDraft> = {
  kind: 'articles',
  draftSchema: articleDraftSchema,
  ...createTableOperations(articles),
  async findLive(db, id) {
    const [article] = await db
      .select()
      .from(articles)
      .where(eq(articles.id, id));
    return article && { status: article.status, draft: article };
  },
  listBlockers: ({ summary, body }) =>
    listFailedChecks({ noSummary: summary === '', noBody: body === '' }),
  async publish(db, id, draft) {
    const fields = { ...draft, status: 'published' as const };
    await db
      .insert(articles)
      .values({ ...fields, id, publishedAt: getCurrentTimestamp() })
      .onConflictDoUpdate({ target: articles.id, set: fields });
  },
};
