import { palette } from '../../palette';
import type { Lecture } from '../lecture';

export const reflecting: Lecture = {
  id: 'reflecting',
  colours: { primary: palette.tide, secondary: palette.swell, backdrop: palette.sky, tint: palette.mist },
  slides: [
    {
      illustration: 'lake',
      overline: { en: 'A three-minute read', vi: 'Ba phút, đọc thong thả' },
      title: { en: 'Reflect without going in circles', vi: 'Suy ngẫm mà không luẩn quẩn' },
      text: {
        en: 'Four steps that turn one moment at work into something you can use.',
        vi: 'Bốn bước để một chuyện ở chỗ làm trở thành bài học dùng được.',
      },
    },
    {
      illustration: 'whirl',
      overline: { en: 'Sound familiar?', vi: 'Bạn có thấy quen?' },
      title: { en: 'The meeting came home with you', vi: 'Tan làm rồi,\nđầu vẫn còn họp' },
      text: {
        en: 'You replay it over dinner and again in bed. It feels like thinking, yet every lap ends where it began.',
        vi: 'Ăn cơm cũng nghĩ, lên giường vẫn nghĩ. Tưởng là đang gỡ rối, nhưng vòng nào cũng quay về chỗ cũ.',
      },
    },
    {
      illustration: 'signpost',
      overline: { en: 'The way out', vi: 'Lối ra' },
      title: { en: 'Ask yourself a different question', vi: 'Hãy tự hỏi một câu khác' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'Keeps you circling', vi: 'Càng hỏi càng rối' },
          text: { en: '“Why am I always like this?”', vi: '“Sao lúc nào mình cũng thế?”' },
        },
        {
          variant: 'try',
          label: { en: 'Takes you somewhere', vi: 'Hỏi để đi tiếp' },
          text: {
            en: '“What exactly happened, and what will I try next time?”',
            vi: '“Chuyện đã diễn ra thế nào, và lần sau mình sẽ thử cách gì?”',
          },
        },
      ],
    },
    {
      illustration: 'calendar',
      overline: { en: 'Step 1 · The event', vi: 'Bước 1 · Sự việc' },
      title: { en: 'Pick one thing from the day', vi: 'Chọn đúng một chuyện\ntrong ngày' },
      text: {
        en: 'Choose what you would tell a friend first, and leave the rest. A good moment counts too: it shows you what to repeat.',
        vi: 'Gặp bạn thân, bạn sẽ kể chuyện gì trước? Hãy chọn chuyện đó. Chuyện vui cũng đáng ghi, vì nó cho biết điều gì nên làm tiếp.',
      },
    },
    {
      illustration: 'magnifier',
      overline: { en: 'Step 2 · The moment', vi: 'Bước 2 · Khoảnh khắc' },
      title: { en: 'Find the point where it turned', vi: 'Tìm lúc câu chuyện\nđổi hướng' },
      text: {
        en: 'An hour-long meeting often comes down to ten seconds. Where were you? Who said what? What did you do next?',
        vi: 'Họp cả tiếng, nhưng điều đọng lại thường chỉ dài mười giây. Lúc ấy bạn ở đâu? Ai nói gì? Rồi bạn đã làm gì?',
      },
    },
    {
      illustration: 'camera',
      overline: { en: 'Step 2 · The moment', vi: 'Bước 2 · Khoảnh khắc' },
      title: { en: 'Describe it before you judge it', vi: 'Kể lại trước, khoan phán xét' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'A verdict', vi: 'Phán xét' },
          text: { en: '“I was weak in that meeting.”', vi: '“Mình đúng là nhu nhược.”' },
        },
        {
          variant: 'try',
          label: { en: 'A moment', vi: 'Kể lại' },
          text: {
            en: '“I was asked if Friday was possible. I knew it wasn’t, and I said yes.”',
            vi: '“Sếp hỏi thứ Sáu có kịp không. Mình biết là không kịp, vậy mà vẫn gật đầu.”',
          },
        },
      ],
    },
    {
      illustration: 'iceberg',
      overline: { en: 'Step 3 · What mattered', vi: 'Bước 3 · Điều quan trọng' },
      title: { en: 'Look under the feeling', vi: 'Bên dưới cảm xúc\nlà điều gì?' },
      text: {
        en: 'A strong feeling often points at something you care about. That yes still stings because you want your word to be trusted.',
        vi: 'Cảm xúc mạnh thường chỉ ra điều bạn coi trọng. Cái gật đầu ấy làm bạn áy náy, vì bạn muốn mình là người nói được làm được.',
      },
    },
    {
      illustration: 'compass',
      overline: { en: 'Step 3 · What mattered', vi: 'Bước 3 · Điều quan trọng' },
      title: { en: 'Follow the clue', vi: 'Lần theo cảm xúc' },
      cards: [
        {
          label: { en: 'If you felt angry', vi: 'Nếu bạn thấy ấm ức' },
          text: { en: 'Was it fairness, or respect?', vi: 'Vì công bằng, hay tôn trọng?' },
        },
        {
          label: { en: 'If you felt uneasy', vi: 'Nếu bạn thấy day dứt' },
          text: { en: 'Was it honesty, or quality?', vi: 'Vì trung thực, hay chất lượng?' },
        },
        {
          label: { en: 'If you felt proud', vi: 'Nếu bạn thấy tự hào' },
          text: { en: 'Was it courage, or growth?', vi: 'Vì can đảm, hay tiến bộ?' },
        },
      ],
    },
    {
      illustration: 'stones',
      overline: { en: 'Step 4 · The takeaway', vi: 'Bước 4 · Điều rút ra' },
      title: { en: 'Carry one thing into next time', vi: 'Mang theo một điều\ncho lần sau' },
      text: {
        en: 'Make it small enough for a busy day, and make it yours to do. “My manager should plan better” may be true, but you can’t act on it.',
        vi: 'Chọn việc nhỏ, ngày bận vẫn làm được, và do chính bạn quyết. “Sếp nên lên kế hoạch kỹ hơn” có thể đúng, nhưng không nằm trong tay bạn.',
      },
    },
    {
      illustration: 'boat',
      overline: { en: 'Step 4 · The takeaway', vi: 'Bước 4 · Điều rút ra' },
      title: { en: 'Say when, then say what', vi: 'Nói rõ khi nào, và sẽ làm gì' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'A wish', vi: 'Mong muốn' },
          text: { en: '“Be more assertive.”', vi: '“Phải cứng rắn hơn.”' },
        },
        {
          variant: 'try',
          label: { en: 'A plan', vi: 'Kế hoạch' },
          text: {
            en: '“When I’m given a new date, I’ll ask what can be dropped before I answer.”',
            vi: '“Khi hạn bị đẩy sớm, mình sẽ hỏi phần nào có thể bỏ bớt rồi mới trả lời.”',
          },
        },
      ],
    },
    {
      illustration: 'clock',
      overline: { en: 'Keep it light', vi: 'Nhẹ nhàng thôi' },
      title: { en: 'Five minutes, then close the page', vi: 'Viết năm phút, rồi gấp sổ lại' },
      text: {
        en: 'Write about yourself as you would about a colleague you like. If it is still too raw, note one line and come back tomorrow.',
        vi: 'Hãy viết về mình như viết về một đồng nghiệp mà bạn quý. Nếu lòng chưa nguôi, cứ ghi một dòng rồi mai quay lại.',
      },
    },
    {
      illustration: 'chart',
      overline: { en: 'Over time', vi: 'Về lâu dài' },
      title: { en: 'Watch for what comes back', vi: 'Để ý chuyện gì\ncứ lặp lại' },
      text: {
        en: 'One rushed yes is a bad day. Three in a month is a pattern, and a pattern tells you exactly what to practise.',
        vi: 'Một lần gật vội chỉ là một ngày không may. Ba lần trong tháng thì đã thành nếp, và đó chính là chỗ đáng để rèn luyện.',
      },
    },
    {
      illustration: 'notebook',
      overline: { en: 'Your turn', vi: 'Đến lượt bạn' },
      title: { en: 'Try it on something from today', vi: 'Thử ngay với chuyện hôm nay' },
      steps: [
        { en: 'Pick one event.', vi: 'Chọn một sự việc.' },
        { en: 'Recount one moment.', vi: 'Kể lại một khoảnh khắc.' },
        { en: 'Name what mattered.', vi: 'Gọi tên điều quan trọng.' },
        { en: 'Choose one thing to do differently next time.', vi: 'Rút ra một việc sẽ làm vào lần sau.' },
      ],
    },
  ],
};
