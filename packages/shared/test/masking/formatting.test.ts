import { describe, expect, test } from 'vitest';
import { applyMasks, findMaskSpans } from '../../src/rules/masking/mask';

function maskCv(text: string) {
  return applyMasks(text, findMaskSpans({ text, kind: 'cv' }));
}

test.each(['【 % 】', '« % »', '[%]', '=== % ===', '<< % >>', '_%_', '## %'])(
  'a name is masked inside the decoration %s',
  (template) => {
    const text = `${template}\nWelder`;
    expect(maskCv(text.replace('%', 'Tevita Fonua'))).toBe(text.replace('%', '[NAME]'));
  },
);

describe('a wrapped sentence', () => {
  test('hides no name', () => {
    expect(
      maskCv(
        'Tôi biết đến vị trí này qua chị Nghiêm\nThu Sương ở phòng mua hàng của công ty\nvà xin được ứng tuyển.',
      ),
    ).toBe('Tôi biết đến vị trí này qua chị [NAME] ở phòng mua hàng của công ty\nvà xin được ứng tuyển.');
  });

  test('keeps an employer that is named after a person', () => {
    const text =
      'Tôi đã làm sáu năm ở Công ty Thương mại\nNguyễn Hoàng Phát và phụ trách toàn bộ\nsổ sách kế toán.';
    expect(maskCv(text)).toBe(text);
  });
});

describe('with only a space between them', () => {
  test.each([
    ['an upper-case name and a job title', 'TEVITA FONUA Knitwear Designer', '[NAME] Knitwear Designer'],
    ['a name and a Vietnamese job title', 'Lê Thị Hoa Nhân viên thu mua', '[NAME] Nhân viên thu mua'],
    ['a job title and a name', 'Trưởng Ca Điều Hành Nguyễn Hà Trang', 'Trưởng Ca Điều Hành [NAME]'],
    [
      'an address and a heading',
      '62 Hàng Bún, Ba Đình, Hà Nội KINH NGHIỆM 2018',
      '[ADDRESS] KINH NGHIỆM 2018',
    ],
    ['a job title and an address', 'School Counselor 67 Pinecrest Loop', 'School Counselor [ADDRESS]'],
  ])('%s are told apart', (_, text, expected) => {
    expect(maskCv(text)).toBe(expected);
  });
});

test.each([
  'Cơ khí Ngô Gia Tự',
  'Giao hàng Mai Phương Nam',
  'Văn phòng Luật sư Đỗ Trọng và Cộng sự',
  'Sir Edmund Hillary Collegiate',
  'Worked with Helen Keller International',
])('a trade word keeps the name in "%s"', (employer) => {
  expect(maskCv(`Jane Doe\nExperience\n${employer}`)).toBe(`[NAME]\nExperience\n${employer}`);
});

test('a trade word inside a job title does not keep the name after it', () => {
  expect(maskCv('Kỹ sư Cơ khí Ngô Gia Bảo')).toBe('Kỹ sư Cơ khí [NAME]');
});

test.each([
  ['with a middle initial', 'Nghiêm Thế Luân\nBài báo của Nghiêm T. Luân', '[NAME]\nBài báo của [NAME]'],
  ['in Chinese characters', 'Họ tên: Lý Gia Huệ (李嘉惠)', 'Họ tên: [NAME] ([NAME])'],
  [
    'when an employer has the same name',
    'Curriculum Vitae\nDavid Jones\nWelder',
    'Curriculum Vitae\n[NAME]\nWelder',
  ],
])("the owner's name is masked %s", (_, text, expected) => {
  expect(maskCv(text)).toBe(expected);
});

test('a head count beside a salary is not read as a phone', () => {
  const text = 'Thủ kho\t02\t10.500.000';
  expect(maskCv(text)).toBe(text);
});
