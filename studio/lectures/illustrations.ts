import { palette } from '../palette';
import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawRect,
  drawWave,
  fillPath,
  strokePath,
} from '../shapes';
import { drawCloud, drawPerson, drawSpeechBubble, drawStars } from './figures';

const { white, sun, ink, lilac, mint, pine } = palette;

// Set per lecture, from `Lecture.colours`.
const primary = 'var(--primary)';
const secondary = 'var(--secondary)';

function drawCup(x: number, scaleX: 1 | -1, fill: string): string {
  return applyTransform(
    `translate(${x} 112) scale(${scaleX} 1)`,
    strokePath('M-32 12c-26-4-26 30 4 26', fill, 7),
    fillPath('M-34 0h68v26a32 32 0 0 1-32 32h-4a32 32 0 0 1-32-32z', fill),
    strokePath('M-10-14q-9-11 0-22t0-22M12-14q-9-11 0-22', white),
  );
}

/** SVG elements in a 360 by 240 view box. The slide draws waves over the bottom 50 units. */
export const ILLUSTRATIONS = {
  lake: [
    drawCircle(180, 118, 46, sun),
    drawCloud(78, 58),
    drawCloud(290, 44),
    fillPath('M-10 132l62-54 76 54zM226 132l72-62 76 62z', primary),
    drawRect(0, 132, 360, 110, 0, secondary),
    strokePath('M140 144h80M153 158h54M167 172h26', sun, 6),
  ],
  whirl: [
    drawPerson(122, 122, lilac, 'low'),
    drawCircle(162, 102, 5, white),
    drawCircle(176, 92, 8, white),
    drawCircle(242, 84, 54, white),
    strokePath(
      'M242 84a5 5 0 0 1 10 0 12 12 0 0 1-24 0 19 19 0 0 1 38 0 26 26 0 0 1-52 0 33 33 0 0 1 60-19',
      primary,
    ),
    drawStars([56, 62], [322, 146], [96, 42]),
  ],
  signpost: [
    drawCloud(70, 62),
    drawCircle(300, 140, 22, sun),
    drawRect(175, 36, 10, 190, 5, primary),
    fillPath('M146 50h96l22 20-22 20h-96z', sun),
    strokePath('M164 70h62', primary),
    fillPath('M214 104h-96l-22 20 22 20h96z', white),
    strokePath('M134 124h62', secondary),
  ],
  calendar: [
    drawRect(100, 44, 160, 132, 14, white),
    fillPath('M100 78V58q0-14 14-14h132q14 0 14 14v20z', primary),
    strokePath('M136 36v18M224 36v18', sun, 7),
    ...[100, 126, 152].flatMap((y) => [124, 152, 180, 208, 236].map((x) => drawCircle(x, y, 5, secondary))),
    drawCircle(208, 126, 16, sun),
    drawCircle(208, 126, 5, primary),
    drawCloud(48, 96),
    drawCloud(312, 62),
  ],
  magnifier: [
    strokePath('M20 104H340', secondary),
    ...[44, 92, 268, 316].map((x) => drawCircle(x, 104, 8, white)),
    strokePath('M218 142l40 40', primary, 15),
    drawCircle(180, 100, 58, primary),
    drawCircle(180, 100, 49, white),
    strokePath('M140 104h16l12-26 20 46 12-20h20', secondary, 6),
    drawCircle(168, 78, 10, sun),
  ],
  camera: [
    drawRect(150, 46, 60, 30, 10, primary),
    drawRect(118, 54, 22, 14, 4, sun),
    drawRect(100, 62, 160, 108, 18, primary),
    drawCircle(180, 116, 39, white),
    drawCircle(180, 116, 29, secondary),
    drawCircle(180, 116, 15, ink),
    drawCircle(187, 109, 5, white),
    drawCircle(238, 84, 6, sun),
    drawStars([62, 72], [296, 56], [310, 128]),
  ],
  iceberg: [
    drawCircle(292, 54, 22, sun),
    drawCloud(66, 46),
    drawWave(88, 20, secondary),
    applyOpacity(0.55, fillPath('M144 86h76l32 40-22 50-52 24-50-28-16-48z', white)),
    fillPath('M144 88l20-36 12 10 14-28 30 54z', white),
    fillPath('M181 162c-42-26-22-58 0-38 22-20 42 12 0 38z', sun),
  ],
  compass: [
    drawCircle(180, 106, 68, primary),
    drawCircle(180, 106, 59, white),
    strokePath('M180 55v8M180 149v8M129 106h8M223 106h8', secondary, 4),
    applyTransform(
      'rotate(38 180 106)',
      fillPath('M166 106l14-46 14 46z', sun),
      fillPath('M166 106l14 46 14-46z', primary),
    ),
    drawCircle(180, 106, 5, white),
    drawCloud(56, 70),
    drawCloud(306, 120),
  ],
  stones: [
    drawCircle(80, 66, 24, sun),
    drawCloud(160, 50),
    drawWave(112, 60, secondary),
    drawRect(44, 158, 78, 22, 11, white),
    drawRect(140, 140, 62, 19, 10, white),
    drawRect(218, 122, 48, 16, 8, white),
    drawRect(280, 106, 46, 14, 7, primary),
    fillPath('M302 46l36 15-36 15z', sun),
    strokePath('M302 108V46', primary, 4),
  ],
  boat: [
    drawCircle(288, 70, 26, sun),
    drawCloud(68, 66),
    fillPath('M184 36q56 58 58 122h-58z', white),
    fillPath('M174 62l-56 96h56z', sun),
    fillPath('M104 166h152q-10 42-44 42h-64q-34 0-44-42z', primary),
  ],
  clock: [
    drawRect(166, 30, 28, 12, 5, primary),
    drawCircle(180, 110, 66, primary),
    drawCircle(180, 110, 57, white),
    fillPath('M180 110V60a50 50 0 0 1 25 6.7z', sun),
    strokePath('M180 110l22-38', primary),
    drawCircle(180, 110, 7, primary),
    strokePath('M180 152v7M131 110h7M222 110h7', secondary, 4),
    drawCloud(58, 112),
    drawCloud(302, 62),
  ],
  chart: [
    drawRect(62, 42, 236, 132, 16, white),
    strokePath('M88 82l30 58 30-68 32 68 30-52 30 52 32-72', secondary),
    ...[118, 180, 240].flatMap((x) => [drawCircle(x, 140, 14, sun), drawCircle(x, 140, 5, primary)]),
  ],
  notebook: [
    drawRect(84, 50, 192, 124, 12, primary),
    drawRect(92, 44, 87, 122, 8, white),
    drawRect(181, 44, 87, 122, 8, white),
    strokePath('M108 72h54M108 94h54M108 116h54M108 138h30', secondary),
    drawCircle(224, 104, 27, sun),
    strokePath('M211 105l9 9 17-19', primary, 6),
    drawStars([46, 76], [316, 58], [308, 134]),
  ],
  talk: [
    drawPerson(76, 130, sun, 'happy'),
    drawPerson(284, 130, mint, 'happy'),
    drawSpeechBubble(154, 62, 1, white, secondary),
    drawSpeechBubble(206, 124, -1, primary, white),
  ],
  silence: [
    drawPerson(84, 126, lilac, 'low'),
    drawPerson(280, 126, mint, 'happy'),
    drawCircle(120, 100, 5, white),
    drawRect(126, 50, 88, 46, 23, white),
    ...[150, 170, 190].map((x) => drawCircle(x, 73, 5, primary)),
  ],
  listening: [
    drawPerson(262, 122, sun, 'neutral'),
    applyTransform('translate(-56 -40) scale(1.4)', drawSpeechBubble(124, 96, 1, white, secondary)),
    strokePath('M206 104q9 16 0 32M192 110q5 10 0 20', primary, 4),
  ],
  tea: [
    drawCup(132, 1, white),
    drawCup(228, -1, sun),
    drawRect(56, 170, 248, 10, 5, primary),
    strokePath('M92 176v60M268 176v60', primary, 9),
  ],
  dominoes: [
    applyTransform('rotate(42 100 170)', drawRect(78, 74, 22, 96, 6, sun)),
    applyTransform('rotate(22 158 170)', drawRect(136, 74, 22, 96, 6, white)),
    drawRect(194, 74, 22, 96, 6, white),
    drawRect(252, 74, 22, 96, 6, white),
    drawRect(48, 170, 264, 10, 5, primary),
    strokePath('M84 176v60M276 176v60', primary, 9),
  ],
  sprout: [
    drawCircle(280, 64, 28, sun),
    drawCloud(72, 66),
    strokePath('M180 180V98', pine, 7),
    fillPath('M180 132q-58 4-60-50 58-4 60 50z', mint),
    fillPath('M180 106q-2-60 60-60 2 60-60 60z', pine),
    fillPath('M84 220q96-112 192 0z', primary),
  ],
  lighthouse: [
    applyOpacity(0.7, fillPath('M180 62L360 22v84zM180 62L0 22v84z', white)),
    fillPath('M162 80h36l14 110h-64z', white),
    fillPath('M159 104h42l3 22h-48zM153.5 148h53l3 22h-59z', primary),
    drawRect(166, 50, 28, 26, 3, sun),
    fillPath('M158 52l22-22 22 22z', primary),
    drawRect(154, 74, 52, 8, 4, primary),
    fillPath('M96 226q10-46 84-46t84 46z', primary),
  ],
  pile: [
    drawPerson(104, 126, lilac, 'low'),
    ...[0, 9, -5, 12, 2, 16, 6].map((offsetX, index) =>
      drawRect(178 + offsetX, 186 - index * 24, 104, 20, 6, [white, secondary, sun][index % 3]!),
    ),
  ],
  scales: [
    strokePath('M180 52V220M104 62h152', primary, 7),
    drawCircle(180, 60, 11, primary),
    strokePath('M68 140l36-78 36 78M220 140l36-78 36 78', secondary, 3),
    drawRect(87, 108, 34, 32, 6, white),
    drawCircle(256, 122, 18, sun),
    fillPath('M62 140h84q-8 24-42 24t-42-24zM214 140h84q-8 24-42 24t-42-24z', primary),
  ],
  night: [
    drawRect(136, 34, 88, 180, 16, primary),
    strokePath('M170 46h20', secondary, 4),
    drawCircle(180, 96, 25, sun),
    drawCircle(193, 87, 21, primary),
    drawRect(148, 138, 64, 26, 8, white),
    strokePath('M160 151h40', secondary),
    drawStars([70, 62], [102, 122], [270, 54], [302, 116]),
  ],
} satisfies Record<string, string[]>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
