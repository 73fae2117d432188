import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {ReportExportSheet} from '@/entities/report/ui/ReportExportSheet';
import {Notice} from '@/shared/ui/Notice';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {ALL_JOBS} from '../model/logRange';
import {NOT_A_BACKUP_MESSAGE} from '../model/logSummary';
import {useLogExport} from '../model/useLogExport';
import {LogRangeCard} from './LogRangeCard';
import {PhotoOptionsSection} from './PhotoOptionsSection';

export function ExportLogScreen(): ReactElement {
  const logExport = useLogExport();
  const emptyMessage =
    logExport.range === ALL_JOBS
      ? 'No jobs yet. Log a job, then export it here.'
      : 'No jobs between these dates. Choose other dates.';

  return (
    <Screen title="Export Whole Log" dismissButton="back">
      <ScrollBody
        footer={
          <Button
            label="Export PDF"
            icon={FileText}
            className="grow"
            isDisabled={logExport.photoOptionName === null}
            onPress={logExport.reportExport.start}
          />
        }>
        <LogRangeCard range={logExport.range} onChange={logExport.setRange} />
        <QueryView query={logExport.estimateQuery}>
          {estimate =>
            estimate.jobCount === 0 ? (
              <Notice tone="warning" message={emptyMessage} />
            ) : (
              <PhotoOptionsSection
                estimate={estimate}
                selectedName={logExport.photoOptionName}
                onSelect={logExport.setPhotoOptionName}
              />
            )
          }
        </QueryView>
        <Notice
          tone="info"
          title="Not a backup"
          message={NOT_A_BACKUP_MESSAGE}
        />
      </ScrollBody>
      <ReportExportSheet {...logExport.reportExport} />
    </Screen>
  );
}
