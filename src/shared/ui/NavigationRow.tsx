import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface NavigationRowProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle'
> {
  onPress(): void;
}

/** A row that opens another screen. */
export function NavigationRow(props: NavigationRowProps): ReactElement {
  return (
    <ListRow {...props} trailing={<Icon as={ChevronRight} color="muted" />} />
  );
}
