import { palette } from '../palette';

const SURFACE = 'M6 54q11 7 22 0t22 0 22 0 22 0';

/** A setting sun over waves that read as lines of writing, in a 100 by 100 box. */
export function mark(oneColour?: string): string {
  return `
    <mask id="sky">
      <path d="${SURFACE}V0H6z" fill="white"/>
      <path d="${SURFACE}" fill="none" stroke="black" stroke-width="15"/>
    </mask>
    <circle cx="50" cy="39" r="28" fill="${oneColour ?? palette.sun}" mask="url(#sky)"/>
    <g fill="none" stroke-width="7.5" stroke-linecap="round">
      <path d="${SURFACE}" stroke="${oneColour ?? palette.white}"/>
      <path d="M17 72.5q5.5 0 11-3.5 11-7 22 0t22 0q5.5-3.5 11-3.5" stroke="${oneColour ?? palette.sky}"/>
      <path d="M33 81.5q8.5-2.9 17 2.5t17 2.5" stroke="${oneColour ?? palette.spray}"/>
    </g>`;
}
