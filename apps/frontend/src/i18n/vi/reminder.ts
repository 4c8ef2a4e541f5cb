export const reminder = {
  section: 'Lời nhắc',
  title: 'Nhắc mỗi ngày',
  body: 'Chỉ ghi tâm trạng thôi cũng đủ.',
  time: 'Giờ nhắc',
  skips: 'Ngày nào bạn ghi rồi thì không nhắc nữa',
  onThePhone: 'Lời nhắc sẽ đến trên điện thoại, không hiện ở trình duyệt này',
  blocked: 'Máy này đang tắt thông báo của Desktide nên lời nhắc chưa đến được.',
  allow: {
    denied: 'Bật trong Cài đặt',
    undetermined: 'Cho phép thông báo',
  },
};
