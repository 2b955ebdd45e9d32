import { computeSha256 } from '../../functions/src/core/hash';

/** A sequence that depends only on `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;
  const drawFraction = () =>
    parseInt(computeSha256(`${seed}/${drawCount++}`).slice(0, 8), 16) / 2 ** 32;
  return {
    drawFraction,
    pickItem: (items) => items[Math.floor(drawFraction() * items.length)],
  };
}
