export const takeaway = {
  from: 'Điều bạn rút ra vào {{day}}',
  again: '“{{tag}}” lại xuất hiện. Điều bạn rút ra vào {{day}}:',
  answers: {
    tried: 'Đã thử',
    'not-yet': 'Chưa thử',
    'let-go': 'Cho qua',
  },
  thanks: {
    'not-yet': 'Sẽ nhắc lại vào hôm khác',
    'let-go': 'Điều này vẫn còn trong nhật ký',
  },
  howItWent: 'Kết quả thế nào?',
  noteLabel: 'Một dòng thôi (không bắt buộc)',
  markTried: 'Đánh dấu đã thử',
  wasTried: 'Bạn đã thử',
  wasLetGo: 'Bạn đã cho qua',
  reopen: 'Nhắc tôi lần nữa',
};
