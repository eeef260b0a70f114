/** Repeatable draws from the standard normal distribution. */
export function gaussian(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7_654_321) % modulus;
  const uniform = (): number => (state = (state * 48_271) % modulus) / modulus;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}
