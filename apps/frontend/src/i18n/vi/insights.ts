export const insights = {
  mood: {
    title: 'Tâm trạng',
    span: 'Khoảng thời gian',
    average_other: 'Trung bình {{mood}} · {{count}} ngày',
    summary: 'Tâm trạng theo thang điểm 5, từ {{first}} đến {{last}}. {{days}}.',
    empty: 'Tâm trạng của bạn sẽ hiện ở đây',
    showAll: 'Xem từng ngày',
    showFewer: 'Thu gọn',
  },
  patterns: 'Điều lặp lại',
  weighs: 'Điều hay làm bạn nặng lòng',
  lifts: 'Điều hay tiếp sức cho bạn',
  eased: 'Điều đã dịu bớt',
  row: {
    none: '30 ngày qua không có',
    rising: 'dạo này nhiều hơn',
    eased: 'kỳ trước có {{before}}',
    mood: 'tâm trạng {{mood}}/5',
    last: 'lần cuối {{date}}',
  },
  waiting: {
    title_other: 'Ghi thêm {{count}} ngày để thấy điều lặp lại',
    progress: 'Đã ghi {{done}}/{{total}} ngày. Không cần phải liên tiếp.',
  },
  none: {
    title: 'Chưa có điều gì lặp lại ba lần trong 30 ngày',
    text: 'Không sao cả, đâu phải tháng nào cũng có chuyện lặp lại. Thêm một dòng khi ghi nhanh sẽ giúp bạn dễ nhận ra hơn.',
  },
  noticed: 'Những điều đã xuất hiện',
};
