import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import packageJson from '../package.json';

// These load hundreds of small files, which would slow the server's start.
const BUNDLED_PACKAGES = [
  'cheerio',
  'date-fns',
  'domhandler',
  'drizzle-orm',
  'hono',
  'htmlparser2',
  'jose',
];
const FORBIDDEN_INPUT = /^(dev|test|bench|src)\//;

rmSync('dist', { recursive: true, force: true });
const { metafile } = buildSync({
  entryPoints: {
    main: 'server/main.ts',
    setRole: 'server/commands/setRole.ts',
  },
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(packageJson.dependencies).filter(
    name => !BUNDLED_PACKAGES.includes(name),
  ),
  metafile: true,
});

const forbiddenInputs = Object.keys(metafile.inputs).filter(input =>
  FORBIDDEN_INPUT.test(input),
);
if (forbiddenInputs.length > 0) {
  throw new Error(`The server bundle includes ${forbiddenInputs.join(', ')}`);
}

cpSync('server/db/migrations', 'dist/server/db/migrations', {
  recursive: true,
});
cpSync('content', 'dist/content', { recursive: true });

// dist/ gets its own manifest, so that a host installs none of the phone's packages.
const importPaths = Object.values(metafile.outputs).flatMap(output =>
  output.imports.map(({ path }) => `${path}/`),
);
const serverDependencies = Object.entries(packageJson.dependencies).filter(
  ([name]) => importPaths.some(path => path.startsWith(`${name}/`)),
);
const manifest = {
  name: packageJson.name,
  version: packageJson.version,
  private: true,
  engines: packageJson.engines,
  scripts: { start: 'node server/main.js', role: 'node server/setRole.js' },
  dependencies: Object.fromEntries(serverDependencies),
};
writeFileSync('dist/package.json', JSON.stringify(manifest, null, 2));
cpSync('package-lock.json', 'dist/package-lock.json');
console.log('Built the server into dist/');
