import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import packageJson from '../../package.json';

/** Includes the release version, because a release may derive figures differently. */
export function computeContentDigest(contentDirectory: string): string {
  const hash = createHash('sha256').update(packageJson.version);
  const filePaths = readdirSync(contentDirectory, {
    encoding: 'utf8',
    recursive: true,
  }).filter(filePath => path.extname(filePath) !== '');
  for (const filePath of filePaths.sort()) {
    // A checksum per file, because SHA-256 over every picture slows each start.
    const bytes = readFileSync(path.join(contentDirectory, filePath));
    hash.update(`${filePath} ${bytes.length} ${crc32(bytes)}\n`);
  }
  return hash.digest('hex');
}
