import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {Spinner} from '@/components/ui/Spinner';
import type {Payslip} from '@/entities/payslip/model/payslip';
import {StoredImageViewer} from '@/shared/ui/StoredImageViewer';
import {useDocumentViewer} from '../model/useDocumentViewer';

/** A header action. */
export function DocumentButton({payslip}: {payslip: Payslip}): ReactElement {
  const {pagePaths, open, close} = useDocumentViewer(payslip);
  const images = pagePaths.map((filePath, index) => ({
    filePath,
    title:
      pagePaths.length === 1
        ? payslip.fileName
        : `Page ${index + 1} of ${pagePaths.length}`,
  }));
  return (
    <>
      {open.isRunning ? (
        <View className="w-12">
          <Spinner color="on-header" />
        </View>
      ) : (
        <IconButton
          icon={FileText}
          label="View document"
          color="on-header"
          onPress={open.run}
        />
      )}
      {images.length > 0 && (
        <StoredImageViewer images={images} onClose={close} />
      )}
    </>
  );
}
