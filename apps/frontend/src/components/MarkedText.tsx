import { excerpt, type Marked } from '@desktide/shared/rules/excerpt';
import { Fragment, type ReactNode } from 'react';
import type { Tint } from '../theme/colors';
import { Text } from './Text';

/** The part of a passage around its marked words. */
export function MarkedText({ passage, tint }: { passage: Marked; tint: Tint }): ReactNode {
  const { text, spans } = excerpt(passage);
  if (text === '') return null;
  return (
    <Text size="small" quiet>
      {spans.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Text size="small" strong color={tint.ink} style={{ backgroundColor: tint.ground }}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </Text>
  );
}
