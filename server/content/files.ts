import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CORE_SCHEMA, load } from 'js-yaml';
import type { Schema } from 'yup';

/** Applies `parseFile` to each `extension` file in `directory`, in name order. */
export function parseFiles<Parsed>(
  directory: string,
  extension: string,
  parseFile: (source: string, slug: string) => Parsed,
): Parsed[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(extension))
    .sort()
    .map(fileName => {
      const filePath = path.join(directory, fileName);
      try {
        return parseFile(
          readFileSync(filePath, 'utf8'),
          path.basename(fileName, extension),
        );
      } catch (cause) {
        throw new Error(`Invalid content file ${filePath}: ${String(cause)}`);
      }
    });
}

export function parseYaml<Parsed>(
  source: string,
  schema: Schema<Parsed>,
): Parsed {
  return schema.validateSync(load(source, { schema: CORE_SCHEMA }), {
    stripUnknown: false,
  });
}
