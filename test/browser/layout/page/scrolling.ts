import { canScroll, contentScroller, currentView, nameOf, type View } from './view';

export function scrollingFaults(view: View): string[] {
  const page = document.documentElement;
  const isTooWide = (element: Element) => element.scrollWidth > element.clientWidth + 1;
  const pinned = pinnedHeight(view);
  return [
    ...(isTooWide(page) ? ['the page scrolls sideways'] : []),
    ...view.elements
      .filter((element) => canScroll(getComputedStyle(element).overflowX) && isTooWide(element))
      .map((element) => `${nameOf(element)} scrolls sideways`),
    ...(pinned > page.clientHeight / 2
      ? [`the pinned header and footer take ${pinned} of ${page.clientHeight} px`]
      : []),
  ];
}

function pinnedHeight(view: View) {
  const content = contentScroller(view);
  // A short dialog leaves room unused, which is not the same as taking it.
  if (!content || (view.dialog && content.scrollHeight <= content.clientHeight)) return 0;
  const sticky = view.elements.filter((element) => getComputedStyle(element).position === 'sticky');
  const stuck = Math.max(0, ...sticky.map((element) => element.clientHeight));
  return document.documentElement.clientHeight - content.clientHeight + stuck;
}

/** How much taller the screen would have to be to show all of its content at once. */
export function heightOutOfView() {
  const content = contentScroller(currentView());
  return content ? content.scrollHeight - content.clientHeight : 0;
}
