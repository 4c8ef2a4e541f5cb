import { describe, expect, test } from 'vitest';
import { findTags } from '../../src/rules/tagging/findTags';

function getTags(text: string) {
  return findTags(text).map(({ tag }) => tag);
}

function getEvidence(text: string) {
  return Object.fromEntries(
    findTags(text).map(({ tag, spans }) => [tag, spans.map(({ start, end }) => text.slice(start, end))]),
  );
}

test.each(['', ' \n', '?!', '🙂', 'Had noodles for lunch'])('%j has no tags', (text) => {
  expect(getTags(text)).toEqual([]);
});

describe('accents', () => {
  test.each(['quá tải', 'QUÁ TẢI!', 'qua tai', 'quá tải'.normalize('NFD')])('%s is overload', (text) => {
    expect(getTags(text)).toEqual(['overload']);
  });

  test('d stands for đ', () => {
    expect(getTags('cai nhau voi dong nghiep')).toEqual(['colleague-friction']);
  });

  test('a word typed with different accents does not match', () => {
    expect(getTags('quá tài')).toEqual([]);
  });

  test.each(['xóa nhầm file', 'xoá nhầm file'])('either tone placement matches: %s', (text) => {
    expect(getEvidence(text)).toEqual({ mistake: [text] });
  });

  test('a single unaccented word matches in an unaccented Vietnamese sentence', () => {
    expect(getTags('hom nay met')).toEqual(['exhaustion']);
  });
});

describe('word forms', () => {
  test.each(['interrupts', 'interrupted', 'keeps interrupting'])('"%s" matches its stem', (verb) => {
    expect(getTags(`Everyone ${verb} me`)).toEqual(['interruptions']);
  });

  test.each([
    ['OT again', 'after-hours'],
    ['KH chửi', 'client-friction'],
    ['ko dc ghi nhận', 'overlooked'],
  ])('the abbreviation in "%s" is read', (text, expected) => {
    expect(getTags(text)).toEqual([expected]);
  });

  test.each(['Notes', 'Noted'])('"%s" is not an inflection of "not"', (word) => {
    expect(getTags(`${word} about my overtime`)).toEqual(['after-hours']);
  });

  test('a time with minutes is read like one without', () => {
    expect(getTags('9h30 tối mới về')).toEqual(['after-hours']);
  });

  test('letters repeated for emphasis are ignored', () => {
    expect(getTags('mệtttt')).toEqual(['exhaustion']);
  });
});

describe('fillers', () => {
  test('one filler between two terms of a phrase is skipped', () => {
    expect(getEvidence('Cutting it really close')).toEqual({
      'deadline-pressure': ['Cutting it really close'],
    });
  });

  test('a word that is not a filler is not skipped', () => {
    expect(getTags('Cutting it up close')).toEqual([]);
  });

  test('a filler before or after a phrase is not evidence', () => {
    expect(getEvidence('Honestly swamped now')).toEqual({ overload: ['swamped'] });
  });
});

describe('look-alikes', () => {
  test.each([
    'Ký hợp đồng cả ngày',
    'ky hop dong',
    'Dọn hộp thư',
    'I met the client',
    'Updated the template',
    'The server was overloaded',
    'Stuck in traffic',
    'Kẹt xe cả tiếng',
  ])('"%s" has no tags', (text) => {
    expect(getTags(text)).toEqual([]);
  });

  test('an English word is not read as a Vietnamese one', () => {
    expect(getTags('The report is due and I run it from my desk')).toEqual([]);
  });

  test('the words that they resemble are tagged', () => {
    expect(getTags('Họp cả ngày, rất mệt')).toEqual(['meeting-overload', 'exhaustion']);
  });

  test('an exception does not suppress a cue elsewhere in the text', () => {
    expect(getEvidence('The server was overloaded and I am swamped')).toEqual({ overload: ['swamped'] });
  });
});

describe('negation', () => {
  test.each(['No overtime today', "I'm not exhausted", 'Hôm nay không phải tăng ca', 'nay ko tang ca'])(
    'the denial "%s" has no tags',
    (text) => {
      expect(getTags(text)).toEqual([]);
    },
  );

  test.each(['No overtime, exhausted anyway', 'No overtime but exhausted', 'Không tăng ca mà vẫn kiệt sức'])(
    'the scope ends with the clause in "%s"',
    (text) => {
      expect(getTags(text)).toEqual(['exhaustion']);
    },
  );

  test.each(['Hope I get promoted', 'Ước gì được sếp khen'])('the wish "%s" has no tags', (text) => {
    expect(getTags(text)).toEqual([]);
  });

  test('a phrase that contains the negation still matches', () => {
    expect(getTags("I'm not good enough")).toEqual(['self-doubt']);
  });
});

describe('context', () => {
  test.each(['My brother got laid off', 'Chồng mình bị sa thải'])(
    'the news of someone outside work has no tags: %s',
    (text) => {
      expect(getTags(text)).toEqual([]);
    },
  );

  test.each(['Exhausted after the gym', 'Đi đá banh về mệt quá'])('leisure has no tags: %s', (text) => {
    expect(getTags(text)).toEqual([]);
  });
});

describe('combinations', () => {
  test.each([
    ['My manager yelled at me', 'manager-friction'],
    ['A coworker yelled at me', 'colleague-friction'],
    ['A customer yelled at me', 'client-friction'],
    ['Cãi nhau với sếp', 'manager-friction'],
    ['Cãi nhau với khách', 'client-friction'],
  ])('the person selects the tag in "%s"', (text, expected) => {
    expect(getTags(text)).toEqual([expected]);
  });

  test('a person without a conflict has no tags', () => {
    expect(getTags('Lunch with my manager')).toEqual([]);
  });

  test('a conflict belongs to the person named last', () => {
    expect(getTags('My manager was out when a customer yelled at me')).toEqual(['client-friction']);
  });

  test.each(['The report is due', 'Panicking'])('the partial cue "%s" has no tags', (text) => {
    expect(getTags(text)).toEqual([]);
  });

  test('nearby partial cues combine', () => {
    expect(getTags('The report is due. Panicking')).toEqual(['deadline-pressure']);
  });

  test('distant partial cues do not combine', () => {
    expect(getTags(`The report is due. ${'The sky was blue. '.repeat(10)} Panicking`)).toEqual([]);
  });

  test('a forbidden class cancels a combination', () => {
    expect(getTags('Emails on Sunday')).toEqual(['after-hours']);
    expect(getTags('Emails on Sunday, all fine')).toEqual([]);
  });

  test('a fallback combination applies only when no other tag does', () => {
    expect(getTags('Ugh, my boss')).toEqual(['manager-friction']);
    expect(getTags('Ugh, my boss and I are exhausted')).toEqual(['exhaustion']);
  });

  test('a repeated partial cue is not a combination', () => {
    expect(getTags('Panicking, panicking, panicking')).toEqual([]);
  });
});

describe('languages', () => {
  test.each(['Lại sát deadline', 'Missed the deadline again'])('"%s" is deadline pressure', (text) => {
    expect(getTags(text)).toEqual(['deadline-pressure']);
  });

  test('one phrase can combine words of both languages', () => {
    expect(getTags('Cãi nhau với manager')).toEqual(['manager-friction']);
  });
});

describe('evidence', () => {
  test('each tag has its own words', () => {
    expect(getEvidence('Tăng ca nên kiệt sức')).toEqual({
      'after-hours': ['Tăng ca'],
      exhaustion: ['kiệt sức'],
    });
  });

  test('every occurrence is included', () => {
    expect(getEvidence('Overtime on Monday, overtime on Tuesday')).toEqual({
      'after-hours': ['Overtime', 'overtime'],
    });
  });

  test('a negated occurrence is excluded', () => {
    expect(getEvidence('No overtime on Monday. OT on Tuesday')).toEqual({ 'after-hours': ['OT'] });
  });

  test('the words of a long gap are excluded', () => {
    expect(getEvidence('My manager walked over to the window and then yelled at me')).toEqual({
      'manager-friction': ['manager', 'yelled at me'],
    });
  });

  test('partial cues are the evidence when only their combination earns the tag', () => {
    expect(getEvidence('The report is due. Panicking')).toEqual({
      'deadline-pressure': ['due', 'Panicking'],
    });
  });

  test.each([
    ['certain', 'behind schedule'],
    ['likely', 'running out of time'],
  ])('partial cues are excluded when a %s phrase earns the tag', (_, phrase) => {
    expect(getEvidence(`The report is due. Panicking, ${phrase}`)).toEqual({ 'deadline-pressure': [phrase] });
  });

  test('offsets count the UTF-16 code units of the text as typed', () => {
    expect(findTags('🙂 qua\u0301 ta\u0309i!')).toEqual([
      { tag: 'overload', spans: [{ start: 3, end: 12 }] },
    ]);
  });
});
