import { createStore } from 'jotai';
import { nowAtom, selectedWeekAtom, weekOffsetAtom } from '@/store/atoms/weeks';

it.each([
  ['next week keeps its dates', 1, 11, '2027-01-11'],
  ['this week moves on', 0, 11, '2027-01-11'],
  ['a future week never becomes a past one', 1, 18, '2027-01-18'],
])('when a new week begins, %s', (_name, offset, dayOfMonth, expectedWeek) => {
  const store = createStore();
  store.set(nowAtom, new Date(2027, 0, 9));
  store.set(weekOffsetAtom, offset);

  store.set(nowAtom, new Date(2027, 0, dayOfMonth));

  expect(store.get(selectedWeekAtom)).toBe(expectedWeek);
});
