import type { Story } from './story';

/** A nurse in a city hospital's outpatient department, who is starting to lead a shift. */
export const NURSE: Story = {
  weekday: 0,
  onThatWeekday: [
    [
      {
        at: '17:20',
        mood: 2,
        choice: 'too-much',
        note: 'Mới 9 giờ đã phát tới số 180. Cả buổi sáng chưa uống được ngụm nước.',
      },
    ],
    [
      {
        at: '12:10',
        mood: 2,
        choice: 'covering-others',
        note: 'Thảo nghỉ chăm con, mình ôm luôn hai phòng khám.',
      },
      {
        at: '20:45',
        mood: 2,
        eventType: 'workload',
        title: 'Một mình hai phòng khám',
        moment:
          'Đầu giờ chị Hạnh hỏi: "Em coi luôn phòng 5 được không?" Mình đáp "Dạ được" theo thói quen. Tới trưa thì hồ sơ chất thành chồng, mình chạy qua chạy lại, hộp cơm để tới ba giờ chiều vẫn còn nguyên.',
        values: ['quality', 'balance'],
        valueNote: 'Mình muốn mỗi người bệnh được dặn dò tử tế trước khi ra về.',
        takeaway:
          'Lần tới được giao thêm phòng, mình sẽ nói rõ mình lo được tới đâu và xin thêm một bạn phụ.',
        topic: 'boundaries',
      },
    ],
    [{ at: '17:45', mood: 3, choice: 'too-much', note: 'Đầu tuần nào hành lang cũng kín ghế từ sáu rưỡi.' }],
    [
      {
        at: '18:00',
        mood: 2,
        choice: 'too-much',
        note: 'Lịch tái khám dồn hết vào một ngày, lại thêm đoàn khám sức khỏe.',
      },
    ],
    [{ at: '17:30', mood: 3, choice: 'too-much' }],
    [
      {
        at: '17:50',
        mood: 2,
        choice: 'colleague-clash',
        note: 'Xe tiêm cuối tuần để trống trơn. Hỏi thì Ngân bảo không phải việc của Ngân.',
      },
    ],
    [{ at: '17:15', mood: 3, choice: 'covering-others', note: 'Đứng thay quầy tiếp nhận cả buổi chiều.' }],
    [],
    [
      {
        at: '17:05',
        mood: 4,
        choice: 'steady-pace',
        note: 'Mưa lớn nên vắng. Lâu lắm mới có một thứ Hai thong thả.',
      },
    ],
    [{ at: '18:10', mood: 2, choice: 'too-much', note: 'Vào mùa cúm, phòng nào cũng đông.' }],
    [{ at: '17:35', mood: 3, choice: 'nothing-special' }],
    [
      {
        at: '17:40',
        mood: 3,
        choice: 'waiting',
        note: 'Phần mềm bảo hiểm treo gần một tiếng, cả khoa ngồi chờ.',
      },
    ],
  ],
  otherWorkdays: [
    [
      {
        at: '11:50',
        mood: 5,
        choice: 'thanked',
        note: 'Bác Tư tái khám, ghé dúi cho bịch cam, nói nhờ cô dặn kỹ mà đường huyết ổn.',
      },
      { at: '17:10', mood: 4, choice: 'left-on-time', note: 'Kịp đón bé Na, hai mẹ con đi ăn chè.' },
    ],
    [
      {
        at: '21:00',
        mood: 2,
        eventType: 'client',
        title: 'Người nhà đập bàn ở quầy',
        moment:
          'Một anh đưa mẹ đi khám, chờ hai tiếng thì đập bàn hỏi sao người tới sau lại được vào trước. Mình đáp cộc lốc: "Ca ưu tiên, anh ngồi chờ đi". Anh càng lớn tiếng. Về tới nhà mình kiệt sức, không muốn nói chuyện với ai.',
        values: ['respect', 'care'],
        valueNote: 'Ảnh lo cho mẹ thôi. Là mình thì chắc mình cũng sốt ruột.',
        takeaway: 'Lần tới có người nổi nóng, mình sẽ nghe hết câu rồi báo rõ còn mấy lượt nữa.',
        topic: 'listening',
      },
    ],
    [{ at: '17:25', mood: 4, choice: 'learned', note: 'Lần đầu tự nhận ra rung nhĩ trên điện tim.' }],
    [],
    [
      {
        at: '19:15',
        mood: 2,
        choice: 'hard-client',
        note: 'Giải thích giấy chuyển tuyến ba lần mà cô ấy vẫn đòi gặp giám đốc. Kiệt sức.',
      },
    ],
    [
      {
        at: '17:00',
        mood: 5,
        choice: 'thanked',
        note: 'Giao ban sáng, trưởng khoa khen tờ hướng dẫn nhịn ăn mình soạn.',
      },
    ],
    [
      {
        at: '17:30',
        mood: 3,
        choice: 'nothing-special',
        note: 'Kiểm kê tủ thuốc, trưa ăn bún bò với cả phòng.',
      },
    ],
    [
      {
        at: '20:20',
        mood: 1,
        choice: 'hard-client',
        note: 'Bị chĩa điện thoại vào mặt quay phim, dọa đăng lên mạng. Mệt rã rời.',
      },
    ],
    [
      {
        at: '20:35',
        mood: 4,
        eventType: 'helped',
        title: 'Chị Hạnh đứng cạnh mình',
        moment:
          'Mình lấy ven cho một cụ bà hai lần chưa được, tay bắt đầu run. Chị Hạnh bước tới, không giành kim, chỉ chườm ấm tay cụ rồi nói nhỏ: "Em thử lại chỗ này". Lần thứ ba thì được.',
        values: ['trust', 'growth'],
        takeaway: 'Lần tới gặp ven khó, mình sẽ chườm ấm và hít thở một nhịp trước khi làm.',
        tried: 'Thử với một bác chạy thận, được ngay lần đầu.',
      },
    ],
    [
      {
        at: '17:40',
        mood: 4,
        choice: 'learned',
        note: 'Tập huấn cấp cứu phản vệ, được thực hành trên mô hình.',
      },
    ],
    [
      {
        at: '18:30',
        mood: 2,
        choice: 'hard-client',
        note: 'Kết quả xét nghiệm ra trễ, người nhà trút hết lên đầu mình. Kiệt sức thật sự.',
      },
    ],
    [
      {
        at: '17:15',
        mood: 5,
        choice: 'thanked',
        note: 'Bé năm tuổi lấy máu không khóc, còn tặng mình hình dán con mèo.',
      },
    ],
    [
      {
        at: '21:15',
        mood: 4,
        choice: 'learned',
        note: 'Buổi đầu lớp chăm sóc vết thương. Ghi kín sáu trang sổ.',
      },
    ],
    [
      {
        at: '21:30',
        mood: 2,
        eventType: 'client',
        title: 'Chú bệnh nhân xé phiếu khám',
        moment:
          'Chú đi xe đò từ ba giờ sáng, tới nơi mới biết bác sĩ đổi lịch. Chú xé phiếu ngay trước mặt mình. Mình chỉ biết lặp lại "đây là quy định" rồi nhìn chú bỏ về. Hết ca thấy kiệt sức.',
        values: ['care', 'fairness', 'respect'],
        valueNote: 'Mình có thể xin cho chú khám phòng khác, mà lúc đó không nghĩ ra.',
        takeaway: 'Lần tới phải từ chối, mình sẽ nói luôn một việc mình làm được cho họ.',
      },
    ],
    [{ at: '17:20', mood: 3 }],
    [{ at: '17:05', mood: 4, choice: 'got-done', note: 'Nhập xong hết chồng hồ sơ của tháng trước.' }],
    [],
    [
      {
        at: '17:45',
        mood: 3,
        choice: 'interrupted',
        note: 'Đang soạn thuốc mà cứ hai phút lại có người gõ cửa hỏi đường.',
      },
    ],
    [
      {
        at: '20:10',
        mood: 5,
        eventType: 'win',
        title: 'Bảng bàn giao của hai đứa',
        moment:
          'Mình rủ Ngân uống cà phê, kể chuyện xe tiêm mà không trách. Hóa ra chiều nào Ngân cũng phải đi nộp sổ đúng giờ đó. Hai đứa viết một bảng bàn giao năm dòng, dán ngay lên xe.',
        values: ['courage', 'belonging'],
        valueNote: 'Mười lăm phút nói chuyện gỡ được chuyện của cả tháng.',
        takeaway: 'Lần tới thấy khó chịu với ai, mình sẽ hỏi riêng người đó ngay trong tuần.',
        topic: 'candid-feedback',
      },
    ],
    [
      {
        at: '18:05',
        mood: 2,
        choice: 'colleague-clash',
        note: 'Chung phòng cả ngày mà mình với Ngân không nói câu nào.',
      },
    ],
    [
      {
        at: '17:25',
        mood: 4,
        choice: 'someone-helped',
        note: 'Anh Phúc bên dược mang thuốc lên tận nơi giùm.',
      },
    ],
    [
      {
        at: '18:20',
        mood: 2,
        choice: 'colleague-clash',
        note: 'Lịch trực bị đổi mà không ai hỏi mình một tiếng.',
      },
    ],
    [],
    [
      {
        at: '21:05',
        mood: 1,
        eventType: 'colleague',
        title: 'Cãi nhau ngay giờ giao ca',
        moment:
          'Xe tiêm lại thiếu kim. Mình nói to giữa phòng: "Lần nào nhận ca của Ngân cũng vậy". Ngân đỏ mặt, đáp "Chị giỏi thì làm hết đi" rồi bỏ ra ngoài. Hai em thực tập đứng nghe hết.',
        values: ['respect', 'reliability'],
        takeaway: 'Lần tới cần góp ý, mình sẽ nói riêng, và chỉ nói chuyện của hôm đó.',
        tried: 'Nói riêng dễ hơn mình tưởng. Ngân cũng có cái khó của Ngân.',
      },
    ],
    [{ at: '16:50', mood: 4, choice: 'left-on-time', note: 'Về sớm, ghé chợ mua cá nấu canh chua.' }],
    [
      {
        at: '17:55',
        mood: 2,
        choice: 'colleague-clash',
        note: 'Nghe kể lại là có người bảo mình mới lên trưởng ca đã ra vẻ.',
      },
    ],
    [
      {
        at: '19:00',
        mood: 3,
        choice: 'hard-client',
        note: 'Một chị nhất định đòi truyền nước dù bác sĩ không chỉ định.',
      },
    ],
    [
      {
        at: '20:50',
        eventType: 'overlooked',
        title: 'Báo cáo không có tên mình',
        moment:
          'Cách phát số theo khung giờ là do mình đề xuất và chạy thử ba tuần. Hôm nay lên báo cáo, nó thành "sáng kiến của tập thể khoa". Mình ngồi dưới vỗ tay theo mọi người.',
        values: ['fairness'],
        valueNote: 'Mình không cần thưởng, chỉ cần một câu nhắc tên.',
        takeaway: 'Lần tới có đề xuất, mình sẽ gửi bằng văn bản và xin tự trình bày.',
      },
    ],
    [
      {
        at: '17:10',
        mood: 4,
        choice: 'solved-problem',
        note: 'Dán vạch màu dưới sàn, người bệnh tự tìm được phòng siêu âm.',
      },
    ],
    [],
    [
      {
        at: '18:15',
        mood: 3,
        choice: 'colleague-clash',
        note: 'Lời qua tiếng lại với bên xét nghiệm vì mấy ống máu.',
      },
    ],
    [{ at: '17:20', mood: 3, choice: 'steady-pace', note: 'Một ngày đều đều. Chiều mưa, kẹt xe.' }],
    [{ at: '17:35', mood: 4, choice: 'felt-heard', note: 'Chị Hạnh ngồi nghe mình kể hết giờ nghỉ trưa.' }],
    [{ at: '17:00', mood: 4, choice: 'steady-pace' }],
    [],
    [
      {
        at: '21:20',
        mood: 2,
        eventType: 'mistake',
        title: 'Dán nhầm nhãn ống máu',
        moment:
          'Hai bác trùng cả họ lẫn tên, chỉ khác năm sinh. Mình dán nhầm nhãn, may mà đối chiếu lại trước khi gửi. Mình báo chị Hạnh, xin lỗi rồi lấy lại mẫu cho cả hai bác.',
        values: ['honesty', 'quality'],
        valueNote: 'Sợ thì sợ, nhưng giấu đi thì mình không ngủ được.',
        takeaway: 'Lần tới lấy mẫu, mình sẽ để người bệnh tự đọc họ tên và năm sinh rồi mới dán nhãn.',
      },
    ],
    [
      {
        at: '19:30',
        mood: 2,
        choice: 'doubted-myself',
        note: 'Phân công cho mấy chị lớn tuổi hơn, mình cứ ấp úng.',
      },
    ],
    [{ at: '17:30', mood: 4, choice: 'learned', note: 'Biết dùng máy đo hô hấp ký mới rồi.' }],
    [{ at: '19:40', mood: 3, choice: 'stayed-late', note: 'Ở lại làm sổ sách cho đợt kiểm tra.' }],
    [],
    [{ at: '17:10', mood: 5, choice: 'thanked', note: 'Có tên mình trong hòm thư góp ý, mà là thư cảm ơn.' }],
    [
      {
        at: '20:25',
        mood: 5,
        eventType: 'win',
        title: 'Nhận ra ca đột quỵ ở hàng ghế chờ',
        moment:
          'Đi ngang hàng ghế, mình thấy một bác cầm ly nước cứ rơi, miệng hơi lệch. Mình bỏ dở việc, gọi bác sĩ rồi đẩy thẳng xuống cấp cứu. Chiều nghe báo bác tới kịp giờ vàng.',
        values: ['care', 'courage'],
        takeaway: 'Lần tới dù đông tới đâu, mỗi giờ mình sẽ đi một vòng hàng ghế chờ.',
      },
    ],
    [{ at: '17:25', mood: 4, choice: 'got-done', note: 'Xếp xong lịch trực tháng sau.' }],
    [{ at: '18:40', mood: 2, choice: 'drained', note: 'Đồng hồ báo mười chín nghìn bước. Chân mỏi nhừ.' }],
    [],
    [{ at: '17:15', mood: 4 }],
    [
      {
        at: '17:50',
        mood: 3,
        choice: 'many-meetings',
        note: 'Hết giao ban khoa lại tới họp điều dưỡng toàn viện.',
      },
    ],
    [
      {
        at: '17:05',
        mood: 4,
        choice: 'someone-helped',
        note: 'Chị Hạnh cho mượn cuốn sổ tay hồi chị mới làm trưởng ca.',
      },
    ],
    [{ at: '17:45', mood: 3, choice: 'nothing-special' }],
    [{ at: '20:00', mood: 4, note: 'Ngày đầu làm trưởng ca. Vừa mừng vừa run, ghi lại để sau này đọc.' }],
  ],
  lastSaturday: [
    { at: '12:15', mood: 4, choice: 'steady-pace', note: 'Ca sáng thứ Bảy nhẹ nhàng, mười một giờ đã vãn.' },
  ],
  lastSunday: [{ at: '20:10', mood: 4, note: 'Về ngoại ăn cơm. Ủi sẵn đồng phục cho cả tuần.' }],
  topics: [
    { catalogueId: 'listening', tag: 'client-friction', daysAgo: 13, ticked: [10, 5] },
    { catalogueId: 'boundaries', daysAgo: 20, ticked: [16] },
    { catalogueId: 'candid-feedback', tag: 'colleague-friction', daysAgo: 41, ticked: [39, 37, 33, 26] },
  ],
  assessments: [
    { daysAgo: 80, answers: [4, 3, 4, 2, 2, 1, 2, 3, 2, 3, 4, 3, 3, 3, 4] },
    { daysAgo: 17, answers: [4, 4, 4, 2, 3, 2, 4, 3, 3, 4, 5, 4, 3, 3, 3] },
  ],
  milestones: [
    {
      daysAgo: 58,
      category: 'project',
      title: 'Phát số khám theo khung giờ',
      note: 'Chạy thử ba tuần, thời gian chờ trung bình giảm 25 phút.',
    },
    {
      daysAgo: 89,
      category: 'promotion',
      title: 'Làm trưởng ca khoa Khám bệnh',
      note: 'Phụ trách tám điều dưỡng và sáu phòng khám.',
    },
    { daysAgo: 520, category: 'certificate', title: 'Chứng chỉ hồi sức cấp cứu cơ bản', note: null },
    { daysAgo: 1280, category: 'new-job', title: 'Chuyển lên bệnh viện thành phố', note: null },
    {
      daysAgo: 1900,
      category: 'other',
      title: 'Ba tháng tình nguyện ở trạm y tế vùng cao',
      note: 'Quãng thời gian khó nhất, và cũng là lúc biết mình hợp với nghề.',
    },
    { daysAgo: 2650, category: 'new-job', title: 'Công việc đầu tiên ở trung tâm y tế huyện', note: null },
  ],
  skills: [
    { name: 'Hướng dẫn người bệnh', level: 5 },
    { name: 'Lấy ven khó', level: 4 },
    { name: 'Điều phối ca', level: 3 },
    { name: 'Đọc điện tim', level: 2 },
    { name: 'Tiếng Anh y khoa', level: 2 },
  ],
};
