import type { FamilyKeywords } from '../keywordMap';

export const LIFT: FamilyKeywords<'lift'> = {
  recognition: {
    certain: `
      được ~4 (khen|tuyên dương|biểu dương|vinh danh|ghi nhận|công nhận|đánh giá cao|thăng chức|lên chức|
        đề bạt|bổ nhiệm|cất nhắc|đề cử|bình chọn|tăng lương|nâng lương|lên lương|cảm ơn|cám ơn|vỗ tay|
        tán thưởng|trao giải|5 sao|xếp loại xuất sắc)
      được [@boss|@client|công ty|cty] (thưởng|tip|=bo|=boa|bầu)
      được lên (@boss|lead|senior|bậc|chính thức|làm)
      (@boss|@client|@peer|mọi người|ai cũng|học trò|học sinh|học viên|chuyên gia|chủ nhà|bác sĩ) .. (khen|
        tuyên dương|biểu dương|đánh giá cao|tấm tắc|5 sao|năm sao|ưng lắm|rất ưng|ưng ý|rất hài lòng|
        ghi nhận công|ghi nhận nỗ lực|ghi nhận đóng góp)
      (@boss|@client|học trò|học sinh|học viên|sinh viên|gia đình) .. (cảm ơn|cám ơn|tặng hoa|tặng thiệp)
      (khen|cảm ơn|cám ơn|tuyên dương|vinh danh|chúc mừng|ghi nhận) [riêng] @self
      (bằng khen|giấy khen|thưởng nóng|thư khen|thư cảm ơn|lời khen|chiến sĩ thi đua)
      (nhân viên|giáo viên|nv) (xuất sắc|của tháng|tiêu biểu)
      (nhận|đạt|đoạt|giành) [được] (giải|danh hiệu)
      (@boss|@client) ~3 (nói|bảo|nhắn|nhận xét) ~5 (làm tốt|tốt lắm|giỏi|xuất sắc|yên tâm|tự hào|có tâm|
        tiến bộ|good job|rất tốt|chuyên nghiệp|tốt nhất|hay nhất|đẹp nhất)
      nhờ [có] (cô|thầy|em) mà
      (feedback|đánh giá|phản hồi|review|nhận xét) [rất] (tốt|tích cực|5 sao)
      (lấy|đem|dùng) ~5 làm (mẫu|gương)
      @client ~4 (chỉ đích danh|xin đích danh|=bo|=boa|tip)
      được (giải|huy chương|danh hiệu|học bổng) (a|b|c|nhất|nhì|ba|vàng|bạc|khuyến khích|thưởng|$)`,
    likely: `
      (nhắc|đọc|nêu|gọi|xướng) tên @self, (@boss|@client) ~3 (lì xì|thưởng|gật gù|vỗ vai)
      (@boss|công ty|cty) ~2 (tăng|thưởng|cho thêm|nâng) ~2 (lương|#|bậc)
      nhờ ~4 của (mình|em) mà
      (mát tay|khéo tay|đích danh mình|chỉ chịu mình|chỉ muốn mình|chỉ tin mình)
      (đòi|xin|chờ|đợi|chọn|kiếm) (đúng|bằng được|riêng) mình
      (giao|tin tưởng giao|cho) @self (làm trưởng|lên làm|phụ trách chính|dẫn dắt)
      (lên|được nhận) chính thức
      (chính thức|^|vừa|đã|mới) lên (@boss|chức|senior|bậc|thợ chính|bếp chính)
      (nói|bảo|nhắn|kêu) nhờ (con|cháu|em|cô|thầy|bác sĩ|mình|anh|chị)
      được (chọn|bình chọn|bầu) ~3 nhất, @noOne ~3 bằng (mình|em) $
      (ký tiếp|quay lại|gia hạn|mua|ở lại) [là] vì (mình|em)
      (nói|bảo) [mình|em] xứng đáng, được ~3 =thưởng vì
      (nói|bảo|khen) (con|cháu|em|mình) ~3 (kỹ|khéo|giỏi|tốt|ngon|hay) hơn
      (trưởng bản|bà con|người dân|chủ nhà) ~4 cảm ơn, được (nêu|nhắc|xướng|đọc) tên`,
    concepts: {
      praise: `
        (=đẹp|giỏi|tốt|=ngon|khéo|chuẩn|=ưng|thích|=mê|=đỉnh|=xịn|siêu|=cừ|nhất|dễ hiểu|được đấy|được đó|
          được việc|khá lắm|hay lắm|hay quá|tuyệt vời|xuất sắc|có tâm|tận tâm|nhiệt tình|chu đáo|cẩn thận|
          kỹ tính|chuyên nghiệp|nhẹ tay|không đau|yên tâm|tin tưởng|hài lòng|tiến bộ|có nghề|có khiếu|
          cứu tinh|10 điểm|mười điểm|cảm ơn|cám ơn|biết ơn|chúc mừng|nhờ cô|nhờ thầy|nhờ em|nhờ mình|nhờ có|
          may có em|không có em)
        (mẫu mực|chỉn chu|quá ổn|sắc sảo|đáng học|số một|số 1|hết sảy|hết ý|chuẩn bài|đẳng cấp)`,
      message: `
        (=bảo|=nói|nhắn|=viết|kêu|=ghi|gọi điện|gọi lại|comment|bình luận|đăng bài|gửi thư|gửi mail|để lại|
          =khoe|nhận xét|thốt lên|gật gù)`,
      ownWork: '(của|cho|tên|nhờ|với) @self, @self (làm|nấu|dạy|viết|pha|cắt|may|tiêm|tư vấn|được|có tên)',
      reward: `
        (=thưởng|vỗ tay|phong bì|kỷ niệm chương|=cúp|giải nhất|giải nhì|top #|đứng đầu|dẫn đầu|bảng vàng|
          tăng lương|lên lương)`,
      gesture: `
        (nắm|bắt) tay (mình|cảm|nói|bảo), ôm (mình|chầm)
        (tặng|biếu|dúi|mang|gửi|đem|xách|vẽ) [cho] [mình] ~2 (=hoa|thiệp|=quà|trái cây|bịch|giỏ|tranh|
          tiền tip|chục trứng)
        (giới thiệu|dắt|dẫn) ~3 (cho|tới|đến|tìm) mình, (giơ ngón cái|vỗ tay|thả tim)
        (khách|bệnh nhân|phụ huynh) ~2 (mang|đem|biếu|dúi|tặng) cho
        (gật đầu|gật gù), ghi tên mình`,
    },
    exceptions: `
      (mình|^|phải|muốn|thầm|thật sự) [đã|có|cũng|gửi|nói|viết] [lời|thư] (khen|cảm ơn|cám ơn) (@boss|@peer|
        @client|anh|chị|bạn|bé|nó|em|trời|mọi người|cả|team|học sinh)
      tự (khen|thưởng) ~1
      (người khác|nó|@peer|đứa) ~2 được ~2 (khen|thưởng|thăng chức|lên|tăng lương|tuyên dương)
      khen (nó|người khác|đứa|mỗi|team khác|ảnh|bạn ấy|anh ấy|chị ấy|áo|tóc|quán)
      thưởng (tết|lễ|thức|tháng 13)
      (chiến sĩ thi đua|bằng khen|giấy khen) ~3 (vắng|không có|thiếu)
      (bằng khen|giấy khen|lời khen|thưởng|khen) ~3 (về tay|vào tay|thuộc về|người khác|cho người)
      (mình|^) (nói|nhắn|gửi|viết) ~2 (cảm ơn|cám ơn|chúc mừng)
      (sinh nhật|chia tay|8 3|20 10) ... (hoa|quà|chúc mừng)
      (thứ|duy|thống|ít|tệ|chậm|kém|thấp|dở) nhất
      (cho|phải|sao cho|chưa|cần) ~1 (đẹp|tốt|ngon|chuẩn|chuyên nghiệp|cẩn thận|nhiệt tình)
      (hứa|xin|đòi|đề nghị) ~2 (tăng|thưởng|nâng), giải thích
      (bác sĩ|người ta|người khác|@peer|@name) được ~2, (trừ|cắt|mất|giảm|không có) =thưởng
      (ngủ|ăn|trời|nắng|quán|cơm|bún|phở|chè) ~2 (ngon|đẹp)
      =bảo (vệ|hành|trì|hiểm), =nói chuyện`,
  },

  progress: {
    certain: `
      (làm|viết|chấm|soạn|sửa|fix|code|xử lý|giải quyết|nộp|gửi|lắp|dựng|vẽ|dịch|nhập|chốt|ký|kiểm kê|
        đối chiếu|bàn giao|test|deploy|đổ|may|đóng|giao|chạy|thiết kế|quyết toán|dọn|cày|thi công|build|
        review|migrate|khóa sổ|nghiệm thu) [được|gần] xong
      (đã|cũng|vừa|^|nay) xong [được|hết|sạch|nốt|cái|phần|bộ|bản|đống|xuôi|luôn] (@task|#|việc $|phần|sớm|
        trước|hết|đợt|giai đoạn|sprint|task)
      @task ~3 (đã xong|xong rồi|xong xuôi|cũng xong|xong $|xong sớm|được duyệt|được thông qua|đã duyệt|
        chạy ngon|chạy ổn|lên sóng|trót lọt|qua ngay|đã chạy)
      (hoàn thành|hoàn tất|dứt điểm|tiến triển|về đích|trúng thầu|thắng thầu|cất nóc)
      (cuối cùng|rốt cuộc|mãi) ~6 (cũng|đã) ~1 (xong|khớp|chạy|ra|chốt|ký|được duyệt|qua|pass|thông|cân|ổn|
        lên|fix|sửa|tìm|giải|nộp|gỡ)
      (chốt|ký|bán) (được|thành công) ~2 (đơn|hợp đồng|deal|khách|căn|hđ|xe|lô|gói|#)
      chốt (deal|đơn|sale|# đơn)
      (fix|sửa|gỡ|xử lý|giải quyết|khắc phục|xử|giải|thu hồi) được
      (tìm|mò|lần|truy) (ra|được) [được] (lỗi|bug|nguyên nhân|chỗ|giải pháp|cách|con bug|hướng|khoản)
      (đạt|vượt|đủ|cán|chạm) [được|mốc|mức] [#] [%] (chỉ tiêu|kpi|target|doanh số|sản lượng|định mức|mục tiêu|
        kế hoạch|năng suất|tiến độ)
      (release|deploy|go live|launch|demo|nghiệm thu|bàn giao|chạy thử|ra mắt|triển khai|lên prod|
        thuyết trình|bảo vệ|ca mổ|sự kiện) ~4 (thành công|êm|suôn sẻ|trơn tru|ngon|mượt|đạt|trót lọt|tốt đẹp)
      (xong|nộp|giao) ~2 (trước hạn|đúng hạn|sớm hơn|trước deadline)
      (sổ|số|số liệu|công nợ) ~2 khớp, (năng suất|hiệu quả) (@much|phết), (ngày|buổi|làm) ~2 năng suất
      (gạch|tick|clear|dọn|xử) (hết|sạch|được) ~2 (việc|list|task|backlog|to do|inbox|ticket|hồ sơ|tồn)
      (ra hình|thành hình|vào guồng|đâu vào đấy $|bước tiến|khởi sắc)
      (đi|làm|viết|xong) được (# #|# %|nửa|hơn nửa|một nửa|kha khá|nhiều việc)
      (giải ngân|tuyển|thu|xây|sơn|lát|hàn|ráp|in|xuất|kiểm|duyệt|chụp|quay|biên tập|số hóa|sắp xếp|lập|tính|
        khai|gặt|cấy|lợp|đấu|kéo|tô|đóng sổ|thẩm định|rà|soát) xong (hết|toàn bộ|cả|#|rồi|$|nguyên)
      (tuyển|gom|thu|chạy|làm|bán) đủ (#|số|chỉ tiêu|người)`,
    likely: `
      thành công, (tăng|giảm|rút) [được] ~2 từ # ~3 (lên|xuống|còn), có kết quả, đúng tiến độ
      chạy (ngon|mượt|êm|ổn), (bắt|diệt|tóm) được ~1 (bug|lỗi), mò ra, lên (store|prod|kệ|sóng) rồi
      (qua|đậu|đạt|pass) ngay, chạy lại (rồi|được|ngon), đã đủ số, ánh sáng cuối đường hầm, tồn ## ~4 còn #
      (đòi|thu) được ~2 (nợ|công nợ|tiền), (đã|cũng|vừa|chịu) (có|xuống|đặt|nhận) cọc
      từ # ~2 (còn|xuống còn|xuống) #
      xong ~5 (trước|sớm) (#|một|hai|ba) (ngày|hôm|tuần|tiếng)
      (kỷ lục|không lỗi nào|không lệch|khớp từng đồng|khớp đến từng)
      (khách|sếp|hội đồng) [đã|cũng] (duyệt|chốt|gật đầu|ký|ok) (rồi|luôn|ngay|liền)
      (ra|có|nổ) đơn đầu, cũng xong (nguyên|cả|hết|được|cái)
      ^ ~1 xong (mái|móng|tầng|chương|lô|mẻ|căn|bộ|đợt), chịu (ra|chạy|nổ|khớp|ký|lên)
      (nay|tuần này|tháng này) (bán|chốt|ký) [được] (#|hai|ba) (căn|xe|đơn|hợp đồng|lô)
      tìm ra ~3 rồi, cả lớp (biết|đọc được|làm được|hiểu|đậu|qua), tồn (dưới|còn|về) #
      (bắt|đoán) (được|ra|đúng) (bệnh|pan), đủ số (tháng|quý|rồi), thắng (vụ|kiện|pitch)
      xong # (cont|bộ|căn|lô|chiếc|bài|hồ sơ|đơn|xe|máy)
      (đơn|lô|chuyến|thùng) cuối [cùng] [cũng|đã] (lên xe|xong|đi)
      (cán|chạm|vượt|đạt) mốc, (đã|cũng) tự (đi|đứng|ăn|đọc|viết|ngồi) được
      chốt (#|hai|ba) (deal|đơn|hợp đồng|căn|khách)
      (release|deploy|merge|launch|go live|lên prod) (rồi|xong)
      (xử|dứt|giải|thanh toán|dẹp) xong [cái|đống] @task, bàn giao ... (đúng hẹn|đúng hạn|trước hẹn)
      (bài báo|đề tài|sáng kiến|đề xuất) được (nhận|đăng|chấp nhận)`,
    concepts: {
      completion: `
        (đã|cũng|vừa|^) xong, xong (hết|cả|rồi|xuôi|toàn bộ|sạch|được|nốt|#|$)
        (khớp|=chốt được|=đạt|=vượt|=đậu|=pass|thông qua|được duyệt|đã duyệt|đã ký|đã nộp|đã gửi|đã giao|
          đã bán|nộp rồi|gửi rồi|ký rồi|chạy rồi|chạy được|nổ máy|thu hoạch|ra mắt|xuất xưởng|lên kệ|
          được đăng|sạch bong|sạch trơn|gọn gàng|ngăn nắp|hết sạch|hết veo|hết lỗi|xanh hết|xanh lè|merge rồi|
          đóng được|bán được|làm được rồi|ra được|giải được|dẹp được|thanh toán xong)`,
      deliverable: `
        (@task|@unit)
        (bug|task|ticket|sprint|query|test|tầng|móng|mái|sàn|tường|=tủ|=kho|=kệ|=máy|=căn|=lô|=mẻ|chương|=sổ|
          =số|chỉ tiêu|định mức|kpi|doanh số|hệ thống|giai đoạn|phần|toàn bộ|đống)`,
      relief: `
        @glad
        (cuối cùng|rốt cuộc cũng|mãi mới|mãi cũng|rồi nha|rồi nhé|trút được)
        sau (@long|# tháng|mấy tháng|bao ngày|bao lâu|@lots lần)
        (# tháng trời|từ năm ngoái|nửa năm|cả tháng nay|bấy lâu|trước hạn|đúng hạn|lần đầu)`,
      improvement: `
        (tăng|giảm|rút|nhanh|lên) [được|hơn|gấp] (#|đôi|một nửa|hẳn|rõ)
        (đã|cũng|bắt đầu) (biết đọc|đọc được|đi được|tự đi|tự ăn|viết được|nói được|cai máy|xuất viện|tiến bộ)
        chỉ còn (#|một|hai|vài) ~2 nữa là, (nhích|tiến) (lên|thêm|được)`,
    },
    exceptions: `
      (phải|để|cho|bắt|đòi|cố|mới|chưa|không|kịp|khi nào|bao giờ|chờ|đợi|chỉ) ~2 (xong|hoàn thành|hoàn tất)
      mới (làm|đi|viết|xong) được ~2
      xong [xuôi] (thì|là|lại|mới|rồi lại|rồi mới|bị|khách|sếp|ca|mà)
      dọn xong (nhà|phòng|bàn), (bệnh|ung thư) ~1 tiến triển
      (không|chưa) ~3 (khớp|tiến triển|năng suất|thành công)
      (xử lý|giải quyết|sửa) được (gì|đâu), (mai|mốt|sắp) ~1 (nộp|gửi|giao|ký) rồi, rút ra được
      (ép|đòi|bắt|phải|kịp) (cất nóc|về đích|dứt điểm), đầu ngày, (@boss|@client) rút ~7
      (duyệt|chốt|ký) rồi (giờ|mà|còn|lại|lại còn)`,
  },

  support: {
    certain: `
      (giúp|giúp đỡ|hỗ trợ|=bênh|bênh vực|bảo vệ|động viên|an ủi|hướng dẫn|chỉ dẫn|chỉ bảo|chỉ dạy|=kèm|
        kèm cặp|dìu dắt|trấn an|cứu|=phụ|ủng hộ|lắng nghe|cover|support|hỏi han|khích lệ|giải vây|khuyên|=chỉ|
        =đỡ|=gỡ|giảng|giải thích) [cho] @self
      được ~4 (giúp|hỗ trợ|=bênh|động viên|an ủi|hướng dẫn|chỉ bảo|chỉ dạy|chỉ cho|=kèm|dìu dắt|trấn an|
        ủng hộ|lắng nghe|support|thông cảm|tạo điều kiện|san sẻ|=phụ|cứu|chia sẻ bớt)
      (may|hên|may mà|may quá|cũng may|may mắn|nhờ) [là] có ~1 (@boss|@peer|anh|chị|em|bạn|cô|chú|bé|
        mọi người|mentor|thầy|bác|ông)
      (trực|làm|dạy|gánh|đứng|chạy|trông|coi|nhận|xử lý|nói|sửa|giao|ôm|bê|khiêng|check|kiểm tra|đổi ca|
        gỡ) ~2 (giùm|dùm|=hộ|giúp|thay cho mình|=thay mình|đỡ cho|đỡ mình|bớt cho)
      (phụ|giúp|đỡ) (một|1) tay
      (xúm|xắn tay|nhảy|ở lại|ngồi lại|chạy qua|qua|sang) [vào|vô|lại] (giúp|=phụ|hỗ trợ|cứu|gánh)
      đứng ra (đỡ|bênh|nhận|bảo vệ|nói|giải quyết|xử lý|chịu)
      đứng về phía @self, (chia|gánh|san) (bớt|sẻ|đỡ|phụ)
      (chỉ|hướng dẫn|giảng|giải thích|dạy|kèm) ~2 (tận tình|từng bước|từng chút|từng li|cặn kẽ|nhiệt tình|
        tận tay)
      (tận tình|kiên nhẫn|nhiệt tình) (chỉ|hướng dẫn|giảng|giải thích|giúp|hỗ trợ)
      cầm tay chỉ việc, nghe @self (than|kể|tâm sự|xả|trút|khóc|nói hết), (ngồi|ở) lại ~7 (cùng|với) @self
      đổi ca cho @self
      (@boss|@peer|mentor|anh em|mọi người|senior) ~2 (giúp|hỗ trợ|=bênh|động viên|an ủi|trấn an|thông cảm|
        tạo điều kiện|lắng nghe|tâm lý|chỉ cho|support)
      @name ~3 (giúp|hỗ trợ|=bênh|động viên|an ủi|=phụ|chỉ cho|chỉ cách|hướng dẫn|=kèm)
      cho @self ~2 lời khuyên
      @boss [rất|luôn] quan tâm [$] (lắng nghe|giúp|hỗ trợ|nhân viên)`,
    likely: `
      để (chị|anh|tao|em|cô|chú) (trực|làm|lo|trông|xử|gánh|nói)
      (khiêng|giao|làm|gói|dọn|bưng|bê) phụ, (giùm|dùm), (dạy|trực|làm) thay ~4 (để|cho) @self
      ngồi ~4 cùng @self, không (trách|la|mắng) (câu nào|mà còn|một câu), (bày|chỉ) cho, kèm mình
      để (ảnh|chỉ|ổng|bả|nó|cổ|chị ấy|anh ấy) ~3 (thay|giùm|cho|lo)
      thấy @self (loay hoay|đuối|khóc|mệt|bí|rối|lúng túng|xanh mặt|ngộp|run|ốm|sốt|bầu) ~2 (nên|liền|là|thì|
        $)
      (may|lấy|xin|đón|ký|in|viết|đẩy|kéo|xách|cầm|giữ|canh|chấm|nhập) (giùm|dùm)
      (nghe|đứng|trực|làm|dạy|lái|chạy|tiếp|trả lời|nhận|viết|đi) ~1 =thay (rồi|cho|luôn|mình|$)
      ngồi (kèm|chỉ|giảng|gỡ)
      (đi|ngồi|đứng|ở lại|vào) (cùng|chung|với) @self ~5 (cho|để) [mình] (đỡ|bớt|khỏi|yên tâm)
      giành [hết] [phần] (bê|khiêng|vác|việc nặng|làm giùm)
      cho @self (đi ăn|ngồi nghỉ|đi nghỉ|chợp mắt|khỏi trực|khỏi phải|đỡ cực|đỡ mệt|kịp về|đi đón con|
        nghỉ tay)
      ngồi (với|cùng|cạnh) @self (tới|đến|cả|suốt), ở đây (có|để) (anh|chị|tụi|mọi)
      (phân tích|giảng|khuyên|gỡ) cho (nghe|mình)
      không (được|cho phép) (nói|chửi|xúc phạm|quát) nhân viên
      hỏi [mình] [có] ổn không
      (qua|sang|vào|vô|xuống|ra) ~7 (giúp|giùm|=phụ|=thay mình) ($|cả|một|luôn)
      giành phần (đỡ|nâng|bế|làm|trực|nặng), (đứng|ra) (chắn|che|đỡ|chặn) cho @self
      (xếp|đổi|sắp) lại (lịch|ca|việc) cho @self, nghe (hết|mình nói) rồi, đỡ cho mình $
      (nói chuyện|tâm sự|kể|than|cà phê) với (mentor|@boss|@peer|@name) ... (nhẹ hẳn|nhẹ lòng|nhẹ nhõm|đỡ hẳn|
        đỡ hơn|nhẹ cả)
      (@name|@peer|@boss) (ở|ngồi) lại ~3 (cùng|chung) $
      (nghe máy|nghe điện|trả lời|tiếp khách|đứng quầy|trông lớp) (=thay|giùm|hộ) mình
      bắt mình (ngồi|về|đi|ra) nghỉ`,
    concepts: {
      assistance: `
        để @self (đi|về|nghỉ|kịp|ăn|ngủ|chợp mắt|đón con|lo việc)
        (bảo|nói|kêu|giục|đuổi|cho) [mình] [cứ|ra|đi] (về nghỉ|về sớm|nghỉ đi|yên tâm|về đi|về trước|nghỉ để|
          đừng lo|không sao|từ từ)
        (ngồi nghe|nghe mình|giúp|=phụ|hỗ trợ|xắn tay|chạy tới|chạy qua|chạy ra|chia đơn|cho mượn|nhường|
          động viên|an ủi|lời khuyên|hỏi thăm|vỗ về|=dỗ|gỡ rối|nói đỡ|đỡ lời|xin giùm|nhận thay|nhận bớt|
          làm thay|trực thay|đứng thay|làm nốt cho|can thiệp|che cho|bao che|góp tiền|=chở mình|pha cho|
          mua cho|nấu cho|gửi cho mình|share cho|soát lại cho|xem lại cho|sửa cho mình|dò cùng|nhắc nhỏ|
          nhắc khéo|chỉ từng)`,
      gratitude: `
        (biết ơn|ấm lòng|nhẹ lòng|cảm động|thương ghê|thương tình|thương quá|tốt bụng|tốt ghê|dễ thương|tử tế|
          đỡ hẳn|đỡ run|đỡ tủi|đỡ ghê|đỡ quá|đỡ biết bao|may mà|may quá|may có|quý ghê|quý lắm|mang ơn|nợ một|
          cứu tinh|cứu một bàn|nhờ vậy|nhờ thế|không một mình|không cô đơn|có đồng đội)`,
      need: `
        (loay hoay|lúng túng|=bí|=kẹt|=rối|khóc|=ốm|=sốt|=phỏng|=bỏng|đau bụng|đau lưng|con ốm|con sốt|
          nhập viện|có tang|xe hư|hư xe|thủng lốp|bể bánh|không kịp|bị mắng|bị chửi|mới vào|chưa quen|quá tải)`,
    },
    exceptions: `
      (^|mình|phải|đi|nay) [đã|có|cũng|phải|ngồi|ở lại|qua|đứng ra|vừa|lại|còn] (giúp|hỗ trợ|hướng dẫn|kèm|
        động viên|an ủi|trực|làm|dạy|gánh|chỉ|sửa|phụ) ~3
      (nhờ|xin|bắt|kêu|đòi) ~4 (giúp|giùm|dùm|hộ|hỗ trợ) ~1
      =chỉ @self (là|làm|bị|mình|không|phải|còn|$), =phụ (huynh|cấp|trách|kiện|tùng|thuộc|nữ)
      (căn|bảo|chung) =hộ, =hộ (khẩu|chiếu|lý|kinh doanh|dân|sinh), hỗ trợ (tiền|ăn|xăng|#|chi phí|cơm)
      được (giao|phân công|cử) ~4, (chú|bác|anh|ông) bảo vệ, càng thấy mình, (càng|mà|mới|cứ|lại|tự) thay mình
      (giúp|phụ|hỗ trợ|động viên|an ủi) (khách|bệnh nhân|học sinh|bé mới|bạn mới|em mới|nó|họ|dân|người ta)
      (sản|thai|bếp|thợ) =phụ, =phụ (bếp|hồ|xe), cho nó, (bệnh|đau|ho|cô|bác|chú) đỡ (hẳn|nhiều|rồi)
      (giùm|dùm|giúp|hộ) (bà cụ|ông cụ|khách|bé|nó|sếp|chị ấy|anh ấy|đồng nghiệp|người ta|bạn)
      sản phụ, @client (bảo|nói|kêu) ~3, =kèm (lời|theo|file|ảnh|hình), ^ mình ~3 (giùm|dùm|giúp) $`,
  },

  learning: {
    certain: `
      học (được|hỏi|thêm|cách|lỏm|ra|dùng|xài|làm|sử dụng|về|xong khóa)
      (rút|đúc) [ra|kết] [được] [thêm|nhiều] (kinh nghiệm|bài học)
      rút ra (được|là|một)
      bài học (là|hôm nay|rút|nhớ đời|xương máu|đắt giá|lớn|quý|cho mình|$)
      (=ngộ|=vỡ|hiểu|vỡ lẽ) ra
      (vỡ lẽ|mở mang|mở rộng tầm mắt|khai sáng|thông não|lên tay|quen tay|thạo dần|thạo hơn|lên trình|
        nâng tay nghề|trau dồi|tự học|cứng tay|rành hơn)
      (mới|đã|giờ) biết (cách|dùng|xài|làm|sử dụng|thêm|chạy|đọc|viết)
      biết (thêm|được cách|được thêm)
      (giờ|nay|cuối cùng|bây giờ) [mình|thì] (mới|đã|cũng) (hiểu|nắm|rành|thấm|thạo)
      (hiểu|nắm) (được|rõ|thêm|hơn|vững|sâu) ~1 (cách|quy trình|về|nguyên lý|bản chất|vì sao|tại sao|cơ chế|
        luồng|nghiệp vụ)
      (lụm|lượm|bỏ túi|tích lũy|góp nhặt|có thêm|biết|tiếp thu|khám phá|phát hiện) ~3 @skill
      @skill (mới|hay)
      (chỉ|dạy|bày) [cho] [mình|em] [mấy|vài|một|1|cái] (cách|mẹo|chiêu)
      (^|đang|mới|bắt đầu|được|nay) (tập|thực hành|luyện|tập tành) (chạy|dùng|làm|viết|lái|hàn|may|pha|xài|
        đứng|code|vẽ|nói|thuyết trình|đọc|sử dụng|cắt|đặt|lấy|vận hành)
      (tập huấn|đào tạo|khóa học|workshop|hội thảo|training|webinar|seminar|buổi học|buổi chia sẻ|
        dự giờ) ... (bổ ích|hữu ích|hay phết|hay quá|hay ghê|rất hay|khá hay|thú vị|áp dụng|đáng tiền|
        nhiều cái mới|nhiều điều)
      kinh nghiệm xương máu, (nghiệm|ngẫm) ra, (mò|tìm|nghĩ) ra cách (viết|dùng|làm|xài)
      (mới|đã|giờ) [thì] [mình] (hiểu|biết|thấm) (vì sao|tại sao|thế nào|là phải|ra là|cách)
      (qua|sau) (vụ|lần|chuyện|ca) này ~2 (thấm|hiểu|biết|nhớ|chừa|tởn)
      (vừa làm vừa học|vừa học vừa làm|nhớ đời), (phân biệt|nhận biết|đọc hiểu) được ~9 rồi
      (đã|giờ) [mình] [đã] biết ~6 (không cần|rồi)
      (cải thiện|nâng cao|rèn|rèn luyện|phát triển) được ~1 (tiếng|kỹ năng|tay nghề|chuyên môn|khả năng|
        tư duy)
      được (training|đào tạo) (bài bản|kỹ|nhiều), tiếp cận (công nghệ|kiến thức) mới`,
    likely: `
      lần đầu [tiên] [mình] (tự|được tự|dùng|thử|đứng|cầm|vận hành)
      (hóa ra|thì ra|nhận ra|mới biết) ~9 (nhanh hơn|dễ hơn|tốt hơn|hiệu quả hơn|có thể|chỉ cần)
      (từ giờ|từ nay|lần sau) [mình] (phải|sẽ|nhớ|chừa)
      (đi|tham gia|dự|được) ~1 (tập huấn|đào tạo|khóa học|training)
      (nay|giờ) (mới|đã) biết, từ (nay|giờ) biết, cũng hiểu, mới (hiểu|thấm) ~6 (thế nào|ra sao|là gì|là sao)
      (sáng|khôn) ra (nhiều|hẳn|được)
      (đã|bắt đầu|dần) (quen|thạo|rành|biết) (tay|việc|máy|dùng|cách)
      biết cách, (nhớ|thuộc|nắm) thêm, ôn lại ~6 [$] (nhớ|hiểu|biết), (à ra|à thì ra|ồ ra) ~5 là
      (chú|anh|chị|cô|thầy|bác) ~1 dạy (nghe|nhìn|coi|xem|đọc|pha|hàn|may|cắt|dùng|xài|làm|cho)
      không cần (nhìn|hỏi|tra|dò|giở) ~2 nữa, lần sau ~4 trước
      (coi|xem|để ý|quan sát) cách (anh|chị|cô|chú|thầy|bác|sếp|người ta)
      bài học nhớ, thêm được (một|1) (nghề|ngón|chiêu)
      ^ biết (nhìn|đọc|nghe|dùng|xài|chạy|chỉnh|canh|pha|đoán) ~6 rồi
      mò ra cách
      (workshop|khóa học|training|seminar|webinar|buổi tập huấn) [rất|khá] (hay $|bổ ích)
      vỡ ra (nhiều|được|bao)
      ^ biết (đặt|làm|viết|hàn|may|cắt|lái|tính|khâu|sửa|lập|vẽ|dựng) ~5 rồi
      thông được (vụ|cái|phần), (bắt đầu|dần) (hiểu|nắm)
      ^ tập (khâu|tiêm|đánh|gõ|xây|tô|uốn|nhuộm|nấu|tư vấn|quay|dựng|chụp)`,
    concepts: {
      insight: `
        (thì ra|hóa ra|té ra|mới biết|giờ biết|mới hiểu|mới thấm|nhận ra|để ý thấy|phát hiện ra|=hiểu|
          nắm được|biết được|ra là|bao năm nay|bấy lâu nay|trước giờ|xưa giờ|lâu nay)`,
      source: `
        (tập huấn|đào tạo|khóa học|hội thảo|học|tìm hiểu|mày mò|tự mò|thực hành|thực tập trên|diễn tập|
          mô hình|đi lớp|lớp bồi dưỡng|bồi dưỡng|chuyên đề|dự giờ|tập thử|làm thử|luyện|=tập)
        (đọc|xem|coi|nghe) (tài liệu|sách|source|docs|clip|video|youtube|podcast|hướng dẫn|thông tư|code)
        (nhìn|xem|coi|theo|quan sát|nghe) (anh|chị|cô|chú|thầy|bác|sếp|thợ)
        (bày cho|chỉ cho|giảng cho|giải thích|làm mẫu|thị phạm)
        (ôn lại|ôn tập|khóa online)`,
      method: `
        @skill
        (cách|nhanh hơn|dễ hơn|đẹp hơn|ngon hơn|đỡ tốn|đúng cách|phân biệt|nguyên lý|nguyên tắc|kỹ thuật|
          công thức|=hàm|thao tác|quy tắc|vì sao|tại sao|chỉ cần)
        phải ~7 (mới|thì|rồi|trước)`,
      ability: `
        (đều|đẹp|nhanh|thẳng|chắc|vững|khá|mượt|nhuyễn|tự tin) (hơn|dần|tay) (rồi|hẳn|trước|nhiều|$)
        mình (đã|giờ) tự ~3 được, không cần (nhìn|hỏi|ai kèm|ai chỉ|giở sổ), lần đầu (tự|làm được)`,
      usefulness: `
        (bổ ích|hữu ích|hay phết|hay ghê|hay thật|thú vị|đáng tiền|đáng giá|thiết thực|áp dụng|ghi chép|
          ghi sổ|ghi kín|nhiều cái mới|nhiều cái hay|mở mắt|sáng dạ)`,
    },
    exceptions: `
      (học sinh|tụi nhỏ|các em|=con|lớp|bé|học viên|hs) ~2 (học|hiểu) ~1
      học (sinh|viên|trò|kỳ|phí|bạ)
      (năm|tiết|lớp|đại|tiểu|trường|khoa|buổi|phòng|giờ|dạy|nghỉ) học
      (soạn|dạy|giảng) bài học, (họp|bị|yêu cầu|nhắc) ~2 rút kinh nghiệm, (^|buổi|hồi|mới) sáng ra
      (ai|người ta) cũng hiểu, (phân vân|tính|định) học, tưởng ... hóa ra
      (mới|giờ) biết (chú|anh|chị|cô|bác|sếp|bé|nó|quán|căn tin)
      (ra giêng|sang năm|tháng sau|năm sau|mai mốt|sau này) [sẽ|đi] học ~1`,
  },
};
