import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Pressable} from './Pressable';
import {Spinner} from './Spinner';
import {Text} from './Text';
import type {ColorToken} from './theme/tokens';

/** Above this, the buttons of an ActionBar would take half of a small screen. */
const MAX_TEXT_SCALE = 1.6;

const VARIANTS = {
  primary: {className: 'min-h-[52px] bg-primary px-4', color: 'on-primary'},
  success: {className: 'min-h-[52px] bg-success-solid px-4', color: 'on-solid'},
  danger: {className: 'min-h-[52px] bg-danger-solid px-4', color: 'on-solid'},
  tinted: {className: 'min-h-[52px] bg-primary-tint px-4', color: 'primary'},
  link: {className: 'min-h-12 min-w-12', color: 'primary'},
  dangerLink: {className: 'min-h-12 min-w-12', color: 'danger'},
} satisfies Record<string, {className: string; color: ColorToken}>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  className = '',
  onPress,
}: ButtonProps): ReactElement {
  const {className: variantClassName, color} = VARIANTS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2 ${variantClassName} ${className}`}
      onPress={onPress}>
      {isBusy && (
        <View aria-hidden>
          <Spinner color={color} />
        </View>
      )}
      {!isBusy && icon && <Icon as={icon} color={color} size={20} />}
      <Text
        variant={isLink ? 'item' : 'value'}
        color={color}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className={icon ? 'shrink' : 'shrink text-center'}>
        {label}
      </Text>
    </Pressable>
  );
}
