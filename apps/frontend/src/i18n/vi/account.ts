export const account = {
  title: 'Đã đăng nhập',
  section: 'Tài khoản',
  withApple: 'Bằng Apple',
  signOut: {
    label: 'Đăng xuất',
    title: 'Đăng xuất?',
    synced: 'Nhật ký đã đồng bộ xong. Bản trên máy này sẽ được gỡ, và tự tải lại khi bạn đăng nhập.',
    unsentTitle: 'Vẫn đăng xuất?',
    unsent_other: 'Còn {{count}} thay đổi chưa đồng bộ.',
    draft: 'Bạn có bản nháp đang viết dở.',
    kept: 'Nhật ký vẫn được giữ trên máy này, và chỉ mở khi chính bạn đăng nhập lại.',
  },
  delete: {
    label: 'Xóa tài khoản',
    title: 'Đã xóa là không lấy lại được',
    text: 'Ghi chép, mọi nội dung đã lưu và thông tin đăng nhập của bạn sẽ bị xóa ngay khỏi máy chủ và máy này. Bản trên các máy khác sẽ bị xóa ở lần kết nối tới.',
    export: 'Xuất một bản để giữ lại',
    subscription:
      'Việc này không hủy gói Premium. Nếu đang đăng ký, bạn cần hủy trong App Store hoặc Google Play.',
    word: 'XÓA',
    type: 'Nhập {{word}} để xác nhận',
    confirm: 'Xóa tài khoản của tôi',
  },
};
