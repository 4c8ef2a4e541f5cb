import { type Refusal, refusalOf } from '@desktide/shared/schemas/records';
import { type SyncRecord, syncRecord, type SyncReply } from '@desktide/shared/schemas/sync';

/** A pushed record that is fit to store, with its JSON. */
export type Version = SyncRecord & { json: string; byteCount: number };

/** How JSON writes NUL and a lone surrogate. An escaped backslash is matched so as to be stepped over. */
const ESCAPES = /\\(?:\\|u0000|ud[89a-f]..)/g;
const MENDED: Record<string, string> = { '\\\\': '\\\\', '\\u0000': '' };

/** jsonb takes neither NUL nor half a surrogate pair, and would fail the whole batch on every retry. */
function mend(record: SyncRecord): Version {
  const sent = JSON.stringify(record);
  const json = sent.replace(ESCAPES, (escape) => MENDED[escape] ?? '\ufffd');
  return { ...(json === sent ? record : JSON.parse(json)), json, byteCount: Buffer.byteLength(json) };
}

function judge(candidate: unknown): Version | Refusal {
  const record = syncRecord.safeParse(candidate).data;
  if (!record) return 'invalid_record';
  const version = mend(record);
  return (version.body && refusalOf(version.type, version.body, version.byteCount)) ?? version;
}

/** Parts a push into records to store, one version of each, and records that are refused. */
export function screen(pushed: { id: string }[]): { accepted: Version[]; rejected: SyncReply['rejected'] } {
  const latest = new Map<string, Version>();
  const rejected: SyncReply['rejected'] = [];
  for (const candidate of pushed) {
    const verdict = judge(candidate);
    if (typeof verdict === 'string') rejected.push({ id: candidate.id, code: verdict });
    else if (verdict.updatedAt > (latest.get(verdict.id)?.updatedAt ?? -1)) latest.set(verdict.id, verdict);
  }
  return { accepted: [...latest.values()], rejected };
}
