import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import config from '../../app.json';
import type { AudioEvent, AudioOutput } from './audio';

/** expo-audio has one API for iOS, Android and browsers. */
export function createExpoAudioOutput(onEvent: (event: AudioEvent) => void): AudioOutput {
  // iOS suspends a backgrounded app whose audio session is deactivated between two tracks.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let isLoading = false;
  let hasLockScreenControls = false;

  // Lock-screen controls require `doNotMix`.
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).catch(() => onEvent({ type: 'error' }));

  /** Buffering counts as playing. Android, browsers and iOS each report it in a different field. */
  function isPlaying(status: AudioStatus): boolean {
    return status.playing || player.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate';
  }

  /** Android stops background playback after about three minutes unless these controls are active. */
  function showLockScreenControls(title: string): void {
    const metadata = { title, artist: config.expo.name };
    // On iOS, every `setActiveForLockScreen` call registers another set of remote command handlers.
    if (hasLockScreenControls) player.updateLockScreenMetadata(metadata);
    else player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
    hasLockScreenControls = true;
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      onEvent({ type: 'error' });
    } else if (isLoading) {
      // `status.isLoaded` can still describe the previous source, because events are queued.
      if (!player.isLoaded) return;
      isLoading = false;
      onEvent({ type: 'loaded' });
    } else if (status.didJustFinish) {
      onEvent({ type: 'finished' });
    } else {
      onEvent({ type: 'status', isPlaying: isPlaying(status), positionSec: status.currentTime });
    }
  });

  return {
    load({ uri, title }) {
      isLoading = true;
      player.pause();
      player.replace({ uri });
      showLockScreenControls(title);
    },
    play: () => player.play(),
    pause: () => player.pause(),
    // The iOS seek tolerance defaults to infinity.
    seek: (positionSec) => player.seekTo(positionSec, 0, 0),
    setLooping(isLooping) {
      player.loop = isLooping;
    },
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
