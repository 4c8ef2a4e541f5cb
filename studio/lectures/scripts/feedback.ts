import { palette } from '../../palette';
import type { Lecture } from '../lecture';

export const feedback: Lecture = {
  id: 'feedback',
  colours: { primary: palette.berry, secondary: '#DB7F9F', backdrop: '#F7CEDC', tint: palette.blush },
  slides: [
    {
      illustration: 'talk',
      overline: { en: 'A three-minute read', vi: 'Ba phút, đọc thong thả' },
      title: { en: 'Feedback that can be heard', vi: 'Góp ý thẳng mà vẫn dễ nghe' },
      text: {
        en: 'How to say the hard thing kindly, and what to do when it is said to you.',
        vi: 'Cách nói điều khó nói, và cách đón nhận khi đến lượt mình được góp ý.',
      },
    },
    {
      illustration: 'silence',
      overline: { en: 'Sound familiar?', vi: 'Bạn có thấy quen?' },
      title: { en: 'You let it go, for the third time', vi: 'Lần thứ ba bạn tặc lưỡi cho qua' },
      text: {
        en: 'The figures came late again and you said “no problem”. Your colleague believes you. They can’t fix what they never hear about.',
        vi: 'Số liệu lại đến trễ, và vì cả nể, bạn lại bảo “không sao”. Đồng nghiệp tin là không sao thật. Không ai sửa được điều mình chưa hề biết.',
      },
    },
    {
      illustration: 'compass',
      overline: { en: 'Before you speak', vi: 'Trước khi nói' },
      title: { en: 'Know what you want to change', vi: 'Bạn muốn\nđiều gì khác đi?' },
      text: {
        en: 'Finish this sentence: “Next time, I would like…” If you can’t yet, or you mostly want to win, wait a day.',
        vi: 'Thử nói nốt câu này: “Lần sau, mình mong là…” Nếu chưa nói được, hoặc chỉ muốn nói cho hả giận, hãy chờ thêm một ngày.',
      },
    },
    {
      illustration: 'tea',
      overline: { en: 'Before you speak', vi: 'Trước khi nói' },
      title: { en: 'Soon, and in private', vi: 'Nói sớm, nói riêng' },
      text: {
        en: 'With others watching, people defend themselves. Keep it out of the group chat.',
        vi: 'Trước đám đông, ai cũng lo giữ thể diện. Đừng góp ý trong nhóm chat.',
      },
      cards: [
        {
          variant: 'try',
          label: { en: 'Ask first', vi: 'Ngỏ lời trước' },
          text: {
            en: '“Do you have ten minutes today to talk about the report?”',
            vi: '“Chiều nay mình trao đổi mười phút về bản báo cáo nhé?”',
          },
        },
      ],
    },
    {
      illustration: 'camera',
      overline: { en: 'Part 1 · What you saw', vi: 'Ý 1 · Điều bạn thấy' },
      title: { en: 'Name one time and one action', vi: 'Nói về việc,\nđừng nói về người' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'A label', vi: 'Quy chụp' },
          text: { en: '“You’re always so careless.”', vi: '“Bạn lúc nào cũng lề mề.”' },
        },
        {
          variant: 'try',
          label: { en: 'A fact', vi: 'Sự việc' },
          text: {
            en: '“On Tuesday we agreed on noon, and the figures reached me at five.”',
            vi: '“Hôm thứ Ba đã hẹn 12 giờ, nhưng đến 5 giờ chiều mình mới nhận được số liệu.”',
          },
        },
      ],
    },
    {
      illustration: 'dominoes',
      overline: { en: 'Part 2 · What followed', vi: 'Ý 2 · Ảnh hưởng' },
      title: { en: 'Give the effect,\ndon’t guess the motive', vi: 'Nêu ảnh hưởng, đừng đoán ý đồ' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'A guess', vi: 'Suy diễn' },
          text: { en: '“You don’t respect my time.”', vi: '“Bạn chẳng coi mình ra gì.”' },
        },
        {
          variant: 'try',
          label: { en: 'An effect', vi: 'Ảnh hưởng' },
          text: {
            en: '“I stayed until eight, and the report went out without a second check.”',
            vi: '“Mình phải ở lại đến 8 giờ tối, và báo cáo gửi đi khi chưa kịp soát lại.”',
          },
        },
      ],
    },
    {
      illustration: 'listening',
      overline: { en: 'Part 3 · Their side', vi: 'Ý 3 · Phía bên kia' },
      title: { en: 'Ask, then stay quiet', vi: 'Hỏi, rồi lắng nghe' },
      text: {
        en: 'You know half of the story. They may have been waiting for someone too.',
        vi: 'Bạn mới biết một nửa câu chuyện. Có khi họ cũng đang phải chờ người khác.',
      },
      cards: [
        {
          variant: 'try',
          label: { en: 'An open question', vi: 'Một câu hỏi mở' },
          text: { en: '“How did that day look from your side?”', vi: '“Hôm đó tình hình bên bạn thế nào?”' },
        },
      ],
    },
    {
      illustration: 'stones',
      overline: { en: 'Part 4 · Next time', vi: 'Ý 4 · Lần sau' },
      title: { en: 'End with one clear request', vi: 'Chốt lại bằng\nmột đề nghị cụ thể' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'Hard to act on', vi: 'Khó làm theo' },
          text: { en: '“Please communicate better.”', vi: '“Bạn rút kinh nghiệm nhé.”' },
        },
        {
          variant: 'try',
          label: { en: 'Easy to act on', vi: 'Dễ làm theo' },
          text: {
            en: '“If noon looks unlikely, could you tell me by ten and send what you have?”',
            vi: '“Nếu thấy khó kịp, bạn báo mình trước 10 giờ và gửi phần đã xong, được không?”',
          },
        },
      ],
    },
    {
      illustration: 'signpost',
      overline: { en: 'With someone senior', vi: 'Khi góp ý với cấp trên' },
      title: { en: 'Start from a goal you both have', vi: 'Bắt đầu từ mục tiêu chung' },
      cards: [
        {
          variant: 'try',
          label: { en: 'Goal, fact, request', vi: 'Mục tiêu, sự việc, đề nghị' },
          text: {
            en: '“I want us to ship on time. The brief changed twice last week and I redid two days of work. Could we settle it together on Mondays?”',
            vi: '“Em muốn nhóm mình giao đúng hạn. Tuần trước yêu cầu đổi hai lần nên em mất hai ngày làm lại. Mình chốt yêu cầu vào sáng thứ Hai được không ạ?”',
          },
        },
      ],
    },
    {
      illustration: 'magnifier',
      overline: { en: 'When it is said to you', vi: 'Khi bạn được góp ý' },
      title: { en: 'Ask for an example', vi: 'Hãy xin một ví dụ' },
      text: {
        en: 'You needn’t agree or explain on the spot. Understand it today, and decide tomorrow.',
        vi: 'Chưa cần đồng ý hay thanh minh ngay. Hôm nay nghe cho rõ, mai hãy quyết.',
      },
      cards: [
        {
          variant: 'try',
          label: { en: 'Breathe out, then say', vi: 'Thở ra, rồi nói' },
          text: {
            en: '“Thank you. When did you last notice me doing that?”',
            vi: '“Cảm ơn bạn. Lần gần nhất bạn thấy mình như vậy là khi nào?”',
          },
        },
      ],
    },
    {
      illustration: 'sprout',
      overline: { en: 'Afterwards', vi: 'Sau cuộc trò chuyện' },
      title: { en: 'Notice when it gets better', vi: 'Thấy khá lên thì hãy nói ra' },
      cards: [
        {
          variant: 'avoid',
          label: { en: 'Soon forgotten', vi: 'Nghe rồi quên' },
          text: { en: '“Good job.”', vi: '“Tốt lắm.”' },
        },
        {
          variant: 'try',
          label: { en: 'Worth repeating', vi: 'Nghe là muốn làm tiếp' },
          text: {
            en: '“Your early message let me replan the afternoon. I left on time. Thank you.”',
            vi: '“Nhờ bạn báo sớm mà mình xếp lại được việc và về đúng giờ. Cảm ơn bạn nhé.”',
          },
        },
      ],
    },
    {
      illustration: 'notebook',
      overline: { en: 'Your turn', vi: 'Đến lượt bạn' },
      title: { en: 'Write four lines before you talk', vi: 'Viết bốn dòng trước khi gặp' },
      steps: [
        { en: 'What I saw, and when.', vi: 'Mình đã thấy gì, lúc nào.' },
        { en: 'What followed from it.', vi: 'Việc đó ảnh hưởng ra sao.' },
        { en: 'What I want to ask.', vi: 'Mình muốn hỏi điều gì.' },
        { en: 'What I’d like next time.', vi: 'Lần sau mình mong gì.' },
      ],
    },
  ],
};
