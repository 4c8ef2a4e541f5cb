export const takeaway = {
  from: 'Điều bạn rút ra ({{day}})',
  again: 'Lại là chuyện “{{tag}}”. Điều bạn rút ra lần trước ({{day}}):',
  answers: {
    tried: 'Đã thử',
    'not-yet': 'Chưa thử',
    'let-go': 'Cho qua',
  },
  thanks: {
    'not-yet': 'Hôm khác sẽ nhắc lại bạn',
    'let-go': 'Điều này vẫn còn trong nhật ký',
  },
  howItWent: 'Kết quả thế nào?',
  noteLabel: 'Một dòng thôi (không bắt buộc)',
  markTried: 'Tôi đã thử',
  wasTried: 'Bạn đã thử',
  wasLetGo: 'Bạn đã cho qua',
  reopen: 'Nhắc lại tôi',
};
