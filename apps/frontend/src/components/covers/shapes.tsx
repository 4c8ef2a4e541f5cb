import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

export interface Artwork {
  /** The sky gradient, from top to horizon. */
  sky: [top: string, horizon: string];
  hasDarkSky: boolean;
  /** The player's background colour. White text must contrast with it. */
  backgroundColor: string;
  /** Drawn in a 240 by 240 viewport. Crops keep the area from (40, 55) to (200, 185). */
  scene: ReactNode;
}

interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
  color: string;
  opacity?: number;
}

export const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function Shape({ d, x, y, scale = 1, color, opacity }: ShapeProps & { d: string }): ReactNode {
  return <Path d={d} transform={`translate(${x} ${y}) scale(${scale})`} fill={color} opacity={opacity} />;
}

export function Cloud(props: ShapeProps): ReactNode {
  return <Shape d="M-20 0a6 6 0 0 1 1-12 11 11 0 0 1 20-5 9 9 0 0 1 14 5 6 6 0 0 1 3 12Z" {...props} />;
}

export function Bird(props: ShapeProps): ReactNode {
  return <Shape d="M-7-2q4-3 7 1 3-4 7-1-4-1-7 3-3-4-7-3Z" {...props} />;
}

export function Pine(props: ShapeProps): ReactNode {
  return <Shape d="M0-50 8-34H4l9 15H7l10 15H2v8h-4v-8h-15l10-15h-6l9-15h-4Z" {...props} />;
}

export function Sparkle(props: ShapeProps): ReactNode {
  return <Shape d="M0-5Q.7-.7 5 0 .7.7 0 5-.7.7-5 0-.7-.7 0-5Z" {...props} />;
}

export function LilyPad(props: ShapeProps): ReactNode {
  return <Shape d="M0 0 20 5.5A26 8.5 0 1 0 8 8Z" {...props} />;
}

export function Halo({ x, y, radius, color }: ShapeProps & { radius: number }): ReactNode {
  return [1, 0.76, 0.54].map((ratio) => (
    <Circle key={ratio} cx={x} cy={y} r={radius * ratio} fill={color} opacity={0.13} />
  ));
}

const STARS = [
  [18, 44, 1], [40, 78, 0.8], [52, 22, 1.2], [74, 54, 0.8], [96, 30, 1], [26, 108, 0.8], [128, 16, 0.8],
  [164, 34, 1.1], [196, 20, 0.8], [206, 66, 1.2], [226, 40, 0.8], [222, 104, 0.9],
] as const; // prettier-ignore

export function Stars(): ReactNode {
  return (
    <G fill="#FFFFFF" opacity={0.8}>
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} />
      ))}
    </G>
  );
}
