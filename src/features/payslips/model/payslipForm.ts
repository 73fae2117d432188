import {object, string} from 'yup';
import type {Payslip, PayslipFigures} from '@/entities/payslip/model/payslip';
import {formatPenceInput, parsePence} from '@/shared/lib/money';
import {addMonths} from '@/shared/lib/plainDate';
import {createParsedTextSchema} from '@/shared/lib/validation';

const MAX_PERIOD_MONTH_COUNT = 3;

/** A date is empty until it is chosen. */
export interface PayslipFormValues {
  start: string;
  end: string;
  gross: string;
  net: string;
  clientName: string;
}

export const payslipFormSchema = object({
  start: string().required('Choose the first day.'),
  end: string()
    .required('Choose the last day.')
    .test(
      'order',
      'This is before the first day.',
      (end, {parent}) => !end || end >= parent.start,
    )
    .test(
      'length',
      `A period can be ${MAX_PERIOD_MONTH_COUNT} months at most.`,
      (end, {parent}) =>
        !parent.start || end <= addMonths(parent.start, MAX_PERIOD_MONTH_COUNT),
    ),
  gross: createParsedTextSchema(parsePence),
  net: createParsedTextSchema(parsePence),
});

export function getPayslipFormValues({
  period,
  grossPence,
  netPence,
  clientName,
}: Payslip): PayslipFormValues {
  return {
    start: period?.start ?? '',
    end: period?.end ?? '',
    gross: formatPenceInput(grossPence),
    net: formatPenceInput(netPence),
    clientName,
  };
}

export function parsePayslipForm({
  start,
  end,
  gross,
  net,
  clientName,
}: PayslipFormValues): PayslipFigures {
  return {
    period: {start, end},
    grossPence: parsePence(gross),
    netPence: parsePence(net),
    clientName,
  };
}
