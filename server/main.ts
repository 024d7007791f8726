import { closeOnSignal, exitWithError } from './processLifecycle';
import { parseSettings, readEnvironment } from './settings';
import { startServer } from './startServer';

async function main() {
  const server = await startServer(parseSettings(readEnvironment()));
  closeOnSignal(server.close);
}

main().catch(exitWithError);
