import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiClient } from '../../support/apiClient';
import { waitUntil } from './database';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const PORT_PATTERN = /"port":(\d+),"msg":"listening"/;

/** Links only the packages that the manifest in `directory` declares. */
function linkDependencies(directory) {
  const manifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  for (const name of Object.keys(manifest.dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    mkdirSync(path.dirname(linkPath), { recursive: true });
    symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules', name),
      linkPath,
      'junction',
    );
  }
}

/** Builds the server and copies dist/ to a directory outside the checkout. */
export function createProductionBuild() {
  const directory = mkdtempSync(path.join(tmpdir(), 'lovage-dist-'));
  execSync('npm run build', { cwd: PROJECT_DIRECTORY });
  cpSync(path.join(PROJECT_DIRECTORY, 'dist'), directory, { recursive: true });
  linkDependencies(directory);
  const runs = [];

  function spawnScript(script, env, args = []) {
    const child = spawn(process.execPath, [script, ...args], {
      cwd: directory,
      env,
    });
    const run = {
      child,
      output: '',
      exited: once(child, 'close').then(([exitCode]) => exitCode),
    };
    child.stdout.on('data', chunk => (run.output += chunk));
    child.stderr.on('data', chunk => (run.output += chunk));
    runs.push(run);
    return run;
  }

  return {
    async runScript(script, env, args?) {
      const run = spawnScript(script, env, args);
      return { exitCode: await run.exited, output: run.output };
    },
    async startServer(env) {
      const run = spawnScript('server/main.js', env);
      await waitUntil(
        () => PORT_PATTERN.test(run.output) || run.child.exitCode !== null,
      );
      if (run.child.exitCode !== null) {
        throw new Error(`The server exited at startup: ${run.output}`);
      }
      const url = `http://127.0.0.1:${run.output.match(PORT_PATTERN)[1]}`;
      return Object.assign(run, { url, guest: createApiClient(url) });
    },
    listRunningProcesses: () =>
      runs.filter(
        ({ child }) => child.exitCode === null && child.signalCode === null,
      ),
    async remove() {
      runs.forEach(({ child }) => child.kill('SIGKILL'));
      await Promise.all(runs.map(({ exited }) => exited));
      rmSync(directory, { recursive: true });
    },
  };
}
