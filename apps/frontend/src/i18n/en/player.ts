export const player = {
  status: { loading: 'Loading', playing: 'Now playing', paused: 'Paused', failed: 'Couldn’t play' },
  openHint: 'Opens the player',
  play: 'Play',
  pause: 'Pause',
  next: 'Next track',
  previous: 'Previous track',
  repeat: 'Repeat this track',
  stop: 'Stop playing',
  minimize: 'Hide the player',
  position: 'Position in the track',
  positionValue: '{{position}} of {{duration}}',
};
