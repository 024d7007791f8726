import type { ContentStatus, RecipeSummary } from '../recipes/types';

/** Week balance links to this article. */
export const B12_ARTICLE_ID = 'vitamin-b12';

export interface Article {
  id: string;
  title: string;
  summary: string;
  /** Markdown. */
  body: string;
  tags: string[];
  linkedRecipeIds: string[];
  status: ContentStatus;
  publishedAt: string;
}

/** An article whose links obey the viewer's exclusions. */
export interface ArticleView extends Article {
  linkedRecipes: RecipeSummary[];
}
