import { palette } from '../palette';
import { applyTransform, drawCircle, drawRect, fillPath, strokePath } from '../shapes';

const MOUTH_PATHS = { low: 'M-7 10q7-7 14 0', neutral: 'M-6 9h12', happy: 'M-8 6q8 9 16 0' };

/** Head and shoulders, with the face of the app's mood chips. */
export function drawPerson(x: number, y: number, colour: string, mood: keyof typeof MOUTH_PATHS): string {
  return applyTransform(
    `translate(${x} ${y})`,
    drawRect(-34, 29, 68, 110, 32, 'var(--primary)'),
    drawCircle(0, 0, 25, colour),
    drawCircle(-8, -4, 2.6, palette.ink),
    drawCircle(8, -4, 2.6, palette.ink),
    strokePath(MOUTH_PATHS[mood], palette.ink, 2.6),
  );
}

/** Centred on `x` and `y`. The tail points left when `scaleX` is 1, and right when it is -1. */
export function drawSpeechBubble(x: number, y: number, scaleX: 1 | -1, fill: string, stroke: string): string {
  return applyTransform(
    `translate(${x} ${y})`,
    drawRect(-42, -23, 84, 46, 15, fill),
    applyTransform(`scale(${scaleX} 1)`, fillPath('M-28 20l-6 17 24-17z', fill)),
    strokePath('M-25-7h50M-25 8h30', stroke),
  );
}

export function drawStars(...points: [x: number, y: number][]): string {
  return points
    .map(([x, y]) => fillPath(`M${x} ${y - 8}q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z`, palette.white))
    .join('');
}

export function drawCloud(x: number, y: number): string {
  return applyTransform(
    `translate(${x} ${y})`,
    drawRect(-30, 0, 60, 16, 8, palette.white),
    drawCircle(-6, 1, 13, palette.white),
    drawCircle(11, 3, 9, palette.white),
  );
}
