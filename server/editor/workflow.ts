import { and, eq } from 'drizzle-orm';
import type { EditorDocument } from '@domain/editor/types';
import type { Catalogue } from '../catalogue/catalogueCache';
import { loadIngredientCatalogue } from '../catalogue/ingredientCatalogue';
import { incrementCatalogueRevision } from '../catalogue/revisions';
import type { Database } from '../db/connection';
import { catalogueState, editorRecords } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { upsertRows } from '../db/upsert';
import { HttpError, requireFound } from '../http/errors';
import type { EditorResource } from './resource';

export interface EditTarget {
  db: Database;
  catalogue: Catalogue;
  resource: EditorResource;
  id: string;
}

async function findRecord({ db, resource, id }: EditTarget) {
  const [record] = await db
    .select()
    .from(editorRecords)
    .where(
      and(eq(editorRecords.kind, resource.kind), eq(editorRecords.id, id)),
    );
  return record ?? { version: 0, draft: null, isLiveEdited: false };
}

export async function findDocument(
  target: EditTarget,
): Promise<EditorDocument<unknown> | null> {
  const { db, catalogue, resource, id } = target;
  const record = await findRecord(target);
  const live = await resource.findLive(db, id);
  const draft = record.draft ?? live?.draft;
  if (!draft) {
    return null;
  }
  return {
    id,
    version: record.version,
    status: live?.status ?? 'draft',
    hasUnpublishedChanges: record.draft !== null,
    draft,
    blockers: resource.listBlockers(draft, catalogue, id),
  };
}

/**
 * A new record has no row to lock, so editors lock the catalogue's one row.
 * Returns `cached`, with the ingredients reloaded if they changed meanwhile.
 */
async function lockCatalogue(
  db: Database,
  cached: Catalogue,
): Promise<Catalogue> {
  const [state] = await db.select().from(catalogueState).for('update');
  return state?.ingredientRevision === cached.ingredientRevision
    ? cached
    : { ...cached, ingredients: await loadIngredientCatalogue(db) };
}

/** Runs `change` if `version` is current, and stores the fields that it returns. */
function changeDocument(
  target: EditTarget,
  version: number,
  change: (
    lockedTarget: EditTarget,
    draft: unknown,
  ) => Promise<{ draft?: unknown; isLiveEdited?: boolean }>,
): Promise<void> {
  return target.db.transaction(async db => {
    const catalogue = await lockCatalogue(db, target.catalogue);
    const record = await findRecord({ ...target, db });
    if (record.version !== version) {
      throw new HttpError(
        'conflict',
        `version is ${version}, but the record is at version ${record.version}`,
      );
    }
    const newRecord = {
      ...record,
      kind: target.resource.kind,
      id: target.id,
      version: version + 1,
      ...(await change({ ...target, db, catalogue }, record.draft)),
      updatedAt: getCurrentTimestamp(),
    };
    const keyColumns = [editorRecords.kind, editorRecords.id];
    await upsertRows(db, editorRecords, keyColumns, [newRecord]);
  });
}

export function saveDraft(target: EditTarget, version: number, draft: unknown) {
  return changeDocument(target, version, async () => ({ draft }));
}

export function discardDraft(target: EditTarget, version: number) {
  return changeDocument(target, version, async (_target, draft) => {
    requireFound(draft, 'draft');
    return { draft: null };
  });
}

export function publishDraft(target: EditTarget, version: number) {
  return changeDocument(target, version, async lockedTarget => {
    const { db, catalogue, resource, id } = lockedTarget;
    const { draft, blockers } = requireFound(
      await findDocument(lockedTarget),
      'record',
    );
    resource.validateDraft?.(id, draft, catalogue);
    if (blockers.length > 0) {
      const codes = blockers.map(({ code }) => code).join(', ');
      throw new HttpError(
        'not_publishable',
        `The draft has blockers: ${codes}`,
      );
    }
    const revision = await incrementCatalogueRevision(db);
    await resource.publish(db, id, draft, revision, catalogue);
    return { draft: null, isLiveEdited: true };
  });
}

export function archiveDocument(target: EditTarget, version: number) {
  return changeDocument(target, version, async ({ db, resource, id }) => {
    requireFound(await resource.findLive(db, id), 'published record');
    await resource.archive?.(db, id, await incrementCatalogueRevision(db));
    return { isLiveEdited: true };
  });
}
