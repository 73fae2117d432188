import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {isJobFinished, type Job} from '@/entities/job/model/job';
import {useReportExport} from '@/entities/report/model/useReportExport';
import {ReportExportSheet} from '@/entities/report/ui/ReportExportSheet';
import {buildJobReport} from '../model/jobReport';

const MAIN_BUTTON = {label: 'Export PDF'};
const SECONDARY_BUTTON = {label: 'PDF', variant: 'tinted'} as const;

/** Becomes the screen's main action once the job has no next status. */
export function ExportJobButton({job}: {job: Job}): ReactElement {
  const reportExport = useReportExport(context =>
    buildJobReport(job.id, context),
  );
  return (
    <>
      <Button
        {...(isJobFinished(job) ? MAIN_BUTTON : SECONDARY_BUTTON)}
        accessibilityLabel={MAIN_BUTTON.label}
        icon={FileText}
        className="grow"
        onPress={reportExport.start}
      />
      <ReportExportSheet {...reportExport} />
    </>
  );
}
