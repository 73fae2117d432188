import {ApiError} from '@/shared/api/apiError';
import type {ConditionsStore} from '../../dev/fakes/conditions';

const SLOW_RESPONSE_MS = 3000;

/** Delays or rejects as `conditions` say. Every call to an in-memory backend starts with this. */
export async function simulateRequest(
  conditions: ConditionsStore,
): Promise<void> {
  const {isOnline, backendBehavior} = conditions.getState();
  if (!isOnline) {
    throw new ApiError('offline');
  }
  if (backendBehavior === 'failing') {
    throw new ApiError('unavailable');
  }
  if (backendBehavior === 'notFound') {
    throw new ApiError('notFound');
  }
  if (backendBehavior === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
  }
}
