export const today = {
  greeting: {
    morning: 'Chào buổi sáng',
    afternoon: 'Chào buổi chiều',
    evening: 'Chào buổi tối',
  },
  streak_other: 'Chuỗi {{count}} ngày liên tiếp',
  question: 'Hôm nay đi làm thế nào?',
  reflect: 'Suy ngẫm sâu',
  entries: 'Ghi chép hôm nay',
  empty: {
    title: 'Hôm nay chưa có ghi chép nào',
    text: 'Chạm vào một gương mặt ở trên. Chỉ ghi tâm trạng thôi cũng đủ.',
  },
};
