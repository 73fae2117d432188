import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {useReportExport} from '@/entities/report/model/useReportExport';
import {ReportExportSheet} from '@/entities/report/ui/ReportExportSheet';
import {showToast} from '@/shared/ui/toast';
import {buildClaimReport} from '../model/claimReport';
import type {Period} from '../model/period';
import {useCsvExport} from '../model/useCsvExport';

interface ExportButtonsProps {
  period: Period;
  isClaimEmpty: boolean;
}

export function ExportButtons({
  period,
  isClaimEmpty,
}: ExportButtonsProps): ReactElement {
  const csvExport = useCsvExport(period);
  const claimExport = useReportExport(context =>
    buildClaimReport(period, context),
  );
  return (
    <>
      <Button
        label="CSV"
        accessibilityLabel="CSV for an accountant"
        variant="tinted"
        icon={FileSpreadsheet}
        className="grow"
        isBusy={csvExport.isRunning}
        onPress={csvExport.run}
      />
      <Button
        label="Expenses claim"
        icon={FileText}
        className="grow-[100]"
        onPress={isClaimEmpty ? showEmptyClaimToast : claimExport.start}
      />
      <ReportExportSheet {...claimExport} />
    </>
  );
}

function showEmptyClaimToast(): void {
  showToast({
    tone: 'info',
    message:
      'Nothing to claim in this period. Set a leg to Claim back to include it.',
  });
}
