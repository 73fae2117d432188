import type {AmountPage} from '../labels/amountPage';
import {createVocabulary} from '../labels/vocabulary';

export type StatementLabelKind =
  | 'grossPay'
  | 'netPay'
  /** The bare words, whose meanings swap on a VAT invoice. */
  | 'gross'
  | 'net'
  | 'total'
  | 'vat'
  | 'yearToDate'
  | 'thisPeriod'
  | 'period'
  | 'periodStart'
  | 'periodEnd'
  | 'weekStart'
  | 'weekEnd'
  | 'taxWeek'
  | 'reference'
  | 'reg'
  | 'fee'
  | 'extra'
  | 'expense'
  | 'deduction'
  /** Heads a column that is not money. */
  | 'detail'
  /** Its value is neither a job's reference nor the pay. */
  | 'other';

export type StatementPage = AmountPage<StatementLabelKind>;

const NUMBER = 'no|number|ref|reference|id|#';

export const STATEMENT_VOCABULARY = createVocabulary<StatementLabelKind>([
  {
    kind: 'grossPay',
    weight: 100,
    phrases:
      'total? gross pay|earnings|payment|wages|fees, total earnings|earned, earnings total',
  },
  {
    kind: 'grossPay',
    weight: 20,
    phrases: `total payments|fees|job-fees|jobs|work|movements, fees|jobs total, sub total, you earned, earnings for|this the? period|week|month,
      total before|ex|excl|excluding vat|deductions`,
  },
  {
    kind: 'netPay',
    weight: 100,
    phrases: `total? net|nett pay|payment|payable|paid|due|wages|earnings, take home pay?,
      total|amount|balance|total-amount|net-amount payable|paid|due|to-pay|to-be-paid|remitted|transferred|credited`,
  },
  {
    kind: 'netPay',
    weight: 20,
    phrases: `bacs payment|amount|transfer?, payment|remittance|invoice|grand total|amount, total payment|remittance|payout, payout,
      paid|payable|due to you, we have|will? paid|pay|sent, bank transfer, total inc|incl|including vat`,
  },
  {kind: 'gross', weight: 15, phrases: 'total? gross, gross total|amount'},
  {
    kind: 'net',
    weight: 15,
    phrases: 'total? net|nett, net|nett total|amount|value',
  },
  {kind: 'total', weight: 1.5, phrases: 'line? total|totals, total pay'},
  {kind: 'vat', weight: 1, phrases: 'total? vat, vat total|amount'},
  {
    kind: 'yearToDate',
    weight: 1,
    phrases:
      'year|totals? to date, ytd, td, cumulative, this tax? year, running totals',
  },
  {
    kind: 'thisPeriod',
    weight: 1,
    phrases: 'this|current pay? period|week|month|run|payslip',
  },
  {
    kind: 'period',
    weight: 60,
    phrases:
      'pay|statement|invoice|billing|work? period covered?, pay? month of?, week, dates, payslip|statement for',
  },
  {
    kind: 'periodStart',
    weight: 30,
    phrases:
      'period|date? from, period start|starting|beginning date?, start date',
  },
  {kind: 'periodEnd', weight: 9, phrases: 'to'},
  {
    kind: 'periodEnd',
    weight: 30,
    phrases: 'period|date to, period|month end|ending|ended date?, end date',
  },
  {
    kind: 'weekStart',
    weight: 40,
    phrases: 'week|wk commencing|beginning|starting|of, w/c',
  },
  {kind: 'weekEnd', weight: 40, phrases: 'week|wk ending|ended|end date?, w/e'},
  {kind: 'taxWeek', weight: 0.7, phrases: 'tax week no|number?'},
  {
    kind: 'reference',
    weight: 1,
    phrases: `job|movement|booking|order|docket|consignment ${NUMBER}?, our|your? ref|reference`,
  },
  {
    kind: 'reg',
    weight: 1,
    phrases: 'vehicle? reg|registration no?, vrm, vrn, vehicle',
  },
  {
    kind: 'fee',
    weight: 10,
    phrases: 'job|driver|movement|delivery|base? fee|fees|pay|price, earnings',
  },
  {kind: 'fee', weight: 2, phrases: 'amount, value, paid, payment, credit'},
  {kind: 'fee', weight: 1.8, phrases: 'job? rate, unit price'},
  {
    kind: 'extra',
    weight: 1,
    phrases:
      'waiting|wait time?, abort|aborted|cancellation|cancelled|inspection|appraisal fee?, extra|extras, bonus, supplement',
  },
  {
    kind: 'expense',
    weight: 1,
    phrases:
      'expense|expenses|exp|exps, fuel, charging, travel, train, rail, bus, taxi, toll|tolls, parking, car wash, reimbursed|reimbursement',
  },
  {
    kind: 'deduction',
    weight: 1,
    phrases:
      'deduction|deductions, insurance, admin|administration fee?, damage, excess, parking|speeding? fine, pcn, debit',
  },
  {
    kind: 'detail',
    weight: 1,
    phrases:
      'date, description, details, route, collection, delivery, miles, mileage, hours, units, qty|quantity',
  },
  {
    kind: 'other',
    weight: 1,
    phrases: `employee|payroll|works|staff|ni|national-insurance|invoice|statement|remittance|supplier|driver|account|company|payment|bacs|paye|employer ${NUMBER},
      vat reg|registration? no|number, tax|sort code, account ending?, utr, invoice, tel, page, pay|payment|process|invoice date, pay|payment method,
      taxable|pensionable|niable gross? pay|earnings?, gross|earnings for tax|ni, employer|employers, carried|brought forward|fwd, page total`,
  },
]);
