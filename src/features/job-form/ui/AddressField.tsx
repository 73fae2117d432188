import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {formatAddress} from '@/entities/address/model/address';
import {AddressRow} from '@/entities/address/ui/AddressRow';
import {type Stop, STOP_LABELS} from '@/entities/job/model/job';
import {describeFailure} from '@/shared/lib/errors';
import {TextField} from '@/shared/ui/form/TextField';
import {ListRow} from '@/shared/ui/ListRow';
import {selectAddress} from '../model/addressInput';
import type {JobForm} from '../model/jobFormValues';
import {dedupeAddresses, findKnownAddresses} from '../model/knownAddresses';
import type {RecentValues} from '../model/recentValues';
import {useAddressLookup} from '../model/useAddressLookup';
import {ScanFieldButton} from './ScanButtons';

const MAX_SUGGESTION_COUNT = 6;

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
  const lookup = useAddressLookup();
  const suggestions = dedupeAddresses([
    ...findKnownAddresses(recentValues, text),
    ...lookup.addresses,
  ]).slice(0, MAX_SUGGESTION_COUNT);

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
        trailing={<ScanFieldButton field={`${stop}Postcode`} />}
        onChange={event => lookup.scheduleSearch(event.nativeEvent.text)}
        onBlur={lookup.cancelScheduledSearch}
      />
      {suggestions.map(address => (
        <AddressRow
          key={formatAddress(address)}
          icon={address.savedLocationId ? Bookmark : MapPin}
          address={address}
          onPress={() => selectAddress(form, stop, address)}
        />
      ))}
      {lookup.error && (
        <ListRow
          icon={RefreshCw}
          title="Retry address search"
          subtitle={`${describeFailure(lookup.error, 'The search failed.')} What you type is saved as it is.`}
          onPress={lookup.retry}
        />
      )}
    </>
  );
}
