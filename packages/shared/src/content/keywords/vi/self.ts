import type { FamilyKeywords } from '../keywordMap';

export const SELF: FamilyKeywords<'self'> = {
  mistake: {
    certain: `(gửi|nhập|ghi|tính|gõ|đánh|giao|lấy|đưa|cắt|in|xuất|chuyển|đặt|báo|điền|xóa|bấm|chọn|phát|đọc|đo|lắp|pha|đếm|dán|đóng|chấm|ký|gọi|merge|push|deploy|up|đăng|thối|trả|soạn|kê|tiêm|may|hàn|khoan|order|book|mang|bưng|lên|vào|để|nhớ|hiểu|nhìn|viết|dịch|chạy|cài|làm|đấu|thu|cộng|copy|set|hạch toán|tư vấn|đính kèm|báo giá|chuyển khoản|cấu hình|config|nộp|quét|xếp|dạy) (nhầm|=lộn|sai|sót)
      (nhập|ghi|tính|gõ|giao|in|xuất|chuyển|đếm|thối|thu|đặt|gửi|đóng|chuyển khoản|thối tiền) (thiếu|=dư|thừa|trùng|lệch), (dư|thiếu|thừa) (1|một) số (0|không), (=nhầm|=lộn) (file|tên|số|ngày|giờ|đơn|hàng|thuốc|địa chỉ|mã|giá|bàn|người|khách|lịch|size|món|phòng|bản), (mình|bị|lại) (=nhầm|nhầm lẫn|sơ suất|sơ ý|bất cẩn), mình sai
      lỗi [là] (của|do|tại|ở) @self, (do|tại) @self (ẩu|quên|sai|không kiểm|chủ quan|bất cẩn|sơ|không để ý|vội|hết|cả), lỗi mình, (mắc|phạm) [phải|một|1] (lỗi|sai), (lỡ|trót) (tay|xóa|gửi|bấm|làm|miệng|lời|dại), (sơ suất|sơ ý|bất cẩn|đãng trí|bỏ sót|não cá vàng), (^|mình|lại|lỡ|tay) làm (hỏng|hư|vỡ|bể|đổ|rơi|rớt|sập|cháy|gãy|trầy|xước|rách|mất @task|mất data|mất dữ liệu)
      quên [béng|mất|khuấy|bẵng|không|chưa|luôn] [mất] (gửi|ký|đính kèm|lưu|nộp|báo|ghi|nhập|khóa|tắt máy|gọi cho|gọi lại|đặt|check|kiểm tra|cập nhật|backup|attach|cc|xuất|bàn giao|chấm công|đóng dấu|trả lời|order|lịch|cuộc họp|hẹn|dặn|điểm danh|thu|lên đơn|@task), quên (béng|khuấy|bẵng), (ẩu|ngu|hậu đậu) (quá|thật|ghê) [mình|đi] (ơi|$)`,
    likely: `(=nhầm|nhầm lẫn|sai sót), (^|mình|lại) quên, phải (đền|bù tiền|viết tường trình|bỏ tiền túi), sai (số liệu|chính tả|công thức|tên|giá|ngày|mã|kích thước)
      (để|bỏ) quên, reply all, (khoan|cắt|đào) (trúng|phạm|đứt), (lùi|de|quẹt|cọ) ~2 (trúng|vào|trầy)`,
    strong: `(=sai|nhầm|=lộn|=sót), quên, (độn thổ|🤦)`,
    medium: `(=hư|=hỏng|=cháy|=khét|=vỡ|=bể|=trầy|hư hết|đổ bỏ|bỏ hết|mất sạch), phải (làm lại|in lại|tháo ra|xin lỗi|đền|thu hồi|gọi lại), (xin lỗi|=đền|bù tiền|tường trình), (=ẩu|hậu đậu|lơ đãng|hú hồn|tái mặt|xanh mặt|điếng|muốn khóc|😭), (mới thấy|mới phát hiện|mới nhớ|mới tá hỏa), (thối|chuyển|trả) (dư|thừa|thiếu)`,
    weak: `@self, (thành|thay vì|mất)`,
    exceptions: `(@boss|@peer|@client|kho|nó|họ|ai|bên kia|nhà cung cấp|ncc|hệ thống|máy|phần mềm|shipper|học sinh|người ta|bé mới|bạn mới|người khác) [lại|tự|đã|cứ] ~2 (nhầm|lộn|sai|sót|thiếu|quên|mắc lỗi), (sợ|kẻo|lo|bảo|nói|đổ|đổ thừa|kêu) [là] [mình] ~1 (sai|nhầm|lỗi), đổ lỗi ~2, quên (ăn|mang|đem|áo|ô|dù|ví|uống|cả|hết mệt|giờ), sai vặt, lộn xộn, =sai gon, mình sai (nó|em|người)`,
  },

  'self-doubt': {
    certain: `tự ti, (nghi ngờ|hoài nghi|thất vọng|mất niềm tin|không tin) [về|vào|với] [chính] (bản thân|năng lực|khả năng|tay nghề|mình $), (mất|thiếu|không|không còn|hết|chưa đủ|không đủ) [hết|dần|hẳn] tự tin, (kém cỏi|bất tài|thua kém|mặc cảm)
      (thấy|nghĩ|sao|chắc|hay là|hay|có phải|phải chăng|cảm giác|sợ|có lẽ|chẳng lẽ|hình như) [do|tại|là|như] (mình|bản thân) ~2 (=kém|=dở|=tệ|ngu|=dốt|vô dụng|thất bại|chậm chạp|chậm hiểu|yếu kém|nhỏ bé|tụt hậu|tụt lại|lạc hậu|thừa thãi|gánh nặng|non|kém quá|dở quá|tệ quá|ăn may|không biết gì|không làm được|không làm nổi|không giỏi|không bằng|không ra gì|lỗi thời|hết thời|có vấn đề), mình (=kém|=dở|=tệ|ngu|=dốt|vô dụng) (@much|đến|vậy|thế)
      @khong đủ (giỏi|năng lực|khả năng|trình|tầm|tốt|bản lĩnh), (mình|thấy|chắc|hay là) ~2 @khong (xứng|có khiếu|có năng lực|có năng khiếu|có tố chất|có duyên với nghề), (không|có) [thật sự|thực sự] (hợp|phù hợp) [với|làm] (nghề|ngành|công việc này|vị trí|việc này|quản lý|cái nghề), (chọn|đi|vào) (sai|nhầm) (nghề|ngành), ngồi nhầm (chỗ|ghế), (tuyển|chọn) nhầm (mình|người)
      (không biết|liệu|tự hỏi|không chắc) ~2 [có] (làm nổi|đủ sức|đủ giỏi|đủ năng lực|đủ khả năng|kham nổi|theo nổi|xứng|đảm đương|gánh nổi|đủ trình|làm được không|làm được việc), (sợ|lo) ~2 không (làm nổi|làm được|kham nổi|đảm đương|theo kịp|đủ sức|làm tốt|gánh nổi), (ai cũng|mọi người đều|người ta|đứa nào cũng|tụi nhỏ|các bạn) ~2 (giỏi|nhanh|hiểu) ... (mỗi|còn|riêng|chỉ) [có] mình, (giỏi|nhanh|tốt) hơn mình, không bằng (ai|người ta|một góc|đứa|bạn mới), (sợ|lo) ~4 (phát hiện|lộ|biết) ~3 (dốt|kém|không biết|không giỏi|dở), sợ (nói|hỏi) ~1 ngu, làm gì cũng (sai|hỏng|không xong|không ra|dở), không (được tích sự|làm nên trò|làm được trò)
      (thấy|sao) mình (dốt|kém|phế|dở tệ|cùi|gà), mình (có|liệu có) (xứng|đủ|hợp), không tin (mình|bản thân), mình (biết gì|là ai) mà, mình [thì] (làm được gì|còn làm được gì)`,
    strong: `thua [cả|xa] (bé|đứa|em|thực tập|sinh viên|người mới|lính), sợ [bị] (người ta|mọi người|họ|ai) (biết|phát hiện|nhận ra), không nên thân, dậm chân tại chỗ, ăn may`,
    medium: `(tự hỏi|cứ nghĩ|trong đầu|hay là mình|hay mình|chắc mình|có lẽ mình|liệu mình|thấy mình), (năng lực|=xứng|=trình|tố chất|năng khiếu|rỗng tuếch|=phế|=dốt|=kém|vô dụng), (ai cũng|người ta|các bạn|bạn bè|cùng lứa|tụi trẻ), không dám`,
    weak: `(=sợ|=run|=lo), (@lots năm|# tuổi|=nghề), (vẫn|mãi)`,
    exceptions: `(@boss|@peer|@client|nó|học sinh|ứng viên|bé|họ|em ấy|bạn ấy) ~3 (tự ti|tự tin|kém cỏi|bất tài|không đủ|chưa đủ)`,
  },

  'job-insecurity': {
    certain: `(sa thải|mất việc|đuổi việc|thất nghiệp|tinh giản|giảm biên|lay off), (bị|cho|buộc) (thôi việc|nghỉ việc), bị (đuổi $|cho nghỉ|cắt hợp đồng|chấm dứt|cho out|thay thế|đào thải), (sợ|lo|dọa) [bị] (đuổi|cho nghỉ), (cắt|giảm|cắt giảm|tinh gọn|thanh lọc) [bớt] (nhân sự|người|biên chế|lao động|nhân viên|công nhân|giờ làm|ngày công|headcount|bộ máy), (đợt|tin|đồn|danh sách|sắp|bị|diện) ~3 cắt giảm, bị (cắt|giảm|bớt) (ca|giờ|tiết), cho ~3 (người|công nhân|nhân viên) nghỉ, (cho|phải|bị) nghỉ (luân phiên|không lương|chờ việc|bớt|hàng loạt)
      (công ty|cty|xưởng|quán|chi nhánh|cửa hàng|nhà máy|shop|trung tâm|startup|phòng|team|bộ phận) ~3 (phá sản|giải thể|sắp đóng|sắp dẹp|sang nhượng|thua lỗ|hết tiền|hết vốn|cạn vốn|thu hẹp|giải tán|sắp sập|ngừng hoạt động|tính đóng|có thể đóng|sẽ đóng), (không|chưa) [được|thấy|biết có] ~4 (ký tiếp|tái ký|gia hạn hợp đồng|ký lại hợp đồng|ký chính thức|được giữ lại|được gia hạn $)
      (kéo dài|gia hạn|rớt|trượt|không qua|không đậu|fail|tạch) [thời gian] thử việc, thử việc ... (lo|sợ|không biết|hồi hộp|thấp thỏm|chưa thấy|chưa ai), (chắc|sắp|bao giờ|khi nào|sợ|lo|không biết) ~3 (tới|đến) lượt mình, (không biết|liệu|sợ|lo) ~3 (còn việc|giữ được việc|giữ được ghế|giữ được chỗ|còn được làm|còn chỗ), (mất|giữ) (chén|bát|nồi) cơm, (=ai|máy|robot) ~1 thay thế`,
    likely: `(chỉ|nghe nói) giữ [lại] (#|một|hai|ba|nửa), bị cho (về|nghỉ), ngồi bench, (chắc|sắp) (dẹp|đóng cửa|sập tiệm), (hợp đồng|hđ) ~2 hết ... (ký tiếp|gia hạn|tái ký)`,
    strong: `(sáp nhập|tái cơ cấu|tái cấu trúc|cắt giảm|bay màu|dôi dư), (nợ|chậm) lương, lương (chậm|trễ), (hợp đồng|hđ) ~2 hết, hết (hợp đồng|hđ|thử việc), (sửa|cập nhật|update|rải) [lại] =cv`,
    medium: `(hết|ít|không có) (đơn|việc $|hàng làm), (=ế|quán ế|vắng khách|thua lỗ|đóng cửa|trả mặt bằng|dự án đóng|chủ mới|thuê ngoài|tự động hóa|tool ai|robot|dời ra|dời về), chỉ còn ~3 # (ca|buổi|ngày), (thấp thỏm|bất an|bấp bênh|phập phồng|nơm nớp), (nghe đồn|tin đồn|nghe nói), (đi đâu về đâu|trụ được|tới lượt|đến lượt|ai đi ai ở|tiếp theo), (tiền nhà|tiền trọ|trả góp|thâm niên|thử việc)`,
    weak: `(=lo|=sợ|chắc), không biết, (nhân sự|=hr|danh sách)`,
    exceptions: `cắt giảm (chi phí|chi tiêu|ngân sách|đường|thời gian), bảo hiểm thất nghiệp, lượt mình (trực|trình bày|thuyết trình|dọn|mua|khám|bao)`,
  },

  exhaustion: {
    certain: `(=mệt|=đuối|=oải|=phờ|=rệu), (kiệt sức|kiệt quệ|cạn kiệt|mệt mỏi|rã rời|uể oải|bơ phờ|phờ phạc|đuối sức|rệu rã|bải hoải|vắt kiệt|suy kiệt|lao lực|tàn tạ|bã người|rã người|lả người|đừ người|nhừ tử|mỏi nhừ|rũ rượi|sức cùng lực kiệt|thân tàn|bào mòn|bào sức|xuống sức), (mệt|đuối|oải) (@much|lử|nhoài|rã|lả|phờ|đừ|nghỉ|bở|đứt|rũ|không), (quá|rất|thấy|hơi|siêu|người|nay|về|làm|cũng|vẫn|mà|vừa|khá|thật sự) (mệt|đuối|oải)
      (hết|cạn|không còn|tụt|cạn sạch|hết sạch|rút cạn|không có) [chút|tí] (sức $|sức lực|sức để|sức đâu|năng lượng|hơi $|hơi sức|pin), (không còn|cạn) [chút|tí] sức, sập nguồn, (như|thành) [cái|con|một] (xác|zombie|thây ma|tàu lá|cọng bún), (não|đầu|đầu óc) ~1 (=đơ|đặc quánh|nhũn|tê liệt|không nhảy số|không load|hết chạy|quá tải|cháy|muốn nổ), (nằm|lăn|đổ) (vật|bẹp|gục|vật vã), (ngủ gục|ngủ gật|ngủ thiếp|gục luôn|gục xuống|lết về|lết xác), (mắt|chân|tay|người) ~1 (mở không|nhấc không|díp|rụng rời|muốn rụng|rã ra|muốn rã), (dậy|đứng|lết|nhấc|mở mắt|gượng) không (nổi|lên), không (dậy|lết|nhấc|gượng) ~1 nổi, thở không ra hơi, không (lại|hồi) sức, không (buồn|thiết) (ăn|tắm|nói|thay)
      người (bã|rã|lả|đừ|nhũn|rỗng), vắt ~2 (khô|kiệt|cạn), như [cái] (giẻ|mền rách)`,
    strong: `ngủ ~3 (cũng|vẫn) (không đủ|không lại|thèm), chỉ (muốn|thèm) (ngủ|nằm), (ngủ quên|thiếp đi|=gục|=lết), (chân|tay|lưng|vai|mắt) ~2 (=mỏi|=nhức|=tê|=sưng|=run|=cứng|muốn gãy|cay xè|=mờ)`,
    medium: `(thiếu ngủ|mất ngủ|hoa mắt|chóng mặt|ê ẩm|lẩy bẩy|lờ đờ|vật vờ|ong ong|trống rỗng|trơ ra|chai lì), (chưa kịp|nguyên|còn mặc) (tắm|thay đồ|đồng phục|đồ bảo hộ|cởi giày), (đứng|chạy|làm|lái) (cả ngày|suốt|# tiếng), @lots (ca|đêm|ngày) (liền|liên tiếp|liên tục)`,
    weak: `(về tới nhà|về đến nhà|đèn đỏ|trên xe), không (nổi|muốn)`,
    exceptions: `(điện thoại|đt|máy|laptop|lap|xe|chuột|tai nghe|loa|mic) ~3 (hết pin|sập nguồn|cạn pin|tụt pin), (@client|@boss|@peer|bé|học sinh) [bị|kêu|than|thấy|trông|hơi|cũng] (mệt|đuối|kiệt sức), đuối (nước|lý), (yếu|chết|cá|đắm) đuối, (ngân sách|vốn|tiền|kho|tài nguyên) ~2 cạn kiệt, @leisure ~4 (mệt|đuối|rã rời|oải) ~2, (mệt|đuối|rã rời|oải) ~2 (vì|do) ~2 @leisure
      máy ... là đuối`,
  },
};
