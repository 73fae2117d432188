import {object} from 'yup';
import {
  MAX_ADDRESS_LENGTH,
  parseAddress,
} from '@/entities/address/model/parseAddress';
import {
  parseRegistrationInput,
  parseVinInput,
  parseYearInput,
} from '@/entities/vehicle/model/parseVehicleInput';
import {parsePence} from '@/shared/lib/money';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {
  createParsedTextSchema,
  createTextSchema,
} from '@/shared/lib/validation';
import {compactIdentifier} from '@contract/identifier';

const addressSchema = object({
  text: createParsedTextSchema(parseAddress, MAX_ADDRESS_LENGTH),
});

export const jobFormSchema = object({
  jobNumber: createTextSchema(TEXT_LIMITS.code).matches(
    /\S/,
    'Enter the job number.',
  ),
  authCode: createTextSchema(TEXT_LIMITS.code),
  reg: createParsedTextSchema(parseRegistrationInput).test(
    'regOrVin',
    'Enter the registration, or the VIN if the car has none.',
    (reg, {parent}) => compactIdentifier(reg + parent.vin) !== '',
  ),
  vin: createParsedTextSchema(parseVinInput),
  make: createTextSchema(TEXT_LIMITS.name),
  model: createTextSchema(TEXT_LIMITS.name),
  year: createParsedTextSchema(parseYearInput),
  colour: createTextSchema(TEXT_LIMITS.name),
  fuel: createTextSchema(TEXT_LIMITS.name),
  pickup: addressSchema,
  dropoff: addressSchema,
  coordinatorName: createTextSchema(TEXT_LIMITS.name),
  tradePlate: createTextSchema(TEXT_LIMITS.shortCode),
  driverIdSuffix: createTextSchema(TEXT_LIMITS.shortCode),
  notes: createTextSchema(TEXT_LIMITS.notes),
  clientName: createTextSchema(TEXT_LIMITS.name),
  fee: createParsedTextSchema(parsePence),
  waitingFee: createParsedTextSchema(parsePence),
  cancellationFee: createParsedTextSchema(parsePence),
});
