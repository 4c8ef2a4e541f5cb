import type { FamilyKeywords } from '../keywordMap';

export const PEOPLE: FamilyKeywords<'people'> = {
  'manager-friction': {
    certain: `
      @boss .. @harsh, @quarrel ~2 [với] ~1 @boss, (với|và) ~1 @boss ~3 @quarrel
      @boss (với|và) @self ~2 @quarrel, @boss ~3 @unkind
      bị ~1 @boss (la|mắng|nạt|đì|ép|soi|hành|ghim|ghét|dìm|sạc|xài xể)
      @boss ~4 (=soi|soi mói|săm soi|xét nét|thiên vị|bất công|áp đặt|ép|ép buộc|kiểm soát|bóc lột|nuốt lời|
        thất hứa|lật kèo|hứa suông|hứa lèo|lật lọng|trở mặt|gạt phắt|gạt đi|cướp công|giành công|=trù|=dìm|
        phân biệt|chặn họng|ngắt lời|cắt lời|bênh người|ưu ái|canh từng|check camera|không công bằng|
        làm bẽ mặt|làm mất mặt|chối)
      @boss ~2 hứa ... (rồi|mà|nhưng|giờ|không)
      @boss ~2 không (cho|duyệt|ký) ~2 (nghỉ|phép|về|giải thích|nói)
      xin (nghỉ|về|phép|đổi ca) ... @boss ~1 (không cho|không duyệt|từ chối|gạt|khó chịu|bảo nghỉ luôn)
      @boss ~2 không (thèm|chịu nghe|tin|tôn trọng|bênh|bảo vệ)
      @boss ~2 (bắt|đòi|kiểm tra|theo dõi|hỏi|quản) ~4 (từng|mỗi #|mỗi tiếng|mỗi giờ)
      @boss ~2 (tự ý|vô cớ)
      @boss ~2 (đổi|cắt|trừ|xếp) ~5 không (báo|hỏi|nói|lý do)
      (ghét|bực|tức|ức|chán|cay|ngán|bất mãn|ức chế|nản|điên|=bật|bật lại|cãi lại|cãi) [với|vì|ông|bà|
        lão] @boss
      @boss (kiểu gì|gì mà|gì đâu|gì kỳ)`,
    likely: `
      (không làm|không thích|không chịu được|làm không được) thì nghỉ
      bị @boss (dập|vùi|quay|bơ|lơ|bắt bẻ|làm khó|gạt|chặn) (trước|tơi|hoài|suốt|cả|ra mặt)
      không (vừa|vừa lòng|được lòng) [ý] @boss
      @boss (bám|kèm sát|canh|theo sát|để ý|nhắm vào) @self (cả|suốt|hoài|từng)`,
    concepts: {
      abuseOfPower: `
        (hứa|chưa từng nói|như chưa|nuốt lời|đâu có hứa|có nói đâu|không nhớ đã)
        (lúc|hồi|khi) (tuyển|phỏng vấn|đầu|mới vào) ... (giờ|nay|bây giờ)
        (=cấm|ép|bắt mình|bắt phải|bắt cả|ép mình|ép ký)
        (camera|bật cam|định vị|chụp màn hình|từng phút|từng chút|từng li|từng chữ|từng dấu|bấm giờ|
          đi vệ sinh|cũng phải đưa|cũng phải xin|cũng phải báo|như tù|đứng sau lưng|đứng canh|kè kè|=rình|
          =lục)
        (người nhà|người quen|con ông cháu cha|=cưng|gà cưng|đệ ruột|ca xấu|ca đẹp|việc ngon|khách ngon|
          dọa đuổi|trả đũa|để bụng|ghét|=ghim)
        (trừ|cắt|giam|giữ|quỵt|ăn chặn|bớt|hủy|xén|phạt) (lương|thưởng|tiền|phép|ngày off|ngày nghỉ|hoa hồng|
          tip|công|ca|chuyên cần)
        xin (nghỉ|về sớm|đổi ca|tăng lương|phép) ... (không|mà|thì bảo|thì nói|hỏi)
        (không|chưa) [thèm] (báo|hỏi|nói) (trước|một tiếng|một câu|ý)
        (điều|đẩy|chuyển|đày|tống) @self (đi|sang|qua|xuống|ra)
        không cho (nói|giải thích|nghỉ|về|ngồi|ý kiến|cãi), (việc riêng|việc nhà|đón con cho|rót rượu|ép uống)
        (đổi|xếp|cắt|chuyển|hủy) (lịch|ca|tuyến) ~7 không (báo|hỏi|nói)
        tính @self (nghỉ không phép|đi trễ|vắng), (nào|đâu|gì) cũng phải (cc|báo|xin|hỏi|trình)
        từ (hôm|bữa|ngày|khi) mình (ý kiến|cãi|từ chối|báo|phản ánh|có bầu)
        (xếp|giao|chia) (toàn|hết cho), hội nhậu, (áp đặt|thiên vị|bất công|soi mói|không lắng nghe)
        (giam|giữ|trừ|nợ) ~3 (lương|bằng gốc|căn cước)
        lấy (khách|việc|dự án|lớp) ~5 (chuyển|đưa|giao) cho
        (anh|tôi|tao|chị) là (luật|chủ|sếp), (gợi ý|đòi|vòi) ~1 (phong bì|chung chi|quà cáp)
        bị (chuyển|đẩy|điều|đày) [ngay] (xuống|đi|ra)
        bắt (làm|đi|ở lại|viết|ký|đứng|nộp|dọn|đền|xin lỗi|uống)
        xé (đơn|giấy), đi (toilet|wc), (nói|bảo) không (thích|làm được|chịu được) thì`,
    },
    exceptions: `
      @boss ~3 (bênh|đỡ cho|đứng ra|bảo vệ|an ủi) ... @harsh
      (đòi gặp|mách|méc|cc|trước mặt|báo) @boss, @boss ~2 không ~2 @harsh, (@client|@peer) .. @slight
      @boss .. khen ... trước, bắt (tay|đầu), @boss ~1 khó tính ~2 mà
      @boss (của|bên) (vợ|chồng|bạn|nó|em gái|anh trai), @boss (=vợ|=chồng)
      bắt @self (về nghỉ|nghỉ ngơi|đi ăn|về sớm|đi khám)`,
  },

  'colleague-friction': {
    certain: `
      @peer .. @harsh, @quarrel ~2 [với|giữa] ~3 @peer, @peer ~5 @quarrel
      @peer ~3 (@unkind|lười|lười biếng|ỷ lại|tị nạnh|=ẩu|vô trách nhiệm|không hợp tác|không chịu|cướp công|
        giành khách|giành công|=giật|cướp|=mách|méc|=trốn|=né|bỏ về|bày bừa|để lại|bơ|ngồi chơi|ngồi bấm|lướt)
      @quarrel ~1 với @name, @name ~4 @harsh
      (đùn đẩy|đùn việc|đẩy việc|né việc|trốn việc|tị nạnh|ganh tị|ganh ghét|đố kỵ|chia phe|bè phái|phe phái|
        kéo bè|cô lập|tẩy chay|đâm sau lưng|đâm chọt|đâm thọc|mách lẻo|đặt điều|ma =cũ|hùa nhau|chơi xấu|
        đá bóng trách nhiệm|thảo mai)
      nói xấu (@self|sau lưng|nhau), bị (nói xấu|nói móc|nói kháy|cho ra rìa|đồn)
      (xì xào|bàn tán|xầm xì|nói) ~2 (sau lưng|về mình)
      (giật|cướp|giành|hớt|nẫng) (khách|đơn|tay trên|mối)
      (mách|méc) [với|lại] @boss, đổ (lỗi|thừa) (cho nhau|qua lại|lẫn nhau), đổ qua đổ lại
      bằng mặt không bằng lòng, drama (công sở|văn phòng|nội bộ), (ghét|bực|tức|chán|ức chế) ~2 @peer
      (chia bè|kéo phái|kết bè), (nhiều|lắm|toàn) (drama|thị phi), bị @peer (ghét|chơi|hại|đì|bơ|xa lánh)
      (đâm chọc|tranh giành khách), bị (bắt nạt|ma =cũ|chơi khăm|cô lập)`,
    likely: `
      @quarrel, nói (móc|xấu|kháy|mỉa|xéo|đểu), (mỉa mai|đá xéo|cà khịa|xỉa xói|mặt nặng mày nhẹ)
      không [ai|thèm] rủ @self, (lập|có) (nhóm|group) ~1 riêng
      không phải việc của (tôi|ông|chị|anh|nó|bả|ổng|họ), (nhóm|group) [chat] riêng, (im bặt|cho ra rìa)
      (đi|rêu rao|tung tin) (đồn|kể|nói) ~1 @self, (bước|đi) (vô|vào) ~5 (im bặt|im re|ngưng nói)
      (cả phòng|cả team|cả tổ|mọi người) đi (ăn|nhậu|chơi|cà phê) ... (story|facebook|không rủ|mới biết)
      đi (nói|kể|đồn) (với|khắp) (cả|mọi), gánh (tạ|còng lưng) cho, @noOne (nói chuyện|chơi|ăn|ngồi) với @self
      làm như [là] (sếp|má|mẹ|bố) (mình|người ta|thiên hạ)
      (méc|mách) mình`,
    concepts: {
      colleague: `
        (@peer|@name), (hai đứa|hai bên|=mụ)
        (anh|chị|cô|ông|bà|bé|thằng|nhỏ|con|đứa|tụi|bọn|mấy) @occupation
        (bị|thì|mà) nó`,
      misconduct: `
        (lặn mất|mất tăm|mất hút|biến mất|trốn ra|trốn đi|bấm điện thoại|lướt điện thoại|lướt tiktok|
          chơi game|bỏ về trước|về sớm|đi trễ|tới trễ|vô trễ|đi cà phê|đi hút thuốc|ngồi chơi|không đụng tay|
          không động tay|không phụ|không dọn|không trả|không bàn giao|không chịu làm|không hợp tác)
        (=để|=chừa|=bỏ|đẩy|=dồn|=đá|=quăng|chỉ hết) [lại|nguyên|hết] ~5 (cho|sang|qua) [ca|quầy|bàn] @self
        (=trốn|lười|=né|đùn|méc|=mách|chôm|=giấu|nịnh|=xén|hớt tay trên|nhận vơ|cướp công|ăn cắp|lấy trộm|
          xài ké|tự tiện|tự ý)
        (lựa|chọn|giành|lấy|xí|ôm) [hết|toàn] ~1 (dễ|ngon|nhẹ|gần|đẹp|sộp)
        (bừa bộn|bày bừa|bầy hầy|tanh bành|như bãi), là của (nó|bả|ổng)
        (không rủ|xì xào|xầm xì|rỉ tai|đồn ầm|đi đồn|đi kể|chụp màn hình gửi|cc sếp)
        (đổ|đá) [hết] (cho|qua|sang) (@occupation|bên mình|team mình|phòng mình)
        hứa (bừa|đại|lèo), (chèo kéo|dụ|câu|lôi kéo) khách, nhận công
        giành (rổ|phần|chỗ|máy|bàn|ca|cuốc) ~1 (to|ngon|dễ|đẹp|của)
        (lập|chơi) (hội|phe) riêng, (chừa|để|bắt) mình (rửa|dọn|khiêng|lau|làm hết|đổ), bỏ mình ~3 một mình
        (xài|dùng|lấy|ăn) hết ~2 của mình, (rồi|mà) chối`,
    },
    exceptions: `
      (@boss|@client|@outsider) .. (@harsh|@quarrel), @quarrel ~2 [với] ~1 (@boss|@client|@outsider)
      @quarrel ... (vui vẻ|cho vui|vui phết|cười)
      (yêu cầu|chỉ đạo|số liệu|spec|hướng dẫn|thông tin) ~4 mâu thuẫn
      va chạm (xe|giao thông|nhẹ), trước [mặt] @peer, (@boss|@client|@outsider) .. @slight
      @quarrel ... ^ =vui $, ngồi =cãi, mà lười $`,
  },

  'client-friction': {
    certain: `
      @client .. @harsh, @quarrel ~2 [với] ~1 @client, @client ~3 @unkind
      bị ~1 @client (la|mắng|nạt|hành|ép|bom|bùng|xài xể|đánh|report|vặn|quay)
      @client .. (phàn nàn|khiếu nại|làm ầm|làm um|làm dữ|làm loạn|làm căng|làm lớn|làm mình làm mẩy|la lối|
        la ó|la um|ăn vạ|bóc phốt|bắt đền|đòi kiện|đòi gặp quản lý|đòi bồi thường|đòi hoàn tiền|đòi trả|
        đòi đền|đòi hỏi|yêu sách|sừng sộ|hùng hổ|càm ràm|cằn nhằn|chất vấn|kỳ kèo|lật kèo|ép giá|ép giảm|
        bom hàng|boom hàng|=bùng|=quỵt|1 sao|một sao|không chịu trả|không chịu thanh toán|không trả thêm|
        mắng vốn|gây rối|=quậy|trách|xối xả|tức giận|bức xúc|không hài lòng|complain)
      @client ~2 (đòi|bắt) ~5 (miễn phí|free|lần thứ|@lots lần|bằng được|cho bằng)
      (ghét|bực|tức|ức chế|ngán|mệt) (với|vì) ~2 @client, bị (bom|boom|bùng) (hàng|đơn)`,
    likely: 'đòi (miễn tiền|hoàn tiền|gặp quản lý|bồi thường)',
    concepts: {
      client: `
        @client
        (ông|bà|cô|chú|bác|anh|chị) (chú|thím|cô|bác|kia|nọ|say|xỉn|đó)
        có (ông|bà|anh|chị|người), bên kia, ^ (một|1) (ông|bà)`,
      complaint: `
        (=say|=xỉn|=đạp|nằng nặc|khăng khăng|một mực|một tràng|dọa lên|dọa kiện|dọa đăng|dọa báo|đánh giá xấu|
          lên mạng|lên phây|lên facebook|quay clip|quay phim|livestream|gọi đường dây nóng|gọi tổng đài|
          làm um|làm ầm|la lối|bắt đền|ăn vạ|lừa đảo|hành dân|vô lương tâm|không chịu nhận|không nhận hàng|
          không trả tiền|không chịu trả|chen ngang|chen hàng|sàm sỡ|búng tay|biết tao là ai|trả giá|mặc cả|
          kì kèo|cò kè|chê ỏng|chê lên chê xuống)
        (đòi|bắt) (miễn|hoàn|trả|bồi thường|đổi trả), (dí|chĩa|gí) ~2 (vô|vào) mặt`,
      demand: '(=đòi|ép|=bắt|=muốn|yêu cầu|đổi ý|đòi đổi|đòi sửa|bắt sửa|bắt làm)',
      excess: `
        (miễn phí|free|giảm giá|nửa giá|giá cũ|không thêm|không trả thêm|làm lại|xây lại|đập ra|từ đầu|
          ngay lập tức|bằng được|cho bằng|nửa đêm|đã duyệt|duyệt rồi|chốt rồi|dùng rồi|mặc rồi|ăn hết|
          không hóa đơn|tận nơi|tận phòng|tận giường)
        lần thứ (#|ba|tư|năm|mấy|n), @lots lần, (lên|leo) (#|năm|sáu|bảy) (tầng|lầu)`,
    },
    exceptions: `
      @client ~1 (@boss|@peer), trước mặt @client, (giật|cướp|giành) @client, người nhà mình
      (@boss|@peer) .. (@slight|@harsh), bắt (tay|đầu|xe|máy), say (xe|sóng|nắng)`,
  },

  criticism: {
    certain: `
      (bị ~5|=ăn) (phê bình|chỉ trích|khiển trách|=chê|=mắng|=la|=chửi|trách|=quở|=rầy|=sạc|=phê|nhắc nhở|
        kiểm điểm|cảnh cáo|kỷ luật|bêu tên|bêu|nêu tên|xài xể|lập biên bản|đổ lỗi|đổ thừa|quy trách nhiệm|
        đánh giá thấp|đánh giá kém|bắt lỗi|vạch lỗi|hạ thi đua|phàn nàn|phản ánh|lên lớp|giáo huấn|
        góp ý gay gắt|góp ý nặng)
      bị [@boss|@client] (chê|mắng|la|chửi|trách|nhắc|chỉnh|quát|phạt|dũa|giũa|sấy|vặn|cạo)
      (phê bình|chỉ trích|khiển trách|=chê|=mắng|trách|=rầy) @self
      =la (=mình|em|tụi mình)
      (@boss|@client|@peer|giám khảo|hội đồng|thanh tra) ~3 (=chê|phê bình|khiển trách|chỉ trích|=phê)
      (chê|mắng|chửi|sạc|phê|soi|vùi dập|góp ý|feedback|comment|ném đá|dập) ~3 (tơi tả|tơi bời|te tua|thậm tệ|
        tan nát|không thương tiếc|lên chê xuống|một trận|1 trận|té tát|sấp mặt|banh xác)
      (@boss|@client|@peer|bị|ổng|bả) ~3 (nói|bảo|phán|nhận xét|đánh giá|kêu|chê|comment|feedback) ~8 @poorly
      đổ [hết] (lỗi|thừa|tội) [hết] (cho|lên|tại) [đầu] @self
      (@task|bài) ~3 bị (trả về|trả lại|gạch|bác|chê|reject)
      gạch (đỏ|nát|be bét), (viết|làm) [bản] kiểm điểm
      (nhận xét|đánh giá|feedback|review) ~3 (tiêu cực|không tốt|không đạt|chưa đạt|nặng nề|gay gắt)
      làm ăn (kiểu gì|thế à|vậy hả|như), có (thế|vậy|mỗi việc) ~2 cũng`,
    likely: `
      quy [hết] (lỗi|trách nhiệm) cho @self, (làm|viết) (thế|vậy|như) ~1 mà cũng, ăn ## [cái] comment
      bị (nhận xét|đánh giá|nói) là, (quy|đổ|gán) [hết] cho @self
      (nêu|bêu|réo|chỉ) (tên|đích danh|mặt) ~4 (vì|lỗi|chậm|sai|kém|thấp)
      (lấy|đem|lôi) ~4 ra (làm ví dụ xấu|mổ xẻ|bêu|chê|phê|soi)
      (kcs|qc|@boss) ~1 (trả|gạch|xé|=quăng|bác|đổ bỏ) (nguyên|hết|cả|lại|về|bài|bản)
      bắt (làm|viết|may|tháo|lau|vẽ|sửa|soạn) lại (hết|toàn bộ|từ đầu|cả)
      (qa|qc|kcs|@boss) chấm (rớt|trượt|thấp|lỗi), gạch (chéo|hết|nguyên|bỏ hết)
      (khoanh|bôi|=tô) đỏ ~3 (tên|cả|hết), tên mình ~3 (cuối bảng|chót bảng|bôi đỏ|khoanh đỏ)
      bị (gọi|kêu|mời) (lên|vô|vào) ~6 (thái độ|nghe giảng|uống trà|uống nước chè|giải trình)
      (nói|bảo|kêu) ~6 là (tại|do|lỗi) [của] @self
      bị ~3 (sạc|dũa|quạt|sấy|cạo|mắng|la|chửi) (te tua|tơi tả|một trận|cho)
      bị (khiếu nại|report|complain|rate 1 sao|đánh giá 1 sao)
      (feedback|nhận xét|góp ý|comment|review) ~3 (gắt|nặng|phũ|thẳng mặt|rát)
      @boss (bắt|vạch|bới|moi) lỗi, bị xếp loại (trung bình|yếu|kém|c|d|không)
      bắt (đập|tháo|gỡ|cạo|xé) ~4 (xây|làm|may|sơn|viết) lại`,
    concepts: {
      fault: `
        @poorly, (=sai|=lỗi|nguyên nhân|tại mình|do mình)
        (làm|nấu|viết|may|dạy|lái|bán|vẽ|code) (vậy|thế|kiểu này|thế này|kiểu gì)`,
      assessment: `
        (nhận xét|đánh giá|góp ý|dự giờ|chấm điểm|comment|feedback|biên bản|xếp loại|=phê|=phán|=chê)
        (@boss|@client|kcs|qc|thanh tra|kiểm toán|đoàn kiểm tra|giám khảo|biên tập|bác sĩ|senior) ~7 [$] (nói|
          bảo|kêu|ghi|hỏi|nhắn|lắc đầu)
        (trả về|trả lại|gọi lên|gọi vào|kêu lên|kêu vô|trừ điểm|bị nói|bị bảo|bị kêu)
        (buông|phán|thả) (một|1|đúng một) (câu|chữ), (lôi|đem|chiếu|giơ) ~5 của @self (ra|lên)`,
      remark: '(nói|bảo|kêu|=ghi|=hỏi|nhắn)',
      ownWork: 'của @self, @self (làm|viết|nấu|may|dạy|vẽ|là), (nói|bảo|kêu) @self',
    },
    exceptions: `
      tự (trách|kiểm điểm|phê bình|chê) ~1, (@peer|nó|học sinh|bé|thực tập) bị ~5, bị phạt (nguội|giao thông)
      nói xấu
      (mình|^) (góp ý|nhận xét|đánh giá|review|feedback) (cho|thì|bài)
      (nhận xét|đánh giá|feedback) (tốt|cao|tích cực), (làm|bỏ|đang|còn) =dở (dang|tay|thì|$)
      (về|ở|dưới|cùng) =quê`,
  },

  overlooked: {
    certain: `
      (@khong|@noOne) [hề|từng|bao giờ] [được|thèm|chịu] [ai|sếp] (ghi nhận|công nhận|coi trọng|trân trọng|
        đánh giá cao|đoái hoài|ngó ngàng|đếm xỉa|nhắc tên|cất nhắc|trọng dụng|đề bạt|nhìn nhận|biết ơn|
        hỏi ý kiến|hỏi ý)
      @noOne [thèm|nói] [một] [câu|lời|tiếng] (cảm ơn|cám ơn|khen|nhớ tới|nhớ đến|nhắc tới|nhắc đến|biết công|
        nhớ công|thấy công)
      (không|chưa) [có|được|nhận được|thấy|nghe|nói|thèm] [nổi|lấy] (một|1) (lời|câu|tiếng|chữ) (cảm ơn|
        cám ơn|khen|ghi nhận|động viên)
      (lời|câu|tiếng) (cảm ơn|cám ơn|khen) cũng không
      (cướp|giành|tranh|hớt|nhận vơ|nhận hết|hưởng hết|ăn hết|cuỗm|nẫng) công
      công ~3 (người khác|sếp) (hưởng|nhận)
      (lấy|ăn cắp|chôm|bê|cướp|copy|dùng) ~1 (ý tưởng|idea|@task|bài|thành quả|công) của @self
      (ý kiến|ý tưởng|đề xuất|góp ý|công sức|đóng góp|nỗ lực|cố gắng) ~5 (bị lơ|bị bơ|bị gạt|bỏ qua|phớt lờ|
        ngó lơ|bỏ ngoài tai|bỏ xó|không ai|rơi vào|phủ nhận|lờ đi|làm ngơ|xếp xó)
      bị [@boss] (phớt lờ|ngó lơ|lãng quên|bỏ quên|gạt ra|xem nhẹ|coi nhẹ|=bơ|=lơ)
      (người|như|thành|mình) (vô hình|tàng hình|người thừa|không khí $)
      (coi|xem) (như|là) (đương nhiên|hiển nhiên|không tồn tại|không có)
      (không|thiếu|sót|quên) [có|thấy|hề có|nhắc|nhắc tới|nhắc đến|ghi|mỗi|mất] tên @self
      tên @self ~3 (không có|không thấy|bị gạch|biến mất|không được|đâu)
      (trừ|chừa|sót|quên) [mỗi] @self (ra|$), không [hề] nhắc ~2 @self
      (@khong được|trượt|hụt|rớt|vuột) [xét|suất] (thăng chức|lên chức|tăng lương|lên bậc|lên lương|đề cử|
        khen thưởng|thi đua|quy hoạch|thăng tiến)
      (suất|vị trí|ghế|cơ hội|giải|thưởng|chức|danh hiệu) ~6 (về tay|rơi vào tay|thuộc về|cho người khác|
        cho đứa|cho người mới|lại cho|dành cho người)
      (người khác|đứa mới|người mới|vào sau) ~3 (được khen|được lên|được thăng|được thưởng|được chọn|hưởng|
        đứng tên|lại được|thì được)
      (nói|nhắc) (lại|y chang|y hệt|đúng) ~3 ý ~4 (khen|gật|được)
      công cốc, không có (nổi|lấy|một chữ) [cái] tên @self
      @khong được (đánh giá đúng|lắng nghe|xem trọng|để ý tới)`,
    likely: `
      @noOne [thèm|buồn] (để ý|quan tâm|nghe mình|lắng nghe|đọc|biết tới|biết đến|=thấy $)
      không được (mời|gọi|hỏi|nhắc|khen), (làm ngơ|ngó lơ|phớt lờ|lờ đi|bỏ ngoài tai)
      nói với (bức tường|tường|đầu gối|không khí), nước đổ (lá khoai|đầu vịt)
      tính (công|doanh số|thành tích) cho
      @noOne (nhớ|nhắc|hỏi tới|hỏi đến|hỏi mình|cho nói|gọi tên|đả động tới)
      (vắng|thiếu|không có) [tên] @self $
      (nói|nhận|khoe|bảo) ~3 (là|như) (của nó|của ảnh|của chị|của anh|của bả|của ổng|ảnh tự|chị tự|tự nghĩ)
      (mang|đứng|ghi|đề) tên (nó|sếp|người khác|ảnh|chị|anh)
      @noOne [thèm|buồn|chịu] (nghe $|ngó|ngó tới|nhìn tới|đụng tới|đả động)
      (kể|nói|báo cáo|trình bày|làm) như [thể] ~2 tự, @noOne biết [là] mình (làm|viết|vẽ)
      (ý tưởng|sáng kiến|@task) ~2 của @self bị ~2 (nộp|lấy|chôm|cướp|bê|copy|nhận)
      (trừ|sót|quên) (phòng|team|tổ|ca|bộ phận|khoa|bếp) mình
      không (ghi|đề|để) (tên|nguồn|credit), tuyển (người ngoài|ngoài vào|người mới về làm)
      (trình bày|báo cáo|nộp|dùng) ~2 của @self ... (nói là|bảo là|như của|không nhắc)
      (@name|@peer|@boss|nó|ảnh) nhận công, ghi công (cho|@boss|người khác|@name)
      chỉ (thấy|có|ghi|đề|nhắc) tên (anh|chị|ông|bà|@boss)
      không có tên (người dịch|tác giả|người chụp|người viết|người làm)
      của mình $ công [thì] của
      (nó|người ta|@peer|@boss) [lại] (được tiếng|được công|được thơm)
      mình làm hết mà không được, (mình|tụi mình|bọn mình) [như] không tồn tại`,
    concepts: {
      ownEffort: `
        (góp ý|đề xuất|kiến nghị|ý tưởng|sáng kiến|giơ tay|công sức|cống hiến|phát biểu|ý kiến)
        mình [là người|tự|ngồi|đã|thức] (viết|làm|nghĩ|thiết kế|chăm|theo|mày mò|dựng|đào tạo|kèm|soạn|tìm|rà|
          chạy|lo|luyện|vẽ|chụp|kéo|gánh|nấu|chuẩn bị|xây|sửa|code|tư vấn|dẫn|cày|nói|báo|cảnh báo)
        (@task|bài|công thức|công|ý|khách|món|mẫu|số|code|ảnh) ~1 của @self
        (làm|luyện|cày|theo|gắn bó|chăm|lo|chạy|thức) ~3 (@lots năm|cả năm|nửa năm|cả tháng|@lots tháng|
          hai tháng|mấy đêm|cả tuần)
        @lots năm (rồi|làm|trời|ở)
        mình (nhuộm|cắt|may|pha|xây|dịch|quay|lắp|trồng|trang trí) $`,
      reward: `
        (danh sách|tổng kết|bình xét|khen thưởng|tuyên dương|vinh danh|thi đua|lên chức|thăng chức|giấy khen|
          bằng khen|trao giải|lên báo|lên sân khấu|=thưởng|=khen|cảm ơn|cám ơn|thành tích|hoa hồng|doanh số|
          =suất|đề bạt|bổ nhiệm|tăng lương|công lao|credit|đi học|đi nước ngoài)`,
      otherRecipient: `
        (cho|là|chọn|dẫn|cử|khen|về|tay|tên|gọi) (người|cô|đứa|anh|chị|thầy|bạn|team|phòng|tổ|ca) (khác|mới|
          kia)
        (về tay|vào tay|thuộc về|tính cho|ghi cho|sang tên|đứng tên|nhận hết|hưởng hết|hưởng trọn|lãnh hết)
        (thành|là) ~3 của (@boss|nó|ảnh|chị|anh|bả|ổng|họ)
        (@boss|nó|ảnh|ổng|bả|@name|@peer|cháu sếp) ~1 (được khen|được thưởng|được lên|lên nhận|nhận thưởng|
          nhận giải|nhận công|được chọn|được cử|ký tên)
        (chỉ|toàn) (khen|cảm ơn|nhắc|nhớ|thưởng), (đứa|người|bé) (mới vào|vào sau|mình kèm|mình dạy)
        (ghi|đề|đăng|giới thiệu) ~3 của (@boss|nó|người khác)
        (trao|dành|giao|chia) cho (@boss|người khác|nó|@name)
        như [thể] (nó|ảnh|ổng|bả) [tự] (nghĩ ra|làm|viết)`,
      omission: `
        (mình|còn mình) [thì] (không|chưa|vẫn) (có gì $|được gì|$|vậy|thế|dậm)
        (trừ|sót|quên|thiếu|vắng|chừa) [mỗi|mất|đúng] [tên] @self
        không (tới|đến) (lượt|phần), không có (phần|tên)
        (ra rìa|đứng ngoài|đứng dưới|ngồi dưới|cầm máy chụp|chầu rìa|tay trắng|trắng tay)
        (không|chưa) [được|ai] (nhắc|mời|gọi|xét|nêu), (xếp|để|ghi) tên (cuối|sau cùng|chót)`,
      noResponse: `
        @noOne ~1 (trả lời|phản hồi|rep|nghe|biết|xem|ngó|nói gì|hay|thấy|nhớ|mở|đọc|hỏi)
        (im lặng|im re|seen|thả tim|thả like|lờ đi|lơ luôn|cho qua|bỏ qua|lướt qua|để đó|xếp xó|cất tủ|
          chìm nghỉm|chìm xuồng|rơi tõm|chuyển chủ đề|như không|đâu vẫn|ừ rồi thôi|để xem|tủi thân|chạnh lòng)
        không [thèm|buồn] (đọc|xem|mở|ngó|liếc|nhìn|nói gì|một lời)
        (0|không) (lượt xem|view|phản hồi|hồi âm)
        không (một|1|có một) (tin nhắn|lời|câu|dòng|cái mail)
        không ~2 có (hồi âm|phản hồi)`,
    },
    exceptions: `
      (tranh|giành) công (trình|việc|ty), hối thúc, gọi ~3 @noOne nghe, (chẳng|không) ai hối, biết mình làm gì`,
  },
};
