import type { EditorDocument, EditorKind } from '@domain/editor/types';
import {
  describeArchiving,
  describeDiscarding,
  describeIngredientChange,
} from '@/components/editor/messages';
import { useAction } from './useAction';
import type { EditorCommand } from './useDocumentEditor';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** Returns `onCommand`, behind a question for the commands that affect members or lose work. */
export function useConfirmedCommand(
  kind: EditorKind,
  document: EditorDocument<unknown> | undefined,
  onCommand: (command: EditorCommand) => void,
) {
  const { api } = useRuntime();
  const { requestConfirmation } = useFeedback();

  async function buildConfirmation(
    command: EditorCommand,
    { id, status }: EditorDocument<unknown>,
  ) {
    switch (command) {
      case 'archive':
        return describeArchiving(
          kind === 'recipes' ? await api.editor.getRecipeUsage(id) : undefined,
        );
      case 'discard':
        return describeDiscarding(status);
      case 'publish':
        return kind === 'ingredients' && status === 'published'
          ? describeIngredientChange()
          : undefined;
    }
  }

  return useAction(async (command: EditorCommand) => {
    const confirmation =
      document && (await buildConfirmation(command, document));
    if (!confirmation || (await requestConfirmation(confirmation))) {
      onCommand(command);
    }
  }).mutate;
}
