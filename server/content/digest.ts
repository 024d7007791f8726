import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';

/** Includes the release version, because a release may derive figures differently. */
export function computeContentDigest(contentDirectory: string): string {
  const hash = createHash('sha256').update(packageJson.version);
  const filePaths = readdirSync(contentDirectory, {
    encoding: 'utf8',
    recursive: true,
  }).filter(filePath => path.extname(filePath) !== '');
  for (const filePath of filePaths.sort()) {
    hash.update(filePath);
    hash.update(readFileSync(path.join(contentDirectory, filePath)));
  }
  return hash.digest('hex');
}
