export const streak = {
  current: 'Chuỗi hiện tại',
  best: 'Chuỗi dài nhất',
  lately: 'Đã ghi {{logged}}/{{span}} ngày qua',
  hint: 'Chạm vào một ngày để xem lại hoặc ghi bù.',
  notLogged: 'Chưa có ghi chép',
  addCheckIn: 'Ghi nhanh cho ngày này',
};
