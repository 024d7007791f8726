import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Article } from '@domain/articles/types';
import { listUnique } from '@domain/collections';
import { QueryView, StateView } from '@/components/feedback';
import { FilterChipBar } from '@/components/forms';
import { BackHeader, Card, CardList, Screen } from '@/components/layout';
import { AppText, Touchable } from '@/components/ui';
import { useArticles } from '@/hooks/useArticles';
import { capitalizeText, joinParts } from '@/i18n/formatText';

const WORDS_PER_MINUTE = 200;

function ArticleCard({ article }: { article: Article }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minutes = Math.ceil(
    article.body.split(/\s+/).length / WORDS_PER_MINUTE,
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { id: article.id })}>
      <Card>
        <AppText variant="captionStrong" color="brand">
          {joinParts([
            ...article.tags.map(capitalizeText),
            t('articles.readingTime', { minutes }),
          ])}
        </AppText>
        <AppText variant="heading">{article.title}</AppText>
        <AppText variant="secondary" color="quietText">
          {article.summary}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function ArticlesScreen() {
  const { t } = useTranslation();
  const [selectedTag, setSelectedTag] = useState<string>();
  return (
    <Screen>
      <BackHeader title={t('articles.title')} />
      <QueryView query={useArticles()}>
        {({ items }) => (
          <>
            {items.length > 0 && (
              <FilterChipBar
                label={t('articles.topics')}
                options={listUnique(items.flatMap(({ tags }) => tags)).sort()}
                value={selectedTag}
                getLabel={capitalizeText}
                onChange={setSelectedTag}
              />
            )}
            <CardList
              key={selectedTag}
              data={items.filter(
                ({ tags }) => !selectedTag || tags.includes(selectedTag),
              )}
              renderItem={({ item }) => <ArticleCard article={item} />}
              ListEmptyComponent={
                <StateView
                  icon="book-open"
                  title={t('articles.empty')}
                  message={t('articles.emptyDetail')}
                />
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
