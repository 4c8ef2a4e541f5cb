import type { App } from './fixtures';

// Locators and actions for controls, each found by the translation key of its accessible name.

export function getButton({ page, t }: App, key: string, values = {}) {
  return page.getByRole('button', { name: t(key, values), exact: true });
}

export function getRadio({ page, t }: App, key: string, values = {}) {
  return page.getByRole('radio', { name: t(key, values), exact: true });
}

export function getTextbox({ page, t }: App, key: string, values = {}) {
  return page.getByRole('textbox', { name: t(key, values), exact: true });
}

/** Screens below the top of the stack stay in the DOM, so only visible text is matched. */
export function getVisibleText({ page }: App, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function clickButton(app: App, key: string, values = {}) {
  return getButton(app, key, values).click();
}

export function openTab({ page, t }: App, tab: 'Today' | 'Insights' | 'Practice' | 'Journey') {
  return page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
}
