import './polyfills';
import type { PdfResult } from '@desktide/shared/rules/documentFile';
import { isBlank, oneLine } from '@desktide/shared/rules/text';
import { MAX_DOCUMENT_CODE_UNITS } from '@desktide/shared/schemas/limits';
// The main entry of unpdf loads PDF.js as a second chunk, which `expo export` renames for a WebView
// without updating the import. This entry keeps the DOM component in one file.
import { getDocument, PasswordException, VerbosityLevel } from 'unpdf/pdfjs';
import type { PDFDocumentProxy, PDFPageProxy } from 'unpdf/pdfjs';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextItem = Extract<TextContent['items'][number], { str: string }>;

/** Reads the stream by hand because `getTextContent` iterates it with `for await`, which fails in WebKit. */
async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  const items: TextItem[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items.filter((item) => 'str' in item));
  }
  return items;
}

function joinTextItems(items: TextItem[]): string {
  return items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
}

function findLargestText(items: TextItem[]): string {
  const maxHeight = items.reduce((max, { height }) => Math.max(max, Math.round(height)), 0);
  // Spaces are separate items of height 0, and they mark the word boundaries.
  const largestItems = items.filter(({ str, height }) => isBlank(str) || Math.round(height) === maxHeight);
  return oneLine(joinTextItems(largestItems));
}

async function readPages(pdf: PDFDocumentProxy): Promise<PdfResult> {
  const pageTexts: string[] = [];
  let largestText = '';
  let totalLength = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const items = await readTextItems(await pdf.getPage(pageNumber));
    const pageText = joinTextItems(items);
    totalLength += pageText.length;
    if (totalLength > MAX_DOCUMENT_CODE_UNITS) return { refusal: 'file_too_long' };
    if (pageNumber === 1) largestText = findLargestText(items);
    pageTexts.push(pageText);
  }
  return { pageTexts, largestText };
}

/** Needs a browser or a WebView: PDF.js does not run on Hermes. It makes no network request. */
export async function extractPdfText(base64: string): Promise<PdfResult> {
  // PDF.js quotes parts of the file in its warnings, so they are turned off.
  const loadingTask = getDocument({ data: atob(base64), verbosity: VerbosityLevel.ERRORS });
  try {
    return await readPages(await loadingTask.promise);
  } catch (error) {
    return { refusal: error instanceof PasswordException ? 'pdf_locked' : 'pdf_broken' };
  } finally {
    await loadingTask.destroy();
  }
}
