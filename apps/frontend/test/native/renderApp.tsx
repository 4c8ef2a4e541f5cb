import { randomUUID } from 'node:crypto';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createApp } from '../../src/createApp';
import { openDatabase } from '../../src/db/database';
import { phoneTextScale } from '../../src/platform/phone/textScale';
import { testServices } from '../support/services';

configure({ asyncUtilTimeout: 60_000 });
// Fake timers fire only inside `waitFor`, where React expects updates.
jest.useFakeTimers();

let services;

afterEach(() => services.databases.dispose());

export function setFontScale(fontScale) {
  const dimensions = { width: 390, height: 844, scale: 3, fontScale };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/**
 * Renders the whole app offline, on real SQLite and React Native's own text scale. `seed` runs in a
 * transaction on the account's database before the app starts, and `overrides` replace services.
 */
export async function renderApp({
  isSignedIn = true,
  isNew = false,
  seed = async (_sql) => {},
  ...overrides
} = {}) {
  services = testServices({ textScale: phoneTextScale, ...overrides });
  const session = { token: 'token', userId: randomUUID(), email: null, isNew };
  if (isSignedIn) await services.vault.set('desktide.session', JSON.stringify(session));
  const database = await openDatabase(services.databases, `journal-${session.userId}.db`);
  await database.transaction(seed);
  await database.close();

  setFontScale(1);
  const App = createApp(services);
  await renderAsync(<App />);
  return services;
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // `fireEventAsync` awaits the handler's promise, which stays pending while a dialog is open.
  await act(async () => void fireEvent.press(button));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
