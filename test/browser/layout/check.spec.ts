import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { phoneOptions } from '../phone';
import { checkLayout } from './check';

test.use(phoneOptions('en'));

/** A page built as the app's screens are: a fixed frame whose content scrolls. */
async function faultsOf(page: Page, content: string, pinned = '') {
  await page.setContent(`<!doctype html><html lang="en"><title>Sample</title>
    <meta name="viewport" content="width=device-width">
    <style>
      html, body { height: 100%; margin: 0; overflow: hidden; color-scheme: light dark }
      body { display: flex; flex-direction: column; font: 1rem/1.45 sans-serif; background: Canvas }
      main { flex: 1; padding: 16px; overflow: hidden auto; overflow-wrap: break-word }
      button { min-width: 44px; min-height: 44px; font: inherit }
      p { margin: 0 }
    </style>
    <main tabindex="0">${content}</main>${pinned}`);
  return checkLayout(page);
}

const LONG = 'We ran out of time and had to ask for one more day. '.repeat(12);

const BROKEN: Record<string, { content: string; pinned?: string; fault: RegExp }> = {
  'text cut off by a fixed height, and only at the sizes that cut it': {
    content: '<p style="height: 50px; overflow: hidden">Save</p>',
    fault: /^text “Save” is clipped at the bottom \(357% 320×568, 357% 390×844\)$/,
  },
  'a label that ends in an ellipsis': {
    content: '<p style="white-space: nowrap; overflow: hidden; text-overflow: ellipsis">Reflect deeper</p>',
    fault: /^text “Reflect deeper” is clipped at the right/,
  },
  'text that outgrows its chip': {
    content: '<p style="height: 30px; border: 1px solid">Calm</p>',
    fault: /^text “Calm” spills over the bottom of its box/,
  },
  'a placeholder too long for its one line': {
    content:
      '<input aria-label="Name" placeholder="Such as listening" style="width: 90%; min-height: 44px; font: inherit">',
    fault: /^input “Name” is too small for its text .*357%/,
  },
  'a placeholder too long for its box': {
    content: `<textarea aria-label="Note" placeholder="${LONG}" style="width: 90%; font: inherit"></textarea>`,
    fault: /^textarea “Note” is too small for its text/,
  },
  'text that runs into other text': {
    content: '<p style="height: 24px">One</p><p>Two</p>',
    fault: /^text “One” overlaps text “Two” \(200%/,
  },
  'a word broken by a narrow column': {
    content: '<p style="width: 80px">Monday</p>',
    fault: /^text “Monday” breaks the word “Monday” \(200%/,
  },
  'sideways scrolling': {
    content: '<p tabindex="0" style="overflow-x: auto; white-space: nowrap">Videos Papers Audio</p>',
    fault: /^text “Videos Papers Audio” scrolls sideways/,
  },
  'a button pushed off a dialog that does not scroll': {
    content: '',
    pinned: `<div role="dialog" aria-label="Delete" style="position: fixed; inset: 0">${LONG}<button>Keep</button></div>`,
    fault: /^button “Keep” is out of reach past the bottom edge/,
  },
  'a last button that stays under a floating bar': {
    content: '<p style="height: 900px"></p><button>Edit</button>',
    pinned: '<p style="position: absolute; inset: auto 0 0; height: 120px">Bar</p>',
    fault: /^button “Edit” is out of reach under text “Bar”/,
  },
  'a target too small for a thumb': {
    content: '<div role="button" tabindex="0" aria-label="Close" style="width: 44px; height: 40px"></div>',
    fault: /^button “Close” is 44×40, under 44 px/,
  },
  'a footer that crowds the content out': {
    content: LONG,
    pinned: '<footer style="height: 6rem"></footer>',
    fault: /^the pinned header and footer take 342 of 568 px \(357% 320×568\)$/,
  },
  'text too faint in the dark theme alone, far down the screen': {
    content: '<p style="height: 2000px"></p><p style="color: #444">Hint</p>',
    fault: /^text “Hint” fails axe's color-contrast.*\(dark\)$/,
  },
  'a button with no name': {
    content: '<button></button>',
    fault: /^button “” fails axe's button-name/,
  },
};

for (const [name, { content, pinned, fault }] of Object.entries(BROKEN)) {
  test(`the layout check catches ${name}`, async ({ page }) => {
    expect(await faultsOf(page, content, pinned)).toContainEqual(expect.stringMatching(fault));
  });
}

const ALL_BROKEN = Object.values(BROKEN)
  .map(({ content }) => content)
  .join('');

test('the layout check passes long content, a preview, an overlong word, a toast and a screen behind', async ({
  page,
}) => {
  const preview = `<p style="display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: clip">${LONG}</p>`;
  const toast = '<p role="status" style="position: absolute; inset: auto 0 0; background: Canvas">Saved</p>';
  const behind = `<div aria-hidden="true" style="position: absolute; inset: 0; z-index: -1; overflow: hidden">${ALL_BROKEN}</div>`;
  const content = `${preview}<p>${LONG} ${'m'.repeat(40)}</p><button>Edit</button>`;
  expect(await faultsOf(page, content, `<button>Save</button>${toast}${behind}`)).toEqual([]);
});

test('the layout check passes a short dialog, whatever lies behind it', async ({ page }) => {
  const dialog = `<div role="dialog" aria-label="Delete" style="position: fixed; inset: 0; background: Canvas">
    <div style="overflow: hidden auto"><button>Keep</button></div></div>`;
  expect(await faultsOf(page, ALL_BROKEN, dialog)).toEqual([]);
});

test('the layout check catches a button of the real app once it is given a fixed height', async ({
  openApp,
}) => {
  const { page, t } = await openApp();
  await page
    .getByRole('button', { name: t('today.reflect') })
    .evaluate(({ style }) => (style.maxHeight = '48px'));
  expect(await checkLayout(page)).toContainEqual(
    expect.stringMatching(`“${t('today.reflect')}” spills .*357% 320×568`),
  );
});
