import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {Input} from '@/components/ui/Input';

const MAX_SEARCH_LENGTH = 80;

interface SearchInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchInput({
  label,
  placeholder,
  value,
  onChange,
}: SearchInputProps): ReactElement {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon as={Search} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="muted"
            onPress={() => onChange('')}
          />
        )
      }
      onChangeText={onChange}
    />
  );
}
