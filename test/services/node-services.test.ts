import {SERVICE_CHECKS} from '../../dev/serviceChecks';
import {runServiceCheck} from '../../dev/serviceChecks/serviceCheck';
import {createTestDevice} from '../support/testDevice';

test.each(SERVICE_CHECKS)('$title', async ({check}) => {
  const {services} = createTestDevice();

  await expect(runServiceCheck(check, services)).resolves.toBeUndefined();
});
