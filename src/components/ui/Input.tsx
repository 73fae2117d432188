import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {useTheme} from './theme/ThemeProvider';
import {useTextStyle} from './theme/useTextStyle';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const {palette} = useTheme();
  // iOS misaligns single-line text that has a line height.
  const {color, fontSize} = useTextStyle('body', 'foreground');
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-primary' : 'border-outline';

  return (
    <View
      className={`flex-row rounded-xl border bg-surface ${isInvalid ? 'border-danger' : validBorder}`}>
      {leading ? (
        <View className="max-w-[50%] justify-center pl-3">{leading}</View>
      ) : null}
      <TextInput
        className={`min-w-0 flex-1 py-3 pr-3 web:outline-none ${leading ? 'pl-1.5' : 'pl-3'} ${props.multiline ? 'min-h-24' : 'min-h-12'}`}
        style={{color, fontSize}}
        placeholderTextColor={palette.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing ? (
        <View className={props.multiline ? '' : 'justify-center'}>
          {trailing}
        </View>
      ) : null}
    </View>
  );
}
