import { acquirePlus, submitRenewal } from '@/services/acquirePlus';
import { isPlusAtom } from '@/store/atoms/account';
import { applyProfile } from '@/sync/applyProfile';
import { patchProfile } from '../../server/account/profiles';
import { createFakeSubscriptions } from '../fakes/fakeSubscriptions';
import { createTimestamp } from '../support/seedData';
import {
  dropNextResponse,
  dropRequest,
  interceptOnce,
  timeOutRequest,
} from './support/network';
import { listServerTickedIds, setUpSyncSuite } from './support/syncSuite';
import { tickRows } from './support/userActions';

const suite = setUpSyncSuite();
let user;
let phone;

beforeEach(async () => {
  user = await suite.createShopper();
  phone = await suite.startSyncedPhone(user);
});

const runAction = (subscriptions, action, { api } = phone) =>
  acquirePlus(api.account, subscriptions, action);

async function readServerTier() {
  return (await user.get('/profile')).body.tier;
}

function expireEntitlement() {
  return patchProfile(suite.server.db, user.profile.uid, {
    entitlementExpiresAt: createTimestamp(-1000),
  });
}

describe('the trial', () => {
  it('starts on the server and in the store', async () => {
    const subscriptions = createFakeSubscriptions();
    const { entitlement } = await runAction(subscriptions, 'trial');
    const expected = { active: true, period: 'trial' };
    expect(entitlement).toMatchObject(expected);
    expect(await subscriptions.getEntitlement()).toMatchObject(expected);
  });

  it.each([
    ['the store refuses it', createFakeSubscriptions('refused')],
    ['no Subscriptions was handed in', undefined],
  ])('is granted when %s', async (_name, subscriptions) => {
    expect((await runAction(subscriptions, 'trial')).tier).toBe('plus');
  });

  it('succeeds on a retry after its response was lost', async () => {
    dropNextResponse(phone, '/account/trial');
    await expect(runAction(undefined, 'trial')).rejects.toThrow();
    expect((await runAction(undefined, 'trial')).tier).toBe('plus');
  });

  it('is refused a second time, before the store is asked', async () => {
    await runAction(undefined, 'trial');
    await expireEntitlement();
    const subscriptions = createFakeSubscriptions();
    await expect(runAction(subscriptions, 'trial')).rejects.toMatchObject({
      code: 'trial_used',
    });
    expect((await subscriptions.getEntitlement()).active).toBe(false);
  });
});

describe('a purchase', () => {
  it('replaces the trial at once', async () => {
    const subscriptions = createFakeSubscriptions();
    await runAction(subscriptions, 'trial');
    const { entitlement } = await runAction(subscriptions, 'yearly');
    expect(entitlement).toMatchObject({ active: true, period: 'yearly' });
  });

  it.each([
    ['the store refuses it', createFakeSubscriptions('refused')],
    ['no Subscriptions was handed in', undefined],
  ])('changes nothing when %s', async (_name, subscriptions) => {
    await expect(runAction(subscriptions, 'monthly')).rejects.toMatchObject({
      reason: 'refused',
    });
    expect(await readServerTier()).toBe('standard');
  });

  it('charges nothing while the server is unreachable', async () => {
    const subscriptions = createFakeSubscriptions();
    phone.intercept = timeOutRequest;
    await expect(runAction(subscriptions, 'monthly')).rejects.toThrow();
    expect((await subscriptions.getEntitlement()).active).toBe(false);
  });

  it('charges nothing when another phone has bought the same period', async () => {
    await runAction(
      createFakeSubscriptions(),
      'monthly',
      await suite.startSyncedPhone(user),
    );
    const subscriptions = createFakeSubscriptions();
    expect((await runAction(subscriptions, 'monthly')).tier).toBe('plus');
    expect((await subscriptions.getEntitlement()).active).toBe(false);
  });

  it('is completed by Restore when its receipt was lost', async () => {
    const subscriptions = createFakeSubscriptions();
    interceptOnce(phone, '/account/purchase', dropRequest);
    await expect(runAction(subscriptions, 'monthly')).rejects.toMatchObject({
      reason: 'unconfirmed',
    });
    expect((await runAction(subscriptions, 'restore')).tier).toBe('plus');
  });
});

describe('Restore', () => {
  it('grants Plus for an active subscription', async () => {
    const profile = await runAction(
      createFakeSubscriptions('active'),
      'restore',
    );
    expect(profile.tier).toBe('plus');
  });

  it('works on a second phone', async () => {
    const secondPhone = await suite.startSyncedPhone(user);
    const subscriptions = createFakeSubscriptions();
    await runAction(subscriptions, 'yearly');
    const { entitlement } = await runAction(
      subscriptions,
      'restore',
      secondPhone,
    );
    expect(entitlement).toMatchObject({ active: true, period: 'yearly' });
  });

  it('never downgrades from a second phone whose store knows no purchase', async () => {
    await runAction(createFakeSubscriptions(), 'yearly');
    await runAction(
      createFakeSubscriptions(),
      'restore',
      await suite.startSyncedPhone(user),
    );
    expect(await readServerTier()).toBe('plus');
  });

  it('is refused for a lapsed subscription', async () => {
    await expect(
      runAction(createFakeSubscriptions('lapsed'), 'restore'),
    ).rejects.toMatchObject({ code: 'purchase_refused' });
    expect(await readServerTier()).toBe('standard');
  });

  it.each([
    ['the store knows only a trial', createFakeSubscriptions('trial')],
    ['no Subscriptions was handed in', undefined],
  ])('finds nothing when %s', async (_name, subscriptions) => {
    await expect(runAction(subscriptions, 'restore')).rejects.toMatchObject({
      reason: 'nothingToRestore',
    });
  });
});

it('learns of a lapse by syncing, and keeps the list usable', async () => {
  applyProfile(phone.store, await runAction(undefined, 'trial'));
  await expireEntitlement();
  const ids = tickRows(phone, [0]);
  await phone.synchronize();
  expect(phone.store.get(isPlusAtom)).toBe(false);
  expect(await listServerTickedIds(user)).toEqual(ids);
});

describe('a renewal in the store', () => {
  it('extends Plus on the server', async () => {
    await submitRenewal(
      phone.api.account,
      createFakeSubscriptions('active'),
      user.profile,
    );
    expect(await readServerTier()).toBe('plus');
  });

  it('is not inferred from a lapsed subscription', async () => {
    await submitRenewal(
      phone.api.account,
      createFakeSubscriptions('lapsed'),
      user.profile,
    );
    expect(await readServerTier()).toBe('standard');
  });
});
