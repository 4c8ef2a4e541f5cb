export const player = {
  status: { loading: 'Đang tải', playing: 'Đang phát', paused: 'Đã tạm dừng', failed: 'Chưa phát được' },
  openHint: 'Mở trình phát',
  play: 'Phát',
  pause: 'Tạm dừng',
  next: 'Bài tiếp theo',
  previous: 'Bài trước',
  repeat: 'Lặp lại bài này',
  stop: 'Ngừng nghe',
  minimize: 'Thu nhỏ trình phát',
  position: 'Vị trí trong bài',
  positionValue: '{{position}} trên {{duration}}',
};
