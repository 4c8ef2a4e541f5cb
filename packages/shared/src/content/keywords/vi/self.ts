import type { FamilyKeywords } from '../keywordMap';

export const SELF: FamilyKeywords<'self'> = {
  mistake: {
    certain: `
      (gửi|nhập|ghi|tính|gõ|đánh|giao|lấy|đưa|cắt|in|xuất|chuyển|đặt|báo|điền|xóa|bấm|chọn|phát|đọc|đo|lắp|
        pha|đếm|dán|đóng|chấm|ký|gọi|merge|push|deploy|up|đăng|thối|trả|soạn|kê|tiêm|may|hàn|khoan|order|book|
        mang|bưng|lên|vào|để|nhớ|hiểu|nhìn|viết|dịch|chạy|cài|làm|đấu|thu|cộng|copy|set|hạch toán|tư vấn|
        đính kèm|báo giá|chuyển khoản|cấu hình|config|nộp|quét|xếp|dạy) (nhầm|=lộn|sai|sót)
      (nhập|ghi|tính|gõ|giao|in|xuất|chuyển|đếm|thối|thu|đặt|gửi|đóng|chuyển khoản|thối tiền) (thiếu|=dư|thừa|
        trùng|lệch)
      (dư|thiếu|thừa) (1|một) số (0|không)
      (=nhầm|=lộn) (file|tên|số|ngày|giờ|đơn|hàng|thuốc|địa chỉ|mã|giá|bàn|người|khách|lịch|size|món|phòng|
        bản)
      (mình|bị|lại) (=nhầm|nhầm lẫn|sơ suất|sơ ý|bất cẩn)
      mình sai, lỗi [là] (của|do|tại|ở) @self
      (do|tại) @self (ẩu|quên|sai|không kiểm|chủ quan|bất cẩn|sơ|không để ý|vội|hết|cả)
      lỗi mình, (mắc|phạm) [phải|một|1] (lỗi|sai), (lỡ|trót) (tay|xóa|gửi|bấm|làm|miệng|lời|dại)
      (sơ suất|sơ ý|bất cẩn|đãng trí|bỏ sót|não cá vàng)
      (^|mình|lại|lỡ|tay) làm (hỏng|hư|vỡ|bể|đổ|rơi|rớt|sập|cháy|gãy|trầy|xước|rách|mất @task|mất data|
        mất dữ liệu)
      quên [béng|mất|khuấy|bẵng|không|chưa|luôn] [mất] (gửi|ký|đính kèm|lưu|nộp|báo|ghi|nhập|khóa|tắt máy|
        gọi cho|gọi lại|đặt|check|kiểm tra|cập nhật|backup|attach|cc|xuất|bàn giao|chấm công|đóng dấu|trả lời|
        order|lịch|cuộc họp|hẹn|dặn|điểm danh|thu|lên đơn|@task)
      quên (béng|khuấy|bẵng), (ẩu|ngu|hậu đậu) (quá|thật|ghê) [mình|đi] (ơi|$)
      (đổ|bơm|xịt|trộn|châm|nêm|sơn|ráp|tra|cắm|nối|mở|tắt|kéo|share|tag|forward|rep|nhắn|mua|nhận|bốc|chở|
        treo|gắn|nhuộm|truyền|lưu|duyệt|hủy|khai) (nhầm|=lộn)
      (tra|ráp|lắp|may|in|dán|gắn|đấu|cắm) ngược
      (mình|^) [vừa|đã|lại] gây ra ~1 (lỗi|sự cố|sai sót)`,
    likely: `
      (=nhầm|nhầm lẫn|sai sót), (^|mình|lại) =quên, phải (đền|bù tiền|viết tường trình|bỏ tiền túi)
      sai (số liệu|chính tả|công thức|tên|giá|ngày|mã|kích thước)
      (để|bỏ) quên, reply all, (khoan|cắt|đào) (trúng|phạm|đứt), (lùi|=de|quẹt|=cọ) ~2 (=trúng|=trầy)
      (lùi|de|quẹt) xe (trúng|vào)
      (nêm|bỏ|cho|tính|thu|chuyển|gửi|nhập|quẹt|trừ|chi|đặt|bấm|hạch toán|thanh toán) ~3 (hai|2) lần
      (độn thổ|🤦), (tại|do) mình (mà|$)
      (hóa ra|thì ra|ai ngờ) [là] [do|tại] mình (sai|quên|ghi|nhập|gõ|để)
      (lưu|ghi|chép|save) đè
      (tay nhanh hơn não|nhanh nhảu đoảng|bút sa gà chết)
      muốn độn thổ, (cắt|cưa|đo|khoan) ~3 (hụt|lố|lệch|thiếu) #
      gửi (bảng lương|tin nhắn riêng|ảnh riêng|giá vốn|bản nháp) ~2 (toàn|cả|nhóm|khách)
      (set|gõ|nhập|ghi|bấm|đánh|báo|in|để|đăng|chuyển) ~1 # [k|tr|triệu] thành #
      =sót (một|1|mất|#|nguyên)`,
    concepts: {
      ownAction: `
        (^|mình|lỡ|lại|tự tay) [đã|vừa|lại|lỡ] (gửi|nhập|ghi|tính|gõ|đánh|giao|lấy|đưa|cắt|in|xuất|chuyển|đặt|
          báo|điền|xóa|bấm|chọn|phát|đọc|đo|lắp|pha|đếm|dán|đóng|chấm|ký|gọi|merge|push|deploy|đăng|thối|soạn|
          kê|tiêm|may|ráp|hàn|khoan|book|mang|bưng|để|viết|dịch|chạy|cài|đấu|thu|nêm|nấu|nướng|ủi|nhuộm|sơn|
          xây|lát|quét|xếp)`,
      error: `
        (=sai|nhầm|=lộn|=sót|quên|ngược|lệch|=trùng|=hụt|=lố|thay vì|bản cũ|file cũ|giá cũ|bản nháp|quá tay|
          quá lửa|không kiểm|không check|không để ý|không nhìn|không đọc kỹ|chưa lưu)
        # thành #
        (thối|chuyển|trả|két|quỹ|tiền) ~1 (dư|thừa|thiếu|hụt|âm)
        (mới phát hiện|mới nhớ ra|mới tá hỏa|mới giật mình|mới sực|mới ngớ)
        (lâu quá|mở cả đêm|qua đêm ngoài)`,
      damage: `
        (^|mình|lỡ|tay) [làm|để|đánh] (=cháy|khét|=vỡ|=bể|=trầy|=rớt|=rơi|=đổ|=gãy|rách|=mẻ|=móp) (nguyên|cả|
          mất|hết|cái|một|mẻ|nồi|khay|chồng|thùng)
        (trượt|tuột|sẩy|run) tay`,
      remorse: `
        (=ẩu|hậu đậu|lơ đãng|lơ đễnh|đoảng|hú hồn|hú vía|tái mặt|xanh mặt|điếng|tá hỏa|giật mình|toát mồ hôi|
          quê quá|quê xỉu|ngại quá|xấu hổ|áy náy|ân hận|tự trách|ngu ghê|ngu thật|ngu quá|đầu óc|mắt mũi|
          muốn chui|🙈)
        (tức|giận|bực) (mình ghê|bản thân|chính mình)`,
      repair: `
        phải (làm lại|in lại|tháo|xin lỗi|đền|thu hồi|gọi lại|gửi lại|chạy lại|quay lại|đập|bù|hủy|đổ|bỏ|
          sửa lại|đính chính|rollback)
        (xin lỗi|=đền|bù tiền|tiền túi|tường trình|nhận lỗi|thu hồi|đính chính|điều chỉnh|hư hết|đổ bỏ|bỏ hết|
          mất sạch|trừ lương)
        (cháy luôn|hư luôn|hỏng hết|hỏng luôn|đi tong|đi toi)`,
    },
    exceptions: `
      (@boss|@peer|@client|kho|nó|họ|ai|bên kia|nhà cung cấp|ncc|hệ thống|máy|phần mềm|shipper|học sinh|
        người ta|bé mới|bạn mới|người khác) [lại|tự|đã|cứ] ~2 (nhầm|lộn|sai|sót|thiếu|quên|mắc lỗi)
      (sợ|kẻo|lo|bảo|nói|đổ|đổ thừa|kêu) [là] [mình] ~1 (sai|nhầm|lỗi)
      đổ lỗi ~2, quên (ăn|mang|đem|áo|ô|dù|ví|uống|cả|hết mệt|giờ), sai vặt, lộn xộn, =sai gon
      mình sai (nó|em|người)
      (tìm|phát hiện|bắt|soi|dò|sửa|mò) [ra|được|thấy] ~2 (sai|nhầm|lệch|sót|trùng)
      (như|bị|toàn|hay|cứ) =sai (con|osin|đi|mình|việc), (nói|bảo|kêu) ~7 (tại|do) mình
      chọn (sai|nhầm) (nghề|ngành), tim ~1 (rớt|rơi), quên ~2 đang, (nói|bảo|kêu) ... (là do|là tại) mình
      quên [cái|chiếc] (dù|ô|áo mưa|nón|mũ|bình nước|tai nghe|sạc|hộp cơm)`,
  },

  'self-doubt': {
    certain: `
      tự ti
      (nghi ngờ|hoài nghi|thất vọng|mất niềm tin|không tin) [về|vào|với] [chính] (bản thân|năng lực|khả năng|
        tay nghề|mình $)
      (mất|thiếu|không|không còn|hết|chưa đủ|không đủ) [hết|dần|hẳn] tự tin
      (kém cỏi|bất tài|thua kém|mặc cảm)
      (thấy|nghĩ|sao|chắc|hay là|hay|có phải|phải chăng|cảm giác|sợ|có lẽ|chẳng lẽ|hình như) [do|tại|là|
        như] (mình|bản thân) ~2 (=kém|=dở|=tệ|ngu|=dốt|vô dụng|thất bại|chậm chạp|chậm hiểu|yếu kém|nhỏ bé|
        tụt hậu|tụt lại|lạc hậu|thừa thãi|gánh nặng|non|kém quá|dở quá|tệ quá|ăn may|không biết gì|
        không làm được|không làm nổi|không giỏi|không bằng|không ra gì|lỗi thời|hết thời|có vấn đề)
      mình (=kém|=dở|=tệ|ngu|=dốt|vô dụng) (@much|đến|vậy|thế)
      @khong đủ (giỏi|năng lực|khả năng|trình|tầm|tốt|bản lĩnh)
      (mình|thấy|chắc|hay là) ~2 @khong (xứng|có khiếu|có năng lực|có năng khiếu|có tố chất|có duyên với nghề)
      (không|có) [thật sự|thực sự] (hợp|phù hợp) [với|làm] (nghề|ngành|công việc này|vị trí|việc này|quản lý|
        cái nghề)
      (chọn|đi|vào) (sai|nhầm) (nghề|ngành), ngồi nhầm (chỗ|ghế), (tuyển|chọn) nhầm (mình|người)
      (không biết|liệu|tự hỏi|không chắc) ~2 [có] (làm nổi|đủ sức|đủ giỏi|đủ năng lực|đủ khả năng|kham nổi|
        theo nổi|xứng|đảm đương|gánh nổi|đủ trình|làm được không|làm được việc)
      (sợ|lo) ~2 không (làm nổi|làm được|kham nổi|đảm đương|theo kịp|đủ sức|làm tốt|gánh nổi)
      (ai cũng|mọi người đều|người ta|đứa nào cũng|tụi nhỏ|các bạn) ~2 (giỏi|nhanh|hiểu) ... (mỗi|còn|riêng|
        chỉ) [có] mình
      (giỏi|nhanh|tốt) hơn mình, không bằng (ai|người ta|một góc|đứa|bạn mới)
      (sợ|lo) ~4 (phát hiện|lộ|biết) ~3 (dốt|kém|không biết|không giỏi|dở)
      sợ (nói|hỏi) ~1 ngu, làm gì cũng (sai|hỏng|không xong|không ra|dở)
      không (được tích sự|làm nên trò|làm được trò), (thấy|sao) mình (dốt|kém|phế|dở tệ|cùi|gà)
      mình (có|liệu có) (xứng|đủ|hợp), không tin (mình|bản thân), mình (biết gì|là ai) mà
      mình [thì] (làm được gì|còn làm được gì)
      (mình|bản thân) ~1 (không|chưa) có (tài|tài cán|tư duy|năng lực|giá trị|gì giỏi|gì nổi bật|điểm mạnh)
      (người|đứa) như mình
      (chắc|có khi|hay|có lẽ) [là] (tại|do) mình ~1 (dở|kém|dốt|tệ|ngu|yếu|chậm)
      thấy mình không có [tí|chút|tẹo|một chút] (thẩm mỹ|khiếu|năng lực|tài|sáng tạo|duyên|giá trị|tố chất)
      mình [còn] có giá trị gì
      @khong đủ (thông minh|nhanh nhạy|khéo|kiên nhẫn để làm|cứng|chuyên môn)
      không [dám] tin [vào] (tay|mắt|đầu) mình`,
    likely: `
      thua [cả|xa] (bé|đứa|em|thực tập|sinh viên|người mới|lính)
      sợ [bị] (người ta|mọi người|họ|ai) (biết|phát hiện|nhận ra)
      (chỉ|chẳng qua|toàn|do) [là] (hên|ăn may|may mắn|gặp may|rùa)
      (chữ|danh|cái mác|chức) ~3 (quá sức|quá rộng|không xứng)
      (áo|ghế) [này] quá (rộng|lớn)
      (vụng|chậm|dở|kém|ngu|nhát|dốt|đần|hậu đậu|lơ ngơ) như mình
      liệu [mình] có ~4 (nổi|được) không
      ai cũng (giỏi|nhanh|hiểu|biết) ... (có|mỗi|trừ) mình
      vẫn thấy [mình] như (sinh viên|thực tập|lính mới|người mới|con nít|đứa)
      (biết|phát hiện|nhận ra) mình không (biết gì|giỏi|có gì)
      (vầy|này|vậy) ai [mà] (thuê|nhận|mướn|tin|cần)
      không dám (nộp|ứng tuyển|nhận) (vị trí|chức|vai|dự án|ca khó)
      (người|cô giáo|giáo viên|bác sĩ|thợ) (khác|giỏi) chắc [đã] ~1 được
      mình không sinh ra để
      mình có biết (viết|làm|dạy|code|vẽ|nấu|bán) ~1 không
      (chắc|có khi|có lẽ) (tay|đầu|số) mình không [có]
      thấy mình như (đồ giả|kẻ lừa|kẻ giả|đứa lừa|con vẹt|trò hề|đồ bỏ)
      mình [cũng] không hơn gì, (hay|chắc) (tại|do) ~2 mình (kém|dở|yếu|non|tệ)
      hối hận [vì|khi] [đã] (tuyển|chọn|nhận) mình, mình có (giỏi|làm được|đủ giỏi|khá) ~1 không
      mình [là] [đứa|người] (yếu|kém|dở|chậm|tệ|dốt|gà) nhất
      sao (ai cũng|người ta) ~3 mà mình, mình (có|không) thuộc về (chỗ|nơi|nghề|đây)`,
    concepts: {
      introspection: `
        (tự hỏi|cứ nghĩ|trong đầu|hay là mình|hay mình|chắc mình|có lẽ mình|có khi mình|=liệu mình|thấy mình|
          nghĩ mình|nghĩ lại|mà nghĩ|ngẫm lại|nhìn lại mình|sao mình|có phải mình|chẳng lẽ|không lẽ|
          không biết mình|cảm giác mình|hình như mình|sợ mình|mình có)`,
      competence: `
        (năng lực|khả năng|tay nghề|tài cán|tư duy|=xứng|=đáng|=trình|tố chất|năng khiếu|rỗng tuếch|=phế|=dốt|
          =kém|=dở|=ngu|=gà|vô dụng|tầm thường|làng nhàng|hợp nghề|hợp với|theo nghề|làm nghề|nên thân|ra hồn|
          ra gì|được việc|làm nổi|đủ sức|đủ giỏi|ăn may|giả vờ|thùng rỗng|dậm chân tại chỗ)`,
      comparison: `
        (ai cũng|người ta|các bạn|bạn bè|cùng lứa|cùng khóa|cùng đợt|bằng tuổi|tụi trẻ|tụi nhỏ mới|đứa mới|
          bé mới|em mới|thực tập sinh|mọi người đều|so với|vào sau)`,
      shortfall: `
        (mình|mà|tuổi ~2|năm ~2) (vẫn|còn|mãi) (chưa|không|phải hỏi|lóng ngóng|lẹt đẹt|loay hoay|run|sai|chậm)
        (còn|riêng|mỗi) mình (thì|vẫn|là|không|cứ)
        không dám (nhận|hỏi|nói|ứng tuyển|phát biểu|nộp|đăng ký|làm)
        (lóng ngóng|lẹt đẹt|lẹt bẹt|ú ớ|ngơ ngơ|như vịt nghe sấm)`,
    },
    exceptions: `
      (@boss|@peer|@client|nó|học sinh|ứng viên|bé|họ|em ấy|bạn ấy) ~3 (tự ti|tự tin|kém cỏi|bất tài|không đủ|
        chưa đủ)
      của mình (tệ|kém|dở|yếu|chậm)`,
  },

  'job-insecurity': {
    certain: `
      (sa thải|mất việc|đuổi việc|thất nghiệp|tinh giản|giảm biên|lay off)
      (bị|cho|buộc) (thôi việc|nghỉ việc)
      bị (đuổi $|cho nghỉ|cắt hợp đồng|chấm dứt|cho out|thay thế|đào thải)
      (sợ|lo|dọa) [bị] (đuổi|cho nghỉ)
      (cắt|giảm|cắt giảm|tinh gọn|thanh lọc) [bớt] (nhân sự|người|biên chế|lao động|nhân viên|công nhân|
        giờ làm|ngày công|headcount|bộ máy)
      (đợt|tin|đồn|danh sách|sắp|bị|diện) ~3 cắt giảm, bị (cắt|giảm|bớt) (ca|giờ|tiết)
      cho ~3 (người|công nhân|nhân viên) nghỉ
      (cho|phải|bị) nghỉ (luân phiên|không lương|chờ việc|bớt|hàng loạt)
      (công ty|cty|xưởng|quán|chi nhánh|cửa hàng|nhà máy|shop|trung tâm|startup|phòng|team|
        bộ phận) ~3 (phá sản|giải thể|sắp đóng|sắp dẹp|sang nhượng|thua lỗ|hết tiền|hết vốn|cạn vốn|thu hẹp|
        giải tán|sắp sập|ngừng hoạt động|tính đóng|có thể đóng|sẽ đóng)
      (không|chưa) [được|thấy|biết có] ~4 (ký tiếp|tái ký|gia hạn hợp đồng|ký lại hợp đồng|ký chính thức|
        được giữ lại|được gia hạn $)
      (kéo dài|gia hạn|rớt|trượt|không qua|không đậu|fail|tạch) [thời gian] thử việc
      thử việc ... (lo|sợ|không biết|hồi hộp|thấp thỏm|chưa thấy|chưa ai)
      (chắc|sắp|bao giờ|khi nào|sợ|lo|không biết) ~3 (tới|đến) lượt mình
      (không biết|liệu|sợ|lo) ~3 (còn việc|giữ được việc|giữ được ghế|giữ được chỗ|còn được làm|còn chỗ)
      (mất|giữ) (chén|bát|nồi) cơm, (=ai|máy|robot) ~1 thay thế
      (lọc|thải|loại|đào thải|cắt|giảm) [bớt|dần] (công nhân|nhân viên|người lớn tuổi|người cũ)
      (treo bảng|rao|tính|sắp) (sang|bán|dẹp|trả) (quán|tiệm|xưởng|công ty|mặt bằng|shop)
      (ép|gợi ý|vận động|bắt) ~2 (viết đơn|tự nghỉ|nghỉ việc|thôi việc)
      dọa ~9 (cho nghỉ|đuổi), (công việc|việc) ~1 (bấp bênh|không ổn định)`,
    likely: `
      (chỉ|nghe nói) giữ [lại] (#|một|hai|ba|nửa), bị cho (về|nghỉ), ngồi bench
      (chắc|sắp) (dẹp|đóng cửa|sập tiệm), (hợp đồng|hđ) ~2 hết ... (ký tiếp|gia hạn|tái ký)
      hết (hợp đồng|tháng|năm) [này] là (nghỉ|cho nghỉ|out|về)
      từ (#|năm|sáu|mười|bốn|tám) người [xuống] còn (#|một|hai|ba)
      (chắc|sắp) sang (quán|tiệm), ôm (thùng|đồ) (ra về|về|đi), (xưởng|công ty|cty) không còn đơn
      tiền [chỉ] đủ (tới|đến) tháng, bàn giao việc của mình cho (team|bên)
      (#|hai|ba|bốn|năm) ~2 [chỉ] (giữ|lấy) [lại] (1|một|2|hai) $
      # (ca|buổi|công) giờ [chỉ] còn #, hết (dự án|việc|đơn) là (cho nghỉ|đuổi|cắt)
      (không đủ|không đạt|không có) (số|kpi|doanh số|chỉ tiêu) là (out|nghỉ|đuổi|cắt|bay)
      (thuộc|trong|nằm trong) diện (giải thể|sáp nhập|tinh giản|cắt|dôi dư|sắp xếp)
      (bảo|kêu|dặn) ~4 tìm (chỗ|việc) (khác|mới), tuyển ~3 (đúng|thay) (vị trí|ca|chỗ) [của] mình
      không qua (nổi|được|khỏi) (tháng|đợt|năm) này
      (sắp|sẽ|tính) (cắt|dẹp|giải tán|bỏ) (team|tổ|phòng|bộ phận|một ca|bớt ca|người)
      (hết|cuối) (tháng|năm|vụ|mùa) [là|này] cho nghỉ, dôi dư (#|hai|ba|mấy) người
      (lớp|ca|tiết|giờ|cuốc|tuyến) [của] mình bị cắt, (chưa|không) biết có được (nhận lại|giữ|ở lại|ký)
      (chắc|sẽ|là người) (đi|bị cắt|ra đi) (trước|đầu tiên)
      (vị trí|ghế|chỗ) [của] mình [đang] (bị xem xét|lung lay|bị cắt|bị bỏ|sắp mất)`,
    concepts: {
      threat: `
        (sáp nhập|sát nhập|tái cơ cấu|tái cấu trúc|cơ cấu lại|sắp xếp lại|cắt giảm|bay màu|dôi dư|tinh gọn|
          thâu tóm|mua lại|đổi chủ|gọi vốn|hết vốn|rút vốn)
        (nợ|chậm|giảm) lương, lương (chậm|trễ), (hợp đồng|hđ) ~4 hết, hết (hợp đồng|hđ|thử việc|dự án|tài trợ)
        (hết|ít|không có|cạn|thiếu|mất) (đơn|việc $|hàng làm|dự án|khách lớn|hợp đồng|gói thầu)
        (=ế|quán ế|ế ẩm|thua lỗ|lỗ nặng|lỗ mấy|đóng cửa|trả mặt bằng|dự án đóng|dự án dừng|chủ mới|thuê ngoài|
          tự động hóa|máy tự động|tool ai|dùng ai|chatbot|robot|dời ra|dời về|dời xưởng|giãn ca|giảm ca|
          nghỉ luân phiên|thời vụ|thử việc)
        (đóng|dẹp|gộp|giải tán|bỏ) [bớt] (#|hai|ba|một|mấy|thêm) (chi nhánh|cửa hàng|chuyền|xưởng|lớp|phòng|
          điểm|tuyến)
        chỉ còn ~3 # (ca|buổi|ngày), (nhân sự|=hr) ~2 (gọi|hẹn|mời), chỉ giữ
        (dư|thừa|dôi) [ra] (người|một nửa|1 nửa|nửa|# người|nhân sự|giáo viên)
        từ (#|năm|sáu|mười|bốn|tám) người [xuống] còn, không tuyển đủ
        (tính|định|sắp|sẽ) (đóng|dẹp|giải thể|bán), đóng bớt, không (rót|cấp|tài trợ) [vốn|tiền] nữa
        (coi|xem) mặt bằng, chuyển sang (dịch máy|tự động|dùng máy|thuê ngoài), (trả|bán|thanh lý) bớt
        đổi (nhà thầu|công ty bảo vệ|đơn vị), đóng # (cơ sở|trung tâm|văn phòng)
        (sắp|sẽ|tính) (gộp|nhập|ghép) (với|vào|chung), không được cấp (tiếp|kinh phí)`,
      stake: `
        (đi đâu về đâu|trụ được|tới lượt|đến lượt|ai đi ai ở|ai ở ai đi|làm ở đâu|làm gì sống|sống sao|lấy gì|
          tính sao|ra sao|về quê|ra đường|xin đâu|ai nhận|ai thuê|tìm việc|kiếm việc|đường lui|=chỗ mình|
          tên mình|vị trí mình|ghế mình|phòng mình|số phận|bấp bênh)
        (tiền nhà|tiền trọ|trả góp|tiền học|nợ ngân hàng|nuôi con)
        (sửa|cập nhật|update|rải) [lại] =cv, (nghe đồn|tin đồn|nghe phong thanh|râm ran)
        (chưa|không) [ai|thấy|nghe] (nói gì|đả động|nhắc gì|báo gì|ký tiếp|gia hạn)
        (im re|im ru|im lặng), (có thể|chắc|sợ) có mình, (đâu cần|không cần) (2|hai|tới), (vô|vào) sau cùng
        lương mình`,
    },
    exceptions: `
      cắt giảm (chi phí|chi tiêu|ngân sách|đường|thời gian)
      bảo hiểm thất nghiệp
      lượt mình (trực|trình bày|thuyết trình|dọn|mua|khám|bao)
      =cv (giúp|giùm|hộ|cho)`,
  },

  exhaustion: {
    certain: `
      (=mệt|=đuối|oải|=phờ|=rệu)
      (kiệt sức|kiệt quệ|cạn kiệt|mệt mỏi|rã rời|uể oải|bơ phờ|phờ phạc|đuối sức|rệu rã|bải hoải|vắt kiệt|
        suy kiệt|lao lực|tàn tạ|=bã người|=rã người|=lả người|đừ người|nhừ tử|mỏi nhừ|rũ rượi|
        sức cùng lực kiệt|thân tàn|bào mòn|bào sức|xuống sức)
      đuối @much
      mệt (@much|lử|nhoài|rã|lả|phờ|đừ|nghỉ|bở|đứt|rũ|không|tới|đến|muốn)
      (quá|rất|thấy|hơi|siêu|người|nay|về|làm|cũng|vẫn|mà|vừa|khá|thật sự) (mệt|oải)
      (quá|rất|thấy|hơi|siêu) đuối
      (hết|cạn|không còn|tụt|cạn sạch|hết sạch|rút cạn|không có) [chút|tí] (sức $|sức lực|sức để|sức đâu|
        năng lượng|hơi $|hơi sức|pin)
      (không còn|cạn) [chút|tí] sức, sập nguồn
      (như|thành) [cái|con|một] (xác|zombie|thây ma|tàu lá|cọng bún)
      (não|đầu|đầu óc) ~1 (=đơ|đặc quánh|nhũn|tê liệt|không nhảy số|không load|hết chạy|quá tải|cháy|muốn nổ)
      (nằm|lăn|đổ) (vật|bẹp|gục|vật vã)
      (ngủ gục|ngủ gật|ngủ thiếp|gục luôn|gục xuống|lết về|lết xác)
      (mắt|chân|tay|người) ~1 (mở không|nhấc không|díp|rụng rời|muốn rụng|rã ra|muốn rã)
      (dậy|đứng|lết|nhấc|mở mắt|gượng) không (nổi|lên), không (dậy|lết|nhấc|gượng) ~1 nổi, thở không ra hơi
      không (lại|hồi) sức, không (buồn|thiết) (ăn|tắm|nói|thay), người (=bã|=rã|=lả|=đừ|nhũn|=rỗng)
      vắt ~2 (khô|kiệt|cạn), như [cái] (giẻ|mền rách), không (đứng|ngồi|bò|ngóc) ~1 (dậy|lên) nổi
      (hết|cạn) (xí quách|hơi $|xăng $|mana|máu $), (đứt|hụt) hơi, (sụm|rụng) (bà chè|nụ|rời)
      (tã|nát|rã|bã|nhão|đơ|mềm) (cả|hết) người
      (người|thân) ~1 (như bún|như cọng|như đi mượn|như bị đánh|như bị xe|không còn là)
      (khô kiệt|rụng rời tay chân|rụng rời chân tay|rũ ra|rũ người)
      (chân|tay|lưng|người) ~1 không (còn là|phải) của mình
      (xụi lơ|xuội lơ|bèo nhèo|hết hơi hết sức|mềm oặt|rũ như)`,
    likely: `
      ngủ ~3 (cũng|vẫn) (không đủ|không lại|thèm), chỉ (muốn|thèm) (ngủ|nằm)
      (rút|hút|vắt) (hết|sạch|cạn) ~1 (sức|năng lượng|sinh khí)
      (chân|tay|người|đầu|mắt) như (đeo chì|đeo đá|bã đậu|cái khăn|cọng|đi mượn|búa bổ)
      ngủ dậy ~2 như chưa ngủ
      sống (bằng|nhờ) (cà phê|cafe|cf|bò húc|nước tăng lực)
      (tay|chân) (giơ|nhấc|bước|lê) không (nổi|lên), nằm (úp mặt|sấp|vật|ườn) (xuống|ra)
      ngủ (quên|gục) (trong|ở|ngay|trên) (nhà xe|kho|bàn|toilet|phòng thay|cabin|ghế)
      (đứng|đi) không vững, không nhúc nhích nổi, (thì|là) (gục|ngủ gục|thiếp|lăn ra ngủ|sập) $
      sức đâu [nữa] (mà|để), (bào|vắt|hút máu) mình, muốn ngủ (cả|một|nguyên) (tuần|tháng|mạch)
      không còn (là|ra) (người|hồn người)`,
    concepts: {
      symptom: `
        (ngủ quên|thiếp đi|gục|=lết|=bò về|ngồi bệt|ngồi thừ|ngồi đờ|ngồi thẫn|nằm dài|nằm sõng soài|
          nằm thẳng cẳng|lăn ra|ngủ luôn|ngủ như chết|ngủ li bì|nhìn trần|nhìn tường)
        (chân|tay|lưng|vai|mắt|cổ|gối|đầu|họng|giọng|người) ~2 (=mỏi|=nhức|=tê|=sưng|=run|=cứng|=đau|=khản|
          =khàn|muốn gãy|như gãy|cay xè|=mờ|nặng trĩu|như chì|ríu|sụp)
        (=mỏi|=nhức|=đau|=ê|=còng|=gãy) [hết|cả] (lưng|chân|người|vai|mình mẩy)
        (thiếu ngủ|mất ngủ|hoa mắt|chóng mặt|ê ẩm|lẩy bẩy|lờ đờ|lừ đừ|vật vờ|ong ong|trống rỗng|trơ ra|
          chai lì|đờ đẫn|thẫn thờ|xây xẩm|muốn xỉu|muốn ngất|sụt cân|thâm quầng|gấu trúc|ngáp)
        (ăn|nuốt|nói|nhai|cầm đũa|bước|leo|nghĩ) không (nổi|vô|ra hơi)
        không (muốn|buồn|còn sức) (nói|ăn|nhúc nhích|động|làm gì)
        (lịm đi|ngủ lịm|lay dậy|ngủ mê mệt|quá trạm|lố trạm)`,
      exertion: `
        (đứng|chạy|làm|lái|bốc|khiêng|vác|dạy|ngồi|cày|trực|mổ|may|nói) ~2 (cả ngày|suốt|# tiếng|cả đêm|
          từ sáng|liên tục)
        @lots (ca|đêm|ngày|tuần|tiết) (liền|liên tiếp|liên tục|không nghỉ)
        (hết|tan|sau|xong|ra|cuối) (ca|trực|làm|ngày|mùa|đợt)
        (đi làm về|mùa cao điểm|mùa quyết toán|tăng ca)`,
      aftermath: `
        (về tới|về đến|về nhà|về phòng|tới nhà|đèn đỏ|trên xe|trên bàn|ở cửa|cầu thang|dưới sàn|ra sàn)
        (chưa kịp|nguyên|còn mặc|không kịp|chưa) (tắm|thay đồ|đồng phục|đồ bảo hộ|cởi giày|cởi áo|tẩy trang)`,
    },
    exceptions: `
      (điện thoại|đt|máy|laptop|lap|xe|chuột|tai nghe|loa|mic) ~3 (hết pin|sập nguồn|cạn pin|tụt pin)
      (@client|@boss|@peer|bé|học sinh) [bị|kêu|than|thấy|trông|hơi|cũng] (mệt|đuối|kiệt sức)
      đuối (nước|lý), (yếu|chết|cá|đắm) đuối, (ngân sách|vốn|tiền|kho|tài nguyên) ~2 cạn kiệt
      @leisure ~4 (mệt|đuối|rã rời|oải) ~2, (mệt|đuối|rã rời|oải) ~2 (vì|do) ~2 @leisure, máy ... là đuối
      (học sinh|sinh viên|@client|@boss|@peer|mấy đứa) ~1 (ngủ gật|ngủ gục)`,
  },
};
