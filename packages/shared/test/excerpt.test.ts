import fc from 'fast-check';
import { expect, test } from 'vitest';
import { excerpt } from '../src/rules/excerpt';

test('an excerpt is short, cuts between words, and still marks the same words', () => {
  const words = fc.array(fc.constantFrom('họp', 'the', 'đồng nghiệp', '👩🏽‍💻', 'afternoon'), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(words, words, (before, after) => {
      const whole = [...before, 'behind schedule', ...after].join(' ');
      const start = whole.indexOf('behind');
      const { text, spans } = excerpt({ text: whole, spans: [{ start, end: start + 15 }] });
      expect(spans.map((span) => text.slice(span.start, span.end))).toEqual(['behind schedule']);
      expect(` ${whole} `).toContain(` ${text.replaceAll('…', '')} `);
      expect(text.length).toBeLessThan(170);
    }),
  );
});
