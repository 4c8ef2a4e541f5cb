import type { FamilyKeywords } from '../keywordMap';

export const WORKLOAD: FamilyKeywords<'workload'> = {
  'deadline-pressure': {
    certain: `
      (chạy|sát|trễ|dí|cháy|lụt|ngập|miss|lỡ|bể|cận|đuổi|áp lực|stress|vỡ|chậm|ép|cày|đua|quá|sợ|lo|@lots|
        không kịp) ~1 deadline
      deadline ~3 (dí|sát|gấp|dồn|=đè|cận|tới rồi|tới nơi|đến nơi|ập|rượt|chồng|kề|ngập|đuổi|căng|@soon|
        sắp tới|tới gần|đến gần)
      (sát|trễ|cận|quá|lố|sắp tới|sắp đến|gần tới|gần đến|sắp hết) hạn
      (sát ngày|sát giờ|cận ngày|quá ngày|trễ hẹn) (@jobVerb|bàn giao|release|=thi|diễn|khai trương|
        nghiệm thu)
      (chạy|ép|trễ|chậm|đuổi|áp lực|dí|thúc|cháy|giục|hối|vỡ|không kịp) tiến độ
      (mai|nay) [là] (hết hạn nộp|hạn chót|hạn nộp|hạn cuối|tới hạn|đến hạn|deadline), vắt (chân|giò) lên cổ
      nước (đến|tới) (chân|cổ), chạy (đua với|nước rút), (tới|đến|dí|sát) (đít|mông), (sao|gì) [mà|cho] kịp
      (lo|sợ|chắc|e là|kiểu này|lỡ) [là] ~1 không kịp, (không biết|liệu) [có] kịp
      (đẩy|dời|kéo|rút|đôn) ~3 (lên sớm|sớm hơn|lên trước|sớm @numeral)
      rút [ngắn] (thời hạn|hạn|tiến độ|timeline|deadline)
      (hạn|deadline|phải nộp|phải giao|phải xong|phải gửi) ... (chưa xong|chưa đâu|không kịp|vẫn chưa|mà giờ|
        mà còn)
      (cuống cuồng|cắm đầu|vội|chạy|cày|làm) ~4 cho kịp`,
    likely: `
      (bị|@boss|@client) [cứ] (=dí|=hối|giục|=thúc), bị dí, (đòi|cần|bắt|phải) ~3 =gấp
      (đơn|việc|hàng|task|dự án) [nào|này] [cũng|rất|khá|toàn] gấp, (=gấp|gấp gáp) @much
      không kịp (nộp|giao|hạn|xong|bàn giao), (trễ|chậm) @numeral (ngày|hôm|tuần) (so với|rồi)
      (phạt|sợ|lo|sắp) trễ, chưa đâu vào đâu, (kịp|nộp|gửi|xong) ~3 (phút chót|phút cuối|sát nút|sát giờ)
      đếm ngược ~4 (hạn|nộp|giao|deadline)
      (timeline|thời gian|tiến độ|hạn|lịch|ngày) ~2 bị (cắt|rút|ép|bóp|đôn|đẩy lên|kéo lên|dời lên)
      (@soon|@clockTime|sắp|sát ngày|tới nơi) ~7 mà ~5 (chưa xong|chưa có|chưa tới đâu|chưa đâu|chưa ra|
        chưa @jobVerb|mới được @numeral|mới xong|mới @jobVerb|mới có|còn nguyên|vẫn chưa)
      (quá|rất) =gấp, (kéo|đẩy|dời|đôn) (ngày|lịch|hạn|deadline) ~3 lên
      (@soon|@clockTime) phải (nộp|giao|xong|gửi|@task) ~2 mà`,
    concepts: {
      dueDate: `
        (=hạn|hạn chót|hạn nộp|hạn cuối|đến hạn|tới hạn|hết hạn|thời hạn|tiến độ|cuối tháng|cuối quý|cut off)
        (@soon|nay|thứ ba|thứ tư|thứ năm|@clockTime|ngày #|sắp) ~2 (nộp|giao|demo|pitch|thầu|nghiệm thu|
          khai trương|khai mạc|cont|xuất|thanh tra|kiểm tra|kiểm toán|chốt|khóa|lên sóng|lên bài|trả bài|
          xe tới|release|=in|=trình|=diễn|lấy|go live|tàu chạy|đoàn về|nhận nhà|đóng cổng|mở bán|ra mắt)
        (@soon|@clockTime|sát ngày) ~6 rồi mà, còn [đúng|có|mỗi|chưa đầy|hơn] @numeral @timeUnit
        @numeral @timeUnit nữa, (phải|đòi|cần|hẹn|bắt|hứa|đáng lẽ|lẽ ra) ~2 (nộp|giao|xong|gửi|lấy|có bài)
        (trước|trong) (@clockTime|@soon|trưa|hôm nay|ngày mai|sáng mai|tuần này|ngày #|tết|# $)
        (mốc|lịch|ngày|giờ) (giao|bàn giao|chốt|nộp|xuất), không (lùi|dời|hoãn|gia hạn) [thêm] được
        (@soon|@clockTime) ~3 (tới|đến|lấy|chạy|đi) ~2 mà, (@soon|chủ nhật|thứ 7) ~4 (rồi $|rồi mà)`,
      unfinished: `
        mới ~2 (được|xong|có) (@numeral|có|phân nửa|mỗi|cái)
        chưa ~1 (@jobVerb|xong|đụng|bắt đầu|khớp|=khô|đủ|được nửa|có gì|có $|tới đâu|đâu)
        (ngổn ngang|trắng trơn|trắng tinh|chữ nào|dòng nào|giờ mới|dở dang|tanh bành|đầy bug|gạch đầu dòng|
          dàn ý)
        (còn|vẫn) (nguyên|thiếu|cả|hơn|tới|lỗi|bug|chậm|trắng|trống|nằm|dở|chưa)
        (thiếu|còn) (@dozens|@numeral) ~2 (nữa|chưa)`,
      haste: `
        (=gấp|=vội|giục|=hối|=dí|=thúc|gấp rút|=cuống|cuống cuồng|=quýnh|cắm đầu|tăng tốc|cho kịp|không kịp|
          kịp không|sát nút|sát giờ|từng phút|bốc khói|nước rút|đếm ngược)
        chạy (đua|sấp mặt|muốn|hụt hơi|sml), (chạy|làm|gõ|may|cày) như (ma|điên|giặc|chó|vịt|bay)
        (liếc|nhìn|canh|ngó) (đồng hồ|lịch|giờ), vừa ~2 vừa (run|ngó|canh|khóc)`,
      movedEarlier: `
        (kéo|đẩy|dời|đôn|rút) (ngày|lịch|hạn|giờ) ~3 (=lên|còn)
        (đòi|bắt|muốn|báo|yêu cầu|đổi|xin) ~4 sớm (#|hơn|một|hai|ba|nửa|cả), rút (còn|xuống)`,
    },
    exceptions: `
      (deadline|hạn) ~3 (được dời|được lùi|lùi lại|lùi|còn xa|còn lâu|giãn)
      (deadline|hạn) ... (thong thả|thoải mái|dư dả|từ từ|dễ thở|không vội)
      gấp (đôi|ba|rưỡi|# lần|mấy|quần|đồ|năm|mười|khăn|áo|giấy), (hợp đồng|hđ) ~2 hết hạn
      (giới|hạn) (hạn|chế), cho kịp (xe|chuyến|giờ), (sợ|lo|sắp) trễ (giờ|xe|học|làm)
      (hàng|thuốc|sữa|thẻ|nợ) ~2 (quá|cận|hết) hạn, quá hạn (là|thì), mới (tới|đến) hạn`,
  },

  overload: {
    certain: `
      quá tải, (quá|rất|lắm) nhiều [công|đầu] (việc|task|đơn|dự án), nhiều việc (@much|đến|tới|$)
      (ngập|chìm|bơi|vùi|lụt) [đầu] [trong|vào|với] [đống|mớ|núi] [công] (việc|task|đơn|giấy tờ|@task)
      (núi|đống|=tá|=mớ|=rổ|đủ thứ|trăm thứ|=tỷ) [công] (việc|task)
      (việc|@task|@unit|giấy tờ) ~3 (ngập|chất đống|chất chồng|chất thành|chất cao|chồng chất|như núi|như lũ|
        dồn dập|dồn ứ|dồn lại|dồn về|dồn hết|đổ dồn|ùn ùn|=đè|nổ liên tục)
      (việc|đơn|task|workload|hồ sơ) [thì|rất|khá|hơi|quá|đâu mà] (nhiều|quá trời), không xuể
      làm [hoài|mãi|cả ngày] [vẫn|cũng|mà] không (hết|kịp thở|ngơi tay|ngớt)
      (ba đầu sáu tay|đầu tắt mặt tối|tối mặt|bù đầu|ngập đầu|ngập mặt|ôm đồm|phân thân|kiêm nhiệm|trăm dâu|
        gì cũng tới tay)
      bận (tối mắt|sấp mặt|=điên|muốn xỉu|không kịp|quá trời|kinh khủng|ngập|túi bụi|không thở)
      (một|1|mỗi|có) mình [mình|em|phải] (ôm|gánh|cân|lo|xoay|kham|chạy|=trông|coi|làm hết|=bao|phụ trách|
        đứng @numeral|trực @numeral|trực cả|@lots @unit|hai @unit)
      (gánh|ôm|=kiêm|=cân|=cõng) [thêm|luôn|hết] [cả] [@numeral] (việc|phần|team|ca của|lớp|dự án|phòng|tuyến)
      việc [của] (@lots|2|hai|cả) (người|phòng|team), thiếu [@numeral] (người|nhân lực|nhân viên|@occupation)
      (dồn|nhồi|=dí|chất|=quăng|nhét) [thêm|hết] (việc|task)
      chưa ~1 xong ~4 (đã|lại) ~2 (thêm|việc khác|tới|giao)
      (kham|gánh|ôm|xoay) (không|gì|sao|sao mà|hết) (nổi|hết|xuể|kịp), không (kham|gánh|xoay) (nổi|kịp|hết)
      (khối lượng|lượng) [công] việc ~2 (nhiều|lớn|nặng|khủng|tăng|quá|gấp)
      (một|1) người (làm|gánh|ôm|kiêm) ~3 (@lots|2|hai), (quá|rất) =bận, =bận quá
      (làm|việc|khối lượng) bằng @numeral người`,
    likely: `
      @khong (kịp|có thời gian|có giờ) [để|mà] (ăn|thở|uống|đi vệ sinh|ngồi|nghỉ), (quá sức|không hết việc)
      vừa ~4 vừa ~4 vừa, (lại|còn|bị) ~1 (giao|nhét|dúi) thêm, @lots (dự án|việc|task|đầu việc) (cùng|một) lúc
      (@jobVerb|trở tay|rửa|nghe máy|trả lời) không (kịp|=lại) ($|thở|tay)
      (kiểu gì|sao|chừng nào|bao giờ|đời nào) (cho|mới) (hết|xuể)
      (dồn|nhét) [hết] (cho|vào tay|lên đầu|lên vai|qua) @self, không đủ (giờ|tay|người)
      việc cứ (thêm|tới|đến|tăng|đẻ|về|dồn|đổ)
      (định mức|sức|bình thường|mọi khi|tối đa|quy định) [có|chỉ|là] [được] @numeral ... (giao|nhét|dồn|nay|
        nhận|lên) @dozens
      =kiêm ~3 $ ~3 $ ~3 $, @dozens (mail|email|tin nhắn|ticket|inbox) chưa`,
    concepts: {
      volume: `
        @dozens [nghìn|ngàn|cái|con] (@unit|@task|người|căn|trang|tin|phần|em|việc|thứ|đứa|trẻ)
        @lots (dự án|lớp|tiệc|đầu việc|công trình|tuyến|việc|task|=máy|=khu|=tầng|=môn|brand|job|ca mổ)
        đông (nghẹt|kín|quá|như|kinh), (chật|ngồi|đứng) kín, (kín|full) (bàn|giường|phòng|ghế), (nổ|bão) đơn
        (=ùn|=ứ|=tồn|=ngập|nằm ghép|hàng dài|ra tới cửa|cao điểm|vào mùa|chất đống|chất cao|chất đầy|đơn dồn|
          dằng dặc|chấm đất)
        (một|cả) (đống|núi|xấp|chồng)`,
      understaffing: `
        @numeral (người|bạn|@honorific|thợ|tổ|phòng) ~1 (nghỉ|ốm|off|bỏ), nghỉ (mất|hết|liền) (@numeral|$)
        nghỉ (ngang|sinh|đẻ|thai sản|ốm|việc), @khong (tuyển|ai thay|ai phụ|người phụ|có người)
        (một|1|mỗi|có) mình, mình (em|mình), từng (đó|ấy) người
        (có|chỉ|mỗi|còn) (1|2|3|một|hai|ba) (đứa|người|=cô|nhân viên|mạng|chị em|anh em|@occupation)
        ^ (1|2|3) (đứa|người|@occupation)`,
      extraWork: `
        (thêm|kiêm|nhét|nhồi|=ấn|bị giao|=quăng|dúi) ~1 (việc|@unit|@task|#|mảng|phần|tuyến)
        (nhét|giao|nhận|ôm|dồn|đẩy|kiêm|cõng|=đè) (thêm|luôn|hết|cả|sang|qua), vừa ~4 vừa
        (gánh|=ôm|=kiêm|=dồn|cùng lúc|gấp đôi|gấp ba|gấp rưỡi|chưa kể|đã vậy|lại còn)
        (phần|việc|tuyến|lớp|ca) của (họ|người khác|nó|chị ấy|cả)`,
      strain: `
        (bỏ|nhịn|quên) (bữa|ăn|cơm|tiểu|trưa)
        (quay cuồng|sấp mặt|ngộp|=đuối|chong chóng|tất bật|không hết|không nổi|không kịp|không ngơi|
          không ngớt|không xong|sao nổi|gì nổi|sao hết|hụt hơi|xoay không|muốn điên|phát điên|rối tung|bù đầu|
          thấy vơi|thấy đáy|nào hết|ngụm nước|ăn vội)
        không biết (làm|bắt đầu) (cái nào|từ đâu|gì trước)`,
    },
    exceptions: `
      (@system|thang máy|xe|điện|server|cầu|aptomat|motor|trạm) ~3 quá tải
      quá tải (điện|server|hệ thống|trọng), (cảm biến|báo|chống|còi|đèn|chở) quá tải, (sợ|lo) không kịp, xe ôm
      ôm (máy|lap|con|mình|bụng), đường ~1 ngập, (được|xong) [rất|khá] nhiều việc`,
  },

  'after-hours': {
    certain: `
      tăng ca, ngoài giờ, (làm|cày) thêm (mỗi tối|giờ|tới|đến|@numeral tiếng|buổi tối|@dayOff)
      (@jobVerb|cày|ở lại|ngồi lại|họp|ở @premises) ~5 (tới|đến|tận|quá|qua) [tận|gần|hơn] @night
      (ở lại|ngồi lại|làm tiếp|làm nốt|ôm máy) ~4 (tới|đến) [tận|gần|hơn] @numeral
      ở lại (muộn|trễ|làm $|làm nốt|làm thêm|làm cho|thêm)
      (@night|7 giờ|8 giờ|9 giờ|10 giờ|11 giờ|tám giờ|chín giờ|mười giờ) [#|rưỡi] [@self] mới [được|lết] (về|
        tan|rời|ra khỏi|tắt máy|xong|nghỉ)
      @night ~2 (vẫn|còn) [còn|đang|phải] (=ở|@jobVerb|ngồi|lọ mọ|họp|cày|ôm|trả lời|rep|gọi|nhắn)
      @dayOff ~5 (vẫn|cũng|còn|lại|mà|phải|bị) [phải|bị] (đi làm|làm|lên|họp|cày|mở lap|mở máy|ôm|vào|vô|
        ngồi làm|trả lời|rep|check|chạy|gọi|nhắn|nghe điện|soạn|chấm|xử lý|réo|sửa|=lôi|kêu)
      (làm|cày) [việc] (cả|xuyên|thông|luôn|hết|nguyên) (@dayOff|đêm|trưa|tết|lễ)
      (mất|đi) (toi|tong|luôn|đứt|trắng|nguyên) ~1 @dayOff
      (mang|ôm|đem|vác|xách) [@task|bài|lap|laptop|máy] về [nhà] @jobVerb, (mang|ôm|đem) việc về
      (lố|quá) [cả] giờ (về|làm|tan)
      (hết giờ|hết ca|tan ca|tan làm|ra trực|chấm công) ~6 (=vẫn|vẫn phải|còn phải|còn bị|mới được về|
        chưa được về|còn giao|ở lại|làm tiếp)
      thức (trắng|đêm|khuya|tới|đến|xuyên) ~4 (@jobVerb|@task), bị giữ lại (thêm|tới|đến|làm|họp)
      (ép|bắt|phải) [đi làm|làm] @dayOff`,
    likely: `
      (làm|lại|cũng|toàn|nay|phải) về (trễ|muộn|khuya), (xuyên|thâu) đêm, ngủ lại @premises
      (@night|@dayOff) ~2 (@boss|@client) ~2 (gọi|nhắn|giao|réo|bắt|ping|đòi|gửi)
      (tối về|về nhà|con ngủ) ~3 (làm tiếp|mở lap|mở máy|làm nốt|phải làm|ngồi làm|chấm bài|soạn|lôi)
      (hết ca|tan ca|tan làm|ra trực|giờ tan|hết giờ|lẽ ra|đáng lẽ) ... mới [được] (về|thả|rời|xong|nghỉ)
      bảo vệ ~2 (tắt đèn|đuổi|khóa cửa), (tắt|về) (hết|đèn) ~3 mỗi ~1 mình
      (làm|cày|chạy|ngày nào cũng|mỗi ngày) (12|13|14|15|16|mười hai|mười bốn) tiếng
      ở @premises (tới|đến) (8|9|10|11) giờ, (lại|gác|trực|đứng|chạy) thêm @numeral tiếng
      @khong (có|được|thấy|biết) [nghỉ|nổi] [một|1|cái] (@dayOff|ngày) nào, ^ về (trễ|muộn) (vì|$)
      làm [việc] (khuya|=muộn), ^ (chủ nhật|=cn|ngày nghỉ|ngày lễ) (đi làm|lên @premises)
      (nguyên|cả|hết) [ngày] @dayOff [mình] (ngồi|cày|ôm|làm), (tới|đến) @night mới (được|xong|về)`,
    concepts: {
      offHours: `
        (@night|@dayOff|buổi tối|tối nào|tối về|tối qua|cơm tối|bữa tối|ăn tối|giờ nghỉ|nghỉ trưa|ngày tết|
          giao thừa|giỗ tổ|cả nước nghỉ|nghỉ hè|nghỉ mát|du lịch|ăn cưới|giỗ $|đám giỗ|đám cưới|về quê|
          đi biển|sinh nhật|trên giường|nằm viện|trăng mật|resort|hết giờ làm)
        (con|cả nhà|mọi người) [đã|đi] (ngủ|về hết), đang (đi chơi|ăn cơm|hẹn hò|=tắm|=ngủ|=ốm|=sốt)`,
      activity: `
        (mở|ôm|lôi|vác|bật) (lap|laptop|máy), (ở|ngồi|nán) lại, (gọi|dựng|lôi) dậy
        (ngồi|vẫn|phải|còn|lại|tranh thủ|lọ mọ|cặm cụi) [đi|đang|phải|ngồi] (@jobVerb|trả lời|rep|họp|cày|
          ship|tư vấn|nghe điện|tiếp khách|dẫn khách)
        (lên|vô|vào|ra|ở|tới) @premises, bị (gọi|kêu|réo|lôi) (đi|lên|vô|vào)
        (@boss|@client|@premises|khoa|nhóm) ~2 (gọi|=nhắn|réo|ping|giao|=đòi|=bắt|kêu|tag)
        @jobVerb ~1 (@task|bài|=số|điểm|đơn), (deploy|hotfix|fix bug|restart|huy động|điều động|triệu tập)`,
      scheduledEnd: `
        (tan|hết|ra) (ca|làm|giờ|trực|sở) ~2 (@numeral|rồi|mà), (đáng lẽ|lẽ ra|đáng ra|sắp về|định về)
        @clockTime [là] (tan|nghỉ|hết ca|đóng cửa)`,
      overrun: `
        (tới|đến|tận|gần|hơn) @night, (@night|# giờ|giờ này) [#] (mới|còn|vẫn)
        mới (được về|về tới|về đến|dắt xe|ra khỏi|=rời|được nghỉ|được thả|lết về), (ở lại|giữ lại|nán lại)
        (lố|quá|trễ|thêm) (#|hai|ba|mấy|cả) tiếng`,
      sacrifice: `
        (lỡ|bỏ|trễ|mất|hủy|bể|hụt) [bữa|cả|luôn] (cơm tối|cơm nhà|sinh nhật|hẹn|kèo|đón con|giờ đón)
        không (lương|công|tính công|được tính|tính tiền), con (ngủ mất|đã ngủ|ngủ rồi)`,
    },
    exceptions: `
      (ca đêm|trực đêm|ca tối|ca 3) ... @night
      (nhậu|chơi|karaoke|liên hoan|tiệc|phim|game|kẹt xe|mưa) ... (@night|về trễ|về muộn)
      (@dayOff|@night) ... (theo lịch|đúng lịch|như thường lệ), (=tặng|=tầng) ca
      thức khuya (coi|xem|chơi|cày phim|đọc)
      (tắt|không mở|không đụng|cất) (máy|lap|laptop|thông báo|điện thoại), (đơn|xin|duyệt) nghỉ (phép|ốm)
      ngoài giờ lên lớp`,
  },

  'meeting-overload': {
    certain: `
      @meeting [hành|online|gì mà|gì|với] (@often|nhiều|quá nhiều|=lắm|triền miên|kín|dày đặc|tối ngày|
        quá trời|=nối|=chồng|xong lại|rồi lại|tới họp|lên họp|để bàn về|để chuẩn bị|nhảm|mãi|dài|lâu)
      (@meeting|call) ~4 (cả|nguyên|hết) (ngày|buổi|sáng|chiều|cả)
      (@meeting|call) ~4 (từ sáng|cả tiếng|lê thê|dài dòng|lan man|dằng dặc|vô bổ|vô nghĩa|vô ích|kéo dài|
        lòng vòng|dây dưa|quá dài|dài quá|lâu quá|lố giờ|mất toi|triền miên|liên miên|tốn thời gian|
        mất thời gian|phí thời gian)
      (@meeting|call) ~4 (@lots|2|hai) tiếng
      (@lots|13|14|@dozens) (cuộc|cái|buổi|ca|cữ|lần|tiếng) [ngồi|giấy mời] (@meeting|call)
      @meeting [tới|tận|liền] @lots (cuộc|lần|cái|ca|buổi|trận|cữ)
      (hết|xong|vừa) (@meeting|call) ~4 (lại|tới|đến|rồi|sang) ~1 (@meeting|call)
      (toàn|=chỉ|suốt ngày|kín lịch|cả ngày|ngày nào cũng|ngán|chán|mệt vì|=sợ|^ lại|tối ngày) [là|đi|ngồi|có|
        toàn|lịch|ô] @meeting
      @meeting ... @khong (chốt|quyết|giải quyết|kết luận|ra|đi đến|đi tới) [được] (gì|cái gì|vấn đề|việc gì|
        đâu)
      @meeting ... (mail|email|tin nhắn|zalo|nhắn) ~3 (là đủ|là xong|cũng được|là được)
      @meeting từ # ~3 (tới|đến) #, @meeting $ @meeting, họp họp, họp để ~5 họp
      (@meeting|triệu tập) ~7 (@lots buổi|@numeral cữ|@lots bận), (nghiện|đẻ ra|mê|ghét|thêm) [cuộc] @meeting
      bàn (tới|đi) bàn (lui|lại)`,
    likely: `
      (ngồi|dự|dính|chạy) @lots cuộc, @lots cuộc (liền|liên tiếp|nối), toàn invite
      (lịch|calendar) ~5 (kín đặc|kín mít|không trống|còn khe|tetris)
      (cuộc|buổi) nào cũng (như|kéo|y|lặp|dài|lố), (tuần sau|mai|hôm sau) bàn tiếp`,
    concepts: {
      meeting: `
        (@meeting|tham luận|phát biểu|ngồi nghe đọc|đọc thành tích|hội thảo|tổng kết|chủ trì|thảo luận|
          bàn bạc|brainstorm|đối thoại|trực tuyến|google meet)
        (cuộc|cái|ngồi|buổi) (call|daily|review|sync), (call|meet|zoom) (với|cùng), daily (gì|#)`,
      excess: `
        (liền tù tì|kín mít|kín lịch|lê thê|hết ngày|hết buổi|mất toi|liên miên|triền miên|liên tục|
          ngày nào cũng|sáng nào cũng|tuần nào cũng|quá trưa|lố giờ|kéo tới|kéo đến|kéo dài|kéo từ)
        (@lots|2|hai) tiếng, tiếng rưỡi, từ (@numeral|sáng) ~3 (tới|đến)
        (cả|nguyên|suốt|hết|mất|nửa) (ngày|buổi|sáng|chiều|tuần), @lots (cuộc|cữ)
        (cuộc|lần|buổi) thứ (#|ba|tư|năm), thì @lots (ngày|buổi), @lots buổi ~1 (liền|liên tiếp)
        (tuần|ngày) (#|ba|bốn|năm) (buổi|cuộc|lần|cữ|bận), (tới|đến) gần ~2 giờ`,
      futility: `
        (lòng vòng|vòng vo|lan man|dài dòng|ê mông|ngủ gật|buồn ngủ|ngáp|mọc rễ|vô bổ|vô ích|vô nghĩa|na ná|
          y chang|không liên quan|không dính|không chốt|chưa chốt|không ra|không quyết|đọc lại|nói lại|chỉ để|
          mỗi chuyện|chuyện cũ|hẹn họp|họp tiếp|bàn tiếp|tốn thời gian|mất thời gian|phí cả|lặp lại|bàn lại|
          đâu vào đâu|tắt cam|ngồi cho|không làm được gì|việc chính|giờ đâu)
        (đã có|có sẵn|có hết) trong (mail|email|file|báo cáo|tài liệu), chỉ là đọc, ai cũng (xem|đọc) được`,
    },
    exceptions: `
      hợp (đồng|lý|tác|lệ|nghề|với nghề|với mình|gu|nhau), (phù|tổng|trường|phối|kết|thích|không|tích|tập) hợp
      hộp (thư|cơm|bánh|quà|sữa), (cơm|hồi|đóng) hộp, họp (lớp|mặt|gia đình|chợ)
      @meeting ... (hữu ích|bổ ích|đáng)`,
  },

  interruptions: {
    certain: `
      (gián đoạn|cắt ngang|ngắt quãng|chen ngang|làm =phiền|bị làm phiền|quấy rầy|xé vụn|băm nát|gọi giật)
      (mất|đứt|ngắt|cắt|tụt|gãy) [hết|cả|luôn] (mạch|flow|dòng suy nghĩ|=luồng)
      (@alert|slack|group|teams) ~3 (@often|ting ting|=réo|=nổ|cứ reo|reo cả|kêu cả)
      (bị|cứ|người) ~2 (hỏi|gọi|réo|nhờ|ping|kêu|nhắn) ~1 (@often|@dozens lần)
      (bị|toàn|cứ) ~2 (sai|nhờ|hỏi) vặt
      bị (kéo|lôi|gọi|kêu|réo|bốc) (đi|ra|qua|sang|vào) ~4 (vặt|giữa chừng|lần)
      cứ (@numeral|chốc) (phút|lúc|lát|chút|chốc|tí) [là] (lại|có|bị)
      (chốc chốc|lát lát|chút chút|lâu lâu|hở tí) (lại|là) ~3 (hỏi|gọi|nhờ|kêu|nhắn|qua|sang|khều|có người)
      hết người này ~3 người (kia|khác|nọ), cứ có (người|ai|khách|điện thoại)
      ai ~4 cũng (ghé|nhờ|qua hỏi|hỏi mình|hỏi $)
      đang ~6 (thì|là|lại|mà|cứ) [lại|cứ] (bị|@boss) ~1 (gọi|kéo|kêu|lôi|réo|nhờ|sai|hỏi)
      đang ~6 (thì|là|lại|mà|cứ) [lại|cứ] [có] (có người|@alert|khách vào|khách gọi)
      không (được|có nổi|ngồi|lúc nào|để) ~3 (yên|yên tĩnh) ~1 (phút|làm|để|nổi|được)
      (=ồn|ồn ào|khoan|nói chuyện|@alert|mở nhạc|karaoke|cười nói|buôn chuyện|hú hét) ... ... (không|mất|
        khó) [thể|tài nào|sao] tập trung`,
    likely: `
      (đứt ý|bị khều), cứ ~6 (là|lại) [lại] (bị gọi|bị kêu|bị hỏi|có người)
      vừa ~7 (là|thì|đã|lại) [lại|bị] (@alert|bị gọi|bị kêu|có người)
      hết (người|@honorific|khách) ~6 (tới|đến|lại) (người|@honorific|khách) ~1 (hỏi|nhờ|gọi|kêu|mượn|xin)
      không ~4 (được yên|yên thân|ngồi yên|liền mạch|liền tay)
      cứ (bị|phải) (gọi|kêu|réo|hỏi|tháo găng|chạy ra|bỏ|dừng|ngưng|đứng lên)
      (ra vô|ra vào|vô ra|thò đầu|ló đầu|gõ cửa) ~3 @often, (@premises|phòng|chỗ ngồi) [quá] =ồn
      (toàn|nhiều) việc (vặt|lặt vặt|không tên)
      cứ (ra vô|ra vào|qua|sang|ghé|vô|vào|tới|đứng) ~1 (hỏi|nhờ|mượn), (hỏi|gọi|kêu|xen) ngang`,
    concepts: {
      source: `
        (@alert|=ồn|ồn ào|ồn quá|ồn như|=khoan|=đục|ầm ầm|=ầm ĩ|oang oang|hú hét|la hét|em ơi|hô hố|mở nhạc|
          karaoke|hát suốt|buôn chuyện|buôn dưa|mẹ ơi|tám chuyện|cười nói|nói to|inh ỏi|=còi|ting ting|=reo|
          =réo|gõ cửa|chen vào|xen vào|ùa vào|vỗ vai|khều|ra vào|ra vô|ló đầu|thò đầu|xin dấu|xin chữ ký|
          kêu mình|gọi mình|sai đi|nhờ đi|bắt chuyện|kêu dừng)
        việc (vặt|lặt vặt|linh tinh|không tên|đột xuất)
        (qua|ghé|vào|vô|tới|sang|ra|lại|người|đứa|khách|cứ) (hỏi|nhờ|mượn|xin)
        bị (gọi|kêu|réo|kéo|=lôi|nhờ|hỏi|ping|tag), (nhờ|hỏi) (tí|xíu|chút|cái này)
        (đứng|ngồi) (kế|cạnh|sau) ~2 (hỏi|kể|nói|tám|chỉ)`,
      repetition: `
        @often, (@lots|##|chục|mười) (lần|bận|lượt)
        (cứ bị|cứ phải|cứ có|mà cứ|thì cứ|^ cứ|chốc chốc|lát lát|lát lại|chút lại|lại có|lại phải|lại bị|
          mỗi lần|hễ|cả buổi|cả sáng|cả chiều)
        (#|năm|mười|vài|mấy) phút (một|lại|là)`,
      lostFocus: `
        (không|mất|khó|hết) [thể|sao|tài nào] tập trung, tập trung (không|sao|gì)
        (phân tâm|xao nhãng|bỏ dở|bỏ ngang|giữa chừng|làm dở|dở tay|dở dang|lại từ đầu|mất hứng|loạn cả|
          văng ra|không trọn|lộn dòng|chữ cứ nhảy|quên tới đó)
        (đếm|tính|cộng|dò|đọc đi đọc) lại, phải (ngưng|dừng|bỏ|chạy ra|đứng dậy), (bay|quên) (hết|sạch)
        (quên|không nhớ) ~3 (tới đâu|đến đâu|đang), (nát|vụn|đứt) (cả|hết)
        không (nghĩ|viết|đọc|nghe|làm) [được|nổi|ra] (gì|nổi|chữ nào|được)
        (hoài|mãi|cả buổi|cả sáng) [vẫn|cũng] @khong (xong|vô|vào|nổi)
        (mới|chưa|được) @numeral (dòng|câu|chữ|trang), không (vô|vào) (chữ|đầu)`,
      focusedWork: `
        đang [ngồi|dở|mải|lo] (@jobVerb|giảng|đọc|cộng|chia|canh|debug|nghĩ|tập trung|vào guồng|có hứng|cân|
          dò|đếm|tính|vẽ)
        (vừa|mới) (ngồi xuống|ngồi vào|vào guồng|tập trung|mở file)`,
    },
    exceptions: `
      (mạng|dịch vụ|điện|hệ thống|kết nối|internet|đường truyền|sản xuất|giao thông) ~3 gián đoạn
      gián đoạn (dịch vụ|kết nối|mạng|nguồn), (sợ|ngại|xin lỗi|dám|đừng|mình) ~1 làm phiền
      (tắt|im|không có|cất) ~1 @alert`,
  },

  'unclear-direction': {
    certain: `
      (@brief|kpi|giao việc|kế hoạch|trách nhiệm|task|feedback|vai trò|ticket|=lệnh) ~4 (mơ hồ|mập mờ|mù mờ|
        chung chung|không rõ|chưa rõ|lung tung|chồng chéo|mâu thuẫn|đá nhau|lộn xộn|không cụ thể|mông lung|
        =loạn|=rối|không thống nhất|một dòng|1 dòng|lấp lửng|khó hiểu)
      (@brief|kpi|kế hoạch|mẫu|bản vẽ) ~3 đổi ~1 (@often|lần|nữa|tiếp|như|mỗi)
      (lại|cứ|cũng|liên tục|suốt ngày) [thay] đổi (ý|hướng|kế hoạch|mẫu|@brief)
      đổi (ý|hướng|kế hoạch|@brief) ~1 (@often|lần|như|nữa)
      (xoành xoạch|đổi tới đổi lui|đổi đi đổi lại|bất nhất|đẽo cày|trống đánh xuôi|sáng nắng chiều mưa|đoán ý|
        đoán mò)
      mỗi (người|sếp|bên|ông|nơi|ngày|hôm|lúc|phòng|lần|tuần|ca) ~3 (một|1) (kiểu|ý|phách|hướng|đằng|khác|nẻo|
        lệnh|hình|bản|@brief)
      (một|1) (kiểu|đằng|đường|ý) ... (một nẻo|1 nẻo|kiểu khác|ý khác|một kiểu|1 kiểu)
      (sáng|hôm qua|hôm trước|lúc|hôm|tuần trước) ~1 (@speechVerb|chốt|đòi|ép) ... (chiều|nay|hôm|lúc|giờ|
        trưa|tuần này) ~1 (@speechVerb|đổi|đòi)
      (người|sếp|ông|bên) (này|thì) @speechVerb ... (kia|thì) ~1 @speechVerb
      biết (nghe|theo) (ai|bên nào|cái nào|bản nào)
      (@khong biết|@khong hiểu|@khong rõ|rốt cuộc|tóm lại) ~3 (muốn gì|muốn cái gì|cần gì|ý gì|ai chịu|
        ai phụ trách|ai làm|của ai|ai quyết|ưu tiên|nào đúng|hướng nào|bản nào|phải làm gì)
      (@noOne|@khong) [chịu] (nói|giải thích|phân công|hướng dẫn|ghi) (rõ|cụ thể)
      (@khong có|thiếu|không) (định hướng|brief|spec|mục tiêu|tiêu chí|phạm vi|mô tả)
      (cái|việc|task) (gì|nào) cũng ~1 (gấp|ưu tiên|quan trọng), không hiểu [rõ|nổi] @brief
      [thay] đổi (yêu cầu|brief|spec|scope)`,
    likely: `
      (mơ hồ|mập mờ|mù mờ|chung chung|cứ làm đi), @khong rõ ràng, tự (hiểu|đoán|bơi)
      không biết ~2 (từ đâu|đường nào|đằng nào|mà lần|kiểu nào|theo ai), @noOne (phân công|biết ai|chốt|quyết)
      (@noOne|không) (nói|bảo|chỉ|giao|cho biết) ~6 (làm gì|cái gì|cái nào|chỗ nào|ở đâu|thế nào|sửa gì|
        cho ai|muốn gì|việc gì|ra sao)
      hỏi @numeral người ~1 @numeral (đáp án|kiểu|ý), (lo|làm|phụ trách|chịu) hay ~2 (lo|làm|phụ trách|chịu) $
      (@boss|@occupation) ~1 (bảo|kêu) ~4 $ (@boss|@occupation|@premises) [lại] ~3 (bảo|kêu|bắt)
      (ghi|bảo|dặn|brief|yêu cầu|kêu) ... là [viết|làm|sửa] (sao|thế nào|cỡ nào|kiểu gì) $
      của (mình|ai) hay (của|là|bên|phòng), (bảo|kêu) ~5 $ ~2 lại (bảo|kêu)`,
    concepts: {
      instruction: `
        (@brief|@boss|=bảo|kêu|=dặn|=ghi|=giao|=muốn|=đòi|=chốt|=lệnh|chỉ thị|thông tư|văn bản|bản vẽ|
          kế hoạch|task|ticket|feedback|kpi|=mẫu)`,
      inconsistency: `
        (lại đổi|đổi lại|đổi ý|đổi tiếp|đổi nữa|quay xe|ngược lại|trái ngược|khác hẳn|khác nhau|đá nhau|
          chồng chéo|mâu thuẫn|kiểu khác|ý khác|hướng khác|đập đi)
        (bản|đổi lần|sửa lần) thứ (#|ba|tư|năm|mấy), (đổi|sửa|thay) ~2 @lots lần
        (hai|2|ba|3) (sếp|=bản|kiểu|ý|hướng|phiên bản), (hôm|lúc|khi) thì ~6 [$] (hôm|lúc|khi) thì`,
      vagueness: `
        cứ (linh hoạt|tự nhiên|xem rồi|làm thử|làm đại|triển khai|thế mà|tùy)
        (làm sao|sao) cho (nó|đẹp|sang|hay|hợp lý|ổn|được|khéo|wow)
        (mỗi|vỏn vẹn|có đúng|ghi đúng|chỉ có|chỉ ghi) [@numeral|cái] (câu|dòng|chữ|tiêu đề)
        không [có|ghi|nói|kèm|cho] (mô tả|kích thước|chi tiết|cụ thể|giải thích|gì thêm|ví dụ|số đo|thông số|
          ngân sách|số lượng|thời hạn|quy cách)
        (chưa đã|chưa ưng|thiếu thiếu|gì đó|tự nghĩ|tự biết|tự xử|ậm ừ|linh hoạt|lấp lửng|vòng vo)
        thiếu (đầu bài|đề bài|thông tin), chỉ (nói|ghi|bảo|dặn) [là] làm cho`,
      confusion: `
        (cái gì|là sao|kiểu gì|thế nào|như nào|là gì|cái nào|bản nào|đường nào|bên nào|ai|sao) (trời|đây|giờ|
          ạ|cơ|hả|mới được|mới đúng|bây giờ|cho vừa|thì không)
        (@khong|hết|@noOne) (rõ|hiểu|biết) ~4 (=ai|nào|gì|đâu|sao|hay), @noOne (biết $|rõ|dám chốt)
        (hoang mang|rốt cuộc|tóm lại|=đoán|mò mẫm|ngơ ngác|xoay như|ai mà hiểu|biết đường nào)
        hỏi ~3 (nào|cụ thể|lại|rõ) ~2 thì, (theo|nghe|áp dụng|tin) (ai|cái nào|bên nào|bản nào)
        (ủa|là sao $|nghĩa là gì)`,
    },
    exceptions: `
      (tương lai|cuộc đời|sự nghiệp|nghề nghiệp) ~3 (mơ hồ|mù mờ|không rõ ràng), # chữ ký
      khác nhau (ở|chỗ|thế nào|ra sao)`,
  },

  blocked: {
    certain: `
      (=chờ|=đợi|đang chờ|vẫn chờ|phải chờ|ngồi chờ|đang đợi|vẫn đợi|phải đợi|^ chờ|^ đợi) ~4 (phản hồi|
        @prerequisite|=ký|sếp ký|api|review|bảo trì|thợ sửa)
      (@task|việc|chuyền|đơn|hàng|=lô|cont|công trình) ~3 (=tắc|=kẹt|=treo|bị tắc|bị kẹt|bị treo|ách|đứng im|
        đứng yên|đình trệ|nằm im|nằm chờ|đóng băng|dậm chân|nghẽn|đắp chiếu|đứng hết)
      (bị block|ách tắc|bị ngâm), ngâm (@task|@long)
      (kẹt|tắc|vướng|nghẽn|mắc) [ở|tại] (khâu|bước|thủ tục|pháp lý|giấy|hải quan|bên|chỗ sếp|ở phòng|vì|bug)
      chưa [chịu|được|ai|thấy] (duyệt|phê duyệt|cấp quyền|cấp máy|cấp tài khoản|thông quan|review|approve)
      (@boss|@long|vẫn) ~1 chưa [chịu] ký
      @khong [thể] (làm tiếp|đi tiếp|triển khai|làm gì tiếp|chạy tiếp|thi công|tiếp tục) [được]
      (nên|thì|là) [mình|cũng|@peer] @khong [thể] (@jobVerb|khóa|lên|đổ|bắt đầu|thanh toán|ra) ~3 được
      nên ~2 chưa thể, (hết|thiếu|chưa có|chưa về|chưa giao) (@supplies|quyền|mặt bằng|tài khoản)
      @prerequisite ~2 @khong (về|tới|đến|gửi|giao)
      (@system|server) ~4 (sập|=hư|=hỏng|=lỗi|=treo|=đơ|=rớt|=chết|=đứng|=cúp|bảo trì) ... (không @jobVerb|
        không vào|bó tay|đứng chờ)
      (cả|anh em|thợ|đành|phải) ~2 ngồi (không|chờ|chơi|ngó|đợi), không có (gì|hàng|đồ|việc) (để|mà) @jobVerb
      (mất|cúp|rớt) (điện|mạng) ... (không @jobVerb|ngồi|đứng)`,
    likely: `
      (bế tắc|hết cách), (=chờ|=đợi) ~3 (mãi|hoài|cả tuần), (chờ|đợi) (mãi|hoài|mòn mỏi|dài cổ)
      (vẫn|còn) [đang|phải] (chờ|đợi) (bên|phòng|@role), (mò|tìm|debug|fix) ~3 (@long|vẫn) ~1 @khong ra
      chưa ~5 (nên|thì) ~2 (@khong|sao|lấy gì|lấy đâu) ~4 được
      (nằm im|nằm đó|nằm chờ|nằm trên|đắp chiếu|=ngâm) ~3 (@numeral tuần|@numeral ngày|cả tuần|bàn sếp)
      @khong (trả|giao|gửi|cấp|ký|duyệt|về|có) ~4 $ ~3 không ~2 được, không nhúc nhích $`,
    concepts: {
      standstill: `
        nằm (im|đó|chờ|bờ|bãi|cảng|yên|xưởng|kho|trên sở|cửa khẩu)
        đứng (hình|im|yên|chơi|ngó|nhìn|chuyền|chờ)
        ngồi (không|ngó|chơi|chờ|đợi|ôm|nhìn|ngáp|đuổi ruồi|đếm ruồi|uống trà|lướt)
        (đắp chiếu|để đó|bỏ đó|chơi không|bó tay|chịu chết|=ngâm|=kẹt|=tắc|=treo|vướng|=hoãn|=ngưng|=dừng|
          tạm dừng|tạm ngưng|gác lại|dậm chân|thì chịu|nên nghỉ)
        @khong [thể] (@jobVerb|đổ|khóa|lên|vào|đăng|lấy|triển khai|thanh toán|bốc|mở|ra|cấp|bắt đầu|giao dịch|
          truy cập|hạch toán|quẹt|may|in|ký|đóng|bán) ~3 được
        (có|biết|không) làm (được gì|gì được), =khỏi (@jobVerb|mở), đành (để|chịu|gác|ngưng|dừng|về|nghỉ)`,
      dependency: `
        (=chờ|=đợi|=hóng), (chờ|đợi) (giấy|bên|sếp|khách|hàng|mãi|hoài)
        chưa [thấy|chịu|ai|được] (trả lời|phản hồi|rep|gửi|ký|về|tới|đến|giao|chốt|cấp|ra|bàn giao|đưa|chuyển|
          xuống|qua|sửa|mở|xác nhận|duyệt|trả|nhả)
        (@noOne ký|đi công tác|đi vắng|im re|im ru|không rep|seen|không trả lời|hẹn mai)
        (nhắc|hối|giục|xin) ~2 (@lots lần|mãi|hoài), (thiếu|hết) (@prerequisite|giấy|mực|=chỉ|thuốc)
        báo (hết|thiếu|trễ|chậm|hoãn), không có (hàng|điện|quyền|data|dữ liệu|@prerequisite)
        (đang|còn) (trình|xem xét), giữ (chìa|con dấu|token)
        chưa có (@prerequisite|@task|hàng|ai|api|data|$)`,
      outage: `
        @system ~3 (sập|=hư|=hỏng|lỗi|treo|=đơ|đứt|=rớt|=chết|=cháy|=gãy|=kẹt|=lag|bảo trì|trục trặc|
          quay vòng|xoay vòng|bị khóa|hết hạn|down|bị hư|bị lỗi|bị hỏng)
        (mất|cúp|rớt|đứt|cắt) (điện|mạng|nước|cáp|sóng), (hư|hỏng|sập|lỗi) (máy|hệ thống|mạng|server|phần mềm)
        =mưa (cả|suốt|to|lớn|dầm|hoài), (core|erp|sap|misa|crm|cổng thuế|his) ~1 (=treo|sập|=lỗi|=đơ)
        (quay|xoay) vòng vòng`,
      provider: `
        (hải quan|=cảng|=hãng|nhà cung cấp|ncc|ngân hàng|pháp chế|=sở|bảo hiểm|bên kia|phòng ban|đối tác|
          chủ đầu tư|tư vấn giám sát|bảo trì|hội sở|@prerequisite)
        bên (it|kho|thuế|cắt|mua hàng|thiết kế|khách|backend|vận chuyển)`,
      duration: '@long, (vẫn|tới giờ|đến giờ|từ hôm|từ tháng)',
    },
    exceptions: `
      (kẹt|tắc) (xe|đường|mũi|cống|thang|giấy), (mong|trông) (chờ|đợi), =treo (lên|tường|bảng|ở)
      (làm|gửi|đưa|giao|trình|nộp|để|mua) ~2 =cho, (bị|dành|chuẩn bị) =cho
      (chờ|đợi) (tạnh|xe buýt|cơm|con|đèn đỏ|thang máy|lương|tết), (đòi|thu) (được|xong) ~4 (treo|kẹt)`,
  },
};
