import type {UseFormReturn} from 'react-hook-form';
import type {Address} from '@/entities/address/model/address';
import {parseAddress} from '@/entities/address/model/parseAddress';
import type {Job, JobDetails} from '@/entities/job/model/job';
import type {AutofillValues} from '@/entities/reading/model/autofill';
import {
  parseRegistrationInput,
  parseVinInput,
  parseYearInput,
} from '@/entities/vehicle/model/parseVehicleInput';
import type {VehicleCheck} from '@/entities/vehicle/model/vehicleCheck';
import {formatPenceInput, parsePence} from '@/shared/lib/money';
import type {PlainDate} from '@/shared/lib/plainDate';
import {collapseWhitespace} from '@/shared/lib/text';
import {formatRegistration} from '@contract/registration';

/** `text` is used only while no address is `selected`. */
export interface AddressInput {
  text: string;
  selected: Address | null;
}

/** The form's raw input. `parseJobForm` converts it after validation. */
export interface JobFormValues extends AutofillValues {
  jobNumber: string;
  authCode: string;
  reg: string;
  vin: string;
  make: string;
  model: string;
  year: string;
  colour: string;
  fuel: string;
  vehicleCheck: VehicleCheck | null;
  pickup: AddressInput;
  dropoff: AddressInput;
  coordinatorName: string;
  tradePlate: string;
  driverIdSuffix: string;
  scheduledDate: PlainDate | null;
  notes: string;
  clientName: string;
  fee: string;
  waitingFee: string;
  cancellationFee: string;
}

export type JobForm = UseFormReturn<JobFormValues>;

export const EMPTY_JOB_FORM: JobFormValues = {
  jobNumber: '',
  authCode: '',
  reg: '',
  vin: '',
  make: '',
  model: '',
  year: '',
  colour: '',
  fuel: '',
  vehicleCheck: null,
  pickup: {text: '', selected: null},
  dropoff: {text: '', selected: null},
  coordinatorName: '',
  tradePlate: '',
  driverIdSuffix: '',
  scheduledDate: null,
  notes: '',
  clientName: '',
  fee: '',
  waitingFee: '',
  cancellationFee: '',
  autofills: {},
};

export function getNewJobValues(lastJob: Job | undefined): JobFormValues {
  return {
    ...EMPTY_JOB_FORM,
    tradePlate: lastJob?.tradePlate ?? '',
    driverIdSuffix: lastJob?.driverIdSuffix ?? '',
  };
}

/** Copies the route and the people. The vehicle and the job's own references stay blank. */
export function getDuplicateJobValues(job: Job): JobFormValues {
  return {
    ...getNewJobValues(job),
    pickup: {text: '', selected: job.pickup},
    dropoff: {text: '', selected: job.dropoff},
    coordinatorName: job.coordinatorName,
    clientName: job.clientName,
  };
}

export function getEditJobValues(job: Job): JobFormValues {
  return {
    ...getDuplicateJobValues(job),
    jobNumber: job.jobNumber,
    authCode: job.authCode,
    reg: formatRegistration(job.reg),
    vin: job.vin,
    make: job.make,
    model: job.model,
    year: job.year?.toString() ?? '',
    colour: job.colour,
    fuel: job.fuel,
    vehicleCheck: job.vehicleCheck,
    scheduledDate: job.scheduledDate,
    notes: job.notes,
    fee: formatPenceInput(job.feePence),
    waitingFee: formatPenceInput(job.waitingFeePence),
    cancellationFee: formatPenceInput(job.cancellationFeePence),
  };
}

export function parseAddressInput({
  text,
  selected,
}: AddressInput): Address | null {
  return selected ?? parseAddress(text);
}

export function parseJobForm(values: JobFormValues): JobDetails {
  const reg = parseRegistrationInput(values.reg);
  return {
    jobNumber: normalizeCode(values.jobNumber),
    // Not upper-cased, because the system that issued it may be case-sensitive.
    authCode: collapseWhitespace(values.authCode),
    reg,
    vin: parseVinInput(values.vin),
    make: collapseWhitespace(values.make),
    model: collapseWhitespace(values.model),
    year: parseYearInput(values.year),
    colour: collapseWhitespace(values.colour),
    fuel: collapseWhitespace(values.fuel),
    vehicleCheck: values.vehicleCheck?.reg === reg ? values.vehicleCheck : null,
    pickup: parseAddressInput(values.pickup),
    dropoff: parseAddressInput(values.dropoff),
    coordinatorName: collapseWhitespace(values.coordinatorName),
    tradePlate: normalizeCode(values.tradePlate),
    driverIdSuffix: normalizeCode(values.driverIdSuffix),
    scheduledDate: values.scheduledDate,
    notes: values.notes.trim(),
    clientName: collapseWhitespace(values.clientName),
    feePence: parsePence(values.fee),
    waitingFeePence: parsePence(values.waitingFee),
    cancellationFeePence: parsePence(values.cancellationFee),
  };
}

function normalizeCode(text: string): string {
  return collapseWhitespace(text).toUpperCase();
}
