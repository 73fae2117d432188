import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Spinner} from '@/components/ui/Spinner';
import {Text} from '@/components/ui/Text';
import {ApiError} from '@/shared/api/apiError';
import {describeFailure} from '@/shared/lib/errors';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import type {VehicleChecker} from '../model/useVehicleCheck';
import {CheckResult} from './CheckResult';
import {Plate} from './Plate';

export function VehicleCheckSheet({
  checker: {request, startCheck},
}: {
  checker: VehicleChecker;
}): ReactElement | null {
  if (request.isIdle) {
    return null;
  }
  const reg = request.variables;

  return (
    <Sheet
      title="Vehicle Check"
      footer={
        <>
          <Button
            label={request.isSuccess ? 'Done' : 'Not now'}
            variant={request.isSuccess ? 'primary' : 'tinted'}
            className="grow"
            onPress={request.reset}
          />
          {request.isError && (
            <Button
              label="Retry"
              className="grow"
              onPress={() => startCheck(reg)}
            />
          )}
        </>
      }
      onClose={request.reset}>
      <View className="items-start">
        <Plate vehicle={{reg, vin: ''}} size="large" />
      </View>
      {request.isPending && (
        <View className="flex-row items-center gap-3 py-6">
          <Spinner />
          <Text color="muted">Checking MOT and tax…</Text>
        </View>
      )}
      {request.isSuccess && <CheckResult check={request.data} />}
      {request.isError && (
        <Notice tone="warning" {...describeCheckFailure(request.error)} />
      )}
    </Sheet>
  );
}

function describeCheckFailure(error: Error): {title: string; message: string} {
  switch (error instanceof ApiError && error.kind) {
    case 'offline':
      return {
        title: 'Check needs signal',
        message: 'Carry on without it, and check again when you have signal.',
      };
    case 'notFound':
      return {
        title: 'Registration not found',
        message:
          'Compare it with the plate. A brand-new or foreign vehicle may not be listed.',
      };
    default:
      return {
        title: 'The check did not finish',
        message: describeFailure(error, 'Nothing was changed.'),
      };
  }
}
