import type { FamilyKeywords } from '../keywordMap';

export const WORKLOAD: FamilyKeywords<'workload'> = {
  'deadline-pressure': {
    certain: `(chạy|sát|trễ|dí|cháy|lụt|ngập|miss|lỡ|bể|cận|đuổi|áp lực|stress|vỡ|chậm|rượt|ép|cày|đua|quá|sợ|lo|né|@lots|không kịp) ~1 deadline, deadline ~3 (dí|sát|gấp|dồn|đè|cận|tới nơi|đến nơi|ập|rượt|réo|chồng|kề|ngập|đuổi|treo|căng|mai|sắp tới|tới gần|đến gần|bủa vây|tối nay|chiều nay)
      (sát|trễ|cận|quá|lố|sắp tới|sắp đến|gần tới|gần đến) hạn, (sát|cận) (ngày|giờ) (nộp|giao|bàn giao|release|thi|xuất|chốt|khai trương|nghiệm thu), (chạy|ép|trễ|chậm|đuổi|áp lực|dí|thúc|cháy|giục|hối|vỡ|không kịp) tiến độ, (mai|nay) [là] (hết hạn|hạn chót|hạn nộp|hạn cuối|tới hạn|đến hạn|deadline)
      vắt chân lên cổ, nước (đến|tới) (chân|cổ), chạy đua với (thời gian|đồng hồ), chạy nước rút, (sao|làm sao) [mà|cho] kịp, (lo|sợ|chắc|e là|kiểu này) [là] không kịp, (không biết|liệu) [có] kịp, (đẩy|dời|kéo|rút|đôn) ~3 (lên sớm|sớm hơn|lên trước|sớm #), rút ngắn (thời hạn|tiến độ|timeline)
      (hạn|deadline|phải nộp|phải giao|phải xong|phải gửi|phải bàn giao|mai nộp|mai demo|mai giao|mai bàn giao|mai nghiệm thu) ... (chưa xong|mới được|mới xong|mới làm|chưa đâu|chưa làm|chưa viết|chưa đụng|chưa động|không kịp|toang|cuống|vẫn chưa|còn nguyên|còn cả|lửa đốt|lo quá|ngổn ngang|mà giờ|mà còn)
      còn [đúng|có|mỗi|chưa đầy] (#|một|hai|ba|vài|mấy) (ngày|hôm|tiếng|tuần|giờ|phút) ... (hạn|chưa xong|không kịp|mới được|mới xong|phải nộp|phải giao|chưa đâu|cuống|ngổn ngang|mà chưa|mà còn|vẫn chưa), (cuống cuồng|hộc tốc|cắm đầu|gấp rút|vội|chạy|cày|làm) ~4 cho kịp, (nộp|gửi) ~3 (sát nút|sát giờ|phút chót)
      vắt giò lên cổ`,
    likely: `(bị|@boss|@client) [cứ] (=dí|=hối|giục|=thúc), bị dí, (đòi|cần|bắt|phải) ~3 (gấp|ngay trong ngày|trong hôm nay|trong tối nay), (đơn|việc|hàng|task) gấp, (gấp|gấp gáp) @much, không kịp (nộp|giao|hạn|xong|bàn giao)`,
    strong: `(hạn chót|hạn nộp|hạn cuối|đến hạn|tới hạn), chưa đâu vào đâu, (kéo|đẩy|dời|đôn) (ngày|lịch|hạn) ~3 lên, cho kịp, không kịp`,
    medium: `(=gấp|=vội|=giục|=hối|=dí|=thúc|gấp rút|hỏa tốc), (=cuống|=hoảng|=quýnh|cuống cuồng|cuống lên|nháo nhào|sốt ruột|như lửa|lửa đốt|đống lửa|toát mồ hôi|tim đập|chạy sô|cắm đầu|toang)
      (mai|mốt|chiều nay|tối nay|thứ #|thứ hai|thứ sáu|tuần sau|# giờ) [là|đã|phải] (nộp|giao|bàn giao|demo|pitch|đóng thầu|nghiệm thu|khai trương|lên cont|xuất|thanh tra|kiểm toán|chốt|khóa|lên sóng|release|in|thuyết trình|trình|bay|khách lấy|gửi)
      còn [đúng|có|mỗi|chưa đầy] (#|một|hai|ba|bốn|năm|vài|mấy) (ngày|hôm|tiếng|tuần|giờ|phút|bữa), phải (nộp|giao|xong|gửi|bàn giao|trả), mới ~2 (được|xong) (nửa|một nửa|#|một phần|có), (chưa xong|còn nguyên|ngổn ngang|trắng trơn|chữ nào|giờ mới), còn ~5 chưa, (trễ|chậm) (#|hai|ba|mấy) (ngày|hôm|tuần)`,
    weak: `(mai|mốt|tối nay|chiều nay), (mà|vẫn), (=hạn|tiến độ|áp lực|=lo), @upset`,
    exceptions: `(deadline|hạn) ~3 (được dời|được lùi|được gia hạn|lùi lại|lùi|còn xa|còn lâu|giãn|dời sang), (deadline|hạn) ... (thong thả|thoải mái|dư dả|từ từ|dễ thở|không vội), (hàng|thuốc|sữa|thẻ|bằng|nợ|hộ chiếu|đồ) ~2 (quá hạn|cận hạn|hết hạn), gấp (đôi|ba|#|mấy|quần|đồ), (hợp đồng|hđ) ~2 hết hạn, (giới|hạn) (hạn|chế), cho kịp (xe|chuyến|giờ)`,
  },

  overload: {
    certain: `quá tải, (quá|rất|lắm|bao) nhiều (việc|công việc|task|đầu việc|đơn|dự án), nhiều việc (@much|đến|tới), (ngập|chìm|bơi|chết chìm|ngụp lặn|vùi đầu|lụt) [đầu] [trong|vào|với] [đống|mớ|núi] (việc|công việc|task|đơn|giấy tờ|@task), (núi|đống|tá|mớ|rổ|đủ thứ|trăm thứ|tỷ) (việc|công việc|task)
      (việc|@task|đơn|ticket|giấy tờ|bệnh nhân|bài chấm) ~3 (ngập|chất đống|chất chồng|chồng chất|như núi|như lũ|dồn dập|dồn ứ|dồn lại|dồn về|dồn hết|đổ dồn|ùn ùn|tới tấp|ngập đầu|đè|nhiều quá|quá nhiều|nhiều kinh|nhiều vãi|quá trời|lút đầu|chất cao|nổ liên tục)
      không xuể, làm (hoài|mãi|cả ngày) [vẫn|cũng|mà] không hết, làm không (hết việc|kịp thở|ngơi tay|ngớt tay), ba đầu sáu tay, đầu tắt mặt tối, (tối mắt tối mũi|tối tăm mặt mũi|tối mặt tối mày|bù đầu|ngập đầu|ngập mặt|trăm công nghìn việc|ôm đồm|phân thân), bận (tối mắt|tối mặt|sấp mặt|điên|muốn xỉu|không kịp)
      (một|1|mỗi|có) mình [mình|phải] (ôm|gánh|cân|lo|xoay|kham|cáng đáng|chạy|trông|coi|làm hết|bao|phụ trách|đứng #|đứng hai|trực #|trực cả|làm việc của), (gánh|ôm|kiêm|cân|cõng) [thêm|luôn|hết|cả] [cả] (việc|phần|team|ca của|lớp|# việc|# dự án|# lớp), việc của (#|hai|ba|bốn|cả) (người|phòng|team), kiêm nhiệm
      thiếu (người|nhân sự|nhân lực|nhân viên|thợ|giáo viên|điều dưỡng), (dồn|nhồi|=dí|chất|quăng|nhét) [thêm|hết] (việc|task), chưa xong ~4 (đã|lại) ~2 (thêm|việc khác|tới|giao), (kham|gánh|ôm) không (nổi|hết), không (kham|gánh) nổi`,
    likely: `@khong (kịp|có thời gian|có giờ) [để|mà] (ăn|thở|uống|đi vệ sinh|ngồi|nghỉ), quá sức, vừa ~4 vừa ~4 vừa, (lại|còn|bị) ~1 giao thêm, cùng (lúc|một lúc) @lots, @lots (dự án|việc|task|đầu việc) (cùng|một) lúc, (chạy|làm|trở tay) không kịp, không ngóc đầu
      sao cho (xuể|hết), (dồn|đổ|nhét) [hết] (cho|vào tay|lên đầu|lên vai|qua) @self, không đủ (giờ|tay|người)`,
    strong: `(có|chỉ|mỗi|còn) (1|2|3|một|hai|ba) (đứa|người|điều dưỡng|cô|thợ|nhân viên|bác sĩ|mạng), (làm|pha|gói|giao|khám|nấu|chấm|xử lý|nhập) không (kịp|nổi|hết), =gánh`,
    medium: `## [nghìn|ngàn] (@unit|@task), # (nghìn|ngàn|trăm) @unit, @lots (dự án|lớp|tiệc|đầu việc|công trình|tuyến), (đông nghẹt|đông kín|đông quá|chật kín|kín bàn|xếp hàng dài|cao điểm|vào mùa|nổ đơn), (=dồn|=ùn|=ứ|=tồn|=ngập|chất đống|đơn dồn)
      (#|hai|ba) (người|bạn|chị|đứa|cô) nghỉ, (nghỉ ngang|nghỉ sinh|nghỉ đẻ|nghỉ thai sản|chưa tuyển), (một|1|mỗi) mình, (thêm|kiêm|nhét) ~1 (việc|@unit|@task), (bỏ|nhịn|quên) (bữa|ăn|cơm|tiểu), (quay cuồng|luôn tay|sấp mặt|=ngộp|bở hơi tai|chong chóng|tất bật|không hết|gấp đôi|gấp ba)`,
    weak: `(vẫn|còn|lại), (không nổi|không kịp), @upset`,
    exceptions: `(@system|thang máy|xe|điện|server|cầu|aptomat|motor|trạm) ~3 quá tải, quá tải (điện|server|hệ thống|trọng)`,
  },

  'after-hours': {
    certain: `tăng ca, (làm|việc|trực|họp|nhắn|gọi|dạy) ~2 ngoài giờ, ngoài giờ (làm|hành chính), (làm|cày) thêm (giờ|tới|đến|# tiếng|buổi tối|cuối tuần), (làm|cày|ở lại|ngồi lại|họp|fix|code|soạn|chấm|sửa|deploy|kiểm kê|ở công ty|ở cty|ở văn phòng|chạy deadline) ~5 (tới|đến|tận|quá|qua) [tận|gần|hơn] @night
      ở lại ~4 (tới|đến) [tận|gần|hơn] #, ở lại (muộn|trễ|làm thêm|làm nốt|thêm #|làm cho), (@night|7 giờ|8 giờ|9 giờ|10 giờ|11 giờ) [#] mới (về|tan|rời|được về|ra khỏi|xong việc|tắt máy|xong|lết về|đóng máy|được nghỉ), @night ~2 (vẫn|còn) [còn|đang|phải] (ở công ty|ở cty|ở văn phòng|ngồi|làm|họp|cày|sửa|ôm máy|ôm lap|trả lời|rep|gọi|nhắn|check)
      @dayOff ~5 (vẫn|cũng|còn|lại|mà) [phải|bị] (đi làm|làm|lên|họp|cày|mở lap|mở máy|ôm|vào|ngồi làm|trả lời|check|chạy|gọi|nhắn|nghe điện|soạn|chấm|xử lý|réo|sửa), @dayOff ~1 (phải|bị) (đi làm|lên|gọi|kêu|lôi|réo|vào|làm|bắt), (làm|cày) [việc] (cả|xuyên|luôn|hết|nguyên) (@dayOff|đêm|trưa|tết|lễ), mất (toi|luôn|đứt|trắng|cả|nguyên) ~1 @dayOff
      (mang|ôm|đem|vác|xách) (việc|@task|bài|lap|laptop) về [nhà] (làm|chấm|$), (mang|ôm|đem) việc về, (lố|quá) [cả] giờ (về|làm|tan), (hết giờ|hết ca|tan ca|tan làm) ~4 (vẫn phải|còn phải|còn bị|vẫn ngồi|mới được về|vẫn chưa được về|bị giữ|còn giao|phải ở lại|vẫn ở lại), thức (trắng|đêm|khuya|tới|đến|xuyên) ~4 (làm|chạy|sửa|soạn|chấm|fix|viết|@task)`,
    likely: `về (trễ|muộn|khuya), (xuyên|thâu) đêm, (@night|@dayOff) ~2 (@boss|@client) ~2 (gọi|nhắn|giao|réo|bắt|ping|đòi|gửi), (@boss|@client) ~4 lúc @night, con ngủ ~3 (mở|lôi|ngồi|làm), (tối về|về nhà|ăn tối xong|đang ăn tối|đang ăn cơm tối) ~3 (làm tiếp|mở lap|mở máy|làm nốt|phải làm|chấm bài|soạn), ngoài giờ
      ngủ lại (văn phòng|công ty|cty|xưởng|công trình), bị giữ lại, (hết ca|tan ca|tan làm|ra trực|giờ tan|hết giờ|lẽ ra|đáng lẽ) ... (mới được|mới về|mới rời|mới xong|mới đón|vẫn còn ngồi), thức trắng`,
    strong: `(tới|đến|tận|lúc) @night, (lỡ|bỏ|trễ|mất|hủy) [bữa] (cơm tối|cơm nhà|sinh nhật|hẹn|chuyến xe cuối), (đang|ngày) (nghỉ phép|nghỉ ốm|nghỉ|đi du lịch|ăn cưới|ăn giỗ), bảo vệ ~2 (tắt đèn|đuổi|khóa cửa)`,
    medium: `@night, @dayOff, (mở|ôm|lôi|vác) (lap|laptop|máy), (ở lại|ngồi lại|nán lại|còn mỗi mình), không (lương|công|tính công|được tính), (gọi|dựng) dậy, (ngồi|vẫn|phải) (làm|fix|sửa|chấm|soạn|trả lời|rep|họp|chạy xuống|lên công ty|lên cty)`,
    weak: `(vẫn|mới|còn), (@task|@boss|@client), @upset`,
    exceptions: `(ca đêm|trực đêm|ca tối|ca 3) ... @night, (nhậu|chơi|karaoke|liên hoan|tiệc|phim|game|kẹt xe|mưa) ... (@night|về trễ|về muộn), (@dayOff|@night) ... (theo lịch|đúng lịch|như thường lệ), ngoài giờ lên lớp, (=tặng|=tầng) ca
      thức khuya (coi|xem|chơi|cày phim|đọc)`,
  },

  'meeting-overload': {
    certain: `@meeting [hành|online|gì mà|gì|với] (@often|nhiều|quá nhiều|lắm|triền miên|lu bù|kín|dày đặc|tối ngày|quá trời|nối|chồng|xong lại|rồi lại|tới họp|đi họp lại|lên họp|để bàn về|để chuẩn bị)
      (@meeting|call) ~4 (cả ngày|cả buổi|nguyên ngày|nguyên buổi|cả sáng|cả chiều|hết ngày|hết buổi|hết cả|nguyên sáng|nguyên chiều|từ sáng tới|từ sáng đến|cả tiếng|lê thê|dài dòng|lan man|dài dằng dặc|vô bổ|vô nghĩa|vô ích|kéo dài|lòng vòng|dông dài|dây dưa|quá dài|dài quá|lâu quá|lố giờ|mất toi|tốn thời gian|mất thời gian|phí thời gian)
      (@meeting|call) ~4 (2|3|4|5|6|7|hai|ba|bốn|năm|mấy) tiếng, @lots (cuộc|cái|buổi|ca|cữ|lần) (@meeting|call), @meeting [tới|tận|liền] @lots (cuộc|lần|cái|ca|buổi|trận), (hết|xong|vừa) @meeting ~4 (lại|tới|đến|rồi|sang) ~1 @meeting, (toàn|chỉ|suốt ngày|kín lịch|cả ngày|ngày nào cũng|ngán|chán|sợ|bội thực|^ lại|tối ngày) [là|đi|ngồi|có|toàn] @meeting
      @meeting ... @khong (chốt|quyết|giải quyết|kết luận|ra) [được] (gì|cái gì|vấn đề|việc gì), @meeting ... (không đi đến đâu|không đi tới đâu|không đâu vào đâu|bàn đi bàn lại|đâu lại vào đấy|không có kết luận), @meeting ... (mail|email|tin nhắn|zalo|nhắn) ~3 (là đủ|là xong|cũng được|là được), @meeting từ # ~3 (tới|đến) #, @meeting $ @meeting
      họp ... họp ... họp, họp để ~5 họp`,
    medium: `@meeting, (tham luận|phát biểu|đọc lại|đọc slide|đọc báo cáo|ngồi nghe|tai nghe|teams|google meet), (nối đuôi|liền tù tì|kín mít|kín lịch|lê thê|lòng vòng|ê mông|ê cả mông|ngủ gật|buồn ngủ|hết ngày|hết buổi|mất toi|vô bổ|na ná|y như cũ|không liên quan|không chốt), (2|3|4|5|hai|ba|bốn|mấy) tiếng, từ (#|sáng) ~3 (tới|đến)`,
    weak: `(@long|@often), (lại|nữa|chỉ để), @upset`,
    exceptions: `hợp (đồng|lý|tác|lệ|nghề|với nghề|với mình|gu|nhau), (phù|tổng|trường|phối|kết|thích|không|tích|tập) hợp, hộp (thư|cơm|bánh|quà|sữa), (cơm|hồi|đóng) hộp, họp (lớp|mặt|gia đình|chợ), @meeting ... (hiệu quả phết|rất hiệu quả|hữu ích|bổ ích|đáng)`,
  },

  interruptions: {
    certain: `(gián đoạn|cắt ngang|ngắt quãng|ngắt ngang|chen ngang|làm phiền|quấy rầy|phá đám|xé vụn|xé lẻ|cắt vụn|băm nhỏ), (mất|đứt|ngắt|cắt|tụt|gãy) [hết|cả|luôn] (mạch|flow|dòng suy nghĩ|luồng)
      (=ồn|ồn ào|ồn quá|khoan|nói chuyện|điện thoại|tin nhắn|zalo|mở nhạc|thông báo|cười nói|buôn chuyện|=tám) ... (không tập trung|không thể tập trung|mất tập trung|khó tập trung|không tài nào tập trung|không sao tập trung|phân tâm|tập trung không|không nghĩ được|không nghĩ nổi), (không tập trung|mất tập trung|khó tập trung|phân tâm) ~3 (vì|do|tại|bởi) ~3 (ồn|tiếng|tin nhắn|điện thoại|người)
      (điện thoại|đt|tin nhắn|zalo|chuông|thông báo|noti|slack|group|teams|bộ đàm) ~3 (@often|ting ting|=réo|nổ|cứ reo|reo cả), (bị|cứ|người) ~2 (hỏi|gọi|réo|nhờ|ping|kêu|nhắn) ~1 @often, (bị|toàn|cứ) ~2 (sai vặt|nhờ vặt|hỏi vặt), bị (kéo|lôi|gọi|kêu|réo|bốc) (đi|ra|qua|sang|vào) ~4 (vặt|giữa chừng|lần)
      cứ (#|năm|mười|vài|mấy|một|chốc) (phút|lúc|lát|chút|chốc|tí) [là] (lại|có), (chốc chốc|lát lát|chút chút|tí tí|lâu lâu|hở tí|hở ra) (lại|là) ~3 (hỏi|gọi|nhờ|kêu|nhắn), hết người này ~3 người (kia|khác|nọ), cứ có (người|ai|khách|điện thoại), ai ~4 cũng (hỏi|nhờ|gọi|ghé|kêu)
      đang ~6 (thì|là|lại|mà|cứ) [lại|cứ] (bị gọi|bị kéo|bị kêu|bị lôi|bị réo|bị nhờ|bị sai|bị hỏi|có người|có điện thoại|điện thoại|sếp gọi|sếp kêu|sếp nhờ|sếp sai|khách vào|khách gọi), không (được|có nổi|ngồi|lúc nào|để) ~3 (yên|liền mạch|yên tĩnh) ~1 (phút|làm|để|nổi|được)`,
    likely: `đứt ý, cứ ~6 (là|lại) [lại] (bị|có người), vừa ~6 (là|thì|đã) [lại] (@alert|bị gọi|bị kêu|có người)`,
    strong: `(không|mất|khó) [thể] tập trung, (nhờ|hỏi) (tí|xíu|chút|cái này), bị (gọi|kêu|réo|kéo|lôi) (ra|đi|lên|xuống|qua), (bỏ dở|bỏ ngang|giữa chừng|làm dở|dở tay)`,
    medium: `@alert, (=ồn|ồn ào|=khoan|ầm ầm|oang oang|hô hố|loa ngoài|mở nhạc|buôn chuyện|léo nhéo), (gõ cửa|chen vào|vỗ vai|ra vào|ló đầu|xin dấu|xin chữ ký|kêu mình|gọi mình), việc (vặt|lặt vặt|linh tinh|không tên), (@lots|##) lần, lại từ đầu, (qua|ghé|vào|tới|sang) (hỏi|nhờ|mượn), quên ~2 (tới đâu|đến đâu|đang), (nát|vụn|đứt) (cả|hết)`,
    weak: `(=reo|=réo|=rung), (=cứ|@often), đang, @upset`,
    exceptions: `(mạng|dịch vụ|điện|hệ thống|kết nối|internet|đường truyền|cung ứng|sản xuất|giao thông) ~3 gián đoạn, gián đoạn (dịch vụ|kết nối|mạng|nguồn), (sợ|ngại|xin lỗi|dám|mình) ~1 làm phiền`,
  },

  'unclear-direction': {
    certain: `(yêu cầu|brief|spec|chỉ đạo|hướng dẫn|mục tiêu|định hướng|đề bài|kpi|quy trình|phân công|giao việc|requirement|scope|quy định|kế hoạch|mô tả|trách nhiệm|ưu tiên|chiến lược|task|feedback|chính sách|công văn|vai trò|ticket|lệnh) ~4 (mơ hồ|mập mờ|mù mờ|chung chung|không rõ|chưa rõ|thiếu rõ|lung tung|chồng chéo|mâu thuẫn|đá nhau|lộn xộn|không cụ thể|nhập nhằng|mông lung|tù mù|loạn|rối|không thống nhất|xoành xoạch|nửa vời|một dòng|1 dòng|một câu|1 câu|lấp lửng|úp mở)
      (yêu cầu|brief|spec|chỉ đạo|mục tiêu|định hướng|kpi|quy trình|requirement|scope|quy định|kế hoạch|ưu tiên|chiến lược|mẫu|phương án|chính sách|bản vẽ) ~3 đổi ~1 (@often|lần|@lots lần|nữa|tiếp|như|mỗi), (lại|cứ|cũng|liên tục|suốt ngày) [thay] đổi (ý|yêu cầu|brief|spec|hướng|kế hoạch|ưu tiên|chiến lược|mục tiêu|phương án|scope|quy trình|mẫu|concept), đổi (ý|yêu cầu|brief|spec|hướng|kế hoạch|ưu tiên|phương án|concept) ~1 (@often|lần|@lots lần|như|nữa), (xoành xoạch|đổi tới đổi lui|đổi đi đổi lại|tiền hậu bất nhất|đẽo cày giữa đường|trống đánh xuôi|đem con bỏ chợ)
      mỗi (người|sếp|bên|ông|nơi|ngày|hôm|lúc|phòng|lần) ~3 (một|1) (kiểu|ý|phách|hướng|đằng|khác|nẻo), (một|1) (đằng|đường) ... (một|1) nẻo, (sáng|hôm qua|hôm trước|lúc) [thì|sếp] (bảo|nói|kêu|chốt) ... (chiều|nay|hôm sau|lúc|giờ|trưa) [thì|lại|sếp] (bảo|nói|kêu|đổi|đòi), (người|sếp|ông|bên) (này|thì) (bảo|nói|kêu) ... (kia|thì) ~1 (bảo|nói|kêu), @boss (bảo|nói|kêu|muốn) ... @boss [lại|thì] (bảo|kêu|muốn), biết (nghe|theo) (ai|bên nào|cái nào|lời ai|bản nào)
      @khong (biết|hiểu|rõ) ~3 (muốn gì|muốn cái gì|cần gì|ý gì|ai chịu|ai phụ trách|ai làm|việc của ai|ai quyết|ưu tiên|cái nào đúng|hướng nào|bản nào|phải làm gì), (rốt cuộc|rốt cục|tóm lại) ~3 (muốn gì|ai làm|ai chịu|làm gì|của ai), (@noOne|@khong) [chịu] (nói rõ|chốt yêu cầu|giải thích rõ|phân công rõ|hướng dẫn cụ thể|nói cụ thể), (không có|thiếu|chưa có) (định hướng|brief|spec|hướng dẫn|yêu cầu cụ thể|mục tiêu rõ|tiêu chí), (cái|việc|task) (gì|nào) cũng ~1 (gấp|ưu tiên|quan trọng), đoán (ý|mò)`,
    likely: `(mơ hồ|mập mờ|mù mờ|chung chung), @khong rõ ràng, cứ làm đi, tự (hiểu|đoán|bơi), không biết (bắt đầu từ đâu|đường nào)
      của (mình|ai) hay, @noOne (phân|biết ai|chốt|quyết), (hết|không) biết ~5 (nào|ai) $, (sáng|hôm qua) ~1 (bảo|kêu|nói) ... (chiều|nay) ~1 (bảo|kêu|nói)`,
    strong: `(bảo|kêu|nói) ~7 $ ~3 [lại|thì] (bảo|kêu), cứ (linh hoạt|tự nhiên|xem rồi|làm thử), tùy (em|cơ), (cái gì|là sao|kiểu gì|thế nào|như nào|là gì) (trời|đây|giờ|mới được), (bản|lần) thứ (#|ba|tư|năm|mấy), làm sao cho`,
    medium: `@brief, @khong (rõ|hiểu ý|biết|nói gì thêm), (lại đổi|đổi lại|thay đổi|quay xe|quay lại bản|ngược lại|khác hẳn), (hoang mang|rốt cuộc|tóm lại|=rối|=đoán), (đúng|mỗi|vỏn vẹn) (một|1|hai|2|ba|3|cái) (câu|dòng|chữ|tiêu đề)`,
    weak: `(hỏi|bảo|kêu), (hay|nào|=ai), @upset`,
    exceptions: `(tương lai|cuộc đời|sự nghiệp|nghề nghiệp) ~3 (mơ hồ|mù mờ|không rõ ràng), (mơ hồ|định hướng) ~1 (tương lai|nghề|sự nghiệp|cuộc đời)`,
  },

  blocked: {
    certain: `(chờ|đợi) ~4 (@goAhead|=ký|sếp ký|api|review|bảo trì|thợ sửa|hàng về|bản vẽ), (chờ|đợi) ~4 (phản hồi|trả lời|gửi|feedback) ~3 (@long|vẫn chưa|mới), (@task|việc|đơn|hàng|lô|tiến độ|công trình) ~3 (=tắc|=kẹt|=treo|bị tắc|bị kẹt|bị treo|ách|đứng im|đứng yên|đình trệ|nằm im|nằm chờ|bị ngâm|đóng băng|giậm chân|dậm chân|bị block|nghẽn|đắp chiếu|bị hold|đứng hết)
      (bị block|ách tắc|tắc tị|bị ngâm), ngâm (@task|@long), (kẹt|tắc|vướng|nghẽn|mắc) [ở|tại] (khâu|bước|thủ tục|pháp lý|giấy|hải quan|bên|chỗ sếp|phòng|bug), chưa [chịu|được|ai|thấy] (duyệt|phê duyệt|cấp quyền|cấp tài khoản|review|approve), (@boss|@long|vẫn) ~1 chưa [chịu] ký
      @khong [thể] (làm tiếp|đi tiếp|triển khai|làm gì tiếp|chạy tiếp|thi công|tiếp tục) [được], (nên|thì|là) [mình|cũng|cả team|cả tổ] @khong [thể] (làm|chạy|test|chốt|xuất|nộp|khóa|lên|giao|đổ|deploy|bắt đầu|thanh toán|đóng|in|lắp|ra) ~3 được, (hết|thiếu|chưa có|chưa về|chưa giao) (vật tư|nguyên liệu|vật liệu|linh kiện|phụ tùng|phụ liệu|vải|xi măng|quyền truy cập|mặt bằng), (@goAhead|vải|thép|bê tông|xi măng) ~2 chưa (về|tới|có|đến|gửi|giao)
      (@system|server|điện) ~4 (sập|=hư|=hỏng|=lỗi|=treo|=đơ|=rớt|=chết|=đứng|=cúp|bảo trì) ... (không làm|ngồi chờ|ngồi chơi|ngồi không|ngồi đợi|không nộp|không xuất|không nhập|không vào|không in|không chạy|bó tay|đứng chờ|phải dừng|đứng hình), (mất|cúp|rớt) (điện|mạng) ... (không làm|ngồi chờ|ngồi chơi|ngồi không|dừng|ngưng|đứng), (cả|anh em|thợ|đành|phải) ~2 ngồi (không|chờ|chơi|ngó|đợi)`,
    likely: `bế tắc, (chờ|đợi) ~3 (mãi|hoài|mòn mỏi|dài cổ|cả tuần), (vẫn|còn) [đang|phải] (chờ|đợi) (bên|phòng|@role), (mò|tìm|debug|fix) ~3 (@long|vẫn) ~1 @khong ra, chưa ~4 nên @khong ~4 được, không nhúc nhích`,
    strong: `(nằm im|nằm đó|nằm chờ|đứng hình|đứng im|đắp chiếu|để đó|ngồi không|ngồi ngó|ngồi chơi|ngồi chờ|=ngâm), (mất|cúp) (điện|mạng|nước), @system ~2 (sập|=hư|=hỏng|=lỗi|=treo|=đơ)`,
    medium: `(=chờ|=đợi), chưa [thấy|chịu|ai] (trả lời|phản hồi|rep|gửi|ký|về|có|tới|giao|chốt|cấp|ra|bàn giao), (@noOne ký|đi công tác|đi vắng|im re|im ru|không nghe máy|không bắt máy|seen), @khong ~3 được, (=kẹt|=tắc|=treo|=vướng|=hoãn|tạm dừng|tạm ngưng), @goAhead`,
    weak: `(@long|vẫn), (bó tay|đành|nên), (hải quan|=cảng|=hãng|nhà cung cấp|ngân hàng|pháp chế|=sở)`,
    exceptions: `(kẹt|tắc) (xe|đường|mũi|cống|thang|giấy), (mong|trông) (chờ|đợi), =treo (lên|tường|bảng|ở), (làm|gửi|đưa|giao|trình|nộp|để|mua) ~2 =cho`,
  },
};
