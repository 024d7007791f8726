import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorDocument, EditorKind } from '@domain/editor/types';
import { ActionSheet } from '@/components/sheets';
import { IconButton } from '@/components/ui';
import type { EditorCommand } from '@/hooks/useDocumentEditor';
import { getDiscardLabel } from './messages';

interface DocumentMenuProps {
  kind: EditorKind;
  document: EditorDocument<unknown>;
  onCommand: (command: EditorCommand) => void;
}

export function DocumentMenu({ kind, document, onCommand }: DocumentMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('editor.actions');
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
              label: t('editor.archive'),
              onPress: () => onCommand('archive'),
            },
            document.hasUnpublishedChanges && {
              icon: 'trash-2',
              label: getDiscardLabel(document.status),
              isDestructive: true,
              onPress: () => onCommand('discard'),
            },
          ]}
        />
      )}
    </>
  );
}
