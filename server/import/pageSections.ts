import type { CheerioAPI } from 'cheerio/slim';
import { parseIngredientLine } from '@domain/parsing/parseLine';
import {
  splitIngredientBlock,
  splitStepBlock,
} from '@domain/parsing/pastedText';
import { readAmount } from '@domain/parsing/readAmount';
import { foldText } from '@domain/text/foldText';
import { tokenizeText } from '@domain/text/tokenize';
import { listTextBlocks, type TextBlock } from './textBlocks';

export interface RecipeText {
  lines: string[];
  steps: string[];
}

interface PageSection {
  title: string;
  headingLevel: number | null;
  blocks: TextBlock[];
}

/** Markup in which fewer lines have a quantity has left the amounts out. */
const MIN_QUANTITY_RATIO = 0.25;
const MIN_SHARED_WORD_RATIO = 0.7;
const MAX_BLOCK_COUNT = 5000;
const MAX_TITLE_LENGTH = 70;
const INGREDIENTS_TITLE =
  /^(?:(?:the |recipe )?ingredients?(?: list| needed| for .*| \d.*)?|(?:what )?you(?:ll| will)? need)$/;
const STEPS_TITLE =
  /^(?:(?:the |recipe |cooking |step by step )?(?:instructions?|directions?|method|preparation|procedure|steps)|how to (?:make|cook|prepare) .*)$/;
const OTHER_TITLE =
  /^(?:(?:recipe |cooks |chefs )?(?:notes?|tips?|video)|nutrition.*|equipment|tools|utensils|(?:\d+ )?(?:comments|reviews)|related .*|you (?:may|might) also .*)$/;
const TITLES = [INGREDIENTS_TITLE, STEPS_TITLE, OTHER_TITLE];

function splitSections(blocks: TextBlock[]): PageSection[] {
  const sections: PageSection[] = [];
  for (const block of blocks) {
    const { text, headingLevel } = block;
    const title = text.length <= MAX_TITLE_LENGTH ? foldText(text) : '';
    if (TITLES.some(pattern => pattern.test(title))) {
      sections.push({ title, headingLevel, blocks: [] });
    } else {
      sections.at(-1)?.blocks.push(block);
    }
  }
  return sections;
}

/** Returns a section's list items or, where it has none, its paragraphs. */
function readEntries(
  { blocks, headingLevel }: PageSection,
  isEntry: (text: string) => boolean,
): TextBlock[] {
  const firstIndex = blocks.findIndex(
    block =>
      block.listLevel > 0 || (!block.headingLevel && isEntry(block.text)),
  );
  // The section ends with the element that holds its title and first entry.
  const depth = blocks
    .slice(0, firstIndex + 1)
    .reduce((min, block) => Math.min(min, block.sharedDepth), Infinity);
  const endIndex = blocks.findIndex(
    (block, index) =>
      index > firstIndex &&
      (block.sharedDepth < depth ||
        (block.headingLevel ?? Infinity) <= Math.min(headingLevel ?? 2, 2)),
  );
  const content = endIndex < 0 ? blocks : blocks.slice(0, endIndex);
  const hasList = content.some(block => block.listLevel > 0);
  return content.filter(block =>
    hasList ? block.listLevel > 0 : !block.headingLevel,
  );
}

function hasQuantity(line: string): boolean {
  // Most lines start with their amount, which saves parsing them in full.
  return (
    (readAmount(line)?.value ?? parseIngredientLine(line)).quantity !== null
  );
}

function countQuantities(lines: string[]): number {
  return lines.filter(hasQuantity).length;
}

function isSentence(text: string): boolean {
  return text.length >= 15;
}

function isBareAmount(line: string): boolean {
  const { quantity, name } = parseIngredientLine(line);
  return quantity !== null && name === '';
}

/** Joins an amount to the food in the next cell, and a food to its sub-list. */
function readSectionLines(section: PageSection): string[] {
  const entries = readEntries(section, hasQuantity);
  const lines: string[][] = [];
  let lineLevel = Infinity;
  entries.forEach(({ text, listLevel }, index) => {
    const isGroupTitle =
      !hasQuantity(text) && (entries[index + 1]?.listLevel ?? 0) > listLevel;
    if (listLevel > lineLevel || isBareAmount(entries[index - 1]?.text ?? '')) {
      lines.at(-1)?.push(text);
    } else if (isGroupTitle) {
      lineLevel = Infinity;
    } else {
      lines.push([text]);
      lineLevel = listLevel;
    }
  });
  return lines.flatMap(parts => splitIngredientBlock(parts.join(' ')));
}

function readSectionSteps(section: PageSection): string[] {
  return readEntries(section, isSentence).flatMap(({ text }) =>
    splitStepBlock(text),
  );
}

/** Reads the lists under a page's "Ingredients" and "Method" titles. */
function readVisibleRecipe($: CheerioAPI): RecipeText {
  const sections = splitSections(
    $.root()
      .children()
      .toArray()
      .flatMap(listTextBlocks)
      .slice(0, MAX_BLOCK_COUNT),
  );
  // A blog post discusses its ingredients before the card that lists amounts.
  const [ingredients] = sections
    .flatMap((section, index) => {
      const lines = INGREDIENTS_TITLE.test(section.title)
        ? readSectionLines(section)
        : [];
      const quantityCount = countQuantities(lines);
      return quantityCount > 0 ? { lines, quantityCount, index } : [];
    })
    .sort((left, right) => right.quantityCount - left.quantityCount);
  const steps = sections
    .slice(ingredients?.index)
    .filter(section => STEPS_TITLE.test(section.title))
    .map(readSectionSteps)
    .find(entries => entries.some(isSentence));
  return { lines: ingredients?.lines ?? [], steps: steps ?? [] };
}

/** True when `lines` hold most words of `markupLines`, so are no other recipe. */
function includesSameFoods(lines: string[], markupLines: string[]): boolean {
  const words = new Set(tokenizeText(lines.join(' ')));
  const markupWords = tokenizeText(markupLines.join(' '));
  return (
    markupWords.filter(word => words.has(word)).length >=
    markupWords.length * MIN_SHARED_WORD_RATIO
  );
}

/** Takes from the visible page the lines, amounts or steps that `markup` omits. */
export function completeFromPage(
  $: CheerioAPI,
  markup: RecipeText,
): RecipeText {
  const quantityCount = countQuantities(markup.lines);
  const hasLines =
    markup.lines.length > 1 &&
    quantityCount > markup.lines.length * MIN_QUANTITY_RATIO;
  const hasSteps = markup.steps.length > 0;
  if (hasLines && hasSteps) {
    return markup;
  }
  const visible = readVisibleRecipe($);
  const isImproved =
    !hasLines &&
    countQuantities(visible.lines) > quantityCount &&
    includesSameFoods(visible.lines, markup.lines);
  return {
    lines: isImproved ? visible.lines : markup.lines,
    steps: hasSteps ? markup.steps : visible.steps,
  };
}
