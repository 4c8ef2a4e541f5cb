import type { FamilyKeywords } from '../keywordMap';

export const LIFT: FamilyKeywords<'lift'> = {
  recognition: {
    certain: `được ~4 (khen|tuyên dương|biểu dương|vinh danh|ghi nhận|công nhận|đánh giá cao|thăng chức|lên chức|đề bạt|bổ nhiệm|cất nhắc|đề cử|bình chọn|tăng lương|nâng lương|lên lương|cảm ơn|cám ơn|vỗ tay|tán thưởng|trao giải|5 sao|xếp loại xuất sắc), được [@boss|@client|công ty|cty] (thưởng|tip|=bo|=boa|bầu), được lên (@boss|lead|senior|bậc|chính thức|làm)
      (@boss|@client|@peer|mọi người|ai cũng|học trò|học sinh|học viên|chuyên gia|chủ nhà|bác sĩ) .. (khen|tuyên dương|biểu dương|đánh giá cao|tấm tắc|5 sao|năm sao|ưng lắm|rất ưng|ưng ý|rất hài lòng|ghi nhận công|ghi nhận nỗ lực|ghi nhận đóng góp), (@boss|@client|học trò|học sinh|học viên|sinh viên|gia đình) .. (cảm ơn|cám ơn|tặng hoa|tặng thiệp), (khen|cảm ơn|cám ơn|tuyên dương|vinh danh|chúc mừng|ghi nhận) [riêng] @self
      (bằng khen|giấy khen|thưởng nóng|thư khen|thư cảm ơn|lời khen|chiến sĩ thi đua), (nhân viên|giáo viên|nv) (xuất sắc|của tháng|tiêu biểu), (nhận|đạt|đoạt|giành) [được] (giải|danh hiệu), (@boss|@client) ~3 (nói|bảo|nhắn|nhận xét) ~5 (làm tốt|tốt lắm|giỏi|xuất sắc|yên tâm|tự hào|có tâm|tiến bộ|good job|rất tốt|chuyên nghiệp|tốt nhất|hay nhất|đẹp nhất), nhờ [có] (cô|thầy|em) mà, (feedback|đánh giá|phản hồi|review|nhận xét) [rất] (tốt|tích cực|5 sao), (lấy|đem|dùng) ~5 làm (mẫu|gương), @client ~4 (chỉ đích danh|xin đích danh|=bo|=boa|tip)`,
    likely: `(nhắc|đọc|nêu|gọi|xướng) tên @self, (@boss|@client) ~3 (lì xì|thưởng|gật gù|vỗ vai)`,
    strong: `(nắm|bắt) tay, (mát tay|có tâm|khéo tay|đích danh|chỉ chịu|chỉ muốn mình|nhờ cô|nhờ thầy|nhờ em)`,
    medium: `(khen|cảm ơn|cám ơn|=thưởng|lì xì|vỗ tay|chúc mừng|gật gù), (@client|học trò|học sinh) ~5 (tặng|biếu|dúi|viết|vẽ|mang cho|gửi cho|quay lại|giới thiệu), (bảo|nói|nhắn|viết) ~5 (=đẹp|=giỏi|=tốt|=ngon|=khéo|=chuẩn|=ưng|=thích|nhất|dễ hiểu|được đấy|được việc)`,
    weak: `@glad, (@boss|@client), trước (cả|mặt|toàn)`,
    exceptions: `(mình|^|phải|muốn|thầm|thật sự) [đã|có|cũng|gửi|nói|viết] [lời|thư] (khen|cảm ơn|cám ơn) (@boss|@peer|@client|anh|chị|bạn|bé|nó|em|trời|mọi người|cả|team|học sinh), tự (khen|thưởng) ~1, (người khác|nó|@peer|đứa) ~2 được ~2 (khen|thưởng|thăng chức|lên|tăng lương|tuyên dương), khen (nó|người khác|đứa|mỗi|team khác|ảnh|bạn ấy|anh ấy|chị ấy|áo|tóc|quán), thưởng (tết|lễ|thức|tháng 13)
      (chiến sĩ thi đua|bằng khen|giấy khen) ~3 (vắng|không có|thiếu)`,
  },

  progress: {
    certain: `(làm|viết|chấm|soạn|sửa|fix|code|xử lý|giải quyết|nộp|gửi|lắp|dựng|vẽ|dịch|nhập|chốt|ký|kiểm kê|đối chiếu|bàn giao|test|deploy|đổ|may|đóng|giao|chạy|thiết kế|quyết toán|dọn|cày|thi công|build|review|migrate|khóa sổ|nghiệm thu) [được|gần] xong, (đã|cũng|vừa|^|nay) xong [được|hết|sạch|nốt|cái|phần|bộ|bản|đống|xuôi|luôn] (@task|#|việc $|phần|sớm|trước|hết|đợt|giai đoạn|sprint|task), @task ~3 (đã xong|xong rồi|xong xuôi|cũng xong|xong $|xong sớm|được duyệt|được thông qua|đã duyệt|chạy ngon|chạy ổn|lên sóng|trót lọt|qua ngay|đã chạy)
      (hoàn thành|hoàn tất|dứt điểm|tiến triển|về đích|trúng thầu|thắng thầu|cất nóc), (cuối cùng|rốt cuộc|mãi) ~6 (cũng|đã) ~1 (xong|khớp|chạy|ra|chốt|ký|được duyệt|qua|pass|thông|cân|ổn|lên|fix|sửa|tìm|giải|nộp|gỡ), (chốt|ký|bán) (được|thành công) ~2 (đơn|hợp đồng|deal|khách|căn|hđ|xe|lô|gói|#), chốt (deal|đơn|sale|# đơn), (fix|sửa|gỡ|xử lý|giải quyết|khắc phục|xử|giải|thu hồi) được, (tìm|mò|lần|truy) (ra|được) [được] (lỗi|bug|nguyên nhân|chỗ|giải pháp|cách|con bug|hướng|khoản)
      (đạt|vượt|đủ|cán|chạm) [được|mốc|mức] [#] [%] (chỉ tiêu|kpi|target|doanh số|sản lượng|định mức|mục tiêu|kế hoạch|năng suất|tiến độ), (release|deploy|go live|launch|demo|nghiệm thu|bàn giao|chạy thử|ra mắt|triển khai|lên prod|thuyết trình|bảo vệ|ca mổ|sự kiện) ~4 (thành công|êm|suôn sẻ|trơn tru|ngon|mượt|đạt|trót lọt|tốt đẹp), (xong|nộp|giao) ~2 (trước hạn|đúng hạn|sớm hơn|trước deadline), (sổ|số|số liệu|công nợ) ~2 khớp, (năng suất|hiệu quả) (@much|phết), (ngày|buổi|làm) ~2 năng suất, (gạch|tick|clear|dọn|xử) (hết|sạch|được) ~2 (việc|list|task|backlog|to do|inbox|ticket|hồ sơ|tồn), (ra hình|thành hình|vào guồng|đâu vào đấy $|bước tiến|khởi sắc), (đi|làm|viết|xong) được (# #|# %|nửa|hơn nửa|một nửa|kha khá|nhiều việc)`,
    likely: `thành công, (tăng|giảm|rút) [được] ~2 từ # ~3 (lên|xuống|còn), có kết quả, đúng tiến độ, chạy (ngon|mượt|êm|ổn)
      (bắt|diệt|tóm) được ~1 (bug|lỗi), mò ra, lên (store|prod|kệ|sóng) rồi, (qua|đậu|đạt|pass) ngay, chạy lại (rồi|được|ngon), đã đủ số, ánh sáng cuối đường hầm, tồn ## ~4 còn #`,
    strong: `xong [được|hết|cả] (#|tầng|phần|toàn bộ|cái|bộ|lô|chương|căn), (đã|cũng|vừa) xong, (kỷ lục|sớm # ngày|không lỗi nào|không lệch)`,
    medium: `(cuối cùng|rốt cuộc cũng), xong, lần đầu, (sau @long|# tháng trời), (=khớp|=chốt|=đạt|=vượt|thông qua|nghiệm thu|bàn giao|thu hoạch|ra mắt)`,
    weak: `@glad, (@task|@unit), rồi`,
    exceptions: `(phải|để|cho|bắt|đòi|cố|mới|chưa|không|kịp|khi nào|bao giờ|chờ|đợi|chỉ) ~2 (xong|hoàn thành|hoàn tất), mới (làm|đi|viết|xong) được ~2, xong [xuôi] (thì|là|lại|mới|rồi lại|rồi mới|bị|khách|sếp|ca|mà), dọn xong (nhà|phòng|bàn), (bệnh|ung thư) ~1 tiến triển, (không|chưa) ~3 (khớp|tiến triển|năng suất|thành công), (xử lý|giải quyết|sửa) được (gì|đâu)`,
  },

  support: {
    certain: `(giúp|giúp đỡ|hỗ trợ|=bênh|bênh vực|bảo vệ|động viên|an ủi|hướng dẫn|chỉ dẫn|chỉ bảo|chỉ dạy|=kèm|kèm cặp|dìu dắt|trấn an|=cứu|=phụ|ủng hộ|lắng nghe|cover|support|hỏi han|khích lệ|giải vây|=khuyên|=chỉ|=đỡ|=gỡ|giảng|giải thích) [cho] @self, được ~4 (giúp|hỗ trợ|=bênh|động viên|an ủi|hướng dẫn|chỉ bảo|chỉ dạy|chỉ cho|=kèm|dìu dắt|trấn an|ủng hộ|lắng nghe|support|thông cảm|tạo điều kiện|san sẻ|=phụ|=cứu|chia sẻ bớt)
      (may|hên|may mà|may quá|cũng may|may mắn|nhờ) [là] có ~1 (@boss|@peer|anh|chị|em|bạn|cô|chú|bé|mọi người|mentor|thầy|bác|ông), (trực|làm|dạy|gánh|đứng|chạy|trông|coi|nhận|xử lý|nói|sửa|giao|ôm|bê|khiêng|check|kiểm tra|đổi ca|gỡ) ~2 (giùm|dùm|=hộ|giúp|thay cho mình|=thay mình|đỡ cho|đỡ mình|bớt cho), (phụ|giúp|đỡ) (một|1) tay, (xúm|xắn tay|nhảy|ở lại|ngồi lại|chạy qua|qua|sang) [vào|vô|lại] (giúp|=phụ|hỗ trợ|cứu|gánh), đứng ra (đỡ|bênh|nhận|bảo vệ|nói|giải quyết|xử lý|chịu), đứng về phía @self, (chia|gánh|san) (bớt|sẻ|đỡ|phụ)
      (chỉ|hướng dẫn|giảng|giải thích|dạy|kèm) ~2 (tận tình|từng bước|từng chút|từng li|cặn kẽ|nhiệt tình|tận tay), (tận tình|kiên nhẫn|nhiệt tình) (chỉ|hướng dẫn|giảng|giải thích|giúp|hỗ trợ), cầm tay chỉ việc, nghe @self (than|kể|tâm sự|xả|trút|khóc|nói hết), (ngồi|ở) lại ~7 (cùng|với) @self, đổi ca cho @self, (@boss|@peer|mentor|anh em|mọi người|senior) ~2 (giúp|hỗ trợ|=bênh|động viên|an ủi|trấn an|thông cảm|tạo điều kiện|lắng nghe|tâm lý|chỉ cho|support), @name ~3 (giúp|hỗ trợ|=bênh|động viên|an ủi|=phụ|chỉ cho|chỉ cách|hướng dẫn|=kèm), cho @self ~2 lời khuyên`,
    likely: `để (chị|anh|tao|em|cô|chú) (trực|làm|lo|trông|xử|gánh|nói), (khiêng|giao|làm|gói|dọn|bưng|bê) phụ, (giùm|dùm), (dạy|trực|làm) thay ~4 (để|cho) @self, ngồi ~4 cùng @self, không (trách|la|mắng) (câu nào|mà còn|một câu), (bày|chỉ) cho, kèm mình`,
    strong: `thấy @self (loay hoay|đuối|khóc|mệt|bí|rối|lúng túng), để @self (đi|về|nghỉ|kịp|ăn), (bảo|nói|kêu) cứ (về|nghỉ|yên tâm), ngồi nghe`,
    medium: `(giúp|=phụ|hỗ trợ|xắn tay|chạy tới|chạy qua|chia đơn|cho mượn|=nhường|động viên|an ủi|lời khuyên), (biết ơn|ấm lòng|nhẹ lòng|cảm động|thương ghê|tốt bụng|dễ thương|tử tế|đỡ hẳn|đỡ run|đỡ tủi|may mà|may quá)`,
    weak: `(@boss|@peer|mentor|@name), @glad`,
    exceptions: `(^|mình|phải|đi|nay) [đã|có|cũng|phải|ngồi|ở lại|qua|đứng ra|vừa|lại|còn] (giúp|hỗ trợ|hướng dẫn|kèm|động viên|an ủi|trực|làm|dạy|gánh|chỉ|sửa|phụ) ~3, (nhờ|xin|bắt|kêu|đòi) ~4 (giúp|giùm|dùm|hộ|hỗ trợ) ~1, =chỉ @self (là|làm|bị|mình|không|phải|còn|$), =phụ (huynh|cấp|trách|kiện|tùng|thuộc|nữ), (căn|bảo|chung) =hộ, =hộ (khẩu|chiếu|lý|kinh doanh|dân|sinh), hỗ trợ (tiền|ăn|xăng|#|chi phí|cơm), được (giao|phân công|cử) ~4, (chú|bác|anh|ông) bảo vệ
      càng thấy mình
      (càng|mà|mới|cứ|lại|tự) thay mình`,
  },

  learning: {
    certain: `học (được|hỏi|thêm|cách|lỏm|ra|nghề|dùng|xài|làm|sử dụng|về|xong khóa), (rút|đúc) [ra|kết] [được] [thêm|nhiều] (kinh nghiệm|bài học), rút ra (được|là|một), bài học (là|hôm nay|rút|nhớ đời|xương máu|đắt giá|lớn|quý|cho mình|$), (ngộ|vỡ|hiểu|sáng|vỡ lẽ) ra, (vỡ lẽ|mở mang|mở rộng tầm mắt|khai sáng|thông não|lên tay|quen tay|thạo dần|thạo hơn|lên trình|nâng tay nghề|trau dồi|tự học|cứng tay|rành hơn)
      (mới|đã|giờ) biết (cách|dùng|xài|làm|sử dụng|thêm|chạy|đọc|viết), biết (thêm|được cách|được thêm), (giờ|nay|cuối cùng|bây giờ) [mình|thì] (mới|đã|cũng) (hiểu|nắm|rành|thấm|thạo), (hiểu|nắm) (được|rõ|thêm|hơn|vững|sâu) ~1 (cách|quy trình|về|nguyên lý|bản chất|vì sao|tại sao|cơ chế|luồng|nghiệp vụ), (lụm|lượm|bỏ túi|tích lũy|góp nhặt|có thêm|biết|tiếp thu|khám phá|phát hiện) ~3 @skill, @skill (mới|hay), (chỉ|dạy|bày) [cho] [mình|em] [mấy|vài|một|1|cái] (cách|mẹo|chiêu)
      (^|đang|mới|bắt đầu|được|nay) (tập|thực hành|luyện|tập tành) (chạy|dùng|làm|viết|lái|hàn|may|pha|xài|đứng|code|vẽ|nói|thuyết trình|đọc|sử dụng|cắt|đặt|lấy|vận hành), (tập huấn|đào tạo|khóa học|workshop|hội thảo|training|webinar|seminar|buổi học|buổi chia sẻ|dự giờ) ... (bổ ích|hữu ích|hay phết|hay quá|hay ghê|rất hay|khá hay|thú vị|áp dụng|đáng tiền|nhiều cái mới|nhiều điều)
      kinh nghiệm xương máu`,
    likely: `lần đầu [tiên] [mình] (tự|được tự|dùng|thử|đứng|cầm|vận hành), (hóa ra|thì ra|nhận ra|mới biết) ~9 (nhanh hơn|dễ hơn|tốt hơn|hiệu quả hơn|có thể|chỉ cần), (từ giờ|từ nay|lần sau) [mình] (phải|sẽ|nhớ|chừa), (đi|tham gia|dự|được) ~1 (tập huấn|đào tạo|khóa học|training)
      (nay|giờ) [mới|đã] biết, từ (nay|giờ) biết, cũng hiểu`,
    strong: `(thì ra|hóa ra|mới biết|giờ biết), (bao năm nay|bấy lâu nay|trước giờ|xưa giờ)`,
    medium: `(tập huấn|đào tạo|khóa học|hội thảo|=học|tìm hiểu|mày mò|thực hành|đọc tài liệu), @skill, lần đầu, (nhận ra|để ý thấy|phát hiện), (=hiểu|ghi chép|ghi sổ tay|áp dụng|đúng cách|phân biệt)`,
    weak: `(=cách|nhanh hơn|dễ hơn), (phải ~6 mới|được $), @glad`,
    exceptions: `(học sinh|tụi nhỏ|các em|=con|lớp|bé|học viên|hs) ~2 (học|hiểu) ~1, =học (sinh|viên|trò|kỳ|phí|bạ), (năm|tiết|lớp|đại|tiểu|trường|khoa|buổi|phòng|giờ|dạy|nghỉ) =học, (soạn|dạy|giảng) bài học, (họp|bị|yêu cầu|nhắc) ~2 rút kinh nghiệm, (^|buổi|hồi|mới) sáng ra
      (ai|người ta) cũng hiểu, (phân vân|tính|định) học, tưởng ... hóa ra`,
  },
};
