import { runSimulation } from './simulation/runSimulation';
import { STEP_WEIGHTS } from './simulation/steps';
import { setUpSyncSuite } from './support/syncSuite';

const NETWORK_FAULTS = [
  'dropRequest',
  'dropResponse',
  'repeatRequest',
  'delayRequest',
  'delayResponse',
  'status 401',
];

const suite = setUpSyncSuite();
let result;

beforeAll(async () => {
  result = await runSimulation(suite.server, {
    firstSeed: 1,
    historyCount: 40,
  });
});

it('ends every history with the latest edits on three phones and the server', () => {
  expect(result.failures).toEqual([]);
});

it('exercises every kind of step and network fault', () => {
  expect(Object.keys(result.eventCounts)).toEqual(
    expect.arrayContaining([...Object.keys(STEP_WEIGHTS), ...NETWORK_FAULTS]),
  );
});
