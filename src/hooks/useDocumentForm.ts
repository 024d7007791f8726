import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditorDocument } from '@domain/editor/types';
import type { DocumentForm } from '@/components/editor/documentForm';
import type { DocumentAddress } from '@/services/editorApi';
import { isOfflineAtom } from '@/store/atoms/connection';
import { isSameDocument, unsavedDocumentsAtom } from '@/store/atoms/editor';
import { useLeaveGuard } from './useLeaveGuard';
import { useSchemaForm } from './useSchemaForm';

/** What a form opens with. `values` are unsaved changes to `base`. */
export interface FormOrigin<Draft> extends DocumentAddress {
  base?: EditorDocument<Draft>;
  values?: FieldValues;
}

/** The form of one record. Its changes stay on the device until they are saved or discarded. */
export function useDocumentForm<Draft, Values extends FieldValues>(
  { schema, titleKey, toValues }: DocumentForm<Draft, Values>,
  origin: FormOrigin<Draft>,
) {
  const { t } = useTranslation();
  const isOffline = useAtomValue(isOfflineAtom);
  const setUnsavedDocuments = useSetAtom(unsavedDocumentsAtom);
  const [document, setDocument] = useState(origin.base);
  const form = useSchemaForm(schema, toValues(document?.draft));
  const address = { kind: origin.kind, id: document?.id ?? origin.id };
  // Not `isDirty`, which counts the registration of an empty field as a change.
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;

  /** Without `values`, removes the stored changes. */
  function setUnsavedValues(values?: Values) {
    setUnsavedDocuments(documents => [
      ...documents.filter(other => !isSameDocument(other, address)),
      ...(values
        ? [{ ...address, title: values[titleKey], base: document, values }]
        : []),
    ]);
  }

  const storeChanges = useEffectEvent(() =>
    setUnsavedValues(isEdited ? form.getValues() : undefined),
  );

  useEffect(() => {
    if (origin.values) {
      form.reset(origin.values as Values, { keepDefaultValues: true });
    }
  }, [form, origin.values]);

  useEffect(() => {
    storeChanges();
    return form.subscribe({
      formState: { values: true },
      callback: storeChanges,
    });
  }, [form, isEdited, document]);

  function showDocument(latest: EditorDocument<Draft>) {
    setDocument(latest);
    form.reset(toValues(latest.draft));
    setUnsavedValues();
    return latest;
  }

  const leaveScreen = useLeaveGuard(
    isEdited,
    isOffline
      ? {
          confirmation: {
            title: t('errors.kinds.offline'),
            message: t('editor.keptOffline'),
            confirmLabel: t('editor.leave'),
            cancelLabel: t('common.keepEditing'),
          },
        }
      : { onLeave: setUnsavedValues },
  );
  return { form, document, address, isEdited, showDocument, leaveScreen };
}
