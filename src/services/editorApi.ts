import type { Page } from '@domain/api/types';
import type {
  EditorDocument,
  EditorKind,
  EditorListItem,
  RecipeUsage,
} from '@domain/editor/types';
import type { SearchPage } from '@domain/recipes/responses';
import type { RecipeDraft } from '@domain/recipes/schemas';
import type { ContentStatus, Recipe } from '@domain/recipes/types';
import type { Http } from './http';
import type { SearchParameters } from './recipesApi';

export interface DocumentAddress {
  kind: EditorKind;
  id: string;
}

export type DocumentAction = 'publish' | 'archive' | 'discard';

function getDocumentPath({ kind, id }: DocumentAddress): string {
  return `/editor/${kind}/${id}`;
}

export function createEditorApi(http: Http) {
  return {
    listDocuments: (
      kind: EditorKind,
      query: { q: string; status?: ContentStatus; cursor?: string },
    ) => http.get<Page<EditorListItem>>(`/editor/${kind}`, query),
    getDocument: <Draft>(address: DocumentAddress) =>
      http.get<EditorDocument<Draft>>(getDocumentPath(address)),
    saveDraft: <Draft>(
      address: DocumentAddress,
      version: number,
      draft: Draft,
    ) =>
      http.put<EditorDocument<Draft>>(getDocumentPath(address), {
        version,
        draft,
      }),
    /** Resolves to null when a draft that was never published is discarded. */
    runAction: <Draft>(
      address: DocumentAddress,
      version: number,
      action: DocumentAction,
    ) =>
      http.post<EditorDocument<Draft> | null>(
        `${getDocumentPath(address)}/${action}`,
        { version },
      ),
    buildRecipePreview: (draft: RecipeDraft) =>
      http.post<Recipe>('/editor/recipes/preview', draft),
    searchRecipes: (parameters: SearchParameters, cursor?: string) =>
      http.get<SearchPage>('/editor/catalogue', { ...parameters, cursor }),
    getRecipeUsage: (id: string) =>
      http.get<RecipeUsage>(`/editor/recipes/${id}/usage`),
    uploadPicture: (image: string) =>
      http.post<{ imageUrl: string }>('/editor/pictures', { image }),
  };
}
