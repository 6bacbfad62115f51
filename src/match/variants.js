/** The durations and counts that depend on the variant only. docs/rulesets.md has the evidence. */
export const VARIANT_RULES = {
  outdoor: {
    greenSeconds: 120,
    yellowSeconds: 300,
    cornerSeconds: 40,
    shootOutAttempts: 5,
    shootOutSeconds: 8,
  },
  indoor: {
    greenSeconds: 60,
    yellowSeconds: 120,
    cornerSeconds: 30,
    shootOutAttempts: 3,
    shootOutSeconds: 6,
  },
};
