import type {ReactElement} from 'react';
import {ListRow, type ListRowProps} from '@/shared/ui/ListRow';
import {type Address, summarizeAddress} from '../model/address';

const NO_BREAK_SPACE = '\u00A0';

interface AddressRowProps extends Pick<
  ListRowProps,
  'icon' | 'trailing' | 'onPress'
> {
  address: Address;
  /** Shown when the whole address is in the title. */
  fallbackSubtitle?: string;
}

/** An address whose postcode never breaks across lines. */
export function AddressRow({
  address,
  fallbackSubtitle,
  ...props
}: AddressRowProps): ReactElement {
  const {title, subtitle} = summarizeAddress(address);
  const details = subtitle.replace(address.postcode, postcode =>
    postcode.replace(' ', NO_BREAK_SPACE),
  );
  return (
    <ListRow title={title} subtitle={details || fallbackSubtitle} {...props} />
  );
}
