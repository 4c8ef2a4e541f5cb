import { join, parse } from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../support/builds';
import { expect, test } from './fixtures';
import { checkLayout } from './layout/check';
import { takePictures } from './layout/pictures';

export { expect };

interface Fixtures {
  /** True under `npm run screens`, where a look takes pictures and checks nothing. */
  pictures: boolean;
  /** Call it at each screen, dialog or state. It looks at the phone opened last, unless given a page. */
  look(name: string, page?: Page): Promise<void>;
}

/** A short tour of some screens, which runs once in each language. Scenes live in ./scenes. */
export const scene = test.extend<Fixtures>({
  pictures: [false, { option: true }],

  async look({ apps, language, pictures }, provide, { file }) {
    await provide(async (name, page = apps.at(-1)!.page) => {
      if (pictures) {
        const picture = `${parse(file).name}-${name}`.replace(/[^\p{L}\d]+/gu, '-');
        await takePictures(page, language, join(ROOT, 'out/screens', picture));
      } else {
        expect.soft(await checkLayout(page), `The layout of “${name}” in ${language}`).toEqual([]);
      }
    });
  },
});
