import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { listOverlaps, mergeEdits } from '@domain/editor/mergeEdits';
import type { EditorDocument } from '@domain/editor/types';
import { type DocumentForm } from '@/components/editor/documentForm';
import {
  describeBlockers,
  describeConflict,
} from '@/components/editor/messages';
import type { DocumentAction, DocumentAddress } from '@/services/editorApi';
import { hasErrorCode } from '@/services/requestError';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';
import { useRuntime } from './useRuntime';
import { useSchemaForm } from './useSchemaForm';

export type EditorCommand = DocumentAction | 'save' | 'duplicate';

/** The form of one record, and the commands that save, publish and copy it. */
export function useDocumentEditor<Draft, Values extends FieldValues>(
  { schema, titleKey, toValues, toDraft }: DocumentForm<Draft, Values>,
  { kind, id: initialId }: DocumentAddress,
  initialDocument: EditorDocument<Draft> | undefined,
) {
  const { t } = useTranslation();
  const { editor } = useRuntime().api;
  const queryClient = useQueryClient();
  const { requestConfirmation, showToast } = useFeedback();
  const [document, setDocument] = useState(initialDocument);
  const form = useSchemaForm(schema, toValues(document?.draft));
  // Not `isDirty`, which counts the registration of an empty field as a change.
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;
  const leaveScreen = useLeaveGuard(isEdited);
  const address = { kind, id: document?.id ?? initialId };

  function showDocument(latest: EditorDocument<Draft>) {
    setDocument(latest);
    form.reset(toValues(latest.draft));
    return latest;
  }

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
        { kind, id: uuid.v4() },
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
