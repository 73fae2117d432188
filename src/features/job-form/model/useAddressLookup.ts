import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {type Address, createAddress} from '@/entities/address/model/address';
import {useIsPro} from '@/entities/subscription/model/useIsPro';
import {useServices} from '@/shared/services/services';
import {isValidAddressQuery} from '@contract/address';

const DEBOUNCE_MS = 300;

interface AddressLookup {
  addresses: Address[];
  error: Error | null;
  /** Call on each keystroke. Text that code sets, such as a scan result, is never sent. */
  scheduleSearch(text: string): void;
  cancelScheduledSearch(): void;
  retry(): void;
}

/** Address autocomplete from the server, for Pro. A newer search aborts the one in flight. */
export function useAddressLookup(): AddressLookup {
  const {backend} = useServices();
  const isPro = useIsPro();
  const [searchText, setSearchText] = useState('');
  const scheduleSearch = useDebouncedCallback(
    (text: string) => setSearchText(isPro ? text.trim() : ''),
    DEBOUNCE_MS,
  );
  const isEnabled = isValidAddressQuery(searchText);

  const {
    data = [],
    error,
    refetch,
  } = useQuery({
    queryKey: ['addressSuggestions', searchText],
    queryFn: ({signal}) => backend.searchAddresses(searchText, signal),
    enabled: isEnabled,
    // Keeps the list steady between keystrokes.
    placeholderData: previousData => (isEnabled ? previousData : undefined),
    refetchOnWindowFocus: false,
  });

  return {
    addresses: data.map(createAddress),
    error,
    scheduleSearch,
    cancelScheduledSearch: scheduleSearch.cancel,
    retry: refetch,
  };
}
