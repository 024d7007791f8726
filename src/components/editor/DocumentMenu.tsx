import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorDocument, EditorKind } from '@domain/editor/types';
import { ActionSheet } from '@/components/sheets';
import { IconButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { EditorCommand } from '@/hooks/useDocumentEditor';
import { useFeedback } from '@/hooks/useFeedback';
import { useRuntime } from '@/hooks/useRuntime';
import { describeUsage } from './messages';

interface DocumentMenuProps {
  kind: EditorKind;
  document: EditorDocument<unknown>;
  onCommand: (command: EditorCommand) => void;
}

export function DocumentMenu({ kind, document, onCommand }: DocumentMenuProps) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { requestConfirmation } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('editor.actions');
  const archiveLabel = t('editor.archive');
  const discardLabel =
    document.status === 'draft'
      ? t('editor.deleteDraft')
      : t('editor.discardChanges');

  async function confirmCommand(
    command: EditorCommand,
    confirmLabel: string,
    message: string,
  ) {
    if (
      await requestConfirmation({
        title: `${confirmLabel}?`,
        message,
        confirmLabel,
        isDestructive: true,
      })
    ) {
      onCommand(command);
    }
  }

  const archive = useAction(async () => {
    const message =
      kind === 'recipes'
        ? describeUsage(await api.editor.getRecipeUsage(document.id))
        : t('editor.archiveMessage');
    await confirmCommand('archive', archiveLabel, message);
  });

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'copy',
              label: t('editor.duplicate'),
              onPress: () => onCommand('duplicate'),
            },
            document.status === 'published' && {
              disabled: kind === 'ingredients',
              detail:
                kind === 'ingredients'
                  ? t('editor.cannotArchiveFood')
                  : undefined,
              icon: 'archive',
              label: archiveLabel,
              onPress: archive.mutate,
            },
            document.hasUnpublishedChanges && {
              icon: 'trash-2',
              label: discardLabel,
              isDestructive: true,
              onPress: () =>
                confirmCommand(
                  'discard',
                  discardLabel,
                  t('editor.irreversible'),
                ),
            },
          ]}
        />
      )}
    </>
  );
}
