import type { ItemList } from '@domain/api/types';
import type {
  SuggestedSwap,
  ThemedPlanPreview,
  ThemedPlanSummary,
} from '@domain/plans/responses';
import type {
  BestSwapRequest,
  GenerationRequest,
  SwapRequest,
} from '@domain/plans/schemas';
import type { WeekPlan } from '@domain/plans/types';
import type { SearchFilters } from '@domain/recipes/filters';
import type { Recipe } from '@domain/recipes/types';
import type { Http } from './http';

type ThemedPlanQuery = Pick<SearchFilters, 'diet' | 'excluded'> & {
  weekStart?: string;
};

export function createPlansApi(http: Http) {
  return {
    generatePlan: (request: GenerationRequest) =>
      http.post<WeekPlan>('/week-plans/generate', request),
    suggestSwaps: (request: SwapRequest) =>
      http.post<ItemList<Recipe>>('/week-plans/swap-suggestions', request),
    findBestSwap: (request: BestSwapRequest) =>
      http.post<{ swap: SuggestedSwap | null }>(
        '/week-plans/best-swap',
        request,
      ),
    listThemedPlans: (query: ThemedPlanQuery) =>
      http.get<ItemList<ThemedPlanSummary>>('/themed-plans', query),
    getThemedPlan: (id: string, query: ThemedPlanQuery) =>
      http.get<ThemedPlanPreview>(`/themed-plans/${id}`, query),
  };
}
