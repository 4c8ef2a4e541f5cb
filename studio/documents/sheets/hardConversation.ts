import {
  renderChecklist,
  renderColumns,
  renderField,
  renderIntro,
  renderCallout,
  renderStep,
  renderTable,
} from '../blocks';
import type { Sheet } from '../sheet';

export const hardConversation: Sheet = {
  id: 'hard-conversation',
  layout: 'worksheet',
  buildContent: (localize) => ({
    title: localize('Plan a hard conversation', 'Chuẩn bị cho một chuyện khó nói'),
    pages: [
      [
        renderIntro(
          localize(
            'For the talk you keep putting off: giving feedback, saying no, or asking for something to change. Twenty minutes with this sheet gets you a first sentence you can really say.',
            'Dành cho cuộc trò chuyện bạn cứ lần lữa mãi: góp ý, từ chối, hay đề nghị một thay đổi. Sau hai mươi phút với tờ này, bạn sẽ biết mình nên mở lời thế nào.',
          ),
        ),
        renderStep(
          localize('Separate what happened from what you concluded', 'Tách sự việc khỏi suy diễn'),
          localize(
            'Bring the left column to the conversation. Turn the right one into questions.',
            'Cột trái là điều bạn sẽ nói. Cột phải hãy đổi thành câu hỏi.',
          ),
          renderTable(
            [
              [localize('What I saw or heard', 'Điều mình tận mắt thấy, tận tai nghe'), 50],
              [localize('What I told myself it means', 'Điều mình tự suy ra'), 50],
            ],
            [
              [
                localize(
                  'Example: on Monday my analysis was presented without my name.',
                  'Ví dụ: hôm thứ Hai, phần phân tích của mình được trình bày mà không nhắc tên mình.',
                ),
                localize(
                  'Example: my colleague wants the credit for my work.',
                  'Ví dụ: đồng nghiệp muốn giành công của mình.',
                ),
              ],
              [],
            ],
            36,
          ),
        ),
        renderStep(
          localize('Know what you are asking for', 'Biết rõ mình muốn gì'),
          localize(
            'Choose something that the other person could start doing next week.',
            'Chọn một điều mà người kia có thể bắt đầu làm ngay tuần sau.',
          ),
          renderColumns(
            renderField(localize('What I hope we agree on', 'Điều mình mong hai bên thống nhất'), 2),
            renderField(localize('The least I can accept', 'Mức tối thiểu mình chấp nhận được'), 2),
          ),
        ),
        renderStep(
          localize('Sit in their chair for a minute', 'Thử đặt mình vào vị trí của họ'),
          localize(
            'You don’t have to agree with them. You only need to be ready to hear it.',
            'Bạn không cần đồng ý với họ, chỉ cần sẵn lòng nghe.',
          ),
          renderColumns(
            renderField(localize('How they might tell this story', 'Họ có thể kể chuyện này ra sao'), 2),
            renderField(localize('What my own part in it may be', 'Phần nào có thể là do mình'), 2),
          ),
        ),
        renderCallout(
          localize('When this sheet is the wrong tool', 'Khi nào không nên tự giải quyết'),
          localize(
            'If you are being harassed, threatened or discriminated against, you don’t owe anyone a private talk. Keep a dated record and go to HR, your union or someone you trust.',
            'Nếu bị quấy rối, đe dọa hay phân biệt đối xử, bạn không cần phải gặp riêng người đó. Hãy ghi lại sự việc kèm ngày giờ, rồi tìm đến phòng nhân sự, công đoàn hoặc người bạn tin cậy.',
          ),
        ),
      ],
      [
        renderStep(
          localize('Write your first thirty seconds', 'Viết sẵn ba mươi giây đầu'),
          localize(
            'Choose a private place and a time when neither of you is rushing. Say these three things, then listen.',
            'Chọn chỗ riêng tư, lúc cả hai không vội. Nói ba ý dưới đây, rồi dừng lại để nghe.',
          ),
          renderField(
            localize('What I saw', 'Điều mình thấy'),
            3,
            localize(
              '“On Monday the slides used my analysis, and my name didn’t come up.”',
              '“Hôm thứ Hai, bài trình bày có dùng phần phân tích của mình mà không nhắc đến mình.”',
            ),
          ),
          renderField(
            localize('Why it matters to me', 'Vì sao mình bận tâm'),
            3,
            localize(
              '“It was two weeks of my work, and reviews are next month.”',
              '“Mình làm phần đó mất hai tuần, mà tháng sau là kỳ đánh giá rồi.”',
            ),
          ),
          renderField(
            localize('My question', 'Điều mình muốn hỏi'),
            2,
            localize('“How did it look from your side?”', '“Bạn thấy chuyện hôm đó thế nào?”'),
          ),
        ),
        renderStep(
          localize('Be ready for a bump', 'Lường trước lúc căng'),
          localize(
            'Slow down, and return to your one subject.',
            'Hãy nói chậm lại và quay về đúng một chủ đề.',
          ),
          renderTable(
            [
              [localize('If they', 'Nếu họ'), 25],
              [localize('You can say', 'Bạn có thể nói'), 75],
            ],
            [
              [
                localize('Defend themselves', 'Thanh minh'),
                localize(
                  '“I’m not saying you meant it. I’d like us to agree on next time.”',
                  '“Mình không nói là bạn cố ý. Mình chỉ muốn thống nhất cho lần sau.”',
                ),
              ],
              [
                localize('Raise something else', 'Lái sang chuyện khác'),
                localize(
                  '“I want to hear that too. Can we finish this one first?”',
                  '“Chuyện đó mình cũng muốn nghe. Mình nói xong chuyện này trước nhé?”',
                ),
              ],
              [
                localize('Go quiet', 'Im lặng'),
                localize(
                  '“You don’t have to answer now. Shall we pick it up tomorrow?”',
                  '“Bạn chưa cần trả lời ngay đâu. Mai mình nói tiếp được không?”',
                ),
              ],
              [
                localize('Get angry', 'Nổi nóng'),
                localize(
                  '“I want to get this right. Let’s stop here and talk at three.”',
                  '“Mình muốn nói cho thấu đáo. Mình tạm dừng, 3 giờ gặp lại nhé.”',
                ),
              ],
            ],
          ),
        ),
        renderStep(
          localize('Close it properly', 'Khép lại cho trọn'),
          localize(
            'Make your request, then check that you both heard the same thing.',
            'Nêu đề nghị của bạn, rồi xác nhận hai bên hiểu giống nhau.',
          ),
          renderColumns(
            renderField(localize('Who will do what, by when', 'Ai sẽ làm gì, khi nào'), 3),
            renderChecklist(
              localize('I said back what I heard.', 'Mình đã nhắc lại điều nghe được.'),
              localize('We set a day to check in.', 'Hai bên đã hẹn ngày xem lại.'),
              localize('I thanked them for talking.', 'Mình đã cảm ơn họ vì buổi nói chuyện.'),
              localize('I wrote a reflection while it was fresh.', 'Mình đã ghi lại khi còn nhớ rõ.'),
            ),
          ),
        ),
      ],
    ],
  }),
};
