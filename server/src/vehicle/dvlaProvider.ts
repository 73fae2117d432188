import type {Pool} from 'pg';
import {number, object, string} from 'yup';
import type {MotStatus, TaxStatus} from '../../../contract/vehicle';
import type {Config} from '../config';
import {consumeProviderQuota} from './providerQuota';
import {
  dateSchema,
  descriptionSchema,
  parseProviderResponse,
  sendProviderRequest,
} from './providerResponse';
import type {RegistryProvider} from './registryProvider';

/** DVLA responds with 400 to a registration in no UK format, such as a foreign one. */
const NOT_FOUND_STATUS_CODES = [400, 404];

const TAX_STATUS_BY_LABEL = new Map<string | null, TaxStatus>([
  ['TAXED', 'taxed'],
  ['UNTAXED', 'untaxed'],
  ['NOT TAXED FOR ON ROAD USE', 'untaxed'],
  ['SORN', 'sorn'],
]);

/** "No results returned" means that DVLA's own MOT query gave nothing, so it stays `unknown`. */
const MOT_STATUS_BY_LABEL = new Map<string | null, MotStatus>([
  ['VALID', 'valid'],
  ['NOT VALID', 'expired'],
  ['NO DETAILS HELD BY DVLA', 'no_details'],
]);

const vehicleSchema = object({
  registrationNumber: string().required(),
  make: descriptionSchema,
  yearOfManufacture: number().integer().nullable().default(null),
  colour: descriptionSchema,
  fuelType: descriptionSchema,
  taxStatus: descriptionSchema,
  taxDueDate: dateSchema,
  motStatus: descriptionSchema,
  motExpiryDate: dateSchema,
});

/** DVLA's Vehicle Enquiry Service, which holds tax status but no model. */
export function createDvlaProvider(
  config: Config,
  pool: Pool,
): RegistryProvider {
  return {
    name: 'DVLA',
    async fetchVehicle(reg, signal) {
      await consumeProviderQuota('DVLA', config, pool);
      const response = await sendProviderRequest(
        new URL('/vehicle-enquiry/v1/vehicles', config.DVLA_URL),
        {
          method: 'POST',
          headers: {
            'Content-Type': 'application/json',
            'X-API-Key': config.DVLA_API_KEY,
          },
          body: JSON.stringify({registrationNumber: reg}),
          signal,
        },
      );
      if (NOT_FOUND_STATUS_CODES.includes(response.status)) {
        return null;
      }

      const vehicle = parseProviderResponse(
        response,
        vehicleSchema,
        'Vehicle enquiry',
      );
      return {
        reg,
        make: vehicle.make,
        model: null,
        year: vehicle.yearOfManufacture,
        colour: vehicle.colour,
        fuel: vehicle.fuelType,
        taxStatus: TAX_STATUS_BY_LABEL.get(vehicle.taxStatus) ?? 'unknown',
        taxDue: vehicle.taxDueDate,
        motStatus: MOT_STATUS_BY_LABEL.get(vehicle.motStatus) ?? 'unknown',
        motExpiry: vehicle.motExpiryDate,
      };
    },
  };
}
