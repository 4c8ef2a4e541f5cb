import { runFfmpeg } from '../ffmpeg';

const FRAME_RATE = 10;

export interface TimedSlide {
  path: string;
  durationSec: number;
}

interface VideoInputs {
  slides: TimedSlide[];
  audioPath: string;
  progressBarColour: string;
}

/** Repeats input `index` for `durationSec`, under a progress bar that shows when the slide will change. */
function buildSlideFilter(index: number, durationSec: number, progressBarColour: string): string {
  const frameCount = Math.round(durationSec * FRAME_RATE);
  return [
    `[${index}]scale=out_color_matrix=bt709,format=yuv420p,loop=${frameCount - 1}:1[image${index}]`,
    `color=${progressBarColour}:720x8:${FRAME_RATE}[bar${index}]`,
    `[image${index}][bar${index}]overlay=x=w*(t/${durationSec}-1):shortest=1[slide${index}]`,
  ].join(';');
}

/** Encodes the slides as H.264 and copies the audio stream. */
export async function encodeVideo(
  { slides, audioPath, progressBarColour }: VideoInputs,
  outputPath: string,
): Promise<void> {
  const slideFilters = slides.map(({ durationSec }, index) =>
    buildSlideFilter(index, durationSec, progressBarColour),
  );
  const concatFilter = `${slides.map((_, index) => `[slide${index}]`).join('')}concat=${slides.length}[video]`;
  await runFfmpeg(
    [
      ...slides.map(({ path }) => ['-framerate', `${FRAME_RATE}`, '-i', path]),
      ['-i', audioPath, '-filter_complex', [...slideFilters, concatFilter].join(';')],
      ['-map', '[video]', '-map', `${slides.length}:a`, '-c:a', 'copy', '-r', `${FRAME_RATE}`],
      ['-c:v', 'libx264', '-profile:v', 'main', '-preset', 'veryfast', '-crf', '28'],
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
      ['-movflags', '+faststart'],
    ],
    outputPath,
  );
}
