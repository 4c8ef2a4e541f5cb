const DIALOG = '[aria-modal="true"], [role="dialog"], [role="alertdialog"]';
const NOTICE = '[role="alert"], [role="status"], [aria-live]';
const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'slider',
  'menuitem',
  'option',
];

export const CONTROL = `button, a[href], input, textarea, select, ${CONTROL_ROLES.map((role) => `[role="${role}"]`)}`;

/** What the user has in front of them: the top dialog, or else the top screen. */
export interface View {
  dialog: Element | undefined;
  elements: Element[];
  screensBehind: Element[];
}

export function currentView(): View {
  const dialog = [...document.querySelectorAll(DIALOG)].findLast(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  const view: View = { dialog, elements: [], screensBehind: [] };
  const visit = (element: Element) => {
    const { display, visibility, opacity } = getComputedStyle(element);
    if (isScreenBehind(element)) view.screensBehind.push(element);
    else if (
      display !== 'none' &&
      visibility === 'visible' &&
      (opacity !== '0' || element.matches('input'))
    ) {
      view.elements.push(element);
      for (const child of element.children) visit(child);
    }
  };
  visit(dialog ?? document.body);
  return view;
}

/** Decoration is hidden from screen readers too, but is on show. Only a screen is this large. */
function isScreenBehind(element: Element) {
  return (
    element.matches('[aria-hidden="true"], [inert]') &&
    element.clientWidth >= innerWidth &&
    element.clientHeight >= innerHeight / 2
  );
}

/** The element and its ancestors, innermost first. */
export function lineage(element: Element | null): Element[] {
  const line = [];
  for (; element; element = element.parentElement) line.push(element);
  return line;
}

export function canScroll(overflow: string) {
  return overflow === 'auto' || overflow === 'scroll';
}

export function isScroller(element: Element) {
  return canScroll(getComputedStyle(element).overflowY) && !element.matches('textarea');
}

/** Elements are in document order, so the content comes before a footer that scrolls. */
export function contentScroller({ elements }: View) {
  return elements.find(isScroller);
}

/** A toast is meant to lie over the screen for a moment. */
export function toastAround(element: Element) {
  const notice = element.closest(NOTICE);
  return notice && !lineage(notice).some(isScroller) ? notice : undefined;
}

export function quote(text: string) {
  const line = text.trim().replace(/\s+/g, ' ');
  return `“${line.length > 40 ? `${line.slice(0, 40)}…` : line}”`;
}

export function nameOf(element: Element) {
  const kind = element.role ?? (element.matches(CONTROL) ? element.localName : 'text');
  return `${kind} ${quote(element.ariaLabel ?? (element as HTMLElement).innerText ?? element.textContent)}`;
}
