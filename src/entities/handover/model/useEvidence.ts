import type {UseQueryResult} from '@tanstack/react-query';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import type {Evidence} from './handover';
import {loadEvidence} from './handoverRepository';

export function useEvidence(jobId: string): UseQueryResult<Evidence> {
  return useDatabaseQuery(['evidence', jobId], database =>
    loadEvidence(database, jobId),
  );
}
