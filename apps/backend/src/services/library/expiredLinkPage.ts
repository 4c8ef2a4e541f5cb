import type { Language } from '@desktide/shared/content/languages';
import { renderHtmlPage } from '../../core/htmlPage';

const MESSAGES: Record<Language, { title: string; text: string }> = {
  en: {
    title: 'This link has expired',
    text: 'Close this page and open the video again from the Library in Desktide.',
  },
  vi: {
    title: 'Liên kết này đã hết hạn',
    text: 'Bạn hãy đóng trang này rồi mở lại video từ Thư viện trong Desktide.',
  },
};

export function renderExpiredLinkPage(language: Language): string {
  const { title, text } = MESSAGES[language];
  return renderHtmlPage({ language, title, contentHtml: `<section><p>${text}</p></section>` });
}
