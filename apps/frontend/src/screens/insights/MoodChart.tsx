import { addDays, daysBetween, type Day } from '@desktide/shared/rules/days';
import { MOODS, nearestMood, type DayMood } from '@desktide/shared/rules/moods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Row } from '../../components/layout';
import { MoodFace } from '../../components/MoodFace';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { space, useTheme } from '../../theme';
import { MOOD_COLORS } from '../../theme/colors';

const HEIGHT = 124;
const FACE = 20;
const INSET = 6;
const GUIDES = [5, 3, 1] as const;

interface Props {
  moods: DayMood[];
  first: Day;
  last: Day;
}

/** A point for each day with a mood. Only neighbouring days are joined, so a day without one is a gap. */
export function MoodChart({ moods, first, last }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, width: column, gutter } = useTheme();
  const formats = useFormats();
  const width = column - 4 * gutter - FACE - space.sm;
  const days = daysBetween(first, last);
  const size = days > 45 ? 2.5 : 4;

  const yOf = (mood: number): number => FACE / 2 + ((5 - mood) / 4) * (HEIGHT - FACE);
  const points = moods.map(({ day, mood }) => {
    const offset = daysBetween(first, day);
    return {
      offset,
      face: nearestMood(mood),
      x: INSET + (offset / days) * (width - 2 * INSET),
      y: yOf(mood),
    };
  });
  const line = points.map(({ offset, x, y }, index) => {
    const before = points[index - 1];
    if (before?.offset !== offset - 1) return `M${x} ${y}`;
    const middle = (before.x + x) / 2;
    return `C${middle} ${before.y} ${middle} ${y} ${x} ${y}`;
  });
  const dot = ({ x, y }: { x: number; y: number }): string =>
    `M${x - size} ${y}a${size} ${size} 0 1 0 ${2 * size} 0a${size} ${size} 0 1 0 ${-2 * size} 0`;

  const summary = t('insights.mood.summary', {
    first: formats.day(first, 'short'),
    last: formats.day(last, 'short'),
    days: moods
      .map(({ day, mood }) =>
        t('common.labelled', { label: formats.day(day, 'short'), value: formats.score(mood) }),
      )
      .join('; '),
  });

  return (
    <View accessible role="img" aria-label={summary}>
      <Row gap="sm">
        <View style={styles.faces}>
          {GUIDES.map((mood) => (
            <MoodFace key={mood} mood={mood} size={FACE} />
          ))}
        </View>
        <Svg width={width} height={HEIGHT} stroke={colors.accent}>
          <Path d={GUIDES.map((mood) => `M0 ${yOf(mood)}H${width}`).join('')} stroke={colors.line} />
          <Path d={line.join('')} fill="none" strokeWidth={size / 2} />
          {MOODS.map((mood) => (
            <Path
              key={mood}
              d={points
                .filter(({ face }) => face === mood)
                .map(dot)
                .join('')}
              fill={MOOD_COLORS[mood]}
            />
          ))}
        </Svg>
      </Row>
      <Row style={styles.dates}>
        {[first, addDays(first, Math.round(days / 2)), last].map((day) => (
          <Text key={day} size="caption" quiet>
            {day === last ? t('common.today') : formats.day(day, 'short')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { height: HEIGHT, justifyContent: 'space-between' },
  dates: { justifyContent: 'space-between', marginLeft: FACE + space.sm, marginTop: space.xs },
});
