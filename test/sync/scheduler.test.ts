import { createStore } from 'jotai';
import { isConnectedAtom } from '@/store/atoms/connection';
import { createSyncScheduler } from '@/sync/scheduler';
import { setSaved } from './support/userActions';

let store;
let synchronize;
let scheduler;
let stopScheduler;

const makeEdit = () => setSaved({ store }, 'dal', true);
const failSyncs = () => synchronize.mockRejectedValue(new Error('Sync failed'));
const delaySync = delayMs =>
  synchronize.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, delayMs)),
  );

/** Runs the next `count` timers, and returns the simulated delay before each. */
async function listNextDelays(count) {
  const delaysMs = [];
  for (let index = 0; index < count; index++) {
    const startMs = jest.now();
    expect(jest.getTimerCount()).toBe(1);
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(jest.now() - startMs);
  }
  return delaysMs;
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = createStore();
  synchronize = jest.fn().mockResolvedValue(undefined);
  scheduler = createSyncScheduler(store, synchronize);
  stopScheduler = scheduler.start();
  await jest.runAllTimersAsync();
  synchronize.mockClear();
});

afterEach(() => jest.useRealTimers());

it('sends a burst of edits in one sync', async () => {
  makeEdit();
  makeEdit();
  await jest.runAllTimersAsync();
  expect(synchronize).toHaveBeenCalledTimes(1);
});

it('doubles the retry delay up to 30 s', async () => {
  failSyncs();
  makeEdit();
  expect(await listNextDelays(8)).toEqual([
    250, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

it('retries at least every 5 s while polling', async () => {
  failSyncs();
  scheduler.startPolling();
  expect(await listNextDelays(6)).toEqual([0, 1000, 2000, 4000, 5000, 5000]);
});

it('restarts the back-off on reconnecting', async () => {
  failSyncs();
  makeEdit();
  await listNextDelays(6);
  store.set(isConnectedAtom, false);
  store.set(isConnectedAtom, true);
  expect(await listNextDelays(2)).toEqual([0, 1000]);
});

it('restarts the back-off after a success', async () => {
  failSyncs();
  scheduler.startPolling();
  await listNextDelays(5);
  synchronize.mockResolvedValueOnce(undefined);
  expect(await listNextDelays(3)).toEqual([5000, 2500, 1000]);
});

it('counts one failure when several edits wait for the same sync', async () => {
  let failRun;
  synchronize.mockReturnValue(
    new Promise((_resolve, reject) => (failRun = reject)),
  );
  for (let editCount = 0; editCount < 5; editCount++) {
    makeEdit();
    await listNextDelays(1);
  }
  failRun(new Error('Sync timed out'));
  await jest.advanceTimersByTimeAsync(0);
  expect(await listNextDelays(1)).toEqual([1000]);
});

it('does not try while disconnected', async () => {
  store.set(isConnectedAtom, false);
  makeEdit();
  await jest.runAllTimersAsync();
  expect(synchronize).not.toHaveBeenCalled();
});

it('polls every 2.5 s', async () => {
  scheduler.startPolling();
  expect(await listNextDelays(3)).toEqual([0, 2500, 2500]);
});

it('stops polling when the list closes', async () => {
  const stopPolling = scheduler.startPolling();
  stopPolling();
  await listNextDelays(1);
  expect(jest.getTimerCount()).toBe(0);
});

it('syncs on returning to the app', async () => {
  stopScheduler();
  scheduler.start();
  expect(await listNextDelays(1)).toEqual([0]);
});

it('sends the last edit when the app goes to the background during a sync', async () => {
  delaySync(100);
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(50);
  makeEdit();
  stopScheduler();
  await jest.runAllTimersAsync();
  expect(synchronize).toHaveBeenCalledTimes(2);
});
