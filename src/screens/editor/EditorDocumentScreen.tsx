import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { articleDocument } from '@/components/editor/articleDocument';
import { DocumentEditor } from '@/components/editor/DocumentEditor';
import type { DocumentForm } from '@/components/editor/documentForm';
import { ingredientDocument } from '@/components/editor/ingredientDocument';
import { recipeDocument } from '@/components/editor/recipeDocument';
import { themedPlanDocument } from '@/components/editor/themedPlanDocument';
import { QueryView } from '@/components/feedback';
import { BackHeader, Screen } from '@/components/layout';
import { useRuntime } from '@/hooks/useRuntime';
import type { EditorRoutes, ScreenProps } from '@/types/navigation';

type RouteProps = Pick<ScreenProps<EditorRoutes, 'EditorDocument'>, 'route'>;

function DocumentLoader<Draft, Values extends FieldValues>({
  definition,
  route,
}: RouteProps & { definition: DocumentForm<Draft, Values> }) {
  const { api } = useRuntime();
  const address = route.params;
  // Read once per visit: after that, the form holds the record.
  const query = useQuery({
    queryKey: ['editorDocument', route.key],
    queryFn: () => api.editor.getDocument<Draft>(address),
    enabled: !address.isNew,
    staleTime: 'static',
  });
  if (address.isNew) {
    return <DocumentEditor definition={definition} address={address} />;
  }
  return (
    <>
      {!query.data && <BackHeader title="" />}
      <QueryView query={query}>
        {document => (
          <DocumentEditor
            definition={definition}
            address={address}
            initialDocument={document}
          />
        )}
      </QueryView>
    </>
  );
}

export function EditorDocumentScreen({ route }: RouteProps) {
  const { kind } = route.params;
  // Keeps the ingredient index current while other editors publish.
  useFocusEffect(useRuntime().scheduler.startPolling);
  return (
    <Screen>
      {kind === 'recipes' && (
        <DocumentLoader definition={recipeDocument} route={route} />
      )}
      {kind === 'articles' && (
        <DocumentLoader definition={articleDocument} route={route} />
      )}
      {kind === 'themed-plans' && (
        <DocumentLoader definition={themedPlanDocument} route={route} />
      )}
      {kind === 'ingredients' && (
        <DocumentLoader definition={ingredientDocument} route={route} />
      )}
    </Screen>
  );
}
