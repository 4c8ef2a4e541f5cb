export const onboarding = {
  card: 'Trang {{card}} trên {{total}}',
  purpose: 'Mỗi ngày một chút',
  purposeText: 'Ghi vài tuần, bạn sẽ thấy điều thường ngày khó nhận ra.',
  privacy: 'Nhật ký là của bạn',
  privacyText: 'Cứ viết cả những điều bạn không nói trong cuộc họp.',
  points: {
    log: { title: 'Ghi lại một ngày', text: 'Ghi nhanh một dòng, hoặc suy ngẫm sâu.' },
    see: { title: 'Thấy điều lặp lại', text: 'Bắt đầu hiện ra sau bảy ngày ghi chép.' },
    tell: { title: 'Kể chuyện của mình', text: 'Có sẵn ví dụ thật cho kỳ đánh giá tới.' },
    yours: { title: 'Người dùng khác không thấy', text: 'Không bảng tin, quảng cáo hay theo dõi.' },
    stored: {
      title: 'Lưu để đồng bộ',
      text: 'Ghi chép nằm trên máy này và máy chủ của chúng tôi, không được mã hóa đầu cuối.',
    },
    erase: { title: 'Xóa lúc nào tùy bạn', text: 'Xóa tài khoản là xóa hết mọi nội dung.' },
  },
  reminder: {
    title: 'Nhắc sau giờ làm?',
    text: 'Mỗi ngày một lời nhắc nhẹ. Bạn có thể đổi giờ hoặc tắt trong Cài đặt.',
    time: 'Giờ nhắc',
    change: 'Đổi giờ nhắc',
    accept: 'Bật lời nhắc',
    skip: 'Để sau',
  },
};
