import {updateJob} from '@/entities/job/model/jobRepository';
import {
  useVehicleCheck,
  type VehicleChecker,
} from '@/entities/vehicle/model/useVehicleCheck';
import {mergeVehicleDetails} from '@/entities/vehicle/model/vehicleCheck';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {useServices} from '@/shared/services/services';

/** Saves the result to the job, unless its registration was edited while the check was running. */
export function useJobCheck(jobId: string): VehicleChecker {
  const database = useDatabase();
  const {clock} = useServices();
  return useVehicleCheck(check =>
    updateJob(database, jobId, clock.now(), job =>
      job.reg === check.reg
        ? {...mergeVehicleDetails(job, check), vehicleCheck: check}
        : {},
    ),
  );
}
