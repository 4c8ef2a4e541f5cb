import { fileURLToPath } from 'node:url';
import type { Language } from '@desktide/shared/content/languages';
import { withPage } from '../browser';
import { loadMarkup } from '../markup';
import type { Lecture } from './lecture';
import { renderSlide } from './slide';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../out/slides', import.meta.url));
const STYLESHEET = new URL('slide.css', import.meta.url);
const PAGE_OPTIONS = { viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 };

export interface SlideImage {
  path: string;
  characterCount: number;
}

/** Writes each slide of `lecture` to `out/slides` as a 720 by 1280 PNG. */
export async function captureSlides(lecture: Lecture, language: Language): Promise<SlideImage[]> {
  const images: SlideImage[] = [];
  await withPage(async (page) => {
    for (const index of lecture.slides.keys()) {
      const path = `${OUTPUT_DIRECTORY}/${lecture.id}.${language}.${String(index + 1).padStart(2, '0')}.png`;
      await loadMarkup(page, language, STYLESHEET, renderSlide(lecture, index, language));
      await page.screenshot({ path });
      images.push({ path, characterCount: (await page.locator('main').innerText()).length });
    }
  }, PAGE_OPTIONS);
  return images;
}
