import {array, type InferType, object, string} from 'yup';
import type {VehicleRecord} from '../../../contract/vehicle';
import {
  dateSchema,
  descriptionSchema,
  parseProviderResponse,
  type ProviderResponse,
} from './providerResponse';

/** Covers both response shapes: a tested vehicle has `motTests`, and a new one `motTestDueDate`. */
const vehicleSchema = object({
  make: descriptionSchema,
  model: descriptionSchema,
  primaryColour: descriptionSchema,
  fuelType: descriptionSchema,
  manufactureYear: descriptionSchema.matches(/^\d{4}$/),
  manufactureDate: dateSchema,
  motTestDueDate: dateSchema,
  motTests: array(object({testResult: string(), expiryDate: dateSchema})),
}).test('hasAnyField', vehicle => Object.values(vehicle).some(Boolean));

/** The Swedish locale formats a date as `YYYY-MM-DD`. */
const londonDateFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
});

export function parseDvsaVehicle(
  reg: string,
  response: ProviderResponse,
): VehicleRecord {
  const vehicle = parseProviderResponse(response, vehicleSchema, 'MOT history');
  const year = vehicle.manufactureYear ?? vehicle.manufactureDate?.slice(0, 4);
  return {
    reg,
    make: vehicle.make,
    model: vehicle.model,
    year: year ? Number(year) : null,
    colour: vehicle.primaryColour,
    fuel: vehicle.fuelType,
    taxStatus: 'unknown',
    taxDue: null,
    ...deriveMotState(vehicle, londonDateFormat.format(Date.now())),
  };
}

/** An MOT is valid until the end of its expiry date. */
function deriveMotState(
  {motTests = [], motTestDueDate}: InferType<typeof vehicleSchema>,
  today: string,
): Pick<VehicleRecord, 'motStatus' | 'motExpiry'> {
  const latestExpiry = motTests
    .filter(test => test.testResult === 'PASSED')
    .flatMap(test => test.expiryDate ?? [])
    .sort()
    .at(-1);
  if (latestExpiry) {
    return {
      motStatus: latestExpiry < today ? 'expired' : 'valid',
      motExpiry: latestExpiry,
    };
  }
  if (motTestDueDate) {
    return {
      motStatus: motTestDueDate < today ? 'expired' : 'not_required',
      motExpiry: motTestDueDate,
    };
  }
  const hasOnlyFailures =
    motTests.length > 0 && motTests.every(test => test.testResult === 'FAILED');
  return {
    motStatus: hasOnlyFailures ? 'expired' : 'no_details',
    motExpiry: null,
  };
}
