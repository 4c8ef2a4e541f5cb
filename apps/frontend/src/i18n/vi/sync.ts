export const sync = {
  now: 'Đồng bộ ngay',
  running: 'Đang đồng bộ',
  done: 'Đã đồng bộ xong',
  paused: 'Đồng bộ đang tạm dừng',
  unsent_other: '{{count}} thay đổi chờ đồng bộ',
  offline: 'Bạn đang ngoại tuyến. Mọi thứ vẫn được lưu trên máy này.',
  unreachable: 'Máy chủ chưa phản hồi. Ứng dụng sẽ tự thử lại.',
  outdated: 'Một phần nhật ký được ghi bằng bản Desktide mới hơn. Hãy cập nhật ứng dụng để xem.',
  first: {
    title: 'Đang tải nhật ký về máy',
    starting: 'Bạn cứ viết trong lúc chờ.',
    soFar_other: 'Đã có {{count}} ghi chép. Bạn cứ viết trong lúc chờ.',
    paused: 'Sẽ tải tiếp khi kết nối được máy chủ.',
  },
  refused: {
    title_other: '{{count}} mục chưa đồng bộ được',
    text: 'Nội dung vẫn còn trên máy này. Hãy sửa rồi lưu để thử lại.',
  },
  replaced: {
    title: 'Nội dung trước đây',
    why: 'Ghi chép này đã được sửa trên máy khác.',
    text: 'Máy này giữ lại phần đã bị thay. Khi bạn khôi phục, nội dung hiện tại cũng được giữ ở đây.',
    restore: 'Khôi phục',
    fields: {
      note: 'Ghi chú',
      title: 'Tiêu đề',
      moment: 'Khoảnh khắc đó',
      valueNote: 'Điều quan trọng',
      takeaway: 'Điều rút ra',
      followUpNote: 'Kết quả khi thử',
    },
  },
};
