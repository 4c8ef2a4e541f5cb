export const skill = {
  title: 'Kỹ năng',
  new: 'Kỹ năng mới',
  delete: 'Xóa kỹ năng này?',
  name: 'Tên kỹ năng',
  nameMissing: 'Bạn nhập tên kỹ năng nhé.',
  example: 'Ví dụ: Lập kế hoạch',
  repeated: 'Bạn đã có kỹ năng “{{name}}”. Mở kỹ năng đó trong danh sách để đổi mức.',
  level: 'Mức độ',
  standing: '{{name}} · mức {{level}}/{{top}}',
  levels: {
    '1': { name: 'Mới bắt đầu', meaning: 'Tôi đang học những điều cơ bản' },
    '2': { name: 'Đang quen dần', meaning: 'Tôi làm được khi có người hỗ trợ' },
    '3': { name: 'Làm được', meaning: 'Tôi tự làm mà không cần ai kèm' },
    '4': { name: 'Thành thạo', meaning: 'Tôi xử lý được cả những ca khó' },
    '5': { name: 'Chuyên sâu', meaning: 'Tôi hướng dẫn được người khác' },
  },
  empty: {
    title: 'Chưa có kỹ năng nào',
    text: 'Ghi lại những gì bạn làm được, rồi nâng mức lên khi bạn tiến bộ.',
    action: 'Thêm kỹ năng',
  },
};
