import { randomUUID } from 'node:crypto';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { pictures } from '../db/schema';
import { encodePicture, encodeThumbnail } from './encodePicture';
import { parsePictureId } from './pictureUrls';

/** The random id is the access control: only the owner's responses hold it. */
export async function storePicture(
  db: Database,
  source: Buffer,
  ownerUid: string | null,
): Promise<string> {
  const id = randomUUID();
  const full = await encodePicture(source);
  await db.insert(pictures).values({ id, ownerUid, full });
  return id;
}

/** Returns null unless `imageUrl` is a catalogue picture or one of `ownerUid`. */
export async function findUsablePictureId(
  db: Database,
  imageUrl: string | null,
  ownerUid: string | null,
): Promise<string | null> {
  const id = parsePictureId(imageUrl);
  if (id === null) {
    return null;
  }
  const isUsable = or(
    isNull(pictures.ownerUid),
    ownerUid ? eq(pictures.ownerUid, ownerUid) : undefined,
  );
  const rowCount = await db.$count(
    pictures,
    and(eq(pictures.id, id), isUsable),
  );
  return rowCount > 0 ? id : null;
}

export interface Picture {
  bytes: Buffer;
  ownerUid: string | null;
}

export async function readPicture(
  db: Database,
  id: string,
  size: 'full' | 'thumbnail',
): Promise<Picture | null> {
  const [row] = await db
    .select({ bytes: pictures[size], ownerUid: pictures.ownerUid })
    .from(pictures)
    .where(eq(pictures.id, id));
  return row?.bytes ? { bytes: row.bytes, ownerUid: row.ownerUid } : null;
}

export async function renderThumbnail(
  db: Database,
  id: string,
): Promise<Picture | null> {
  const full = await readPicture(db, id, 'full');
  if (!full) {
    return null;
  }
  const thumbnail = await encodeThumbnail(full.bytes);
  await db.update(pictures).set({ thumbnail }).where(eq(pictures.id, id));
  return { ...full, bytes: thumbnail };
}
