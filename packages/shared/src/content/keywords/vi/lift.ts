import type { FamilyKeywords } from '../keywordMap';

export const LIFT: FamilyKeywords<'lift'> = {
  recognition: {
    certain: `
      được ~4 (khen|tuyên dương|biểu dương|vinh danh|ghi nhận|công nhận|đánh giá cao|thăng chức|lên chức|
        đề bạt|bổ nhiệm|cất nhắc|đề cử|bình chọn|tăng lương|nâng lương|lên lương|cảm ơn|vỗ tay|trao giải|
        5 sao|loại xuất sắc)
      được [@boss|@client|công ty|cty] (thưởng|tip|=boa|=bầu)
      (được|quyết định) lên (@boss|lead|senior|bậc|chính thức|làm)
      (@boss|@client|@peer|@name|mọi người|ai cũng|học trò|học sinh|chuyên gia|bác sĩ) .. (khen|tuyên dương|
        biểu dương|đánh giá cao|5 sao|năm sao|ưng lắm|tấm tắc|xuýt xoa|rất ưng|ưng ý|hài lòng|ghi nhận $|
        ghi nhận công|ghi nhận nỗ lực)
      (@boss|@client|học trò|học sinh|sinh viên|gia đình|bà con) .. (cảm ơn|tặng hoa)
      (khen|cảm ơn|tuyên dương|vinh danh|chúc mừng|ghi nhận) [riêng] @self, (bằng|giấy|thư|lời) khen
      (thưởng nóng|thư cảm ơn|chiến sĩ thi đua)
      (nhân viên|@occupation|nv) (xuất sắc|của tháng|của năm|tiêu biểu)
      (nhận|đạt|đoạt|giành|ẵm) [được] (=giải|danh hiệu)
      được (giải|bầu) (a|b|nhất|nhì|ba|vàng|bạc|thưởng|là|làm)
      (@boss|@client) .. (@speechVerb|nhận xét|câu) [$] ~5 (làm tốt|tốt lắm|=giỏi|xuất sắc|yên tâm|tự hào|
        có tâm|tiến bộ|good job|rất tốt|có nghề|chuyên nghiệp|tốt nhất|hay nhất|đẹp nhất|có em là)
      nhờ [có] (cô|thầy|em) mà, (feedback|đánh giá|phản hồi|review|nhận xét) [rất] (tốt|tích cực|5 sao)
      (lấy|đem|dùng) ~5 làm (mẫu|gương), @client ~4 (đích danh|bo #|bo cho|=boa|tip)`,
    likely: `
      (nhắc|đọc|xướng) tên @self, được (nêu|nhắc|xướng|đọc) tên
      (@boss|@client) ~3 (lì xì|=thưởng|gật gù|vỗ vai)
      (@boss|công ty|cty) ~2 (tăng|thưởng|nâng) ~2 (lương|bậc), nhờ ~4 của @self mà, (mát tay|khéo tay)
      (đòi|xin|chờ|đợi|chọn|kiếm) (đúng|bằng được|riêng) mình, (lên|được nhận) chính thức
      (chính thức|^|vừa) lên (@boss|chức|senior|bậc|thợ chính|bếp chính)
      @speechVerb nhờ (con|cháu|@self|@honorific|bác sĩ), @speechVerb [@self] xứng đáng
      (@boss|@client|@peer|@name) ... (được|khá|giỏi|tốt|chuẩn) (đấy|đó|lắm|nha) $
      (thêm|ting|phong bì) ... ^ thưởng, được ~3 =thưởng vì`,
    concepts: {
      praise: `
        (=đẹp|thích lắm|rất thích|thích nhất|hay nhất|khéo lắm|khéo hơn|kỹ hơn|giỏi|tốt|=ngon|chuẩn|=ưng|=mê|
          =đỉnh|=xịn|dễ hiểu|được đấy|được đó|được việc|khá lắm|này khá|hay lắm|hay quá|tuyệt vời|xuất sắc|
          có tâm|tận tâm|nhiệt tình|chu đáo|cẩn thận|chuyên nghiệp|nhẹ tay|không đau|yên tâm|tin tưởng|
          hài lòng|tiến bộ|có nghề|có khiếu|cứu tinh|10 điểm|cảm ơn|biết ơn|mang ơn|chúc mừng|nhờ cô|nhờ thầy|
          nhờ em|nhờ mình|nhờ có|không có em)
        (mẫu mực|số một|số 1|hết ý)`,
      message: `
        (=bảo|=nói|nhắn|=viết|kêu|=ghi|gọi điện|gọi lại|comment|bình luận|đăng bài|gửi thư|gửi mail|để lại|
          =khoe|nhận xét|gật gù)`,
      ownWork: '(của|cho|tên|nhờ|với) @self, @self (làm|nấu|dạy|viết|pha|cắt|may|tiêm|tư vấn|được|có tên)',
      reward: `
        (=thưởng|vỗ tay|phong bì|kỷ niệm chương|bảng vàng|giải nhất|giải nhì|top #|đứng đầu|dẫn đầu|
          tăng lương|lên lương)`,
      gesture: `
        (nắm|bắt) tay (mình|cảm|nói|bảo)
        (tặng @self|tặng cho|biếu|dúi|mang cho|gửi mình|gửi tặng|đem cho) ~3 (=hoa|thiệp|=quà|trái cây|bịch|
          hộp|bánh|giỏ|tranh|tiền tip)
        (khách|bệnh nhân|phụ huynh) ~2 (mang|đem|biếu|dúi|tặng) cho, gật gù`,
    },
    exceptions: `
      (mình|^|phải|muốn|thầm|thật sự) [đã|có|cũng|gửi|nói|viết] [lời|thư] (khen|cảm ơn) (@boss|@peer|@client|
        anh|chị|bạn|bé|nó|em|trời|mọi người|cả|team|học sinh)
      tự (khen|thưởng) ~1
      (người khác|nó|@peer|đứa) ~2 (được|nhận) ~2 (khen|thưởng|thăng chức|lên|tăng lương|tuyên dương)
      khen (nó|người khác|đứa|mỗi|team khác|ảnh|bạn ấy|anh ấy|chị ấy|áo|tóc|quán)
      thưởng (tết|lễ|thức|tháng 13)
      (bằng khen|giấy khen|lời khen|thưởng|khen) ~3 (về tay|vào tay|thuộc về|người khác|cho người)
      (mình|^) (nói|nhắn|gửi|viết) ~2 (cảm ơn|chúc mừng)
      (sinh nhật|chia tay|8 3|20 10) ... (hoa|quà|chúc mừng), (thứ|duy|thống|ít|tệ|chậm|kém|thấp|dở) nhất
      (hứa|xin|đòi|đề nghị) ~2 (tăng|thưởng|nâng), giải thích, (trừ|cắt|mất|giảm|không có) =thưởng
      (ngủ|ăn|trời|nắng|quán|cơm|bún|phở|chè) ~2 (ngon|đẹp), =bảo (vệ|hành|trì|hiểm|hộ), =nói chuyện
      (sale|team khác|phòng khác|họ|ai cũng) được ~2 (khen|thưởng)
      (khen|cảm ơn|tặng hoa) ... (=trừ|=sót|=chừa), khen (=đểu|=mỉa|cho có)
      (khen|cảm ơn|giải|thưởng|chúc mừng|vinh danh) ... ... (@noOne|mình thì không|@khong tới lượt|
        không có tên|không nhắc)`,
  },

  progress: {
    certain: `
      (làm|viết|chấm|soạn|sửa|fix|code|xử lý|giải quyết|nộp|lắp|ráp|nhập|chốt|đối chiếu|giao|test|deploy|
        thiết kế|thi công|dựng|vẽ|ký|đổ|dọn|kiểm kê|quyết toán|đàm phán|cày|build|review|migrate|khóa sổ|
        nghiệm thu|giải ngân|tuyển|biên tập|số hóa|xếp|gặt|lợp|thẩm định|soát|xử) [được|gần] xong
      (đã|cũng|vừa|^|nay) xong [được|hết|sạch|nốt|cái|phần|bộ|bản|đống|luôn] (@task|#|việc $|việc rồi|phần|
        sớm|trước|hết|nguyên|đợt|giai đoạn|sprint|task|mái|móng|tầng|chương|lô|mẻ|căn)
      @task ~3 (đã xong|xong rồi|xong xuôi|cũng xong|xong $|xong sớm|được duyệt|được thông qua|được nhận|
        được đăng|đã duyệt|lên sóng|đã chạy|chạy rồi)
      (hoàn thành|hoàn tất|dứt điểm|tiến triển|về đích|trúng thầu|cất nóc|thành hình|ra hình|bước tiến)
      (cuối cùng|rốt cuộc|mãi) ~6 (cũng|đã) ~1 (@jobVerb|xong|khớp|ra|ký|qua|pass|thông|cân|ổn|lên|tìm|giải|
        gỡ|chịu|được|về|hết|đạt|đậu)
      mãi (thì|rồi) ~4 cũng ~4 được
      (chốt|ký|bán) (được|thành công|@numeral) ~2 (đơn|hợp đồng|deal|khách|căn|hđ|xe|lô|gói)
      (chốt|ký|bán) được #, chốt (deal|sale|đơn rồi|đơn lớn|đơn đầu)
      (fix|sửa|xử lý|giải quyết|khắc phục|xử|giải|thu hồi) được
      (tìm|mò|lần|truy|gỡ|bắt|diệt|tóm) (ra|được) ~1 (lỗi|bug|nguyên nhân|chỗ lệch|chỗ sai|chỗ rò|giải pháp|
        cách|hướng|khoản|bệnh|pan)
      (đạt|vượt|đủ|cán|chạm) [được|mức] [#] [%] (chỉ tiêu|kpi|target|doanh số|sản lượng|định mức|mục tiêu|
        kế hoạch|năng suất|tiến độ|mốc)
      (release|deploy|go live|launch|demo|nghiệm thu|bàn giao|chạy thử|ra mắt|triển khai|lên prod|
        thuyết trình|ca mổ|sự kiện) ~4 (thành công|=êm|êm ru|suôn sẻ|ngon|mượt|=đạt|tốt đẹp)
      (xong|nộp|giao) ~3 (trước hạn|đúng hạn|đúng hẹn|sớm hơn|trước deadline), (sổ|số|số liệu|công nợ) ~2 khớp
      (năng suất|hiệu quả) (@much|phết), (ngày|buổi|làm) ~2 (năng suất|hiệu quả)
      (gạch|tick|clear|dọn|xử) (hết|sạch|được) ~2 (việc|list|task|backlog|to do|inbox|ticket|hồ sơ|tồn)
      (làm|viết|xong) được (# %|hơn nửa|kha khá|nhiều việc)
      (tuyển|gom|thu|chạy|làm|bán|đã) đủ (#|số|chỉ tiêu|người)
      @jobVerb xong (luôn|hết|toàn bộ|cả|#|@task|nguyên|cái|bộ|lô|sớm|cuốn)`,
    likely: `
      (thành công|=mò ra|kỷ lục|khớp từng), (tăng|giảm|rút) [được] ~2 từ # ~3 (lên|xuống|còn)
      từ # (giây|s|phút|%|lỗi|bug|ticket) ~1 (còn|xuống) #, chạy (ngon|mượt|ổn|lại rồi|lại được)
      (=đậu|pass) (ngay|luôn), (đòi|thu) (được|xong) ~2 nợ, (đã|cũng|vừa) (có|xuống|đặt|nhận) ~1 cọc
      thắng (vụ|kiện|pitch), (khách|sếp|hội đồng) [đã|cũng] (chốt|gật đầu|ký|ok) (rồi|luôn|ngay|liền)
      (đã|cũng) tự (đi|đứng|ăn|đọc|viết|ngồi) được, đủ số (tháng|quý|rồi)
      @unit cuối [cùng] [cũng|đã] (lên xe|xong|đi), (release|deploy|merge|launch|go live) rồi
      (bug|lỗi) ~6 (tiêu diệt|đã hết|hết rồi|cũng chết|biến mất)
      (bug|lỗi|ticket|backlog|nợ) ~2 từ # (còn|xuống), bán (sạch|hết veo|hết sạch), vượt (mức|khoán)
      thuyết phục được, đúng tiến độ, (lấy|đạt) được (chứng nhận|chứng chỉ|giấy phép), lên top #`,
    concepts: {
      completion: `
        (đã|cũng|vừa|^) xong, xong (hết|cả|rồi|xuôi|toàn bộ|sạch|được|nốt|#|$)
        (khớp|=chốt được|=đạt|=vượt|thông qua|được duyệt|đã duyệt|đã ký|đã nộp|đã giao|đã bán|nộp rồi|
          ký rồi|chạy rồi|chạy được|nổ máy|thu hoạch|lên kệ|được đăng|hết sạch|hết lỗi|merge rồi|đóng được|
          bán được|ra được|giải được)`,
      deliverable: `
        (@task|@unit)
        (bug|task|ticket|sprint|query|test|tầng|móng|mái|sàn|tường|=tủ|=kho|=kệ|=máy|=căn|=lô|=mẻ|chương|
          =sổ|=số|chỉ tiêu|định mức|kpi|doanh số|hệ thống|giai đoạn|phần|toàn bộ|đống)`,
      relief: `
        @glad, (cuối cùng|mãi mới|mãi cũng|rồi nha|rồi nhé)
        sau (@long|# tháng|mấy tháng|bao ngày|bao lâu|@lots lần)
        (# tháng trời|từ năm ngoái|nửa năm|cả tháng nay|bấy lâu|trước hạn|đúng hạn|lần đầu)`,
      improvement: `
        (tăng|giảm|rút|nhanh|lên) [được|hơn|gấp] (#|đôi|một nửa|hẳn|rõ)
        (đã|cũng|bắt đầu) (biết đọc|đọc được|đi được|tự đi|tự ăn|viết được|nói được|cai máy|xuất viện|tiến bộ)
        (nhích|tiến) (lên|thêm|được)`,
    },
    exceptions: `
      (yêu cầu|phải|để|cho|bắt|cố|mới|chưa|không|kịp|khi nào|bao giờ|chờ|đợi|chỉ) ~2 (xong|hoàn thành|
        hoàn tất)
      mới (làm|đi|viết|xong) được ~2, xong [xuôi] (thì|buổi|về|là|lại|mới|rồi lại|rồi mới|bị|khách|sếp|ca|mà)
      dọn xong (nhà|phòng|bàn), (bệnh|ung thư) ~1 tiến triển, (xử lý|giải quyết|sửa) được (gì|đâu)
      (mai|mốt|sắp) ~1 (nộp|gửi|giao|ký) rồi, rút ra được, (ép|bắt|phải|kịp) (cất nóc|về đích|dứt điểm)
      đầu ngày, (duyệt|chốt|ký) rồi (giờ|mà|còn|lại|lại còn), (rồi|xong) [rồi] để đó
      (ăn|họp|ngủ|uống|tắm|nói|nghe|xem|đọc) xong
      xong ~5 (=bị|kêu|=đòi|=chê|mới thấy|mới biết|mới phát hiện|thì), là xong`,
  },

  support: {
    certain: `
      (giúp|giúp đỡ|hỗ trợ|=bênh|bênh vực|bảo vệ|động viên|an ủi|hướng dẫn|chỉ bảo|chỉ dạy|=kèm|kèm cặp|
        dìu dắt|trấn an|đã cứu|=phụ|ủng hộ|lắng nghe|cover|support|khích lệ|giải vây|khuyên|=chỉ|=đỡ|=gỡ|
        giảng|giải thích) [cho] @self
      được ~4 (giúp|hỗ trợ|=bênh|động viên|an ủi|hướng dẫn|chỉ bảo|chỉ dạy|chỉ cho|=kèm|dìu dắt|trấn an|
        ủng hộ|lắng nghe|support|thông cảm|tạo điều kiện|san sẻ|=phụ|cứu)
      (=may|=hên|may mà|may quá|may mắn|=nhờ) [là] có ~1 (@boss|@peer|@honorific|em|bạn|mọi người|mentor)
      (@jobVerb|gánh|đứng|trông|coi|nhận|nói|ôm|bê|khiêng|đổi ca|gỡ|xin|nghe|canh) ~2 (giùm|dùm|=hộ|giúp|
        thay cho mình|=thay mình|đỡ cho|đỡ mình|bớt cho)
      (phụ|giúp|đỡ) (một|1) tay
      (xúm|xắn tay|ra tay|nhảy|ở lại|ngồi lại|qua|sang) [vào|vô|lại] (giúp|=phụ|hỗ trợ|cứu|gánh|=can|gỡ|
        đỡ lời)
      đứng ra (đỡ|bênh|nhận|bảo vệ|nói|giải|xử lý|chịu|thương lượng|can), đứng về phía @self
      (chia|gánh|san) (bớt|đỡ|phụ), san sẻ
      (chỉ|hướng dẫn|giảng|giải thích|dạy|kèm) ~2 (tận tình|từng bước|từng chút|nhiệt tình|tận tay)
      (tận tình|kiên nhẫn|nhiệt tình) (chỉ|hướng dẫn|giảng|giải thích|giúp|hỗ trợ), cầm tay chỉ
      đổi ca cho @self, nghe @self (than|kể|tâm sự|xả|trút|khóc|nói hết), (ngồi|ở) lại ~7 (cùng|với) @self
      cho @self [@numeral|nhiều] lời khuyên
      (@boss|@peer|@name|mentor|mọi người|senior) ~3 (giúp|hỗ trợ|=bênh|động viên|an ủi|trấn an|thông cảm|
        tạo điều kiện|lắng nghe|tâm lý|ủng hộ|chỉ cho|chỉ cách|support|=phụ)
      (@name|@peer|mentor|senior) (kèm|hướng dẫn), @boss [rất|luôn] quan tâm
      chạy (qua|sang|tới|lại) ~3 (=phụ|=đỡ|giúp), có người (bênh|đỡ|giúp|lắng nghe|chỉ), tiếp sức`,
    likely: `
      để (@honorific|tao|em|=ảnh|=ổng|nó) (trực|làm|lo|trông|xử|gánh|nói)
      (khiêng|giao|làm|gói|dọn|bưng|bê) phụ, (giùm|dùm)
      (@jobVerb|nghe|đứng|tiếp|trả lời|nhận|đi) ~1 =thay (rồi|cho|luôn|mình|để)
      không (trách|la|mắng) (câu nào|mà còn|một câu), (=bày|=chỉ) cho, kèm mình, ngồi (kèm|chỉ|giảng|=gỡ)
      (ngồi|sang|qua) ~4 (=cùng|cạnh) @self, (ngồi|ở lại) (@jobVerb|rà|dò) cùng
      giành [hết] [phần] (bê|khiêng|vác|việc nặng|trực|nặng)
      (chia nhau|nhận|gánh) ~2 (phần|việc|ca) [của|cho] @self
      cho @self (đi ăn|ngồi nghỉ|đi nghỉ|chợp mắt|khỏi|đỡ|kịp về|tập|mượn)
      (phân tích|giảng|khuyên|gỡ|chắn|che) cho (nghe|mình), (xếp|đổi|sắp) lại (lịch|ca|việc) cho @self
      (nói chuyện|tâm sự|=kể|than|ngồi nghe) ... (nhẹ hẳn|nhẹ lòng|nhẹ nhõm|đỡ hẳn|đỡ hơn|nhẹ cả)
      (có gì|cần gì|bí đâu|khó gì) [thì] cứ, viết ~1 thư giới thiệu, (trấn an|giải vây|nói đỡ|chống lưng)
      (=gỡ|giảng) cho, =nhờ (@honorific|@peer|@boss) ~6 (mà|nên) mình, ngồi (với|nghe) @self
      có gì (anh|chị) (chịu|lo)`,
    concepts: {
      assistance: `
        để @self (đi|về|nghỉ|kịp|ăn|ngủ|chợp mắt|đón con|lo việc)
        (bảo|nói|kêu|giục|đuổi|cho) [mình] [cứ|ra|đi] (về nghỉ|về sớm|nghỉ đi|yên tâm|về đi|về trước|nghỉ để|
          đừng lo|không sao|từ từ)
        (ngồi nghe|nghe mình|giúp|xắn tay|chạy qua|chia đơn|cho mượn|nhường|động viên|an ủi|lời khuyên|gỡ rối|
          nói đỡ|đỡ lời|xin giùm|nhận thay|nhận bớt|làm thay|trực thay|đứng thay|can thiệp|che cho|=chở mình|
          pha cho|mua cho|nấu cho|dò cùng|nhắc nhỏ|chỉ từng)
        (sửa|xem|soát|dò|lo|giới thiệu) ~2 cho @self`,
      gratitude: `
        (biết ơn|ấm lòng|nhẹ lòng|cảm động|thương ghê|thương tình|thương quá|tốt bụng|dễ thương|tử tế|
          đỡ hẳn|đỡ run|đỡ ghê|đỡ quá|may mà|may quá|may có|quý lắm|cứu tinh|nhờ vậy|nhờ thế)`,
      need: `
        (loay hoay|lúng túng|=bí|=kẹt|=rối|khóc|=ốm|=sốt|=phỏng|=bỏng|đau bụng|đau lưng|con ốm|con sốt|
          nhập viện|xe hư|hư xe|bể bánh|không kịp|bị mắng|bị chửi|mới vào|chưa quen|quá tải)`,
    },
    exceptions: `
      (^|mình|phải|đi|nay) [đã|có|cũng|phải|ngồi|ở lại|qua|đứng ra|vừa|lại|còn] (giúp|hỗ trợ|hướng dẫn|kèm|
        động viên|an ủi|trực|làm|dạy|gánh|=chỉ|sửa|phụ) ~3
      (nhờ|xin|bắt|kêu|đòi) ~4 (giúp|giùm|dùm|hộ|hỗ trợ) ~1, =chỉ @self (là|làm|bị|mình|không|phải|còn|$)
      =phụ (huynh|cấp|trách|kiện|tùng|thuộc|nữ|lục|liệu|đề|gia), (căn|bảo|chung) =hộ
      =hộ (khẩu|chiếu|lý|kinh doanh|dân|sinh), hỗ trợ (tiền|ăn|xăng|#|chi phí|cơm)
      được (giao|phân công|cử) ~4, (chú|bác|anh|ông) bảo vệ, (càng|mà|mới|cứ|lại|tự) thay mình
      (giúp|phụ|hỗ trợ|động viên|an ủi) (khách|bệnh nhân|học sinh|bé mới|bạn mới|em mới|nó|họ|dân|người ta)
      (sản|thai|bếp|thợ|sư|cô|mổ) =phụ, =phụ (bếp|hồ|xe), cho nó, (bệnh|đau|ho|cô|bác|chú) đỡ (hẳn|nhiều|rồi)
      (giùm|dùm|giúp|hộ) (bà cụ|ông cụ|khách|bé|nó|sếp|chị ấy|anh ấy|đồng nghiệp|người ta|bạn), sản phụ
      @client (bảo|nói|kêu) ~3, =kèm (lời|theo|file|ảnh|hình), (^|hôm|phải) @self ~8 (giùm|dùm|=hộ) $
      (cấp|nghiên|cầu|tra) cứu, (vào|vô|được|đi) phụ mổ
      (làm|viết|trực|gánh) (hộ|giùm|thay) (phòng|cả|tổ|team|@peer|@boss)
      (giùm|dùm|giúp|cứu|chỉ) @self (với|vs|được không)`,
  },

  learning: {
    certain: `
      học (được|hỏi|thêm|cách|lỏm|ra|dùng|xài|làm|sử dụng|về|xong khóa)
      (rút|đúc) [ra|kết] [được] [thêm|nhiều] (kinh nghiệm|bài học), rút ra (được|là|một)
      bài học (là|hôm nay|rút|nhớ|đắt giá|lớn|quý|cho mình|$), (=ngộ|=vỡ|hiểu|=nghiệm|ngẫm) ra
      (vỡ lẽ|mở mang|khai sáng|lên tay|thạo dần|thạo hơn|lên trình|trau dồi|tự học|rành hơn|xương máu|nhớ đời|
        vừa làm vừa học)
      (mới|đã|giờ|bắt đầu|^) biết (cách|dùng|xài|sử dụng|đọc|@jobVerb), biết (thêm|được cách|được thêm)
      (giờ|nay|cuối cùng) [mình|thì] (mới|đã|cũng) (hiểu|nắm|rành|thấm|thạo)
      (hiểu|nắm) (được|rõ|thêm|hơn|vững|sâu) ~1 (cách|quy trình|về|nguyên lý|bản chất|vì sao|tại sao|cơ chế|
        luồng|nghiệp vụ)
      (lụm|lượm|bỏ túi|tích lũy|có thêm|biết|tiếp thu|khám phá|phát hiện) ~3 @skill
      (lụm|lượm|bỏ túi|mò|chôm) (được|ra) cách, @skill (mới|hay)
      (chỉ|dạy|bày) [cho] [@self] [@numeral|cái] (cách|mẹo|chiêu)
      (^|đang|mới|bắt đầu|được|nay) (tập|thực hành|luyện|tập tành) (@jobVerb|dùng|lái|hàn|xài|đứng|vẽ|nói|
        thuyết trình|đọc|sử dụng|cắt|đặt|lấy|vận hành|khâu|uốn|nhuộm|tư vấn|trên)
      (tập huấn|đào tạo|khóa học|workshop|hội thảo|training|webinar|seminar|buổi học|buổi chia sẻ|
        dự giờ) ... (bổ ích|hữu ích|hay phết|hay quá|hay ghê|rất hay|khá hay|thú vị|áp dụng|đáng tiền|
        nhiều điều)
      (mới|đã|giờ) [thì] [mình] (hiểu|biết|thấm) (vì sao|tại sao|thế nào|là phải|ra là|cách)
      (qua|sau) (vụ|lần|chuyện|ca) này ~2 (thấm|hiểu|biết|nhớ|chừa)
      (cải thiện|nâng cao|rèn|rèn luyện|phát triển) được ~1 (tiếng|@skill|tay nghề|chuyên môn|khả năng|
        tư duy)`,
    likely: `
      lần đầu [tiên] [mình] (tự|được tự|dùng|thử|đứng|cầm|vận hành)
      (từ giờ|từ nay|lần sau) [mình] (phải|sẽ|nhớ|chừa|biết)
      (hóa ra|thì ra|nhận ra|mới biết) ~9 (nhanh hơn|dễ hơn|tốt hơn|có thể|chỉ cần)
      (đi|tham gia|dự|được) ~1 (tập huấn|đào tạo|khóa học|training), (nay|giờ) (mới|đã) biết, mới (hiểu|thấm)
      (đã|bắt đầu|dần) (quen|thạo|rành) (tay|việc|máy|dùng|cách), (bắt đầu|=dần) (hiểu|nắm|biết), biết cách
      (nhớ|thuộc|nắm|hiểu) thêm, (phân biệt|nhận biết|đọc hiểu) được, giờ biết ~5 rồi, quen tay (dần|hơn|rồi)
      @honorific ~1 dạy (nghe|nhìn|coi|xem|đọc|dùng|xài|cho|@jobVerb), thêm được (một|1) (nghề|ngón|chiêu)
      (nay|đang|mới|bắt đầu|tự) (=học|tìm hiểu|mày mò)
      (nay|giờ|giờ thì|^) [mình] [đã] biết ~6 (rồi|không cần), ^ (à|ồ|a) (thì ra|hóa ra|ra)
      thông [được] (vụ|cái|phần), (^ tìm hiểu|tự =mò|khắc cốt), (sáng|khôn) ra (nhiều|hẳn|bao|hơn|$)
      rành (luôn|cách)`,
    concepts: {
      insight: `
        (thì ra|hóa ra|té ra|mới biết|giờ biết|mới hiểu|mới thấm|nhận ra|^ hiểu|nắm được|biết được|ra là|
          trước giờ|lâu nay)`,
      source: `
        (tập huấn|đào tạo|khóa học|hội thảo|học|tìm hiểu|mày mò|vọc|tự mò|thực hành|mô hình|đi lớp|buổi đầu|
          bồi dưỡng|chuyên đề|dự giờ|làm thử|luyện|=tập)
        (đọc|xem|coi|nghe) (tài liệu|sách|source|docs|clip|video|youtube|podcast|hướng dẫn|thông tư|code)
        (nhìn|xem|coi|theo|quan sát|nghe) (anh|chị|cô|chú|thầy|bác|sếp|thợ)
        (bày cho|chỉ cho|giảng cho|giải thích|làm mẫu), (ôn lại|ôn tập)`,
      method: `
        @skill
        (cách|nhanh hơn|dễ hơn|đẹp hơn|ngon hơn|đỡ tốn|đúng cách|phân biệt|nguyên lý|nguyên tắc|kỹ thuật|
          công thức|=hàm|thao tác|quy tắc|vì sao|tại sao|chỉ cần)
        phải ~7 (mới|thì|rồi|trước)`,
      ability: `
        (đều|đẹp|nhanh|thẳng|chắc|vững|khá|mượt|dẻo|nhuyễn|tự tin) (hơn|dần|tay) (rồi|hẳn|trước|nhiều|$)
        lần đầu (tự|làm được)`,
      usefulness: '(bổ ích|hữu ích|hay phết|hay ghê|thú vị|đáng tiền|thiết thực|áp dụng|ghi sổ|ghi kín)',
    },
    exceptions: `
      (học sinh|tụi nhỏ|các em|=con|lớp|bé|học viên|hs) ~2 (học|hiểu) ~1, học (sinh|viên|trò|kỳ|phí|bạ)
      (năm|tiết|lớp|đại|tiểu|trường|khoa|buổi|phòng|giờ|dạy|nghỉ) học
      (họp|bị|yêu cầu|nhắc) ~2 rút kinh nghiệm, (^|buổi|hồi|mới) sáng ra
      (mới|giờ) biết (chú|anh|chị|cô|bác|sếp|bé|nó|quán|căn tin)
      (ra giêng|sang năm|tháng sau|năm sau|mai mốt|sau này) [sẽ|đi] học ~1, (xét|thí|kinh|thử|kiểm) nghiệm ra
      (ai|sao|đâu|không) biết`,
  },
};
