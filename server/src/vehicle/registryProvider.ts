import type {VehicleRecord} from '../../../contract/vehicle';

/** One official source of vehicle data. */
export interface RegistryProvider {
  name: string;
  /**
   * Resolves to null if the provider does not know `reg`, and rejects on any other failure.
   * A field that the provider does not hold is null or `unknown`.
   */
  fetchVehicle(reg: string, signal: AbortSignal): Promise<VehicleRecord | null>;
}
