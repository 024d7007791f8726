import path from 'node:path';
import { array, object, string } from 'yup';
import type { Article } from '@domain/articles/types';
import { parseFiles, parseYaml } from './files';

const FRONT_MATTER_PATTERN = /^---\r?\n(.*?)\r?\n---\r?\n(.*)$/s;

const frontMatterSchema = object({
  title: string().required(),
  summary: string().required(),
  tags: array(string().required()).required(),
  recipes: array(string().required()).required(),
  published: string().required(),
}).noUnknown();

function parseArticle(source: string, id: string): Article {
  const [, frontMatter = '', body = ''] =
    FRONT_MATTER_PATTERN.exec(source) ?? [];
  const fields = parseYaml(frontMatter, frontMatterSchema);
  return {
    id,
    title: fields.title,
    summary: fields.summary,
    body: body.trim(),
    tags: fields.tags,
    linkedRecipeIds: fields.recipes,
    status: 'published',
    publishedAt: new Date(fields.published).toISOString(),
  };
}

export function readArticles(contentDirectory: string): Article[] {
  return parseFiles(
    path.join(contentDirectory, 'articles'),
    '.md',
    parseArticle,
  );
}
