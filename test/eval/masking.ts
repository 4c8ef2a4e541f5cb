import { applyMasks, findMaskSpans } from '@desktide/shared/rules/masking/mask';
import { readArguments, readJsonLines, writeJsonLines } from './files';
import { findMistakes, type LabelledDocument } from './maskingScore';

const { file, out } = readArguments('npm run -s eval:masking -- FILE [--out OUTPUTS]');

const results = readJsonLines<LabelledDocument>(file).map(({ id, text, kind, mask = [], keep = [] }) => {
  const masked = applyMasks(text, findMaskSpans({ text, kind }));
  return { id, masked, mask, keep, ...findMistakes({ mask, keep }, masked) };
});

function report(name: string, all: unknown[], wrong: unknown[]): void {
  const right = all.length - wrong.length;
  const share = all.length > 0 ? `${((100 * right) / all.length).toFixed(1)}%` : 'n/a';
  console.log(`${name}: ${share} (${right} of ${all.length})`);
}

const items = results.flatMap(({ mask }) => mask);
const leaks = results.flatMap(({ leaked }) => leaked);

console.log(`documents: ${results.length}`);
for (const type of ['EMAIL', 'PHONE', 'NAME', 'ADDRESS']) {
  const isOfType = (item: { type: string }): boolean => item.type === type;
  report(`${type} removed`, items.filter(isOfType), leaks.filter(isOfType));
}
report('all items removed', items, leaks);
report(
  'the rest kept',
  results.flatMap(({ keep }) => keep),
  results.flatMap(({ lost }) => lost),
);

if (out)
  writeJsonLines(
    out,
    results.map(({ id, masked }) => ({ id, masked })),
  );
