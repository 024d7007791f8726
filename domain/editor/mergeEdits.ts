type FieldValues = Record<string, unknown>;

function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function listChanges(
  base: FieldValues,
  edited: FieldValues,
): [string, unknown][] {
  return Object.entries(edited).filter(
    ([key, value]) => !isEqual(value, base[key]),
  );
}

/** Lists the values of the fields that two edits of `base` changed differently. */
export function listOverlaps(
  base: FieldValues,
  ours: FieldValues,
  theirs: FieldValues,
): { ours: unknown; theirs: unknown }[] {
  return listChanges(base, ours)
    .filter(
      ([key, value]) =>
        !isEqual(theirs[key], base[key]) && !isEqual(theirs[key], value),
    )
    .map(([key, value]) => ({ ours: value, theirs: theirs[key] }));
}

/** Merges two edits of `base` by field. Returns null when they overlap. */
export function mergeEdits<Values extends FieldValues>(
  base: Values,
  ours: Values,
  theirs: Values,
): Values | null {
  return listOverlaps(base, ours, theirs).length > 0
    ? null
    : { ...theirs, ...Object.fromEntries(listChanges(base, ours)) };
}
