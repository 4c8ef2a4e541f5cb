import type { Language } from '@desktide/shared/content/languages';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { preferenceRecords, TODAY } from '../support/records';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { setDisplay, type Display } from './display';
import { phoneOptions, pushRecords, storedSession } from './phone';
import { createProblemLog } from './problems';
import { nextSync, settle, watchDatabaseCalls } from './settle';
import { translator } from './translator';

export { expect };

export interface AppOptions extends Partial<Display> {
  language?: Language;
  timezone?: string;
  /**
   * Where the phone's clock starts, by default at 10:00 on TODAY. A time with no offset is Vietnam's.
   * A test's first phone sets the server's clock too. Move it with `page.clock`.
   */
  now?: string | number;
  records?: unknown[];
  premium?: boolean;
  /** The `email` of an earlier phone opens a second one on the same account. */
  email?: string;
  /** False opens on the sign-in screen. The account and its records are there to sign in to. */
  signedIn?: boolean;
  onboarded?: boolean;
}

export interface App {
  page: Page;
  context: BrowserContext;
  language: Language;
  t: TFunction;
  email: string;
  /** Calls the server as this user, in a session apart from the phone's. */
  account: TestUser;
}

interface Fixtures {
  language: Language;
  problems: ReturnType<typeof createProblemLog>;
  /** The phones that this test has opened. */
  apps: App[];
  /** Opens the app on a new phone, on Today, signed in to a new account and synced. */
  openApp(options?: AppOptions): Promise<App>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  language: ['en', { option: true }],

  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: process.env.WEB_BUILD });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async problems({ server }, provide) {
    const problems = createProblemLog(server.url);
    await provide(problems);
    expect(problems.unexpected(), 'Nothing went wrong in the page').toEqual([]);
  },

  async apps({}, provide) {
    const apps: App[] = [];
    await provide(apps);
    await Promise.all(apps.map(({ context }) => context.close()));
  },

  async openApp({ browser, server, problems, apps, language: usualLanguage }, provide) {
    await provide(async (options = {}) => {
      const isFirst = apps.length === 0;
      const {
        language = usualLanguage,
        timezone = process.env.TZ,
        now = isFirst ? `${TODAY}T10:00` : server.context.now(),
        email = `${crypto.randomUUID().slice(0, 8)}@example.com`,
        records = [],
        premium = false,
        signedIn = true,
        onboarded = true,
        ...display
      } = options;
      if (isFirst) server.skipTime(new Date(now).getTime() - server.context.now());

      const account = await server.signIn(email, language);
      await pushRecords(account, preferenceRecords(onboarded ? { language, onboarded } : {}));
      await pushRecords(account, records);
      if (premium) await account.buyPremium();

      const localStorage = signedIn ? [storedSession(await server.signIn(email, language))] : [];
      const context = await browser.newContext({
        ...phoneOptions(language),
        baseURL: server.url,
        timezoneId: timezone,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      problems.watch(context);
      await watchDatabaseCalls(context);
      await context.clock.install({ time: now });

      const page = await context.newPage();
      const app = { page, context, language, t: translator(language), email, account };
      apps.push(app);
      await setDisplay(page, display);
      await Promise.all([
        signedIn && nextSync(page),
        signedIn &&
          onboarded &&
          page.waitForEvent('requestfinished', {
            predicate: (request) => request.url().endsWith('/billing/proof'),
            timeout: 0,
          }),
        page.goto('/'),
      ]);
      await page.getByRole('heading').first().waitFor();
      // Fires TabBar's PRELOAD_DELAY_MS timer, which would otherwise fire at a varying point of the test.
      await page.clock.fastForward(1500);
      await settle(page);
      return app;
    });
  },
});
