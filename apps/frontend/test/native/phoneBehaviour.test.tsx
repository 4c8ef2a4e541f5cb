import { dayOf } from '@desktide/shared/rules/days';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { testNotifier } from '../support/notifier';
import { enterText, pressButton, renderApp } from './renderApp';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => jest.clearAllMocks());

test('a field error is announced to the screen reader', async () => {
  await renderApp();
  await pressButton('Reflect deeper');
  await enterText('Give it a short title', 'a'.repeat(81));

  expect(announceForAccessibility.mock.calls).toEqual([[screen.getByRole('alert').props.children]]);
});

test('each change of step is announced to the screen reader', async () => {
  await renderApp();
  await pressButton('Reflect deeper');
  await enterText('Give it a short title', 'Renewal call');
  await pressButton('Next');
  await pressButton('Back');

  expect(announceForAccessibility.mock.calls).toEqual([['Step 2 of 4'], ['Step 1 of 4']]);
});

test('a tab has a role that the screen reader knows', async () => {
  await renderApp();
  const expectedRole = Platform.select({ ios: 'button', android: 'tab' });

  expect(await screen.findByRole(expectedRole, { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp();
  await pressButton('Good');
  await screen.findByText('Save');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Date: Today');

  expect(dismiss).toHaveBeenCalledTimes(1);
  Keyboard.isVisible.mockRestore();
});

test('a reminder that launches the app opens a check-in', async () => {
  const onTap = (listener) => {
    listener(`${dayOf(Date.now())}_0_en`);
    return () => {};
  };
  await renderApp({ notifier: { ...testNotifier(), onTap } });

  expect(await screen.findByLabelText('Date: Today')).toBeOnTheScreen();
});
