import { renderColumns, renderField, renderIntro, renderScale } from '../blocks';
import type { Sheet } from '../sheet';

export const practiceCertificate: Sheet = {
  id: 'practice-certificate',
  layout: 'certificate',
  buildContent: (localize) => ({
    title: localize('Certificate of practice', 'Giấy ghi nhận rèn luyện'),
    pages: [
      [
        renderField(localize('Name', 'Họ và tên'), 1),
        renderIntro(
          localize(
            'took every step, in the middle of ordinary workdays, to finish',
            'đã đi từng bước nhỏ giữa những ngày bận rộn để hoàn thành',
          ),
        ),
        renderField(localize('Practice topic', 'Chủ đề rèn luyện'), 1),
        renderField(localize('What I do differently now', 'Điều giờ đây mình làm khác đi'), 1),
        renderColumns(
          renderField(localize('Finished on', 'Ngày hoàn thành'), 1),
          renderField(localize('Signature', 'Ký tên'), 1),
        ),
      ],
    ],
  }),
};

export const habitCertificate: Sheet = {
  id: 'habit-certificate',
  layout: 'certificate',
  buildContent: (localize) => ({
    title: localize('Twenty days of keeping it up', 'Hai mươi ngày bền bỉ'),
    pages: [
      [
        renderColumns(
          renderField(localize('Name', 'Họ và tên'), 1),
          renderField(localize('Practice topic', 'Chủ đề rèn luyện'), 1),
        ),
        renderIntro(
          localize(
            'I finished this topic, then used it on twenty more workdays, ticking one ring for each.',
            'Mình đã rèn luyện xong chủ đề này và áp dụng thêm hai mươi ngày, mỗi ngày một dấu tích.',
          ),
        ),
        renderScale(20),
        renderColumns(
          renderField(localize('What I used to do', 'Cách mình từng làm'), 1),
          renderField(localize('What I do now', 'Cách mình làm bây giờ'), 1),
        ),
        renderColumns(
          renderField(localize('The twentieth day', 'Ngày thứ hai mươi'), 1),
          renderField(localize('Signature', 'Ký tên'), 1),
        ),
      ],
    ],
  }),
};
