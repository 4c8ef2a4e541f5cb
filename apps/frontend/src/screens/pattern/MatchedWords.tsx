import type { Tag } from '@desktide/shared/content/tags';
import { passagesOf } from '@desktide/shared/rules/entryTags';
import type { Entry } from '@desktide/shared/schemas/records';
import type { ReactNode } from 'react';
import { MarkedText } from '../../components/MarkedText';
import { useTagTint } from '../../components/tags';

/** The part of an entry that earned the tag, with those words marked. */
export function MatchedWords({ entry, tag }: { entry: Entry; tag: Tag }): ReactNode {
  const passage = passagesOf(entry).find((found) => found.tag === tag);
  const unmarked = { text: entry.note ?? entry.moment ?? '', spans: [] };
  return <MarkedText passage={passage ?? unmarked} tint={useTagTint(tag)} />;
}
