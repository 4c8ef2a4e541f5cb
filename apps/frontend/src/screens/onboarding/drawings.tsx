import type { PropsWithChildren, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Horizon, Sun } from '../../components/Horizon';
import { MoodFeatures } from '../../components/MoodFace';
import { FACE_INK, MOOD_COLORS, SEA, SUN } from '../../theme/colors';

const WEEK = [
  { mood: 3, x: 52, y: 104 },
  { mood: 1, x: 112, y: 150 },
  { mood: 2, x: 170, y: 112 },
  { mood: 4, x: 218, y: 62 },
] as const;

/** A week's moods, which dip into the sea and rise to the sun. */
export function WeekDrawing({ children }: PropsWithChildren): ReactNode {
  return (
    <Horizon
      sky={null}
      afloat={
        <>
          <Path
            d="M52 104Q76 150 112 150T170 112 218 62 296 74"
            fill="none"
            stroke={SEA.middle}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="1 8"
          />
          <Sun x={296} y={74} r={32}>
            <G transform="scale(1.6) translate(-20 -20)">
              <MoodFeatures mood={5} />
            </G>
          </Sun>
          {WEEK.map(({ mood, x, y }) => (
            <G key={mood} transform={`translate(${x} ${y}) scale(1.15) translate(-20 -20)`}>
              <Circle cx={20} cy={20} r={20} fill={MOOD_COLORS[mood]} stroke={SEA.foam} strokeWidth={2} />
              <MoodFeatures mood={mood} />
            </G>
          ))}
        </>
      }
    >
      {children}
    </Horizon>
  );
}

/** A locked notebook. */
export function NotebookDrawing({ children }: PropsWithChildren): ReactNode {
  return (
    <Horizon
      sky={<Sun x={238} y={92} r={42} />}
      afloat={
        <G transform="translate(166 116) rotate(-6)">
          <Rect x={-54} y={-74} width={112} height={156} rx={12} fill={SEA.foam} />
          <Path d="M-42-74H-34V82H-54V-62A12 12 0 0 1-42-74Z" fill={SEA.near} />
          <Path d="M-2-16V-28A14 14 0 0 1 26-28V-16" fill="none" stroke={SEA.near} strokeWidth={6} />
          <Rect x={-11} y={-18} width={46} height={38} rx={8} fill={SUN} />
          <Path d="M12-3V6" stroke={FACE_INK} strokeWidth={6} strokeLinecap="round" />
          <Path d="M-10 40H34" stroke={SEA.far} strokeWidth={5} strokeLinecap="round" />
        </G>
      }
    >
      {children}
    </Horizon>
  );
}

/** The setting sun as a clock that shows `time`. */
export function ClockDrawing({ time, children }: PropsWithChildren<{ time: string }>): ReactNode {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return (
    <Horizon
      sky={
        <Sun x={180} y={96} r={56}>
          <G stroke={FACE_INK} strokeLinecap="round">
            <Path d="M0-47v5M47 0h-5M0 47v-5M-47 0h5" strokeWidth={3} opacity={0.4} />
            <Path d="M0 0V-23" strokeWidth={6} transform={`rotate(${hour * 30 + minute / 2})`} />
            <Path d="M0 0V-35" strokeWidth={4} transform={`rotate(${minute * 6})`} />
          </G>
        </Sun>
      }
    >
      {children}
    </Horizon>
  );
}
