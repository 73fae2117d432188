import {type ReactElement, type ReactNode, useState} from 'react';
import {useServices} from '@/shared/services/services';
import {
  createDictationController,
  DictationControllerContext,
} from '../model/dictationController';

export function DictationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createDictationController(services));
  return (
    <DictationControllerContext value={controller}>
      {children}
    </DictationControllerContext>
  );
}
