export const assistant = {
  title: 'Trợ lý AI',
  welcome: {
    title: 'Hỏi nhật ký của bạn',
    text: 'Trợ lý trả lời dựa trên những gì bạn viết trong {{days}} ngày qua, kèm các ghi chép đã dùng.',
  },
  startersTitle: 'Bạn thử hỏi',
  starters: {
    stress: 'Điều gì làm tôi căng thẳng nhất?',
    energy: 'Điều gì tiếp sức cho tôi?',
    review: 'Kỳ đánh giá này tôi nên kể thành quả nào?',
    interview: 'Đi phỏng vấn, tôi nên kể chuyện gì?',
  },
  question: 'Câu hỏi của bạn',
  placeholder: 'Nhập câu hỏi',
  send: 'Gửi',
  answered: 'Đã có câu trả lời',
  showEarlier: 'Xem tin nhắn cũ hơn',
  clear: {
    action: 'Xóa trò chuyện',
    title: 'Xóa cuộc trò chuyện này?',
    message: 'Cuộc trò chuyện sẽ bị xóa trên mọi thiết bị. Ghi chép của bạn vẫn còn.',
  },
};
