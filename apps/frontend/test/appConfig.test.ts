import { execFileSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';

let ios;
let manifest;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { modResults } = JSON.parse(output)._internal;
  ios = modResults.ios;
  manifest = modResults.android.manifest.manifest;
}, 60_000);

test('Sign in with Apple is the only iOS entitlement', () => {
  expect(Object.keys(ios.entitlements)).toEqual(['com.apple.developer.applesignin']);
});

test('iOS declares no permission that needs a usage description', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the Android manifest requests only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('Android neither backs up nor transfers the journal', () => {
  // Since Android 12, device transfer ignores `allowBackup`. These rules include only shared preferences.
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('a change of font scale does not recreate the Android activity', () => {
  expect(manifest.application[0].activity[0].$['android:configChanges']).toContain('fontScale');
});
