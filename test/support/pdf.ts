import { readFileSync } from 'node:fs';

/** Reads a file of test/data/pdf. */
export function readPdfSample(fileName: string) {
  return readFileSync(new URL(`../data/pdf/${fileName}`, import.meta.url));
}

/** Builds a PDF from each page's lines of ASCII text. A page with no lines has no text layer. */
export function buildPdf(pages: string[][]) {
  const firstPageId = 4;
  const pageReferences = pages.map((_, index) => `${firstPageId + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] /MediaBox [0 0 595 842] >>`,
    '<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>',
    ...pages.flatMap((lines, index) => {
      const content = `BT /F1 10 Tf 14 TL 40 800 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /Resources 3 0 R /Contents ${firstPageId + 2 * index + 1} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}
