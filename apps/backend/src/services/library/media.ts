import { createReadStream } from 'node:fs';
import { realpath, stat } from 'node:fs/promises';
import { extname, relative, resolve, sep } from 'node:path';
import { text } from 'node:stream/consumers';
import type { LibraryType } from '@desktide/shared/schemas/library';
import { parseFile } from 'music-metadata';
import type { MediaFile } from '../../models/libraryItems';

const PDF_MIME_TYPE = 'application/pdf';
const PDF_TRAILER_BYTES = 1024;

/** By item type and file extension: the formats that iOS, Android and browsers all support. */
const MIME_TYPES: Record<LibraryType, Record<string, string>> = {
  audio: { '.m4a': 'audio/mp4', '.mp3': 'audio/mpeg' },
  video: { '.mp4': 'video/mp4' },
  document: { '.pdf': PDF_MIME_TYPE },
  certificate: { '.pdf': PDF_MIME_TYPE },
};

async function isCompletePdf(path: string, byteCount: number): Promise<boolean> {
  const header = await text(createReadStream(path, { end: 4 }));
  const trailer = await text(createReadStream(path, { start: Math.max(0, byteCount - PDF_TRAILER_BYTES) }));
  return header === '%PDF-' && trailer.includes('%%EOF');
}

/** Reads the size and duration of the file at `path`, or throws an error that names `path` and the cause. */
export async function inspectMedia(
  contentDirectory: string,
  type: LibraryType,
  path: string,
): Promise<MediaFile> {
  function rejectFile(reason: string): never {
    throw new Error(`${path} ${reason}.`);
  }

  // Symbolic links are resolved first, so that none can point outside the content directory.
  const root = await realpath(contentDirectory);
  const realPath = await realpath(resolve(root, path)).catch(() => rejectFile('does not exist'));
  if (!realPath.startsWith(root + sep)) rejectFile('is outside the content directory');

  const mimeType = MIME_TYPES[type][extname(realPath).toLowerCase()];
  if (!mimeType) rejectFile(`must end in ${Object.keys(MIME_TYPES[type]).join(' or ')}`);

  const file = { path: relative(root, realPath), mimeType, bytes: (await stat(realPath)).size };
  if (mimeType === PDF_MIME_TYPE) {
    if (!(await isCompletePdf(realPath, file.bytes))) rejectFile('is truncated or is not a PDF');
    return { ...file, durationSec: null };
  }

  const { format } = await parseFile(realPath, { duration: true, skipCovers: true }).catch((error: Error) =>
    rejectFile(`cannot be parsed (${error.message})`),
  );
  if (!format.duration) rejectFile('has no audio stream to read the duration from');
  return { ...file, durationSec: Math.round(format.duration) };
}
