import { sideOutside, type BoundsOf } from './bounds';
import { CONTROL, nameOf, toastAround, type View } from './view';

const LEAST_TARGET = 44;

export function controlFaults({ elements }: View, boundsOf: BoundsOf): string[] {
  return elements.filter(isTarget).flatMap((control) => {
    const box = control.getBoundingClientRect();
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    if (Math.min(width, height) < LEAST_TARGET) {
      return `${nameOf(control)} is ${width}×${height}, under ${LEAST_TARGET} px`;
    }
    const { visible, scroller } = boundsOf(control.parentElement);
    const cut = sideOutside(box, visible);
    if (cut) return `${nameOf(control)} is out of reach past the ${cut} edge`;
    const cover = coverOf(control, scroller);
    return cover ? `${nameOf(control)} is out of reach under ${nameOf(cover.closest(CONTROL) ?? cover)}` : [];
  });
}

/** Not a link in a sentence, which takes the size of its words, nor the backdrop that a dialog lies on. */
function isTarget(element: Element) {
  return (
    element.matches(CONTROL) &&
    !element.closest('[aria-hidden="true"]') &&
    getComputedStyle(element).display !== 'inline' &&
    !(element.clientWidth === innerWidth && element.clientHeight === innerHeight)
  );
}

/** What takes a tap on the control's middle instead, once it is scrolled as far into view as it goes. */
function coverOf(control: Element, scroller: Element | undefined) {
  const scrolled = scroller?.scrollTop ?? 0;
  if (scroller) scroller.scrollTop += middleOf(control).y - middleOf(scroller).y;
  const { x, y } = middleOf(control);
  const hit = document.elementsFromPoint(x, y).find((element) => !toastAround(element));
  if (scroller) scroller.scrollTop = scrolled;
  // A disabled control lets the tap through to whatever lies beneath it.
  const takesTaps = getComputedStyle(control).pointerEvents !== 'none';
  return takesTaps && hit && !control.contains(hit) && !toastAround(control) ? hit : undefined;
}

function middleOf(element: Element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}
