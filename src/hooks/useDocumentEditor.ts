import { useQueryClient } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { listOverlaps, mergeEdits } from '@domain/editor/mergeEdits';
import { type DocumentForm } from '@/components/editor/documentForm';
import {
  describeBlockers,
  describeConflict,
} from '@/components/editor/messages';
import type { DocumentAction } from '@/services/editorApi';
import { hasErrorCode } from '@/services/requestError';
import { useAction } from './useAction';
import { useDocumentForm, type FormOrigin } from './useDocumentForm';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

export type EditorCommand = DocumentAction | 'save' | 'duplicate';

/** The commands that save, publish and copy one record. */
export function useDocumentEditor<Draft, Values extends FieldValues>(
  definition: DocumentForm<Draft, Values>,
  origin: FormOrigin<Draft>,
) {
  const { t } = useTranslation();
  const { editor } = useRuntime().api;
  const queryClient = useQueryClient();
  const { requestConfirmation, showToast } = useFeedback();
  const { titleKey, toValues, toDraft } = definition;
  const { form, document, address, isEdited, showDocument, leaveScreen } =
    useDocumentForm(definition, origin);

  async function saveForm() {
    return showDocument(
      await editor.saveDraft(
        address,
        document?.version ?? 0,
        toDraft(form.getValues()),
      ),
    );
  }

  async function saveCopy() {
    const values = form.getValues();
    const title = t('editor.copyTitle', { title: values[titleKey] });
    showDocument(
      await editor.saveDraft(
        { ...address, id: uuid.v4() },
        0,
        toDraft({ ...values, [titleKey]: title }),
      ),
    );
  }

  /** Resolves to the message that reports the outcome. */
  async function runCommand(command: EditorCommand): Promise<string> {
    if (command === 'save' || command === 'duplicate') {
      await (command === 'save' ? saveForm() : saveCopy());
      return t(`editor.done.${command}`);
    }
    // Saving also checks the blockers again; another editor may have removed them.
    const needsSave =
      command === 'publish'
        ? isEdited || Boolean(document?.blockers.length)
        : isEdited && command !== 'discard';
    const saved = document && !needsSave ? document : await saveForm();
    if (command === 'publish' && saved.blockers.length > 0) {
      return describeBlockers(saved.blockers);
    }
    const result = await editor.runAction<Draft>(
      address,
      saved.version,
      command,
    );
    void queryClient.invalidateQueries();
    if (result) {
      showDocument(result);
    } else {
      leaveScreen();
    }
    return t(`editor.done.${command}`);
  }

  async function resolveConflict() {
    const theirs = await editor.getDocument<Draft>(address).catch(error => {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    });
    const edits = [
      toValues(document?.draft),
      form.getValues(),
      toValues(theirs?.draft),
    ] as const;
    const merged = theirs && mergeEdits(...edits);
    const confirmation = describeConflict({
      theirStatus: theirs?.status,
      ourStatus: document?.status,
      overlaps: listOverlaps(...edits),
    });
    if (!(await requestConfirmation(confirmation))) {
      return;
    }
    if (theirs && merged) {
      showDocument(theirs);
      form.reset(merged, { keepDefaultValues: true });
    } else {
      showToast(await runCommand('duplicate'));
    }
  }

  const action = useAction(async (command: EditorCommand) => {
    try {
      showToast(await runCommand(command));
    } catch (error) {
      if (!hasErrorCode(error, 'conflict')) {
        throw error;
      }
      await resolveConflict();
    }
  });

  return {
    form,
    document,
    isEdited,
    runningCommand: action.isPending ? action.variables : undefined,
    submitCommand: (command: EditorCommand) =>
      command === 'discard'
        ? action.mutate(command)
        : form.handleSubmit(() => action.mutate(command))(),
  };
}
