import { randomUUID } from 'node:crypto';
import { addDays, dayOf } from '@desktide/shared/rules/days';
import { sampleJournal } from '../../../../dev/samples';
import { putLocal } from '../../src/db/local';
import { putVersions } from '../../src/db/rows';

/** Fixed, because the order of the sample entries depends on the weekday. */
export const NOW = new Date('2027-01-08T18:00:00').getTime();

const journal = sampleJournal('en', dayOf(NOW));
const entryIds = [journal.find(({ type }) => type === 'entry').id];
const PARAGRAPH = 'Late requests came up in most weeks, and your mood was lower on the days that had one.';

function buildRecord(type, body) {
  return { id: randomUUID(), type, updatedAt: NOW, body };
}

function buildLibraryItem(type, title) {
  return {
    id: type,
    type,
    titleVi: title,
    titleEn: title,
    descriptionVi: PARAGRAPH,
    descriptionEn: PARAGRAPH,
    cover: 'lotus',
    url: `/library/${type}`,
    perLanguage: false,
    durationSec: type === 'document' ? null : 240,
    premium: false,
    localPath: null,
  };
}

const RECORDS = [
  ...journal,
  buildRecord('chatMessage', {
    role: 'user',
    text: 'What drains me?',
    sourceEntryIds: [],
    createdAt: NOW - 1,
  }),
  buildRecord('chatMessage', {
    role: 'assistant',
    text: PARAGRAPH,
    sourceEntryIds: entryIds,
    createdAt: NOW,
  }),
  buildRecord('docAnalysis', {
    kind: 'jd',
    maskedText: 'Write to [NAME].',
    result: { summary: PARAGRAPH, fit: PARAGRAPH, talkingPoints: [PARAGRAPH] },
    createdAt: NOW,
  }),
];

const LOCAL_VALUES = {
  plan: { premiumUntil: Date.parse(addDays(dayOf(NOW), 30)), productId: 'monthly' },
  library: [
    buildLibraryItem('video', 'Saying no'),
    buildLibraryItem('document', 'Weekly review'),
    buildLibraryItem('audio', 'Evening pond'),
  ],
  stuckAnalysis: {
    situations: [{ name: 'Late requests', detail: PARAGRAPH, entryIds }],
    emotions: [],
    struggle: PARAGRAPH,
    actions: [{ name: 'Agree on a cut-off', reason: PARAGRAPH, steps: [PARAGRAPH] }],
    sourceEntryIds: entryIds,
    createdAt: NOW,
  },
};

/** Stores a Premium account with content for every screen, as if it had synced before going offline. */
export async function seedAccount(sql) {
  await putVersions(sql, RECORDS, 'synced');
  for (const [key, value] of Object.entries(LOCAL_VALUES)) await putLocal(sql, key, value);
}
