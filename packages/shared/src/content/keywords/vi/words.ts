import type { Grammar, Phrases } from '../keywordMap';

export const SPELLINGS: Phrases = `
  không khong ko k kg khg hok hông hổng hem chả chẳng chang đéo méo đếch hong
  được dc đc duoc, rồi r rùi òi, gì j, với vs, mình minh mk mik tui tôi tớ tao t, em e, người ng, việc cv
  khách kh, quá wá wa, biết bit bik, giờ h g, phút p, nhiều nhìu, deadline dl, sếp sep, luôn lun, bị bi, ký kí
  lý lí, kỹ kĩ, vậy z, trước trc, buồn bùn, phải fai, cũng cx, nhưng nhg, vẫn vx, làm lm, nữa nx, mới ms
  nhắn nt, hôm hum, chưa chx, quên qên, thôi thui, sạc xạc`;

export const CLASSES: Record<string, Phrases> = {
  boss: `
    (sếp|leader|lead $|ktt|gđ|pgđ|tgđ|bgh|bgđ|qly)
    (quản lý|giám đốc|quản đốc|cấp trên|lãnh đạo|hiệu trưởng|hiệu phó|ban giám hiệu)
    (trưởng|phó) (phòng|nhóm|ca|khoa|ban|bộ phận|chuyền|team|tổ|quầy|kho|bộ môn)
    (tổ|ca|chuyền|nhóm|bếp|đội|kế toán|điều dưỡng|cửa hàng|chỉ huy|xưởng) trưởng
    (anh|chị|ông|bà|cô|chú|a|c|team|tech) (lead|chủ|pm)
    chủ (quán|tiệm|shop|xưởng|thầu), (^|bị|được|với) (pm|lead|giám sát)
    (tổ phó|chủ tịch|chủ trại|viện trưởng|cai thầu|ông cai|sup|điều phối)
    (trưởng|phó) (trạm|bưu cục|đoàn|điểm|chi nhánh|sàn|xưởng|đài|bếp|tàu|dự án|lab)
    (trạm|thuyền|máy|tiếp viên|quầy|kíp|khối|đoàn|y tá|hộ sinh|lễ tân|cục|vụ|chi cục|tiểu đội) trưởng
    (chánh văn phòng|tổng biên tập|thư ký tòa soạn|bí thư|thủ trưởng|chủ nhiệm khoa|chủ nhiệm đề tài|chủ vườn|
      chủ salon|chủ spa|chủ gara|chủ cửa hàng|ban lãnh đạo|ban giám đốc|thầy hướng dẫn|giám sát|ql|cht|tp $)
    ^ =chủ (giam|kêu|bảo|nói|bắt|la|chửi|trừ|dọa|hứa|không|cứ|lại)
    (đội trưởng|=ad|art director), (^|ông|anh) =cai, (^|ngon|việc|mà|thì|bị) lead
    chủ (phòng khám|nha khoa|nhà thuốc|nhà hàng|khách sạn|trường|lò|vựa|cơ sở|doanh nghiệp)
    (luật sư|thợ|kỹ sư|bác sĩ|dược sĩ) (trưởng|hướng dẫn|phụ trách)
    (đội|ca|bếp|chuyền) phó, chỉ huy`,
  peer: `
    đồng nghiệp, (=đn|tester)
    cùng (team|phòng|ca|tổ|nhóm|chuyền|khoa|bộ phận|kíp|quầy|công ty)
    làm (cùng|chung), (ca|kíp) (trước|sau|kia), (team|phòng|tổ|bộ phận|nhóm|chuyền) (bên|khác|kia)
    (bên|phòng|team|tụi|bộ phận) (sale|sales|kế toán|kho|marketing|mkt|kinh doanh|thiết kế|kỹ thuật|qc|qa|dev|
      bếp|design|vận hành)
    (bà|ông|chị|anh|đứa|thằng|nhỏ|bạn|con) [ngồi|bàn] (kế bên|bên cạnh|cạnh)
    (trong|cả) (team|tổ|nhóm), mấy (bà|chị|ông|đứa|anh) (trong|cùng|bên)
    (cả đội|trong đội|trong ca|anh em|tụi nó|làm nhóm)
    (qc|sale|bếp|kho|dev|kế toán) (với|và) (sản xuất|kho|bàn|phục vụ|kế toán|kỹ thuật|sale)
    (cô|thầy|anh|chị|ông|bà|đứa|thằng|nhỏ|bạn|con|bé|người) ~2 (cùng tuyến|cùng khối|cùng sàn|cùng tiệm|
      cùng xưởng|cùng bếp|cùng kho|cùng lớp|cùng chốt|cùng xe|chung ca|chung tổ|chung phòng|chung team|
      chung chuyền|lớp bên|bàn bên|quầy bên|máy bên|ngồi cạnh|ngồi kế|ngồi đối diện|ca sáng|ca chiều|ca tối|
      ca đêm|làm lâu năm|vào trước|mới vào)
    (thợ|bếp) (chính|phụ|cả)
    (ma =cũ|đồng đội|tiền bối|đàn anh|đàn chị|cả phòng|mấy đứa|mấy bà|mấy chị|mấy ông)
    (bạn|đứa|chị|anh|ông|bà) ngồi (sau|trước|gần)
    trong (bộ môn|line|chuyền|phòng|khoa|xưởng|bếp|khối) (cứ|lại|hay|toàn|nói|đi)
    bên (tín dụng|nhân sự|hành chính|mua hàng|sản xuất|pháp chế|account|content|backend|frontend|bảo trì|
      điều phối|cskh|lễ tân|buồng)
    ^ ca (đêm|sáng|chiều|ngày|tối) (lại|toàn|để|không|bỏ)
    ^ sale (hứa|cứ|lại|toàn), (bà|chị|ông|đứa) cùng (bàn|dãy|line|máy), (đứa|anh|chị|ông|bà|bạn) cùng lab`,
  client: `
    khách [hàng]
    (bệnh nhân|người bệnh|phụ huynh|đối tác|đại lý|chủ đầu tư|người mua|người nhận|thân nhân|người nhà|bn|cđt|
      =ph|phhs)
    (mẹ|ba|bố) (bé|học sinh|của bé|một bé)
    (thân chủ|chủ nhà|chủ xe|chủ hàng|cô dâu|học viên|hội viên|cư dân|người dân|con nợ|sản phụ)
    (ông|bà) cụ, giường #, chủ con
    (=dân|hành khách|thực khách|du khách|người thuê|người gửi|người vay|chủ shop|chủ chó|chủ mèo|chủ căn|
      chú rể|nhà phân phối|nhãn hàng|bên a|bên mua|bên thuê|bệnh nhi|công dân)
    (mẹ|ba|bố|chồng|vợ|con|bà|ông) [chồng|trai|gái|nội|ngoại] [của] (sản phụ|bệnh nhân|bn|học sinh|hs|khách)
    bàn (#|số #)
    (người nộp thuế|đương sự|chủ tàu|nhà nhập khẩu|chủ thú|người dùng|bạn đọc)
    (bà|ông) (nội|ngoại) (bé|cháu), con (trai|gái|dâu) [của] (cụ|bà cụ|ông cụ), (=cụ|người xem)`,
  givenName: `
    (an|bảo|bình|châu|chi|cúc|cường|diễm|dung|dũng|duy|duyên|dương|đạt|đức|giang|hà|hải|hạnh|hằng|hân|hậu|
      hiền|hiếu|hoa|hòa|hoàng|hồng)
    (huệ|hùng|huy|huyền|hưng|hương|khang|khánh|khoa|kiên|lan|lâm|liên|linh|loan|long|lộc|ly|mai|mạnh|minh|my|
      nam|nga|ngân|nghĩa|ngọc)
    (nhi|nhung|oanh|phong|phúc|phương|phượng|quang|quân|quyên|quỳnh|sáu|sơn|tài|tâm|thanh|thành|thảo|thắng|
      thịnh|thu|thúy|thủy|thư|tiến)
    (toàn|trang|trâm|trinh|trung|tú|tuấn|tùng|tuyết|tư|uyên|vân|việt|vinh|vũ|vy|yến)
    (=bảy|=tám|=chín|=út)
    (lệ|mẫn|nhàn|phú|thoa|tín|liễu|nguyệt|xuân|kim|diệp|đào|lý|tân|trí|khôi|hào|quốc|thiện|tuyền)`,
  name: `
    (anh|chị|cô|chú|bác|thầy|ông|bà|thằng|con|nhỏ|bé|bạn|a|c) @givenName
    (với|và) @givenName (không|cãi|giận|gây)`,
  outsider: `
    (=vợ|=chồng|ny)
    (người yêu|bạn trai|bạn gái|bạn thân|hàng xóm|ông xã|bà xã|chủ trọ|bạn cùng trọ)
    (em|anh|chị) (họ|trai|gái|ruột|dâu|rể), (=mẹ|=bố|=ba|=má|=con|bạn|=cháu) mình, (đứa|thằng|nhỏ|con) bạn
    (con gái|con trai|thằng út|bé út|nhỏ em|thằng em), ^ (=mẹ|=bố|=má), (bạn|đứa) cùng (phòng trọ|nhà|quê)
    (bạn cấp 3|bạn đại học|bạn cũ|thằng cháu|đứa cháu|ông anh họ)
    với (vợ|chồng)`,

  work: `
    (việc|cty|=ca|xưởng|=khoa|kho|chuyền|lương|=trực|=đơn|kpi|=tổ)
    (công ty|cơ quan|văn phòng|đi làm|chỗ làm|nhân viên|công trình|công trường|doanh số|nhân sự|bộ phận|
      cả phòng|tan làm|kế toán|học sinh|công nhân|cửa hàng|bàn giao)
    (ca đêm|ca sáng|ca chiều|hết ca|tan ca|vào ca|đầu ca|cuối ca|ra trực|tăng ca|quầy|tiệm|nhà máy|chi nhánh|
      phòng khám|bệnh viện|điều dưỡng|bác sĩ|giáo viên|kỹ sư|=thợ|tài xế|shipper|thực tập|thử việc|=nghề|
      nghề này|sản xuất|kỹ thuật|thi công|nghiệm thu|bê tông|=thầu|cont|vật tư|phụ tùng|nhà cung cấp|
      giao hàng|bán hàng|xe hàng|=tuyến|=cuốc|tiết|=dạy|đứng lớp|=giảng|=thuế|bảo hành|sale|content|qc|dev|
      ads|pháp chế|công văn|thi đua|y lệnh|=toa|menu|=lính|thâm niên)
    @occupation
    (deploy|bug|code|server|query|ticket|task|sprint|release|=bếp|=chảo|=quán|siêu thị|bưu cục|ủy ban|=phường|
      một cửa|văn bản|tờ trình|=trường|=lớp|=khối|chấm bài|dự giờ|máy may|mã hàng|định mức|sản lượng|hoa hồng|
      =cọc|=sàn|khách sạn|buồng phòng|nhà thuốc|=gara|công đoạn|giàn giáo|ngân hàng|tín dụng|giải ngân|
      tổng đài|tòa soạn|=tour|=két|chấm công|phép|=ship|bưu kiện|=spa|=salon|chỉ tiêu|biên chế|môi trường|
      phúc lợi|đãi ngộ)
    (=vp|render|backdrop|=po|chuyến bay|=chặng|tiếp viên|=chốt|=gác|=trại|=vườn|thu mua|đóng hàng|sân khấu|
      live|livestream|shop|lịch trình|=đoàn|sự cố|ngân sách|trung tâm|thư viện|xưởng in|bản in)
    (trình bày|đối chiếu|phân tích|thí nghiệm|dự toán)`,
  leisure: `
    (đá banh|đá bóng|cầu lông|chạy bộ|leo núi|du lịch|xem phim|cày phim|bộ phim|đi chơi|đi nhậu|đi phượt|
      đám cưới|dọn nhà|chuyển nhà|đi bơi|đạp xe|pickleball|đọc truyện|trông con|thể dục|xem bóng)
    (họp lớp|ở nhà bị|nồi cá|nấu ăn|làm bánh|coi phim|coi đá|xem đá|chơi game|giảm cân|thi đại học|karaoke)
    (coi phim|trong phim|tập phim|rửa chén|rửa bát|đọc tiểu thuyết)`,
  task: `
    (báo cáo|dự án|hồ sơ|hợp đồng|đơn hàng|lô hàng|bản vẽ|giáo án|kế hoạch|đề án|tài liệu|chứng từ|hóa đơn|
      sổ sách|bảng lương|báo giá|tờ khai|quyết toán|thiết kế|tính năng|số liệu|bệnh án|bản thảo|bản dịch|
      chiến dịch|hạng mục|công nợ|kiểm kê|đề thi|dự toán|bài viết|đề xuất|kịch bản)
    (file|slide|mail|bctc|module)
    (tờ trình|văn bản|công văn|biên bản|sổ điểm|học bạ|sáng kiến|mã hàng|bản kê|bảng kê|bảng công|bài báo|
      bản tin|phóng sự|bộ ảnh|clip|video|banner|layout|proposal|luận văn|đề cương|đề tài|phương án|gói thầu|
      báo cáo thuế|bản mẫu|hàng mẫu|bài giảng)`,
  meeting: `
    (họp|giao ban|daily $|họp hành)
    (hội nghị|hội ý|hội đồng sư phạm|sinh hoạt chuyên môn|sinh hoạt chi bộ)
    (hội trường|họp giao ban|chào cờ|buổi planning|planning #|retro|sinh hoạt tổ|sinh hoạt khoa|sơ kết|
      quán triệt|trực tuyến)
    hội chẩn`,
  system: `
    (hệ thống|phần mềm|máy|mạng|chuyền|cổng|web|app)
    (server|wifi|điện|=lò|xe nâng|cẩu|máy in|máy chủ|tài khoản|đường truyền|=gas|thang máy|băng chuyền|vpn|
      pos|chữ ký số|token)`,
  prerequisite: `
    (duyệt|phê duyệt|chữ ký|xác nhận|cấp quyền|vật tư|nguyên liệu|vật liệu|linh kiện|phụ tùng|phụ liệu|
      giấy phép|chứng từ|số liệu|mặt bằng|confirm|approve|giải ngân)
    (bán thành phẩm|bản vẽ|kết quả|báo giá|hàng về|tài liệu|nội dung|hình ảnh|mật khẩu|con dấu|đóng dấu|
      quyết định|thanh toán|tạm ứng|kinh phí|thông quan|giấy tờ|sổ đỏ|sổ hồng|đồ thay|hóa chất)`,
  skill: '(kỹ năng|kiến thức|kinh nghiệm|=mẹo|=chiêu|bí quyết|phím tắt|thủ thuật|nghiệp vụ)',

  /** The writer. Kept apart from the English `@me`, which is also "mẹ" without its accent. */
  self: '(mình|em|tụi mình|bọn mình|=toi)',
  /** Negative particles. */
  khong: '(không|chưa)',
  noOne: '(không|chưa) [có|một|thấy|có một] ai',
  /** Intensifiers that follow the word. */
  much: `
    (quá|ghê|lắm|thật|thiệt|vãi|vl|vcl|xỉu|kinh|dã man|luôn|thực sự|muốn chết|muốn xỉu|gần chết|khủng khiếp|
      hết sức)`,
  lots: '(3|4|5|6|7|8|9|10|11|12|15|20|ba|bốn|năm|sáu|bảy|tám|chục|mấy|nhiều|n)',
  /** A long duration. */
  long: `
    (cả|nguyên|suốt|hết|mất|nửa|gần hết) (ngày|buổi|sáng|chiều|tuần|tháng|tiếng)
    (#|hai|ba|bốn|năm|mấy|một) (tiếng|ngày|hôm|tuần|tháng|bữa)
    (mãi|hoài|từ sáng|mòn mỏi|dài cổ|mỏi mòn)`,
  often: `
    (liên tục|liên tiếp|suốt|hoài|miết|liên miên|không ngừng|không ngớt|tới tấp|dồn dập|liên hồi|liền tù tì|
      inh ỏi|=ầm ĩ|ầm ầm)`,
  night: `
    (khuya|nửa đêm|đêm|tối mịt|tối muộn|gần sáng|rạng sáng)
    (7|8|9|10|11|12|bảy|tám|chín|mười) [giờ] [#|rưỡi] (tối|đêm|khuya|pm)
    (1|2|3|4|một|hai|ba) [giờ] [#|rưỡi] (sáng|đêm), (19|20|21|22|23) giờ
    (gần|hơn|tận) (7|8|9|10|11|12|bảy|tám|chín|mười) giờ (tối|đêm|mới)
    (mười một|mười hai) giờ, (tới|đến) =tối
    (tối thui|tối om|đêm hôm|đêm khuya|tờ mờ sáng|0 giờ)
    (tám|chín|mười) giờ mới`,
  dayOff: `
    (cuối tuần|chủ nhật|=cn|t7|thứ 7|thứ bảy|ngày nghỉ|ngày lễ|nghỉ lễ|nghỉ phép|ngày phép|nghỉ ốm|ngày off|
      mùng #)`,

  /** Whoever was named last did it. */
  harsh: `
    (chửi|=quát|bị quát|quát mình|quát lại|quát lên|=mắng|=nạt|=gắt|=cáu|=đì|=sỉ|khịa|=lườm|dọa|=hét|=gào)
    (la mắng|la hét|to tiếng|lớn tiếng|nặng lời|gắt gỏng|cáu gắt|nổi nóng|nổi cáu|nổi điên|nổi khùng|nổi giận|
      đập bàn|xúc phạm|sỉ nhục|lăng mạ|mạt sát|miệt thị|đe dọa|hăm dọa|trút giận|giận cá)
    (mỉa mai|móc mỉa|đá xéo|đá đểu|cà khịa|xỉa xói|châm chọc|=chì chiết|cạnh khóe|hạch sách|hoạnh họe|bắt bẻ|
      làm khó|gây khó dễ|gây sự|kiếm chuyện|chèn ép|bắt nạt|ăn hiếp|trù dập|coi thường|khinh thường|hạ nhục|
      dằn mặt|vu oan|vu khống|quấy rối|chơi xấu|lên mặt|hách dịch)
    nói (móc|xấu|kháy|mỉa|xéo|đểu|nặng|trống không), (tỏ|có) thái độ, thái độ (với|lồi lõm|khó chịu|ra mặt)
    mặt nặng mày nhẹ
    (cộc lốc|khó nghe|thô lỗ|vô lý|quá đáng|ngang ngược|hằn học|xấc xược)
    đổ (lỗi|thừa|tội|vấy|oan|hết cho|hết lên|lên đầu|cho mình)
    (mắng|nạt|=đì|ghét|ghim|hành) @self, =la =mình
    (=ném|=quăng|vứt|chỉ) ~3 (vào mặt|vô mặt|xuống bàn)
    (=xô|=tát|=đấm|=rủa|túm áo|túm cổ|chỉ mặt|chỉ tay vào mặt|văng tục|chửi thề|chửi bới|quát tháo|nạt nộ|
      sỉ vả|nhiếc móc|đay nghiến|mắng nhiếc|xưng mày|mày tao|hất hàm|trợn mắt|sừng sộ|làm nhục|bêu xấu|
      bôi nhọ|dìm hàng|chọc ngoáy|nói cạnh|chặn họng)
    (xỉa|chỉ) [tay] (vô|vào|thẳng) mặt
    (kêu|gọi|bảo|nói) @self là (đồ|con|thằng|thứ|loại|cái thứ)
    (bảo|kêu) (im đi|câm|cút|biến|ngậm miệng)
    (dè bỉu|sửng cồ|huých|=hích|giẫm lên|chửi xéo|chửi đổng|xóc xỉa|nói kháy|=miệt|nhục mạ|đuổi ra khỏi|
      đuổi mình ra|hăm he|ra oai|thị uy)
    (vò|xé) (bản vẽ|bài|giấy|báo cáo) ~1 (ném|vứt|quăng)
    gào lên
    (bán đứng|nói ra nói vào|mặt lạnh|chơi đểu|đâm thọt|gài bẫy|gài mình|hắt hủi|khinh ra mặt|soi mói|bới móc|
      bới lông|lôi đình|tam bành|làm mình khóc|gạt hết ý)
    (nói chuyện|đối xử|coi) [với] @self như (con nít|trẻ con|người ở|osin|con ở|rác|đầy tớ|tội phạm)`,
  quarrel: `
    (cãi nhau|cãi lộn|cãi vã|=cự cãi|tranh cãi|gây lộn|gây gổ|đôi co|xích mích|mâu thuẫn|bất đồng|xung đột|
      va chạm|lục đục|khẩu chiến|hục hặc|bất hòa|đấu đá|=cãi)
    (choảng|chửi|cự|gây|đánh) nhau, lời qua tiếng lại, chiến tranh lạnh
    (căng|căng thẳng|to tiếng|lớn tiếng) với, không [thèm] nhìn mặt
    (như chó với mèo|như nước với lửa|cơm không lành|không đội trời chung)`,
  unkind: `
    (khó tính|khó ở|khó chịu|khó chiều|khó ưa|=hãm|toxic|hống hách|độc đoán|gia trưởng|vô duyên|mất dạy|
      bất lịch sự|=láo|=hỗn|trịch thượng|xấu tính|hai mặt|ích kỷ|nhỏ nhen|cà chớn|oái oăm|trời ơi|củ chuối|
      dở hơi|hắc ám)
    (bảo thủ|nóng tính|thiếu tôn trọng|lạm quyền|quan liêu|cửa quyền|thủ đoạn|giả tạo|sân si)`,
  /** Negative judgements of work. */
  poorly: `
    (cẩu thả|=ẩu|=dở|=tệ|=kém|=yếu|=chậm|xấu|=nhạt|lười|=ngu|=dốt|sơ sài|hời hợt|lủng củng|rời rạc|vô dụng|
      vô trách nhiệm|chậm chạp|lề mề|vớ vẩn|như hạch|như rác|như sinh viên|chống đối|thất vọng|lộn xộn)
    thiếu (trách nhiệm|chuyên nghiệp|chủ động|đầu tư|cẩn thận|năng lực|tập trung|chiều sâu)
    @khong (đạt|ra gì|chuyên nghiệp|có tâm|biết làm|có não|được việc|nên thân|tới)
    (=bẩn|=dơ|=sến|=quê|=phèn|buồn ngủ|nhàm chán|khó hiểu|lan man|non tay|nghiệp dư|rập khuôn|như trẻ con|
      như con nít|thiếu tương tác|thiếu sáng tạo|thiếu nhiệt tình|không dùng được|không có hồn|vứt đi|
      mà cũng nộp|thấp nhất|đội sổ)
    (qua loa|đại khái|cho có|lem nhem|nham nhở|xiêu vẹo|=méo|lệch|=mặn|=nguội|khô khan|đơn điệu|cứng nhắc|
      máy móc|dài dòng|sáo rỗng|lỗi thời|rẻ tiền|thụ động|chậm tiêu|kém cỏi|tệ hại|thảm họa|bôi bác|ngớ ngẩn|
      vô hồn|khó đọc|khó nghe|khó coi|quá tệ|sai be bét|sai tùm lum|toàn lỗi|ai dám|ai mà|ai thèm|học lại|
      về học|học ở đâu|thua cả|còn thua|không bằng|mặt như|như rắn|như gà bới|như mèo|như google|như máy|
      như cơm nguội|như học sinh|như đồ|như cám|như shit|chưa tới|chưa ổn|không ổn|không chấp nhận|
      không ai đọc|không hiểu gì|kéo cả|kéo tụt|cần cải thiện|cần xem lại|có vấn đề)
    thiếu (sót|logic|tự tin|kỹ năng|kinh nghiệm|muối|thuyết phục|tinh thần|hợp tác)
    thiếu (chuyên môn|hiểu biết|ý thức|nghiêm túc)
    không có (đóng góp|gì mới|ý tưởng|điểm nhấn|trọng tâm)
    thua (thằng|đứa|con|cả|xa), (cuối|chót|bét) bảng, thiếu (đồng cảm|tôn trọng|kiên nhẫn)
    (bản nháp|ăn hại|nhìn như|nghe như|đọc như), (vô duyên|rỗng tuếch|nhạt nhẽo|thiếu lửa|đơ như)
    (làm xuống|sa sút|xuống phong độ|chểnh mảng|lơ là|quá thấp|quá chậm|quá kém)
    (lung tung|mờ nhạt|còn hơn $), như (robot|cái máy|con vẹt|trả bài)`,
  upset: `
    (bực|=tức|=ức|=cay|=chán|=nản|ức chế|điên|phát điên|khóc|tủi|=buồn|ấm ức|trời ơi|haizz|haiz|huhu|toang|
      stress|chịu luôn|bó tay|hết nói|khổ|ngán|😩|😤|😡|🙂|😭)`,
  glad: `
    (=vui|=sướng|=mừng|tự hào|phổng mũi|ấm lòng|nhẹ lòng|nhẹ cả người|nhẹ nhõm|thở phào|cảm động|xúc động|
      hạnh phúc|đã ghê|đã quá|lâng lâng|yeah|hehe|quý lắm)
    (=phê|=đã $|khỏe re|nhẹ người|nhẹ cả đầu|sướng rơn|vui ghê|vui quá|mừng quá|mát lòng|mát ruột|nở mũi|
      cười cả ngày|cười tủm tỉm|rưng rưng|ăn mừng|tự thưởng|có động lực|bõ công|đáng công|ngon lành|hihi|kaka|
      =yay)`,
  unit: `
    (đơn|bệnh nhân|bn|giường|bàn|tiết|lớp|=bé|=cháu|lượt|kiện|=ly|suất|phòng|cuộc gọi|khách|xe|chuyến|tiệc|
      bài|=ca|thùng|mã|điểm giao|công ty|đầu việc|học sinh|hs|món|mẫu)`,
  alert: '(điện thoại|đt|tin nhắn|zalo|chuông|thông báo|noti|group chat|nhóm chat|bộ đàm|=loa|hotline)',
  brief: `
    (yêu cầu|chỉ đạo|hướng dẫn|mục tiêu|định hướng|đề bài|quy trình|phân công|quy định|tiêu chí|ưu tiên|
      chiến lược|chính sách|công văn|phương án|concept|biểu mẫu|tiêu chuẩn|mô tả|tiêu đề)`,
  slight: `
    (=mỉa|=thách|=rủa|liếc xéo|nguýt|khinh|=hỗn|còn chối|thì chối|bĩu môi|cười khẩy|cười nhạt|thở dài|tỉnh bơ|
      làm lơ|lạnh tanh|sầm mặt|xị mặt|nhăn nhó|khó chịu|hậm hực|vùng vằng|mày tao|=chỉ mặt|la làng|gạt đi|
      gạt phắt|bóng gió|lên giọng|biết phận|so =đo|không =thèm|không chịu|nói hoài không|nhắc hoài|nhắc thì|
      góp ý thì|hỏi thì)
    (=đồn|=lườm|=bơ|=gắt|=cáu|quạu|=cọc cằn|=dỗi|=giận|=hằm hằm|=lơ|=nhại|=chọc|ghẹo|=vặc|=sẵng|=cự|=gây $|
      nguýt dài|lườm nguýt|cười đểu|cười mỉa|cười vào mặt|nhếch mép|trề môi|chép miệng|quay ngoắt|quay lưng|
      bỏ đi|đóng sầm|dập máy|cúp máy|tắt máy ngang|đá ghế|đập cửa|=ném|=quăng|=hất|giật phắt|tỉnh queo|
      trơ trơ|nhơn nhơn|cãi ngang|cãi cùn|chối bay|chối phăng|lật mặt|trở mặt|dạy đời|lên lớp|ra lệnh|sai như|
      kẻ cả|coi như không|không chào|không nói chuyện|không nhìn|chỉ tay ra cửa|đừng trách|liệu hồn|biết điều|
      kêu ca gì|ý kiến gì|ý kiến ý cò|nhiều chuyện|lắm chuyện|làm quá|nhạy cảm quá|kệ mày|kệ em|mặc kệ|tự lo|
      tự chịu|ráng chịu|thì nghỉ|thì về|thì biến|thì cút|nuốt cục tức|cắn răng|nhịn nhục|tức nghẹn|tức ứa|
      sôi máu|ức phát khóc)
    (nói|nhắc|hỏi|góp ý|cản|giải thích|xin|nhờ) [lại] [một câu] (thì|là) ~2 (bị|còn|lại|gắt|gây|quạu|cáu|kêu|
      chối|cãi)
    (bảo|kêu|nói|chê) @self [là] ~1 (keo|ki bo|nhiều chuyện|khó ở|nịnh|chảnh|láo|hỗn|ngu|lười|rảnh|điên|
      làm màu|ra vẻ|tính toán|ích kỷ|trẻ con|bép xép)
    (nói trống|sai như con|rêu rao|đá mình khỏi|xóa mình khỏi|kick mình|block mình|chặn mình|đừng hỏi nhiều|
      ai mà phục)`,
  occupation: `
    (thu ngân|phục vụ|lễ tân|bảo vệ|tạp vụ|thủ kho|kế toán|tài xế|lái xe|phụ xe|điều dưỡng|y tá|hộ lý|bác sĩ|
      dược sĩ|kỹ thuật|kỹ sư|thợ|shipper|pha chế|phụ bếp|bảo trì|văn thư|hành chính|nhân sự|giáo viên|qc|kcs)`,
  person: `
    (anh|chị|cô|chú|bác|thầy|ông|bà|bé|thằng|nhỏ) @occupation
    (=ảnh|=ổng|=bả|=chị|=anh|=cô|=chú|=bác|=thầy|mọi người|học trò|học sinh|sinh viên|gia đình|cả nhà|cả lớp|
      tụi nhỏ|anh em|chị em|độc giả)`,
  anxious: `
    (=lo|=sợ|=run|=hoảng|=cuống|=quýnh|=rén|=căng|lo quá|lo lắng|hoang mang|hồi hộp|thấp thỏm|bất an|
      phập phồng|nơm nớp|sốt ruột|sốt hết|sốt vó|nóng ruột|ruột gan|như lửa|lửa đốt|đống lửa|toát mồ hôi|
      vã mồ hôi|tim đập|thót tim|đau tim|đau bao tử|lạnh ngắt|lạnh gáy|lạnh sống lưng|mất ngủ|mất ăn|
      không ngủ được|áp lực|stress|toang|chết chắc|chết rồi|chết mất|tiêu rồi|xong đời|cứu $|cứu với|
      muốn khóc|rối bời|😰|😱)
    (quýnh quáng|luống cuống|cuống quýt|bủn rủn|run tay|đổ mồ hôi)
    (cuống lắm|cuống quá|lo tới|lo đến|lo muốn|lo phát|nuốt không trôi)
    linh cảm (xấu|không lành)`,
  hurt: `
    (=nhục|=quê|xấu hổ|ê mặt|ê chề|muối mặt|=đau|=buồn|=tủi|=cay|=ức|nóng mặt|đỏ mặt|cúi mặt|cứng họng|
      chết lặng|nghẹn|khóc|độn thổ)
    trước (mặt|cả|toàn|bao nhiêu)`,
  calm: `
    (bình thường|bình yên|yên ả|êm ru|nhẹ nhàng|thong thả|thoải mái|vừa sức|vừa phải|đều đều|thảnh thơi|
      dễ chịu|như thường|theo lịch|đúng lịch|không sao $|không có gì đặc biệt|cũng ổn|cũng vui|ổn cả|vui phết|
      nhàn)
    (lai rai|cũng vui vẻ|không có gì để kể|yên tĩnh|trời mát)`,
  transaction: `
    (hóa đơn|tiền cọc|bảo hành|đổi trả|tính tiền|trả tiền|viện phí|học phí|tiền ship|phí ship|đặt bàn|
      đặt phòng|phòng chờ|giao tới|lấy số)`,
};

export const GRAMMAR: Grammar = {
  negations: `
    (không|chưa|=đừng|=khỏi|=đỡ|=bớt|=ít) ~1
    (không|chưa|khỏi|đỡ|hết) [hề|còn|có|thấy] (bị|phải|được|có|thấy|hề|còn|cần|đến nỗi|đến mức) ~3
    @noOne ~4, (đâu có|làm gì có|có ai) ~3, (không|chưa) bao giờ ~3
    (=sẽ|=định|dự định|=cần|=tránh|=ráng|=sắp|=muốn|phải cố) ~3
    (=nếu|ước|ước gì|giá mà|giá như|hy vọng|hi vọng|=mong|=tưởng|cứ tưởng|phải chi|lỡ mà) ~6
    (mai|tuần sau|mục tiêu) (phải|cố|sẽ|ráng|là) ~3, hết ~1
    @outsider [mình] (bị|được|vừa|mới|đang|than|kể|cũng) ~7
    @outsider ~5 (=kể|=khoe) ~7
    (đọc báo|báo đăng|nghe đài|xem tin|thời sự|trên mạng) ~9
    @outsider ~5 (=than là|=than vãn|=than thở|=kể|=khoe|tâm sự) ...
    ^ [đứa|thằng|nhỏ|con|ông|bà|anh|chị] @outsider [mình] (bị|được|than|kể|dạo này|làm) ~9
    (chi nhánh|công ty|cty|xưởng|trường|quán|tiệm|viện) (khác|bên cạnh|đối diện|kế bên|người ta|nó|bạn) ~8
    (phim|truyện|clip|podcast|bài báo|bài viết|cuốn sách) (về|nói về|kể) ~8
    (có nên|phân vân) ~4, (ít khi|hiếm khi|hiếm có|chưa từng) ~3
    (bài|phóng sự|tin|khảo sát|tập huấn|nghiên cứu|luận văn|tiểu luận|chuyên đề|slide|quy định|tiết) về ~5
    @client ~6 (=kể|tâm sự|than thở) [chuyện] ..., không để [ai] ~2, (nhân vật|tiểu thuyết|kịch bản phim) ...
    (cuốn|sách) [nói|viết] về ~5`,
  terminators: `
    (nhưng|mà|nên|vì|=thì|và|rồi|vẫn), không (ngờ|hiểu sao|những|chỉ|dưng)
    chưa (bao giờ|từng) ~3 (như|đến|tới) (vậy|thế|này), (giúp|nói|làm|gánh|ra) đỡ, (ngồi|công) không
    sắp (xếp|tới hạn|đến hạn|hết hạn|trễ|kiệt|gục|bị|mất|cắt|đóng|giải|phá|tới lượt|đến lượt)
    (quyết|quy|nhất|khẳng|ổn|xác|chỉ|kiểm) định, (ý|tin) tưởng, muốn (xỉu|chết|khóc|gục|điên|nổ|đứt)
    (đổ|làm|gần|xong|ôm|gánh|dồn|đẩy|mất|nhận|cướp|giành|mệt|sai) hết
    con (trai|gái|dâu) cụ
    (sẽ|sắp) (dôi dư|cắt|giải thể|đóng cửa|sáp nhập|cho nghỉ|bị cắt|dư)
    (báo cáo|cần thơ|hết hạn|hết thử việc|hết thời hạn|sắp hết|hết cả|muốn độn thổ|muốn gì)
    cần (trước|gấp), (bún|giò|bánh|nem|cơm) chả, chả (cá|giò|lụa|mực)`,
  stopPhrases: `
    khách (sạn|quan), (xe|phòng) khách, (phần mềm|hệ thống|kỹ năng) quản lý
    (bộ phận|tổng đài|nhân viên|tiền|phí) hỗ trợ, sản =phụ khoa, từ chối khéo, (như|tưởng) mình là sếp
    (ot|tăng ca) [thì] [rất|khá|cực] (ít|hiếm), (tắc kè|dễ cưng|ban công|thú cưng)
    (một|cả|nguyên|nhìn) chồng (giấy|hồ sơ|sách|bài|chén)
    chồng (giấy|hồ sơ|sách|bài vở)`,
};
