import type { Catalogue } from './topics';

export const VIETNAMESE: Catalogue = {
  listening: {
    name: 'Lắng nghe',
    aim: 'Nghe cho hết rồi mới trả lời',
    steps: [
      'Trước khi trả lời, nhắc lại điều vừa nghe bằng một câu',
      'Đếm thầm đến ba sau khi người kia nói xong',
      'Cất điện thoại, rời mắt khỏi màn hình trong trọn một cuộc nói chuyện',
      'Khi ai đó đang bực, hỏi “Anh chị lo nhất điều gì?” rồi mới giải thích',
      'Cuối ngày, ghi lại một điều bạn biết được nhờ lắng nghe',
    ],
  },
  'candid-feedback': {
    name: 'Góp ý thẳng thắn',
    aim: 'Điều khó nói thì nói sớm, và nói tử tế',
    steps: [
      'Viết ra một điều bạn còn ngại nói, và cần nói với ai',
      'Nêu sự việc và ảnh hưởng trong hai câu, không dùng “lúc nào cũng” hay “chẳng bao giờ”',
      'Xin mười phút nói chuyện riêng, nói ra điều đó rồi hỏi họ thấy thế nào',
      'Một tuần sau, nói với họ một điều đã tốt lên',
    ],
  },
  boundaries: {
    name: 'Giữ ranh giới công việc',
    aim: 'Hết giờ làm là được nghỉ',
    steps: [
      'Chọn giờ về ngay từ sáng và báo cho một đồng nghiệp',
      'Tắt thông báo công việc trọn một buổi tối',
      'Nói “Để mình xem lại rồi báo nhé” trước khi nhận thêm việc',
      'Khi được nhờ việc sát giờ về, hẹn rõ mấy giờ ngày mai sẽ làm',
      'Ghi ra việc đầu tiên của ngày mai rồi về đúng giờ',
    ],
  },
  priorities: {
    name: 'Chọn việc làm trước',
    aim: 'Hứa vừa sức, khó thì báo sớm',
    steps: [
      'Trước khi mở tin nhắn, ghi ra một việc nhất định phải xong hôm nay',
      'Liệt kê mọi việc đã nhận, kèm hạn và số giờ ước chừng',
      'Khi được giao thêm việc, hỏi “Vậy việc nào có thể lùi lại?”',
      'Báo sớm một việc có thể trễ, kèm đề xuất làm gọn hơn hoặc lùi hạn',
      'Bỏ, hoãn hoặc bàn giao một việc, rồi báo cho người đang chờ',
    ],
  },
  focus: {
    name: 'Giữ sự tập trung',
    aim: 'Lấy lại thời gian từ họp hành và tin nhắn',
    steps: [
      'Trong một buổi sáng, ghi lại mỗi lần bị gián đoạn và lý do',
      'Dành 30 phút cho đúng một việc, không mở tin nhắn',
      'Khi bị cắt ngang, hẹn giờ trao đổi rồi làm nốt việc đang dở',
      'Trước khi nhận lời họp, hỏi xem cuộc họp cần chốt điều gì',
      'Đề nghị gửi ba dòng cập nhật thay cho một cuộc họp',
    ],
  },
  'clear-briefs': {
    name: 'Hỏi cho rõ yêu cầu',
    aim: 'Biết người ta cần gì rồi mới bắt tay làm',
    steps: [
      'Khi nhận việc, hỏi thế nào là xong và khi nào cần',
      'Hỏi xem ai là người chốt cuối cùng',
      'Sau khi được giao việc bằng lời, nhắn lại ba dòng về điều bạn hiểu',
      'Làm được chừng một phần năm thì đưa bản nháp ra hỏi ý',
      'Khi hai chỉ đạo trái nhau, nêu cả hai trong một tin nhắn và hỏi nên theo cái nào',
    ],
  },
  'asking-for-help': {
    name: 'Nhờ giúp đúng lúc',
    aim: 'Lên tiếng trước khi loay hoay quá lâu',
    steps: [
      'Ghi tên ba người có thể giúp bạn, kèm thế mạnh của từng người',
      'Bí quá 30 phút thì hỏi một người, kèm những cách bạn đã thử',
      'Nhắc lại một việc bạn đang chờ, nói rõ cần gì và khi nào',
      'Kể cho người từng giúp bạn biết kết quả ra sao',
      'Dành 15 phút giúp đồng nghiệp một việc bạn thạo',
    ],
  },
  'managing-up': {
    name: 'Làm việc với cấp trên',
    aim: 'Hiểu ý nhau hơn, không ai bị bất ngờ',
    steps: [
      'Ghi lại lần bất đồng gần nhất, chỉ kể sự việc, không đoán ý',
      'Hỏi sếp xem tháng này sếp lo nhất điều gì',
      'Chủ động gửi ba dòng cập nhật: đã xong, sắp làm, đang vướng',
      'Khi nêu một vấn đề, mang theo hai phương án và nói bạn chọn cái nào',
      'Đề nghị một thay đổi cụ thể giúp bạn làm việc tốt hơn',
    ],
  },
  'visible-work': {
    name: 'Để công sức được ghi nhận',
    aim: 'Cho mọi người biết bạn đã làm gì, có ích ra sao',
    steps: [
      'Trước khi về, ghi một việc bạn đã xong và việc đó giúp được ai',
      'Nêu một kết quả bằng con số, hoặc so sánh trước và sau',
      'Phát biểu một lần trong mười phút đầu cuộc họp',
      'Chia sẻ một kết quả với nhóm, nói rõ phần của bạn và ai đã giúp',
      'Nói với sếp một việc bạn muốn được giao',
    ],
  },
  setbacks: {
    name: 'Học từ vấp ngã',
    aim: 'Giữ lại điều có ích từ một sai sót hay lời chê',
    steps: [
      'Khi bị phê bình, thở ra một hơi rồi xin một ví dụ cụ thể',
      'Tách một lời phê bình thành phần đúng và phần chưa đúng',
      'Nhận một sai sót bằng hai câu: chuyện gì đã xảy ra và bạn đang sửa thế nào',
      'Thêm một bước kiểm tra để lần sau phát hiện kịp lỗi đó',
      'Viết ra lời bạn sẽ nói nếu bạn thân của mình mắc đúng lỗi ấy',
    ],
  },
  confidence: {
    name: 'Tin vào thế mạnh của mình',
    aim: 'Nhìn mình qua những việc đã làm được',
    steps: [
      'Kể ra ba việc giờ bạn làm được mà năm ngoái thì chưa',
      'Lưu một lời cảm ơn hay lời khen vào chỗ bạn hay nhìn thấy',
      'Khi nghi ngờ bản thân, ghi một dẫn chứng cho thấy ý nghĩ đó đúng, và một dẫn chứng ngược lại',
      'Hỏi một đồng nghiệp thân xem họ tin cậy bạn ở việc gì',
      'Tự quyết một việc nhỏ trong phận sự mà không hỏi thêm ai',
    ],
  },
  recovery: {
    name: 'Lấy lại sức',
    aim: 'Nghỉ trước khi cạn năng lượng',
    steps: [
      'Gác hẳn công việc để ăn trưa trọn 20 phút',
      'Xong một việc khó, đi bộ năm phút không cầm điện thoại',
      'Để ý giờ nào bạn hay đuối và xếp một việc nhẹ vào giờ đó',
      'Trên đường về, không nghe điện thoại hay đọc tin nhắn công việc',
      'Nói với một người ở chỗ làm rằng bạn đang mệt và cần giúp gì',
    ],
  },
  'next-move': {
    name: 'Chuẩn bị cho chặng tới',
    aim: 'Tích lũy kỹ năng và quan hệ, đi đâu cũng dùng được',
    steps: [
      'Đọc một tin tuyển dụng bạn thích và đánh dấu một kỹ năng còn thiếu',
      'Dành 20 phút tập kỹ năng đó trên một việc thật',
      'Nhờ một người giỏi việc đó chỉ cho bạn cách họ làm',
      'Thêm một kết quả gần đây vào CV',
      'Nhắn hỏi thăm công việc của một đồng nghiệp cũ',
    ],
  },
};
