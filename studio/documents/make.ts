import { LANGUAGES } from '@desktide/shared/content/languages';
import { withPage } from '../browser';
import { CONTENT_DIRECTORY, selectByIds } from '../content';
import { loadMarkup } from '../markup';
import { renderCertificate, renderWorksheet } from './layouts';
import type { Localize } from './sheet';
import { annualReview } from './sheets/annualReview';
import { habitCertificate, practiceCertificate } from './sheets/certificates';
import { hardConversation } from './sheets/hardConversation';
import { interviewStory } from './sheets/interviewStory';
import { weeklyReview } from './sheets/weeklyReview';

const SHEETS = [
  weeklyReview,
  interviewStory,
  annualReview,
  hardConversation,
  practiceCertificate,
  habitCertificate,
];
const RENDERERS = { worksheet: renderWorksheet, certificate: renderCertificate };

export async function makeDocuments(ids: string[]): Promise<void> {
  await withPage(async (page) => {
    for (const { id, layout, buildContent } of selectByIds(SHEETS, ids)) {
      for (const language of LANGUAGES) {
        const localize: Localize = (en, vi) => ({ en, vi })[language];
        const content = buildContent(localize);
        const body = `<title>${content.title}</title>${RENDERERS[layout](content, localize)}`;
        await loadMarkup(page, language, new URL(`${layout}.css`, import.meta.url), body);
        const path = `${CONTENT_DIRECTORY}/documents/${id}.${language}.pdf`;
        await page.pdf({ path, preferCSSPageSize: true, printBackground: true, tagged: true });
      }
    }
  });
}
