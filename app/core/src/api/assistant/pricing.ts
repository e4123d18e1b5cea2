const MONTHS_PER_YEAR = 12;

export function calculateMonthlyEquivalent(yearlyPrice: number): number {
  return yearlyPrice / MONTHS_PER_YEAR;
}

/** Returns the saving over twelve monthly payments as a whole percentage, or 0 without one. */
export function calculateYearlySavingPct(monthlyPrice: number, yearlyPrice: number): number {
  const savingShare = 1 - calculateMonthlyEquivalent(yearlyPrice) / monthlyPrice;
  return savingShare > 0 ? Math.round(savingShare * 100) : 0;
}
