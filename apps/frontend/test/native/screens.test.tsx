import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { NOW, seedAccount } from './seed';
import { findStretchedTexts } from './yoga';

beforeEach(() => jest.setSystemTime(NOW));

function findElement(name) {
  return waitFor(() => {
    const element = screen.queryAllByLabelText(name)[0] ?? screen.queryAllByText(name)[0];
    if (!element) throw new Error(`No element has the label or text ${name}`);
    return element;
  });
}

/** Presses each label or text in `path`, then expects a screen that shows `expected` and has no stretched box. */
async function expectScreen(path, expected) {
  for (const name of path) await fireEventAsync.press(await findElement(name));

  expect(await findElement(expected)).toBeOnTheScreen();
  expect(await findStretchedTexts(screen.toJSON())).toEqual([]);
}

test('sign-in opens', async () => {
  await renderApp({ isSignedIn: false });
  await expectScreen([], 'VI');
});

test('onboarding opens', async () => {
  await renderApp({ isNew: true });
  await expectScreen(['Next', 'Next', '17:00'], '21:00');
});

test('the forms of Today open', async () => {
  await renderApp();
  await expectScreen(['Good'], 'Date: Today');
  await expectScreen(['Close', 'Reflect deeper'], 'Step 1 of 4');
});

test('the screens of Settings open', async () => {
  await renderApp();
  await expectScreen(['Settings', 'Free plan'], 'What each plan includes');
  await expectScreen(['Close', 'Delete account', 'Export a copy first'], 'What to include');
});

test('the screens of Insights open', async () => {
  await renderApp({ seed: seedAccount });
  await expectScreen(['Insights', 'Deadline pressure'], 'A topic for this');
  await expectScreen(['Go back', 'Where am I stuck?'], 'Where it gets hard');
  await expectScreen(['Go back', 'AI assistant'], 'Based on 1 entry');
  await expectScreen(['Go back', 'Self-assessment', '50 of 75', 'Change answers'], 'Almost never');
});

test('the screens of Practice open', async () => {
  await renderApp({ seed: seedAccount });
  await expectScreen(['Practice', '2 of 5'], 'Before and since');
  await expectScreen(['Go back', 'New topic'], 'Suggest steps with AI');
  await expectScreen(['Close', 'Videos'], 'Saying no');
  await expectScreen(['Documents'], 'Weekly review');
  await expectScreen(['Audio', 'Evening pond'], 'Position in the track');
});

test('the screens of Journey open', async () => {
  await renderApp({ seed: seedAccount });
  await expectScreen(['Journey', /^Feeling /], 'Edit');
  await expectScreen(['Go back', 'Milestones', 'Checkout scope agreed'], 'Save');
  await expectScreen(['Close', 'Skills', 'User research'], 'Save');
  await expectScreen(['Close', 'Streak'], 'Best streak');
  await expectScreen(['JD and CV reader', 'Job description'], 'Talking points');
  await expectScreen(['Go back', 'Read a JD or CV'], 'Choose a file');
});
