export const milestone = {
  title: 'Cột mốc',
  new: 'Cột mốc mới',
  delete: 'Xóa cột mốc này?',
  name: 'Tiêu đề',
  nameMissing: 'Bạn đặt tiêu đề cho cột mốc nhé.',
  example: 'Ví dụ: Lên trưởng nhóm',
  category: 'Loại',
  categories: {
    promotion: 'Thăng chức',
    'new-job': 'Công việc mới',
    project: 'Dự án',
    certificate: 'Chứng chỉ',
    other: 'Khác',
  },
  note: 'Ghi chú (không bắt buộc)',
  notePlaceholder: 'Bạn đã làm gì, kết quả ra sao',
};
