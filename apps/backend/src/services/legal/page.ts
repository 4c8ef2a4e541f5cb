import escapeHtml from 'escape-html';
import type { Language } from '@desktide/shared/content/languages';

export type LegalText = Record<Language, { title: string; sections: [heading: string, text: string][] }>;

const WORDS = {
  vi: { other: 'en', otherName: 'English', contact: 'Liên hệ' },
  en: { other: 'vi', otherName: 'Tiếng Việt', contact: 'Contact' },
};

const STYLE = `
  :root { color-scheme: light dark; --ground: #f2f2f7; --card: #fff; --text: #1c1c1e; --accent: #0a6c8f }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #000; --card: #1c1c1e; --text: #f5f5f7; --accent: #62c4e8 }
  }
  body { max-width: 40rem; margin: 0 auto; padding: 8px 16px 32px; overflow-wrap: anywhere;
    font: 1rem/1.55 system-ui, sans-serif; background: var(--ground); color: var(--text) }
  header { display: flex; flex-wrap: wrap; gap: 0 16px; justify-content: space-between; align-items: center }
  a { display: inline-block; padding: 10px 0; color: var(--accent) }
  h1 { margin: 8px 0 20px; font-size: 1.6rem; line-height: 1.25 }
  h2 { margin: 0 0 4px; font-size: 1.05rem }
  p { margin: 0 }
  section { margin-top: 12px; padding: 16px; border-radius: 14px; background: var(--card) }`;

function section(heading: string, html: string): string {
  return `<section><h2>${escapeHtml(heading)}</h2><p>${html}</p></section>`;
}

export function legalPage(text: LegalText, language: Language, contact?: string): string {
  const { title, sections } = text[language];
  const words = WORDS[language];
  const address = contact && escapeHtml(contact);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Desktide</title>
<style>${STYLE}</style>
<header><b>Desktide</b><a href="?lang=${words.other}" lang="${words.other}">${words.otherName}</a></header>
<main>
<h1>${title}</h1>
${sections.map(([heading, paragraph]) => section(heading, escapeHtml(paragraph))).join('\n')}
${address ? section(words.contact, `<a href="mailto:${address}">${address}</a>`) : ''}
</main>
</html>`;
}
