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

export const interviewStory: Sheet = {
  id: 'interview-story',
  layout: 'worksheet',
  buildContent: (localize) => ({
    title: localize('From reflection to interview story', 'Kể chuyện của mình khi phỏng vấn'),
    pages: [
      [
        renderIntro(
          localize(
            '“Tell me about a time when…” is hard to answer from memory and easy to answer from a journal. A reflection already holds most of a ninety-second story. This sheet adds the rest.',
            '“Bạn hãy kể về một lần…” là câu hỏi khó nếu chỉ dựa vào trí nhớ. Mỗi bài suy ngẫm đã có sẵn phần lớn một câu chuyện dài chín mươi giây. Tờ này giúp bạn viết nốt.',
          ),
        ),
        renderStep(
          localize('Choose an entry that answers the question', 'Chọn ghi chép hợp với câu hỏi'),
          localize(
            'Look through your timeline for moments when you made a choice and something changed.',
            'Lướt dòng thời gian, tìm những lần bạn đưa ra lựa chọn và mọi việc khác đi nhờ đó.',
          ),
          renderTable(
            [
              [localize('If they ask about', 'Nếu được hỏi về'), 21],
              [localize('Look for', 'Hãy tìm'), 79],
            ],
            [
              [
                localize('Pressure', 'Áp lực'),
                localize(
                  'A deadline or heavy week when you decided what came first',
                  'Một đợt gấp rút mà bạn phải quyết định việc nào làm trước',
                ),
              ],
              [
                localize('Disagreement', 'Bất đồng'),
                localize(
                  'Friction with a colleague or client that ended in an agreement',
                  'Một lần va chạm với đồng nghiệp hay khách hàng rồi tìm được tiếng nói chung',
                ),
              ],
              [
                localize('Failure', 'Thất bại'),
                localize(
                  'A mistake you owned, and the habit you changed afterwards',
                  'Một sai sót bạn đã nhận, và thói quen bạn thay đổi sau đó',
                ),
              ],
              [
                localize('Your best work', 'Thành tích'),
                localize(
                  'A milestone, and the hard day that came shortly before it',
                  'Một cột mốc, cùng ngày khó khăn ngay trước cột mốc ấy',
                ),
              ],
            ],
          ),
        ),
        renderStep(
          localize('Tell it in five parts', 'Kể theo năm phần'),
          localize(
            'Give the most time to what you did. The example is invented; use only what really happened to you.',
            'Dành nhiều thời gian nhất cho việc bạn đã làm. Ví dụ chỉ để minh họa; hãy kể chuyện có thật của bạn.',
          ),
          renderTable(
            [
              [localize('Part', 'Phần'), 16],
              [localize('Where to find it', 'Lấy từ đâu'), 24],
              [localize('Example', 'Ví dụ'), 60],
            ],
            [
              [
                localize('<b>Situation</b><br>15 seconds', '<b>Bối cảnh</b><br>15 giây'),
                localize('The event', 'Sự việc'),
                localize(
                  'Last March our largest client asked us to open their online shop a week early, in time for a sale.',
                  'Tháng Ba vừa rồi, khách hàng lớn nhất đề nghị mở gian hàng trực tuyến sớm một tuần cho kịp đợt khuyến mãi.',
                ),
              ],
              [
                localize('<b>Task</b><br>10 seconds', '<b>Nhiệm vụ</b><br>10 giây'),
                localize('What mattered', 'Điều quan trọng với bạn'),
                localize(
                  'I owned the schedule, and I knew we couldn’t test all twelve features by then.',
                  'Tôi phụ trách tiến độ, và biết nhóm không thể kiểm tra kịp cả mười hai tính năng.',
                ),
              ],
              [
                localize('<b>Action</b><br>40 seconds', '<b>Hành động</b><br>40 giây'),
                localize('The moment, and what you did next', 'Khoảnh khắc, và việc bạn làm sau đó'),
                localize(
                  'At first I said yes. That afternoon I called back and said I had promised too much. I asked which features the sale depended on, and we agreed on seven. I replanned the week with the team and sent the client a short update every day.',
                  'Lúc đầu tôi đã nhận lời. Ngay chiều đó tôi gọi lại, nói thẳng là mình hứa quá tay. Tôi hỏi đợt khuyến mãi thật sự cần những gì, và hai bên chốt bảy tính năng. Tôi cùng nhóm xếp lại lịch, mỗi ngày gửi khách một bản cập nhật ngắn.',
                ),
              ],
              [
                localize('<b>Result</b><br>15 seconds', '<b>Kết quả</b><br>15 giây'),
                localize('Later entries and milestones', 'Ghi chép và cột mốc về sau'),
                localize(
                  'The shop opened on the new date and took 900 orders in its first weekend. The other five features followed two weeks later.',
                  'Gian hàng mở đúng ngày và nhận 900 đơn trong cuối tuần đầu tiên. Năm tính năng còn lại hoàn thành sau đó hai tuần.',
                ),
              ],
              [
                localize('<b>Lesson</b><br>10 seconds', '<b>Bài học</b><br>10 giây'),
                localize('Your takeaway', 'Điều bạn rút ra'),
                localize(
                  'Now I ask what can be dropped before I agree to a new date.',
                  'Từ đó, trước khi nhận hạn mới, tôi luôn hỏi phần nào có thể để lại sau.',
                ),
              ],
            ],
          ),
        ),
        renderColumns(
          renderCallout(
            localize('Say “I” for your own part', 'Phần mình làm, hãy nhận'),
            localize(
              'Credit the team once, then be exact about what you did. The interviewer can only hire you.',
              'Ghi công cả nhóm một lần, rồi nói rõ phần của bạn. Khiêm tốn quá, người nghe sẽ không biết bạn đã làm gì.',
            ),
          ),
          renderCallout(
            localize('Leave the private parts out', 'Chuyện riêng, hãy giữ lại'),
            localize(
              'Use roles in place of names. Drop confidential figures, and anything you wrote in anger.',
              'Gọi mọi người theo vai trò thay vì tên. Bỏ số liệu nội bộ và những câu bạn viết lúc đang giận.',
            ),
          ),
        ),
      ],
      [
        renderStep(
          localize('Write your own', 'Viết câu chuyện của bạn'),
          localize(
            'Use key words, so that you will tell it and not recite it. Print this page once for each story.',
            'Chỉ ghi ý chính, để lúc kể không giống đọc thuộc lòng. Mỗi câu chuyện dùng một trang.',
          ),
          renderColumns(
            renderField(localize('The question it answers', 'Trả lời cho câu hỏi'), 1),
            renderField(localize('The entry and its date', 'Lấy từ ghi chép ngày'), 1),
          ),
          renderField(
            localize('Situation', 'Bối cảnh'),
            2,
            localize(
              'Where and when, in words that an outsider understands',
              'Ở đâu, khi nào, nói sao cho người ngoài ngành cũng hiểu',
            ),
          ),
          renderField(
            localize('Task', 'Nhiệm vụ'),
            2,
            localize(
              'What was yours to solve, and what was at stake',
              'Bạn phải giải quyết điều gì, không làm được thì sao',
            ),
          ),
          renderField(
            localize('Action', 'Hành động'),
            5,
            localize(
              'Two or three things you did, and why you chose them',
              'Hai, ba việc bạn đã làm, và vì sao bạn chọn cách đó',
            ),
          ),
          renderField(
            localize('Result', 'Kết quả'),
            2,
            localize(
              'A number, a decision, or something that someone said',
              'Một con số, một quyết định, hoặc một lời nhận xét',
            ),
          ),
          renderField(
            localize('Lesson', 'Bài học'),
            2,
            localize(
              'What you do differently now, and how it would help in this job',
              'Giờ bạn làm khác đi thế nào, và điều đó giúp gì cho vị trí này',
            ),
          ),
        ),
        renderStep(
          localize('Say it aloud, twice', 'Kể thành tiếng hai lần'),
          localize('Time yourself, then check.', 'Bấm giờ, rồi tự soát lại.'),
          renderColumns(
            renderChecklist(
              localize('It takes under two minutes.', 'Câu chuyện dưới hai phút.'),
              localize('My own part is clear.', 'Phần việc của mình đã rõ.'),
              localize('Nobody in it is made to look bad.', 'Không có ai bị nói xấu.'),
            ),
            renderChecklist(
              localize('I can stand behind every figure.', 'Con số nào cũng có căn cứ.'),
              localize('I can say what the hardest part was.', 'Mình nói được đâu là chỗ khó nhất.'),
              localize('I can say what I would change.', 'Mình biết nếu làm lại sẽ đổi điều gì.'),
            ),
          ),
        ),
      ],
    ],
  }),
};
