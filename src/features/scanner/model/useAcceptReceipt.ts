import {useNavigation} from '@react-navigation/native';
import type {Acceptance} from '@/entities/reading/model/acceptance';
import {storeImage, useImageStorage} from '@/shared/files/imageStorage';
import type {ScreenProps} from '@/shared/lib/navigation';
import {type Action, useAction} from '@/shared/ui/useAction';

interface AcceptedReceipt {
  jobId: string;
  imagePath: string;
  acceptance: Acceptance;
}

export type AcceptReceiptAction = Action<[receipt: AcceptedReceipt]>;

/** Stores the photo and returns to the leg editor, or opens one for a new leg if none is open. */
export function useAcceptReceipt(): AcceptReceiptAction {
  const navigation = useNavigation<ScreenProps<'Scanner'>['navigation']>();
  const storage = useImageStorage();

  return useAction(async ({jobId, imagePath, acceptance}: AcceptedReceipt) => {
    const {filePath} = await storeImage(storage, imagePath);
    if (!navigation.isFocused()) {
      await storage.fileStore.discardReservedFile(filePath);
      return;
    }
    navigation.popTo(
      'LegEditor',
      {jobId, scannedReceipt: {filePath, acceptance}},
      {merge: true},
    );
  }, 'The receipt was not saved.');
}
