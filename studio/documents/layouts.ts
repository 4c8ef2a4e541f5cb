import { mark } from '../icons/mark';
import { palette } from '../palette';
import { drawCircle, drawWave } from '../shapes';
import type { Localize, SheetContent } from './sheet';

const LOGO = `<b class="logo"><svg viewBox="0 0 100 100">${mark(palette.tide)}</svg>Desktide</b>`;

const WORKSHEET_ILLUSTRATION = `
  <svg viewBox="0 0 360 68">
    ${drawCircle(320, 38, 17, palette.sun)}
    ${drawWave(50, 100, palette.sky)}
    ${drawWave(58, 5, palette.white)}
  </svg>`;

const CERTIFICATE_ILLUSTRATION = `
  <svg class="illustration" viewBox="0 0 360 76">
    ${drawCircle(312, 33, 19, palette.sun)}
    ${drawWave(38, 105, palette.sky)}
    ${drawWave(46, 30, palette.swell)}
    ${drawWave(54, 170, palette.tide)}
  </svg>`;

export function renderWorksheet({ title, pages }: SheetContent): string {
  const sections = pages.map(
    (blocks, index) => `
      <section>
        ${index === 0 ? `<header>${WORKSHEET_ILLUSTRATION}<h1>${title}</h1></header>` : ''}
        <main>${blocks.join('')}</main>
        <footer>${LOGO}${title} · ${index + 1}/${pages.length}</footer>
      </section>`,
  );
  return sections.join('');
}

export function renderCertificate({ title, pages }: SheetContent, localize: Localize): string {
  const disclaimer = localize(
    'A personal record, filled in by its holder. It is not a qualification and carries no accreditation.',
    'Bản ghi nhận cá nhân, do người rèn luyện tự điền. Đây không phải văn bằng hay chứng chỉ được kiểm định.',
  );
  return `
    <section>
      ${CERTIFICATE_ILLUSTRATION}
      ${LOGO}<h1>${title}</h1>
      <main>${pages.flat().join('')}</main>
      <footer>${disclaimer}</footer>
    </section>`;
}
