import type { TimelineItem } from '@desktide/shared/rules/timeline';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '../../components/layout';
import { Heading } from '../../components/Text';
import { useDayName } from '../../hooks/useFormats';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { typeStyle } from '../../theme/typography';
import { TimelineCard } from './TimelineCard';

const DOT = 9;

interface Props {
  item: TimelineItem;
  query: string;
  startsDay: boolean;
}

export const TimelineRow = memo(function TimelineRow({ item, query, startsDay }: Props): ReactNode {
  const { wordsOnly } = useTheme();
  const styles = useStyles();
  const dayName = useDayName();
  return (
    <Stack gap="sm" style={styles.row}>
      {!wordsOnly && <View style={styles.rail} />}
      {!wordsOnly && startsDay && <View style={styles.dot} />}
      {startsDay && (
        <Heading size="small" quiet style={styles.day}>
          {dayName(item.day, 'long')}
        </Heading>
      )}
      <TimelineCard item={item} query={query} />
    </Stack>
  );
});

const useStyles = themedStyles(({ colors, scale, wordsOnly, cramped }) => ({
  row: { paddingLeft: wordsOnly ? 0 : DOT + (cramped ? space.xs : space.md), paddingBottom: space.sm },
  day: { marginTop: space.xs },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (DOT - 1) / 2,
    width: 1,
    backgroundColor: colors.line,
  },
  dot: {
    position: 'absolute',
    top: space.xs + (typeStyle('small', scale).lineHeight - DOT) / 2,
    left: 0,
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
