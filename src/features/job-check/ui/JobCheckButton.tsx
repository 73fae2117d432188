import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import type {Job} from '@/entities/job/model/job';
import {VehicleCheckSheet} from '@/entities/vehicle/ui/VehicleCheckSheet';
import {useJobCheck} from '../model/useJobCheck';

export function JobCheckButton({job}: {job: Job}): ReactElement | null {
  const checker = useJobCheck(job.id);
  if (job.reg === '') {
    return null;
  }
  return (
    <>
      <Button
        variant="link"
        icon={ShieldCheck}
        label="Check MOT and tax"
        onPress={() => checker.startCheck(job.reg)}
      />
      <VehicleCheckSheet checker={checker} />
    </>
  );
}
