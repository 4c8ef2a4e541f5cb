import { refusalOf } from '@desktide/shared/schemas/records';
import { type SyncRecord, syncRecord, type SyncReply } from '@desktide/shared/schemas/sync';

/** How JSON writes NUL and a lone surrogate. An escaped backslash is matched so as to be stepped over. */
const ESCAPES = /\\(?:\\|u0000|ud[89a-f]..)/g;
const MENDED: Record<string, string> = { '\\\\': '\\\\', '\\u0000': '' };

/** jsonb takes neither NUL nor half a surrogate pair, and would fail the whole batch on every retry. */
function mend(record: unknown): unknown {
  const json = JSON.stringify(record);
  return json.includes('\\u')
    ? JSON.parse(json.replace(ESCAPES, (escape) => MENDED[escape] ?? '\ufffd'))
    : record;
}

/** Parts a push into records to store, one version of each, and records that are refused. */
export function screen(pushed: { id: string }[]): {
  accepted: SyncRecord[];
  rejected: SyncReply['rejected'];
} {
  const latest = new Map<string, SyncRecord>();
  const rejected: SyncReply['rejected'] = [];
  for (const candidate of pushed) {
    const record = syncRecord.safeParse(mend(candidate)).data;
    const refusal = record?.body && refusalOf(record.type, record.body);
    if (!record || refusal) rejected.push({ id: candidate.id, code: refusal ?? 'invalid_record' });
    else if (record.updatedAt > (latest.get(record.id)?.updatedAt ?? -1)) latest.set(record.id, record);
  }
  return { accepted: [...latest.values()], rejected };
}
