import {ApiError} from '@/shared/api/apiError';
import type {Backend} from '@/shared/services/backend';
import {isValidAddressQuery} from '@contract/address';
import {compactIdentifier} from '@contract/identifier';
import type {ConditionsStore} from '../../dev/fakes/conditions';
import {SAMPLE_ADDRESSES} from '../../dev/sampleData/sampleAddresses';
import {findFakeVehicle, OUTAGE_REG} from './fakeRegistry';
import {simulateRequest} from './simulateRequest';

export function createMemoryBackend(conditions: ConditionsStore): Backend {
  return {
    async lookUpVehicle(reg) {
      await simulateRequest(conditions);
      if (reg === OUTAGE_REG) {
        throw new ApiError('unavailable');
      }
      const now = Date.now() + conditions.getState().clockOffsetMs;
      const record = findFakeVehicle(reg, now);
      if (!record) {
        throw new ApiError('notFound');
      }
      return record;
    },
    async searchAddresses(query) {
      if (!isValidAddressQuery(query)) {
        return [];
      }
      await simulateRequest(conditions);
      const words = query.split(/[\s,]+/).map(compactIdentifier);
      return SAMPLE_ADDRESSES.filter(address => {
        const text = compactIdentifier(Object.values(address).join());
        return words.every(word => text.includes(word));
      });
    },
  };
}
