import type {UseQueryResult} from '@tanstack/react-query';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import type {Photo} from './photo';
import {listPhotos} from './photoRepository';

export function usePhotos(jobId: string): UseQueryResult<Photo[]> {
  return useDatabaseQuery(['photos', jobId], database =>
    listPhotos(database, jobId),
  );
}
