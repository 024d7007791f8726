import { closeOnSignal, exitWithError } from '../../server/processLifecycle';
import { startDevServer } from './startDevServer';

async function main() {
  const server = await startDevServer();
  closeOnSignal(server.close);
  console.log(server.summary);
}

main().catch(exitWithError);
