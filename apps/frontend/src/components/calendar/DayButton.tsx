import type { Day } from '@desktide/shared/rules/days';
import type { ReactNode } from 'react';
import { radius, themedStyles } from '../../theme';
import type { Tint } from '../../theme/colors';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

interface Props extends TappableProps {
  day: Day;
  tint?: Tint;
  ringed?: boolean;
}

/** One day of a `MonthGrid`. */
export function DayButton({ day, tint, ringed, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable style={[styles.day, ringed && styles.ringed, { backgroundColor: tint?.ground }]} {...props}>
      <Text size="small" strong={Boolean(tint)} color={tint?.ink}>
        {Number(day.slice(-2))}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ringed: { borderWidth: 2, borderColor: colors.accent },
}));
