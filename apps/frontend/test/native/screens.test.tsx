import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { seedAccount } from './seed';
import { findStretchedTexts } from './yoga';

/** `path` lists the label or text of each control to press, starting on Today. `options` go to `renderApp`. */
const SCREENS = [
  { name: 'Sign-in', options: { isSignedIn: false }, path: [], expected: 'VI' },
  { name: 'Onboarding', options: { isNew: true }, path: ['Next', 'Next', '17:00'], expected: '21:00' },
  { name: 'Paywall', options: {}, path: ['Settings', 'Free plan'], expected: 'What each plan includes' },
  { name: 'Today', path: [], expected: 'A small step' },
  { name: 'Check-in', path: ['Good'], expected: 'A line to remember it by (optional)' },
  { name: 'Reflection', path: ['Reflect deeper'], expected: 'Step 1 of 4' },
  { name: 'Settings', path: ['Settings'], expected: 'Your plan' },
  { name: 'Delete account', path: ['Settings', 'Delete account'], expected: 'Export a copy first' },
  {
    name: 'Export',
    path: ['Settings', 'Export timeline as text', 'Preview'],
    expected: 'Notes for my review',
  },
  { name: 'Insights', path: ['Insights'], expected: 'Where am I stuck?' },
  { name: 'Pattern', path: ['Insights', 'Deadline pressure'], expected: 'A topic for this' },
  { name: 'Assessment', path: ['Insights', 'Self-assessment', 'Take it again'], expected: 'Almost never' },
  { name: 'Assessment result', path: ['Insights', 'Self-assessment', '50 of 75'], expected: 'This time' },
  { name: 'AI analysis', path: ['Insights', 'Where am I stuck?'], expected: 'Where it gets hard' },
  { name: 'Assistant', path: ['Insights', 'AI assistant'], expected: 'Based on 1 entry' },
  { name: 'Practice', path: ['Practice'], expected: 'Unwind after work' },
  { name: 'Topic', path: ['Practice', '2 of 5'], expected: 'Before and since' },
  { name: 'New topic', path: ['Practice', 'New topic'], expected: 'Suggest steps with AI' },
  { name: 'Videos', path: ['Practice', 'Videos'], expected: 'Saying no' },
  { name: 'Documents', path: ['Practice', 'Documents'], expected: 'Weekly review' },
  { name: 'Player', path: ['Practice', 'Evening pond'], expected: 'Position in the track' },
  { name: 'Entry', path: ['Journey', /^Feeling /], expected: 'Edit' },
  {
    name: 'Milestone',
    path: ['Journey', 'Milestones', 'Checkout scope agreed', /^Date: /],
    expected: 'Cancel',
  },
  { name: 'Skill', path: ['Journey', 'Skills', 'User research'], expected: 'Save' },
  { name: 'Streak', path: ['Journey', 'Streak'], expected: /^Best/ },
  { name: 'Reader', path: ['Journey', 'JD and CV reader', 'Read a JD or CV'], expected: 'Choose a file' },
  {
    name: 'Reader result',
    path: ['Journey', 'JD and CV reader', 'Job description'],
    expected: 'Talking points',
  },
];

function findElement(name) {
  return waitFor(() => screen.queryAllByLabelText(name)[0] ?? screen.getAllByText(name)[0]);
}

test.each(SCREENS)('$name opens, and Yoga stretches none of it', async ({ options, path, expected }) => {
  await renderApp(options ?? { seed: seedAccount });
  for (const name of path) await fireEventAsync.press(await findElement(name));

  expect(await findElement(expected)).toBeOnTheScreen();
  expect(await findStretchedTexts(screen.toJSON())).toEqual([]);
});
