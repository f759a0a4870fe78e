/** The thresholds were chosen on seeds below this one. */
const FIRST_TEST_SEED = 200_000;

/** Multiplies every seed count. When it is set, the measured rates are printed. */
const SIMULATION_SCALE = process.env.SIMULATION_SCALE;

/** Returns the fraction of `seedCount` consecutive seeds for which `isMet` returns true. */
export function measureRate(seedCount: number, isMet: (seed: number) => boolean): number {
  const length = seedCount * Number(SIMULATION_SCALE ?? 1);
  const seeds = Array.from({ length }, (_, index) => FIRST_TEST_SEED + index);
  const metCount = seeds.filter((seed) => isMet(seed)).length;
  if (SIMULATION_SCALE) {
    process.stdout.write(`${expect.getState().currentTestName}: ${metCount} of ${length}\n`);
  }
  return metCount / length;
}
