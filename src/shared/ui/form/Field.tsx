import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {LiveRegion} from '../LiveRegion';

interface FieldProps {
  /** Omitted when a section title already names the field. */
  label?: string;
  error?: string;
  /** Shown when there is no `error`. It does not block saving. */
  warning?: string;
  children: ReactNode;
}

/** A control with its label above and its error or warning below. */
export function Field({
  label,
  error,
  warning,
  children,
}: FieldProps): ReactElement {
  const message = error ?? warning;
  const messageColor = error ? 'danger' : 'warning';
  return (
    <View className="gap-1">
      {label ? (
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {message ? (
        <LiveRegion role="alert" message={message} className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon as={TriangleAlert} color={messageColor} size={15} />
          </View>
          <Text variant="caption" color={messageColor} className="flex-1">
            {message}
          </Text>
        </LiveRegion>
      ) : null}
    </View>
  );
}
