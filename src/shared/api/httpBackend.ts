import {array, number, object, type Schema, string} from 'yup';
import type {Backend} from '@/shared/services/backend';
import {type AddressSuggestion, isValidAddressQuery} from '@contract/address';
import {
  MOT_STATUSES,
  TAX_STATUSES,
  VEHICLE_NOT_FOUND_CODE,
  type VehicleRecord,
} from '@contract/vehicle';
import {ApiError} from './apiError';
import type {HttpClient} from './httpClient';

const textSchema = string().defined();
const dateSchema = textSchema.matches(/^\d{4}-\d{2}-\d{2}$/).nullable();

const vehicleSchema: Schema<VehicleRecord> = object({
  reg: textSchema,
  make: textSchema.nullable(),
  model: textSchema.nullable(),
  year: number().integer().defined().nullable(),
  colour: textSchema.nullable(),
  fuel: textSchema.nullable(),
  taxStatus: textSchema.oneOf(TAX_STATUSES),
  taxDue: dateSchema,
  motStatus: textSchema.oneOf(MOT_STATUSES),
  motExpiry: dateSchema,
}).defined();

const vehicleNotFoundSchema = object({
  code: textSchema.oneOf([VEHICLE_NOT_FOUND_CODE]),
}).defined();

const suggestionsSchema: Schema<AddressSuggestion[]> = array(
  object({
    line1: textSchema,
    line2: textSchema,
    town: textSchema,
    postcode: textSchema,
  }),
).defined();

export function createHttpBackend(httpClient: HttpClient): Backend {
  return {
    async lookUpVehicle(reg) {
      const {status, data} = await httpClient.sendRequest({
        url: '/vehicle',
        params: {reg},
        validateStatus: statusCode => [200, 404].includes(statusCode),
      });
      if (status === 404 && vehicleNotFoundSchema.isValidSync(data)) {
        throw new ApiError('notFound');
      }
      return validateBody(data, vehicleSchema);
    },
    async searchAddresses(query, signal) {
      if (!isValidAddressQuery(query)) {
        return [];
      }
      const {data} = await httpClient.sendRequest({
        url: '/address',
        params: {q: query},
        signal,
      });
      return validateBody(data, suggestionsSchema);
    },
  };
}

/** A proxy or a Wi-Fi sign-in page can respond in place of the server. */
export function validateBody<Body>(body: unknown, schema: Schema<Body>): Body {
  if (!schema.isValidSync(body, {strict: true})) {
    throw new ApiError('unavailable');
  }
  return body;
}
