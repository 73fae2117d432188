import {getLondonDate} from '@/shared/lib/londonTime';
import {addDays} from '@/shared/lib/plainDate';
import type {VehicleRecord} from '@contract/vehicle';

type Description = [
  make: string,
  model: string,
  year: number,
  colour: string,
  fuel: string,
];

interface FakeVehicle {
  reg: string;
  scenario: string;
  description: Description;
  /** The status, and the number of days from today until the due date. */
  tax: [VehicleRecord['taxStatus'], number?];
  mot: [VehicleRecord['motStatus'], number?];
}

export const OUTAGE_REG = 'ER19OUT';

export const FAKE_VEHICLES: FakeVehicle[] = [
  {
    reg: 'AB12CDE',
    scenario: 'Taxed, valid MOT',
    description: ['FORD', 'FOCUS', 2018, 'BLUE', 'PETROL'],
    tax: ['taxed', 200],
    mot: ['valid', 120],
  },
  {
    reg: 'EX15MOT',
    scenario: 'Expired MOT',
    description: ['VAUXHALL', 'ASTRA', 2015, 'SILVER', 'DIESEL'],
    tax: ['taxed', 90],
    mot: ['expired', -12],
  },
  {
    reg: 'SN17SRN',
    scenario: 'SORN',
    description: ['BMW', '320D', 2017, 'BLACK', 'DIESEL'],
    tax: ['sorn'],
    mot: ['valid', 150],
  },
  {
    reg: 'NO68TAX',
    scenario: 'Untaxed',
    description: ['FORD', 'TRANSIT CUSTOM', 2018, 'WHITE', 'DIESEL'],
    tax: ['untaxed', -40],
    mot: ['valid', 210],
  },
  {
    reg: 'DU19SON',
    scenario: 'Tax and MOT due soon',
    description: ['VOLKSWAGEN', 'GOLF', 2019, 'RED', 'PETROL'],
    tax: ['taxed', 21],
    mot: ['valid', 9],
  },
  {
    reg: 'NE75NEW',
    scenario: 'Too new for an MOT',
    description: ['KIA', 'EV6', 2025, 'GREY', 'ELECTRICITY'],
    tax: ['taxed', 240],
    mot: ['not_required', 600],
  },
  {
    reg: 'PA20RTL',
    scenario: 'Tax unknown',
    description: ['TOYOTA', 'COROLLA', 2020, 'GREEN', 'HYBRID ELECTRIC'],
    tax: ['unknown'],
    mot: ['valid', 180],
  },
];

/** Returns null for an unknown `reg`. Due dates are relative to `now`. */
export function findFakeVehicle(
  reg: string,
  now: number,
): VehicleRecord | null {
  const vehicle = FAKE_VEHICLES.find(candidate => candidate.reg === reg);
  if (!vehicle) {
    return null;
  }

  const getDueDate = (dayCount: number | undefined): string | null =>
    dayCount === undefined ? null : addDays(getLondonDate(now), dayCount);
  const [make, model, year, colour, fuel] = vehicle.description;
  const [taxStatus, taxDayCount] = vehicle.tax;
  const [motStatus, motDayCount] = vehicle.mot;
  return {
    reg,
    make,
    model,
    year,
    colour,
    fuel,
    taxStatus,
    taxDue: getDueDate(taxDayCount),
    motStatus,
    motExpiry: getDueDate(motDayCount),
  };
}

export const fakeRegistryProvider = {
  name: 'fake',
  async fetchVehicle(reg: string): Promise<VehicleRecord | null> {
    if (reg === OUTAGE_REG) {
      throw new Error('Simulated registry outage');
    }
    return findFakeVehicle(reg, Date.now());
  },
};
