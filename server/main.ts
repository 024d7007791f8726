import {
  closeOnSignal,
  exitWithError,
  logUnhandledRejections,
} from './processLifecycle';
import { parseSettings, readEnvironment } from './settings';
import { startServer } from './startServer';

async function main() {
  const server = await startServer(parseSettings(readEnvironment()));
  logUnhandledRejections(server.services.logger);
  closeOnSignal(server.close);
}

main().catch(exitWithError);
