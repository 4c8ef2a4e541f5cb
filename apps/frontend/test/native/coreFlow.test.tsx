import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { enterText, pressButton, renderApp, setFontScale } from './renderApp';

const NOTE_LABEL = 'A line to remember it by (optional)';
const TITLE_LABEL = 'Give it a short title';

let services;

async function writeFirstTwoSteps(moment) {
  await pressButton('Reflect deeper');
  await enterText(TITLE_LABEL, 'Renewal call');
  await pressButton('Next');
  await enterText('The moment', moment);
  await screen.findByText('Draft saved');
}

beforeEach(async () => {
  services = await renderApp();
});

test('a mood is saved in two taps', async () => {
  await pressButton('Good');
  await pressButton('Save');

  expect(await screen.findByText('Feeling good')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Streak: 1 day')).toBeOnTheScreen();
});

test('a typed note is tagged and counted on Insights', async () => {
  await pressButton('Low');
  await enterText(NOTE_LABEL, 'Lại sát deadline');
  await pressButton('Save');
  await fireEventAsync.press(await screen.findByText('Insights'));

  expect(await screen.findByText('Deadline pressure · 1')).toBeOnTheScreen();
});

test('a finished reflection opens its entry', async () => {
  await writeFirstTwoSteps('She asked twice.');
  await pressButton('Next');
  await pressButton('Next');
  await enterText('Your takeaway', 'Ask first');
  await pressButton('Finish');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.getByText('She asked twice.')).toBeOnTheScreen();
});

test('a failed write keeps the input, and the next Save stores one entry', async () => {
  await pressButton('Low');
  await enterText(NOTE_LABEL, 'Mất hợp đồng');
  services.databases.before = async (sql) => {
    if (sql.includes('INTO records')) throw new Error('database or disk is full');
  };
  await pressButton('Save');
  expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByDisplayValue('Mất hợp đồng')).toBeOnTheScreen();

  services.databases.before = async () => {};
  await pressButton('Save');
  expect(await screen.findAllByText('Mất hợp đồng')).toHaveLength(1);
});

test('a form that is closed before it loads does not overwrite the draft', async () => {
  const moment = 'a'.repeat(600);
  await writeFirstTwoSteps(moment);
  await pressButton('Close');
  await pressButton('Reflect deeper');
  await screen.findByText('Resume your draft?');

  let unblockDatabase;
  const databaseUnblocked = new Promise((resolve) => (unblockDatabase = resolve));
  services.databases.before = () => databaseUnblocked;
  await pressButton('Resume');
  await pressButton('Close');
  unblockDatabase();
  await pressButton('Reflect deeper');
  await pressButton('Resume');

  expect(await screen.findByDisplayValue(moment)).toBeOnTheScreen();
});

test('a change of font scale resizes the open form and keeps its text', async () => {
  await writeFirstTwoSteps('She asked twice.');
  setFontScale(2);

  expect(screen.getByDisplayValue('She asked twice.')).toHaveStyle({ fontSize: 32 });
});

if (Platform.OS === 'android') {
  test('the hardware back button returns to the previous step', async () => {
    await writeFirstTwoSteps('She asked twice.');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByDisplayValue('Renewal call')).toBeOnTheScreen();
  });
}
