export const entry = {
  title: 'Ghi chép',
  kinds: {
    checkin: 'Ghi nhanh',
    reflection: 'Suy ngẫm',
  },
  feeling: {
    '1': 'Thấy rất tệ',
    '2': 'Thấy không vui',
    '3': 'Thấy tạm ổn',
    '4': 'Thấy vui',
    '5': 'Thấy rất vui',
  },
  note: 'Ghi chú của bạn',
  mattered: 'Điều quan trọng',
  reflect: 'Suy ngẫm thêm',
  gone: 'Ghi chép này đã bị xóa',
  delete: {
    title: 'Xóa ghi chép này?',
    message: 'Ghi chép sẽ bị xóa khỏi mọi thiết bị của bạn và không thể khôi phục.',
  },
  tags: {
    title: 'Nhãn',
    add: 'Thêm nhãn',
    remove: 'Bỏ nhãn {{tag}}',
    written: 'Bạn đã viết {{words}}',
    picked: {
      checkin: 'Từ câu trả lời của bạn',
      reflection: 'Từ loại sự việc bạn chọn',
    },
    added: 'Do bạn thêm',
    read: 'Từ những gì bạn viết',
  },
};
