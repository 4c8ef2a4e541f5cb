import type { Grammar, Phrases } from '../keywordMap';

export const SPELLINGS: Phrases = `
  không khong ko k kg khg hok hông hổng hem chả chẳng chang đéo méo đếch hong
  được dc đc duoc, rồi r rùi òi, gì j, với vs, mình minh mk mik tui tôi tớ tao t, em e, người ng, việc cv
  khách kh, quá wá wa, biết bit bik, giờ h g, phút p, nhiều nhìu, deadline dl, sếp sep, luôn lun, bị bi, ký kí
  lý lí, kỹ kĩ, vậy z, trước trc, buồn bùn, phải fai, cũng cx, nhưng nhg, vẫn vx, làm lm, nữa nx, mới ms
  nhắn nt, hôm hum, chưa chx, quên qên, thôi thui, sạc xạc, cảm cám`;

export const CLASSES: Record<string, Phrases> = {
  boss: `
    (sếp|leader|lead $|ktt|gđ|pgđ|tgđ|bgh|bgđ|qly|ql|cht|tp $|sup|=ad)
    (quản lý|giám đốc|quản đốc|cấp trên|lãnh đạo|giám hiệu|điều phối|thư ký tòa soạn|bí thư|đạo diễn|chủ tịch|
      giám sát|chỉ huy)
    (trưởng|phó) (phòng|nhóm|ca|khoa|ban|bộ phận|chuyền|team|tổ|quầy|kho|bộ môn|trạm|bưu cục|đoàn|chi nhánh|
      sàn|xưởng|bếp|tàu|dự án|lab|tua|kíp|vùng|khu)
    (tổ|ca|chuyền|nhóm|bếp|đội|kế toán|điều dưỡng|cửa hàng|xưởng|hiệu|viện|trạm|thuyền|máy|tiếp viên|quầy|kíp|
      khối|y tá|lễ tân|cục|thủ|kỹ sư|sĩ) (trưởng|phó)
    (anh|chị|ông|bà|cô|chú|a|c|team|tech) (lead|chủ|pm), (^|bị|được|với|mà|thì) (pm|lead)
    chủ (@premises|thầu|trại|vườn|salon|spa|gara|phòng khám|nhà thuốc|nhà hàng|khách sạn|lò|vựa)
    ^ =chủ (giam|@speechVerb|bắt|la|chửi|trừ|dọa|hứa|không|cứ|lại|khen), (luật sư|thầy|bác sĩ) hướng dẫn`,
  peer: `
    (đồng nghiệp|=đn|tester|đàn anh|sư phụ|anh em|tụi nó|ma =cũ)
    (cùng|chung) (team|phòng|ca|tổ|nhóm|chuyền|khoa|bộ phận|kíp|quầy|công ty|khối|tiệm|xưởng|bếp|lab|line|tua|
      hãng|sàn|cơ quan|đội|chốt|đoàn)
    làm (=cùng|chung|nhóm), (ca|kíp) (trước|sau|kia), (team|phòng|tổ|bộ phận|nhóm|chuyền|khoa) (bên|khác|kia)
    (bên|phòng|team|tụi|bộ phận|tổ|khoa) (sale|sales|kế toán|kho|marketing|mkt|kinh doanh|thiết kế|kỹ thuật|
      qc|qa|dev|bếp|design|vận hành|nhân sự|hành chính|mua hàng|sản xuất|pháp chế|account|content|backend|
      bảo trì|cskh|lễ tân|buồng|=dược|xét nghiệm|cắt)
    (@honorific|bạn|con|người) ~1 (cùng lớp|dạy cùng|kế bên|bên cạnh|lớp bên|bàn bên|ngồi cạnh|ngồi kế|
      ngồi sau|ngồi đối diện|cùng bàn|cùng tuyến|vào trước|mới vào)
    (@honorific|^) ca (đêm|sáng|chiều|ngày|tối) (lại|toàn|để|cứ|bỏ), (trong|cả) (team|tổ|nhóm|đội), cả phòng
    (đứa|người|ai) trong (phòng|khoa|ca|xưởng|bếp), mấy (bà|chị|ông|đứa|anh), (thợ|bếp) (chính|phụ|cả)
    (qc|sale|bếp|kho|dev|kế toán) (với|và) (sản xuất|kho|bàn|@occupation|sale), (bà|ông|nhỏ|thằng) thợ`,
  client: `
    khách [hàng]
    (bệnh nhân|người bệnh|phụ huynh|đối tác|đại lý|thân nhân|bn|cđt|=ph|phhs|thân chủ|cô dâu|chú rể|học viên|
      cư dân|sản phụ|=dân|nhãn hàng|bên a|=cụ)
    người (mua|nhận|nhà|dân|thuê|gửi|vay|dùng|xem|nộp thuế)
    chủ (đầu tư|nhà|xe|hàng|con|chó|mèo|căn|tàu|hộ|máy), (mẹ|ba|bố|nội|ngoại) [của|một] (bé|học sinh|hs|cháu)
    (ông|bà) cụ, (giường|=bàn) [số] #`,
  stranger: `
    (^ có|^ một|^ 1|có một) (ông|bà|anh|chị|cô|chú|bác), (ông|bà|cô|chú|bác|anh|chị) (thím|kia|nọ|say|xỉn)`,
  givenName: `
    (bình|châu|cúc|cường|diễm|dũng|duy|duyên|dương|đạt|đức|giang|hà|hải|hạnh|hằng|hân|hậu|hiền|hiếu|hoa|hòa|
      hoàng|hồng)
    (huệ|hùng|huyền|hưng|hương|khang|khánh|kiên|lan|lâm|liên|linh|loan|long|lộc|mai|mạnh|my|nam|nga|ngân|
      nghĩa|ngọc)
    (nhi|nhung|oanh|phong|phúc|phương|phượng|quang|quyên|quỳnh|sáu|sơn|tài|tâm|thanh|thảo|thắng|thịnh|thúy|
      thủy|thư|tiến)
    (trang|trâm|trinh|trung|tú|tuấn|tùng|tuyết|uyên|việt|vinh|vũ|vy|yến), (=bảy|=tám|=chín|=út)
    (lệ|mẫn|nhàn|phú|thoa|tín|liễu|nguyệt|xuân|kim|diệp|đào|lý|tân|trí|khôi|hào|quốc|thiện|tuyền)
    (=tư|=thu|=vân|=quân|=thành $)`,
  honorific: '(anh|chị|=cô|chú|bác|thầy|ông|bà|=dì|thằng|nhỏ|bé|đứa)',
  name: '(anh|chị|cô|chú|bác|thầy|ông|bà|=dì|thằng|nhỏ|bé|=bạn|a|c) @givenName',
  outsider: `
    (=vợ|=chồng|ny), (người yêu|bạn trai|bạn gái|bạn thân|hàng xóm|ông xã|bà xã|chủ trọ)
    (em|anh|chị) (họ|trai|gái|ruột|dâu|rể), (=mẹ|=bố|=ba|=má|=con|bạn|=cháu) mình, (đứa|thằng|nhỏ|con) bạn
    (con gái|con trai), ^ (=mẹ|=bố|=má), (bạn|đứa) cùng (phòng trọ|nhà|quê), với (vợ|chồng)
    (vợ|chồng) @self`,

  work: `
    (@premises|@occupation|việc|=ca|=khoa|chuyền|lương|=trực|=đơn|kpi|=tổ|đi làm|chỗ làm|nhân viên|
      công trường|doanh số|bộ phận|tan làm|học sinh|công nhân|bàn giao|quầy|phòng khám|bệnh viện|thực tập|
      =nghề|sản xuất|thi công|nghiệm thu|=thầu|cont|vật tư|nhà cung cấp|giao hàng|bán hàng|=tuyến|=cuốc|
      tiết|=dạy|=giảng|=thuế|bảo hành|sale|content|dev|ads|thi đua|menu|=bếp|siêu thị|bưu cục|ủy ban|
      =phường|=lớp|chấm bài|dự giờ|định mức|sản lượng|hoa hồng|=cọc|khách sạn|nhà thuốc|=gara|ngân hàng|
      tổng đài|=tour|=két|chấm công|phép|=ship|=spa|=salon|chỉ tiêu|biên chế|môi trường|phúc lợi|đãi ngộ|
      render|tiếp viên|=chốt|=gác|=trại|livestream|sự cố|ngân sách|thư viện|trình bày|thí nghiệm|wfh|cam|
      tờ khai|hóa đơn|=ae|thông quan)`,
  leisure: `
    (đá banh|đá bóng|cầu lông|chạy bộ|leo núi|du lịch|phim|đi chơi|nhậu|phượt|đám cưới|dọn nhà|chuyển nhà|
      đi bơi|đạp xe|pickleball|truyện|trông con|thể dục|họp lớp|ở nhà bị|nấu ăn|game|giảm cân|karaoke|
      rửa chén|rửa bát|tiểu thuyết|đánh cờ|câu cá|yoga|rank|thả diều|bố con|mẹ con|ông nội|chậu|=leo|trekking|
      bóng chuyền|bóng đá|tennis|bida|đi chợ|tủ lạnh|nhà mình|con mèo|concert|guitar)
    (xem|coi) (đá|bóng|banh)`,
  premises: `
    (công ty|cty|văn phòng|vp|cơ quan|xưởng|nhà máy|công trình|cửa hàng|chi nhánh|trung tâm|tòa soạn|studio|
      shop|tiệm|=quán|=kho|=trường|=viện|startup)`,
  jobVerb: `
    (làm|viết|chấm|soạn|sửa|fix|code|xử lý|giải quyết|nộp|gửi|lắp|ráp|=dựng|=vẽ|dịch|nhập|chốt|=ký|kiểm|
      đối chiếu|test|deploy|merge|=đóng|=gói|giao|chạy|thiết kế|thi công|=in|xuất|=tính|=gõ|=cắt|pha|nấu|
      =hàn|=may|=sơn|xây|=lát|=dán|khám|tiêm|=mổ|chụp|chỉnh|=dọn|=đếm|=đo|=dạy|trực|bưng|=lái|=bán|render|
      edit|check|duyệt)`,
  speechVerb: '(nói|bảo|kêu|=nhắn|=phán|=dặn)',
  task: `
    (báo cáo|dự án|hồ sơ|hợp đồng|đơn hàng|lô hàng|bản vẽ|giáo án|kế hoạch|đề án|tài liệu|chứng từ|hóa đơn|
      sổ sách|bảng lương|báo giá|tờ khai|quyết toán|thiết kế|tính năng|số liệu|bệnh án|bản thảo|bản dịch|
      chiến dịch|hạng mục|công nợ|kiểm kê|đề thi|dự toán|bài viết|đề xuất|kịch bản)
    (file|album|pipeline|đề cương|slide|mail|bctc|module)
    (tờ trình|văn bản|công văn|biên bản|sổ điểm|sáng kiến|mã hàng|bảng kê|bảng công|bài báo|bản tin|
      phóng sự|clip|video|banner|layout|proposal|luận văn|đề cương|đề tài|phương án|bài giảng)`,
  meeting: `
    (họp|cái meet|khẩu hiệu|giao ban|daily $|hội nghị|hội ý|hội chẩn|hội trường|retro|sơ kết|quán triệt|
      bình bầu|bình xét|trực tuyến với)
    sinh hoạt (chuyên môn|chi bộ|tổ|khoa)`,
  system: `
    (hệ thống|phần mềm|máy|mạng|chuyền|cổng|web|app)
    (server|wifi|điện|=lò|xe nâng|cẩu|máy in|máy chủ|tài khoản|đường truyền|=gas|thang máy|băng chuyền|vpn|
      pos|chữ ký số|token)`,
  supplies: `
    (vật tư|nguyên liệu|vật liệu|linh kiện|phụ tùng|phụ liệu|bán thành phẩm|hóa chất|xi măng|bê tông|bao bì|
      =vải|thép|gạch|=cát|=phôi|=mực|=gỗ|=cáp|=tem)`,
  prerequisite: `
    (@supplies|duyệt|chữ ký|xác nhận|cấp quyền|giấy phép|chứng từ|số liệu|mặt bằng|confirm|approve|
      giải ngân|bản vẽ|kết quả|báo giá|hàng về|tài liệu|nội dung|mật khẩu|con dấu|đóng dấu|quyết định|
      thanh toán|tạm ứng|kinh phí|thông quan|giấy tờ|chìa khóa|=lệnh)`,
  skill: '(kỹ năng|kiến thức|kinh nghiệm|=mẹo|=chiêu|bí quyết|phím tắt|thủ thuật|nghiệp vụ)',

  /** The writer. */
  self: '(mình|em|tụi mình|bọn mình|=toi)',
  /** Negative particles. */
  khong: '(không|chưa)',
  noOne: '(không|chưa) [có|một|thấy|có một] ai',
  /** Intensifiers that follow the word. */
  much: `
    (quá|ghê|lắm|thật|thiệt|vãi|vl|vcl|xỉu|kinh|dã man|luôn|thực sự|muốn chết|muốn xỉu|khủng khiếp|hết sức)`,
  lots: '(3|4|5|6|7|8|9|10|11|12|15|20|ba|bốn|năm|sáu|bảy|tám|chục|mấy|nhiều|n)',
  numeral: '(#|một|hai|ba|bốn|năm|=sáu|=bảy|=tám|chín|mười|vài|mấy|=nửa|chục)',
  /** A number from about 12 up. */
  dozens: `
    (##|mươi|chục|trăm|nghìn|=ngàn) [mốt|hai|ba|tư|lăm|sáu|bảy|tám|rưỡi]
    mười (hai|ba|bốn|lăm|sáu|bảy|tám|mấy)`,
  timeUnit: '(ngày|hôm|tiếng|tuần|giờ|phút|bữa|đêm)',
  clockTime: '@numeral giờ [#|rưỡi]',
  soon: `
    (=mai|=mốt|t2|t3|t4|t5|t6), (tuần|tháng) (sau|tới), (chiều|tối|đêm|trưa) nay, thứ (2|3|4|5|6|hai|sáu)
    cuối (tuần|tháng) này`,
  /** A long duration. */
  long: `
    (cả|nguyên|suốt|hết|mất|nửa|gần hết) (ngày|buổi|sáng|chiều|tuần|tháng|tiếng)
    (#|hai|ba|bốn|năm|mấy|một) (tiếng|ngày|hôm|tuần|tháng|bữa), (mãi|hoài|từ sáng|mòn mỏi|dài cổ)`,
  often: `
    (liên tục|liên tiếp|suốt|hoài|miết|liên miên|không ngừng|không ngớt|tới tấp|dồn dập|liền tù tì|inh ỏi|
      =ầm ĩ|ầm ầm)`,
  night: `
    (khuya|đêm|tối mịt|tối muộn|gần sáng|gà gáy|tới sáng|rạng sáng), (0|19|20|21|22|23) giờ, (tới|đến) =tối
    (7|8|9|10|11|12|bảy|tám|chín|mười) [giờ] [#|rưỡi] (tối|đêm|khuya|pm)
    (1|2|3|4|một|hai|ba) [giờ] [#|rưỡi] (sáng|đêm), (8|9|10|11|tám|chín|mười|mười một) giờ [#|rưỡi] mới`,
  dayOff: `
    (cuối tuần|chủ nhật|=cn|t7|thứ 7|thứ bảy|ngày nghỉ|ngày lễ|nghỉ lễ|nghỉ phép|ngày phép|nghỉ ốm|ngày off|
      đang phép|đang nghỉ thai sản|nghỉ tết|mùng #)`,

  /** Whoever was named last did it. */
  harsh: `
    (chửi|quát|=mắng|=nạt|=gắt|=cáu|=đì|=sỉ|khịa|=lườm|dọa|=hét|=gào|=xô|=tát|=đấm|=rủa|=miệt|huých)
    (la hét|to tiếng|lớn tiếng|nặng lời|gắt gỏng|đập bàn|xúc phạm|sỉ nhục|mạt sát|miệt thị|giận cá|mỉa mai|
      đá xéo|xỉa xói|châm chọc|bắt bẻ|làm khó|khó dễ|gây sự|kiếm chuyện|chèn ép|bắt nạt|ăn hiếp|coi thường|
      khinh thường|dằn mặt|quấy rối|lên mặt|hách dịch|mặt nặng|cộc lốc|thô lỗ|vô lý|quá đáng|ngang ngược|
      hằn học|văng tục|quát tháo|xưng mày|mày tao|trợn mắt|hất hàm|sừng sộ|làm nhục|chặn họng|dè bỉu|sửng cồ|
      hăm he|bán đứng|đâm thọt|soi mói)
    nổi (nóng|cáu|điên|khùng|giận), nói (móc|xấu|kháy|mỉa|xéo|đểu|=nặng|=mát|trống không), chơi (xấu|đểu|khăm)
    (tỏ|có) thái độ, thái độ (với|gì|khó chịu|ra mặt), túm (áo|cổ|tóc), =vu (oan|khống|cho)
    đổ (lỗi|thừa|tội|vấy|oan|hết cho|hết lên|lên đầu), trút (giận|hết lên|lên|vào)
    (mắng|nạt|ghét|ghim|hành) @self, =la =mình, (ném|quăng|vứt|chỉ|xỉa|chĩa|dí) ~3 (vào mặt|vô mặt|thẳng mặt)
    (=ném|=quăng|vứt|ném chùm) ~3 xuống (bàn|đất|sàn), (kêu|gọi|bảo|nói) @self là (đồ|con|thằng|thứ|loại)
    (bảo|kêu) [mình] (im đi|=câm|cút|=biến)
    (đối xử|coi|sai) [với] @self như (con|trẻ|người ở|osin|rác|tội phạm), =đổ cho mình
    (hắt|tạt|hất) ~1 (ly|cốc|nước|bia|tô)`,
  quarrel: `
    (cãi nhau|cãi lộn|cãi vã|=cự cãi|tranh cãi|gây lộn|đôi co|xích mích|mâu thuẫn|bất đồng|xung đột|va chạm|
      lục đục|hục hặc|bất hòa|đấu đá|=cãi)
    (choảng|chửi|cự|gây|đánh|chiến|cắn|giận|ghét|đổ cho|khịa|giành|từ mặt|kình) nhau, lời qua tiếng lại
    chiến tranh lạnh, (căng|căng thẳng|to tiếng|lớn tiếng) với, không [thèm] nhìn mặt, như chó với mèo
    động tay động chân, đá bóng qua`,
  unkind: `
    (khó tính|khó ở|khó chịu|khó chiều|khó ưa|=hãm|toxic|hống hách|độc đoán|gia trưởng|vô duyên|mất dạy|=láo|
      =hỗn|xấu tính|hai mặt|ích kỷ|nhỏ nhen|trời ơi)
    (bảo thủ|nóng tính|lạm quyền|giả tạo)`,
  /** Negative judgements of work. */
  poorly: `
    (@inept|cẩu thả|=ẩu|=yếu|=chậm|xấu|=nhạt|lười|=ngu|sơ sài|hời hợt|lủng củng|rời rạc|vô trách nhiệm|
      chậm chạp|vớ vẩn|thất vọng|lộn xộn|=bẩn|=dơ|=sến|=phèn|buồn ngủ|nhàm chán|khó hiểu|lan man|non tay|
      nghiệp dư|vứt đi|thấp nhất|đội sổ|qua loa|=méo|=mặn|khô khan|cứng nhắc|dài dòng|lỗi thời|thụ động|
      kém cỏi|thảm họa|ngớ ngẩn|vô hồn|toàn lỗi|ai dám|ai thèm|học lại|cần cải thiện|có vấn đề|nhạt nhẽo|
      sa sút|chểnh mảng|lơ là|dở ẹc|bảo =thủ|=đơ|=rác)
    thiếu (trách nhiệm|chuyên|chủ động|đầu tư|cẩn thận|năng lực|tập trung|chiều sâu|tương tác|sáng tạo|
      nhiệt tình|logic|kỹ năng|muối|thuyết phục|hợp tác|ý thức|đồng cảm|lửa)
    @khong (đạt|chuyên nghiệp|có tâm|biết làm|có não|được việc|dùng được|có hồn|bằng|ổn|chấp nhận|ai đọc|
      có gì mới|ra hồn)
    như (hạch|sinh viên|trẻ con|con nít|mèo|google|học sinh|cám|robot|cái máy|trả bài|thực tập)
    khó (hợp tác|đọc|nghe|coi|nuốt), thua (thằng|đứa|con|cả|xa), (cuối|chót|bét) bảng
    quá (thấp|chậm|kém|tệ|nhạt)`,
  /** Negative judgements of a person's ability. */
  inept: `
    (=kém|=dở|=tệ|=dốt|=gà|=phế|=cùi|=vụng|=đần|=rỗng|vô dụng|yếu kém|chậm hiểu|tầm thường|lơ ngơ|cục tạ|
      thùng rỗng|vụng về|lạc lõng|đồ bỏ|nửa mùa|thất bại|ăn hại|bỏ đi|không ra gì|ngu ngốc|ngu quá|kém quá|
      dở quá|tệ quá|dở tệ)`,
  upset: `
    (bực|=tức|=ức|=cay|=chán|=nản|ức chế|điên|phát điên|khóc|tủi|=buồn|ấm ức|trời ơi|haizz|haiz|huhu|toang|
      stress|chịu luôn|bó tay|hết nói|khổ|ngán|😩|😤|😡|🙂|😭)`,
  glad: `
    (=vui|=sướng|=mừng|tự hào|phổng mũi|ấm lòng|vững dạ|nhẹ lòng|nhẹ cả người|nhẹ nhõm|thở phào|cảm động|
      xúc động|hạnh phúc|đã ghê|đã quá|lâng lâng|yeah|hehe|quý lắm)
    (=phê|=đã $|khỏe re|nhẹ người|sướng rơn|vui ghê|vui quá|mừng quá|nở mũi|rưng rưng|ăn mừng|tự thưởng|
      bõ công|đáng công|ngon lành|hihi|kaka|=yay)`,
  unit: `
    (đơn|bệnh nhân|bn|giường|bàn|tiết|lớp|=bé|=cháu|lượt|kiện|=ly|suất|phòng|cuộc gọi|khách|xe|chuyến|tiệc|
      bài|=ca|thùng|mã|điểm giao|công ty|đầu việc|học sinh|hs|món|mẫu|bill|inbox|=vụ|cuốn|số khám|cuốc|toa|
      mâm|hộ|tấn|ticket|task|cont|order|phiếu|=tô|=bộ)`,
  alert: '(điện thoại|đt|tin nhắn|zalo|chuông|thông báo|noti|group chat|nhóm chat|bộ đàm|=loa|hotline)',
  brief: `
    (yêu cầu|chỉ đạo|hướng dẫn|mục tiêu|định hướng|đề bài|quy trình|phân công|quy định|tiêu chí|ưu tiên|
      chiến lược|chính sách|công văn|phương án|concept|biểu mẫu|tiêu chuẩn|mô tả|nhiệm vụ)`,
  slight: `
    (=mỉa|=thách|liếc xéo|nguýt|khinh|=hỗn|còn chối|thì chối|bĩu môi|tỉnh bơ|làm lơ|sầm mặt|nhăn nhó|khó chịu|
      hậm hực|=chỉ mặt|la làng|=gạt|bóng gió|lên giọng|so =đo|không =thèm|không chịu|nhắc hoài|=đồn|=bơ|quạu|
      =cọc cằn|=dỗi|=giận|=lơ|=nhại|=vặc|=sẵng|=cự|=gây $|đóng sầm|dập máy|cúp máy|đá ghế|đập cửa|=ném|=quăng|
      =hất|chối bay|lật mặt|trở mặt|dạy đời|ra lệnh|không chào|đừng trách|liệu hồn|biết điều|nhiều chuyện|
      lắm chuyện|kệ mày|tự lo|tự chịu|cục tức|sôi máu|rêu rao|giỏi thì|kêu ca gì|trừng mắt|vênh mặt|đá thúng|
      bố đời|biết tay|=xấc|cãi ngang|=véo|=đe|hồi nào|khó ở|biết gì mà|đừng hỏi nhiều)
    cười (khẩy|nhạt|đểu|mỉa|vào mặt), (đá|xóa|kick|chặn) mình (khỏi|ra|luôn)
    (lôi|đem) ~3 ra (đùa|giỡn|làm trò|cười)
    (nói|nhắc|hỏi|góp ý|thắc mắc|xin|nhờ) ~3 (thì|là) ~2 (gắt|gây|quạu|cáu|chối|cãi)`,
  /** A hostile act whose subject is a pronoun, so the person may be named a sentence earlier. */
  retort: `
    (=ổng|=bả|=ảnh|=họ|=nó|thì @honorific|@honorific còn|@honorific ấy|@honorific lại) ~2 (@harsh|@slight)`,
  occupation: `
    (thu ngân|phục vụ|lễ tân|bảo vệ|tạp vụ|thủ kho|kế toán|tài xế|lái xe|phụ xe|điều dưỡng|y tá|hộ lý|
      bác sĩ|dược sĩ|kỹ thuật|kỹ sư|thợ|shipper|pha chế|phụ bếp|bảo trì|văn thư|hành chính|nhân sự|
      giáo viên|qc|kcs)`,
  person: `
    (anh|chị|cô|chú|bác|thầy|ông|bà|bé|thằng|nhỏ) @occupation
    (=ảnh|=ổng|=bả|=chị|=anh|=cô|=chú|=bác|=thầy|mọi người|học trò|học sinh|sinh viên|gia đình|cả nhà|
      cả lớp|tụi nhỏ|anh em|chị em|độc giả)`,
  anxious: `
    (=lo|=sợ|=run|=hoảng|cuống|quýnh $|=rén|=căng|hoang mang|hồi hộp|thấp thỏm|bất an|sốt ruột|sốt vó|
      nóng ruột|ruột gan|như lửa|lửa đốt|đống lửa|toát mồ hôi|tim đập|thót tim|đứng tim|cồn cào|đau tim|
      lạnh ngắt|mất ngủ|mất ăn|không ngủ được|áp lực|stress|toang|chết chắc|chết rồi|tiêu rồi|cứu $|cứu với|
      muốn khóc|😰|😱)
    (quýnh quáng|luống cuống|bủn rủn), cuống (lắm|quá|hết|lên), (xỉu ngang|nín thở), quặn (bụng|ruột|thắt)`,
  hurt: `
    (=nhục|=quê|xấu hổ|muối mặt|=tủi|nóng mặt|đỏ mặt|cúi mặt|chết lặng|độn thổ)
    trước (mặt khách|cả|toàn|bao nhiêu)`,
  calm: `
    (bình thường|yên ả|êm ru|nhẹ nhàng|thong thả|thoải mái|vừa sức|vừa phải|đều đều|dễ chịu|như thường|
      theo lịch|đúng lịch|không sao $|không có gì đặc biệt|cũng ổn|ổn cả|vui phết|nhàn)
    (lai rai|yên tĩnh|trời mát|còn lâu|còn xa|không vội|như mọi|vắng khách|rảnh|hài $|cho vui)`,
  transaction: `
    (hóa đơn|tiền cọc|bảo hành|đổi trả|tính tiền|trả tiền|viện phí|học phí|tiền ship|phí ship|đặt bàn|
      đặt phòng|giao tới|lấy số)`,
};

export const GRAMMAR: Grammar = {
  negations: `
    (không|chưa|=đừng|=khỏi|=đỡ|=bớt|=ít) ~1, không ~3 gì (hết|cả)
    (không|chưa|khỏi|đỡ|hết) [hề|còn|có|thấy] (bị|phải|được|có|thấy|hề|còn|cần|đến nỗi|đến mức) ~3, @noOne ~4
    (đâu có|làm gì có|có ai|@khong bao giờ|ít khi|hiếm khi|chưa từng) ~3
    (=sẽ|=định|dự định|=cần|=tránh|=ráng|=sắp|=muốn|phải cố|có nên|phân vân) ~3
    (=nếu|ước|giá mà|giá như|hy vọng|hi vọng|=mong|=tưởng|cứ tưởng|tưởng đâu|tưởng bị|tưởng phải|phải chi|
      lỡ mà) ~6
    (mai|tuần sau|mục tiêu) (phải|cố|sẽ|ráng|là) ~3, (^|đã|là|cũng|nay) hết ~1
    @outsider [@self] (bị|được|vừa|mới|đang|than|kể|cũng|dạo này|làm ở|tăng ca|đi làm) ~9
    @outsider ~5 (=than|kể|=khoe|tâm sự) ...
    (@client|@occupation|xe ôm) ~6 (=kể|tâm sự|than thở|kể chuyện|kể hồi) ...
    (đọc báo|báo đăng|nghe đài|xem tin|đọc tin|thời sự|trên mạng) ~9
    (@premises|ngành|chỗ) (khác|bên cạnh|đối diện|kế bên|người ta|nó|=bạn|chồng|vợ) ~8
    (clip|podcast|bài|báo|viết|sách|cuốn|phóng sự|tin|khảo sát|tập huấn|nghiên cứu|luận văn|chuyên đề|slide|
      quy định|tiết) [nói] =về ~6
    (nhân vật|tiểu thuyết|trong phim|bộ phim|coi phim|xem phim|nữ chính|nam chính|nằm mơ|mơ thấy) ...
    ^ [đi] (chơi game|đá banh|đá bóng|đánh cờ|đánh cầu|leo rank|ăn lẩu|ăn phở|chạy bộ|tập gym) ~8
    ^ (=con|=cháu|cu|bé nhà) (được|bị|đi|học|thi|tập) ~8, ^ @outsider [@self] (bị|được|dạo này) ...
    (=xin|cho @self xin) ~4, ^ @outsider ... (kể|=than) ...
    ^ (=vợ|=chồng|ny) [@self] (chạy|cày|họp|trực|mất|cãi|lo) ~5
    (=leo|đạp xe|đi bơi|phượt|dọn nhà) ~4 (=về|xong) ...`,
  terminators: `
    (nhưng|mà|nên|vì|=thì|và|vẫn|còn mình), không (ngờ|hiểu sao|những|chỉ|dưng|công|lương|tên)
    (giúp|nói|làm|gánh|ra) đỡ, (ngồi|công) không, sắp (xếp|tới|đến|hết|trễ|kiệt|gục|bị|mất|phá|vô|về)
    (sẽ|sắp) [bị] (dôi dư|cắt|giải thể|đóng|sáp nhập|cho nghỉ|dư|giảm|sa thải|layoff|lay off|dẹp|sang)
    (quyết|quy|nhất|khẳng|ổn|xác|chỉ|kiểm|thẩm) định, định (mức|vị|kỳ|hướng), (ý|tin) tưởng
    muốn (xỉu|chết|khóc|gục|điên|nổ|đứt|rụng|gãy|độn thổ|gì|chui)
    (báo cáo|cần thơ|cần trước|cần gấp|chỉ cần|ra khỏi)
    hết (hạn|thử việc|hợp đồng|ca|giờ|mùa|tháng|quý|năm|đơn|cả), (bún|giò|bánh|nem|cơm) chả
    chả (cá|giò|lụa)`,
  stopPhrases: `
    khách (sạn|quan), (xe|phòng) khách, (phần mềm|hệ thống|kỹ năng) quản lý
    (bộ phận|phòng|đội|tổ|tổng đài|nhân viên|tiền|phí) hỗ trợ, (ot|tăng ca) [thì] [rất|khá|cực] (ít|hiếm)
    (tắc kè|dễ cưng|ban công), (như|tưởng) mình là sếp, (cái|cây|máy|bật|tắt|tổng|bao) (quạt|quát)
    (tương|muối|trái|quả|chậu|cây|tiêu|mắm|chanh|tỏi) ớt, (làm bánh|gửi xe|nấu cơm)
    (mang|đem|đưa|số|chụp|thẻ|quên) cd, chợ ~3 họp`,
};
