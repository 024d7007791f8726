import fc from 'fast-check';
import { mergeEdits } from '@domain/editor/mergeEdits';
import { QUICK_RUN } from '../recipes/builders';

const base = { title: 'Dal', servings: '2', tags: ['dinner'] };

it('merges edits of different fields', () => {
  const merged = mergeEdits(
    base,
    { ...base, title: 'Tarka dal' },
    { ...base, servings: '4' },
  );
  expect(merged).toEqual({ ...base, title: 'Tarka dal', servings: '4' });
});

it('reports different edits of one field as a conflict', () => {
  expect(
    mergeEdits(base, { ...base, title: 'Ours' }, { ...base, title: 'Theirs' }),
  ).toBeNull();
});

it('compares lists by value', () => {
  const merged = mergeEdits(
    base,
    { ...base, tags: ['dinner'] },
    { ...base, tags: ['lunch'] },
  );
  expect(merged.tags).toEqual(['lunch']);
});

it('keeps a field that was emptied', () => {
  expect(mergeEdits(base, { ...base, title: '' }, base).title).toBe('');
});

describe('for any values', () => {
  const anyValues = fc.record({
    title: fc.constantFrom('Dal', 'Soup', ''),
    servings: fc.constantFrom('2', '4'),
    tags: fc.subarray(['lunch', 'dinner']),
  });

  it('accepts the same edit from both sides', () => {
    fc.assert(
      fc.property(anyValues, edited => {
        expect(mergeEdits(base, edited, edited)).toEqual(edited);
      }),
      QUICK_RUN,
    );
  });

  it('gives the same result from either side', () => {
    fc.assert(
      fc.property(anyValues, anyValues, (ours, theirs) => {
        expect(mergeEdits(base, ours, theirs)).toEqual(
          mergeEdits(base, theirs, ours),
        );
      }),
      QUICK_RUN,
    );
  });
});
