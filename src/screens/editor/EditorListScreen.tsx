import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { EDITOR_KINDS, type EditorKind } from '@domain/editor/types';
import { DocumentList } from '@/components/editor/DocumentList';
import { BackHeader, Screen } from '@/components/layout';
import { IconButton, SegmentTabs } from '@/components/ui';
import type { EditorRoutes, ScreenProps } from '@/types/navigation';

export function EditorListScreen({
  navigation,
}: ScreenProps<EditorRoutes, 'Editor'>) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<EditorKind>('recipes');
  const createDocument = () =>
    navigation.navigate('EditorDocument', { kind, id: uuid.v4(), isNew: true });
  return (
    <Screen>
      <BackHeader title={t('editor.title')}>
        <IconButton
          icon="plus"
          color="brand"
          label={t(`editor.kinds.${kind}.create`)}
          onPress={createDocument}
        />
      </BackHeader>
      <SegmentTabs
        options={EDITOR_KINDS}
        value={kind}
        getLabel={name => t(`editor.kinds.${name}.tab`)}
        onChange={setKind}
      />
      <DocumentList
        key={kind}
        kind={kind}
        onOpen={id => navigation.navigate('EditorDocument', { kind, id })}
        onCreate={createDocument}
      />
    </Screen>
  );
}
