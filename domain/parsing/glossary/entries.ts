import { AMERICAN_TERMS } from './american';
import { DAIRY_TERMS } from './dairy';
import { EAST_ASIAN_TERMS } from './eastAsian';
import { EUROPEAN_TERMS } from './european';
import { GROCERY_TERMS } from './groceries';
import { MEAT_TERMS } from './meat';
import { MIDDLE_EASTERN_AND_AFRICAN_TERMS } from './middleEasternAndAfrican';
import { SEAFOOD_TERMS } from './seafood';
import { SOUTH_ASIAN_TERMS } from './southAsian';
import { SOUTHEAST_ASIAN_TERMS } from './southeastAsian';

/** A food that the ingredient table lacks, with its model-labelled contents. */
export interface GlossaryEntry {
  term: string;
  ids: readonly string[];
}

const SECTIONS = [
  AMERICAN_TERMS,
  DAIRY_TERMS,
  EAST_ASIAN_TERMS,
  EUROPEAN_TERMS,
  GROCERY_TERMS,
  MEAT_TERMS,
  MIDDLE_EASTERN_AND_AFRICAN_TERMS,
  SEAFOOD_TERMS,
  SOUTH_ASIAN_TERMS,
  SOUTHEAST_ASIAN_TERMS,
];

export function listGlossaryEntries(): GlossaryEntry[] {
  return SECTIONS.flatMap(section => Object.entries(section)).flatMap(
    ([idList, termList]) => {
      const ids = idList.split(' ');
      return termList.split(',').map(term => ({ term: term.trim(), ids }));
    },
  );
}
