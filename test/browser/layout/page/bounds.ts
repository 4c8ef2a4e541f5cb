import { canScroll, CONTROL } from './view';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const ROUNDING = 1.5;
const UNBOUNDED: Box = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

export function intersect(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function overlap(a: Box, b: Box) {
  const { left, top, right, bottom } = intersect(a, b);
  return right - left > ROUNDING && bottom - top > ROUNDING;
}

/** The side on which `box` leaves `bounds`, if it does. */
export function sideOutside(box: Box, bounds: Box) {
  return (
    (['left', 'top'] as const).find((side) => box[side] < bounds[side] - ROUNDING) ??
    (['right', 'bottom'] as const).find((side) => box[side] > bounds[side] + ROUNDING)
  );
}

/** Where an element's content may lie. */
export interface Bounds {
  /** What can be seen of it, with any amount of scrolling. */
  visible: Box;
  /** The buttons, chips and cards drawn around it. */
  drawn: Box;
  scroller?: Element;
  /** The box of a preview that is cut to a few lines on purpose. */
  preview?: Box;
}

export type BoundsOf = (element: Element | null) => Bounds;

/** Each element is measured once, so the result holds only until the page changes. */
export function measureBounds(): BoundsOf {
  const { clientWidth, clientHeight } = document.documentElement;
  const screen = { left: 0, top: 0, right: clientWidth, bottom: clientHeight };
  const known = new Map<Element | null, Bounds>([[null, { visible: screen, drawn: UNBOUNDED }]]);
  return function boundsOf(element): Bounds {
    if (!known.has(element)) known.set(element, narrow(boundsOf(element!.parentElement), element!));
    return known.get(element)!;
  };
}

function narrow(outer: Bounds, element: Element): Bounds {
  const style = getComputedStyle(element);
  if (style.display === 'contents' || (style.display === 'inline' && !element.matches('svg'))) return outer;
  const box = element.getBoundingClientRect();

  if (canScroll(style.overflowY)) {
    const visible = intersect(outer.visible, box);
    visible.top -= element.scrollTop;
    visible.bottom += element.scrollHeight - element.clientHeight - element.scrollTop;
    return { visible, drawn: UNBOUNDED, scroller: element };
  }

  const around = style.position === 'absolute' || style.position === 'fixed' ? UNBOUNDED : outer.drawn;
  const isDrawn =
    style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderWidth !== '0px' || element.matches(CONTROL);
  return {
    visible: style.overflow === 'visible' ? outer.visible : intersect(outer.visible, box),
    drawn: isDrawn ? intersect(around, box) : around,
    scroller: outer.scroller,
    preview: style.webkitLineClamp === 'none' ? outer.preview : box,
  };
}
