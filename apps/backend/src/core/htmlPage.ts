import type { Language } from '@desktide/shared/content/languages';
import escapeHtml from 'escape-html';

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

/** `headerHtml` and `contentHtml` are inserted unescaped. */
interface HtmlPage {
  language: Language;
  title: string;
  headerHtml?: string;
  contentHtml: string;
}

export function renderHtmlPage({ language, title, headerHtml = '', contentHtml }: HtmlPage): string {
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Desktide</title>
<style>${STYLE}</style>
<header><b>Desktide</b>${headerHtml}</header>
<main>
<h1>${escapeHtml(title)}</h1>
${contentHtml}
</main>
</html>`;
}
