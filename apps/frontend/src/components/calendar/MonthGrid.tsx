import { addDays, daysEnding, daysOfMonth, weekdayOf, type Day } from '@desktide/shared/rules/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { radius, space, themedStyles, TOUCH } from '../../theme';
import { Text } from '../Text';

interface Props {
  /** The first day of the month. */
  month: Day;
  /** Always six weeks tall, so that the buttons around it stay under the thumb from month to month. */
  steady?: boolean;
  renderDay(day: Day): ReactNode;
}

/** A month as a card of seven columns. It cannot grow, so show a list in its place when cramped. */
export function MonthGrid({ month, steady, renderDay }: Props): ReactNode {
  const formats = useFormats();
  const styles = useStyles();
  const lead = weekdayOf(month);
  const cells = [...Array<null>(lead).fill(null), ...daysOfMonth(month)];
  const weeks = Array.from({ length: steady ? 6 : Math.ceil(cells.length / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => cells[week * 7 + weekday]),
  );
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {daysEnding(addDays(month, 6 - lead), 7).map((day) => (
          <Text key={day} size="caption" quiet centred style={styles.cell}>
            {formats.day(day, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={[styles.week, styles.days]}>
          {week.map((day, column) => (
            <View key={column} style={styles.cell}>
              {day ? renderDay(day) : null}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, width, gutter }) => ({
  grid: {
    gap: 2,
    // On the narrowest phones seven thumb-sized days need part of the screen's margin.
    marginHorizontal: Math.min(0, (width - 2 * gutter - 7 * TOUCH) / 2),
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  week: { flexDirection: 'row' },
  days: { minHeight: TOUCH },
  cell: { flex: 1, alignItems: 'center' },
}));
