import type { AiModel, ContextEntry } from '@desktide/backend/core/ai';
import { isTag, TAG_FAMILIES } from '@desktide/shared/content/tags';
import { REPLIES } from './replies';

const cite = (entries: ContextEntry[]) => entries.slice(0, 5).map(({ id }) => id);

const MOODS = { low: [1, 2], even: [3], high: [4, 5] };

/** Stands in for a model. Its words are fixed, and it cites entries from the context that it was given. */
export const aiStandIn: AiModel = {
  async complete({ task, data, language }) {
    const replies = REPLIES[language];
    switch (task) {
      case 'chat': {
        const hardestFirst = [...data.entries].sort((a, b) => (a.mood ?? 3) - (b.mood ?? 3));
        return { text: replies.chat, sourceEntryIds: cite(hardestFirst) };
      }
      case 'insights':
        return {
          situations: (['workload', 'people', 'self'] as const).map((family) => ({
            ...replies[family],
            entryIds: cite(
              data.entries.filter(({ tags }) =>
                tags?.some((tag) => isTag(tag) && TAG_FAMILIES[tag] === family),
              ),
            ),
          })),
          emotions: (['low', 'even', 'high'] as const).map((level) => ({
            ...replies[level],
            entryIds: cite(data.entries.filter(({ mood }) => mood && MOODS[level].includes(mood))),
          })),
          struggle: replies.struggle,
          actions: replies.actions,
        };
      case 'steps':
        return { steps: replies.steps };
      case 'document': {
        const strongest = data.skills.slice(0, 3).map(({ name }) => name);
        const fit = strongest.length > 0 ? replies.fit(strongest.join(', ')) : replies.noSkills;
        return { summary: replies[data.kind], fit, talkingPoints: replies.talkingPoints };
      }
    }
  },
};
