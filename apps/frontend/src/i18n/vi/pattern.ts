export const pattern = {
  title: 'Điều lặp lại',
  count: {
    alone: '{{entries}} trong 30 ngày',
    up: '{{entries}} trong 30 ngày, tăng từ {{before}}',
    down: '{{entries}} trong 30 ngày, giảm từ {{before}}',
    same: '{{entries}} trong 30 ngày, bằng 30 ngày trước đó',
  },
  strip: 'Xuất hiện vào {{dates}}',
  stripEmpty: 'Không xuất hiện trong 30 ngày qua',
  moodWith: 'trong {{days}} ngày này',
  moodWithout: 'trong {{days}} ngày khác',
  comesWith: 'Hay đi cùng',
  share: '{{part}} trên {{whole}} lần',
  weekday: '{{part}} trên {{whole}} lần rơi vào {{weekday}}',
  values: 'Điều bạn hay coi trọng lúc đó: {{values}}',
  value: '{{value}} ({{times}} lần)',
  basis: 'Tính từ {{days}} bạn có ghi. Số liệu cho thấy điều gì đi cùng nhau, không nói lên nguyên nhân.',
  basisBoth:
    'Tính từ {{days}} bạn có ghi, và {{before}} ngày của kỳ trước. Số liệu cho thấy điều gì đi cùng nhau, không nói lên nguyên nhân.',
  takeaways: 'Điều bạn từng tự nhủ',
  entries: 'Các ghi chép',
};
