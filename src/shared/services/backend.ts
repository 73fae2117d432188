import type {AddressSuggestion} from '@contract/address';
import type {VehicleRecord} from '@contract/vehicle';

/** The server's lookups. A failed call rejects with an ApiError. */
export interface Backend {
  /** The error's kind is `notFound` only if the registry does not know `reg`. */
  lookUpVehicle(reg: string): Promise<VehicleRecord>;
  /** Resolves to the best matches first, or to none if `query` is too short or too long. */
  searchAddresses(
    query: string,
    signal: AbortSignal,
  ): Promise<AddressSuggestion[]>;
}
