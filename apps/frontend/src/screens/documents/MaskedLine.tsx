import { splitIntoTokens, type Segment } from '@desktide/shared/rules/maskPreview';
import { memo, type ReactNode } from 'react';
import { Text, TextSpan } from '../../components/Text';
import { themedStyles } from '../../theme';
import { typeStyle } from '../../theme/typography';
import { MaskLabel } from './MaskLabel';

interface Props {
  segments: Segment[];
  onToggleWord(word: string): void;
}

/** Extra line height, which makes each word a larger touch target. */
const EXTRA_LEADING = 9;

function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.onToggleWord === next.onToggleWord &&
    JSON.stringify(previous.segments) === JSON.stringify(next.segments)
  );
}

/** One row of the preview. It is memoized by content, so masking a word renders only the rows that hold it. */
export const MaskedLine = memo(function MaskedLine({ segments, onToggleWord }: Props): ReactNode {
  const styles = useStyles();

  function renderSegment({ text, maskType, addedWord }: Segment, segmentIndex: number): ReactNode {
    if (maskType) {
      const handleUnmask = addedWord === undefined ? undefined : () => onToggleWord(addedWord);
      return <MaskLabel key={segmentIndex} type={maskType} onUnmask={handleUnmask} />;
    }
    return splitIntoTokens(text).map((token, tokenIndex) =>
      token.isWord ? (
        // Without a role, a phone's screen reader announces every word as a link.
        <TextSpan key={tokenIndex} role="none" onPress={() => onToggleWord(token.text)}>
          {token.text}
        </TextSpan>
      ) : (
        token.text
      ),
    );
  }

  return (
    <Text testID="masked-line" style={styles.line}>
      {segments.map(renderSegment)}
    </Text>
  );
}, arePropsEqual);

const useStyles = themedStyles(({ colors, gutter, scale }) => {
  const { fontSize, lineHeight } = typeStyle('body', scale);
  return {
    line: {
      // An empty line would otherwise collapse.
      minHeight: fontSize,
      lineHeight: lineHeight + EXTRA_LEADING,
      paddingHorizontal: gutter,
      backgroundColor: colors.card,
    },
  };
});
