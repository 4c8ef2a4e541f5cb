export const pattern = {
  title: 'Điều lặp lại',
  count: {
    alone: '{{entries}} trong 30 ngày',
    up: '{{entries}} trong 30 ngày, tăng so với kỳ trước ({{before}})',
    down: '{{entries}} trong 30 ngày, giảm so với kỳ trước ({{before}})',
    same: '{{entries}} trong 30 ngày, bằng kỳ trước',
  },
  strip: 'Xuất hiện vào {{dates}}',
  stripEmpty: 'Không xuất hiện trong 30 ngày qua',
  moodWith: 'tâm trạng {{days}} ngày này',
  moodWithout: 'tâm trạng {{days}} ngày khác',
  comesWith: 'Hay đi cùng',
  share: '{{part}} trên {{whole}} lần',
  weekday: '{{part}} trên {{whole}} lần rơi vào {{weekday}}',
  values: 'Những lúc đó, bạn thường coi trọng',
  value: '{{value}} · {{times}} lần',
  basis:
    'Dựa trên {{days}} bạn đã ghi. Số liệu chỉ cho thấy những điều hay đi cùng nhau, không nói lên nguyên nhân.',
  basisBoth:
    'Dựa trên {{days}} bạn đã ghi kỳ này và {{before}} ngày kỳ trước (mỗi kỳ 30 ngày). Số liệu chỉ cho thấy những điều hay đi cùng nhau, không nói lên nguyên nhân.',
  takeaways: 'Điều bạn từng tự nhủ',
  entries: 'Các ghi chép',
};
