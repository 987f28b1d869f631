/** Scenario values that make every stand-in respond immediately. */
export const NO_DELAYS = {
  titleDelayMs: 0,
  sourceDelayMs: 0,
  modelStepMs: 0,
  translationDelayMs: 0,
};
