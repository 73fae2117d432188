import type {Report, ReportContext} from '@/entities/report/model/report';
import {buildSectionsWithContents} from '@/shared/pdf/blocks/sections';
import {buildJobOverview, buildJobSections, getJobTitle} from './jobContent';
import {loadJobRecord} from './jobRecord';

export async function buildJobReport(
  jobId: string,
  context: ReportContext,
): Promise<Report> {
  const record = await loadJobRecord(context, jobId);
  const {job} = record;
  const title = getJobTitle(job);
  const blocks = [
    ...buildJobOverview(record),
    ...buildSectionsWithContents(
      buildJobSections(record, context, 'largePhotos'),
    ),
  ];
  return {
    baseName: `${job.jobNumber}-${job.reg || job.vin}`,
    title,
    imageSettings: 'fitEmail',
    chapters: [{title, loadBlocks: async () => blocks}],
  };
}
