import type { FamilyKeywords } from '../keywordMap';

export const SELF: FamilyKeywords<'self'> = {
  mistake: {
    certain: `
      (@jobVerb|ghi|tính|gõ|đánh|lấy|đưa|cắt|chuyển|đặt|báo|điền|xóa|bấm|chọn|phát|đọc|đo|đếm|dán|đóng|ký|gọi|
        push|up|đăng|thối|trả|kê|khoan|order|book|mang|lên|vào|để|nhớ|hiểu|nhìn|cài|đấu|thu|cộng|copy|set|
        toán|tư vấn|kèm|giá|khoản|config|quét|xếp|gắn|trộn|nêm|bóc|khai) (nhầm|=lộn|sai|sót)
      (gửi|nhập|ghi|giao|đưa|lấy|phát|bấm|gọi|dán|gắn|xóa) lộn
      (nhập|ghi|tính|gõ|giao|in|xuất|chuyển|=chi|khai|đếm|thối|thu|đặt|gửi|đóng) [khoản|tiền] (thiếu|=dư|thừa|
        trùng|lệch)
      (dư|thiếu|thừa) (1|một) số (0|không)
      (=nhầm|=lộn) (file|tên|số|ngày|giờ|hàng|thuốc|địa chỉ|giá|người|lịch|size|bản|@unit), mình sai
      lỗi [là] [của|do|tại|ở] mình
      (do|tại) @self (ẩu|quên|sai|không kiểm|không nhìn|chủ quan|không để ý|vội|hết|cả)
      (mắc|phạm) [phải|một|1] (lỗi|sai), (lỡ|trót) (tay|xóa|gửi|bấm|làm|miệng|lời|dại)
      (sơ suất|sơ ý|bất cẩn|bỏ sót)
      (^|mình|lại|lỡ|tay|liều) làm (hỏng|hư|vỡ|bể|=đổ|=rơi|rớt|sập|=cháy|gãy|trầy|xước|rách|mất @task|
        mất data|mất dữ liệu|mất chìa)
      quên [mất|không|chưa|luôn] (gửi|ký|đính kèm|lưu|nộp|báo|ghi|nhập|khóa|tắt|gọi|đặt|check|kiểm|cập nhật|
        backup|attach|cc|xuất|bàn giao|chấm công|đóng|trả lời|order|lịch|cuộc họp|hẹn|dặn|điểm danh|thu|
        lên đơn|bật|rút|siết|bỏ|thả|cắm|@task)
      quên (béng|khuấy|bẵng), (ẩu|ngu|hậu đậu) (quá|thật|ghê) [mình|đi] (ơi|$)
      (tra|ráp|lắp|may|in|dán|gắn|đấu|cắm) ngược`,
    likely: `
      (=nhầm|nhầm lẫn|sai sót|độn thổ|reply all|nhanh hơn não|🤦), (^|mình|lại) =quên, để quên
      phải (=đền|bù tiền|viết tường trình|bỏ tiền túi)
      sai (số liệu|chính tả|công thức|tên|giá|ngày|mã|kích thước), (lùi|de|quẹt) xe (trúng|vào|vô)
      (nêm|tính|thu|chuyển|nhập|quẹt|trừ|=chi|đặt|toán|bỏ muối) ~3 (hai|2) lần, (tại|do) mình (mà|$)
      (lưu|ghi|chép|save) =đè, (gõ|nhập|ghi|# k|# triệu|#) thành #, (bỏ|cho|đổ|gõ|nhập|lấy|gửi|bấm) ~3 thay vì
      (ủi|nướng|chiên|để|rang|sấy) (=cháy|khét), (quẹt|=tông|=húc|=va) (đổ|móp|bể|vỡ|trầy)
      (coi|xem|kiểm|dò) lại ~2 (thì|mới thấy) sai, gửi (thẳng|luôn) (vào|vô) (nhóm|group)
      (lỗ|hố) [để|mà] chui, ^ ngủ quên $, (cắt|cưa|đo|tiện|pha) ~1 (=hụt|=lố|quá liều)`,
    concepts: {
      ownAction: `
        (^|mình|lỡ|lại|tự tay) [đã|vừa|lại|lỡ] (@jobVerb|ghi|đánh|lấy|đưa|chuyển|đặt|điền|xóa|bấm|chọn|phát|
          đọc|push|=đăng|thối|khoan|book|để|cài|nêm|nướng|ủi|nhuộm|xếp|cho)`,
      error: `
        (=sai|=nhầm|=lộn|bị lệch|=sót|=quên|mà quên|thay vì|bản cũ|file cũ|giá cũ|quá tay|không kiểm|
          không check|không để ý|không nhìn|chưa lưu)
        # thành #, (thối|chuyển|trả|két|quỹ|tiền) ~1 (=dư|thừa|thiếu|hụt|=âm)
        (mới phát hiện|mới giật mình|mới sực)`,
      damage: `
        (^|mình|lỡ|tay) [làm|để|đánh] (=cháy|khét|=vỡ|=bể|=trầy|=rớt|=rơi|=đổ|=gãy|rách|=mẻ|=móp) (nguyên|cả|
          mất|hết|cái|một|mẻ|nồi|khay|chồng|thùng)
        (trượt|tuột|sẩy|run) tay`,
      remorse: `
        (=ẩu|hậu đậu|lơ đãng|đoảng|hú hồn|xanh mặt|điếng|tá hỏa|quê quá|xấu hổ|áy náy|tự trách|ngu ghê|
          ngu quá|đầu óc|mắt mũi|🙈)`,
      repair: `
        phải (làm lại|in lại|tháo|xin lỗi|đền|thu hồi|gọi lại|gửi lại|chạy lại|quay lại|đập|bù|hủy|đổ|bỏ|
          sửa lại|đính chính|rollback)
        (xin lỗi|=đền|bù tiền|tiền túi|tường trình|nhận lỗi|thu hồi|đính chính|điều chỉnh|hư hết|đổ bỏ|
          bỏ hết|mất sạch|trừ lương)`,
    },
    exceptions: `
      (@boss|@peer|@client|kho|nó|họ|ai|bên kia|nhà cung cấp|ncc|hệ thống|máy|máy ~2|phần mềm|shipper|
        học sinh|người ta|bé mới|bạn mới|người khác) [lại|tự|đã|cứ] ~2 (nhầm|lộn|sai|sót|thiếu|quên|mắc lỗi)
      (sợ|kẻo|lo|=bảo|nói|đổ|đổ thừa|kêu) [là] [mình] ~1 (sai|nhầm|lỗi), đổ lỗi ~2
      quên (ăn|mang|đem|áo|ô|dù|ví|uống|cả|hết mệt|sạch|giờ), sai vặt, lộn xộn, =sai gon
      (tìm|phát hiện|bắt|soi|dò|sửa|mò) [ra|được|thấy] ~2 (sai|nhầm|lệch|sót|trùng)
      (như|bị|toàn|hay|cứ) =sai (con|osin|đi|mình|việc), (nói|bảo|kêu) ~7 (tại|do) mình
      chọn (sai|nhầm) (nghề|ngành), tim ~1 (rớt|rơi), quên ~2 đang, (nói|bảo|kêu) ... (là do|là tại) mình
      quên [cái|chiếc] (dù|ô|áo mưa|nón|mũ|bình nước|tai nghe|sạc|hộp cơm), đếm ngược, ngược (lại|chiều)
      (tuyển|chọn) nhầm (@self|người), bị (quên|bỏ sót), của @self làm, phát sốt`,
  },

  'self-doubt': {
    certain: `
      (=tự ti|tự ti quá|thấy tự ti|kém cỏi|bất tài|thua kém|mặc cảm)
      (mất|thiếu|không|không còn|hết|@khong đủ) [hết|dần|hẳn] tự tin
      (nghi ngờ|thất vọng|mất niềm tin|không tin|hết tin|không dám tin) [về|vào|với] [chính|tay|
        mắt] (bản thân|năng lực|khả năng|tay nghề|mình $)
      (thấy|nghĩ|sao|chắc|hay|có phải|cảm giác|sợ|có lẽ|có khi|chẳng lẽ|hình như|lộ ra|biết|
        phát hiện) [là] [do|tại|như] [tay nghề] (@self|bản thân) ~2 (@inept|=ngu|chậm chạp|tụt hậu|tụt lại|
        thừa thãi|gánh nặng|=non|=yếu|ăn may|không biết gì|không làm được|không làm nổi|không giỏi|
        không theo kịp|không có tí|không bằng|không hợp|lỗi thời|hết thời|có vấn đề|đồ giả|lục nghề|lụt nghề)
      mình [là] [đứa|người] (@inept|=ngu|=yếu|=chậm) (@much|đến|vậy|thế|nhất)
      @khong đủ (giỏi|năng lực|khả năng|trình|tầm|tốt|bản lĩnh|thông minh|khéo|cứng|chuyên môn)
      (@self|thấy|chắc|hay là|bản thân) ~2 @khong (xứng|có ~1 khiếu|có năng lực|có tố chất|có tài|có tư duy|
        có giá trị|có gì giỏi|có điểm mạnh|sinh ra để|thuộc về)
      (không|có) [thật sự|thực sự] [phù] hợp [với|làm] [cái] (nghề|ngành|công việc này|vị trí|việc này|
        quản lý)
      (chọn|đi|vào) (sai|nhầm) (nghề|ngành), ngồi nhầm (chỗ|ghế), (tuyển|chọn) nhầm (@self|người)
      (không biết|liệu|tự hỏi|không chắc|mình có) ~2 [có] (làm nổi|đủ sức|đủ giỏi|đủ năng lực|đủ khả năng|
        kham nổi|theo nổi|xứng|đảm đương|gánh nổi|đủ trình|làm được không|làm được việc)
      (sợ|lo) ~2 không (làm nổi|làm được|kham nổi|đảm đương|theo kịp|đủ sức|làm tốt|gánh nổi)
      (ai cũng|mọi người đều|người ta|đứa nào cũng|tụi nhỏ|các bạn) ~2 (giỏi|nhanh|hiểu|biết|
        làm được) ... (mỗi|còn|riêng|chỉ|trừ|có|mà) mình
      (giỏi|nhanh|tốt) hơn @self, không bằng (ai|người ta|một góc|đứa|bạn mới), sợ (nói|hỏi) ~1 ngu
      làm gì cũng (sai|hỏng|không xong|không ra|dở), (tích sự|trò trống) gì, mình (biết gì|là ai) mà
      (người|đứa|@inept|chậm|ngu|hậu đậu) như mình
      mình [thì] [còn] [có] (làm được gì|giá trị gì|biết được mấy), hết duyên với nghề, @self mà ~3 được ai`,
    likely: `
      thua [cả|xa] (bé|đứa|em|thực tập|sinh viên|người mới|lính)
      sợ [bị] (người ta|mọi người|họ|ai) (biết|phát hiện|nhận ra), sợ [bị] (lộ|lòi|phát hiện là)
      (chỉ|chẳng qua|toàn|do|chắc|nhờ) [là] (=hên|ăn may|may mắn|gặp may)
      (áo|ghế|chức|danh|mác) ~2 (quá rộng|rộng quá|quá sức|quá lớn), liệu [mình] có ~4 (nổi|được) không
      (=cỡ|trình|ngữ) [như] mình, ai [mà|thèm] (thuê|nhận|mướn|tuyển|chọn) [mình] $
      (không|hối hận ~2) (tuyển|thuê) mình
      (người|cô|thầy|giáo viên|bác sĩ|thợ|đứa) (khác|giỏi) [thì] (chắc|có lẽ|có khi)
      mình có (biết|giỏi|làm được|khá|hợp) ~2 không, không thấy mình (giỏi|khá|tiến bộ|hơn)
      mình [cũng] không (hơn|giỏi) [được] [cái] gì, ^ hay [là|tại|do] ~2 mình (vốn|chỉ|không|@inept|kém|dở)
      mình có [còn] (đủ|làm nổi|theo nổi), (thấy|cảm giác) mình (chỉ là|là đồ|là đứa|là kẻ)
      cũng không (xong|được|nổi|biết) thì làm ~3 gì, (là|do|nhờ) hên thôi`,
    concepts: {
      introspection: `
        (tự hỏi|cứ nghĩ|trong đầu|hay mình|chắc mình|có lẽ mình|có khi mình|=liệu mình|thấy mình|nghĩ mình|
          nghĩ lại|mà nghĩ|ngẫm lại|sao mình|chẳng lẽ|không lẽ|không biết mình|cảm giác mình|sợ mình|
          mình có|hay là|nhìn lại|cứ thấy|có cảm giác)`,
      competence: `
        (năng lực|khả năng|tay nghề|tài cán|tư duy|=xứng|tố chất|năng khiếu|rỗng tuếch|=phế|=dốt|=kém|=dở|
          =gà|vô dụng|tầm thường|hợp nghề|theo nghề|=đáng|làm nghề|ra hồn|ra gì|được việc|làm nổi|đủ sức|
          đủ giỏi|ăn may|giả vờ|thùng rỗng|dậm chân|điểm mạnh|giỏi gì|portfolio)`,
      comparison: `
        (ai cũng|người ta|các bạn|bạn bè|cùng lứa|cùng khóa|cùng đợt|bằng tuổi|đứa mới|bé mới|em mới|so với|
          vào sau)`,
      shortfall: `
        (mình|mà|tuổi ~2|năm ~2) (vẫn|còn|mãi) (chưa|không|phải hỏi|lóng ngóng|lẹt đẹt|loay hoay|run|sai|chậm)
        (còn|riêng|mỗi) mình (thì|vẫn|là|không|cứ)
        không dám (nhận|hỏi|nói|ứng tuyển|phát biểu|nộp|đăng ký|làm), (lóng ngóng|lẹt đẹt)`,
    },
    exceptions: `
      (@boss|@peer|@client|nó|học sinh|ứng viên|bé|họ|em ấy|bạn ấy) ~3 (tự ti|tự tin|kém cỏi|bất tài|không đủ|
        chưa đủ)
      của mình (tệ|kém|dở|yếu|chậm)`,
  },

  'job-insecurity': {
    certain: `
      (sa thải|mất việc|đuổi việc|thất nghiệp|tinh giản|lay off|đuổi khéo|dôi dư)
      (bị|cho|buộc|nhận quyết định) (thôi việc|nghỉ việc)
      bị (đuổi $|cho nghỉ|chấm dứt|cho out|thay thế|đào thải), (sợ|lo|dọa) [bị] (đuổi|cho nghỉ)
      dọa ~9 (cho nghỉ|=đuổi)
      (cắt|giảm|tinh gọn|lọc|thải) [bớt|dần] [@numeral] [%|nửa] (nhân sự|người|biên chế|lao động|nhân viên|
        công nhân|giờ làm|ngày công|headcount)
      (đợt|tin|đồn|danh sách|sắp|=diện) ~3 (cắt giảm|cho nghỉ|bị cắt)
      bị (cắt|giảm|bớt|ngưng|thanh lý) (ca|giờ|tiết|hợp đồng|hđ|lớp), cho ~3 (người|công nhân|nhân viên) nghỉ
      (cho|phải|bị|tụi mình) nghỉ (luân phiên|không lương|chờ việc|bớt|hàng loạt)
      (@premises|phòng|team|bộ phận) ~3 (phá sản|giải thể|sắp đóng|sắp dẹp|đình bản|sang nhượng|thua lỗ|
        hết tiền|hết vốn|thu hẹp|giải tán|tính đóng|sẽ đóng|hết đơn|không còn đơn)
      @khong ~5 (ký tiếp|tái ký|gia hạn hợp đồng|ký lại hợp đồng|ký chính thức|được giữ lại|được ở lại|
        được gia hạn $)
      (kéo dài|gia hạn|rớt|trượt|không qua|không đậu|fail|tạch) [thời gian] thử việc
      thử việc ... (@anxious|không biết|chưa thấy|chưa ai)
      (chắc|sắp|bao giờ|khi nào|sợ|lo|không biết) ~3 (tới|đến) lượt mình, (mất|giữ) (chén|bát|nồi) cơm
      (=ai|máy|robot) ~1 thay (thế|người), (không biết|liệu|sợ|lo) ~3 (còn|giữ được) (việc|ghế|chỗ|được làm)
      (ép|gợi ý|bắt) ~2 (viết đơn|tự nghỉ|nghỉ việc|thôi việc)
      (bảng|rao|tính|sắp|chắc) (sang|bán|dẹp|trả) (@premises|quán|nhượng|mặt bằng)
      việc ~1 (bấp bênh|không ổn định)`,
    likely: `
      chỉ (giữ|lấy) [lại] @numeral ($|người|đứa|nửa), ngồi bench, (chắc|sắp) (dẹp|đóng cửa)
      (hợp đồng|hđ) ~4 (hết|tới tháng) ... (ký tiếp|gia hạn|tái ký|để xem)
      (hết|cuối) (hợp đồng|tháng|quý|năm|vụ|mùa|dự án|việc|đơn) [này] [là] (là nghỉ|cho nghỉ|out|đuổi|cắt|
        không cần)
      @numeral (ca|buổi|công|người|lớp) ~2 (rút|xuống|chỉ|giờ|cắt) còn @numeral, tiền ~2 (chỉ|còn) đủ ~3 tháng
      không (đủ|đạt|có) (số|kpi|doanh số|chỉ tiêu) (là|thì) (out|nghỉ|đuổi|cắt|bay)
      (thuộc|trong) diện (giải thể|sáp nhập|cắt|sắp xếp), @speechVerb ~4 (tìm|kiếm) (chỗ|việc) (khác|mới)
      tuyển ~3 (đúng|thay) (vị trí|ca|chỗ) [của] mình, không cần mình nữa
      (sắp|sẽ|tính) (cắt|dẹp|giải tán|bỏ) [bớt|một] (team|tổ|phòng|bộ phận|ca)
      (chắc|sẽ|là người) (đi|bị cắt|ra đi) (trước|đầu tiên)
      (vị trí|ghế|chỗ|lớp|ca|tuyến|tổ|phòng|team) ~3 mình ~2 (lung lay|bị cắt|bị bỏ|bị xóa|sắp mất|hết theo|
        không còn)
      (bớt|cắt|giảm) ~2 còn @numeral (ca|buổi|công|tiết)
      (chấm dứt|thanh lý) (hợp đồng|hđ) ($|lao động|với @self)
      (team|phòng|tổ) ~3 @numeral người [giờ] còn @numeral, (=cho nghỉ|ký) (sát tết|từng tháng|ngang)`,
    concepts: {
      threat: `
        (sáp nhập|sát nhập|cơ cấu|tái cấu trúc|sắp xếp lại|cắt giảm|bay màu|tinh gọn|đổi chủ|gọi vốn|hết vốn|
          rút vốn|=ế|quán ế|thua lỗ|chủ mới|thuê ngoài|tool ai|dùng ai|chatbot|robot|tự động|dịch máy|giảm ca|
          luân phiên|thời vụ|thử việc|chỉ giữ)
        (nợ|chậm|giảm) lương, lương (chậm|trễ), (hợp đồng|hđ) ~4 hết, hết (hợp đồng|hđ|dự án|tài trợ)
        dự án (đóng|dừng|bị hủy)
        (hết|ít|không có|cạn|thiếu|mất) (đơn|việc $|hàng làm|dự án|khách lớn|hợp đồng|gói thầu)
        tuyển [sinh] không đủ, không tuyển đủ
        (đóng|dẹp|gộp|giải tán|bỏ) [bớt|thêm] @numeral (@premises|chuyền|lớp|phòng|điểm|tuyến|cơ sở)
        (nhân sự|=hr) ~2 (gọi|hẹn|mời), (dư|thừa|dôi) [ra] [@numeral] (người|nửa|nhân sự|giáo viên)
        (tính|định|sắp|sẽ) (đóng|dẹp|giải thể|bán|gộp|ghép), (đóng|trả|bán|thanh lý) bớt
        @premises đóng cửa $`,
      stake: `
        (trụ được|tới lượt|đến lượt|làm ở đâu|sống sao|lấy gì|tính sao|ra sao|về quê|ra đường|ai nhận|ai thuê|
          tìm việc|kiếm việc|=chỗ mình|tên mình|ghế mình|phòng mình|số phận|bấp bênh)
        (tiền nhà|tiền trọ|trả góp|tiền học|nuôi con), (sửa|cập nhật|update|rải) [lại] =cv, (nghe đồn|tin đồn)
        (chưa|không) [ai|thấy|nghe] (nói gì|đả động|nhắc gì|báo gì|ký tiếp|gia hạn)
        (về đâu|lung lay|đếm ngày|rồi đi đâu|ai ở|chuẩn bị tinh thần|đi trước|danh sách|im re|im ru|im lặng)
        (có thể|chắc|sợ) có mình, lương mình`,
    },
    exceptions: `
      cắt giảm (chi phí|chi tiêu|ngân sách|đường|thời gian)
      lượt mình (trực|trình bày|thuyết trình|dọn|mua|khám|bao), =cv (giúp|giùm|hộ|cho), như robot
      bảo hiểm thất nghiệp`,
  },

  exhaustion: {
    certain: `
      (=mệt|=đuối|oải|=phờ|=rệu|kiệt sức|kiệt quệ|cạn kiệt|mệt mỏi|rã rời|bơ phờ|đuối sức|rệu rã|bải hoải|
        tàn tạ|=nhừ|mỏi nhừ|lực kiệt|thân tàn|bào mòn|bở hơi tai|bào sức|xuống sức|sập nguồn|khô kiệt|
        rụng rời|xụi lơ|ra =bã|lừ đừ|lử người)
      (mệt|đuối) (@much|lử|nhoài|=rã|=lả|phờ|đừ|nghỉ|bở|đứt|rũ), mệt (không|tới|đến|muốn)
      (quá|rất|thấy|hơi|siêu|người|nay|về|làm|cũng|vẫn|mà|vừa|khá|thật sự) mệt, (quá|rất|thấy|hơi|siêu) đuối
      (^ hết|là hết|đã hết|cũng hết|mình hết|nay hết|người hết|cạn|không còn|tụt|không có|rút cạn|
        hút hết) [sạch|chút|tí] (sức $|sức lực|sức để|sức đâu|năng lượng|=hơi|hơi sức|pin|xí quách|mana)
      (không còn|cạn) [chút|tí] sức, (sức|pin|năng lượng) (=cạn|về 0)
      (như|thành) [cái|con|một] (xác|zombie|tàu lá|cọng bún|giẻ)
      (não|đầu|đầu óc) ~1 (=đơ|=cháy|nhũn|không load|hết chạy|quá tải|muốn nổ), (nằm|lăn|đổ) (vật|=bẹp|gục)
      (ngủ gục|ngủ gật|ngủ thiếp|gục luôn|gục xuống|lết về|lết xác), thở không ra hơi
      (mắt|chân|tay|người|lưng) ~1 (mở không|nhấc không|díp|muốn rụng|rã ra|không còn là|không phải của)
      (dậy|đứng|lết|nhấc|mở mắt|gượng|bước|giơ) không (nổi|lên|vững)
      không (=dậy|lết|nhấc|gượng|đứng|bò|cầm|nhúc nhích) ~2 nổi, không (lại|hồi) sức
      không (buồn|thiết) (ăn|tắm|nói|thay), người (=bã|=rã|=lả|=đừ|nhũn|=rỗng)
      (=bã|=rã|=lả|=đừ|=rũ|=tã|=nát|=đơ) [cả|hết] (người|xương), vắt ~2 (khô|kiệt|cạn|vỏ|chanh|sức)
      (đứt|hụt) hơi, (rụng|sụm|=rã) (giò|chân|cẳng|lưng|tay)
      hết [sạch] (pin|năng lượng|hơi $|=hơi|xí quách|sức rồi|sức lực)`,
    likely: `
      ngủ ~3 (cũng|vẫn) (không đủ|không lại|thèm), chỉ (muốn|thèm) (ngủ|nằm)
      (chân|tay|người|đầu|mắt|thân) như (đeo|bã|bún|cái khăn|cọng|đi mượn|bị đánh|bị xe)
      sống (bằng|nhờ) (cà phê|cafe|cf|bò húc|nước tăng lực), ngủ quên (trong|ở|ngay|trên|luôn|lúc)
      (thì|là) (gục|thiếp|sập $), (=bào|=vắt) mình`,
    concepts: {
      symptom: `
        (ngủ quên|thiếp đi|gục|=lết|ngồi bệt|ngồi thừ|nằm dài|lăn ra|ngủ luôn|thiếu ngủ|mất ngủ|hoa mắt|
          hoa cả mắt|chóng mặt|ê ẩm|lờ đờ|vật vờ|ong ong|trống rỗng|đờ đẫn|muốn xỉu|sụt cân|sụt @numeral|
          lịm đi)
        (chân|tay|lưng|vai|mắt|đầu|giọng|người) ~2 (=mỏi|=nhức|=tê|=sưng|=đau|=khản|=khàn|=mờ|nặng trĩu)
        (=mỏi|=nhức|=đau|=còng) [hết|cả] (lưng|chân|người|vai), (ăn|nuốt|nói) không (nổi|vô)
        không (muốn|buồn) (nói|ăn|làm gì)`,
      exertion: `
        (@jobVerb|đứng|khiêng|vác|ngồi|cày) ~2 (cả ngày|suốt|# tiếng|cả đêm|từ sáng)
        @lots (ca|đêm|ngày|tiết) (liền|liên tiếp|liên tục), (hết|tan|sau|xong|ra) (ca|trực|làm|mùa)
        (đi làm về|cao điểm|tăng ca)`,
      aftermath: `
        (về tới|về đến|về nhà|về phòng|tới nhà|đèn đỏ|trên xe|trên bàn|ở cửa|cầu thang|dưới sàn|ra sàn|
          tới mức|đến mức|vỉa hè)
        (chưa kịp|nguyên|còn mặc|không kịp|chưa) (tắm|thay đồ|đồng phục|cởi giày|cởi áo|tẩy trang)`,
    },
    exceptions: `
      (điện thoại|đt|máy|laptop|lap|xe|chuột|tai nghe|loa|mic) ~3 (hết pin|sập nguồn|cạn pin|tụt pin)
      (@client|@boss|@peer|bé|học sinh) [bị|kêu|than|thấy|trông|hơi|cũng] (mệt|đuối|kiệt sức), đuối (nước|lý)
      (yếu|chết|cá|đắm) đuối, @leisure ~4 (mệt|đuối|rã rời|oải) ~2
      (mệt|đuối|rã rời|oải) ~2 (vì|do) ~2 @leisure
      (học sinh|sinh viên|@client|@boss|@peer|mấy đứa) ~1 (ngủ gật|ngủ gục)`,
  },
};
