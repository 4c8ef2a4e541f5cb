import { describe, expect, test } from 'vitest';
import { setUpLibraryServer } from './support/library';

const HOUR_MS = 3_600_000;
const PREMIUM_FOR_A_DAY = { premiumForMs: 24 * HOUR_MS };
const FREE_TRACKS = ['low-tide', 'lights-off', 'slow-breath'];
const PREMIUM_TRACK = 'rain-on-the-roof';

const openLibraryDevice = setUpLibraryServer();

/** Resolves with the player's state once it is not loading. */
function waitUntilLoaded({ state }) {
  return new Promise((resolve) => {
    const resolveIfLoaded = (current) => current.status !== 'loading' && resolve(current);
    state.subscribe(resolveIfLoaded);
    resolveIfLoaded(state.getState());
  });
}

async function playTrack({ player, findItem, listItems }, trackId) {
  const queue = (await listItems()).filter(({ type }) => type === 'audio');
  player.play(await findItem(trackId), queue);
  await waitUntilLoaded(player);
}

async function openPlaying(trackId, options = {}) {
  const context = await openLibraryDevice(options);
  await playTrack(context, trackId);
  expect(context.audio.isPlaying).toBe(true);
  return context;
}

async function getSourceHttpStatus(audio) {
  return (await fetch(audio.loadedSources.at(-1).uri, { method: 'HEAD' })).status;
}

describe('queue', () => {
  test('a free user cycles through exactly three tracks', async () => {
    const { player } = await openPlaying(FREE_TRACKS.at(-1));
    const trackIds = [];
    for (let skipCount = 0; skipCount < 4; skipCount++) {
      player.skipToNext();
      trackIds.push((await waitUntilLoaded(player)).track.id);
    }
    expect(trackIds).toEqual([...FREE_TRACKS, FREE_TRACKS[0]]);
  });

  test('a finished track is followed by the next one', async () => {
    const { player, audio } = await openPlaying(FREE_TRACKS[0]);
    audio.emit({ type: 'finished' });
    expect(await waitUntilLoaded(player)).toMatchObject({ track: { id: FREE_TRACKS[1] }, status: 'playing' });
  });

  test('a duplicate finished event skips no track', async () => {
    const { player, audio } = await openPlaying(FREE_TRACKS[0]);
    audio.emit({ type: 'finished' });
    audio.emit({ type: 'finished' });
    expect((await waitUntilLoaded(player)).track.id).toBe(FREE_TRACKS[1]);
  });

  test('playback ends after the last unlocked track', async () => {
    const { player, audio } = await openPlaying(FREE_TRACKS.at(-1));
    audio.emit({ type: 'finished' });
    expect(player.state.getState()).toMatchObject({
      track: { id: FREE_TRACKS.at(-1) },
      status: 'paused',
      positionSec: 0,
    });
  });

  test('previous restarts a track that has played for more than three seconds', async () => {
    const { player } = await openPlaying(FREE_TRACKS[1]);
    player.seek(4);
    player.skipToPrevious();
    expect(player.state.getState()).toMatchObject({ track: { id: FREE_TRACKS[1] }, positionSec: 0 });
  });

  test('previous at the start of a track goes to the one before', async () => {
    const { player } = await openPlaying(FREE_TRACKS[1]);
    player.skipToPrevious();
    expect((await waitUntilLoaded(player)).track.id).toBe(FREE_TRACKS[0]);
  });

  test('previous goes to the track before one that was locked by an expiry', async () => {
    const { server, player } = await openPlaying(PREMIUM_TRACK, PREMIUM_FOR_A_DAY);
    server.skipTime(25 * HOUR_MS);
    player.skipToPrevious();
    expect((await waitUntilLoaded(player)).track.id).toBe(FREE_TRACKS.at(-1));
  });

  test('two quick skips load only the second track', async () => {
    const { player, audio } = await openPlaying(FREE_TRACKS[0]);
    player.skipToNext();
    player.skipToNext();
    await waitUntilLoaded(player);
    expect(audio.loadedSources.map(({ title }) => title)).toEqual(['Low tide', 'Slow breath']);
  });
});

describe('a signed URL', () => {
  test('is renewed when a track resumes after it has expired', async () => {
    const { server, player, audio } = await openPlaying(PREMIUM_TRACK, PREMIUM_FOR_A_DAY);
    player.seek(42);
    player.pause();
    server.skipTime(HOUR_MS);
    expect(await getSourceHttpStatus(audio)).toBe(402);

    player.resume();
    await waitUntilLoaded(player);
    expect(await getSourceHttpStatus(audio)).toBe(200);
    expect(audio).toMatchObject({ isPlaying: true, positionSec: 42 });
  });

  test('is renewed when the lock screen resumes a track after it has expired', async () => {
    const { server, player, audio } = await openPlaying(PREMIUM_TRACK, PREMIUM_FOR_A_DAY);
    audio.emit({ type: 'status', isPlaying: false, positionSec: 42 });
    server.skipTime(HOUR_MS);
    audio.emit({ type: 'status', isPlaying: true, positionSec: 42 });
    await waitUntilLoaded(player);
    expect(await getSourceHttpStatus(audio)).toBe(200);
    expect(audio).toMatchObject({ isPlaying: true, positionSec: 42 });
  });

  test('stays valid through thirty repeats', async () => {
    const { server, player, audio } = await openPlaying(PREMIUM_TRACK, PREMIUM_FOR_A_DAY);
    player.toggleRepeat();
    for (let repeatCount = 0; repeatCount < 30; repeatCount++) {
      server.skipTime(player.state.getState().track.durationSec * 1000);
      expect(await getSourceHttpStatus(audio)).toBe(200);
      audio.emit({ type: 'status', isPlaying: true, positionSec: 0 });
      await waitUntilLoaded(player);
    }
    expect(audio).toMatchObject({ isPlaying: true, isLooping: true });
  });

  test('is reused after a short pause', async () => {
    const { server, player, audio } = await openPlaying(PREMIUM_TRACK, PREMIUM_FOR_A_DAY);
    player.pause();
    server.skipTime(60_000);
    player.resume();
    await waitUntilLoaded(player);
    expect(audio.loadedSources).toHaveLength(1);
  });
});

describe('a downloaded track', () => {
  async function openWithDownloadedTrack() {
    const context = await openLibraryDevice(PREMIUM_FOR_A_DAY);
    await context.downloads.start(await context.findItem(PREMIUM_TRACK));
    return context;
  }

  test('plays from its file', async () => {
    const context = await openWithDownloadedTrack();
    await playTrack(context, PREMIUM_TRACK);
    expect(context.audio.loadedSources[0].uri).toMatch(/^file:/);
  });

  test('is streamed when its file is missing', async () => {
    const context = await openWithDownloadedTrack();
    context.fileSystem.files.clear();
    await playTrack(context, PREMIUM_TRACK);
    expect(await getSourceHttpStatus(context.audio)).toBe(200);
  });

  test('does not resume after Premium has expired', async () => {
    const context = await openWithDownloadedTrack();
    const { server, player } = context;
    await playTrack(context, PREMIUM_TRACK);
    player.pause();
    server.skipTime(25 * HOUR_MS);
    player.resume();
    expect(await waitUntilLoaded(player)).toMatchObject({ status: 'paused', failure: 'premium_required' });
  });
});

describe('output events', () => {
  test('a pause from the lock screen pauses the player', async () => {
    const { player, audio } = await openPlaying(FREE_TRACKS[0]);
    audio.emit({ type: 'status', isPlaying: false, positionSec: 12 });
    expect(player.state.getState()).toMatchObject({ status: 'paused', positionSec: 12 });
  });

  test.each([
    [true, 'playback_failed'],
    [false, 'offline'],
  ])('an error with online=%s is reported as %s', async (isOnline, expected) => {
    const { device, player, audio } = await openPlaying(FREE_TRACKS[0]);
    device.services.online.set(isOnline);
    audio.emit({ type: 'error' });
    expect(player.state.getState()).toMatchObject({ status: 'paused', failure: expected });
  });

  test('resuming after an error continues from the same position', async () => {
    const { player, audio } = await openPlaying(FREE_TRACKS[0]);
    audio.emit({ type: 'status', isPlaying: true, positionSec: 80 });
    audio.emit({ type: 'error' });
    player.resume();
    expect(await waitUntilLoaded(player)).toMatchObject({ status: 'playing', failure: null });
    expect(audio.positionSec).toBe(80);
  });
});

test('signing out releases the audio output', async () => {
  const { device, audio } = await openPlaying(FREE_TRACKS[0]);
  await device.app.session.signOut(async () => true);
  expect(audio.isReleased).toBe(true);
});
