export const player = {
  nowPlaying: 'Now playing',
  play: 'Play',
  pause: 'Pause',
  next: 'Next track',
  previous: 'Previous track',
  repeat: 'Repeat this track',
  stop: 'Stop playing',
  minimize: 'Hide the player',
  position: 'Position in the track',
  positionValue: '{{position}} of {{duration}}',
  interrupted: 'Couldn’t play',
};
