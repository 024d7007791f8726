import { and, desc, eq, sql } from 'drizzle-orm';
import type { Article, ArticleView } from '@domain/articles/types';
import { matchesFilters } from '@domain/recipes/filters';
import { searchQuerySchema } from '@domain/recipes/schemas';
import { findProfile } from '../auth/authentication';
import { resolveFilters } from '../catalogue/viewerFilters';
import { articles } from '../db/schema';
import { requireFound } from '../http/errors';
import { parseIdParameter, parseQuery } from '../http/input';
import { createRouter, type RequestContext } from '../http/router';
import type { Services } from '../services';

const querySchema = searchQuerySchema.pick(['tag', 'diet', 'excluded']);

export function createArticleRoutes({ db, getCatalogue }: Services) {
  // A null `id` selects every published article.
  const articlesQuery = db
    .select()
    .from(articles)
    .where(
      and(
        eq(articles.status, 'published'),
        eq(
          articles.id,
          sql`coalesce(${sql.placeholder('id')}, ${articles.id})`,
        ),
      ),
    )
    .orderBy(desc(articles.publishedAt))
    .prepare('published_articles');

  async function listArticles(context: RequestContext, id?: string) {
    const { tag, ...requested } = parseQuery(context, querySchema);
    const [catalogue, rows] = await Promise.all([
      getCatalogue(),
      articlesQuery.execute({ id: id ?? null }),
    ]);
    const filters = resolveFilters(catalogue, findProfile(context), requested);

    function toArticleView(article: Article): ArticleView {
      const linkedRecipes = article.linkedRecipeIds
        .flatMap(recipeId => catalogue.recipesById.get(recipeId) ?? [])
        .filter(({ plannable }) => matchesFilters(plannable, filters))
        .map(({ summary }) => summary);
      const linkedRecipeIds = linkedRecipes.map(recipe => recipe.id);
      return { ...article, linkedRecipeIds, linkedRecipes };
    }

    return rows
      .filter(article => !tag || article.tags.includes(tag))
      .map(toArticleView);
  }

  return createRouter()
    .get('/', async context =>
      context.json({ items: await listArticles(context) }),
    )
    .get('/:id', async context => {
      const [article] = await listArticles(context, parseIdParameter(context));
      return context.json(requireFound(article, 'article'));
    });
}
