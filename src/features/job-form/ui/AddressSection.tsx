import {useNavigation} from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Button} from '@/components/ui/Button';
import {getLocationAddress} from '@/entities/address/model/savedLocation';
import {AddressRow} from '@/entities/address/ui/AddressRow';
import {type Stop, STOP_LABELS} from '@/entities/job/model/job';
import {useAutofillWarning} from '@/entities/reading/model/autofill';
import {ChipRow} from '@/shared/ui/ChipRow';
import {Field} from '@/shared/ui/form/Field';
import {Section} from '@/shared/ui/Section';
import {editAddress, selectAddress} from '../model/addressInput';
import type {JobForm} from '../model/jobFormValues';
import type {RecentValues} from '../model/recentValues';
import {AddressField} from './AddressField';
import {SaveLocationButton} from './SaveLocationButton';

const MAX_SHORTCUT_COUNT = 3;

interface AddressSectionProps {
  form: JobForm;
  stop: Stop;
  recentValues: RecentValues;
}

export function AddressSection({
  form,
  stop,
  recentValues,
}: AddressSectionProps): ReactElement {
  const navigation = useNavigation();
  const selectedAddress = useWatch({
    control: form.control,
    name: `${stop}.selected`,
  });
  const warning = useAutofillWarning(form, stop);
  const title = STOP_LABELS[stop];

  if (selectedAddress) {
    return (
      <Section
        title={title}
        accessory={
          <Button
            variant="link"
            label="Change"
            onPress={() => editAddress(form, stop, selectedAddress)}
          />
        }>
        <Field warning={warning}>
          <AddressRow address={selectedAddress} />
        </Field>
        <SaveLocationButton form={form} stop={stop} />
      </Section>
    );
  }

  const shortcuts = recentValues.savedLocations.map(location => ({
    label: location.name,
    address: getLocationAddress(location),
  }));
  if (stop === 'pickup' && recentValues.lastDropoff) {
    shortcuts.unshift({
      label: 'Last drop-off',
      address: recentValues.lastDropoff,
    });
  }

  return (
    <Section
      title={title}
      accessory={
        <Button
          variant="link"
          icon={Bookmark}
          label="Saved Locations"
          onPress={() => navigation.navigate('LocationPicker', {stop})}
        />
      }>
      <ChipRow
        actions={shortcuts
          .slice(0, MAX_SHORTCUT_COUNT)
          .map(({label, address}) => ({
            label,
            onPress: () => selectAddress(form, stop, address),
          }))}
      />
      <AddressField form={form} stop={stop} recentValues={recentValues} />
      <SaveLocationButton form={form} stop={stop} />
    </Section>
  );
}
