import type {PaymentKind} from '@/entities/reading/model/statement/payments';
import {sumBy} from '@/shared/lib/array';
import type {DateRange} from '@/shared/lib/dateRange';
import type {PlainDate} from '@/shared/lib/plainDate';

/** Whether the document's text was recognized, and if not, why. */
export type ReadOutcome =
  'recognized' | 'encrypted' | 'tooManyPages' | 'unreadable';

/** What the driver confirms. */
export interface PayslipFigures {
  period: DateRange;
  grossPence: number | null;
  netPence: number | null;
  /** The client whose jobs the payslip should pay. Empty for every client. */
  clientName: string;
}

export interface Payslip extends Omit<PayslipFigures, 'period'> {
  id: string;
  /** The FileStore path of a PDF or a JPEG. */
  filePath: string;
  fileName: string;
  /** Of the file as it was picked, before any conversion. */
  sourceSha256: string;
  readOutcome: ReadOutcome;
  period: DateRange | null;
  /** Until then the figures are only what was recognized, and no line is linked. */
  isConfirmed: boolean;
  /** The driver has compared the lines with the document. */
  areLinesVerified: boolean;
  importedAt: number;
}

export type ConfirmedPayslip = Payslip & PayslipFigures;

export interface PayslipLine {
  id: string;
  payslipId: string;
  sortOrder: number;
  /** A `manual` line is not printed. The driver added it to say that the payslip pays a job. */
  kind: PaymentKind | 'manual';
  /** Null if it could not be read. On a `manual` line, null means paid in full. */
  amountPence: number | null;
  text: string;
  /** The printed codes that may be a job number, separated by spaces. */
  jobNumbers: string;
  reg: string | null;
  date: PlainDate | null;
  /** May be the id of a deleted job. */
  jobId: string | null;
  /** Matching never changes a `manual` link, which includes a choice of no job. */
  linkSource: 'automatic' | 'manual';
}

/** A line of a confirmed payslip, with that payslip's period. */
export interface ConfirmedLine extends PayslipLine {
  period: DateRange;
}

export interface PayslipRecord {
  payslip: Payslip;
  lines: PayslipLine[];
}

export function isConfirmed(payslip: Payslip): payslip is ConfirmedPayslip {
  return payslip.isConfirmed && payslip.period !== null;
}

/** Refunded expenses and deductions are not compared with a job's fee. */
export function isPayLine({kind}: PayslipLine): boolean {
  return kind !== 'expense' && kind !== 'deduction';
}

/** True if neither matching nor the driver has decided which job the line pays. */
export function isUnresolved(line: PayslipLine): boolean {
  return (
    isPayLine(line) && line.jobId === null && line.linkSource === 'automatic'
  );
}

export function sumAmounts(lines: readonly PayslipLine[]): number {
  return sumBy(lines, line => line.amountPence ?? 0);
}

export function sumAmountsOfKind(
  lines: readonly PayslipLine[],
  kind: PaymentKind,
): number {
  return sumAmounts(lines.filter(line => line.kind === kind));
}
