export const journey = {
  parts: {
    timeline: 'Dòng thời gian',
    milestones: 'Cột mốc',
    skills: 'Kỹ năng',
    streak: 'Chuỗi',
  },
  search: {
    label: 'Tìm trong nhật ký',
    short: 'Tìm',
    clear: 'Xóa từ đang tìm',
    none: 'Không tìm thấy gì',
    advice: 'Bạn thử bớt từ đi, hoặc gõ không dấu xem sao.',
    showAll: 'Xem tất cả',
  },
  show: 'Xem',
  filters: {
    all: 'Tất cả',
    entry: 'Ghi chép',
    reflection: 'Suy ngẫm',
    milestone: 'Cột mốc',
    assessment: 'Tự đánh giá',
    topic: 'Chủ đề',
  },
  topicDone: 'Chủ đề đã hoàn thành',
  empty: {
    entry: {
      title: 'Hành trình bắt đầu từ đây',
      text: 'Những ngày bạn ghi lại sẽ lần lượt hiện trên dòng thời gian này.',
      action: 'Ghi nhanh',
    },
    reflection: {
      title: 'Chưa có bài suy ngẫm nào',
      text: 'Mỗi bài là một câu chuyện để bạn kể trong kỳ đánh giá hay buổi phỏng vấn.',
      action: 'Suy ngẫm sâu',
    },
    milestone: {
      title: 'Chưa có cột mốc nào',
      text: 'Một công việc mới, một lần thăng chức, một dự án đã xong. Chuyện nhiều năm trước cũng tính.',
      action: 'Thêm cột mốc',
    },
    assessment: {
      title: 'Bạn chưa tự đánh giá lần nào',
      text: 'Mười lăm câu hỏi giúp bạn thấy mình đang ở đâu.',
      action: 'Bắt đầu trả lời',
    },
    topic: {
      title: 'Chưa hoàn thành chủ đề nào',
      text: 'Chủ đề nào bạn rèn luyện xong sẽ hiện ở đây.',
      action: 'Đến mục Rèn luyện',
    },
  },
};
