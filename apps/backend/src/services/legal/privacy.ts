import { AI_CONTEXT_DAYS } from '@desktide/shared/schemas/ai';
import type { LegalText } from './page';

export const PRIVACY: LegalText = {
  en: {
    title: 'Privacy policy',
    sections: [
      [
        'Your journal is yours',
        'No other user can see what you write. Desktide has no feed, no ads and no tracking, and we do not sell your data.',
      ],
      [
        'What we store',
        'Your e-mail address or Apple identifier, your settings, the state of your subscription, and what you save: entries, topics, assessments, milestones, skills, assistant chats and document analyses. Drafts stay on your device.',
      ],
      [
        'Where it is kept',
        'On your device, and on our server so that it can sync. It is not end-to-end encrypted, so those who run the server could technically read it. We use it only to provide the app. Your address goes to our mail provider to deliver sign-in codes.',
      ],
      [
        'AI features',
        `Nothing goes to an AI provider until you agree and ask. The assistant and insights then send your entries of the last ${AI_CONTEXT_DAYS} days and the recent conversation. Step suggestions send the topic's name. The document reader sends your skills and the masked text that you confirmed; the original file never leaves your device.`,
      ],
      [
        'Crash reports and logs',
        "A crash report holds the kind of error, its place in our code, the app's version and the platform. It holds none of your words and is not tied to your account. To limit abuse, we keep a scrambled form of your IP address for about an hour.",
      ],
      [
        'Export and deletion',
        'In Settings you can export your timeline or delete your account. Deletion removes your content and your address from our database at once, and from your other devices when they next connect. Copies in backups disappear as those backups expire.',
      ],
    ],
  },
  vi: {
    title: 'Chính sách quyền riêng tư',
    sections: [
      [
        'Nhật ký là của bạn',
        'Không người dùng nào khác xem được những gì bạn viết. Desktide không có bảng tin, không quảng cáo, không theo dõi hành vi, và chúng tôi không bán dữ liệu của bạn.',
      ],
      [
        'Chúng tôi lưu những gì',
        'Địa chỉ email hoặc mã định danh Apple, các cài đặt, tình trạng gói đăng ký và những gì bạn lưu: ghi chép, chủ đề, bài tự đánh giá, cột mốc, kỹ năng, trò chuyện với trợ lý và kết quả phân tích tài liệu. Bản nháp chỉ nằm trên thiết bị của bạn.',
      ],
      [
        'Dữ liệu nằm ở đâu',
        'Trên thiết bị của bạn, và trên máy chủ của chúng tôi để đồng bộ. Dữ liệu không được mã hóa đầu cuối, nên về mặt kỹ thuật người vận hành máy chủ có thể đọc được. Chúng tôi chỉ dùng dữ liệu để vận hành ứng dụng. Địa chỉ email được chuyển cho nhà cung cấp dịch vụ thư để gửi mã đăng nhập.',
      ],
      [
        'Tính năng AI',
        `Dữ liệu chỉ được gửi đến nhà cung cấp AI khi bạn đã đồng ý và yêu cầu. Khi đó, trợ lý và phần phân tích gửi các ghi chép trong ${AI_CONTEXT_DAYS} ngày gần nhất cùng đoạn trò chuyện gần đây. Phần gợi ý các bước gửi tên chủ đề. Phần đọc JD và CV gửi danh sách kỹ năng và nội dung đã che thông tin cá nhân, sau khi bạn xác nhận; tệp gốc không bao giờ rời khỏi thiết bị.`,
      ],
      [
        'Báo cáo sự cố và nhật ký hệ thống',
        'Báo cáo sự cố gồm loại lỗi, vị trí lỗi trong mã nguồn, phiên bản ứng dụng và nền tảng. Báo cáo không chứa nội dung bạn viết và không gắn với tài khoản. Để hạn chế lạm dụng, chúng tôi lưu địa chỉ IP của bạn ở dạng đã xáo trộn trong khoảng một giờ.',
      ],
      [
        'Xuất và xóa dữ liệu',
        'Trong Cài đặt, bạn có thể xuất dòng thời gian hoặc xóa tài khoản. Khi xóa, nội dung và địa chỉ email của bạn bị xóa ngay khỏi cơ sở dữ liệu, và khỏi các thiết bị khác ở lần kết nối tiếp theo. Dữ liệu trong bản sao lưu sẽ mất đi khi bản sao lưu hết hạn.',
      ],
    ],
  },
};
