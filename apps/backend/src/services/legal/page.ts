import escapeHtml from 'escape-html';
import type { Language } from '@desktide/shared/content/languages';
import { renderHtmlPage } from '../../core/htmlPage';

export type LegalText = Record<Language, { title: string; sections: [heading: string, text: string][] }>;

const WORDS = {
  vi: { other: 'en', otherName: 'English', contact: 'Liên hệ' },
  en: { other: 'vi', otherName: 'Tiếng Việt', contact: 'Contact' },
};

function renderSection(heading: string, html: string): string {
  return `<section><h2>${escapeHtml(heading)}</h2><p>${html}</p></section>`;
}

export function renderLegalPage(text: LegalText, language: Language, contact?: string): string {
  const { title, sections } = text[language];
  const words = WORDS[language];
  const address = contact && escapeHtml(contact);
  const sectionsHtml = sections.map(([heading, paragraph]) => renderSection(heading, escapeHtml(paragraph)));
  if (address) sectionsHtml.push(renderSection(words.contact, `<a href="mailto:${address}">${address}</a>`));
  return renderHtmlPage({
    language,
    title,
    headerHtml: `<a href="?lang=${words.other}" lang="${words.other}">${words.otherName}</a>`,
    contentHtml: sectionsHtml.join('\n'),
  });
}
