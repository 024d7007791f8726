import { imageDataField, object } from '@domain/validation/fields';
import { requireProfile } from '../auth/authentication';
import type { Database } from '../db/connection';
import { requireFound } from '../http/errors';
import { parseBody, parseIdParameter } from '../http/input';
import { createRouter, type RequestContext } from '../http/router';
import type { Services } from '../services';
import { decodeDataUri } from './encodePicture';
import { getPictureUrls } from './pictureUrls';
import {
  readPicture,
  renderThumbnail,
  storePicture,
  type Picture,
} from './queries';

const uploadSchema = object({ image: imageDataField.required() });

/** The bytes of a picture id never change, so they are cached for a year. */
function sendPicture(context: RequestContext, picture: Picture | null) {
  const { bytes, ownerUid } = requireFound(picture, 'picture');
  // A shared cache would keep a member's photo after the account is deleted.
  const cacheScope = ownerUid === null ? 'public' : 'private';
  return context.body(new Uint8Array(bytes), 200, {
    'content-type': 'image/webp',
    'cache-control': `${cacheScope}, max-age=31536000, immutable`,
  });
}

export async function handleUpload(
  context: RequestContext,
  db: Database,
  ownerUid: string | null,
) {
  const { image } = await parseBody(context, uploadSchema);
  const pictureId = await storePicture(db, decodeDataUri(image), ownerUid);
  return context.json(getPictureUrls(pictureId), 201);
}

export function createPictureRoutes({ db, rateLimiter }: Services) {
  return createRouter()
    .post('/', async context => {
      const { uid } = requireProfile(context);
      await rateLimiter.consume(context, 'uploadPerAccount', uid);
      return handleUpload(context, db, uid);
    })
    .get('/:id/full.webp', async context => {
      const id = parseIdParameter(context);
      return sendPicture(context, await readPicture(db, id, 'full'));
    })
    .get('/:id/card.webp', async context => {
      const id = parseIdParameter(context);
      const stored = await readPicture(db, id, 'thumbnail');
      return sendPicture(context, stored ?? (await renderThumbnail(db, id)));
    });
}
