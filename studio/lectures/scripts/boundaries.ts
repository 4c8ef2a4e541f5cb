import { palette } from '../../palette';
import type { Lecture } from '../lecture';

export const boundaries: Lecture = {
  id: 'boundaries',
  colours: { primary: palette.violet, secondary: '#9584D0', backdrop: '#D8D0F5', tint: palette.haze },
  slides: [
    {
      illustration: 'lighthouse',
      overline: { en: 'A three-minute read', vi: 'Ba phút, đọc thong thả' },
      title: { en: 'Boundaries that keep goodwill', vi: 'Giữ ranh giới, không mất lòng' },
      text: {
        en: 'How to protect your time and still be someone people can count on.',
        vi: 'Cách giữ thời gian cho mình mà vẫn là người đồng nghiệp đáng tin.',
      },
    },
    {
      illustration: 'pile',
      overline: { en: 'Sound familiar?', vi: 'Bạn có thấy quen?' },
      title: { en: '“It will only take five minutes”', vi: '“Giúp một chút thôi,\nnhanh ấy mà”' },
      text: {
        en: 'Each request is small, so you say yes. At five o’clock everyone else’s work has moved, and yours is about to begin.',
        vi: 'Việc nào cũng nhỏ nên bạn đều nhận. Đến 5 giờ chiều, việc của mọi người đã xong, còn việc của bạn mới bắt đầu.',
      },
    },
    {
      illustration: 'scales',
      overline: { en: 'The hidden cost', vi: 'Cái giá khó thấy' },
      title: { en: 'Every yes is paid for somewhere', vi: 'Cái gật đầu nào\ncũng có giá' },
      text: {
        en: 'It comes out of another task, your evening or your sleep. The person asking can’t see that cost until you show it.',
        vi: 'Bạn trả bằng một việc khác, bằng bữa tối hoặc giấc ngủ. Nếu bạn không nói, người nhờ sẽ không bao giờ thấy cái giá ấy.',
      },
    },
    {
      illustration: 'chart',
      overline: { en: 'Step 1 · Find it', vi: 'Bước 1 · Nhận ra' },
      title: { en: 'Start where it wears on you most', vi: 'Bắt đầu từ\nchỗ bạn mệt nhất' },
      text: {
        en: 'Read your last two weeks. What keeps coming back: late messages, surprise tasks, lunch at your desk? Choose just one.',
        vi: 'Đọc lại ghi chép hai tuần qua. Chuyện gì cứ lặp lại: tin nhắn khuya, việc chen ngang, hay mất giờ nghỉ trưa? Chỉ chọn một thôi.',
      },
    },
    {
      illustration: 'compass',
      overline: { en: 'Step 2 · Word it', vi: 'Bước 2 · Viết thành câu' },
      title: { en: 'Make it about what you will do', vi: 'Ranh giới là việc\nchính bạn sẽ làm' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'Depends on them', vi: 'Trông vào người khác' },
          text: { en: '“Stop messaging me at night.”', vi: '“Đừng nhắn buổi tối nữa.”' },
        },
        {
          variant: 'try',
          label: { en: 'Depends on you', vi: 'Do bạn quyết' },
          text: {
            en: '“Messages that come after seven get my answer the next morning.”',
            vi: '“Tin nhắn đến sau 7 giờ tối, mình sẽ trả lời vào đầu giờ sáng hôm sau.”',
          },
        },
      ],
    },
    {
      illustration: 'tea',
      overline: { en: 'Step 3 · Say it', vi: 'Bước 3 · Báo trước' },
      title: { en: 'Pick a calm day', vi: 'Nói vào lúc yên ả' },
      text: {
        en: 'Tell people before it is tested, and leave a door open for real emergencies.',
        vi: 'Đừng đợi có chuyện mới nói, và nhớ chừa một lối cho việc thật sự khẩn cấp.',
      },
      cards: [
        {
          variant: 'try',
          label: { en: 'One line is enough', vi: 'Một câu là đủ' },
          text: {
            en: '“I’m off chat after seven. If it can’t wait, call me.”',
            vi: '“Sau 7 giờ tối em không xem tin nhắn. Có việc gấp, anh chị cứ gọi em.”',
          },
        },
      ],
    },
    {
      illustration: 'clock',
      overline: { en: 'When you are put on the spot', vi: 'Khi bị nhờ bất ngờ' },
      title: { en: 'Buy yourself five minutes', vi: 'Xin năm phút\ntrước khi trả lời' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'The reflex', vi: 'Buột miệng' },
          text: { en: '“Sure, leave it with me.”', vi: '“Được, cứ để đó cho mình.”' },
        },
        {
          variant: 'try',
          label: { en: 'The pause', vi: 'Chậm một nhịp' },
          text: {
            en: '“When do you need it? Let me check my week and come straight back to you.”',
            vi: '“Khi nào bạn cần? Để mình xem lại lịch tuần này rồi báo bạn ngay nhé.”',
          },
        },
      ],
    },
    {
      illustration: 'signpost',
      overline: { en: 'When your manager adds more', vi: 'Khi sếp giao thêm việc' },
      title: { en: 'Offer a choice of what comes first', vi: 'Để sếp chọn\nviệc nào làm trước' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'Hides the cost', vi: 'Ôm hết vào mình' },
          text: { en: '“I’ll try to fit it in.”', vi: '“Dạ, để em cố.”' },
        },
        {
          variant: 'try',
          label: { en: 'Shows the cost', vi: 'Nói rõ được và mất' },
          text: {
            en: '“I can do the slides by Thursday if the report moves to Monday. Which matters more?”',
            vi: '“Em làm kịp slide thứ Năm nếu báo cáo lùi sang thứ Hai. Chị muốn ưu tiên việc nào ạ?”',
          },
        },
      ],
    },
    {
      illustration: 'talk',
      overline: { en: 'When the answer is no', vi: 'Khi cần từ chối' },
      title: { en: 'Be brief, and say what you can do', vi: 'Nói gọn, kèm\nđiều bạn giúp được' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'Leaves them waiting', vi: 'Khiến người ta chờ' },
          text: { en: '“Maybe, I’ll see how it goes.”', vi: '“Ừ, để xem sao đã.”' },
        },
        {
          variant: 'try',
          label: { en: 'Lets them plan', vi: 'Để người ta còn liệu' },
          text: {
            en: '“I can’t take it this week. I can send you the template I used last time.”',
            vi: '“Tuần này mình không nhận thêm được. Mình gửi bạn bản mẫu lần trước nhé.”',
          },
        },
      ],
    },
    {
      illustration: 'boat',
      overline: { en: 'Step 4 · Keep it', vi: 'Bước 4 · Giữ vững' },
      title: { en: 'Expect it to feel awkward at first', vi: 'Mấy lần đầu sẽ thấy ngại' },
      text: {
        en: 'Feeling guilty doesn’t mean you did wrong. If someone pushes, say the same line again. If you make an exception, call it one.',
        vi: 'Áy náy không có nghĩa là bạn sai. Nếu bị nài, cứ nhẹ nhàng nhắc lại câu cũ. Nếu phá lệ, hãy nói rõ là chỉ lần này.',
      },
    },
    {
      illustration: 'night',
      overline: { en: 'Step 4 · Keep it', vi: 'Bước 4 · Giữ vững' },
      title: { en: 'Keep your word to yourself too', vi: 'Giữ lời\ncả với chính mình' },
      text: {
        en: 'Each reply at midnight teaches people to expect the next. Write down tomorrow’s first task, mute the chat, and let the day end.',
        vi: 'Bạn trả lời lúc nửa đêm một lần, người ta sẽ chờ lần nữa. Hãy ghi ra việc đầu tiên của ngày mai, tắt thông báo, rồi nghỉ.',
      },
    },
    {
      illustration: 'notebook',
      overline: { en: 'Your turn', vi: 'Đến lượt bạn' },
      title: { en: 'Try one boundary for one week', vi: 'Thử một ranh giới\ntrong một tuần' },
      steps: [
        { en: 'Find what wears on you.', vi: 'Tìm điều làm bạn mệt nhất.' },
        { en: 'Word it as “I will…”', vi: 'Viết thành câu “Mình sẽ…”' },
        { en: 'Tell the people it affects.', vi: 'Báo cho người liên quan.' },
        { en: 'Keep it, and write down what really happened.', vi: 'Giữ đúng như vậy, rồi ghi lại kết quả.' },
      ],
    },
  ],
};
