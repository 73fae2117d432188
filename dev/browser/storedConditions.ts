import {type ConditionsStore, createConditionsStore} from '../fakes/conditions';

export const CONDITIONS_STORAGE_KEY = 'platebook-conditions';

/** Conditions that survive a reload. */
export function loadConditionsStore(): ConditionsStore {
  const conditions = createConditionsStore(
    JSON.parse(localStorage.getItem(CONDITIONS_STORAGE_KEY) ?? '{}'),
  );
  conditions.subscribe(state =>
    localStorage.setItem(CONDITIONS_STORAGE_KEY, JSON.stringify(state)),
  );
  return conditions;
}
