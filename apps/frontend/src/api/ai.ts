import {
  AI_TIMEOUT_SECONDS,
  chatReply,
  documentReply,
  insightsReply,
  stepsReply,
  type ChatReply,
  type ChatRequest,
  type DocumentReply,
  type DocumentRequest,
  type InsightsReply,
  type InsightsRequest,
  type StepsReply,
  type StepsRequest,
} from '@desktide/shared/schemas/ai';
import type { ZodType } from 'zod/v3';
import { Failure } from '../platform/failure';
import { parseReply, type Api } from './client';

/** Exceeds the server's model timeout, so that the server's own error normally arrives first. */
const TIMEOUT_MS = (AI_TIMEOUT_SECONDS + 10) * 1000;

/** Replaces the client's default timeout, which is shorter and is reported as `offline`. */
async function postAiRequest<Reply>(
  api: Api,
  url: string,
  data: object,
  schema: ZodType<Reply>,
): Promise<Reply> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    return parseReply(
      schema,
      await api({ method: 'POST', url, data, timeout: 0, signal: controller.signal }),
    );
  } catch (error) {
    throw controller.signal.aborted ? new Failure('ai_timeout') : error;
  } finally {
    clearTimeout(timer);
  }
}

export function postChat(api: Api, request: ChatRequest): Promise<ChatReply> {
  return postAiRequest(api, '/ai/chat', request, chatReply);
}

export function postInsights(api: Api, request: InsightsRequest): Promise<InsightsReply> {
  return postAiRequest(api, '/ai/insights', request, insightsReply);
}

export function postSteps(api: Api, request: StepsRequest): Promise<StepsReply> {
  return postAiRequest(api, '/ai/steps', request, stepsReply);
}

export function postDocument(api: Api, request: DocumentRequest): Promise<DocumentReply> {
  return postAiRequest(api, '/ai/document', request, documentReply);
}
