import { renderColumns, renderField, renderIntro, renderStep, renderScale, renderTable } from '../blocks';
import type { Sheet } from '../sheet';

export const weeklyReview: Sheet = {
  id: 'weekly-review',
  layout: 'worksheet',
  buildContent: (localize) => ({
    title: localize('Your week in fifteen minutes', 'Mười lăm phút nhìn lại tuần'),
    pages: [
      [
        renderIntro(
          localize(
            'Fill this in at the end of your working week, with your entries open beside you. What is on the page no longer has to stay in your head all weekend.',
            'Trước khi ra về vào buổi làm cuối cùng của tuần, hãy mở các ghi chép và điền trang này. Điều gì đã nằm trên giấy thì không cần mang theo trong đầu suốt ngày nghỉ.',
          ),
        ),
        renderStep(
          localize('Lay the days side by side', 'Điểm lại từng ngày'),
          localize(
            'Circle the mood, from 1 (very low) to 5 (very good). Skip the days you didn’t work.',
            'Khoanh tâm trạng, từ 1 (rất tệ) đến 5 (rất vui). Ngày nào nghỉ thì bỏ qua.',
          ),
          renderTable(
            [
              [localize('Day', 'Ngày'), 15],
              [localize('Mood', 'Tâm trạng'), 22],
              [localize('What shaped the day', 'Chuyện đáng nhớ nhất'), 63],
            ],
            [
              localize('Monday', 'Thứ Hai'),
              localize('Tuesday', 'Thứ Ba'),
              localize('Wednesday', 'Thứ Tư'),
              localize('Thursday', 'Thứ Năm'),
              localize('Friday', 'Thứ Sáu'),
              localize('Weekend', 'Cuối tuần'),
            ].map((day) => [day, renderScale(5)]),
            10,
          ),
        ),
        renderStep(
          localize('See what they have in common', 'Tìm điểm chung'),
          localize(
            'Look at the best day and the hardest one. Who were you with, and what were you doing?',
            'So ngày dễ chịu nhất với ngày mệt nhất. Hôm đó bạn làm việc gì, cùng với ai?',
          ),
          renderColumns(
            renderField(localize('What gave me energy', 'Điều tiếp sức cho mình'), 2),
            renderField(localize('What drained it', 'Điều làm mình đuối sức'), 2),
          ),
          renderColumns(
            renderField(localize('A result to keep for my review', 'Một kết quả nên lưu cho kỳ đánh giá'), 1),
            renderField(localize('Someone I want to thank', 'Một người mình muốn cảm ơn'), 1),
          ),
        ),
        renderStep(
          localize('Change one small thing', 'Đổi một điều nhỏ'),
          localize(
            'For example: when a meeting has no agenda, I will ask what we need to decide.',
            'Ví dụ: khi được mời họp mà chưa rõ nội dung, mình sẽ hỏi buổi họp cần chốt điều gì.',
          ),
          renderColumns(
            renderField(localize('Next week, when…', 'Tuần tới, khi…'), 1),
            renderField(localize('I will…', 'Mình sẽ…'), 1),
          ),
          renderField(
            localize('The first thing I will do when I am back', 'Việc đầu tiên mình sẽ làm khi đi làm lại'),
            1,
          ),
        ),
      ],
    ],
  }),
};
