export const ai = {
  consent: {
    title: 'Trước khi dùng AI',
    message:
      'Khi bạn yêu cầu, Desktide gửi những nội dung sau đến nhà cung cấp AI. Bạn có thể tắt AI trong Cài đặt.',
    entries: {
      title: 'Trợ lý và phân tích',
      detail: 'Các ghi chép đã lưu trong {{days}} ngày qua và đoạn trò chuyện gần đây. Không gửi bản nháp.',
    },
    steps: { title: 'Gợi ý các bước', detail: 'Chỉ tên chủ đề.' },
    documents: {
      title: 'Đọc JD và CV',
      detail:
        'Kỹ năng của bạn và nội dung đã che thông tin cá nhân, sau khi bạn xác nhận. Không gửi tệp gốc.',
    },
    agree: 'Đồng ý và tiếp tục',
    decline: 'Để sau',
    setting: 'Cho phép dùng AI',
    settingDetail: 'Chỉ gửi ghi chép khi bạn yêu cầu',
  },
  reading: 'Đang đọc ghi chép của bạn',
  sources: {
    title: 'Ghi chép AI đã dùng',
    link_other: 'Dựa trên {{count}} ghi chép',
    deleted_other: '{{count}} ghi chép đã bị xóa sau đó',
  },
  steps: { suggest: 'Nhờ AI gợi ý các bước', added: 'Đã thêm các bước. Bạn sửa cho hợp nhé.' },
  disclaimer: 'AI có thể sai. Bạn nên đối chiếu với ghi chép của mình.',
};
