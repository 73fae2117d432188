import {useNavigation, useRoute} from '@react-navigation/native';
import ScanText from 'lucide-react-native/icons/scan-text';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import type {ScreenProps} from '@/shared/lib/navigation';
import {setFieldValue} from '@/shared/ui/form/setFieldValue';
import {StoredImageViewer} from '@/shared/ui/StoredImageViewer';
import {Thumbnail} from '@/shared/ui/Thumbnail';
import {useDisclosure} from '@/shared/ui/useDisclosure';
import type {LegForm} from '../model/legForm';

/** The leg's one receipt photo. Like any other field, it changes in the log only on Save. */
export function ReceiptField({form}: {form: LegForm}): ReactElement {
  const navigation = useNavigation();
  const {jobId} = useRoute<ScreenProps<'LegEditor'>['route']>().params;
  const filePath = useWatch({control: form.control, name: 'receiptPath'});
  const viewer = useDisclosure();

  function openScanner(): void {
    navigation.navigate('Scanner', {target: {type: 'receipt', jobId}});
  }

  if (filePath === null) {
    return (
      <Button
        variant="tinted"
        icon={ScanText}
        label="Scan receipt"
        className="grow-[100]"
        onPress={openScanner}
      />
    );
  }

  return (
    <Card
      role="group"
      aria-label="Receipt photo"
      className="w-full flex-row gap-4">
      <Pressable aria-label="View receipt" onPress={viewer.open}>
        <Thumbnail filePath={filePath} className="h-[72px] w-[72px]" />
      </Pressable>
      <View className="flex-1">
        <Text role="heading" variant="heading">
          Receipt photo
        </Text>
        <View className="flex-row flex-wrap gap-x-6">
          <Button
            variant="link"
            label="Replace"
            accessibilityLabel="Replace receipt"
            onPress={openScanner}
          />
          <Button
            variant="dangerLink"
            label="Remove"
            accessibilityLabel="Remove receipt"
            onPress={() => setFieldValue(form, 'receiptPath', null)}
          />
        </View>
      </View>
      {viewer.isOpen && (
        <StoredImageViewer
          images={[{filePath, title: 'Receipt'}]}
          onClose={viewer.close}
        />
      )}
    </Card>
  );
}
