import type { Language } from '@desktide/shared/content/languages';
import type { ChatRequest, DocumentRequest } from '@desktide/shared/schemas/ai';
import type { Body, Entry } from '@desktide/shared/schemas/records';

/** An entry as a model sees it, with its empty fields left out. */
export type ContextEntry = Pick<Entry, 'id' | 'kind' | 'occurredOn'> & Partial<Entry>;

/** Each task, and the user's data for it. */
export type AiTask =
  | {
      task: 'chat';
      data: Pick<ChatRequest, 'question' | 'history'> & { today: string; entries: ContextEntry[] };
    }
  | { task: 'insights'; data: { today: string; entries: ContextEntry[] } }
  | { task: 'steps'; data: { topicName: string } }
  | { task: 'document'; data: Pick<DocumentRequest, 'kind' | 'maskedText'> & { skills: Body<'skill'>[] } };

export type AiRequest = AiTask & {
  language: Language;
  /** Holds nothing that a user wrote. Send it as the system message, and `data` apart from it. */
  instructions: string;
  /** The JSON Schema of the reply. */
  replySchema: object;
};

export interface AiModel {
  /** Returns the model's reply, parsed from JSON. The caller checks it. */
  complete(request: AiRequest, signal: AbortSignal): Promise<unknown>;
  /** Milliseconds to wait for a reply, where that is less than the app waits. */
  timeout?: number;
}
