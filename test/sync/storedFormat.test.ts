import { createRuntime } from '@/runtime/createRuntime';
import { profileAtom } from '@/store/atoms/account';
import { clockOffsetMsAtom } from '@/store/atoms/connection';
import { ingredientTableAtom } from '@/store/atoms/ingredients';
import { libraryAtom } from '@/store/atoms/library';
import { changeQueueAtom } from '@/store/atoms/localCopy';
import {
  aisleOrderAtom,
  itemInputAtom,
  leftoversAtom,
  recipeDraftsAtom,
} from '@/store/atoms/settings';
import { nowAtom, selectedWeekPlanAtom } from '@/store/atoms/weeks';
import { decodeStoredValue, encodeStoredValue } from '@/sync/storedFormat';
import { createDisk, createFakeDevice } from '../fakes/fakeDevice';
import storedDataV1 from '../fakes/storedDataV1.json';
import { listRows } from './support/userActions';

// Installed apps hold this format. Never regenerate the fixture: migrate from it.
describe('data that format version 1 stored', () => {
  let runtime;
  const readAtom = atom => runtime.store.get(atom);

  beforeAll(async () => {
    const disk = createDisk(storedDataV1.values, storedDataV1.secret);
    runtime = await createRuntime({
      apiUrl: '',
      device: createFakeDevice({ disk }),
    });
    runtime.store.set(nowAtom, new Date(storedDataV1.storedAt));
  });

  it('opens with the session and the profile', () => {
    expect(runtime.credentials.get().refreshToken).toBe('refresh-token');
    expect(readAtom(profileAtom)).toMatchObject({
      uid: storedDataV1.uid,
      diet: 'vegetarian',
      tier: 'standard',
    });
  });

  it('opens with the week and its full recipe', () => {
    expect(readAtom(selectedWeekPlanAtom).meals).toMatchObject([
      {
        day: 0,
        servings: 2,
        recipe: {
          title: 'Banana porridge',
          steps: [{ timerSeconds: 300 }, {}],
        },
      },
      { day: 1, servings: 2 },
    ]);
  });

  it('opens with the synced and the unsent ticks', () => {
    expect(listRows(runtime)).toMatchObject([
      { name: 'bananas', quantity: 4, aisle: 'produce', checked: true },
      { name: 'lemons', quantity: 2, checked: true },
      { quantity: 400, unit: 'g', checked: false },
      { name: 'walnuts', quantity: 100, checked: false },
      { name: 'baking paper', manual: true },
    ]);
  });

  it('opens with the queue', () => {
    const { saves, slots, items } = readAtom(changeQueueAtom);
    expect([saves.length, slots.length, items.length]).toEqual([1, 1, 2]);
  });

  it('opens with the library', () => {
    expect(readAtom(libraryAtom).visibleRecipes).toMatchObject([
      { title: 'Banana porridge' },
    ]);
  });

  it('opens with the typed text', () => {
    expect(readAtom(itemInputAtom)).toBe('2 lim');
    expect(readAtom(recipeDraftsAtom)).toMatchObject({
      draft: { title: 'Lentil soup' },
    });
  });

  it('opens with the settings, the clock offset and the ingredient index', () => {
    expect(readAtom(aisleOrderAtom).slice(0, 3)).toEqual([
      'frozen',
      'produce',
      'bakery',
    ]);
    expect(readAtom(leftoversAtom)).toBe(true);
    expect(readAtom(clockOffsetMsAtom)).toBe(1500);
    expect(readAtom(ingredientTableAtom).get('banana').plural).toBe('bananas');
  });
});

it.each([false, 0, '', null, 'two\nlines', { name: 'Smørrebrød 🥕\u2028' }])(
  'decodes an encoded %j',
  value => {
    expect(decodeStoredValue(encodeStoredValue(value))).toEqual(value);
  },
);
