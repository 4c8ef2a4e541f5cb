export const exporting = {
  section: 'Nhật ký của bạn',
  row: 'Xuất dòng thời gian ra văn bản',
  rowDetail: 'Dùng cho kỳ đánh giá, hoặc để cất giữ',
  title: 'Xuất văn bản',
  what: 'Nội dung',
  purposes: {
    review: {
      name: 'Cho kỳ đánh giá',
      detail:
        'Bài suy ngẫm, cột mốc, chủ đề đã xong, điểm tự đánh giá và kỹ năng. Không kèm tâm trạng, nhãn hay ghi nhanh.',
      heading: 'Ghi chép cho kỳ đánh giá',
    },
    everything: {
      name: 'Toàn bộ',
      detail: 'Cả dòng thời gian, kèm tâm trạng, nhãn và ghi nhanh.',
      heading: 'Nhật ký công việc của tôi',
    },
  },
  period: 'Khoảng thời gian',
  periods: {
    '3': '3 tháng qua',
    '6': '6 tháng qua',
    '12': '12 tháng qua',
    all: 'Từ trước đến nay',
  },
  from: 'Từ ngày',
  to: 'Đến ngày',
  preview: 'Xem trước',
  readFirst: 'Đây là lời của chính bạn. Bạn đọc lại một lượt trước khi gửi đi nhé.',
  share: 'Chia sẻ',
  empty: {
    title: 'Khoảng này chưa có gì để xuất',
    action: 'Chọn lại',
  },
  counts: {
    milestone_other: '{{count}} cột mốc',
    reflection_other: '{{count}} bài suy ngẫm',
    checkin_other: '{{count}} lần ghi nhanh',
    topic_other: '{{count}} chủ đề đã hoàn thành',
    assessment_other: '{{count}} lần tự đánh giá',
  },
  labels: {
    mood: 'Tâm trạng',
    event: 'Sự việc',
    note: 'Ghi chú',
    takeaway: 'Điều rút ra',
    outcome: 'Kết quả',
  },
  tried: 'Đã thử vào {{date}}',
  shareStory: 'Chia sẻ chuyện này',
};
