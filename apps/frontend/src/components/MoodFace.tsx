import type { Mood } from '@desktide/shared/rules/moods';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { FACE_INK, MOOD_COLORS } from '../theme/colors';

const EYES = 'M14.5 16.5v.6M25.5 16.5v.6';

const MOUTHS: Record<Mood, string> = {
  1: 'M13 29.5Q20 20.5 27 29.5',
  2: 'M14 27.5Q20 23 26 27.5',
  3: 'M14.5 26H25.5',
  4: 'M13.5 24.5Q20 30.5 26.5 24.5',
  5: 'M13.5 23.5H26.5C26.5 33.5 13.5 33.5 13.5 23.5Z',
};

/** Give it a `label` where no text beside it names the mood. */
export function MoodFace({ mood, size, label }: { mood: Mood; size: number; label?: string }): ReactNode {
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={{ width: size, height: size, borderRadius: size, backgroundColor: MOOD_COLORS[mood] }}
    >
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <MoodFeatures mood={mood} />
      </Svg>
    </View>
  );
}

/** The eyes and mouth alone, as SVG in a square of 40. */
export function MoodFeatures({ mood }: { mood: Mood }): ReactNode {
  return (
    <G stroke={FACE_INK} strokeLinecap="round">
      <Path d={EYES} strokeWidth={3.6} />
      <Path d={MOUTHS[mood]} strokeWidth={2} strokeLinejoin="round" fill={mood === 5 ? FACE_INK : 'none'} />
    </G>
  );
}
