import { eq } from 'drizzle-orm';
import { indexById, listUnique } from '@domain/collections';
import type { EditorListItem } from '@domain/editor/types';
import type { Database } from '../db/connection';
import { editorRecords } from '../db/schema';
import { getPictureUrls } from '../pictures/pictureUrls';
import type { EditorResource } from './resource';

const { compare } = new Intl.Collator('en');

/** Lists live records and drafts: the recently edited first, then by title. */
export async function listDocuments(
  db: Database,
  resource: EditorResource,
): Promise<EditorListItem[]> {
  const liveById = indexById(await resource.listLive(db));
  const recordsById = indexById(
    await db
      .select()
      .from(editorRecords)
      .where(eq(editorRecords.kind, resource.kind)),
  );
  return listUnique([...liveById.keys(), ...recordsById.keys()])
    .flatMap(id => {
      const live = liveById.get(id);
      const record = recordsById.get(id);
      const latest = record?.draft
        ? resource.describeDraft(record.draft)
        : live;
      if (!latest) {
        return [];
      }
      return {
        id,
        title: latest.title,
        aliases: live?.aliases ?? [],
        status: live?.status ?? 'draft',
        hasUnpublishedChanges: Boolean(record?.draft),
        thumbnailUrl: getPictureUrls(latest.pictureId ?? null).thumbnailUrl,
        editedAt: record?.updatedAt ?? null,
      };
    })
    .sort(
      (left, right) =>
        compare(right.editedAt ?? '', left.editedAt ?? '') ||
        compare(left.title, right.title),
    );
}
