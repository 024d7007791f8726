import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback';
import { ActionBar, BackHeader, Row } from '@/components/layout';
import { Badge, Button, SegmentTabs } from '@/components/ui';
import { useConfirmedCommand } from '@/hooks/useConfirmedCommand';
import {
  useDocumentEditor,
  type EditorCommand,
} from '@/hooks/useDocumentEditor';
import type { FormOrigin } from '@/hooks/useDocumentForm';
import type { DocumentForm } from './documentForm';
import { DocumentMenu } from './DocumentMenu';
import { describeBlockers } from './messages';

const MODES = ['edit', 'preview'] as const;

interface DocumentEditorProps<Draft, Values extends FieldValues> {
  definition: DocumentForm<Draft, Values>;
  origin: FormOrigin<Draft>;
}

export function DocumentEditor<Draft, Values extends FieldValues>({
  definition,
  origin,
}: DocumentEditorProps<Draft, Values>) {
  const { t } = useTranslation();
  const { Fields, Preview } = definition;
  const { form, document, isEdited, runningCommand, submitCommand } =
    useDocumentEditor(definition, origin);
  const [mode, setMode] = useState<(typeof MODES)[number]>('edit');
  const status = document?.status ?? 'draft';
  const isLive = status === 'published';
  const hasChanges = isEdited || document?.hasUnpublishedChanges === true;
  const showPreview = form.handleSubmit(() => setMode('preview'));
  const confirmAndSubmit = useConfirmedCommand(
    origin.kind,
    document,
    submitCommand,
  );

  const getCommandProps = (command: EditorCommand, isAvailable: boolean) => ({
    isBusy: runningCommand === command,
    disabled: runningCommand ? runningCommand !== command : !isAvailable,
    onPress: form.handleSubmit(() => confirmAndSubmit(command)),
  });

  return (
    <>
      <BackHeader title={t(`editor.kinds.${origin.kind}.one`)}>
        {document && (
          <DocumentMenu
            kind={origin.kind}
            document={document}
            onCommand={confirmAndSubmit}
          />
        )}
      </BackHeader>
      {Preview && (
        <SegmentTabs
          options={MODES}
          value={mode}
          getLabel={name => t(`editor.modes.${name}`)}
          onChange={name => (name === 'edit' ? setMode(name) : showPreview())}
        />
      )}
      {Preview && mode === 'preview' ? (
        <Preview draft={definition.toDraft(form.getValues())} />
      ) : (
        <Fields control={form.control}>
          <Row wrap>
            <Badge
              tone={isLive ? 'brand' : 'quiet'}
              label={t(`editor.statuses.${status}`)}
            />
            {status !== 'draft' && hasChanges && (
              <Badge tone="notice" label={t('editor.unpublishedChanges')} />
            )}
          </Row>
          {document && document.blockers.length > 0 && (
            <Notice
              icon="alert-circle"
              message={describeBlockers(document.blockers)}
            />
          )}
        </Fields>
      )}
      <ActionBar>
        <Button
          variant="outline"
          label={t('editor.saveDraft')}
          {...getCommandProps('save', isEdited)}
        />
        <Button
          label={isLive ? t('editor.publishChanges') : t('editor.publish')}
          {...getCommandProps('publish', hasChanges || !isLive)}
        />
      </ActionBar>
    </>
  );
}
