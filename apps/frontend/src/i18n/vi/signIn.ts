export const signIn = {
  title: 'Nhìn rõ nhịp lên xuống của công việc',
  promise: 'Nhật ký đi làm của riêng bạn, chỉ hai phút mỗi ngày.',
  email: 'Email của bạn',
  emailExample: 'ban@example.com',
  send: 'Gửi mã đăng nhập',
  submit: 'Đăng nhập',
  code: {
    title: 'Bạn mở hộp thư nhé',
    sent: 'Mã gồm {{length}} chữ số đã được gửi tới',
    label: 'Mã đăng nhập',
    hint: 'Mã dùng được trong {{minutes}} phút. Nếu chưa thấy, bạn xem thử mục thư rác.',
    resendIn: 'Có thể lấy mã mới sau {{seconds}} giây',
    resend: 'Gửi mã mới',
    resent: 'Đã gửi mã mới',
  },
};
