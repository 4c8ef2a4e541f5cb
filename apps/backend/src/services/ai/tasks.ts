import type { Language } from '@desktide/shared/content/languages';
import {
  AI_CONTEXT_DAYS,
  type ChatReply,
  chatReply,
  type ChatRequest,
  type DocumentReply,
  documentReply,
  type DocumentRequest,
  type Finding,
  finding,
  type InsightsReply,
  insightsReply,
  type InsightsRequest,
  type StepsReply,
  stepsReply,
  type StepsRequest,
} from '@desktide/shared/schemas/ai';
import { z } from 'zod/v3';
import type { ContextEntry } from '../../core/ai';
import type { Context } from '../../core/context';
import { ask } from './ask';
import { recentEntries, skillsOf } from './journal';

const LOG_FIRST: Record<Language, string> = {
  vi: `Bạn chưa có ghi chép nào trong ${AI_CONTEXT_DAYS} ngày qua. Hãy ghi lại một ngày làm việc trước, rồi quay lại đây nhé.`,
  en: `You have no entries from the last ${AI_CONTEXT_DAYS} days. Log a check-in or a reflection first, then come back.`,
};

// A model may cite an id that is not even a uuid. That costs it the citation, and not the whole reply.
const citations = z.array(z.string());
const findings = z.array(finding.extend({ entryIds: citations }));
const chatDraft = chatReply.extend({ sourceEntryIds: citations });
const insightsDraft = insightsReply.omit({ sourceEntryIds: true }).extend({
  situations: findings,
  emotions: findings,
});

/** Those of the cited ids that the model was really given, once each and newest first. */
function citedAmong(entries: ContextEntry[], ids: string[]): string[] {
  const cited = new Set(ids);
  return entries.map(({ id }) => id).filter((id) => cited.has(id));
}

/** Leaves out a finding that no entry supports. */
function grounded(entries: ContextEntry[], found: Finding[]): Finding[] {
  return found
    .map((one) => ({ ...one, entryIds: citedAmong(entries, one.entryIds) }))
    .filter(({ entryIds }) => entryIds.length > 0);
}

export async function answerQuestion(
  context: Context,
  userId: string,
  { language, ...asked }: ChatRequest,
): Promise<ChatReply> {
  const entries = await recentEntries(context, userId, asked.today);
  if (entries.length === 0) return { text: LOG_FIRST[language], sourceEntryIds: [] };

  const draft = await ask(
    context,
    userId,
    { task: 'chat', language, data: { ...asked, entries } },
    chatDraft,
  );
  return { text: draft.text, sourceEntryIds: citedAmong(entries, draft.sourceEntryIds) };
}

export async function findStruggles(
  context: Context,
  userId: string,
  { language, today }: InsightsRequest,
): Promise<InsightsReply> {
  const entries = await recentEntries(context, userId, today);
  if (entries.length === 0) {
    return { situations: [], emotions: [], struggle: LOG_FIRST[language], actions: [], sourceEntryIds: [] };
  }

  const draft = await ask(
    context,
    userId,
    { task: 'insights', language, data: { today, entries } },
    insightsDraft,
  );
  const cited = [...draft.situations, ...draft.emotions].flatMap(({ entryIds }) => entryIds);
  return {
    ...draft,
    situations: grounded(entries, draft.situations),
    emotions: grounded(entries, draft.emotions),
    sourceEntryIds: citedAmong(entries, cited),
  };
}

export function suggestSteps(
  context: Context,
  userId: string,
  { language, topicName }: StepsRequest,
): Promise<StepsReply> {
  return ask(context, userId, { task: 'steps', language, data: { topicName } }, stepsReply);
}

export async function readDocument(
  context: Context,
  userId: string,
  { language, ...document }: DocumentRequest,
): Promise<DocumentReply> {
  const skills = await skillsOf(context, userId);
  return ask(context, userId, { task: 'document', language, data: { ...document, skills } }, documentReply);
}
