import { join } from 'node:path';
import { LANGUAGES } from '@desktide/shared/content/languages';
import { masterTrack } from '../audio/master';
import { CONTENT_DIRECTORY, runInTempDirectory, selectByIds } from '../content';
import { captureSlides, type SlideImage } from './capture';
import { encodeVideo, type TimedSlide } from './encode';
import { createBackgroundTrack } from './music';
import { boundaries } from './scripts/boundaries';
import { feedback } from './scripts/feedback';
import { reflecting } from './scripts/reflecting';

const LECTURES = [reflecting, feedback, boundaries];
const LECTURE_SEC = 180;
const MUSIC_OPTIONS = { targetLufs: -26, encoderArguments: ['-ac', '1', '-ar', '22050', '-b:a', '24k'] };

/** Short, because a long first frame looks like stalled playback. */
const TITLE_SLIDE_SEC = 7;

/** An illustration gets as much time as this many characters of text. */
const ILLUSTRATION_WEIGHT = 40;

/** Divides the time after the title slide in proportion to the length of each slide's text. */
function assignDurations([titleImage, ...images]: SlideImage[]): TimedSlide[] {
  const getWeight = ({ characterCount }: SlideImage): number => ILLUSTRATION_WEIGHT + characterCount;
  const totalWeight = images.reduce((sum, image) => sum + getWeight(image), 0);
  const secondsPerWeight = (LECTURE_SEC - TITLE_SLIDE_SEC) / totalWeight;
  return [
    { path: titleImage!.path, durationSec: TITLE_SLIDE_SEC },
    ...images.map((image) => ({ path: image.path, durationSec: getWeight(image) * secondsPerWeight })),
  ];
}

/** Captures the slides for review, without encoding them. */
export async function makeSlides(ids: string[]): Promise<void> {
  for (const lecture of selectByIds(LECTURES, ids)) {
    for (const language of LANGUAGES) await captureSlides(lecture, language);
  }
}

export async function makeLectures(ids: string[]): Promise<void> {
  for (const lecture of selectByIds(LECTURES, ids)) {
    await runInTempDirectory(async (directory) => {
      const audioPath = join(directory, 'music.m4a');
      await masterTrack(createBackgroundTrack(lecture.id, LECTURE_SEC), audioPath, MUSIC_OPTIONS);
      for (const language of LANGUAGES) {
        const slides = assignDurations(await captureSlides(lecture, language));
        const outputPath = `${CONTENT_DIRECTORY}/videos/${lecture.id}.${language}.mp4`;
        await encodeVideo({ slides, audioPath, progressBarColour: lecture.colours.primary }, outputPath);
        const durations = slides.map(({ durationSec }) => Math.round(durationSec));
        console.log(`${lecture.id}.${language}: seconds per slide: ${durations.join(' ')}`);
      }
    });
  }
}
