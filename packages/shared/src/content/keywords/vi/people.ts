import type { FamilyKeywords } from '../keywordMap';

export const PEOPLE: FamilyKeywords<'people'> = {
  'manager-friction': {
    certain: `@boss .. @harsh, @quarrel ~2 [với] ~1 @boss, (với|và) ~1 @boss ~3 @quarrel, @boss (với|và) @self ~2 @quarrel, @boss ~3 @unkind, bị ~1 @boss (la|mắng|nạt|đì|ép|soi|hành|ghim|ghét|dìm|sạc|xài xể)
      @boss ~4 (=soi|soi mói|săm soi|xét nét|thiên vị|bất công|áp đặt|=ép|ép buộc|kiểm soát|bóc lột|nuốt lời|thất hứa|lật kèo|hứa suông|hứa lèo|lật lọng|trở mặt|gạt phắt|gạt đi|cướp công|giành công|=trù|=dìm|phân biệt|chặn họng|ngắt lời|cắt lời|bênh người|ưu ái|canh từng|check camera|không công bằng|làm bẽ mặt|làm mất mặt|chối)
      @boss ~2 hứa ... (rồi|mà|nhưng|giờ|không), @boss ~2 không (cho|duyệt|ký) ~2 (nghỉ|phép|về|giải thích|nói), xin (nghỉ|về|phép|đổi ca) ... @boss ~1 (không cho|không duyệt|từ chối|gạt|khó chịu|bảo nghỉ luôn), @boss ~2 không (thèm|chịu nghe|tin|tôn trọng|bênh|bảo vệ), @boss ~2 (bắt|đòi|kiểm tra|theo dõi|hỏi|quản) ~4 (từng|mỗi #|mỗi tiếng|mỗi giờ), @boss ~2 (tự ý|vô cớ), @boss ~2 (đổi|cắt|trừ|xếp) ~5 không (báo|hỏi|nói|lý do)
      (ghét|bực|tức|ức|chán|cay|ngán|bất mãn|ức chế|nản|điên|=bật|bật lại|cãi lại|cãi) [với|vì|ông|bà|lão] @boss, @boss (kiểu gì|gì mà|gì đâu|gì kỳ)`,
    medium: `@slight, (=hứa|chưa từng nói|như chưa|nuốt lời), (=bắt|=cấm|=ép|bắt mình|bắt phải), (camera|bật cam|định vị|chụp màn hình|từng phút|từng chút|đi vệ sinh|cũng phải đưa|cũng phải xin|cũng phải báo|như tù)
      (người nhà|người quen|=cưng|ca xấu|ca đẹp|việc ngon|trừ lương|cắt thưởng|dọa đuổi), xin (nghỉ|về sớm|đổi ca|tăng lương), (không làm|không thích|không chịu được) thì nghỉ, trước (mặt|cả)`,
    subjects: `@boss`,
    weak: `@upset, (mà|vậy mà)`,
    exceptions: `@boss ~3 (bênh|đỡ cho|đứng ra|bảo vệ|an ủi) ... @harsh, (đòi gặp|mách|méc|cc|trước mặt|báo) @boss, @boss ~2 không ~2 @harsh
      (@client|@peer) .. @slight, @boss .. khen ... trước, bắt (tay|đầu), @boss ~1 khó tính ~2 mà`,
  },

  'colleague-friction': {
    certain: `@peer .. @harsh, @quarrel ~2 [với|giữa] ~3 @peer, @peer ~5 @quarrel, @peer ~3 (@unkind|=lười|lười biếng|ỷ lại|tị nạnh|=ẩu|vô trách nhiệm|không hợp tác|không chịu|cướp công|giành|=giật|=cướp|=mách|=méc|=trốn|=né|bỏ về|bày bừa|để lại|bơ|ngồi chơi|ngồi bấm|lướt), @quarrel ~1 với @name, @name ~4 @harsh
      (đùn đẩy|đùn việc|đẩy việc|né việc|trốn việc|tị nạnh|ganh tị|ganh ghét|đố kỵ|chia phe|bè phái|phe phái|kéo bè|cô lập|tẩy chay|đâm sau lưng|đâm chọt|đâm thọc|mách lẻo|đặt điều|ma cũ|hùa nhau|chơi xấu|đá bóng trách nhiệm|thảo mai), nói xấu (@self|sau lưng|nhau), bị (nói xấu|nói móc|nói kháy|cho ra rìa|đồn), (xì xào|bàn tán|xầm xì|nói) ~2 (sau lưng|về mình), (giật|cướp|giành|hớt|nẫng) (khách|đơn|tay trên|mối), (mách|méc) [với|lại] @boss, đổ (lỗi|thừa) (cho nhau|qua lại|lẫn nhau), đổ qua đổ lại, bằng mặt không bằng lòng, drama (công sở|văn phòng|nội bộ), (ghét|bực|tức|chán|ức chế) ~2 @peer`,
    likely: `@quarrel, nói (móc|xấu|kháy|mỉa|xéo|đểu), (mỉa mai|đá xéo|cà khịa|xỉa xói|mặt nặng mày nhẹ), không [ai|thèm] rủ @self, (lập|có) (nhóm|group) ~1 riêng, không phải việc của (tôi|ông|chị|anh|nó|bả|ổng|họ)`,
    strong: `@quarrel, (lặn mất|mất tăm|mất hút|trốn ra|trốn đi|ngồi bấm điện thoại|bỏ về trước), để [lại|nguyên] ~5 cho [ca] @self, (nhóm|group) [chat] riêng, (im bặt|không rủ|cho ra rìa)`,
    medium: `(@slight|@harsh), (=trốn|=lười|=né|=đùn|=giành|=chen|=méc|=mách|=chôm), (bừa bộn|=dơ|=bẩn|bày bừa), là của (nó|bả|ổng)`,
    subjects: `@peer
      (=bả|=ổng|=mụ|hai đứa|hai bên), @name`,
    weak: `@upset, (lại|toàn|lần nào|hoài)`,
    exceptions: `(@boss|@client|@outsider) .. (@harsh|@quarrel), @quarrel ~2 [với] ~1 (@boss|@client|@outsider), @quarrel ... (vui vẻ|cho vui|vui phết|cười), (yêu cầu|chỉ đạo|số liệu|spec|hướng dẫn|thông tin) ~4 mâu thuẫn, va chạm (xe|giao thông|nhẹ), trước [mặt] @peer
      (@boss|@client|@outsider) .. @slight`,
  },

  'client-friction': {
    certain: `@client .. @harsh, @quarrel ~2 [với] ~1 @client, @client ~3 @unkind, bị ~1 @client (la|mắng|nạt|hành|ép|bom|bùng|xài xể|đánh|report|vặn|quay)
      @client .. (phàn nàn|khiếu nại|làm ầm|làm um|làm dữ|làm loạn|làm căng|làm lớn|làm mình làm mẩy|la lối|la ó|la um|ăn vạ|bóc phốt|bắt đền|đòi kiện|đòi gặp quản lý|đòi bồi thường|đòi hoàn tiền|đòi trả|đòi đền|đòi hỏi|yêu sách|sừng sộ|hùng hổ|càm ràm|cằn nhằn|chất vấn|kỳ kèo|lật kèo|ép giá|ép giảm|bom hàng|boom hàng|=bùng|=quỵt|1 sao|một sao|không chịu trả|không chịu thanh toán|không trả thêm|mắng vốn|gây rối|=quậy|=trách|xối xả|tức giận|bức xúc|không hài lòng|complain)
      @client ~2 (đòi|bắt) ~5 (miễn phí|free|lần thứ|@lots lần|bằng được|cho bằng), (ghét|bực|tức|ức chế|ngán|mệt) (với|vì) ~2 @client, bị (bom|boom|bùng) (hàng|đơn)`,
    likely: `đòi (miễn tiền|hoàn tiền|gặp quản lý|bồi thường)`,
    medium: `(@slight|@harsh), (=đòi|=ép|=bắt|=say|=xỉn|=đạp|=ném|=quăng|=hất|nằng nặc|khăng khăng|một mực|một tràng|dọa lên|dọa kiện|dọa đăng), (miễn tiền|miễn phí|hoàn tiền|trả hàng|bồi thường|giảm giá|trả thêm|đánh giá xấu|lên mạng|lên phây|quay clip|làm lại|xây lại)`,
    subjects: `@client`,
    weak: `@upset, (=vì|chỉ vì|=dù|mà)`,
    exceptions: `@client ~1 (@boss|@peer), trước mặt @client, (giật|cướp|giành) @client, người nhà mình
      (@boss|@peer) .. (@slight|@harsh), bắt (tay|đầu|xe|máy)`,
  },

  criticism: {
    certain: `(bị ~5|=ăn) (phê bình|chỉ trích|khiển trách|=chê|=mắng|=la|=chửi|=trách|=quở|=rầy|=sạc|=phê|nhắc nhở|kiểm điểm|cảnh cáo|kỷ luật|bêu tên|bêu|nêu tên|xài xể|lập biên bản|đổ lỗi|đổ thừa|quy trách nhiệm|đánh giá thấp|đánh giá kém|bắt lỗi|vạch lỗi|hạ thi đua|phàn nàn|phản ánh|lên lớp|giáo huấn|góp ý gay gắt|góp ý nặng), bị [@boss|@client] (chê|mắng|la|chửi|trách|nhắc|chỉnh|quát|phạt|dũa|giũa|sấy|vặn|cạo)
      (phê bình|chỉ trích|khiển trách|=chê|=mắng|=trách|=la|=rầy) @self, (@boss|@client|@peer|giám khảo|hội đồng|thanh tra) ~3 (=chê|phê bình|khiển trách|chỉ trích|=phê), (chê|mắng|chửi|sạc|phê|soi|vùi dập|góp ý|feedback|comment|ném đá|dập) ~3 (tơi tả|tơi bời|te tua|thậm tệ|tan nát|không thương tiếc|lên chê xuống|một trận|1 trận|té tát|sấp mặt|banh xác)
      (@boss|@client|@peer|bị|ổng|bả) ~3 (nói|bảo|phán|nhận xét|đánh giá|kêu|chê|comment|feedback) ~8 @poorly, đổ [hết] (lỗi|thừa|tội) [hết] (cho|lên|tại) [đầu] @self, (@task|bài) ~3 bị (trả về|trả lại|gạch|bác|chê|reject), gạch (đỏ|nát|be bét), (viết|làm) [bản] kiểm điểm, (nhận xét|đánh giá|feedback|review) ~3 (tiêu cực|không tốt|không đạt|chưa đạt|nặng nề|gay gắt), làm ăn (kiểu gì|thế à|vậy hả|như), có (thế|vậy|mỗi việc) ~2 cũng`,
    likely: `quy [hết] (lỗi|trách nhiệm) cho @self, (làm|viết) (thế|vậy|như) ~1 mà cũng, ăn ## [cái] comment, bị (nhận xét|đánh giá|nói) là`,
    medium: `@poorly, (nhận xét|đánh giá|góp ý|dự giờ|chấm điểm|comment|feedback|biên bản|kiểm tra), (@boss|@client) ~3 (nói|bảo|phán|kêu), (trả về|trả lại|bắt làm lại|bắt viết lại|gọi lên|gọi vào|trừ điểm)`,
    weak: `bị, trước (mặt|cả|toàn), (=nhục|=quê|xấu hổ|ê mặt|muối mặt|=đau|@upset)`,
    exceptions: `tự (trách|kiểm điểm|phê bình|chê) ~1, (@peer|nó|học sinh|bé|thực tập) bị ~5, bị phạt (nguội|giao thông)
      nói xấu`,
  },

  overlooked: {
    certain: `(@khong|@noOne) [hề|từng|bao giờ] [được|thèm|chịu] [ai|sếp] (ghi nhận|công nhận|coi trọng|trân trọng|đánh giá cao|đoái hoài|ngó ngàng|đếm xỉa|nhắc tên|cất nhắc|trọng dụng|đề bạt|nhìn nhận|biết ơn|hỏi ý kiến|hỏi ý), @noOne [thèm|nói] [một] [câu|lời|tiếng] (cảm ơn|cám ơn|khen|nhớ tới|nhớ đến|nhắc tới|nhắc đến|biết công|nhớ công|thấy công), (không|chưa) [có|được|nhận được|thấy|nghe|nói|thèm] [nổi|lấy] (một|1) (lời|câu|tiếng|chữ) (cảm ơn|cám ơn|khen|ghi nhận|động viên), (lời|câu|tiếng) (cảm ơn|cám ơn|khen) cũng không
      (cướp|giành|tranh|hớt|nhận vơ|nhận hết|hưởng hết|ăn hết|cuỗm|nẫng) công, công ~3 (người khác|sếp) (hưởng|nhận), (lấy|ăn cắp|chôm|bê|cướp|copy|dùng) ~1 (ý tưởng|idea|@task|bài|thành quả|công) của @self, (ý kiến|ý tưởng|đề xuất|góp ý|công sức|đóng góp|nỗ lực|cố gắng) ~5 (bị lơ|bị bơ|bị gạt|bỏ qua|phớt lờ|ngó lơ|bỏ ngoài tai|bỏ xó|không ai|rơi vào|phủ nhận|lờ đi|làm ngơ|xếp xó), bị [@boss] (phớt lờ|ngó lơ|lãng quên|bỏ quên|gạt ra|xem nhẹ|coi nhẹ|=bơ|=lơ), (người|như|thành|mình) (vô hình|tàng hình|người thừa|không khí $), (coi|xem) (như|là) (đương nhiên|hiển nhiên|không tồn tại|không có)
      (không|thiếu|sót|quên) [có|thấy|hề có|nhắc|nhắc tới|nhắc đến|ghi|mỗi|mất] tên @self, tên @self ~3 (không có|không thấy|bị gạch|biến mất|không được|đâu), (trừ|chừa|sót|quên) [mỗi] @self (ra|$), không [hề] nhắc ~2 @self, (@khong được|trượt|hụt|rớt|vuột) [xét|suất] (thăng chức|lên chức|tăng lương|lên bậc|lên lương|đề cử|khen thưởng|thi đua|quy hoạch|thăng tiến)
      (suất|vị trí|ghế|cơ hội|giải|thưởng|chức|danh hiệu) ~6 (về tay|rơi vào tay|thuộc về|cho người khác|cho đứa|cho người mới|lại cho|dành cho người), (người khác|đứa mới|người mới|vào sau) ~3 (được khen|được lên|được thăng|được thưởng|được chọn|hưởng|đứng tên|lại được|thì được), (nói|nhắc) (lại|y chang|y hệt|đúng) ~3 ý ~4 (khen|gật|được), công cốc`,
    likely: `@noOne [thèm|buồn] (để ý|quan tâm|nghe mình|lắng nghe|đọc|biết tới|biết đến|thấy $), không được (mời|gọi|hỏi|nhắc|khen), (làm ngơ|ngó lơ|phớt lờ|lờ đi|bỏ ngoài tai)
      nói với (bức tường|tường|đầu gối|không khí), nước đổ (lá khoai|đầu vịt), tính (công|doanh số|thành tích) cho, @noOne (nhớ|nhắc|hỏi|cho nói|gọi tên|đả động tới), (vắng|thiếu|không có) [tên] @self $, (nói|nhận|khoe|bảo) ~3 (là|như) (của nó|của ảnh|của chị|của anh|của bả|của ổng|ảnh tự|chị tự|tự nghĩ), (mang|đứng|ghi|đề) tên (nó|sếp|người khác|ảnh|chị|anh)`,
    strong: `(cho|là|chọn|dẫn|cử) người khác, (mình|còn mình) thì không, @noOne (trả lời|phản hồi|rep|nghe|biết|xem)`,
    medium: `(góp ý|đề xuất|kiến nghị|ý tưởng|sáng kiến|giơ tay|công sức|cống hiến), (danh sách|tổng kết|bình xét|khen thưởng|tuyên dương|vinh danh|thi đua|lên chức|thăng chức), mình (viết|làm|nghĩ|thiết kế|chăm|theo|mày mò|dựng|đào tạo|kèm), (tủi|tủi thân|chạnh lòng|hụt hẫng|im lặng|ra rìa)`,
    weak: `(=dù|vậy mà|thế mà|mà), (@lots lần|@lots năm|cả năm|nửa năm|cả tháng|hai tháng), @upset`,
    exceptions: `(tranh|giành) công (trình|việc|ty)`,
  },
};
