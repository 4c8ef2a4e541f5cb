import type { FamilyKeywords } from '../keywordMap';

export const WORKLOAD: FamilyKeywords<'workload'> = {
  'deadline-pressure': {
    certain: `
      (chạy|sát|trễ|dí|cháy|lụt|ngập|miss|lỡ|bể|cận|đuổi|áp lực|stress|vỡ|chậm|rượt|ép|cày|đua|quá|sợ|lo|né|
        @lots|không kịp) ~1 deadline
      deadline ~3 (dí|sát|gấp|dồn|đè|cận|tới nơi|đến nơi|ập|rượt|réo|chồng|kề|ngập|đuổi|treo|căng|mai|sắp tới|
        tới gần|đến gần|bủa vây|tối nay|chiều nay)
      (sát|trễ|cận|quá|lố|sắp tới|sắp đến|gần tới|gần đến) hạn
      (sát|cận) (ngày|giờ) (nộp|giao|bàn giao|release|thi|xuất|chốt|khai trương|nghiệm thu)
      (chạy|ép|trễ|chậm|đuổi|áp lực|dí|thúc|cháy|giục|hối|vỡ|không kịp) tiến độ
      (mai|nay) [là] (hết hạn|hạn chót|hạn nộp|hạn cuối|tới hạn|đến hạn|deadline)
      vắt chân lên cổ, nước (đến|tới) (chân|cổ), chạy đua với (thời gian|đồng hồ), chạy nước rút
      (sao|làm sao) [mà|cho] kịp, (lo|sợ|chắc|e là|kiểu này) [là] không kịp, (không biết|liệu) [có] kịp
      (đẩy|dời|kéo|rút|đôn) ~3 (lên sớm|sớm hơn|lên trước|sớm #)
      rút ngắn (thời hạn|tiến độ|timeline)
      (hạn|deadline|phải nộp|phải giao|phải xong|phải gửi|phải bàn giao|mai nộp|mai demo|mai giao|
        mai bàn giao|mai nghiệm thu) ... (chưa xong|mới được|mới xong|mới làm|chưa đâu|chưa làm|chưa viết|
        chưa đụng|chưa động|không kịp|toang|cuống|vẫn chưa|còn nguyên|còn cả|lửa đốt|lo quá|ngổn ngang|mà giờ|
        mà còn)
      còn [đúng|có|mỗi|chưa đầy] (#|một|hai|ba|vài|mấy) (ngày|hôm|tiếng|tuần|giờ|phút) ... (hạn|chưa xong|
        không kịp|mới được|mới xong|phải nộp|phải giao|chưa đâu|cuống|ngổn ngang|mà chưa|mà còn|vẫn chưa)
      (cuống cuồng|hộc tốc|cắm đầu|gấp rút|vội|chạy|cày|làm) ~4 cho kịp
      (nộp|gửi) ~3 (sát nút|sát giờ|phút chót), vắt giò lên cổ, (tới|đến|dí|sát) (đít|mông) rồi
      rút (thời gian|hạn|tiến độ|deadline) từ`,
    likely: `
      (bị|@boss|@client) [cứ] (=dí|=hối|giục|=thúc), bị dí
      (đòi|cần|bắt|phải) ~3 (=gấp|ngay trong ngày|trong hôm nay|trong tối nay)
      (đơn|việc|hàng|task) gấp, (gấp|gấp gáp) @much, không kịp (nộp|giao|hạn|xong|bàn giao), chưa đâu vào đâu
      (trễ|chậm) (#|hai|ba|mấy) (ngày|hôm|tuần) (so với|rồi)
      phạt (trễ|chậm|tiến độ)
      (kịp|nộp|gửi|xong) ~2 (phút chót|phút cuối|phút 89|phút 90|trong gang tấc)
      đếm ngược, (dự án|task|việc|đơn) ~3 (cũng|rất|khá|toàn) gấp
      (estimate|timeline|thời gian làm) (quá|rất) (ngắn|sát|gấp|ít)
      ^ [có|chỉ|cho] (#|một|hai|ba) (ngày|tiếng|đêm) [để|mà|phải] (viết|làm|dựng|dịch|vẽ|may|soạn) ##
      (@boss|@client) đòi ~2 (tối nay|chiều nay|sáng mai|trong ngày|ngay trong)
      trễ (#|hai|ba|mấy) [cái] @task, (gì|nào) cũng (tới|đến) hạn, (lịch|ngày|hạn) ~2 bị (đẩy|dời|kéo|đôn) lên
      (timeline|thời gian|tiến độ|thời hạn) bị (cắt|rút|ép|bóp)
      (bằng giá nào|bằng mọi giá|kiểu gì|sống chết) [cũng] phải (giao|nộp|xong|gửi)`,
    concepts: {
      dueDate: `
        (=hạn|hạn chót|hạn nộp|hạn cuối|đến hạn|tới hạn|hết hạn|thời hạn|tiến độ|cuối tháng|cuối quý|
          ngày chốt|giờ chốt|giờ cắt|giờ xe chạy|ngày xuất)
        (mai|mốt|nay|thứ #|thứ hai|thứ ba|thứ tư|thứ năm|thứ sáu|thứ bảy|t2|t3|t4|t5|t6|t7|tuần sau|tuần tới|
          cuối tuần|# giờ|ngày #|sắp) ~2 (nộp|giao|bàn giao|demo|pitch|đóng thầu|mở thầu|nghiệm thu|
          khai trương|khai mạc|lên cont|đóng cont|xuất|thanh tra|kiểm tra|kiểm toán|chốt|khóa|lên sóng|
          lên bài|lên trang|release|=in|thuyết trình|=trình|=bay|lấy|gửi|thao giảng|ra tòa|go live|đổ bê tông|
          tàu chạy|đoàn về|đoàn xuống|nhận nhà|cưới|đóng cổng|báo cáo)
        còn [đúng|có|mỗi|chưa đầy|hơn] (#|một|hai|ba|bốn|năm|vài|mấy|nửa) (ngày|hôm|tiếng|tuần|giờ|phút|bữa|
          đêm)
        (#|một|hai|ba|vài|nửa) (ngày|hôm|tiếng|giờ|phút|bữa) nữa
        (phải|đòi|cần|hẹn|bắt|hứa) ~2 (nộp|giao|xong|gửi|bàn giao|trả|lấy|có bài|có hàng)
        (trước|trong|hết) (# giờ|trưa|chiều nay|tối nay|hôm nay|ngày mai|sáng mai|đêm nay|tuần này|ngày #|
          thứ #|tết)
        (mốc|lịch) (tiến độ|giao|bàn giao), (cuối tháng|cuối tuần|tuần sau|tháng sau) [này] là
        trước (#|ngày #) $, không (lùi|dời|hoãn|gia hạn) [thêm] được
        # giờ [#] [đêm|tối|chiều|sáng|trưa] ~1 (đóng|khóa|chạy|cắt|lên khuôn)
        (kiểm toán|thanh tra|đoàn|khách|tàu|xe|bão|cont) ~2 (sắp vô|sắp tới|sắp về|mai tới|mai về|mai vô|
          chạy #|thứ #)
        (đáng lẽ|lẽ ra) [phải] (nộp|giao|gửi|xong), hẹn ~1 giờ (lấy|giao|nhận|tới)
        (hai|ba|bốn|năm|sáu|bảy|tám|chín|mười|#) giờ [sáng|chiều|tối|trưa] [mai|nay] [phải|là] (trình|trả bài|
          trả|nộp|giao|gửi|diễn)
        (mai|mốt) [là] (diễn|xe tới|xe lấy|thi|mở bán|lên hàng)
        # giờ ~3 (tới|đến|lấy|chạy) mà`,
      unfinished: `
        mới ~2 (được|xong) (nửa|một nửa|#|một phần|có|phân nửa|một|hai|ba|vài|mỗi|cái)
        (chưa xong|còn nguyên|ngổn ngang|trắng trơn|trắng tinh|chữ nào|giờ mới|dở dang|còn thiếu|còn cả|
          còn một đống|còn hơn|còn tới|chưa tới đâu|còn lỗi|vẫn lỗi)
        chưa ~1 (làm|viết|đụng|động|soạn|bắt đầu|ráp|in|dựng|khớp|chạy|test|khô|ra|đủ|được nửa|có gì|sơn|lên|
          mở)
        (vẫn|còn|mà) ~4 chưa, còn ## ~2 (nữa|chưa|$), (thiếu|còn) (#|hai|ba|mấy) ~2 (nữa|$)
        (vẫn|mới) [còn|chỉ] (là|có) ~3 (gạch đầu dòng|dàn ý|cái khung|tiêu đề|trang bìa|bản nháp)
        còn (một|1|cả) (nùi|mớ|đống|núi|rổ|xấp), chưa ~1 xong, (rã tung|tanh bành|vẫn đang ngồi)
        mới có (cái|mỗi|được), còn nằm (dưới|trên|ngoài|nguyên), (còn chậm|còn trễ|test đỏ|còn bug|đầy bug)`,
      haste: `
        (=gấp|=vội|giục|=hối|=dí|=thúc|gấp rút|hỏa tốc|cuống cuồng|cuống lên|nháo nhào|cắm đầu|cắm mặt|
          hộc tốc|tức tốc|ba chân bốn cẳng|hết tốc lực|hết công suất|tăng tốc|chạy đua|chạy sấp mặt|chạy muốn|
          chạy hụt hơi|chạy xịt khói|cho kịp|không kịp|kịp không|sát nút|sát giờ|từng phút)
        (chạy|làm|gõ|may|cày) như (ma|điên|giặc|chó|vịt|bay|máy)
        (liếc|nhìn|canh|ngó) đồng hồ
        (xất bất xang bang|chạy tóe khói|chạy vắt|chạy hộc|chạy sml|trễ ngày nào|trễ là)
        (muốn gãy tay|muốn khùng|bốc khói|cháy phím), (ngó|nhìn|canh) (ra cổng|ra cửa|giờ)
        vừa ~2 vừa (run|ngó|canh|khóc), không biết (làm|xoay|tính) sao`,
      movedEarlier: `
        (kéo|đẩy|dời|đôn|rút) (ngày|lịch|hạn|giờ) ~3 (lên|xuống|còn)
        (đòi|bắt|muốn|báo|yêu cầu|đổi|xin) ~4 sớm (#|hơn|một|hai|ba|nửa|cả)
        rút (còn|xuống)`,
    },
    exceptions: `
      (deadline|hạn) ~3 (được dời|được lùi|được gia hạn|lùi lại|lùi|còn xa|còn lâu|giãn|dời sang)
      (deadline|hạn) ... (thong thả|thoải mái|dư dả|từ từ|dễ thở|không vội)
      (hàng|thuốc|sữa|thẻ|bằng|nợ|hộ chiếu|đồ) ~2 (quá hạn|cận hạn|hết hạn)
      gấp (đôi|ba|rưỡi|# lần|mấy|quần|đồ), (hợp đồng|hđ) ~2 hết hạn, (giới|hạn) (hạn|chế)
      cho kịp (xe|chuyến|giờ)
      (xong|nộp|giao|gửi) ~3 (trước|đúng|sớm) (hạn|deadline|tiến độ)`,
  },

  overload: {
    certain: `
      quá tải
      (quá|rất|lắm|bao) nhiều (việc|công việc|task|đầu việc|đơn|dự án)
      nhiều việc (@much|đến|tới)
      (ngập|chìm|bơi|chết chìm|ngụp lặn|vùi đầu|lụt) [đầu] [trong|vào|với] [đống|mớ|núi] (việc|công việc|task|
        đơn|giấy tờ|@task)
      (núi|đống|=tá|mớ|=rổ|đủ thứ|trăm thứ|=tỷ) (việc|công việc|task)
      (việc|@task|đơn|ticket|giấy tờ|bệnh nhân|bài chấm) ~3 (ngập|chất đống|chất chồng|chồng chất|như núi|
        như lũ|dồn dập|dồn ứ|dồn lại|dồn về|dồn hết|đổ dồn|ùn ùn|tới tấp|ngập đầu|=đè|nhiều quá|quá nhiều|
        nhiều kinh|nhiều vãi|quá trời|lút đầu|chất cao|nổ liên tục)
      không xuể, làm (hoài|mãi|cả ngày) [vẫn|cũng|mà] không hết
      làm không (hết việc|kịp thở|ngơi tay|ngớt tay), ba đầu sáu tay, đầu tắt mặt tối
      (tối mắt tối mũi|tối tăm mặt mũi|tối mặt tối mày|bù đầu|ngập đầu|ngập mặt|trăm công nghìn việc|ôm đồm|
        phân thân)
      bận (tối mắt|tối mặt|sấp mặt|điên|muốn xỉu|không kịp)
      (một|1|mỗi|có) mình [mình|phải] (ôm|gánh|cân|lo|xoay|kham|cáng đáng|chạy|trông|coi|làm hết|bao|
        phụ trách|đứng #|đứng hai|trực #|trực cả|làm việc của)
      (gánh|ôm|=kiêm|=cân|=cõng) [thêm|luôn|hết|cả] [cả] (việc|phần|team|ca của|lớp|# việc|# dự án|# lớp)
      việc của (#|hai|ba|bốn|cả) (người|phòng|team), kiêm nhiệm
      thiếu (người|nhân sự|nhân lực|nhân viên|thợ|giáo viên|điều dưỡng)
      (dồn|nhồi|=dí|chất|=quăng|nhét) [thêm|hết] (việc|task)
      chưa xong ~4 (đã|lại) ~2 (thêm|việc khác|tới|giao), (kham|gánh|ôm) không (nổi|hết)
      không (kham|gánh) nổi
      (khối lượng|lượng) (công việc|việc) ~2 (nhiều|lớn|nặng|khủng|tăng|quá)
      (việc|công việc) [thì|rất|khá|hơi] nhiều
      (kham|gánh|ôm|làm) (gì|sao|sao mà|sao cho) (nổi|xuể|hết)
      (một|1) người (làm|gánh|ôm|kiêm) ~3 (#|hai|ba|nhiều|mấy)
      (mọc thêm|có mười|có ba|có tám|có 10) (tay|đầu), (chỉ có|có mỗi|có) (hai|2) [cái|bàn] tay
      workload ~1 (nặng|nhiều|cao|lớn), việc của (nhiều|mấy) người, việc làm không hết
      bận (quá trời|kinh khủng|ngập|túi bụi|rộn quá|không thở)`,
    likely: `
      @khong (kịp|có thời gian|có giờ) [để|mà] (ăn|thở|uống|đi vệ sinh|ngồi|nghỉ)
      quá sức, vừa ~4 vừa ~4 vừa, (lại|còn|bị) ~1 giao thêm, cùng (lúc|một lúc) @lots
      @lots (dự án|việc|task|đầu việc) (cùng|một) lúc, (chạy|làm|trở tay) không kịp, không ngóc đầu
      sao cho (xuể|hết)
      (dồn|đổ|nhét) [hết] (cho|vào tay|lên đầu|lên vai|qua) @self
      không đủ (giờ|tay|người)
      (pha|gói|giao|khám|nấu|chấm|xử lý|nhập|bưng|đóng|rửa|nghe máy|trả lời) không (kịp $|kịp thở|kịp tay|
        hết nổi)
      (giao|làm|chấm|dọn|khám) (kiểu gì|sao|chừng nào|bao giờ) (cho|mới) hết
      (đóng|xong|gạch) (1|một) ~2 (mọc|đẻ|lòi|thêm) [ra|thêm] (#|hai|ba)
      việc của ~2 thành việc của @self, không [còn] thấy mặt bàn, (list|việc|danh sách việc) dài (hơn|như)
      ## (mail|email|tin nhắn|ticket|tin) chưa (đọc|trả lời|rep|xử lý)
      (làm|ôm|gánh|nhận) (luôn|cả|thêm) phần [của] (@name|@peer|chị|anh|người|bạn)
      không hết việc, thiếu (#|hai|ba|một|mấy) (người|bạn|@occupation)
      (mọi thứ|mọi việc|tất cả|việc) [đều|cứ] (dồn|đổ) [hết] (lên|vào|về|cho)
      việc cứ (thêm|tới|đến|tăng|đẻ|về), việc [ở] đâu [mà|ra] (lắm|nhiều)
      (về|tới|đến|vô) nhanh hơn (tay|sức|mình)
      (tuyến|đơn|lượng khách|sĩ số|bệnh nhân|việc) tăng gấp (đôi|ba) (vì|mà|trong khi)`,
    concepts: {
      volume: `
        ## [nghìn|ngàn|cái|bộ] (@unit|@task|ticket|task|người|hộ|tấn|khối|con|căn|cuốc|toa|trang|tin|phần|mâm|
          em|cuốn|việc)
        (#|mấy|vài|cả|hơn|gần|hai|ba|bốn|năm|sáu|bảy|tám|chín) (nghìn|ngàn|trăm|chục) (@unit|@task|người|việc|
          thứ)
        @lots (dự án|lớp|tiệc|đầu việc|công trình|tuyến|việc|task|máy|khu|tầng|vai|môn|brand|job|ca sinh|
          ca mổ)
        (đông nghẹt|đông kín|đông quá|đông như|chật kín|kín bàn|kín giường|nằm ghép|xếp hàng dài|ra tới cửa|
          ra tận|cao điểm|vào mùa|nổ đơn|bão đơn|full bàn|full phòng)
        (=ùn|=ứ|=tồn|=ngập|chất đống|chất cao|chất đầy|đơn dồn|một đống|cả đống|một núi|cả núi|cả xấp|
          cả chồng|dài dằng dặc|dài như sớ)
        (hàng dài|tới cổng)
        (ngồi|đứng|chật) kín (tiệm|quán|sảnh|phòng|hành lang)
        # ~2 (đang chờ|chờ sẵn|xếp hàng|chờ uốn|chờ sửa|chờ khám)`,
      understaffing: `
        (#|hai|ba|bốn|một|mấy|nửa) (người|bạn|chị|đứa|cô|anh|thợ|ông|tổ|phòng) ~1 (nghỉ|ốm|xin nghỉ|off|bỏ)
        nghỉ (mất|hết|liền) (#|hai|ba|bốn|một|$)
        (nghỉ ngang|nghỉ sinh|nghỉ đẻ|nghỉ thai sản|chưa tuyển|không tuyển|không ai thay|không ai phụ|
          không người phụ|không có người)
        (một|1|mỗi|có) mình
        (có|chỉ|mỗi|còn) (1|2|3|một|hai|ba) (đứa|người|cô|nhân viên|mạng|chị em|anh em|@occupation)
        (^|nay|có|chỉ) (một|1|2|hai) @occupation $
        (1|2|3|một|hai|ba) (@occupation|người|đứa|cô) (mà|lo|cân|cho) #`,
      extraWork: `
        (thêm|kiêm|nhét|nhồi|ấn|giao|=quăng|dúi) ~1 (việc|@unit|@task|#|mảng|phần|tuyến)
        (nhét|giao|nhận|gánh|ôm|dồn|đẩy|kiêm|cõng|đè) (thêm|luôn|hết|cả|sang|qua)
        (gánh|=ôm|=kiêm|=dồn|=cân)
        (cùng lúc|một lúc|gấp đôi|gấp ba|gấp rưỡi|chưa kể|đã vậy còn|lại còn)
        (phần|việc|tuyến|lớp|ca) của (họ|người khác|nó|chị ấy|cả)
        vừa ~4 vừa`,
      strain: `
        (bỏ|nhịn|quên) (bữa|ăn|cơm|tiểu|trưa)
        (quay cuồng|luôn tay|sấp mặt|ngộp|=đuối|bở hơi tai|chong chóng|như dế|tất bật|không hết|không nổi|
          không kịp|không ngơi|không ngớt|không xong|sao nổi|gì nổi|sao hết|hụt hơi|ná thở|tắt thở|ngạt thở|
          xoay không|chịu không thấu|muốn điên|phát điên|tẩu hỏa|rối tung|bù đầu|chưa được ngồi|chưa được ăn|
          chưa hột cơm|ăn vội|ăn đứng)
        không biết (làm|bắt đầu) (cái nào|từ đâu|gì trước), như con thoi
        (định mức|bình thường|mọi khi|quy định|tối đa) (có|chỉ|là) #`,
    },
    exceptions: `
      (@system|thang máy|xe|điện|server|cầu|aptomat|motor|trạm) ~3 quá tải
      quá tải (điện|server|hệ thống|trọng), (cảm biến|báo|chống|rơ le|còi|đèn|chở) quá tải, (sợ|lo) không kịp
      (nói|kể) chuyện công việc`,
  },

  'after-hours': {
    certain: `
      tăng ca, (làm|việc|trực|họp|nhắn|gọi|dạy) ~2 ngoài giờ, ngoài giờ (làm|hành chính)
      (làm|cày) thêm (giờ|tới|đến|# tiếng|buổi tối|cuối tuần)
      (làm|cày|ở lại|ngồi lại|họp|fix|code|soạn|chấm|sửa|deploy|kiểm kê|ở công ty|ở cty|ở văn phòng|
        chạy deadline) ~5 (tới|đến|tận|quá|qua) [tận|gần|hơn] @night
      ở lại ~4 (tới|đến) [tận|gần|hơn] #, ở lại (muộn|trễ|làm thêm|làm nốt|thêm #|làm cho)
      (@night|7 giờ|8 giờ|9 giờ|10 giờ|11 giờ) [#] mới (về|tan|rời|được về|ra khỏi|xong việc|tắt máy|xong|
        lết về|đóng máy|được nghỉ)
      @night ~2 (vẫn|còn) [còn|đang|phải] (ở công ty|ở cty|ở văn phòng|ngồi|làm|họp|cày|sửa|ôm máy|ôm lap|
        trả lời|rep|gọi|nhắn|check)
      @dayOff ~5 (vẫn|cũng|còn|lại|mà) [phải|bị] (đi làm|làm|lên|họp|cày|mở lap|mở máy|ôm|vào|ngồi làm|
        trả lời|check|chạy|gọi|nhắn|nghe điện|soạn|chấm|xử lý|réo|sửa)
      @dayOff ~1 (phải|bị) (đi làm|lên|gọi|kêu|lôi|réo|vào|làm|bắt)
      (làm|cày) [việc] (cả|xuyên|luôn|hết|nguyên) (@dayOff|đêm|trưa|tết|lễ)
      mất (toi|luôn|đứt|trắng|cả|nguyên) ~1 @dayOff
      (mang|ôm|đem|vác|xách) (việc|@task|bài|lap|laptop) về [nhà] (làm|chấm|$)
      (mang|ôm|đem) việc về, (lố|quá) [cả] giờ (về|làm|tan)
      (hết giờ|hết ca|tan ca|tan làm) ~4 (vẫn phải|còn phải|còn bị|vẫn ngồi|mới được về|vẫn chưa được về|
        bị giữ|còn giao|phải ở lại|vẫn ở lại)
      thức (trắng|đêm|khuya|tới|đến|xuyên) ~4 (làm|chạy|sửa|soạn|chấm|fix|viết|@task)
      (bị|phải) (huy động|điều động|triệu tập|kêu|gọi) ~1 (đi làm|vô làm|vào làm|lên làm) ~3 (@dayOff|cả)
      bị giữ [lại] thêm`,
    likely: `
      về (trễ|muộn|khuya), (xuyên|thâu) đêm
      (@night|@dayOff) ~2 (@boss|@client) ~2 (gọi|nhắn|giao|réo|bắt|ping|đòi|gửi)
      (@boss|@client) ~4 lúc @night, con ngủ ~3 (mở|lôi|ngồi|làm)
      (tối về|về nhà|ăn tối xong|đang ăn tối|đang ăn cơm tối) ~3 (làm tiếp|mở lap|mở máy|làm nốt|phải làm|
        chấm bài|soạn)
      ngoài giờ, ngủ lại (văn phòng|công ty|cty|xưởng|công trình), bị giữ lại
      (hết ca|tan ca|tan làm|ra trực|giờ tan|hết giờ|lẽ ra|đáng lẽ) ... (mới được|mới về|mới rời|mới xong|
        mới đón|vẫn còn ngồi)
      thức trắng, bảo vệ ~2 (tắt đèn|đuổi|khóa cửa|lên nhắc), (về|ra về|rời) (cuối cùng|sau cùng)
      nhà thành (văn phòng|công ty)
      (làm|cày|chạy) (12|13|14|15|16|mười hai|mười bốn) (tiếng|giờ) (một|mỗi|liền|$)
      làm (thông|xuyên) (trưa|ca|tối)
      (nguyên|cả|hết|trọn) [ngày] @dayOff [mình] (ngồi|cày|ôm|làm|sửa)
      (ngày nào cũng|thực tế|toàn làm|mỗi ngày) (11|12|13|14|15) [#] tiếng
      làm luôn ca (tối|đêm|sau|chiều)
      ở (cty|công ty|văn phòng|xưởng|trường) (tới|đến) (8|9|10|11) giờ
      (ra trực|hết ca|tan ca) ~7 vẫn còn ở
      (ôm|vác|mở) (lap|laptop) (ở|ra|trong|trên) (khách sạn|biển|resort|xe|quán nhậu|bệnh viện)
      (giữ|bắt|ở) lại thêm (#|hai|ba|bốn|mấy) tiếng
      (trăng mật|nghỉ đẻ|nằm viện|ở cữ|chịu tang) ~1 (vẫn|còn|cũng) [phải] (ôm|làm|mở|trả lời|họp|sửa)
      (ngủ|ở) lại vp
      (tới|đến) @night ở (vp|cty|công ty|văn phòng|xưởng|studio)
      phải (gác|trực|làm|đứng|chạy|lái) thêm (tới|đến|#|ca)
      (đi chơi|đi du lịch|về quê|đi ăn|nghỉ) (vẫn|cũng|còn) phải (rep|trả lời|nghe|check|mở|họp|làm)
      (tối|đêm) ~1 ăn ~2 (tại|ở) (bàn làm việc|cty|công ty|văn phòng)
      (vô|vào|đi) [$] @night [mới] (=ra|về)
      (làm|trực|đứng) (2|hai) ca (liền|liên tiếp|liên tục)
      (đáng lẽ|lẽ ra|đáng ra) ~2 được nghỉ
      (tám|chín|mười|mười một) giờ [rưỡi] mới (về|tan|được về)`,
    concepts: {
      offHours: `
        @night, @dayOff
        (buổi tối|tối nào|tối về|tối qua|đêm qua|cơm tối|bữa tối|ăn tối|giờ nghỉ|nghỉ trưa|ngày tết|nghỉ tết|
          nghỉ hè|nghỉ mát|đi du lịch|ăn cưới|ăn giỗ|đám giỗ|đám cưới|về quê|đi biển|sinh nhật con|
          trên giường|lên giường|đang ngủ|nằm viện|đang ốm|đang sốt|hết giờ làm|sau giờ làm|về nhà rồi|
          về tới nhà|về đến nhà)
        (con|cả nhà|vợ con|mọi người) [đã|đi] (ngủ|về hết), (ru|cho|dỗ) con ngủ
        (ăn|đi|dự) (sinh nhật|tiệc|tất niên|thôi nôi), đang (đi chơi|xem phim|coi phim|ăn cơm|hẹn hò|tắm)`,
      activity: `
        (mở|ôm|lôi|vác|bật) (lap|laptop|máy), (ở lại|ngồi lại|nán lại|còn mỗi mình), (gọi|dựng|lôi) dậy
        (ngồi|vẫn|phải|còn|vừa|lại|tranh thủ|lọ mọ|cặm cụi|hì hục) [đi|đang|phải|ngồi] (làm|fix|sửa|chấm|soạn|
          trả lời|rep|họp|deploy|code|gõ|nhập|viết|check|giao|ship|kiểm|dọn|tư vấn|chốt|đối chiếu|dựng|vẽ|
          dịch|nghe điện|xử lý|tiếp khách|dẫn khách|chạy xuống|chạy lên|chạy vô|chạy vào)
        (lên|vô|vào|ra|ở|tới) (công ty|cty|trường|xưởng|kho|văn phòng|cơ quan|công trình|viện|khoa|tiệm)
        (@boss|@client|công ty|cty|khoa|nhóm) ~2 (gọi|nhắn|réo|ping|giao|đòi|hỏi|bắt|kêu|tag)
        (làm|sửa|soạn|viết|chấm|nhập|gửi|duyệt|check) ~1 (@task|bài|số|điểm|đơn)
        (deploy|hotfix|fix bug), (huy động|điều động|triệu tập)
        (điện thoại công việc|tin nhắn công việc|xếp lịch|mail công việc)
        (lên|ở) vp, bị (gọi|kêu|réo) (đi|lên|vô|vào|dậy)`,
      scheduledEnd: `
        (tan|hết|ra|xong) (học|ca|làm|giờ|trực|sở|tầm) ~2 (#|ba|bốn|năm|sáu|hai|rồi|mà)
        (đáng lẽ|lẽ ra|đáng ra|đúng ra|tưởng được về|chuẩn bị về|sắp về|định về|xách túi|xách cặp|
          dắt xe ra rồi|sát giờ về|gần giờ về|đóng cửa lúc)
        # giờ [#] [là] (tan|nghỉ|hết ca|đóng cửa|hết giờ), ca ~2 (tới|đến) #`,
      overrun: `
        (tới|đến|tận|gần|hơn) @night, (@night|# giờ|giờ này) [#] (mới|còn|vẫn)
        mới (được về|về tới|về đến|dắt xe|ra khỏi|=rời|được nghỉ|được thả|lết về)
        (ở lại|giữ lại|bắt ở|nán lại), (lố|quá|trễ|thêm) (#|hai|ba|mấy|cả) tiếng, xong về (còn|lại)`,
      sacrifice: `
        (lỡ|bỏ|trễ|mất|hủy|bể|hụt) [bữa|cả|luôn] (cơm tối|cơm nhà|sinh nhật|hẹn|kèo|chuyến xe cuối|đón con|
          giờ đón)
        không (lương|công|tính công|được tính|tính tiền|thêm đồng nào|kịp đón con|thấy mặt con)
        con (ngủ mất|đã ngủ|ngủ rồi|phải gửi|ngủ từ), cơm (nguội|canh nguội)`,
    },
    exceptions: `
      (ca đêm|trực đêm|ca tối|ca 3) ... @night
      (nhậu|chơi|karaoke|liên hoan|tiệc|phim|game|kẹt xe|mưa) ... (@night|về trễ|về muộn)
      (@dayOff|@night) ... (theo lịch|đúng lịch|như thường lệ)
      ngoài giờ lên lớp, (=tặng|=tầng) ca, thức khuya (coi|xem|chơi|cày phim|đọc)
      (trực|ca|kíp) (đêm|@dayOff) ~3 (yên|êm|bình thường|nhẹ|vắng)
      (tắt|không mở|không đụng|cất) (máy|lap|laptop|thông báo|điện thoại)
      (nhậu|karaoke|liên hoan|đi chơi|đá banh|xem phim) ... mới về`,
  },

  'meeting-overload': {
    certain: `
      @meeting [hành|online|gì mà|gì|với] (@often|nhiều|quá nhiều|lắm|triền miên|lu bù|kín|dày đặc|tối ngày|
        quá trời|nối|chồng|xong lại|rồi lại|tới họp|đi họp lại|lên họp|để bàn về|để chuẩn bị)
      (@meeting|call) ~4 (cả ngày|cả buổi|nguyên ngày|nguyên buổi|cả sáng|cả chiều|hết ngày|hết buổi|hết cả|
        nguyên sáng|nguyên chiều|từ sáng tới|từ sáng đến|cả tiếng|lê thê|dài dòng|lan man|dài dằng dặc|vô bổ|
        vô nghĩa|vô ích|kéo dài|lòng vòng|dông dài|dây dưa|quá dài|dài quá|lâu quá|lố giờ|mất toi|
        tốn thời gian|mất thời gian|phí thời gian)
      (@meeting|call) ~4 (2|3|4|5|6|7|hai|ba|bốn|năm|mấy) tiếng
      @lots (cuộc|cái|buổi|ca|cữ|lần) (@meeting|call)
      @meeting [tới|tận|liền] @lots (cuộc|lần|cái|ca|buổi|trận)
      (hết|xong|vừa) @meeting ~4 (lại|tới|đến|rồi|sang) ~1 @meeting
      (toàn|chỉ|suốt ngày|kín lịch|cả ngày|ngày nào cũng|ngán|chán|sợ|bội thực|^ lại|tối ngày) [là|đi|ngồi|có|
        toàn] @meeting
      @meeting ... @khong (chốt|quyết|giải quyết|kết luận|ra) [được] (gì|cái gì|vấn đề|việc gì)
      @meeting ... (không đi đến đâu|không đi tới đâu|không đâu vào đâu|bàn đi bàn lại|đâu lại vào đấy|
        không có kết luận)
      @meeting ... (mail|email|tin nhắn|zalo|nhắn) ~3 (là đủ|là xong|cũng được|là được)
      @meeting từ # ~3 (tới|đến) #, @meeting $ @meeting, họp họp họp, họp để ~5 họp`,
    likely: `
      (ngồi|dự|dính) @lots cuộc, @lots cuộc (liền|liên tiếp|nối), họp (trù bị|trước họp|nháp)
      lịch ~5 (không hở|kín đặc|kín mít|không trống), ngồi nghe ## slide, planning @lots tiếng
      hết (call|cuộc|meeting) này [lại] (tới|đến) (call|cuộc|meeting)
      @lots tiếng (call|họp|meeting|ngồi họp)
      @meeting (dài|lâu) (như|kinh|ơi|muốn|dã man|vãi|ghê|thật)`,
    concepts: {
      meeting: `
        @meeting
        (tham luận|phát biểu|đọc báo cáo|ngồi nghe báo cáo|ngồi nghe đọc|google meet|cuộc call|cái call|
          ngồi call|phòng họp|hội thảo|tổng kết|chủ trì|biểu quyết|thảo luận|bàn bạc|ngồi bàn|brainstorm)
        (daily gì|buổi daily|daily #|buổi review|trưa review|chiều review|review phương án)
        (call|meet|zoom) (với|cùng)`,
      excess: `
        (nối đuôi|liền tù tì|kín mít|kín lịch|lê thê|hết ngày|hết buổi|mất toi|liên miên|triền miên|liên tục|
          ngày nào cũng|sáng nào cũng|tuần nào cũng|quá trưa|lố giờ|kéo tới|kéo đến|kéo dài)
        (2|3|4|5|6|hai|ba|bốn|năm|mấy) (tiếng|giờ đồng hồ), tiếng rưỡi, từ (#|sáng) ~3 (tới|đến)
        (cả|nguyên|suốt|hết|mất|nửa) (ngày|buổi|sáng|chiều|tuần)
        @lots (cuộc|cữ), (cuộc|lần|buổi) thứ (#|ba|tư|năm), thì @lots (ngày|buổi), (60|70|75|80|90|120) phút
        @lots buổi ~1 (liền|liên tiếp), (tuần|ngày) (#|ba|bốn|năm) (buổi|cuộc|lần), (tới|đến) gần ~2 giờ`,
      futility: `
        (lòng vòng|vòng vo|lan man|dài dòng|dông dài|ê mông|ê cả mông|mòn ghế|ngủ gật|buồn ngủ|ngáp|vô bổ|
          vô ích|vô nghĩa|na ná|y như cũ|y chang|không liên quan|không dính|không chốt|chưa chốt|không ra|
          không quyết|không để làm gì|đọc lại|nói lại|nhai lại|nói đi nói lại|bàn tới bàn lui|chỉ để|
          chỉ xoay quanh|có mỗi chuyện|mỗi chuyện|vẫn chuyện|chuyện cũ|hẹn họp|họp tiếp|bàn tiếp|
          tốn thời gian|mất thời gian|phí cả|không làm được gì|chưa làm được gì|việc chính|giờ đâu|
          thời gian đâu)
        (đã có|có sẵn|có hết) trong (mail|email|file|báo cáo|tài liệu)
        chỉ là đọc, ai cũng (xem|đọc) được`,
    },
    exceptions: `
      hợp (đồng|lý|tác|lệ|nghề|với nghề|với mình|gu|nhau)
      (phù|tổng|trường|phối|kết|thích|không|tích|tập) hợp
      hộp (thư|cơm|bánh|quà|sữa), (cơm|hồi|đóng) hộp, họp (lớp|mặt|gia đình|chợ)
      @meeting ... (hiệu quả phết|rất hiệu quả|hữu ích|bổ ích|đáng)`,
  },

  interruptions: {
    certain: `
      (gián đoạn|cắt ngang|ngắt quãng|ngắt ngang|chen ngang|làm phiền|quấy rầy|phá đám|xé vụn|xé lẻ|cắt vụn|
        băm nhỏ)
      (mất|đứt|ngắt|cắt|tụt|gãy) [hết|cả|luôn] (mạch|flow|dòng suy nghĩ|luồng)
      (=ồn|ồn ào|ồn quá|khoan|nói chuyện|điện thoại|tin nhắn|zalo|mở nhạc|thông báo|cười nói|buôn chuyện|
        =tám) ... (không tập trung|không thể tập trung|mất tập trung|khó tập trung|không tài nào tập trung|
        không sao tập trung|phân tâm|tập trung không|không nghĩ được|không nghĩ nổi)
      (không tập trung|mất tập trung|khó tập trung|phân tâm) ~3 (vì|do|tại|bởi) ~3 (ồn|tiếng|tin nhắn|
        điện thoại|người)
      (điện thoại|đt|tin nhắn|zalo|chuông|thông báo|noti|slack|group|teams|bộ đàm) ~3 (@often|ting ting|=réo|
        nổ|cứ reo|reo cả)
      (bị|cứ|người) ~2 (hỏi|gọi|réo|nhờ|ping|kêu|nhắn) ~1 @often
      (bị|toàn|cứ) ~2 (sai vặt|nhờ vặt|hỏi vặt)
      bị (kéo|lôi|gọi|kêu|réo|bốc) (đi|ra|qua|sang|vào) ~4 (vặt|giữa chừng|lần)
      cứ (#|năm|mười|vài|mấy|một|chốc) (phút|lúc|lát|chút|chốc|tí) [là] (lại|có)
      (chốc chốc|lát lát|chút chút|tí tí|lâu lâu|hở tí|hở ra) (lại|là) ~3 (hỏi|gọi|nhờ|kêu|nhắn)
      hết người này ~3 người (kia|khác|nọ), cứ có (người|ai|khách|điện thoại)
      ai ~4 cũng (hỏi|nhờ|gọi|ghé|kêu)
      đang ~6 (thì|là|lại|mà|cứ) [lại|cứ] (bị gọi|bị kéo|bị kêu|bị lôi|bị réo|bị nhờ|bị sai|bị hỏi|có người|
        có điện thoại|điện thoại|sếp gọi|sếp kêu|sếp nhờ|sếp sai|khách vào|khách gọi)
      không (được|có nổi|ngồi|lúc nào|để) ~3 (yên|liền mạch|yên tĩnh) ~1 (phút|làm|để|nổi|được)`,
    likely: `
      đứt ý, cứ ~6 (là|lại) [lại] (bị|có người)
      vừa ~6 (là|thì|đã) [lại] (@alert|bị gọi|bị kêu|có người)
      hết (người|đứa|ông|khách|anh|chị) ~6 (tới|đến|lại) (người|đứa|bà|khách|anh|chị) ~1 (hỏi|nhờ|gọi|kêu|
        mượn|xin)
      (nhờ|hỏi) (tí|xíu|chút|cái này) ... (lần|hoài|suốt|cả ngày|cả buổi)
      không ~2 (được yên|yên thân|ngồi yên)
      cứ (bị|phải) (gọi ra|kêu ra|tháo găng|chạy ra|bỏ đó|dừng lại|ngưng tay|đứng lên|rửa tay ra)
      (#|năm|mười|vài) phút [lại] bị (ping|gọi|hỏi|réo|nhắn|tag)
      không ~2 liền mạch
      @alert ~1 (nhảy|kêu|rung|báo|đổ) (cả|suốt|hoài|miết)
      bị hỏi (#|cả chục|mấy chục) (câu|lần)
      là có người (thò đầu|ló đầu|gõ cửa|vô hỏi|vào hỏi|tới hỏi)`,
    concepts: {
      source: `
        @alert
        (=ồn|ồn ào|=khoan|=đục|ầm ầm|=ầm ĩ|oang oang|hô hố|loa ngoài|mở nhạc|karaoke|hát suốt|hát hò|
          buôn chuyện|tám chuyện|cười nói|léo nhéo|ồn như|inh ỏi|chí chóe|gõ bàn|huýt sáo|còi|ting ting|=reo|
          =réo)
        (gõ cửa|chen vào|xen vào|xông vào|vỗ vai|khều|ra vào|ló đầu|thò đầu|xin dấu|xin đóng dấu|xin chữ ký|
          kêu mình|gọi mình|gọi giật|sai đi|nhờ đi)
        việc (vặt|lặt vặt|linh tinh|không tên|đột xuất|chen ngang)
        (qua|ghé|vào|vô|tới|sang|ra|lại|người|đứa|khách|cứ) (hỏi|nhờ|mượn|xin|bắt chuyện)
        bị (gọi|kêu|réo|kéo|lôi|nhờ|sai|hỏi|ping|tag), (nhờ|hỏi) (tí|xíu|chút|cái này)
        (mở cửa|nghe điện thoại|bấm chuông), (đứng kế|đứng cạnh|đứng sau|kè kè) [bên] hỏi
        (dắt|dẫn) (khách|người|đoàn) (vô|vào)`,
      repetition: `
        @often, (@lots|##|chục|mười) (lần|bận|lượt)
        (=cứ|chốc chốc|lát lát|lát lại|chút lại|tí lại|lại có|lại phải|lại bị|mỗi lần|hễ|cả buổi|cả sáng|
          cả chiều)
        rồi ~6 [$] rồi, (#|năm|mười|vài|mấy) phút (một|lại|là)`,
      lostFocus: `
        (không|mất|khó|hết) [thể|sao|tài nào] tập trung
        (phân tâm|xao nhãng|sao nhãng|bỏ dở|bỏ ngang|giữa chừng|làm dở|dở tay|dở dang|lại từ đầu|đếm lại|
          tính lại|đọc đi đọc lại|cộng lại|phải ngưng|phải dừng|bay hết|bay mất|bay sạch|mất hứng|cụt hứng|
          loạn cả)
        (quên|không nhớ) ~3 (tới đâu|đến đâu|đang|số mấy), (nát|vụn|đứt) (cả|hết)
        không (nghĩ|viết|đọc|nghe|làm) [được|nổi|ra] (gì|nổi|chữ nào)
        (hoài|mãi|cả buổi|cả sáng) [vẫn|cũng] @khong (xong|vô|vào|nổi)
        (mới|chưa|được) [được] (#|một|hai|ba|vài|mấy) (dòng|câu|chữ|trang)
        (đọc|viết|tính|cộng|đếm) (mãi|hoài), phải (chạy ra|đứng dậy|bỏ xuống)`,
      focusedWork: `
        đang [ngồi|dở|mải|lo] (đếm|tính|viết|code|giảng|soạn|đọc|nhập|cộng|đối chiếu|kiểm|vẽ|dịch|chia thuốc|
          pha thuốc|canh|debug|nghĩ|tập trung|làm dở|vào guồng|có hứng|cân|đo|chấm|dựng|dò)
        (vừa|mới) (ngồi xuống|ngồi vào|vào guồng|tập trung|mở file|cầm bút|đặt mông)
        đang (luyện|học|thi|dạy|kiểm tra)`,
    },
    exceptions: `
      (mạng|dịch vụ|điện|hệ thống|kết nối|internet|đường truyền|cung ứng|sản xuất|giao thông) ~3 gián đoạn
      gián đoạn (dịch vụ|kết nối|mạng|nguồn), (sợ|ngại|xin lỗi|dám|mình) ~1 làm phiền
      (tắt|im|không có|cất) ~1 @alert`,
  },

  'unclear-direction': {
    certain: `
      (yêu cầu|brief|spec|chỉ đạo|hướng dẫn|mục tiêu|định hướng|đề bài|kpi|quy trình|phân công|giao việc|
        requirement|scope|quy định|kế hoạch|mô tả|trách nhiệm|ưu tiên|chiến lược|task|feedback|chính sách|
        công văn|vai trò|ticket|lệnh) ~4 (mơ hồ|mập mờ|mù mờ|chung chung|không rõ|chưa rõ|thiếu rõ|lung tung|
        chồng chéo|mâu thuẫn|đá nhau|lộn xộn|không cụ thể|nhập nhằng|mông lung|tù mù|loạn|rối|
        không thống nhất|xoành xoạch|nửa vời|một dòng|1 dòng|một câu|1 câu|lấp lửng|úp mở)
      (yêu cầu|brief|spec|chỉ đạo|mục tiêu|định hướng|kpi|quy trình|requirement|scope|quy định|kế hoạch|
        ưu tiên|chiến lược|mẫu|phương án|chính sách|bản vẽ) ~3 đổi ~1 (@often|lần|@lots lần|nữa|tiếp|như|mỗi)
      (lại|cứ|cũng|liên tục|suốt ngày) [thay] đổi (ý|yêu cầu|brief|spec|hướng|kế hoạch|ưu tiên|chiến lược|
        mục tiêu|phương án|scope|quy trình|mẫu|concept)
      đổi (ý|yêu cầu|brief|spec|hướng|kế hoạch|ưu tiên|phương án|concept) ~1 (@often|lần|@lots lần|như|nữa)
      (xoành xoạch|đổi tới đổi lui|đổi đi đổi lại|tiền hậu bất nhất|đẽo cày giữa đường|trống đánh xuôi|
        đem con bỏ chợ)
      mỗi (người|sếp|bên|ông|nơi|ngày|hôm|lúc|phòng|lần) ~3 (một|1) (kiểu|ý|phách|hướng|đằng|khác|nẻo)
      (một|1) (đằng|đường) ... (một|1) nẻo
      (sáng|hôm qua|hôm trước|lúc) [thì|sếp] (bảo|nói|kêu|chốt) ... (chiều|nay|hôm sau|lúc|giờ|trưa) [thì|lại|
        sếp] (bảo|nói|kêu|đổi|đòi)
      (người|sếp|ông|bên) (này|thì) (bảo|nói|kêu) ... (kia|thì) ~1 (bảo|nói|kêu)
      @boss (bảo|nói|kêu|muốn) ... @boss [lại|thì] (bảo|kêu|muốn)
      biết (nghe|theo) (ai|bên nào|cái nào|lời ai|bản nào)
      @khong (biết|hiểu|rõ) ~3 (muốn gì|muốn cái gì|cần gì|ý gì|ai chịu|ai phụ trách|ai làm|việc của ai|
        ai quyết|ưu tiên|cái nào đúng|hướng nào|bản nào|phải làm gì)
      (rốt cuộc|rốt cục|tóm lại) ~3 (muốn gì|ai làm|ai chịu|làm gì|của ai)
      (@noOne|@khong) [chịu] (nói rõ|chốt yêu cầu|giải thích rõ|phân công rõ|hướng dẫn cụ thể|nói cụ thể)
      (không có|thiếu|chưa có) (định hướng|brief|spec|hướng dẫn|yêu cầu cụ thể|mục tiêu rõ|tiêu chí)
      (cái|việc|task) (gì|nào) cũng ~1 (gấp|ưu tiên|quan trọng)
      đoán (ý|mò)
      (một|1) (kiểu|đằng|đường|ý) ... (kiểu|đằng|ý|đường) khác
      (sáng nắng chiều mưa|ông nói gà|nay thế này mai|nay vầy mai|năm cha ba mẹ|lắm thầy nhiều ma|
        một cổ hai tròng|thầy bói xem voi)`,
    likely: `
      (mơ hồ|mập mờ|mù mờ|chung chung), @khong rõ ràng, cứ làm đi, tự (hiểu|đoán|bơi)
      không biết (bắt đầu từ đâu|đường nào), của (mình|ai) hay (của|là|bên|phòng|ai)
      @noOne (phân|biết ai|chốt|quyết), (hết|không) biết ~5 (nào|ai) $
      (sáng|hôm qua) ~1 (bảo|kêu|nói) ... (chiều|nay) ~1 (bảo|kêu|nói)
      (bảo|nói|kêu) không phải ý
      @noOne (nói|bảo|chỉ|giao) [cho] mình (phải làm gì|làm gì|làm cái gì)
      ưu tiên ... lại ưu tiên
      không nói ~3 (chỗ nào|ở đâu|thế nào|sửa gì|muốn gì)
      (một|1) (cao độ|kích thước|số|giá|mẫu|chuẩn) $ ~3 (một|1) (cao độ|kích thước|số|giá|mẫu|chuẩn)
      hỏi (#|ba|hai|mấy) người ~1 (#|ba|hai|mấy) (đáp án|câu trả lời|kiểu|ý)
      ^ là (viết|làm|vẽ|sửa|nấu|hiểu) sao
      (lo|làm|phụ trách|chịu) hay ~2 (lo|làm|phụ trách|chịu) $
      không (cho biết|nói rõ|nói|dặn) (cần|phải|muốn) ~3 hay
      mỗi ~2 (nói|bảo|chỉ|kêu|hướng dẫn) (một|1) (khác|kiểu|phách|đằng|nẻo)
      (2|3|4|hai|ba|bốn) (bản|kiểu|mẫu|lệnh) ~3 khác nhau cho
      không (nói|chỉ|bảo) (sai|sửa|lỗi|thiếu) (đâu|gì|chỗ nào|ở đâu)
      @noOne (nói|biết|giải thích) @brief, @brief ~1 (không hiểu nổi|khó hiểu|đánh đố)
      mỗi (lần|ngày|hôm|tuần) ~2 (một|1) (kế hoạch|@brief|câu trả lời|ý|lệnh)
      (@boss|@occupation) (bảo|kêu) ~3 $ (@boss|@occupation) (bảo|kêu)`,
    concepts: {
      instruction: `
        @brief
        (=bảo|kêu|=dặn|=ghi|=giao|=muốn|=đòi|=chốt|=lệnh|chỉ thị|thông tư|văn bản|bản vẽ|kế hoạch|task|ticket|
          brief|spec|feedback|kpi|=mẫu|y lệnh|@boss)`,
      inconsistency: `
        (bảo|kêu|nói|ghi|dặn|chốt|bắt) ~7 $ ~3 (lại|thì lại) (bảo|kêu|nói|ghi|đòi|bắt|hỏi)
        (lại đổi|đổi lại|đổi ý|đổi tiếp|đổi nữa|quay xe|quay lại bản|quay về|về bản đầu|như cũ|ngược lại|
          trái ngược|khác hẳn|khác nhau|đá nhau|chỏi nhau|vênh nhau|không khớp nhau|chồng chéo|mâu thuẫn|
          kiểu khác|ý khác|mẫu khác|mẫu mới|hướng khác|đập đi|bỏ hết)
        (bản|đổi lần|sửa lần) thứ (#|ba|tư|năm|mấy), (đổi|sửa|thay) ~2 @lots lần
        (hai|2|ba|3) (sếp|bản|kiểu|ý|hướng|phiên bản), (hôm|lúc|khi) thì ~6 [$] (hôm|lúc|khi) thì
        (vừa|phải) ~3 (mà|nhưng) (vẫn|phải|lại|không được|đừng)
        (lúc|hôm|khi) (đòi|bảo|kêu|muốn|thích) ~5 [$] (lúc|hôm|khi|giờ) [lại] (đòi|bảo|kêu|muốn|thích)`,
      vagueness: `
        cứ (linh hoạt|tự nhiên|xem rồi|làm thử|làm đại|triển khai|thế mà|tùy)
        tùy (em|cơ|tình hình)
        (làm sao|sao) cho (nó|đẹp|sang|hay|hợp lý|ổn|được|khéo|wow)
        (đúng|mỗi|vỏn vẹn|có|chỉ) (một|1|hai|2|ba|3|cái|mấy|vài) (câu|dòng|chữ|tiêu đề)
        không [có|ghi|nói|kèm|cho] (mô tả|kích thước|chi tiết|cụ thể|giải thích|gì thêm|ví dụ|số đo|tiêu chí)
        (chưa đã|chưa ưng|thiếu thiếu|sao sao|gì đó|kiểu kiểu|đại loại|tự nghĩ|tự tìm hiểu|tự biết|tự xử|ậm ừ|
          ậm ờ|ỡm ờ|lấp lửng|nước đôi|ba phải|vòng vo)
        không [cho|có|ghi] (thông số|ngân sách|diện tích|số lượng|thời hạn|mẫu mã|quy cách)
        thiếu (đầu bài|đề bài|thông tin), chỉ (nói|ghi|bảo|dặn) [là] làm cho`,
      confusion: `
        (cái gì|là sao|kiểu gì|thế nào|như nào|là gì|cái nào|bản nào|đường nào|bên nào|ai|sao) (trời|đây|giờ|
          mới được|mới đúng|bây giờ|cho vừa|thì không)
        (@khong|hết|@noOne) (rõ|hiểu|biết) ~4 (=ai|nào|gì|đâu|sao|hay)
        @noOne (biết $|rõ|trả lời được|dám chốt)
        (hoang mang|rốt cuộc|tóm lại|=đoán|mò mẫm|mù tịt|ngơ ngác|chóng mặt|xoay như|hiểu chết liền|
          ai mà hiểu|ai mà biết|biết đường nào)
        hỏi ~3 (nào|cụ thể|lại|rõ) ~2 thì
        (theo|nghe|áp dụng|tin) (ai|cái nào|bên nào|bản nào)
        (ủa|là sao $|nghĩa là gì)`,
    },
    exceptions: `
      (tương lai|cuộc đời|sự nghiệp|nghề nghiệp) ~3 (mơ hồ|mù mờ|không rõ ràng)
      (mơ hồ|định hướng) ~1 (tương lai|nghề|sự nghiệp|cuộc đời)
      # chữ ký, một chữ ký`,
  },

  blocked: {
    certain: `
      (chờ|đợi) ~4 (@prerequisite|=ký|sếp ký|api|review|bảo trì|thợ sửa|hàng về|bản vẽ)
      (chờ|đợi) ~4 (phản hồi|trả lời|gửi|feedback) ~3 (@long|vẫn chưa|mới)
      (@task|việc|đơn|hàng|lô|tiến độ|công trình) ~3 (=tắc|=kẹt|=treo|bị tắc|bị kẹt|bị treo|ách|đứng im|
        đứng yên|đình trệ|nằm im|nằm chờ|bị ngâm|đóng băng|giậm chân|dậm chân|bị block|nghẽn|đắp chiếu|
        bị hold|đứng hết)
      (bị block|ách tắc|tắc tị|bị ngâm), ngâm (@task|@long)
      (kẹt|tắc|vướng|nghẽn|mắc) [ở|tại] (khâu|bước|thủ tục|pháp lý|giấy|hải quan|bên|chỗ sếp|phòng|bug)
      chưa [chịu|được|ai|thấy] (duyệt|phê duyệt|cấp quyền|cấp tài khoản|review|approve)
      (@boss|@long|vẫn) ~1 chưa [chịu] ký
      @khong [thể] (làm tiếp|đi tiếp|triển khai|làm gì tiếp|chạy tiếp|thi công|tiếp tục) [được]
      (nên|thì|là) [mình|cũng|cả team|cả tổ] @khong [thể] (làm|chạy|test|chốt|xuất|nộp|khóa|lên|giao|đổ|
        deploy|bắt đầu|thanh toán|đóng|in|lắp|ra) ~3 được
      (hết|thiếu|chưa có|chưa về|chưa giao) (vật tư|nguyên liệu|vật liệu|linh kiện|phụ tùng|phụ liệu|vải|
        xi măng|quyền truy cập|mặt bằng)
      (@prerequisite|vải|thép|bê tông|xi măng) ~2 chưa (về|tới|có|đến|gửi|giao)
      (@system|server|điện) ~4 (sập|=hư|=hỏng|=lỗi|=treo|=đơ|=rớt|=chết|=đứng|=cúp|bảo trì) ... (không làm|
        ngồi chờ|ngồi chơi|ngồi không|ngồi đợi|không nộp|không xuất|không nhập|không vào|không in|không chạy|
        bó tay|đứng chờ|phải dừng|đứng hình)
      (mất|cúp|rớt) (điện|mạng) ... (không làm|ngồi chờ|ngồi chơi|ngồi không|dừng|ngưng|đứng)
      (cả|anh em|thợ|đành|phải) ~2 ngồi (không|chờ|chơi|ngó|đợi)`,
    likely: `
      bế tắc, (=chờ|=đợi) ~3 (mãi|hoài|cả tuần), (chờ|đợi) (mãi|hoài|mòn mỏi|dài cổ)
      (vẫn|còn) [đang|phải] (chờ|đợi) (bên|phòng|@role), (mò|tìm|debug|fix) ~3 (@long|vẫn) ~1 @khong ra
      chưa ~4 nên @khong ~4 được, (@task|việc|tiến độ) ~2 không nhúc nhích
      (nằm im|nằm đó|nằm chờ|đắp chiếu|=ngâm) ~3 (@long|bàn sếp)
      không có (gì|hàng|việc|đồ|vải) [để|mà] (ráp|may|làm|lắp|giao|đóng|chạy|nấu) ... (chưa|chờ|đợi)
      (thử đủ cách|hết cách|bí lù|bí toàn tập)
      thiếu [đúng|mỗi] (1|một|mỗi) (chữ ký|con dấu|cái dấu)
      chưa ~4 thì ~1 (sao|làm sao|lấy gì|lấy đâu) ~3 được
      chưa [có|được] [cấp] (tài khoản|quyền|account), nên @khong [thể] làm (gì|được gì) (thêm|được|tiếp)`,
    concepts: {
      standstill: `
        (nằm im|nằm đó|nằm chờ|nằm không|nằm bãi|nằm cảng|nằm yên|đứng hình|đứng im|đứng yên|đứng chơi|
          đứng ngó|đứng chuyền|đắp chiếu|để đó|bỏ đó|ngồi không|ngồi ngó|ngồi chơi|ngồi chờ|ngồi đợi|ngồi ôm|
          ngồi nhìn|ngồi ngáp|ngồi đuổi ruồi|chơi không|bó tay|bó gối|chịu chết|trói tay|=ngâm|=kẹt|=tắc|
          =treo|vướng|=hoãn|=ngưng|=dừng|tạm dừng|tạm ngưng|đình lại|gác lại|ách lại|mất trắng buổi|
          mất toi buổi|về không|dậm chân)
        @khong [thể] (làm|gửi|nộp|in|xuất|nhập|chạy|test|deploy|merge|giao|đổ|lắp|ráp|may|chốt|ký|đóng|khóa|
          mổ|bán|lên|vào|đăng|thi công|triển khai|thanh toán|bốc|dỡ|sơn|nấu|sửa|mở|đi|ra|tính|cấp|trả|bắt đầu|
          đăng nhập|xử lý|giải quyết) ~3 được
        không có (gì|hàng|đồ) [để|mà] (ráp|may|làm|lắp|giao|đóng|chạy|bán)
        (có|biết) làm (được gì|gì được)
        @khong (giao dịch|thao tác|truy cập|tra cứu|hạch toán|kê đơn|tính tiền|quẹt thẻ|khám|
          xét nghiệm) ~1 được
        đành (để|chịu|gác|ngưng|dừng|về)
        ngồi (uống trà|uống nước|tán dóc|đọc nội quy|lướt|bấm điện thoại|hút thuốc|đếm ruồi)
        nằm (trên cầu|xưởng|kho)
        (thì chịu|nên nghỉ|nên nay nghỉ|nên phải nghỉ|đành nghỉ)`,
      dependency: `
        (=chờ|=đợi|=hóng|=ngóng), (chờ|đợi) (bên|sếp|khách|hàng|mãi|hoài)
        chưa [thấy|chịu|ai|được] (trả lời|phản hồi|rep|gửi|ký|về|có|tới|đến|giao|chốt|cấp|ra|bàn giao|đưa|
          chuyển|xuống|qua|sửa|mở|xác nhận|duyệt|trả|nhả)
        (@noOne ký|đi công tác|đi vắng|im re|im ru|im lìm|bặt vô âm tín|không nghe máy|không bắt máy|
          không trả lời|không rep|seen|hẹn lần|hẹn mai|hẹn tuần sau|hứa hoài)
        (nhắc|hối|giục|gọi|xin|hỏi) ~2 (@lots lần|mãi|hoài)
        (thiếu|hết) (@prerequisite|giấy|mực|=chỉ|thuốc), báo (hết|thiếu|trễ|chậm|hoãn), chưa nghiệm thu
        (phụ tùng|hàng|linh kiện|vật tư) còn (bên|ở|trên|ngoài)
        không có (hàng|vật tư|vải|phôi|nguyên liệu|điện|quyền|data|dữ liệu|bản vẽ|chữ ký)
        (gạch|cát|thép|vải|hàng|vật tư|xe) không (về|tới|đến)`,
      outage: `
        @system ~3 (sập|=hư|=hỏng|=lỗi|=treo|=đơ|=đứt|=rớt|=chết|=cháy|=gãy|=kẹt|=lag|bảo trì|trục trặc|
          quay vòng|xoay vòng|bị khóa|hết hạn|down|bị hư|bị lỗi|bị hỏng)
        (mất|cúp|rớt|đứt|cắt) (điện|mạng|nước|cáp|sóng)
        (hư|hỏng|sập|lỗi) (máy|hệ thống|mạng|server|phần mềm)
        =mưa (cả|suốt|to|lớn|dầm|hoài)
        (core|erp|sap|misa|crm|cổng thuế|his) ~1 (=treo|sập|=lỗi|=đơ)`,
      provider: `
        (hải quan|=cảng|=hãng|nhà cung cấp|ncc|ngân hàng|pháp chế|=sở|kho bạc|bảo hiểm|bên kia|phòng ban|
          đối tác|chủ đầu tư|tư vấn giám sát|bảo trì|hội sở|@prerequisite)
        bên (it|kho|thuế|cắt|mua hàng|thiết kế|khách|backend|vận chuyển)`,
      duration: '@long, (vẫn|tới giờ|đến giờ|từ tuần trước|từ hôm|từ tháng)',
    },
    exceptions: `
      (kẹt|tắc) (xe|đường|mũi|cống|thang|giấy), (mong|trông) (chờ|đợi), =treo (lên|tường|bảng|ở)
      (làm|gửi|đưa|giao|trình|nộp|để|mua) ~2 =cho, (bị|dành|chuẩn bị) =cho
      (chờ|đợi) (tạnh|xe buýt|cơm|con|đèn đỏ|thang máy|lương|tết)`,
  },
};
