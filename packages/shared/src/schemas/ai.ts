import { z } from 'zod/v3';
import { day, id, language, requiredText } from './fields';
import { TEXT_LIMITS } from './limits';

export const AI_CONTEXT_DAYS = 90;
export const AI_STEPS = 8;
export const CHAT_HISTORY_TURNS = 10;

/** How long the server waits for the model. The app must wait a little longer. */
export const AI_TIMEOUT_SECONDS = 30;

const aiText = requiredText(TEXT_LIMITS.aiText);
const steps = z.array(requiredText(TEXT_LIMITS.stepText)).min(1).max(AI_STEPS);

/** `POST /ai/insights`. `today` is the device's date, from which the days of context are counted. */
export const insightsRequest = z.object({ language, today: day });

/** A situation or an emotion that recurs, and the entries that show it. */
export const finding = z.object({
  name: requiredText(TEXT_LIMITS.title),
  detail: aiText,
  entryIds: z.array(id),
});

/** Its name and steps fit a topic as they are. */
const action = z.object({ name: requiredText(TEXT_LIMITS.topicName), reason: aiText, steps });

/** With no entries, every list is empty and `struggle` asks the user to log first. */
export const insightsReply = z.object({
  situations: z.array(finding),
  emotions: z.array(finding),
  struggle: aiText,
  actions: z.array(action),
  sourceEntryIds: z.array(id),
});

/** `POST /ai/chat`. `history` holds the turns before this question, oldest first. */
export const chatRequest = insightsRequest.extend({
  question: requiredText(TEXT_LIMITS.chatQuestion),
  history: z.array(z.object({ role: z.enum(['user', 'assistant']), text: aiText })).max(CHAT_HISTORY_TURNS),
});

export const chatReply = z.object({ text: aiText, sourceEntryIds: z.array(id) });

/** `POST /ai/steps` */
export const stepsRequest = z.object({ language, topicName: requiredText(TEXT_LIMITS.topicName) });

export const stepsReply = z.object({ steps });

/** `POST /ai/document`. The server adds the user's synced skills. */
export const documentRequest = z.object({
  language,
  kind: z.enum(['jd', 'cv']),
  maskedText: requiredText(TEXT_LIMITS.document),
});

export const documentReply = z.object({
  summary: aiText,
  fit: aiText,
  talkingPoints: z.array(aiText).min(1),
});

export type InsightsRequest = z.infer<typeof insightsRequest>;
export type InsightsReply = z.infer<typeof insightsReply>;
export type Finding = z.infer<typeof finding>;
export type Action = z.infer<typeof action>;
export type ChatRequest = z.infer<typeof chatRequest>;
export type ChatReply = z.infer<typeof chatReply>;
export type StepsRequest = z.infer<typeof stepsRequest>;
export type StepsReply = z.infer<typeof stepsReply>;
export type DocumentRequest = z.infer<typeof documentRequest>;
export type DocumentReply = z.infer<typeof documentReply>;
