import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {
  type ReportExport,
  useReportExport,
} from '@/entities/report/model/useReportExport';
import {useDatabaseQuery} from '@/shared/db/useDatabaseQuery';
import {useImageStorage} from '@/shared/files/imageStorage';
import {estimateLog, type LogEstimate, selectPhotoOption} from './logEstimate';
import {ALL_JOBS, type LogRange} from './logRange';
import {buildLogReport} from './logReport';
import type {PhotoOptionName} from './photoOptions';

interface LogExport {
  range: LogRange;
  setRange(range: LogRange): void;
  estimateQuery: UseQueryResult<LogEstimate>;
  /** Null while the estimate is loading, and when nothing can be exported. */
  photoOptionName: PhotoOptionName | null;
  setPhotoOptionName(name: PhotoOptionName): void;
  reportExport: ReportExport;
}

export function useLogExport(): LogExport {
  const imageStorage = useImageStorage();
  const [range, setRange] = useState(ALL_JOBS);
  const [preferredName, setPreferredName] = useState<PhotoOptionName | null>(
    null,
  );
  const estimateQuery = useDatabaseQuery(['logEstimate', range], database =>
    estimateLog(database, range, imageStorage),
  );
  const estimate = estimateQuery.data;
  const photoOptionName =
    estimate && estimate.jobCount > 0
      ? selectPhotoOption(estimate.options, preferredName)
      : null;
  const reportExport = useReportExport(context =>
    buildLogReport(range, photoOptionName ?? 'none', context),
  );

  return {
    range,
    setRange,
    estimateQuery,
    photoOptionName,
    setPhotoOptionName: setPreferredName,
    reportExport,
  };
}
