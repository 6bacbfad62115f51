const DEFAULT_SEED = 2024;

/** Returns fast-check's options. PROPERTY_RUN_COUNT and PROPERTY_SEED override the defaults. */
export function getPropertyOptions(defaultRunCount) {
  return {
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? defaultRunCount),
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
    includeErrorInReport: true,
  };
}

/** Jest's timeout for one property, which grows with PROPERTY_RUN_COUNT. */
export const PROPERTY_TIMEOUT_MS = 120_000 + 500 * Number(process.env.PROPERTY_RUN_COUNT ?? 0);
