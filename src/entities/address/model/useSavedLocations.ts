import type {UseQueryResult} from '@tanstack/react-query';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import type {SavedLocation} from './savedLocation';
import {listSavedLocations} from './savedLocationRepository';

export function useSavedLocations(): UseQueryResult<SavedLocation[]> {
  return useDatabaseQuery(['savedLocations'], listSavedLocations);
}
