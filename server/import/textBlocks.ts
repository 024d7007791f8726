import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { cleanText } from '@domain/parsing/cleanText';
import { getSeparatorAfter, isBlockElement, isContentElement } from './html';

/** A heading, list item or paragraph of a page's visible text. */
export interface TextBlock {
  text: string;
  /** 1 to 6 for a heading, otherwise null. */
  headingLevel: number | null;
  /** 0 outside a list, 1 for a list item, 2 for an item of a sub-list. */
  listLevel: number;
  /** The depth of the nearest element that also contains the previous block. */
  sharedDepth: number;
}

const HEADING_TAG = /^h([1-6])$/;
const LIST_ITEM_TAG = /^(?:li|tr)$/;
const LIST_TAG = /^(?:ul|ol|table)$/;

/** Flattens the visible text under `root` into blocks, in page order. */
export function listTextBlocks(root: Element): TextBlock[] {
  const blocks: TextBlock[] = [];
  let pendingText = '';
  let sharedDepth = 0;
  let listLevel = 0;

  function flushText(owner: Element) {
    const text = cleanText(pendingText);
    pendingText = '';
    if (text) {
      blocks.push({
        text,
        headingLevel: Number(HEADING_TAG.exec(owner.name)?.[1]) || null,
        listLevel: LIST_ITEM_TAG.test(owner.name) ? listLevel : 0,
        sharedDepth,
      });
      sharedDepth = Infinity;
    }
  }

  function visitNode(node: AnyNode, owner: Element, depth: number) {
    if (isText(node)) {
      pendingText += node.data;
    }
    if (!isTag(node) || !isContentElement(node)) {
      return;
    }
    // The paragraphs of a list item form one block; its sub-lists do not.
    const startsBlock = LIST_ITEM_TAG.test(owner.name)
      ? LIST_TAG.test(node.name)
      : isBlockElement(node);
    if (!startsBlock) {
      node.children.forEach(child => visitNode(child, owner, depth + 1));
      pendingText += getSeparatorAfter(node);
      return;
    }
    flushText(owner);
    sharedDepth = Math.min(sharedDepth, depth);
    const outerListLevel = listLevel;
    listLevel += LIST_ITEM_TAG.test(node.name) ? 1 : 0;
    node.children.forEach(child => visitNode(child, node, depth + 1));
    flushText(node);
    listLevel = outerListLevel;
    sharedDepth = Math.min(sharedDepth, depth);
  }

  visitNode(root, root, 0);
  flushText(root);
  return blocks;
}
