import type { LegalText } from './page';

export const TERMS: LegalText = {
  en: {
    title: 'Terms of use',
    sections: [
      [
        'Your account',
        'By using Desktide you agree to these terms. An account is for one person. Anyone who can read your e-mail can sign in as you, so keep it safe.',
      ],
      [
        'Your writing',
        "What you write belongs to you. You allow us to store and process it only to provide the app. Mind your employer's rules before you record confidential matters.",
      ],
      [
        'Premium',
        'Premium is a monthly or yearly subscription, billed by your app store at the price shown before you buy. It renews by itself unless you cancel in the store at least 24 hours before the period ends. The store handles refunds. Deleting your account does not cancel it. When Premium ends, you keep all that you wrote.',
      ],
      [
        'Not professional advice',
        'Patterns, assessments and AI answers are aids to reflection, and can be wrong. They are not medical, psychological, legal or career advice.',
      ],
      [
        'Fair use',
        "The library is for your personal use. Do not try to reach other people's data, overload the service or use it to break the law. We may close an account that does.",
      ],
      [
        'Changes and ending',
        'We provide Desktide as it is, and cannot promise that it will always be available. We publish changes to these terms on this page. You can leave at any time by deleting your account in Settings. Nothing here limits the rights that the law gives you.',
      ],
    ],
  },
  vi: {
    title: 'Điều khoản sử dụng',
    sections: [
      [
        'Tài khoản của bạn',
        'Khi dùng Desktide, bạn đồng ý với các điều khoản này. Mỗi tài khoản dành cho một người. Ai đọc được email của bạn cũng có thể đăng nhập vào tài khoản của bạn, vì vậy hãy giữ hộp thư an toàn.',
      ],
      [
        'Nội dung bạn viết',
        'Những gì bạn viết thuộc về bạn. Bạn cho phép chúng tôi lưu trữ và xử lý nội dung đó chỉ để vận hành ứng dụng. Hãy lưu ý quy định của nơi làm việc trước khi ghi lại thông tin mật.',
      ],
      [
        'Premium',
        'Premium là gói đăng ký theo tháng hoặc năm, do cửa hàng ứng dụng thu phí theo mức giá hiển thị trước khi mua. Gói tự động gia hạn, trừ khi bạn hủy trong cửa hàng ít nhất 24 giờ trước khi hết kỳ. Việc hoàn tiền do cửa hàng xử lý. Việc xóa tài khoản không hủy gói đăng ký. Khi Premium hết hạn, bạn vẫn giữ mọi thứ đã viết.',
      ],
      [
        'Không thay thế tư vấn chuyên môn',
        'Những điều lặp lại, bài tự đánh giá và câu trả lời của AI chỉ giúp bạn nhìn lại và có thể sai. Đó không phải là tư vấn y tế, tâm lý, pháp lý hay nghề nghiệp.',
      ],
      [
        'Sử dụng hợp lý',
        'Thư viện chỉ dành cho mục đích cá nhân. Không tìm cách truy cập dữ liệu của người khác, gây quá tải dịch vụ hoặc dùng dịch vụ để vi phạm pháp luật. Chúng tôi có thể đóng tài khoản vi phạm.',
      ],
      [
        'Thay đổi và chấm dứt',
        'Chúng tôi cung cấp Desktide theo hiện trạng và không thể cam kết dịch vụ luôn sẵn sàng. Mọi thay đổi về điều khoản được đăng trên trang này. Bạn có thể ngừng sử dụng bất cứ lúc nào bằng cách xóa tài khoản trong Cài đặt. Các điều khoản này không hạn chế quyền của bạn theo pháp luật.',
      ],
    ],
  },
};
