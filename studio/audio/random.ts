import { createHash } from 'node:crypto';
import { type Curve, easeInOut } from './signal';

/** An xorshift32 generator. The same seed always renders the same track. */
export class SeededRandom {
  private state: number;

  constructor(seed: string) {
    this.state = createHash('sha256').update(seed).digest().readInt32LE() | 1;
  }

  nextFloat(min: number, max: number): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return min + ((max - min) * (this.state >>> 0)) / 2 ** 32;
  }

  /** Log-uniform, so every octave in the range is equally likely. */
  nextFrequency(minHz: number, maxHz: number): number {
    return minHz * (maxHz / minHz) ** this.nextFloat(0, 1);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.nextFloat(0, items.length))]!;
  }

  /** Value noise: interpolates between random values that are `periodSec` apart. */
  createCurve(periodSec: number, min: number, max: number): Curve {
    const values: number[] = [];
    return (time) => {
      const index = Math.floor(time / periodSec);
      while (values.length < index + 2) values.push(this.nextFloat(min, max));
      return values[index]! + (values[index + 1]! - values[index]!) * easeInOut(time / periodSec - index);
    };
  }

  /** Yields times from `startSec` up to `endSec`, separated by random gaps. */
  *generateOnsets(startSec: number, endSec: number, gapSec: [min: number, max: number]): Generator<number> {
    for (let time = startSec; time < endSec; time += this.nextFloat(...gapSec)) yield time;
  }
}
