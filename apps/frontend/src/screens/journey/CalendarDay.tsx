import type { LoggedDay } from '@desktide/shared/rules/calendar';
import type { Day } from '@desktide/shared/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CheckIcon, PlusIcon } from '../../components/icons';
import { MoodFace } from '../../components/MoodFace';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { daySummary } from './DayList';

const MARKER_SIZE = 32;

interface Props {
  day: Day;
  today: Day;
  /** Undefined if `day` has no entry. */
  loggedDay: LoggedDay | undefined;
  onPress(): void;
}

/** A cell of the mood calendar. It shows the mood as a face, so the colour is not the only cue. */
export function CalendarDay({ day, today, loggedDay, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const styles = useStyles();
  const isToday = day === today;
  const glyph = loggedDay ? CheckIcon : isToday && PlusIcon;
  return (
    <Tappable
      aria-label={t('common.labelled', { label: formats.day(day, 'long'), value: daySummary(t, loggedDay) })}
      disabled={day > today && !loggedDay}
      onPress={onPress}
      style={styles.cell}
    >
      {loggedDay?.mood ? (
        <MoodFace mood={loggedDay.mood} size={MARKER_SIZE} />
      ) : (
        <View style={[styles.marker, glyph && styles.accentMarker]}>
          {glyph && <Icon glyph={glyph} size={16} color={colors.accent} fixed />}
        </View>
      )}
      <Text size="caption" strong={isToday} quiet={!loggedDay} color={isToday ? colors.accent : undefined}>
        {Number(day.slice(-2))}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { alignItems: 'center', paddingVertical: space.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
  },
  accentMarker: { borderColor: colors.accent, backgroundColor: colors.tints.accent.ground },
}));
