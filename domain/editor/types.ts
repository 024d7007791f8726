import type { ContentStatus } from '../recipes/types';

export const EDITOR_KINDS = [
  'recipes',
  'articles',
  'themed-plans',
  'ingredients',
] as const;

export type EditorKind = (typeof EDITOR_KINDS)[number];

export interface EditorListItem {
  id: string;
  title: string;
  aliases: string[];
  status: ContentStatus;
  /** True when a saved edit is not live yet. */
  hasUnpublishedChanges: boolean;
  thumbnailUrl: string | null;
  /** Null when no editor has changed the record. */
  editedAt: string | null;
}

export interface PublishBlocker {
  code:
    | 'unmatchedLine'
    | 'unweighedLine'
    | 'noLines'
    | 'noSteps'
    | 'noTime'
    | 'noPicture'
    | 'noMealTag'
    | 'noBody'
    | 'noSummary'
    | 'emptySlots'
    | 'unpublishedRecipe'
    | 'removedEnergy'
    | 'removedWeight';
  /** The line that the blocker is about. */
  subject?: string;
}

export interface EditorDocument<Draft> {
  id: string;
  /** Sent back with each write; a mismatch is a conflict. A new record has 0. */
  version: number;
  status: ContentStatus;
  hasUnpublishedChanges: boolean;
  draft: Draft;
  blockers: PublishBlocker[];
}

export interface RecipeUsage {
  articleTitles: string[];
  themedPlanTitles: string[];
  saveCount: number;
  plannedMealCount: number;
}
