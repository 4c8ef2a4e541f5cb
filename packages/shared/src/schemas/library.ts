import { z } from 'zod/v3';

export const LIBRARY_TYPES = ['video', 'document', 'certificate', 'audio'] as const;

export type LibraryType = (typeof LIBRARY_TYPES)[number];

/** An id that matches needs no escaping in a URL or a file name. */
export const LIBRARY_ID_PATTERN = /^[a-z0-9-]{1,64}$/;

const libraryItem = z.object({
  id: z.string().regex(LIBRARY_ID_PATTERN),
  type: z.enum(LIBRARY_TYPES),
  titleVi: z.string(),
  titleEn: z.string(),
  descriptionVi: z.string(),
  descriptionEn: z.string(),
  /** Not an enum, so that an item with a cover that this app cannot draw is still listed. */
  cover: z.string().nullable(),
  /** The file's path on the server. A Premium file opens only at a signed `fileAddress`. */
  url: z.string(),
  /** Whether each language has a file of its own. A track without words has one for both. */
  perLanguage: z.boolean(),
  durationSec: z.number().int().safe().nullable(),
  premium: z.boolean(),
  /** Null as the server lists it: only a device knows where it keeps a download. */
  localPath: z.string().nullable(),
});

export type LibraryItem = z.infer<typeof libraryItem>;

/** The reply of `GET /library`, in the catalogue's order. */
export const libraryList = z.object({ items: z.array(libraryItem) });

export type LibraryList = z.infer<typeof libraryList>;

/** The reply of `GET /library/:id/address?language=vi|en`. */
export const fileAddress = z.object({
  /** A path and query to append to the server's address. It needs no bearer header. */
  url: z.string(),
  /** Counted from the reply, because a device's clock may be wrong. It outlasts the playing time. */
  expiresInSec: z.number().int().safe(),
  /** A plain name with its extension, for the download and the share sheet. */
  fileName: z.string(),
  mimeType: z.string(),
  bytes: z.number().int().safe(),
});

export type FileAddress = z.infer<typeof fileAddress>;
