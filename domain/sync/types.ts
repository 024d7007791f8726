import type { Profile } from '../account/types';
import type { IngredientSummary } from '../ingredients/types';
import type { PlanEntry } from '../plans/types';
import type { ItemFields } from '../shopping/types';

/** Of two versions of a record, the one with the later `changedAt` wins. */
export interface Timestamped {
  changedAt: string;
}

export interface SaveRecord extends Timestamped {
  recipeId: string;
  saved: boolean;
}

export interface SlotRecord extends Omit<PlanEntry, 'recipeId'>, Timestamped {
  weekStart: string;
  /** Null for an emptied slot. */
  recipeId: string | null;
}

/**
 * A manual row, or the tick or clear of a row that is derived from the plan. For
 * a derived row, `quantity` is the amount at the time of the tick or clear.
 */
export interface ItemRecord extends ItemFields, Timestamped {
  removed: boolean;
}

export interface SyncedRecords {
  saves: SaveRecord[];
  slots: SlotRecord[];
  items: ItemRecord[];
}

/** One account's data for the requested weeks. */
export interface Snapshot extends SyncedRecords {
  version: string;
  profile: Profile;
  weekStarts: string[];
  ownRecipeIds: string[];
  /** `updatedAt` by id, for saved and planned recipes and a pool for offline swaps. */
  recipeVersions: Record<string, string>;
  ingredientVersion: string;
}

export interface IngredientIndex {
  version: string;
  items: IngredientSummary[];
}
