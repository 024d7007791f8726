import { load, type CheerioAPI } from 'cheerio/slim';
import {
  DomHandler,
  Element,
  isTag,
  isText,
  type AnyNode,
  type Document,
} from 'domhandler';
import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';
import { cleanText } from '@domain/parsing/cleanText';

/** Parsing costs O(depth) per tag, and the tree walks here are recursive. */
const MAX_NESTING_DEPTH = 512;
/** Bounds the time for which one page blocks the event loop. */
const MAX_ELEMENT_COUNT = 40_000;

/** decodeBuffer throws for x-user-defined, which is not a text encoding. */
const CHARSET = /charset="?(?!x-user-defined)([\w-]+)/i;
const BLOCK_TAG =
  /^(?:address|article|blockquote|br|dd|div|dl|dt|h[1-6]|header|hr|li|ol|p|section|table|tr|ul)$/;
const CELL_TAG = /^t[dh]$/;
const NON_CONTENT_TAG =
  /^(?:button|figcaption|iframe|nav|noscript|script|select|style|svg|template|textarea|video)$/;

class BoundedHandler extends DomHandler {
  private activeParser: Parser | undefined;
  private elementCount = 0;

  override onparserinit(parser: Parser): void {
    super.onparserinit(parser);
    this.activeParser = parser;
  }

  override onopentag(name: string, attributes: Record<string, string>): void {
    super.onopentag(name, attributes);
    this.elementCount += 1;
    if (
      this.tagStack.length > MAX_NESTING_DEPTH ||
      this.elementCount > MAX_ELEMENT_COUNT
    ) {
      this.activeParser?.pause();
    }
  }
}

/** Parses `html` until it exceeds MAX_NESTING_DEPTH or MAX_ELEMENT_COUNT. */
function parseHtml(html: string): Document {
  const handler = new BoundedHandler();
  new Parser(handler).end(html);
  return handler.root;
}

export function loadPage(
  body: Buffer,
  contentType: string | undefined,
): CheerioAPI {
  const html = decodeBuffer(body, {
    transportLayerEncodingLabel: contentType?.match(CHARSET)?.[1],
    defaultEncoding: 'utf-8',
  });
  // Cheerio's selectors are quadratic in the number of top-level elements.
  const root = new Element('div', {}, parseHtml(html).children);
  for (const child of root.children) {
    child.parent = root;
  }
  return load(root);
}

export function isContentElement(element: Element): boolean {
  // An accordion's heading holds its text in a button.
  const isHeadingButton =
    element.name === 'button' &&
    element.parent !== null &&
    isTag(element.parent) &&
    /^h\d$/.test(element.parent.name);
  return isHeadingButton || !NON_CONTENT_TAG.test(element.name);
}

export function isBlockElement(element: Element): boolean {
  return BLOCK_TAG.test(element.name);
}

/** Cells and adjacent spans are spaced by CSS, not by whitespace. */
export function getSeparatorAfter(element: Element): string {
  const isSpaced =
    isBlockElement(element) ||
    CELL_TAG.test(element.name) ||
    (element.next !== null && isTag(element.next));
  return isSpaced ? ' ' : '';
}

/** Returns the text of `node`, with "\n" at the edges of block elements. */
function renderText(node: AnyNode): string {
  if (isText(node)) {
    return node.data.replace(/\s+/g, ' ');
  }
  if (!isTag(node) || !isContentElement(node)) {
    return '';
  }
  let text = '';
  for (const child of node.children) {
    text += renderText(child);
  }
  return isBlockElement(node) ? `\n${text}\n` : text + getSeparatorAfter(node);
}

/** Returns the non-empty lines of text that a browser shows for `nodes`. */
export function renderLines(nodes: readonly AnyNode[]): string[] {
  return nodes
    .map(renderText)
    .join('')
    .split('\n')
    .map(cleanText)
    .filter(Boolean);
}

function stripMarkup(text: string): string[] {
  return renderLines(parseHtml(text.replace(/[\r\n]+/g, '<br>')).children);
}

/** Restores "½" and "é" in text that a site stored as "Â½" and "Ã©". */
function repairMojibake(text: string): string {
  return text.replace(/[ÂÃ][\u00a0-\u00bf]/g, pair =>
    Buffer.from(pair, 'latin1').toString('utf8'),
  );
}

/** Returns the lines of a string that may hold tags, entities and newlines. */
export function parseTextLines(text: string): string[] {
  // Sites often escape their markup twice: "&amp;amp;", "&lt;p&gt;".
  return stripMarkup(repairMojibake(text)).flatMap(line =>
    /&#?\w{1,8};|<\/\w{1,8}>|<br/.test(line) ? stripMarkup(line) : line,
  );
}
