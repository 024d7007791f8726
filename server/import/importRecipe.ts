import { randomUUID } from 'node:crypto';
import type { ImportResult } from '@domain/recipes/responses';
import { HttpError } from '../http/errors';
import { storePicture } from '../pictures/queries';
import { buildRecipe } from '../recipes/buildRecipe';
import type { Services } from '../services';
import { createResourceFetcher, FetchFailure } from './fetchResource';
import { buildPageDraft } from './pageDraft';
import { readRecipePage } from './readPage';

function rethrowAsHttpError(error: unknown): never {
  throw error instanceof FetchFailure
    ? new HttpError(`import_${error.reason}`, error.message)
    : error;
}

/** Reads the page at `url` into a draft for `uid`. Only its picture is stored. */
export async function importRecipe(
  { db, settings, getCatalogue }: Services,
  url: string,
  uid: string,
): Promise<ImportResult> {
  const fetchResource = createResourceFetcher({
    allowedIps: settings.importAllowedIps,
  });

  /** Returns null for an unusable picture: the recipe is imported without it. */
  async function importPicture(imageUrl: string) {
    try {
      const { body } = await fetchResource(imageUrl, 'image');
      return await storePicture(db, body, uid);
    } catch (error) {
      if (error instanceof FetchFailure || error instanceof HttpError) {
        return null;
      }
      throw error;
    }
  }

  const resource = await fetchResource(url, 'page').catch(rethrowAsHttpError);
  const page = readRecipePage(
    resource.body,
    resource.contentType,
    resource.finalUrl,
  );
  const { draft, missingFields } = buildPageDraft(page, url);
  return {
    recognised: page.recognised,
    draft: buildRecipe(
      draft,
      {
        id: randomUUID(),
        source: page.recognised ? 'imported' : 'own',
        ownerUid: uid,
        publishedAt: null,
        pictureId: page.imageUrl && (await importPicture(page.imageUrl)),
      },
      (await getCatalogue()).ingredients,
    ),
    missingFields,
  };
}
