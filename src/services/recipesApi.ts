import type {
  ImportResult,
  RecipeEstimate,
  SearchPage,
} from '@domain/recipes/responses';
import type {
  EstimateRequest,
  RecipeDraft,
  SearchQuery,
} from '@domain/recipes/schemas';
import type { Recipe } from '@domain/recipes/types';
import type { Http } from './http';

export type SearchParameters = Partial<Omit<SearchQuery, 'cursor'>>;

function getRecipePath(id: string): string {
  return `/recipes/${encodeURIComponent(id)}`;
}

export function createRecipesApi(http: Http) {
  return {
    searchRecipes: (parameters: SearchParameters, cursor?: string) =>
      http.get<SearchPage>('/recipes', { ...parameters, cursor }),
    readRecipe: (id: string) => http.get<Recipe>(getRecipePath(id)),
    estimateRecipe: (request: EstimateRequest) =>
      http.post<RecipeEstimate>('/recipes/estimate', request),
    importPage: (url: string) =>
      http.post<ImportResult>('/recipes/import', { url }),
    saveRecipe: (id: string, draft: RecipeDraft) =>
      http.put<Recipe>(getRecipePath(id), draft),
    deleteRecipe: (id: string) => http.delete(getRecipePath(id)),
    uploadPicture: (image: string) =>
      http.post<{ imageUrl: string }>('/pictures', { image }),
  };
}
