import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { articleDocument } from '@/components/editor/articleDocument';
import { DocumentEditor } from '@/components/editor/DocumentEditor';
import type { DocumentForm } from '@/components/editor/documentForm';
import { ingredientDocument } from '@/components/editor/ingredientDocument';
import { recipeDocument } from '@/components/editor/recipeDocument';
import { themedPlanDocument } from '@/components/editor/themedPlanDocument';
import { QueryView } from '@/components/feedback';
import { BackHeader, Screen } from '@/components/layout';
import type { FormOrigin } from '@/hooks/useDocumentForm';
import { useInitialDocument } from '@/hooks/useEditorQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { isSameDocument, unsavedDocumentsAtom } from '@/store/atoms/editor';
import type { EditorRoutes, ScreenProps } from '@/types/navigation';

type RouteProps = Pick<ScreenProps<EditorRoutes, 'EditorDocument'>, 'route'>;

interface LoaderProps<Draft, Values extends FieldValues> extends RouteProps {
  definition: DocumentForm<Draft, Values>;
}

function SavedDocument<Draft, Values extends FieldValues>({
  definition,
  route,
}: LoaderProps<Draft, Values>) {
  const query = useInitialDocument<Draft>(route.params);
  return (
    <>
      {!query.data && <BackHeader title="" />}
      <QueryView query={query}>
        {base => (
          <DocumentEditor
            definition={definition}
            origin={{ ...route.params, base }}
          />
        )}
      </QueryView>
    </>
  );
}

function DocumentLoader<Draft, Values extends FieldValues>({
  definition,
  route,
}: LoaderProps<Draft, Values>) {
  const store = useStore();
  const address = route.params;
  const [unsaved] = useState(
    () =>
      store
        .get(unsavedDocumentsAtom)
        .find(other => isSameDocument(other, address)) as
        FormOrigin<Draft> | undefined,
  );

  return unsaved || address.isNew ? (
    <DocumentEditor definition={definition} origin={unsaved ?? address} />
  ) : (
    <SavedDocument definition={definition} route={route} />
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
