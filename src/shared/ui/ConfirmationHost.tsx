import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useConfirmationStore} from './confirmation';
import {Sheet} from './Sheet';

export function ConfirmationHost(): ReactElement | null {
  const request = useConfirmationStore(state => state.request);
  if (!request) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    resolveRequest,
  } = request;

  return (
    <Sheet key={title} title={title} onClose={() => resolveRequest(false)}>
      <Text color="muted" className="mb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => resolveRequest(true)}
      />
      <Button
        label={cancelLabel}
        variant="tinted"
        onPress={() => resolveRequest(false)}
      />
    </Sheet>
  );
}
