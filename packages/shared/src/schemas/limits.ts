/** Longest text of each field, in characters as the reader counts them. */
export const TEXT_LIMITS = {
  note: 140,
  title: 80,
  moment: 1000,
  valueNote: 1000,
  takeaway: 200,
  followUpNote: 200,
  topicName: 60,
  stepText: 160,
  milestoneTitle: 80,
  milestoneNote: 1000,
  skillName: 40,
  chatQuestion: 1000,
  aiText: 4000,
  document: 15_000,
} as const;

/** Largest body of one record, as JSON in UTF-8. */
export const RECORD_BYTES = 128 * 1024;

/** Most that one sync request or reply carries. */
export const BATCH_RECORDS = 500;
export const BATCH_BYTES = 1024 * 1024;

/** Largest file that the JD/CV reader opens. */
export const MAX_DOCUMENT_FILE_BYTES = 5 * 1024 * 1024;

/** A document of more UTF-16 code units cannot fit a record, so it is refused before any further work. */
export const MAX_DOCUMENT_CODE_UNITS = RECORD_BYTES;
