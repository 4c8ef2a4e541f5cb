import type { FamilyKeywords } from '../keywordMap';

export const PEOPLE: FamilyKeywords<'people'> = {
  'manager-friction': {
    certain: `
      @boss .. @harsh, @quarrel ~2 [với] ~1 @boss, (với|và) ~1 @boss ~3 @quarrel, @boss ~3 @unkind
      bị ~1 @boss (la|mắng|nạt|đì|ép|soi|hành|ghim|ghét|dìm|sạc|trù|dập|bơ|lơ|gạt)
      @boss ~4 (=soi|thiên vị|bất công|áp đặt|ép|kiểm soát|bóc lột|nuốt lời|thất hứa|lật kèo|trở mặt|gạt đi|
        cướp công|giành công|=trù|=dìm|phân biệt đối xử|ngắt lời|cắt lời|ưu ái|không công bằng|bẽ mặt|=chối)
      @boss (trù|đì) (mình|tới|hoài|suốt), @boss ~2 hứa ... (rồi|mà|nhưng|giờ|không)
      @boss ~2 không (cho|duyệt|ký) ~2 (nghỉ|phép|về|giải thích|nói)
      @boss ~2 không (thèm|chịu nghe|tin|tôn trọng|bênh|bảo vệ|lắng nghe)
      @boss ~2 (bắt|đòi|kiểm tra|theo dõi|canh|quản) ~4 (từng|mỗi #|mỗi tiếng|mỗi giờ), @boss ~2 (tự ý|vô cớ)
      (ghét|bực|tức|ức|chán|cay|ngán|bất mãn|ức chế|nản|=bật|bật lại|cãi lại) [với|vì|ông|bà|lão] @boss
      @boss (kiểu gì|gì mà|gì đâu), @boss .. .. @retort`,
    likely: `
      (không làm|không thích|làm không được) thì nghỉ, (ký|duyệt) [đơn] (phép|nghỉ) ... hủy
      từ (hôm|bữa|ngày) @self ~4 $ @boss`,
    concepts: {
      abuseOfPower: `
        (=hứa|nuốt lời|=cấm|ép|bắt mình|bắt phải|bắt cả|hủy ngang)
        (lúc|hồi|khi) (tuyển|phỏng vấn|mới vào) ... (giờ|nay), (soi|check|coi|lắp|gắn|qua|bật) (camera|cam)
        (định vị|chụp màn hình|bấm giờ|đi vệ sinh|như tù|đứng sau lưng|đứng canh|=rình|=lục)
        từng (phút|li|chữ|dấu|cái mail)
        (người nhà|người quen|=cưng|ca xấu|việc ngon|khách ngon|trả đũa|để bụng|ghét|=ghim|thiên vị|bất công|
          việc riêng|việc nhà|biệt danh|nhắn riêng|có bầu)
        (trừ|cắt|giam|giữ|quỵt|ăn chặn|hủy|xén|phạt) ~2 (lương|thưởng|tiền|phép|ngày off|ngày nghỉ|hoa hồng|
          tip|công|chuyên cần)
        xin (nghỉ|về|đổi ca|tăng lương|phép) ... (không|mà|thì bảo|thì nói|hỏi|từ chối)
        @khong [thèm] (báo|hỏi|nói) (trước|một tiếng|một câu|ý|$)
        (điều|đẩy|chuyển|đày|tống) @self (đi|sang|qua|xuống|ra)
        không cho (nói|giải thích|nghỉ|về|ngồi|ý kiến|cãi), (nào|đâu|gì) cũng phải (cc|báo|xin|hỏi|trình|đưa)
        (anh|tôi|tao|chị) là (luật|chủ|sếp), bắt (làm|đi|ở lại|viết|ký|đứng|nộp|dọn|đền|xin lỗi|uống|bật)`,
    },
    exceptions: `
      @boss ~3 (bênh|đỡ cho|đứng ra|bảo vệ|an ủi) ... @harsh, (đòi gặp|mách|méc|cc|trước mặt|báo) @boss
      (@client|@peer) .. @slight, @boss .. khen ... trước, bắt (tay|đầu)
      bắt @self (về nghỉ|nghỉ ngơi|đi ăn|về sớm|đi khám)`,
  },

  'colleague-friction': {
    certain: `
      @peer .. @harsh, @quarrel ~2 [với|giữa] ~3 @peer, @peer ~5 @quarrel, @quarrel ~1 với @name
      @name ~4 @harsh
      @peer ~3 (@unkind|lười|ỷ lại|=ẩu|vô trách nhiệm|không hợp tác|không chịu|giành công|=giật|cướp|=mách|
        méc|=trốn|=né|bỏ về|bày bừa|để lại|=bơ|ngồi bấm)
      (đùn đẩy|tị nạnh|ganh tị|ganh ghét|đố kỵ|chia phe|bè phái|chia bè|cô lập|tẩy chay|mách lẻo|ma =cũ|
        hùa nhau|chơi xấu|thảo mai|không bằng lòng)
      (đùn|đẩy|né|trốn) việc, đâm (sau lưng|chọt|thọc|chọc), nói xấu (@self|nhau)
      (xì xào|bàn tán|nói) ~2 (sau lưng|về mình), bị (nói xấu|nói móc|nói kháy|cho ra rìa|=đồn|bắt nạt)
      (giật|cướp|giành|hớt|nẫng) (khách|đơn|tay trên|mối), (mách|méc) [với|lại] @boss
      đổ (lỗi|thừa|qua) (cho nhau|qua lại|lẫn nhau|đổ lại), (ghét|bực|=tức|=chán|ức chế) ~2 @peer
      drama (công sở|văn phòng|nội bộ), (nhiều|lắm|toàn) (drama|thị phi)
      bị @peer (ghét|chơi|hại|đì|bơ|xa lánh), (@peer|@name) .. .. @retort`,
    likely: `
      (cãi nhau|cãi lộn|cãi vã|gây lộn|gây nhau|giành nhau|đá bóng qua|xích mích|lục đục|hục hặc|bất hòa|
        đấu đá|lời qua tiếng lại|chiến tranh lạnh|mặt nặng mày nhẹ|đá xéo|cà khịa|cho ra rìa|rêu rao)
      nói (móc|xấu|kháy|xéo|đểu), không [ai|thèm] rủ @self
      (nhóm|group) [chat] (riêng|mới|kín) ... (chừa|trừ|không có) ~1 @self, lập (nhóm|group|hội) ~1 riêng
      không phải việc của (tôi|@honorific|@givenName|nó|bả|ổng|họ), (=đồn|tung tin|méc|mách) [là] @self
      đi (nói|kể|đồn) (với|khắp) (cả|mọi), @noOne (nói chuyện|chơi|ăn|ngồi) với @self
      mình với (@name|@givenName|nó) không (nói|nhìn|chào), bị (kick|đá|xóa) [ra] khỏi (nhóm|group)`,
    concepts: {
      colleague: '(@peer|@name|hai đứa), (@honorific|tụi|bọn|mấy) @occupation, (bị|thì|mà|^) =nó',
      misconduct: `
        (lặn mất|mất tăm|biến mất|ló mặt|bấm điện thoại|lướt tiktok|bỏ về|đi trễ|tới trễ|=trốn|trốn ra|
          trốn đi|lười|=né|=đùn|méc|=mách|=chôm|=giấu|nịnh|nhận vơ|nhận công|cướp công|ăn cắp|tự tiện|tự ý|
          bừa bộn|bày bừa|xì xào|đi đồn|đi kể|cc sếp|im bặt|cố tình|cướp lời)
        không (động tay|=phụ|dọn|bàn giao|chịu làm|hợp tác|rủ)
        (=để|=chừa|=bỏ|đẩy|=dồn|=đá|=quăng) ~5 (cho|sang|qua) [ca|quầy|bàn] @self
        (lựa|chọn|giành|lấy|xí) [hết|toàn] ~1 (=dễ|ngon|nhẹ|=gần|đẹp|sộp), (chèo kéo|dụ|câu|lôi kéo) khách
        (chừa|để|bắt) mình (rửa|dọn|khiêng|lau|làm hết|đổ)
        (xài|dùng|lấy|ăn|ghi) ~3 của mình (không|vô|vào|rồi|mà)`,
    },
    exceptions: `
      (@boss|@client|@outsider) .. (@harsh|@quarrel), @quarrel ~2 [với] ~1 (@boss|@client|@outsider)
      @quarrel ... (vui vẻ|cho vui|vui phết|cười)
      (yêu cầu|chỉ đạo|số liệu|spec|hướng dẫn|thông tin) ~4 mâu thuẫn, va chạm (xe|giao thông|nhẹ)
      trước [mặt] @peer, (@boss|@client|@outsider) .. @slight, ngồi =cãi, mà lười $, chôm chôm
      (@boss|@client) .. .. @retort, @boss .. .. .. @retort, @quarrel [nhau] vui`,
  },

  'client-friction': {
    certain: `
      @client .. @harsh, @quarrel ~2 [với] ~1 @client, @client ~3 @unkind
      bị ~1 @client (la|mắng|nạt|hành|ép|bom|bùng|=đánh $|report|vặn|quay)
      (ghét|bực|tức|ức chế|ngán|mệt) (với|vì) ~2 @client
      @client .. (phàn nàn|khiếu nại|la lối|ăn vạ|bóc phốt|bắt đền|cằn nhằn|chất vấn|lật kèo|ép giá|ép giảm|
        =bùng|=quỵt|1 sao|một sao|không chịu trả|không trả thêm|gây rối|=quậy|=trách|xối xả|tức giận|bức xúc|
        không hài lòng|complain)
      @client .. làm (ầm|um|dữ|loạn|căng|lớn), @client .. đòi (kiện|gặp @boss|bồi thường|hoàn|trả|đền|hỏi)
      @client ... (đòi|bắt) ~5 (miễn phí|free|không công|lần thứ|@lots lần|bằng được|đền)
      (bom|boom|bùng) (hàng|đơn), @client .. .. @retort`,
    likely: `
      đòi (hoàn tiền|gặp @boss|bồi thường|không trả|check cam|coi cam|trả hàng), bắt ~3 (miễn phí|free)
      dọa (đăng|bóc phốt|kiện|1 sao|đánh giá), (=quỵt|tao là ai|ăn vạ|có tiền là|thượng đế)`,
    concepts: {
      client: '(@client|@stranger|bên kia), (ông|bà) (nội|ngoại)',
      complaint: `
        (=say|=xỉn|nằng nặc|khăng khăng|một tràng|lên mạng|lên facebook|quay clip|gọi tổng đài|làm um|làm ầm|
          la lối|bắt đền|ăn vạ|lừa đảo|không trả tiền|không chịu trả|chen ngang|sàm sỡ|trả giá|mặc cả|kì kèo)
        (đòi|bắt) (miễn|hoàn|trả|bồi thường|đổi trả)`,
      demand: '(=đòi|ép|=bắt|=muốn|yêu cầu|đổi ý|đòi đổi|đòi sửa|bắt sửa|bắt làm)',
      excess: `
        (miễn phí|free|giảm giá|giá cũ|không thêm|làm lại|xây lại|đập ra|từ đầu|bằng được|cho bằng|nửa đêm|
          đã duyệt|duyệt rồi|chốt rồi|dùng rồi|ăn hết|tận nơi|tận phòng)
        lần thứ (#|ba|tư|năm|mấy|n), @lots lần, (lên|leo) (#|năm|sáu|bảy) (tầng|lầu)`,
    },
    exceptions: `
      @client ~1 (@boss|@peer), trước mặt @client, (giật|cướp|giành) @client
      (@boss|@peer) .. (@slight|@harsh), bắt (tay|đầu|xe|máy), say (xe|sóng|nắng), (phụ|có) trách, trách nhiệm
      (tiếp|đón) khách`,
  },

  criticism: {
    certain: `
      (bị ~5|=ăn) (phê bình|chỉ trích|khiển trách|=chê|=mắng|=la $|la vì|la một|=trách|=quở|=rầy|=sạc|=phê|
        nhắc nhở|kiểm điểm|cảnh cáo|kỷ luật|bêu|nêu tên|biên bản|đổ lỗi|đổ thừa|đánh giá thấp|đánh giá kém|
        bắt lỗi|vạch lỗi|phàn nàn|phản ánh|khiếu nại|=dũa|=sấy|mổ xẻ)
      bị [@boss|@client] (chê|mắng|la quá|chửi vì|sạc|trách|nhắc|chỉnh|quát|giũa|=vặn|=cạo|complain)
      (phê bình|chỉ trích|khiển trách|=chê|=mắng|trách|=rầy) @self, =la (=mình|tụi mình)
      (@boss|@client|@peer|giám khảo|hội đồng|thanh tra) ~3 (chê|phê bình|khiển trách|chỉ trích|=phê|bắt lỗi|
        vạch lỗi)
      (chê|mắng|sạc|phê|soi|góp ý|feedback|comment|nhận xét|review|ném đá|dập) ~3 (tơi tả|tơi bời|te tua|
        thậm tệ|một trận|sấp mặt|tiêu cực|không đạt|chưa đạt|nặng nề|=gắt|=phũ|thẳng mặt)
      (@boss|@client|@peer|bị|=ổng|=bả) ~3 (@speechVerb|nhận xét|đánh giá|chê|comment|feedback) ~8 @poorly
      (đổ|quy) (hết|lỗi|thừa|tội|trách nhiệm) [hết|lỗi] (cho|lên|tại) [đầu] @self
      (lỗi|tội) ~1 (quy|đổ) [hết] (cho|lên), (@task|bài) ~3 bị ~4 (trả về|trả lại|gạch|=bác|reject)
      gạch (đỏ|nát|chéo), (viết|làm) [bản] kiểm điểm, làm ăn (kiểu gì|thế à|vậy hả|như)
      @boss (=la $|la vì|=mắng|không hài lòng), bị (@boss chửi|@boss phạt|phạt vì|phạt #)
      ăn (chửi|một trận|1 trận|nguyên bài ca)`,
    likely: `
      ăn ## [cái] comment, (nêu|bêu|réo) (tên|đích danh) ~4 (vì|lỗi|chậm|sai|kém|thấp)
      làm (ví dụ|gương|mẫu) ~2 (xấu|sai|@inept)
      (kcs|qc|qa|@boss) ~1 (trả|gạch|xé|=quăng|đổ|chấm) (nguyên|hết|cả|lại|về|bỏ|rớt|trượt|thấp)
      bắt (@jobVerb|tháo|lau) lại (hết|toàn bộ|từ đầu|cả)
      (@speechVerb|@harsh|chấm|gọi|nhận xét) ~5 @self (là|dạy|giọng|@jobVerb) ~2 @poorly
      (@speechVerb|kết luận|=ghi|nhận xét) @self ~3 @poorly, bị ~2 (nhận xét|đánh giá) là`,
    concepts: {
      fault: `
        @poorly, (=sai|nhiều lỗi|nguyên nhân|tại mình|do mình)
        (làm|nấu|viết|may|dạy|lái|bán|vẽ|code) (vậy|thế|kiểu này|thế này|kiểu gì)`,
      assessment: `
        (nhận xét|đánh giá|góp ý|dự giờ|chấm điểm|chấm mình|comment|feedback|biên bản|xếp loại|=phê|=phán|
          =chê|trả về|trả lại|gọi lên|gọi vào|kêu lên|kêu vô|trừ điểm)
        (@boss|@client|kcs|qc|qa|thanh tra|kiểm toán|giám khảo|biên tập|bác sĩ|senior|
          cố vấn) ~7 [$] (@speechVerb|ghi|lắc đầu)
        bị (bảo|kêu|chiếu|nói là), (buông|phán|thả|kèm) [đúng] @numeral (câu|chữ)
        (lôi|đem|chiếu|giơ) ~5 của @self (ra|lên)`,
      remark: '(nói|bảo|kêu|=ghi|=hỏi|nhắn)',
      ownWork: 'của @self, @self (làm|viết|nấu|may|dạy|vẽ|là), (nói|bảo|kêu) @self',
    },
    exceptions: `
      tự (trách|kiểm điểm|phê bình|chê) ~1, (@peer|nó|học sinh|bé|thực tập) bị ~5, nói xấu
      (mình|^) (góp ý|nhận xét|đánh giá|review|feedback) (cho|thì|bài)
      (nhận xét|đánh giá|feedback) (tốt|cao|tích cực), (làm|bỏ|đang|còn) =dở (dang|tay|thì|$)
      (về|ở|dưới|cùng) =quê, (phụ|có) trách, trách nhiệm $, (cà|=phê) (=phê|duyệt), (cục|dây|hết|hư) sạc
      thấy mình ~3 @poorly`,
  },

  overlooked: {
    certain: `
      (@khong|@noOne) [hề|từng|bao giờ] [được|thèm|chịu] [ai|sếp] (ghi nhận|công nhận|coi trọng|xem trọng|
        trân trọng|đánh giá cao|đánh giá đúng|đoái hoài|ngó ngàng|nhắc tên|cất nhắc|trọng dụng|đề bạt|
        nhìn nhận|biết ơn|hỏi ý)
      @noOne [thèm|nói] [một] [câu|lời|tiếng] (cảm ơn|khen|nhớ tới|nhắc tới|biết công)
      @khong ~3 (một|1) (lời|câu|tiếng|chữ) (cảm ơn|khen|ghi nhận|động viên), (cảm ơn|khen) cũng không
      (cướp|giành|tranh|hớt|nhận vơ|nhận hết|hưởng hết|ăn hết|cuỗm|nẫng) công
      (lấy|ăn cắp|chôm|=bê|cướp|copy) ~1 (ý tưởng|idea|@task|bài|thành quả|công) của @self
      (ý kiến|ý tưởng|đề xuất|góp ý|công sức|đóng góp|nỗ lực|cố gắng) ~5 (bị lơ|bị bơ|bị gạt|bỏ qua|không ai|
        rơi vào|phủ nhận)
      bị [@boss] (lãng quên|bỏ quên|gạt ra|xem nhẹ|coi nhẹ|=bơ|=lơ)
      (người|như|thành|mình|thấy) (vô hình|tàng hình|người thừa|không khí $|không tồn tại)
      (coi|xem) (như|là) (đương nhiên|hiển nhiên|không có), (không|thiếu|sót|quên) ~2 tên @self
      tên @self ~3 (không có|không thấy|bị gạch|biến mất|không được|đâu)
      (trừ|sót|quên) [mỗi|đúng] @self (ra|$), không [hề] nhắc ~2 @self
      (@khong được|trượt|hụt|rớt|vuột) [xét|suất] (thăng chức|lên chức|tăng lương|lên bậc|lên lương|đề cử|
        khen thưởng|thi đua|thăng tiến|lắng nghe)
      (suất|vị trí|ghế|cơ hội|giải|thưởng|chức|danh hiệu) ~6 (về tay|vào tay|thuộc về|cho người khác|cho đứa|
        cho người mới|cho cháu)
      (người khác|đứa mới|người mới|vào sau) ~3 (được khen|được lên|được thăng|được thưởng|được chọn|hưởng|
        đứng tên|lại được|thì được|đã lên)
      công cốc, không (để ý|thấy|quan tâm|biết) ~1 (nỗ lực|công sức|cố gắng|đóng góp)`,
    likely: `
      @noOne [thèm|buồn|chịu] (để ý|quan tâm|nghe mình|nghe $|lắng nghe|đọc|biết tới|=thấy $|nhớ|nhắc $|
        hỏi tới|hỏi ai|hỏi mình|gọi tên|ngó|nhìn tới|nghĩ tới|đề cử|tag|bầu|biết mình làm)
      không được (mời|gọi|hỏi|nhắc|khen), (làm ngơ|ngó lơ|phớt lờ|lờ đi|bỏ ngoài tai)
      (tính|ghi) (công|doanh số|thành tích) (cho|vô|vào|của mình|@boss)
      (nói|nhận|khoe|bảo|báo|trình bày) ~3 (là|như) [công|ý] (của|tự) (nó|=ảnh|chị|anh|bả|ổng|cậu|nghĩ)
      (mang|đứng|ghi|đề|vô|chỉ có|chỉ thấy) tên (nó|@boss|người khác|@honorific)
      (ý tưởng|@task) ~2 của @self bị ~2 (nộp|lấy|chôm|cướp|bê|copy|nhận)
      (@name|@peer|@boss|nó|=ảnh) nhận công
      (cảm ơn|khen|tặng|thưởng|mời|tuyên dương|tag) ... (=trừ|=sót|=chừa|quên) [mỗi|đúng] (phòng|team|tổ|ca|
        bộ phận|khoa|bếp|nhà|đứa|người|@occupation)
      (tuyển|giao|mời) ~1 người ngoài, người ~1 (lên|nhận|được) ~5 lại là
      (làm|cố gắng|nỗ lực|cày) ~4 @noOne (biết|thấy|hỏi|hay), @noOne thèm, bị (quên|cho ra rìa|bỏ qua|bỏ sót)
      (dọn cỗ|cốc mò), (khen|thưởng|lương|chức) ~2 @khong (tới|đến) (lượt|phần)
      (người|đứa) ~9 là @self [thì] (@khong|chỉ|lại), cũng không (ngó|thèm ngó|ai biết)
      như @khong [từng] tồn tại, (danh sách|credit|suất) ~8 (không có|thiếu|vắng|sót) ~4 @self $`,
    concepts: {
      ownEffort: `
        (góp ý|đề xuất|kiến nghị|ý tưởng|sáng kiến|cải tiến|giơ tay|công sức|cống hiến|phát biểu|ý kiến|cái ý)
        mình [là người|tự|ngồi|đã|thức] (@jobVerb|nghĩ|chăm|theo|mày mò|đào tạo|kèm|tìm|lo|luyện|ôn|kéo|gánh|
          chuẩn bị|tư vấn|dẫn|cày|nói|báo|cảnh báo|gầy dựng)
        (@task|bài|công thức|công|ý|khách|món|mẫu|số|code|ảnh|trang) ~2 của @self
        (làm|luyện|cày|theo|gắn bó|chăm|lo|chạy|thức) ~3 (@numeral|cả) (năm|tháng|đêm)
        @lots năm (rồi|trời|ở|@jobVerb)`,
      reward: `
        (danh sách|tổng kết|bình xét|khen thưởng|tuyên dương|vinh danh|thi đua|lên chức|thăng chức|
          giấy khen|bằng khen|trao giải|lên báo|lên sân khấu|=thưởng|=khen|cảm ơn|thành tích|hoa hồng|
          doanh số|=suất|đề bạt|bổ nhiệm|tăng lương|công lao|credit|đi học)`,
      otherRecipient: `
        (cho|là|chọn|dẫn|cử|khen|về|tay|tên|gọi) (người|cô|đứa|anh|chị|thầy|bạn|team|phòng|tổ|ca) (khác|mới|
          kia)
        (về tay|vào tay|thuộc về|tính cho|ghi cho|sang tên|nhận hết|hưởng hết)
        (thành|là) ~3 của (@boss|nó|ảnh|chị|anh|bả|ổng|họ|người khác)
        (@boss|nó|ảnh|ổng|bả|@name|@peer) ~1 (được khen|được thưởng|được lên|lên nhận|nhận thưởng|nhận giải|
          nhận công|được chọn|được cử|ký tên)
        (chỉ|toàn) (khen|cảm ơn|nhắc|nhớ|thưởng), (đứa|người|bé) (mới vào|vào sau|mình kèm)
        (ghi|đề|đăng|giới thiệu) ~3 của (@boss|nó|người khác)
        (giao|cho|chọn|đưa) [cho] (em vợ|cháu|con sếp|người nhà|người quen)`,
      omission: `
        @self [thì] (không|chưa|vẫn) (có gì $|được gì|$|vậy|thế|dậm)
        (trừ|sót|quên|thiếu|vắng|chừa) [mỗi|mất|đúng] [tên] @self, không có (phần|tên)
        (ra rìa|đứng ngoài|đứng dưới|ngồi dưới), (không|chưa) [được|ai] (nhắc|mời|gọi|xét|nêu)
        (xếp|để|ghi) tên (cuối|sau cùng|chót)`,
      noResponse: `
        @noOne ~1 (trả lời|phản hồi|rep|nghe|biết|xem|ngó|nói gì|hay|thấy|nhớ|mở|đọc|hỏi|hồi âm|ghi)
        (im lặng|im re|seen|thả tim|lờ đi|lơ luôn|cho qua|bỏ qua|lướt qua|trôi mất|cất tủ|như không|để xem|
          để sau|cũng không ghi|nói tiếp|tủi thân|chạnh lòng)
        không [thèm|buồn] (đọc|xem|mở|ngó|liếc|nhìn|nói gì|một lời), (0|không) (lượt xem|view|phản hồi|hồi âm)
        không (một|1|có một) (tin nhắn|lời|câu|dòng|cái mail)`,
    },
    exceptions: '(tranh|giành) công (trình|việc|ty), hối thúc, gọi ~3 @noOne nghe, (chẳng|không) ai hối',
  },
};
