import { randomUUID } from 'node:crypto';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createApp } from '../../src/createApp';
import { phoneTextScale } from '../../src/platform/phone/textScale';
import { testServices } from '../support/services';

/** Renders the whole app, signed in and offline, on real SQLite and React Native's own text scale. */
export async function renderApp() {
  const services = testServices({ textScale: phoneTextScale });
  const session = { token: 'token', userId: randomUUID(), email: null, isNew: false };
  await services.vault.set('desktide.session', JSON.stringify(session));
  const App = createApp(services);
  await renderAsync(<App />);
  await screen.findByText('No entries yet today');
  return services;
}

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
