import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { readSettings } from '../src/core/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://desktide@db.example/desktide',
  SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'Desktide <hello@example.com>',
};

const APPLE = {
  APPLE_CLIENT_ID: 'app.desktide',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ format: 'pem', type: 'pkcs8' })
    .toString(),
};

test('four settings are enough, and the rest default to what is safe', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' })).toEqual({
    ...REQUIRED,
    HOST: '127.0.0.1',
    PORT: 4000,
    PROXIES: 0,
    IP_LIMIT: 120,
    LOG_LEVEL: 'info',
  });
  expect(readSettings({ ...REQUIRED, ...APPLE, PROXIES: '1' })).toMatchObject({ PROXIES: 1, apple: APPLE });
});

test.each(Object.keys({ ...REQUIRED, ...APPLE }))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...REQUIRED, ...APPLE, [name]: '' })).toThrow(
    new RegExp(`^${name} is missing: set it to (?!undefined)`),
  );
});

test.each([
  'DATABASE_URL',
  'SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'PORT',
  'PROXIES',
  'LOG_LEVEL',
  'APPLE_PRIVATE_KEY',
])('a wrong %s is named, and its value is not shown', (name) => {
  expect(() => readSettings({ ...REQUIRED, ...APPLE, [name]: 'hunter2' })).toThrow(
    new RegExp(`^${name} is wrong(?!.*(hunter2|undefined))`),
  );
});
