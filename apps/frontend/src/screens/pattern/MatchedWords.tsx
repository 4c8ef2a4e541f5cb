import type { Tag } from '@desktide/shared/content/tags';
import { passagesOf } from '@desktide/shared/rules/entryTags';
import { excerpt } from '@desktide/shared/rules/excerpt';
import type { Entry } from '@desktide/shared/schemas/records';
import { Fragment, type ReactNode } from 'react';
import { useTagTint } from '../../components/tags';
import { Text } from '../../components/Text';

/** The part of an entry that earned the tag, with those words marked. */
export function MatchedWords({ entry, tag }: { entry: Entry; tag: Tag }): ReactNode {
  const { ink, ground } = useTagTint(tag);
  const passage = passagesOf(entry).find((found) => found.tag === tag);
  const { text, spans } = excerpt(passage ?? { text: entry.note ?? entry.moment ?? '', spans: [] });
  if (text === '') return null;
  return (
    <Text size="small" quiet>
      {spans.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Text size="small" strong color={ink} style={{ backgroundColor: ground }}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </Text>
  );
}
