import { createServer } from 'vite';
import { closeOnSignal, exitWithError } from '../server/processLifecycle';
import { createViteConfig } from './browser/viteConfig';
import { startDevServer } from './server/startDevServer';

async function main() {
  const apiServer = await startDevServer();
  const viteServer = await createServer(
    createViteConfig(apiServer.url, 'development'),
  );
  await viteServer.listen();
  closeOnSignal(async () => {
    await viteServer.close();
    await apiServer.close();
  });
  console.log(
    `Lovage:      ${viteServer.resolvedUrls?.local[0]}\n${apiServer.summary}`,
  );
}

main().catch(exitWithError);
