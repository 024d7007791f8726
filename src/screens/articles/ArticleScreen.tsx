import { useTranslation } from 'react-i18next';
import { ArticleBody } from '@/components/articles/ArticleBody';
import { QueryView } from '@/components/feedback';
import { BackHeader, Screen, ScrollBody } from '@/components/layout';
import { useArticle } from '@/hooks/useArticles';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

export function ArticleScreen({ route }: ScreenProps<RootRoutes, 'Article'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t('articles.article')} />
      <QueryView query={useArticle(route.params.id)}>
        {article => (
          <ScrollBody tabIndex={0}>
            <ArticleBody article={article} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
