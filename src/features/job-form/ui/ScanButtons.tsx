import {useNavigation} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import {memo, type ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';

const FIELD_BUTTON_LABELS = {
  reg: 'Scan registration',
  vin: 'Scan VIN',
  pickupPostcode: 'Scan pickup postcode',
  dropoffPostcode: 'Scan drop-off postcode',
};

export function ScanJobSheetButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      icon={ScanText}
      label="Scan job sheet"
      className="grow-[100]"
      onPress={() => navigation.navigate('Scanner', {target: {type: 'job'}})}
    />
  );
}

/** Memoized, because its parent re-renders on each keystroke. */
export const ScanFieldButton = memo(function ScanFieldButton({
  field,
}: {
  field: keyof typeof FIELD_BUTTON_LABELS;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ScanLine}
      label={FIELD_BUTTON_LABELS[field]}
      color={field === 'reg' ? 'on-plate' : 'primary'}
      onPress={() =>
        navigation.navigate('Scanner', {target: {type: 'field', field}})
      }
    />
  );
});

/** A header action. */
export function PasteJobButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      aria-label="Paste a job"
      className="min-h-12 flex-row items-center gap-2 px-3"
      onPress={() => navigation.navigate('PasteJob')}>
      <Icon as={ClipboardPaste} color="on-header" size={20} />
      <Text variant="label" color="on-header" maxFontSizeMultiplier={1}>
        Paste a job
      </Text>
    </Pressable>
  );
}
