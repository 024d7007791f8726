import { normalizeWebAddress } from '@domain/parsing/normalizeUrl';
import { importSchema } from '@domain/recipes/schemas';
import { requireProfile } from '../auth/authentication';
import { createInputError } from '../http/errors';
import { parseBody } from '../http/input';
import { createRouter } from '../http/router';
import type { Services } from '../services';
import { importRecipe } from './importRecipe';

export function createImportRoutes(services: Services) {
  return createRouter().post('/import', async context => {
    const { uid } = requireProfile(context);
    const url = normalizeWebAddress(
      (await parseBody(context, importSchema)).url,
    );
    if (!url) {
      throw createInputError({ url: 'This is not a web address' });
    }
    await services.rateLimiter.consume(context, 'importPerAccount', uid);
    return context.json(await importRecipe(services, url, uid));
  });
}
