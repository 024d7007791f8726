import type { ItemList } from '@domain/api/types';
import type { ArticleView } from '@domain/articles/types';
import type { SearchFilters } from '@domain/recipes/filters';
import type { Http } from './http';

export function createArticlesApi(http: Http) {
  return {
    listArticles: () => http.get<ItemList<ArticleView>>('/articles'),
    getArticle: (id: string, rules: Pick<SearchFilters, 'diet' | 'excluded'>) =>
      http.get<ArticleView>(`/articles/${encodeURIComponent(id)}`, rules),
  };
}
