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
    respond,
  } = request;

  return (
    <Sheet key={title} title={title} onClose={() => respond(false)}>
      <Text color="muted" className="mb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => respond(true)}
      />
      <Button
        label={cancelLabel}
        variant="tinted"
        onPress={() => respond(false)}
      />
    </Sheet>
  );
}
