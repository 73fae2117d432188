import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {formatByteCount} from '@/shared/lib/byteCount';
import {formatNumber} from '@/shared/lib/decimal';
import {formatCount} from '@/shared/lib/text';
import type {PrintProgress} from '@/shared/pdf/print/printTask';
import type {PdfFile} from '@/shared/pdf/print/writePdf';
import {ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {getExportWarnings} from '../model/exportWarnings';
import type {ReportExport} from '../model/useReportExport';

/** Renders nothing while the export is idle. */
export function ReportExportSheet({
  state,
  start,
  shareFile,
  close,
}: ReportExport): ReactElement | null {
  if (state.status === 'idle') {
    return null;
  }
  const footer = (
    <>
      <Button
        label={state.status === 'ready' ? 'Done' : 'Cancel'}
        variant="tinted"
        className="grow"
        onPress={close}
      />
      {state.status === 'ready' && (
        <Button
          label="Share"
          icon={Share2}
          className="grow-[3]"
          onPress={() => shareFile(state.file)}
        />
      )}
      {state.status === 'failed' && (
        <Button label="Try again" className="grow-[3]" onPress={start} />
      )}
    </>
  );

  return (
    <Sheet title="Export PDF" footer={footer} isPersistent onClose={close}>
      {state.status === 'printing' && (
        <PrintingStatus progress={state.progress} />
      )}
      {state.status === 'ready' && <FileSummary file={state.file} />}
      {state.status === 'failed' && (
        <Notice tone="danger" message={state.message} />
      )}
    </Sheet>
  );
}

function PrintingStatus({
  progress,
}: {
  progress: PrintProgress | null;
}): ReactElement {
  return (
    <>
      <Text variant="item">
        {progress
          ? `Making page ${formatNumber(progress.pageNumber)} of ${formatNumber(progress.pageCount)}`
          : 'Laying out the pages'}
      </Text>
      <ProgressBar
        label="PDF progress"
        // The extra step is the last batch, which is printed after its pages are counted.
        fraction={progress ? progress.pageNumber / (progress.pageCount + 1) : 0}
      />
      <Text variant="caption" color="muted">
        Keep Platebook open until it finishes.
      </Text>
    </>
  );
}

function FileSummary({file}: {file: PdfFile}): ReactElement {
  return (
    <>
      <ListRow
        icon={FileText}
        title="Your PDF is ready"
        subtitle={`${formatCount(file.pageCount, 'page')} · ${formatByteCount(file.byteCount)}`}
      />
      {getExportWarnings(file).map(warning => (
        <Notice key={warning.title} tone="warning" {...warning} />
      ))}
    </>
  );
}
