import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';
import {
  EDITOR_KINDS,
  type EditorKind,
  type EditorListItem,
} from '@domain/editor/types';
import { CONTENT_STATUSES, type ContentStatus } from '@domain/recipes/types';
import { QueryView, StateView } from '@/components/feedback';
import { FilterChipBar, SearchField } from '@/components/forms';
import { BackHeader, CardList, Column, Screen } from '@/components/layout';
import { RecipeRow } from '@/components/recipe/RecipeRow';
import {
  Button,
  Icon,
  IconButton,
  MenuRow,
  SegmentTabs,
} from '@/components/ui';
import { useDocumentList } from '@/hooks/useEditorQueries';
import { useSearchText } from '@/hooks/useSearchText';
import { formatDay } from '@/i18n/formatDate';
import { capitalizeText, joinParts } from '@/i18n/formatText';
import { spacing } from '@/theme';
import type { EditorRoutes, ScreenProps } from '@/types/navigation';

const KIND_ICONS = {
  articles: 'file-text',
  'themed-plans': 'calendar',
  ingredients: 'tag',
} as const;

function DocumentRow({
  kind,
  item,
  onPress,
}: {
  kind: EditorKind;
  item: EditorListItem;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const detail = joinParts([
    t(`editor.statuses.${item.status}`),
    item.status !== 'draft' &&
      item.hasUnpublishedChanges &&
      t('editor.unpublishedChanges'),
    item.editedAt && formatDay(item.editedAt),
  ]);
  return kind === 'recipes' ? (
    <RecipeRow
      recipe={item}
      detail={detail}
      accessory={<Icon name="chevron-right" color="quietText" />}
      onPress={onPress}
    />
  ) : (
    <MenuRow
      icon={KIND_ICONS[kind]}
      label={capitalizeText(item.title)}
      detail={detail}
      onPress={onPress}
    />
  );
}

function DocumentList({
  kind,
  onOpen,
  onCreate,
}: {
  kind: EditorKind;
  onOpen: (id: string) => void;
  onCreate: () => void;
}) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ContentStatus>();
  const { q, fieldProps } = useSearchText();
  const query = useDocumentList(kind, { q, status });
  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <Column inset>
          <SearchField label={t('editor.search')} {...fieldProps} />
        </Column>
        <FilterChipBar
          label={t('editor.status')}
          options={CONTENT_STATUSES.filter(
            name => kind !== 'ingredients' || name !== 'archived',
          )}
          value={status}
          getLabel={name => t(`editor.statuses.${name}`)}
          onChange={setStatus}
        />
      </Column>
      <QueryView query={query}>
        {({ items }) => (
          <CardList
            data={items}
            ItemSeparatorComponent={null}
            renderItem={({ item }) => (
              <DocumentRow
                kind={kind}
                item={item}
                onPress={() => onOpen(item.id)}
              />
            )}
            ListEmptyComponent={
              <StateView icon="search" title={t('editor.empty')}>
                <Button
                  variant="outline"
                  label={t('library.create')}
                  onPress={onCreate}
                />
              </StateView>
            }
            {...query.listProps}
          />
        )}
      </QueryView>
    </>
  );
}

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

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
