import type { Grammar, Phrases } from '../keywordMap';

export const SPELLINGS: Phrases = `
  không khong ko k kg khg hok hông hổng hem chả chẳng chang đéo méo đếch hong, được dc đc duoc, rồi r rùi òi, gì j, với vs
  mình minh mk mik tui tôi tớ tao t, em e, người ng, việc cv, khách kh, quá wá wa, biết bit bik, giờ h g, phút p, nhiều nhìu
  deadline dl, sếp sep, luôn lun, bị bi, ký kí, lý lí, kỹ kĩ, vậy z, trước trc, buồn bùn, phải fai`;

export const CLASSES: Record<string, Phrases> = {
  boss: `(sếp|leader|lead $|ktt|gđ|pgđ|tgđ|bgh|bgđ|qly), (quản lý|giám đốc|quản đốc|cấp trên|lãnh đạo|hiệu trưởng|hiệu phó|ban giám hiệu)
    (trưởng|phó) (phòng|nhóm|ca|khoa|ban|bộ phận|chuyền|team|tổ|quầy|kho|bộ môn), (tổ|ca|chuyền|nhóm|bếp|đội|kế toán|điều dưỡng|cửa hàng|chỉ huy|xưởng) trưởng
    (anh|chị|ông|bà|cô|chú|a|c|team|tech) (lead|chủ|pm), chủ (quán|tiệm|shop|xưởng|thầu), (^|bị|được|với) (pm|lead|giám sát)
    (tổ phó|chủ tịch|chủ trại|viện trưởng|cai thầu|ông cai|sup|điều phối)`,
  peer: `đồng nghiệp, (=đn|tester), cùng (team|phòng|ca|tổ|nhóm|chuyền|khoa|bộ phận|kíp|quầy|công ty), làm (cùng|chung), (ca|kíp) (trước|sau|kia)
    (team|phòng|tổ|bộ phận|nhóm|chuyền) (bên|khác|kia), (bên|phòng|team|tụi|bộ phận) (sale|sales|kế toán|kho|marketing|mkt|kinh doanh|thiết kế|kỹ thuật|qc|qa|dev|bếp|design|vận hành)
    (bà|ông|chị|anh|đứa|thằng|nhỏ|bạn|con) [ngồi|bàn] (kế bên|bên cạnh|cạnh), (trong|cả) (team|tổ|nhóm), mấy (bà|chị|ông|đứa|anh) (trong|cùng|bên)
    (cả đội|trong đội|trong ca|anh em|tụi nó|làm nhóm), (qc|sale|bếp|kho|dev|kế toán) (với|và) (sản xuất|kho|bàn|phục vụ|kế toán|kỹ thuật|sale)`,
  client: `khách [hàng], (bệnh nhân|người bệnh|phụ huynh|đối tác|đại lý|chủ đầu tư|người mua|người nhận|thân nhân|người nhà|bn|cđt|=ph|phhs), (mẹ|ba|bố) (bé|học sinh|của bé|một bé)
    (thân chủ|chủ nhà|chủ xe|chủ hàng|cô dâu|học viên|hội viên|cư dân|người dân|con nợ|sản phụ), (ông|bà) cụ, giường #, chủ con`,
  givenName: `(an|bảo|bình|châu|chi|cúc|cường|diễm|dung|dũng|duy|duyên|dương|đạt|đức|giang|hà|hải|hạnh|hằng|hân|hậu|hiền|hiếu|hoa|hòa|hoàng|hồng)
    (huệ|hùng|huy|huyền|hưng|hương|khang|khánh|khoa|kiên|lan|lâm|liên|linh|loan|long|lộc|ly|mai|mạnh|minh|my|nam|nga|ngân|nghĩa|ngọc)
    (nhi|nhung|oanh|phong|phúc|phương|phượng|quang|quân|quyên|quỳnh|sáu|sơn|tài|tâm|thanh|thành|thảo|thắng|thịnh|thu|thúy|thủy|thư|tiến)
    (toàn|trang|trâm|trinh|trung|tú|tuấn|tùng|tuyết|tư|uyên|vân|việt|vinh|vũ|vy|yến)`,
  name: '(anh|chị|cô|chú|bác|thầy|ông|bà|thằng|con|nhỏ|bé|bạn|a|c) @givenName',
  outsider: `(=vợ|=chồng|ny), (người yêu|bạn trai|bạn gái|bạn thân|hàng xóm|ông xã|bà xã|chủ trọ|bạn cùng trọ), (em|anh|chị) (họ|trai|gái|ruột|dâu|rể), (=mẹ|=bố|=ba|=má|=con|bạn|=cháu) mình, (đứa|thằng|nhỏ|con) bạn
    (con gái|con trai|thằng út|bé út|nhỏ em|thằng em), ^ (=mẹ|=bố|=má)`,

  work: `(việc|cty|=ca|xưởng|=khoa|kho|chuyền|lương|=trực|=đơn|kpi|=tổ), (công ty|cơ quan|văn phòng|đi làm|chỗ làm|nhân viên|công trình|công trường|doanh số|nhân sự|bộ phận|cả phòng|tan làm|kế toán|học sinh|công nhân|cửa hàng|bàn giao)
    (ca đêm|ca sáng|ca chiều|hết ca|tan ca|vào ca|đầu ca|cuối ca|ra trực|tăng ca|quầy|tiệm|nhà máy|chi nhánh|phòng khám|bệnh viện|điều dưỡng|bác sĩ|giáo viên|kỹ sư|=thợ|tài xế|shipper|thực tập|thử việc|=nghề|nghề này|sản xuất|kỹ thuật|thi công|nghiệm thu|bê tông|=thầu|cont|vật tư|phụ tùng|nhà cung cấp|giao hàng|bán hàng|xe hàng|=tuyến|=cuốc|=tiết|=dạy|đứng lớp|=giảng|=thuế|bảo hành|sale|content|qc|dev|ads|pháp chế|công văn|thi đua|y lệnh|=toa|menu|=lính|thâm niên)`,
  leisure: `(đá banh|đá bóng|cầu lông|chạy bộ|leo núi|du lịch|xem phim|cày phim|bộ phim|đi chơi|đi nhậu|đi phượt|đám cưới|dọn nhà|chuyển nhà|đi bơi|đạp xe|pickleball|đọc truyện|trông con|thể dục|xem bóng)
    (họp lớp|ở nhà bị|nồi cá|nấu ăn|làm bánh|coi phim|coi đá|xem đá|chơi game|giảm cân|thi đại học|karaoke)`,
  task: `(báo cáo|dự án|hồ sơ|hợp đồng|đơn hàng|lô hàng|bản vẽ|giáo án|kế hoạch|đề án|tài liệu|chứng từ|hóa đơn|sổ sách|bảng lương|báo giá|tờ khai|quyết toán|thiết kế|tính năng|số liệu|bệnh án|bản thảo|bản dịch|chiến dịch|hạng mục|công nợ|kiểm kê|đề thi|dự toán|bài viết|đề xuất|kịch bản)
    (file|slide|mail|bctc|module)`,
  meeting: `(họp|giao ban|daily $|họp hành)
    (hội nghị|hội ý|hội đồng sư phạm|sinh hoạt chuyên môn|sinh hoạt chi bộ)`,
  system: '(hệ thống|phần mềm|máy|mạng|chuyền|cổng|web|app)',
  goAhead:
    '(duyệt|phê duyệt|chữ ký|xác nhận|cấp quyền|vật tư|nguyên liệu|vật liệu|linh kiện|phụ tùng|phụ liệu|giấy phép|chứng từ|số liệu|mặt bằng|confirm|approve|giải ngân)',
  skill: '(kỹ năng|kiến thức|kinh nghiệm|=mẹo|=chiêu|bí quyết|phím tắt|thủ thuật|nghiệp vụ)',

  /** The writer. Kept apart from the English `@me`, which is also "mẹ" without its accent. */
  self: '(mình|em|tụi mình|bọn mình|=toi)',
  khong: '(không|chưa)',
  noOne: '(không|chưa) [có|một|thấy|có một] ai',
  much: '(quá|ghê|lắm|thật|thiệt|vãi|vl|vcl|xỉu|kinh|dã man|luôn|thực sự|muốn chết|muốn xỉu|gần chết|khủng khiếp|hết sức)',
  lots: '(3|4|5|6|7|8|9|10|11|12|15|20|ba|bốn|năm|sáu|bảy|tám|chục|mấy|nhiều|n)',
  long: `(cả|nguyên|suốt|hết|mất|nửa|gần hết) (ngày|buổi|sáng|chiều|tuần|tháng|tiếng), (#|hai|ba|bốn|năm|mấy|một) (tiếng|ngày|hôm|tuần|tháng|bữa), (mãi|hoài|từ sáng|mòn mỏi|dài cổ|mỏi mòn)`,
  often:
    '(liên tục|liên tiếp|suốt|hoài|miết|liên miên|không ngừng|không ngớt|tới tấp|dồn dập|liên hồi|liền tù tì|inh ỏi|ầm ĩ|ầm ầm)',
  night: `(khuya|nửa đêm|đêm|tối mịt|tối muộn|gần sáng|rạng sáng), (7|8|9|10|11|12|bảy|tám|chín|mười) [giờ] [#|rưỡi] (tối|đêm|khuya|pm), (1|2|3|4|một|hai|ba) [giờ] [#|rưỡi] (sáng|đêm), (19|20|21|22|23) giờ`,
  dayOff:
    '(cuối tuần|chủ nhật|=cn|t7|thứ 7|thứ bảy|ngày nghỉ|ngày lễ|nghỉ lễ|nghỉ phép|ngày phép|nghỉ ốm|ngày off|mùng #)',

  /** Whoever was named last did it. */
  harsh: `(chửi|quát|=mắng|=nạt|=gắt|=cáu|=đì|=sỉ|=khịa|=lườm|=dọa|=hét|=gào), (la mắng|la hét|to tiếng|lớn tiếng|nặng lời|gắt gỏng|cáu gắt|nổi nóng|nổi cáu|nổi điên|nổi khùng|nổi giận|đập bàn|xúc phạm|sỉ nhục|lăng mạ|mạt sát|miệt thị|đe dọa|hăm dọa|trút giận|giận cá)
    (mỉa mai|móc mỉa|đá xéo|đá đểu|cà khịa|xỉa xói|châm chọc|chì chiết|cạnh khóe|hạch sách|hoạnh họe|bắt bẻ|làm khó|gây khó dễ|gây sự|kiếm chuyện|chèn ép|bắt nạt|ăn hiếp|trù dập|coi thường|khinh thường|hạ nhục|dằn mặt|vu oan|vu khống|quấy rối|chơi xấu|lên mặt|hách dịch)
    nói (móc|xấu|kháy|mỉa|xéo|đểu|nặng|trống không), (tỏ|có) thái độ, thái độ (với|lồi lõm|khó chịu|ra mặt), mặt nặng mày nhẹ, (cộc lốc|khó nghe|thô lỗ|vô lý|quá đáng|ngang ngược|hằn học|xấc xược), đổ (lỗi|thừa|tội|vấy|oan|hết cho|hết lên|lên đầu|cho mình), (la|mắng|nạt|đì|ghét|ghim|hành) @self, (ném|quăng|vứt|chỉ) ~3 (vào mặt|vô mặt|xuống bàn)`,
  quarrel: `(cãi nhau|cãi lộn|cãi vã|cự cãi|tranh cãi|gây lộn|gây gổ|đôi co|xích mích|mâu thuẫn|bất đồng|xung đột|va chạm|lục đục|khẩu chiến|hục hặc|bất hòa|đấu đá|=cãi), (choảng|chửi|cự|gây|đánh) nhau, lời qua tiếng lại, chiến tranh lạnh, (căng|căng thẳng|to tiếng|lớn tiếng) với, không [thèm] nhìn mặt`,
  unkind:
    '(khó tính|khó ở|khó chịu|khó chiều|khó ưa|=hãm|toxic|hống hách|độc đoán|gia trưởng|vô duyên|mất dạy|bất lịch sự|=láo|=hỗn|trịch thượng|xấu tính|hai mặt|ích kỷ|nhỏ nhen|cà chớn|oái oăm|trời ơi|củ chuối|dở hơi|hắc ám)',
  poorly: `(cẩu thả|=ẩu|=dở|=tệ|=kém|=yếu|=chậm|=xấu|=nhạt|=lười|=ngu|=dốt|sơ sài|hời hợt|lủng củng|rời rạc|vô dụng|vô trách nhiệm|chậm chạp|lề mề|vớ vẩn|như hạch|như rác|như sinh viên|chống đối|thất vọng|lộn xộn), thiếu (trách nhiệm|chuyên nghiệp|chủ động|đầu tư|cẩn thận|năng lực|tập trung|chiều sâu), @khong (đạt|ra gì|chuyên nghiệp|có tâm|biết làm|có não|được việc|nên thân|tới)
    (=bẩn|=dơ|=sến|=quê|=phèn|buồn ngủ|nhàm chán|khó hiểu|lan man|non tay|nghiệp dư|rập khuôn|như trẻ con|như con nít|thiếu tương tác|thiếu sáng tạo|thiếu nhiệt tình|không dùng được|không có hồn|vứt đi|mà cũng nộp|thấp nhất|đội sổ)`,
  upset: `(bực|=tức|=ức|=cay|=chán|=nản|ức chế|điên|phát điên|khóc|tủi|=buồn|ấm ức|trời ơi|haizz|haiz|huhu|toang|stress|chịu luôn|bó tay|hết nói|khổ|ngán|😩|😤|😡|🙂|😭)`,
  glad: `(=vui|=sướng|=mừng|tự hào|phổng mũi|ấm lòng|nhẹ lòng|nhẹ cả người|nhẹ nhõm|thở phào|cảm động|xúc động|hạnh phúc|đã ghê|đã quá|lâng lâng|yeah|hehe|quý lắm)`,
  unit: `(đơn|bệnh nhân|bn|giường|bàn|tiết|lớp|=bé|=cháu|lượt|kiện|=ly|suất|phòng|cuộc gọi|khách|xe|chuyến|tiệc|bài|=ca|thùng|mã|điểm giao|công ty|đầu việc|học sinh|hs|món|mẫu)`,
  alert: `(điện thoại|đt|tin nhắn|zalo|chuông|thông báo|noti|group|bộ đàm|=loa|hotline)`,
  brief: `(yêu cầu|chỉ đạo|hướng dẫn|mục tiêu|định hướng|đề bài|quy trình|phân công|quy định|tiêu chí|ưu tiên|chiến lược|chính sách|công văn|phương án|concept|biểu mẫu|tiêu chuẩn|mô tả|tiêu đề)`,
  slight: `(=mỉa|=thách|=rủa|=liếc|=nguýt|=khinh|=hỗn|=chối|bĩu môi|cười khẩy|cười nhạt|thở dài|tỉnh bơ|làm lơ|lạnh tanh|sầm mặt|xị mặt|nhăn nhó|khó chịu|hậm hực|vùng vằng|mày tao|chỉ mặt|la làng|gạt đi|gạt phắt|bóng gió|lên giọng|biết phận|so đo|không thèm|không chịu|nói hoài không|nhắc hoài|nhắc thì|góp ý thì|hỏi thì)`,
};

export const GRAMMAR: Grammar = {
  negations: `(không|chưa|=đừng|=khỏi|=đỡ|=bớt|=ít) ~1, (không|chưa|khỏi|đỡ|hết) [hề|còn|có|thấy] (bị|phải|được|có|thấy|hề|còn|cần|đến nỗi|đến mức) ~3, @noOne ~4, (đâu có|làm gì có|có ai) ~3, (không|chưa) bao giờ ~3
    (=sẽ|=định|dự định|=cần|=tránh|=ráng|=sắp|=muốn|phải cố) ~3, (=nếu|=ước|ước gì|giá mà|giá như|hy vọng|hi vọng|=mong|=tưởng|cứ tưởng|phải chi|lỡ mà) ~6, (mai|tuần sau|mục tiêu) (phải|cố|sẽ|ráng|là) ~3, hết ~1
    @outsider [mình] (bị|được|vừa|mới|đang|than|kể|cũng) ~7
    @outsider ~5 (=than|=kể|=khoe) ~7, (đọc báo|báo đăng|nghe đài|xem tin|thời sự|trên mạng) ~9`,
  terminators: `(nhưng|mà|nên|vì|=thì|và|rồi|vẫn), không (ngờ|hiểu sao|những|chỉ|dưng), chưa (bao giờ|từng) ~3 (như|đến|tới) (vậy|thế|này), (giúp|nói|làm|gánh|ra) đỡ, (ngồi|công) không, sắp (xếp|tới hạn|đến hạn|hết hạn|trễ|kiệt|gục|bị|mất|cắt|đóng|giải|phá|tới lượt|đến lượt), (quyết|quy|nhất|khẳng|ổn|xác|chỉ|kiểm) định, (ý|tin) tưởng, muốn (xỉu|chết|khóc|gục|điên|nổ|đứt), (đổ|làm|gần|xong|ôm|gánh|dồn|đẩy|mất|nhận|cướp|giành|mệt|sai) hết`,
  stopPhrases:
    'khách (sạn|quan), (xe|phòng) khách, (phần mềm|hệ thống|kỹ năng) quản lý, (bộ phận|tổng đài|nhân viên|tiền|phí) hỗ trợ',
};
