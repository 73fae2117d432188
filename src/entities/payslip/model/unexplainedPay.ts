import {
  type ConfirmedPayslip,
  isPayLine,
  type PayslipLine,
  sumAmounts,
  sumAmountsOfKind,
} from './payslip';

/**
 * The payslip's total less its pay lines, or null without a total. Anything but zero means that a
 * line may have been missed or misread.
 */
export function getUnexplainedPence(
  {grossPence, netPence, areLinesVerified}: ConfirmedPayslip,
  lines: readonly PayslipLine[],
): number | null {
  if (areLinesVerified) {
    return 0;
  }
  const totalPence = grossPence ?? netPence;
  if (totalPence === null) {
    return null;
  }
  const differencePence = totalPence - sumAmounts(lines.filter(isPayLine));
  const refundedPence = sumAmountsOfKind(lines, 'expense');
  const deductedPence = sumAmountsOfKind(lines, 'deduction');
  // Offices differ on whether the total includes refunded expenses and deductions.
  const explainedDifferences = [
    refundedPence,
    -deductedPence,
    refundedPence - deductedPence,
  ];
  return explainedDifferences.includes(differencePence) ? 0 : differencePence;
}
