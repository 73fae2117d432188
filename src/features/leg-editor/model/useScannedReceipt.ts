import {useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSetting} from '@/entities/settings/model/settings';
import {useFileStore} from '@/shared/files/fileStore';
import type {ScreenProps} from '@/shared/lib/navigation';
import {useRouteResult} from '@/shared/lib/useRouteResult';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import {showToast} from '@/shared/ui/toast';
import {fillLegForm} from './fillLegForm';
import type {LegForm} from './legForm';

/** Applies the receipt that the Scanner returns, and discards its file unless a saved leg references it. */
export function useScannedReceipt(form: LegForm): void {
  const {scannedReceipt} = useRoute<ScreenProps<'LegEditor'>['route']>().params;
  const fileStore = useFileStore();
  const distanceUnit = useSetting('distanceUnit');
  const reservedPath = scannedReceipt?.filePath;

  useRouteResult(scannedReceipt, ({filePath, acceptance}) => {
    setFieldValue(form, 'receiptPath', filePath);
    fillLegForm(form, acceptance, distanceUnit);
    if (form.getValues('cost') === '') {
      showToast({tone: 'info', message: 'Total not found. Type the cost.'});
    }
  });

  useEffect(
    () => () => {
      if (reservedPath !== undefined) {
        fileStore.discardReservedFile(reservedPath);
      }
    },
    [fileStore, reservedPath],
  );
}
