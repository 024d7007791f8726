import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { EditorKind } from '@domain/editor/types';
import type { RecipeDraft } from '@domain/recipes/schemas';
import type { ContentStatus } from '@domain/recipes/types';
import type { DocumentAddress } from '@/services/editorApi';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useRuntime } from './useRuntime';

export function useDocumentList(
  kind: EditorKind,
  filters: { q: string; status: ContentStatus | undefined },
) {
  const { api } = useRuntime();
  useRefetchOnFocus('editorList');
  return usePagedQuery(['editorList', kind, filters], cursor =>
    api.editor.listDocuments(kind, { ...filters, cursor }),
  );
}

/** Reads a record once per visit: after that, the form holds it. */
export function useInitialDocument<Draft>(address: DocumentAddress) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['editorDocument', useRoute().key],
    queryFn: () => api.editor.getDocument<Draft>(address),
    staleTime: 'static',
  });
}

export function useDraftPreview(draft: RecipeDraft) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['recipePreview', draft],
    queryFn: () => api.editor.buildRecipePreview(draft),
  });
}
