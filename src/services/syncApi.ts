import type { Profile } from '@domain/account/types';
import type { ItemList } from '@domain/api/types';
import type { Aisle } from '@domain/ingredients/aisles';
import type { Recipe } from '@domain/recipes/types';
import type {
  IngredientIndex,
  ItemRecord,
  SaveRecord,
  SlotRecord,
  Snapshot,
} from '@domain/sync/types';
import type { Http } from './http';

export type SyncApi = ReturnType<typeof createSyncApi>;

/** The versioned reads resolve to null when `version` is current. */
export function createSyncApi(http: Http) {
  return {
    /** Like every response, this one corrects the clock offset. */
    sampleServerTime: () => http.get('/health'),
    getSnapshot: (weeks: string[], version?: string) =>
      http.get<Snapshot | null>('/sync', { weeks, version }),
    getIngredientIndex: (version?: string) =>
      http.get<IngredientIndex | null>('/ingredients/index', { version }),
    readRecipesByIds: (ids: string[]) =>
      http.get<ItemList<Recipe>>('/sync/recipes', { ids }),
    putSaves: (items: SaveRecord[]) => http.put('/saved-recipes', { items }),
    putSlots: (weekStart: string, entries: SlotRecord[]) =>
      http.put(`/week-plans/${weekStart}`, { entries }),
    putAisleOrder: (aisleOrder: Aisle[]) =>
      http.patch<Profile>('/profile', { aisleOrder }),
    putItems: (items: ItemRecord[]) => http.put('/shopping-items', { items }),
  };
}
