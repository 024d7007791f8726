import assert from 'node:assert/strict';

// The reference model. It shares no code with the app and reads no timestamps:
// an edit is later than another when the simulation made it later.

const FIELDS = {
  items: ['name', 'quantity', 'unit', 'aisle', 'checked', 'manual', 'removed'],
  slots: ['recipeId', 'servings', 'locked'],
  saves: ['saved'],
};

function getKey(collectionName, record) {
  const id = { items: record.id, slots: record.day, saves: record.recipeId };
  return `${collectionName}/${id[collectionName]}`;
}

/** A removed manual row equals a missing one, since snapshots omit it. */
function getValue(collectionName, record) {
  return record.manual && record.removed
    ? undefined
    : JSON.stringify(record, FIELDS[collectionName]);
}

function indexValues(collections) {
  return new Map(
    Object.keys(FIELDS).flatMap(name =>
      collections[name].map(record => [
        getKey(name, record),
        getValue(name, record),
      ]),
    ),
  );
}

export function createEditLog() {
  const editsByKey = new Map();
  return {
    recordEdit(author, collectionName, record) {
      const key = getKey(collectionName, record);
      const edit = { author, value: getValue(collectionName, record) };
      editsByKey.set(key, [...(editsByKey.get(key) ?? []), edit]);
    },
    /** Each record that `author` edited shows that edit or a later one. */
    assertNoEditLost(author, collections) {
      const values = indexValues(collections);
      for (const [key, edits] of editsByKey) {
        const ownIndex = edits.findLastIndex(edit => edit.author === author);
        assert.ok(
          ownIndex === -1 ||
            edits
              .slice(ownIndex)
              .some(({ value }) => value === values.get(key)),
          `${author} lost its edit of ${key} and shows ${values.get(key)}`,
        );
      }
    },
    /** `collections` holds the latest edit of each record, and nothing else. */
    assertLatestEdits(holder, collections) {
      const values = indexValues(collections);
      for (const key of new Set([...editsByKey.keys(), ...values.keys()])) {
        const expected = editsByKey.get(key)?.at(-1).value;
        assert.ok(
          values.get(key) === expected,
          `${holder} holds ${values.get(key)} for ${key}, expected ${expected}`,
        );
      }
    },
  };
}
