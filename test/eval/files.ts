import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

export function readArguments(usage: string): { file: string; out?: string } {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } });
  const [file] = positionals;
  if (!file) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  return { file, out: values.out };
}

export function readJsonLines<Line>(file: string | URL): Line[] {
  const lines = readFileSync(file, 'utf8').split(/\r\n?|\n/);
  return lines.flatMap((line, index) => {
    try {
      return line.trim() ? [JSON.parse(line.trim())] : [];
    } catch (error) {
      throw new Error(`Line ${index + 1} of ${file} is not one JSON value: ${(error as Error).message}`);
    }
  });
}

export function writeJsonLines(file: string, lines: object[]): void {
  writeFileSync(file, lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
}
