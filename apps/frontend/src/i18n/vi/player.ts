export const player = {
  nowPlaying: 'Đang nghe',
  play: 'Phát',
  pause: 'Tạm dừng',
  next: 'Bài tiếp theo',
  previous: 'Bài trước',
  repeat: 'Lặp lại bài này',
  stop: 'Ngừng nghe',
  minimize: 'Thu nhỏ trình phát',
  position: 'Vị trí trong bài',
  positionValue: '{{position}} trên {{duration}}',
  interrupted: 'Chưa phát được',
};
