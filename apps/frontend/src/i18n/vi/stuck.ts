export const stuck = {
  title: 'Tôi đang vướng ở đâu?',
  header: 'AI phân tích',
  intro: {
    title: 'Thêm một góc nhìn',
    text: 'AI xem lại {{days}} ngày qua để tìm điều hay lặp lại và cách bạn có thể gỡ.',
  },
  start: 'Phân tích ghi chép',
  again: 'Phân tích lại',
  struggle: 'Chỗ bạn hay vướng',
  situations: 'Tình huống lặp lại',
  emotions: 'Cảm xúc lặp lại',
  actions: 'Bạn có thể thử',
  noEntries: {
    title: 'Chưa có gì để phân tích',
    text: 'Bạn chưa có ghi chép nào trong {{days}} ngày qua. Bạn ghi vài ngày rồi quay lại nhé.',
  },
};
