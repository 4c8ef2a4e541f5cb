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

export const annualReview: Sheet = {
  id: 'annual-review',
  layout: 'worksheet',
  buildContent: (localize) => ({
    title: localize('Prepare your annual review', 'Chuẩn bị cho kỳ đánh giá cuối năm'),
    pages: [
      [
        renderIntro(
          localize(
            'Your manager remembers the last few weeks best, and so do you. Set aside 45 minutes, a week before the meeting, to bring the whole year into the room.',
            'Cả bạn lẫn sếp đều nhớ rõ nhất vài tuần gần đây. Trước buổi đánh giá một tuần, hãy dành 45 phút để công sức của cả năm không bị bỏ sót.',
          ),
        ),
        renderStep(
          localize('Gather the year', 'Gom lại cả năm'),
          localize(
            'Start from the earliest month, which is the easiest to forget.',
            'Bắt đầu từ những tháng đầu năm, quãng dễ bị quên nhất.',
          ),
          renderColumns(
            renderChecklist(
              localize('The goals agreed at your last review', 'Mục tiêu đã thống nhất ở kỳ trước'),
              localize(
                'Milestones and good days in your timeline',
                'Cột mốc và ngày vui trên dòng thời gian',
              ),
              localize('Thanks from clients and colleagues', 'Lời cảm ơn của khách hàng, đồng nghiệp'),
            ),
            renderChecklist(
              localize('Figures from before and after your work', 'Số liệu trước và sau khi bạn làm'),
              localize(
                'Quiet work: training, covering, preventing',
                'Việc thầm lặng: kèm người mới, làm thay',
              ),
              localize('Practice topics that you finished', 'Các chủ đề bạn đã rèn luyện xong'),
            ),
          ),
        ),
        renderStep(
          localize('Choose three results', 'Chọn ba kết quả'),
          localize(
            'Pick those that mattered most to the team, even if others took longer. The first row is an example.',
            'Chọn việc có ích nhất cho nhóm, dù chưa chắc là việc tốn công nhất. Dòng đầu là ví dụ.',
          ),
          renderTable(
            [
              [localize('What I did', 'Mình đã làm gì'), 36],
              [localize('What changed, and for whom', 'Điều gì tốt lên, cho ai'), 36],
              [localize('How I can show it', 'Bằng chứng'), 28],
            ],
            [
              [
                localize(
                  'Rewrote the handover checklist and trained both shifts',
                  'Soạn lại bảng bàn giao và hướng dẫn cho cả hai ca',
                ),
                localize(
                  'Missed orders fell from eleven a month to two',
                  'Đơn bị sót giảm từ mười một xuống còn hai mỗi tháng',
                ),
                localize('Order log, April to September', 'Sổ đơn hàng từ tháng 4 đến tháng 9'),
              ],
              [],
              [],
              [],
            ],
            23,
          ),
        ),
        renderStep(
          localize('Bring one thing that went less well', 'Nêu một việc chưa như ý'),
          localize(
            'Raise it yourself, briefly, with what you have already changed.',
            'Hãy chủ động nói ra, ngắn gọn, kèm điều bạn đã thay đổi.',
          ),
          renderColumns(
            renderField(
              localize('What happened, and my part in it', 'Chuyện gì xảy ra, phần nào do mình'),
              3,
            ),
            renderField(localize('What I do differently now', 'Giờ mình làm khác đi thế nào'), 3),
          ),
        ),
      ],
      [
        renderStep(
          localize('Decide what you want next', 'Xác định điều bạn muốn cho năm tới'),
          localize(
            'Your recurring patterns show what lifts you and what gets in the way.',
            'Những chuyện lặp lại trong ghi chép cho thấy điều gì tiếp sức và điều gì cản bạn.',
          ),
          renderColumns(
            renderField(localize('Work I want more of', 'Việc mình muốn làm nhiều hơn'), 3),
            renderField(localize('An obstacle I need help with', 'Trở ngại mình cần được hỗ trợ'), 3),
          ),
          renderField(
            localize(
              'My one request, and why it serves the team',
              'Một đề nghị của mình, và lợi ích cho nhóm',
            ),
            2,
            localize(
              'A role, a project, a course, a change of hours or a pay figure',
              'Một vai trò, dự án, khóa học, giờ làm khác hoặc mức lương cụ thể',
            ),
          ),
        ),
        renderStep(
          localize('Have the words ready', 'Chuẩn bị sẵn lời'),
          localize(
            'Change them until they sound like you.',
            'Bạn cứ sửa câu chữ và cách xưng hô cho hợp với mình.',
          ),
          renderColumns(
            renderCallout(
              localize('To open', 'Khi mở đầu'),
              localize(
                '“I’d like to cover three results, one lesson and one request. What is on your list?”',
                '“Em xin trình bày ba kết quả, một bài học và một đề nghị. Anh/chị muốn trao đổi thêm điều gì không ạ?”',
              ),
            ),
            renderCallout(
              localize('If the feedback is vague', 'Khi nhận xét còn chung chung'),
              localize(
                '“Could you give me an example? What should I have done differently?”',
                '“Anh/chị cho em xin một ví dụ được không ạ? Lần đó em nên làm thế nào thì tốt hơn?”',
              ),
            ),
          ),
          renderColumns(
            renderCallout(
              localize('If you disagree', 'Khi bạn chưa đồng ý'),
              localize(
                '“I remember that differently. May I send you the details before the rating is final?”',
                '“Chỗ này em ghi nhận hơi khác. Em xin gửi thêm thông tin trước khi mình chốt kết quả được không ạ?”',
              ),
            ),
            renderCallout(
              localize('If the answer is “not yet”', 'Khi câu trả lời là “chưa”'),
              localize(
                '“What would you need to see, and when can we look at it again?”',
                '“Em cần đạt thêm những gì, và khi nào mình có thể xem xét lại ạ?”',
              ),
            ),
          ),
        ),
        renderStep(
          localize('Write down what you agreed', 'Ghi lại điều đã thống nhất'),
          localize(
            'Send it to your manager the same day, and put the first date in both calendars.',
            'Gửi lại cho sếp ngay trong ngày, và đặt lịch cho lần trao đổi kế tiếp.',
          ),
          renderTable(
            [
              [localize('What we agreed', 'Nội dung'), 40],
              [localize('How we will know it is done', 'Thế nào là đạt'), 32],
              [localize('Who', 'Ai làm'), 14],
              [localize('By when', 'Thời hạn'), 14],
            ],
            [[], [], []],
            18,
          ),
        ),
      ],
    ],
  }),
};
