import {
  detectFileFormat,
  parsePdfResult,
  parseTextFile,
  type DocumentContent,
  type FileResult,
  type PdfResult,
} from '@desktide/shared/rules/documentFile';
import { MAX_DOCUMENT_FILE_BYTES } from '@desktide/shared/schemas/limits';
import type { DocumentPicker, PickedFile } from '../platform/documentPicker';
import { Failure } from '../platform/failure';

export type ExtractPdf = (base64: string) => Promise<PdfResult>;

export interface ImportedDocument extends DocumentContent {
  fileName: string;
}

/** Includes Word types, so that picking one shows the `file_word` message on how to convert it. */
const MIME_TYPES = [
  'application/pdf',
  'text/plain',
  'text/markdown',
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

/** Reads `file` into memory and releases it, so that no copy is on disk while a PDF is being parsed. */
async function consumeFile(file: PickedFile): Promise<FileResult | { pdfBase64: string }> {
  try {
    if (file.byteCount > MAX_DOCUMENT_FILE_BYTES) return { refusal: 'file_too_large' };
    const bytes = await file.readBytes();
    switch (detectFileFormat(file.name, bytes)) {
      case 'word':
        return { refusal: 'file_word' };
      case 'pdf':
        return { pdfBase64: await file.readBase64() };
      case 'text':
        return parseTextFile(file.name, bytes);
    }
  } catch {
    return { refusal: 'file_unreadable' };
  } finally {
    file.release();
  }
}

/** Resolves with the picked file's text, or null if the user cancels. A refused file is a `Failure`. */
export async function importDocument(
  picker: DocumentPicker,
  extractPdf: ExtractPdf,
): Promise<ImportedDocument | null> {
  const file = await picker.pickFile(MIME_TYPES);
  if (!file) return null;
  const contents = await consumeFile(file);
  const result = 'pdfBase64' in contents ? parsePdfResult(await extractPdf(contents.pdfBase64)) : contents;
  if ('refusal' in result) throw new Failure(result.refusal);
  return { ...result, fileName: file.name };
}
