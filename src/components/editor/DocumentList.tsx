import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type EditorKind, type EditorListItem } from '@domain/editor/types';
import { CONTENT_STATUSES, type ContentStatus } from '@domain/recipes/types';
import { QueryView, StateView } from '@/components/feedback';
import { FilterChipBar, SearchField } from '@/components/forms';
import { CardList, Column } from '@/components/layout';
import { RecipeRow } from '@/components/recipe/RecipeRow';
import { Button, Icon, LinkCard, MenuRow } from '@/components/ui';
import { useDocumentList } from '@/hooks/useEditorQueries';
import { useSearchText } from '@/hooks/useSearchText';
import { formatDay } from '@/i18n/formatDate';
import { capitalizeText, joinParts } from '@/i18n/formatText';
import { unsavedDocumentsAtom } from '@/store/atoms/editor';
import { spacing } from '@/theme';

const KIND_ICONS = {
  articles: 'file-text',
  'themed-plans': 'calendar',
  ingredients: 'tag',
} as const;

interface DocumentListProps {
  kind: EditorKind;
  onOpen: (id: string) => void;
  onCreate: () => void;
}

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

function UnsavedDocuments({
  kind,
  onOpen,
}: Omit<DocumentListProps, 'onCreate'>) {
  const { t } = useTranslation();
  return useAtomValue(unsavedDocumentsAtom)
    .filter(document => document.kind === kind)
    .map(({ id, title }) => (
      <View key={id} style={styles.unsaved}>
        <LinkCard
          icon="edit-3"
          tone="notice"
          title={title.trim() || t('editor.untitled')}
          detail={t('library.continueDraft')}
          onPress={() => onOpen(id)}
        />
      </View>
    ));
}

export function DocumentList({ kind, onOpen, onCreate }: DocumentListProps) {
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
            ListHeaderComponent={
              <UnsavedDocuments kind={kind} onOpen={onOpen} />
            }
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

const styles = StyleSheet.create({
  unsaved: { marginBottom: spacing.md },
  controls: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
