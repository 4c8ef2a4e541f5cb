import { MAX_DOCUMENT_CODE_UNITS, TEXT_LIMITS } from '../schemas/limits';
import { fitsLimit, isBlank, paragraphs } from './text';

export type FileRefusal =
  | 'file_too_large'
  | 'file_too_long'
  | 'file_empty'
  | 'file_word'
  | 'file_not_utf8'
  | 'file_unsupported'
  | 'file_unreadable'
  | 'pdf_scanned'
  | 'pdf_locked'
  | 'pdf_broken'
  | 'pdf_timeout';

export interface DocumentContent {
  text: string;
  /** The largest text on a PDF's first page, which the masker takes as a hint. */
  likelyName: string | null;
  /** The 1-based numbers of PDF pages that have no text layer, and so are missing from `text`. */
  unreadPageNumbers: number[];
}

export type FileResult = DocumentContent | { refusal: FileRefusal };

/** The output of PDF extraction. It crosses the WebView bridge, so it must be serializable as JSON. */
export type PdfResult = { pageTexts: string[]; largestText: string } | { refusal: FileRefusal };

const WORD_EXTENSION = /\.(doc[xm]?|dotx?|odt|rtf|pages)$/i;
/** Word 97-2003, RTF, and a ZIP archive that starts with the Office Open XML manifest. */
const WORD_SIGNATURE = /^(\xD0\xCF.\xE0|\{\\rtf|PK.{28}\[Content_Types\])/s;
const SIGNATURE_BYTES = 64;

/** Scanner apps stamp each page image with a line of real text, which is shorter than this. */
const MIN_PAGE_LENGTH = 40;

/** Unifies line ends and accent encoding, and removes control characters, which a preview cannot show. */
export function normalizeDocumentText(text: string): string {
  const printable = text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?![\t\n])[\p{Cc}\ufeff]/gu, '');
  return paragraphs(printable).normalize('NFC');
}

/** Checks the signature as well as the extension, because downloaded files are often misnamed. */
export function detectFileFormat(fileName: string, bytes: Uint8Array): 'pdf' | 'word' | 'text' {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  if (signature.startsWith('%PDF-')) return 'pdf';
  if (WORD_SIGNATURE.test(signature) || WORD_EXTENSION.test(fileName)) return 'word';
  return /\.pdf$/i.test(fileName) ? 'pdf' : 'text';
}

/** Returns null unless `bytes` are UTF-8 text. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // ASCII saved as UTF-16 without a byte order mark is valid UTF-8, but every other byte is NUL.
    return /\0[^\0]\0/.test(text) ? null : text;
  } catch {
    return null;
  }
}

function validateContent(content: DocumentContent): FileResult {
  const text = normalizeDocumentText(content.text);
  if (text === '') return { refusal: 'file_empty' };
  return fitsLimit(text, TEXT_LIMITS.document) ? { ...content, text } : { refusal: 'file_too_long' };
}

export function parseTextFile(fileName: string, bytes: Uint8Array): FileResult {
  const text = decodeUtf8(bytes);
  if (text === null) return { refusal: /\.(txt|md)$/i.test(fileName) ? 'file_not_utf8' : 'file_unsupported' };
  if (text.length > MAX_DOCUMENT_CODE_UNITS) return { refusal: 'file_too_long' };
  return validateContent({ text, likelyName: null, unreadPageNumbers: [] });
}

export function parsePdfResult(pdf: PdfResult): FileResult {
  if ('refusal' in pdf) return pdf;
  const pageTexts = pdf.pageTexts.map(normalizeDocumentText);
  if (pageTexts.every((text) => text.length < MIN_PAGE_LENGTH)) return { refusal: 'pdf_scanned' };
  return validateContent({
    text: pageTexts.filter((text) => !isBlank(text)).join('\n\n'),
    likelyName: pdf.largestText,
    unreadPageNumbers: pageTexts.flatMap((text, index) => (isBlank(text) ? [index + 1] : [])),
  });
}
