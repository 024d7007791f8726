import { randomUUID } from 'node:crypto';
import { LIMITS } from '@domain/limits';
import { normalizeWebAddress } from '@domain/parsing/normalizeUrl';
import type { ImportResult } from '@domain/recipes/responses';
import { importSchema, type RecipeDraft } from '@domain/recipes/schemas';
import { requireProfile } from '../auth/authentication';
import { HttpError, createInputError } from '../http/errors';
import { parseBody } from '../http/input';
import { createRouter } from '../http/router';
import { storePicture } from '../pictures/queries';
import { buildRecipe } from '../recipes/buildRecipe';
import type { Services } from '../services';
import { FetchFailure, createResourceFetcher } from './fetchResource';
import { readRecipePage } from './readPage';

type RecipePage = ReturnType<typeof readRecipePage>;

const ASSUMED_SERVINGS = 4;

function toDraft(page: RecipePage, sourceUrl: string): RecipeDraft {
  if (
    page.lines.length > LIMITS.lineCount ||
    page.steps.length > LIMITS.stepCount
  ) {
    throw new HttpError(
      'import_too_large',
      `The recipe has more than ${LIMITS.lineCount} lines or ${LIMITS.stepCount} steps`,
    );
  }
  return {
    title: page.title.slice(0, LIMITS.titleLength),
    description: page.description.slice(0, LIMITS.descriptionLength),
    imageUrl: null,
    sourceUrl,
    prepMinutes: page.prepMinutes ?? 0,
    servings: page.servings ?? ASSUMED_SERVINGS,
    ingredients: page.lines.map(text => ({ text })),
    steps: page.steps.map(text => ({ text })),
    tags: [],
  };
}

function rethrowAsHttpError(error: unknown): never {
  throw error instanceof FetchFailure
    ? new HttpError(`import_${error.reason}`, error.message)
    : error;
}

export function createImportRoutes(services: Services) {
  const { db, settings, rateLimiter, getCatalogue } = services;
  const fetchResource = createResourceFetcher({
    allowedIps: settings.importAllowedIps,
  });

  /** Returns null for an unusable picture: the recipe is imported without it. */
  async function importPicture(url: string, uid: string) {
    try {
      const { body } = await fetchResource(url, 'image');
      return await storePicture(db, body, uid);
    } catch (error) {
      if (error instanceof FetchFailure || error instanceof HttpError) {
        return null;
      }
      throw error;
    }
  }

  return createRouter().post('/import', async context => {
    const { uid } = requireProfile(context);
    const url = normalizeWebAddress(
      (await parseBody(context, importSchema)).url,
    );
    if (!url) {
      throw createInputError({ url: 'This is not a web address' });
    }
    await rateLimiter.consume(context, 'importPerAccount', uid);
    const resource = await fetchResource(url, 'page').catch(rethrowAsHttpError);
    const page = readRecipePage(
      resource.body,
      resource.contentType,
      resource.finalUrl,
    );
    const result: ImportResult = {
      recognised: page.recognised,
      draft: buildRecipe(
        toDraft(page, url),
        {
          id: randomUUID(),
          source: page.recognised ? 'imported' : 'own',
          ownerUid: uid,
          publishedAt: null,
          pictureId: page.imageUrl && (await importPicture(page.imageUrl, uid)),
        },
        (await getCatalogue()).ingredients,
      ),
      missingFields: (['servings', 'prepMinutes'] as const).filter(
        field => page[field] === null,
      ),
    };
    return context.json(result);
  });
}
