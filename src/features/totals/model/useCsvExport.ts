import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {useFileStore} from '@/shared/files/fileStore';
import type {DateRange} from '@/shared/lib/dateRange';
import {useServices} from '@/shared/services/services';
import {type Action, useAction} from '@/shared/ui/useAction';
import {loadLedger} from './ledger';
import {formatLedgerCsv} from './ledgerCsv';

export function useCsvExport(range: DateRange): Action {
  const {fileSystem, shareSheet} = useServices();
  const database = useDatabase();
  const fileStore = useFileStore();
  return useAction(async () => {
    const csv = formatLedgerCsv(await loadLedger(database, range));
    const path = fileStore.getTemporaryPath(
      `Platebook-${range.start}-to-${range.end}.csv`,
    );
    await fileSystem.removePath(path);
    await fileSystem.writeBytes(path, new TextEncoder().encode(csv));
    await shareSheet.shareFile(path, 'text/csv');
  }, 'The CSV was not made.');
}
