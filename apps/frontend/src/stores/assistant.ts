import { dayOf } from '@desktide/shared/rules/days';
import { oneLine, paragraphs } from '@desktide/shared/rules/text';
import { CHAT_HISTORY_TURNS } from '@desktide/shared/schemas/ai';
import { BATCH_RECORDS } from '@desktide/shared/schemas/limits';
import type { Body, Entry, Item } from '@desktide/shared/schemas/records';
import { postChat, postSteps } from '../api/ai';
import type { Write } from '../db/records';
import { placeholders } from '../db/rows';
import type { Base, Query } from './base';

export type ChatMessage = Item<'chatMessage'>;

export interface ChatPage {
  /** Oldest first. */
  messages: ChatMessage[];
  hasEarlier: boolean;
}

export interface Assistant {
  /** The latest `limit` messages. */
  queryMessages(limit: number): Query<ChatPage>;
  /** Newest first. Omits entries that have been deleted. */
  querySourceEntries(entryIds: string[]): Query<Entry[]>;
  /** Stores the question together with its answer, so a failed request stores nothing. */
  askQuestion(text: string): Promise<void>;
  clearHistory(): Promise<void>;
  suggestSteps(topicName: string): Promise<string[]>;
}

export function createAssistant({ services, appearance, records, api }: Base): Assistant {
  const { now, newId } = services;

  async function readMessages(limit: number): Promise<ChatPage> {
    const newestFirst = await records.list('chatMessage', { limit: limit + 1 });
    return { messages: newestFirst.slice(0, limit).reverse(), hasEarlier: newestFirst.length > limit };
  }

  function buildWrite(id: string, body: Body<'chatMessage'> | null): Write {
    return { type: 'chatMessage', id, body };
  }

  return {
    queryMessages: (limit) => ({
      key: `chat messages ${limit}`,
      subjects: ['chatMessage'],
      read: () => readMessages(limit),
    }),
    querySourceEntries: (entryIds) => ({
      key: `source entries ${entryIds.join()}`,
      subjects: ['entry'],
      read: () => records.list('entry', { where: `id IN (${placeholders(entryIds)})`, params: entryIds }),
    }),
    async askQuestion(text) {
      const question = paragraphs(text);
      const { messages } = await readMessages(CHAT_HISTORY_TURNS);
      const reply = await postChat(api, {
        language: appearance.state.getState().language,
        today: dayOf(now()),
        question,
        history: messages.map(({ role, text }) => ({ role, text })),
      });
      // Messages sort by `createdAt`, so it must increase even if another device's clock is ahead.
      const createdAt = Math.max(now(), (messages.at(-1)?.createdAt ?? 0) + 1);
      await records.write(
        buildWrite(newId(), { role: 'user', text: question, sourceEntryIds: [], createdAt }),
        buildWrite(newId(), { role: 'assistant', ...reply, createdAt: createdAt + 1 }),
      );
    },
    async clearHistory() {
      const deletions = (await records.list('chatMessage')).map(({ id }) => buildWrite(id, null));
      for (let offset = 0; offset < deletions.length; offset += BATCH_RECORDS) {
        await records.write(...deletions.slice(offset, offset + BATCH_RECORDS));
      }
    },
    async suggestSteps(topicName) {
      const { language } = appearance.state.getState();
      return (await postSteps(api, { language, topicName: oneLine(topicName) })).steps;
    },
  };
}
