import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { createFakeAudio } from './audio';
import { openDevice } from './device';
import { createMemoryFileSystem } from './files';
import { buildSession } from './session';

/** Starts a server with the starter library for this test file, and returns a function that opens devices on it. */
export function setUpLibraryServer() {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  return async function openLibraryDevice({ premiumForMs = 0, ...overrides } = {}) {
    const account = await server.signIn();
    if (premiumForMs > 0) await account.buyPremium(server.context.now() + premiumForMs);
    const audio = createFakeAudio();
    const fileSystem = createMemoryFileSystem();
    const device = await openDevice(
      {
        serverUrl: server.url,
        now: server.context.now,
        createAudioOutput: audio.createAudioOutput,
        openFileStore: fileSystem.openFileStore,
        ...overrides,
      },
      buildSession(account),
    );
    await device.journal.premium.refreshPlan();
    await device.journal.library.refresh();

    const listItems = (language = 'en') => device.journal.library.queryItems(language).read();
    const findItem = async (id, language = 'en') =>
      (await listItems(language)).find((item) => item.id === id);
    const { library, downloads, player } = device.journal;
    return { server, device, library, downloads, player, audio, fileSystem, listItems, findItem };
  };
}
