const en = {
  chat: 'I looked first at your hardest days, which are linked below. Read side by side, they show what weighs on you better than any one day does.\n\nAs you reread them, look for the moment when each day turned. Next time that moment comes, say early what you need instead of carrying it alone.',
  workload: {
    name: 'More work than the day holds',
    detail:
      'On these days your time was set by demands from outside, with little room left for your own plan.',
  },
  people: {
    name: 'Conversations that stay with you',
    detail: 'An exchange with someone at work coloured the rest of these days.',
  },
  self: {
    name: 'Asking a lot of yourself',
    detail: 'On these days the strain turned inward, as doubt, worry or tiredness.',
  },
  low: { name: 'Worn down', detail: 'Your mood was at its lowest on these days.' },
  even: { name: 'Holding steady', detail: 'These days neither drained you nor lifted you.' },
  high: { name: 'Quietly satisfied', detail: 'These days went well. It is worth noticing what they share.' },
  struggle:
    'You seem to notice pressure early and mention it late. By then there is little left to agree on, so you make up the difference yourself, and the next day starts with less in reserve.',
  actions: [
    {
      name: 'Raise risks early',
      reason: 'A concern shared on the first day is a plan. On the last day it is only bad news.',
      steps: [
        'Each morning, note the one task most likely to slip.',
        'Tell the person waiting for it before lunch.',
        'Offer two options: less scope or a later date.',
      ],
    },
    {
      name: 'Close the workday on purpose',
      reason: 'A clear ending keeps one hard day from leaking into the next.',
      steps: [
        'Choose your finishing time when you arrive.',
        "Spend the last five minutes listing tomorrow's first task.",
        'Turn off work notifications until morning.',
      ],
    },
  ],
  steps: [
    'Write down one recent moment when this would have helped.',
    'Watch a colleague who does it well, and note one thing they do.',
    'Pick one low-stakes moment today and try it there.',
    'Afterwards, take two minutes to note what happened.',
    'Ask someone you trust what they noticed.',
    'Try it again where it matters a little more.',
  ],
  jd: 'This role calls for someone who can carry work from start to finish, cooperate across teams and explain decisions clearly.',
  cv: 'This CV lays out your experience clearly. It would be stronger with one concrete result for each role.',
  fit: (skills: string) =>
    `Lead with what you do best: ${skills}. Have a short story ready to show it. Where something is asked that you have not listed, say how you would learn it.`,
  noSkills: 'You have not listed any skills yet. Add a few in Journey to see how they compare.',
  talkingPoints: [
    'Tell of a time you delivered under pressure, and what you chose to leave out.',
    'Describe a disagreement that ended in a better decision.',
    'Ask what success looks like after the first three months.',
  ],
};

const vi: typeof en = {
  chat: 'Mình bắt đầu từ những ngày khó khăn nhất của bạn, có ghi chép kèm bên dưới. Đọc liền các ngày ấy, bạn sẽ thấy rõ hơn điều gì đang làm mình nặng lòng.\n\nBạn thử tìm xem mỗi hôm bắt đầu nặng nề từ lúc nào. Lần sau gặp lúc như vậy, hãy nói sớm điều bạn cần thay vì gánh một mình.',
  workload: {
    name: 'Việc nhiều hơn thời gian',
    detail:
      'Những ngày này, bạn phải chạy theo yêu cầu của người khác, chẳng còn mấy thời gian cho việc đã định.',
  },
  people: {
    name: 'Những cuộc trò chuyện khó quên',
    detail: 'Một lần trao đổi ở nơi làm việc đã ảnh hưởng đến cả phần còn lại của ngày.',
  },
  self: {
    name: 'Đòi hỏi nhiều ở bản thân',
    detail: 'Những ngày này, áp lực khiến bạn nghi ngờ bản thân, lo lắng hoặc mệt mỏi.',
  },
  low: { name: 'Mệt mỏi', detail: 'Đây là những ngày tâm trạng của bạn xuống thấp nhất.' },
  even: {
    name: 'Giữ được nhịp',
    detail: 'Những ngày này không làm bạn kiệt sức, cũng không khiến bạn phấn chấn.',
  },
  high: { name: 'Hài lòng', detail: 'Những ngày này diễn ra tốt đẹp. Bạn thử để ý xem có điểm gì chung.' },
  struggle:
    'Có vẻ bạn nhận ra áp lực từ sớm nhưng lại nói ra khá muộn. Lúc đó đã khó thương lượng, nên bạn tự gánh phần còn thiếu và hôm sau lại đuối hơn.',
  actions: [
    {
      name: 'Báo rủi ro sớm',
      reason: 'Nói ra từ ngày đầu thì còn kịp lên kế hoạch. Để đến ngày cuối thì chỉ còn là tin xấu.',
      steps: [
        'Mỗi sáng, ghi lại một việc dễ bị trễ nhất.',
        'Báo cho người đang chờ việc đó trước giờ trưa.',
        'Đưa ra hai phương án: giảm phạm vi hoặc lùi hạn.',
      ],
    },
    {
      name: 'Chủ động khép lại ngày làm việc',
      reason: 'Dừng việc dứt khoát thì cái mệt hôm nay không kéo sang hôm sau.',
      steps: [
        'Chọn giờ về ngay khi bắt đầu ngày làm việc.',
        'Dành năm phút cuối để ghi việc đầu tiên của ngày mai.',
        'Tắt thông báo công việc cho đến sáng.',
      ],
    },
  ],
  steps: [
    'Ghi lại một tình huống gần đây mà bạn cần đến điều này.',
    'Quan sát một đồng nghiệp làm tốt và ghi lại một điều họ làm.',
    'Chọn một tình huống nhẹ nhàng hôm nay để thử.',
    'Sau đó, dành hai phút ghi lại điều đã xảy ra.',
    'Hỏi một người đáng tin xem họ nhận thấy gì.',
    'Thử lại trong một tình huống quan trọng hơn một chút.',
  ],
  jd: 'Vị trí này cần một người theo được công việc từ đầu đến cuối, phối hợp tốt với các nhóm khác và giải thích rõ các quyết định.',
  cv: 'CV này trình bày kinh nghiệm của bạn rõ ràng. Hồ sơ sẽ thuyết phục hơn nếu mỗi vị trí có một kết quả cụ thể.',
  fit: (skills) =>
    `Kỹ năng mạnh nhất của bạn là ${skills}. Hãy nêu những thế mạnh này trước, mỗi kỹ năng kèm một câu chuyện ngắn. Với yêu cầu bạn chưa đáp ứng, hãy nói bạn sẽ học bằng cách nào.`,
  noSkills: 'Bạn chưa thêm kỹ năng nào. Hãy thêm vài kỹ năng trong Hành trình để xem mức độ phù hợp.',
  talkingPoints: [
    'Kể về một lần bạn hoàn thành công việc dưới áp lực, và điều bạn đã chọn gác lại.',
    'Mô tả một lần bất đồng đã dẫn đến quyết định tốt hơn.',
    'Hỏi xem sau ba tháng đầu, thế nào được coi là thành công.',
  ],
};

export const REPLIES = { en, vi };
