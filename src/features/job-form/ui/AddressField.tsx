import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {
  formatAddress,
  summarizeAddress,
} from '@/entities/address/model/address';
import {type Stop, STOP_LABELS} from '@/entities/job/model/job';
import {TextField} from '@/shared/ui/form/TextField';
import {ListRow} from '@/shared/ui/ListRow';
import {selectAddress} from '../model/addressInput';
import type {JobForm} from '../model/jobFormValues';
import {findKnownAddresses} from '../model/knownAddresses';
import type {RecentValues} from '../model/recentValues';

interface AddressFieldProps {
  form: JobForm;
  stop: Stop;
  recentValues: RecentValues;
}

export function AddressField({
  form,
  stop,
  recentValues,
}: AddressFieldProps): ReactElement {
  const text = useWatch({control: form.control, name: `${stop}.text`});

  return (
    <>
      <TextField
        form={form}
        name={`${stop}.text`}
        nextName={stop === 'pickup' ? 'dropoff.text' : 'coordinatorName'}
        label={`${STOP_LABELS[stop]} address`}
        isLabelHidden
        placeholder="Postcode or address"
        keyboard="name"
      />
      {findKnownAddresses(recentValues, text).map(address => (
        <ListRow
          key={formatAddress(address)}
          icon={address.savedLocationId ? Bookmark : MapPin}
          {...summarizeAddress(address)}
          onPress={() => selectAddress(form, stop, address)}
        />
      ))}
    </>
  );
}
