/** Records what the player asks of the audio output. `emit` sends it an event, as the operating system would. */
export function createFakeAudio() {
  const audio = {
    loadedSources: [],
    isPlaying: false,
    isLooping: false,
    isReleased: false,
    positionSec: 0,
    emit: (_event) => {},
    createAudioOutput(onEvent) {
      audio.emit = onEvent;
      return {
        load(source) {
          audio.loadedSources.push(source);
          Object.assign(audio, { isPlaying: false, isLooping: false, positionSec: 0 });
          queueMicrotask(() => onEvent({ type: 'loaded' }));
        },
        play: () => void (audio.isPlaying = true),
        pause: () => void (audio.isPlaying = false),
        seek: async (positionSec) => void (audio.positionSec = positionSec),
        setLooping: (isLooping) => void (audio.isLooping = isLooping),
        release: () => void Object.assign(audio, { isPlaying: false, isReleased: true }),
      };
    },
  };
  return audio;
}
