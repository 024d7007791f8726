/** Options that make a fast-check property quick and repeatable. */
export const QUICK_RUN = { seed: 1, numRuns: 200 };

export function buildIngredient(id, fields = {}) {
  return {
    id,
    name: id,
    plural: null,
    aliases: [],
    aisle: 'other',
    linkedIds: [],
    staple: false,
    family: false,
    containsMeat: false,
    containsFish: false,
    animalProduct: false,
    fdcId: null,
    nutrientsPer100g: { kcal: 100 },
    nutrientsEstimated: false,
    footprintClass: null,
    plant: null,
    density: null,
    weights: {},
    ...fields,
  };
}

export function buildTable(fieldsById) {
  return new Map(
    Object.entries(fieldsById).map(([id, fields]) => [
      id,
      buildIngredient(id, fields),
    ]),
  );
}

export function buildLine(quantity, unit, ingredientId, fields = {}) {
  return {
    ingredientId,
    name: ingredientId,
    quantity,
    quantityMax: null,
    unit,
    aisle: 'other',
    note: '',
    text: '',
    mentionedIds: [],
    ...fields,
  };
}
