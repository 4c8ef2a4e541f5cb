import { overlap, sideOutside, type BoundsOf, type Box } from './bounds';
import { contentScroller, nameOf, quote, toastAround, type View } from './view';

const USUAL_GUTTER = 16;

/** A card's or a field's frame, on both sides. */
const BORDERS = 4;

/** The share of a font's line box, above and below, that holds no ink. */
const LEADING = 0.1;

/** A line may end at a space, or after a dash or slash. */
const WORD = /[^\s/\p{Pd}]+[/\p{Pd}]*|[/\p{Pd}]+/gu;

interface Word {
  element: Element;
  text: string;
  /** One box for each line that the word is on. */
  boxes: Box[];
}

export function textFaults(view: View, boundsOf: BoundsOf): string[] {
  const { elements } = view;
  const width = contentWidth(view);
  const words = elements.flatMap((element) => wordsOf(element, boundsOf));
  return [
    ...words.flatMap((word) => clipped(word, boundsOf)),
    ...elements.filter(isClippedField).map((field) => `${nameOf(field)} is too small for its text`),
    ...words
      .filter((word) => isBrokenNeedlessly(word, width))
      .map(({ element, text }) => `${nameOf(element)} breaks the word ${quote(text)}`),
    ...[
      ...Map.groupBy(words, ({ element }) => boundsOf(element).scroller ?? toastAround(element)).values(),
    ].flatMap(overlapping),
  ];
}

function wordsOf(element: Element, boundsOf: BoundsOf): Word[] {
  const nodes = [...element.childNodes].filter((node) => node instanceof Text);
  if (nodes.length === 0 || element.matches('textarea')) return [];
  const { preview } = boundsOf(element);
  const range = new Range();
  return nodes.flatMap((node) =>
    [...node.data.matchAll(WORD)].map(({ 0: text, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const boxes = [...range.getClientRects()].map(ink).filter((box) => !preview || overlap(box, preview));
      return { element, text, boxes };
    }),
  );
}

function ink({ left, top, right, bottom, height }: DOMRect): Box {
  return { left, right, top: top + height * LEADING, bottom: bottom - height * LEADING };
}

function clipped({ element, boxes }: Word, boundsOf: BoundsOf) {
  const { visible, drawn } = boundsOf(element);
  return boxes.flatMap((box) => {
    const cut = sideOutside(box, visible);
    if (cut) return `${nameOf(element)} is clipped at the ${cut}`;
    const spilt = sideOutside(box, drawn);
    return spilt ? `${nameOf(element)} spills over the ${spilt} of its box` : [];
  });
}

/** Typed text scrolls inside a field, but one line of it, and all of a placeholder, must show. */
function isClippedField(field: Element) {
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) return false;
  if (!field.matches(':read-write')) return false;
  const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(field);
  if (field.clientHeight < parseFloat(fontSize)) return true;
  if (!field.matches(':placeholder-shown')) return false;
  if (field instanceof HTMLTextAreaElement) return field.scrollHeight > field.clientHeight + 2;
  const ruler = new OffscreenCanvas(0, 0).getContext('2d')!;
  ruler.font = `${fontSize} ${fontFamily}`;
  const room = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  return ruler.measureText(field.placeholder).width > room + 1;
}

/** The room for text in a card: the screen, less its gutter and as much again for the card's padding. */
function contentWidth(view: View) {
  const content = contentScroller(view)?.firstElementChild;
  const gutter = (content && parseFloat(getComputedStyle(content).paddingLeft)) || USUAL_GUTTER;
  return document.documentElement.clientWidth - 4 * gutter - BORDERS;
}

function isBrokenNeedlessly({ boxes }: Word, room: number) {
  if (boxes.every(({ top }) => top === boxes[0]!.top)) return false;
  const width = boxes.reduce((sum, { left, right }) => sum + right - left, 0);
  return width <= room;
}

/** Takes words that scroll together: content may pass beneath what is pinned. */
function overlapping(words: Word[]) {
  const pieces = words
    .flatMap(({ element, boxes }) => boxes.map((box) => ({ element, box })))
    .sort((a, b) => a.box.top - b.box.top);
  let level: typeof pieces = [];
  return pieces.flatMap((piece) => {
    level = [...level.filter(({ box }) => box.bottom > piece.box.top), piece];
    return level
      .filter(({ element, box }) => element !== piece.element && overlap(box, piece.box))
      .map(({ element }) => `${nameOf(element)} overlaps ${nameOf(piece.element)}`);
  });
}
