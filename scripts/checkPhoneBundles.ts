/**
 * Bundles the release entry point for iOS and Android, checks which project
 * modules each bundle contains, and compiles it to Hermes bytecode.
 */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'server'];
// Inlined into the bundles, which are never run.
const PLACEHOLDER_API_URL = 'https://api.lovage.invalid';

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses the same Metro options as the Gradle and Xcode release builds. */
function createBundle(
  platform: string,
  bundlePath: string,
  sourceMapPath: string,
): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--reset-cache',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { env: { ...process.env, API_URL: PLACEHOLDER_API_URL }, stdio: 'inherit' },
  );
}

/** Returns paths relative to the project root. */
function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const modulePaths = sourceMap.sources.map(source =>
    path.relative('.', source),
  );
  // An unexpected path format would otherwise hide every forbidden module.
  if (!modulePaths.includes('index.js')) {
    throw new Error(`index.js is not among the sources of ${sourceMapPath}`);
  }
  return modulePaths;
}

function isForbiddenModule(modulePath: string): boolean {
  return FORBIDDEN_DIRECTORIES.some(directory =>
    modulePath.startsWith(directory + path.sep),
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', binary),
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  createBundle(platform, bundlePath, sourceMapPath);

  const modulePaths = readModulePaths(sourceMapPath);
  const forbiddenPaths = modulePaths.filter(isForbiddenModule);
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains forbidden modules: ${forbiddenPaths.join(', ')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${sizeMb} MB of Hermes bytecode`,
  );
}

function checkPhoneBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lovage-bundles-'));
  try {
    for (const platform of PLATFORMS) {
      checkBundle(platform, outputDirectory);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkPhoneBundles();
