import type { AnyObjectSchema } from 'yup';
import type { EditorKind, PublishBlocker } from '@domain/editor/types';
import type { ContentStatus } from '@domain/recipes/types';
import type { Catalogue } from '../catalogue/catalogueCache';
import type { Database } from '../db/connection';

export interface LiveListItem {
  id: string;
  title: string;
  status: ContentStatus;
  pictureId?: string | null;
  aliases?: string[];
}

/** Adapts one kind of record to the shared draft and publish workflow. */
export interface EditorResource<Draft = unknown> {
  kind: EditorKind;
  draftSchema: AnyObjectSchema;
  describeDraft(draft: Draft): Pick<LiveListItem, 'title' | 'pictureId'>;
  listLive(db: Database): Promise<LiveListItem[]>;
  findLive(
    db: Database,
    id: string,
  ): Promise<{ status: ContentStatus; draft: Draft } | undefined>;
  /** Throws when publishing `draft` would clash with other records. */
  validateDraft?(id: string, draft: Draft, catalogue: Catalogue): void;
  listBlockers(
    draft: Draft,
    catalogue: Catalogue,
    id: string,
  ): PublishBlocker[];
  publish(
    transaction: Database,
    id: string,
    draft: Draft,
    revision: number,
    catalogue: Catalogue,
  ): Promise<void>;
  archive?(transaction: Database, id: string, revision: number): Promise<void>;
}

/** Lists a blocker for each code whose condition is true. */
export function listFailedChecks(
  conditions: Partial<Record<PublishBlocker['code'], boolean>>,
): PublishBlocker[] {
  const codes = Object.keys(conditions) as PublishBlocker['code'][];
  return codes.filter(code => conditions[code]).map(code => ({ code }));
}
