import {v4 as createUuid} from 'uuid';
import {formatDateTime} from '@/shared/lib/londonTime';
import {assertEqual, type ServiceChecks} from './serviceCheck';

/** What the app needs from the JavaScript engine. Hermes implements Intl separately on each platform. */
export const runtimeChecks: ServiceChecks = {
  'converts to London time in winter': async () =>
    assertEqual(
      formatDateTime(Date.UTC(2027, 0, 31, 23, 30)),
      '31 Jan 2027, 23:30',
    ),

  'converts to London time in summer': async () =>
    assertEqual(
      formatDateTime(Date.UTC(2027, 5, 30, 23, 30)),
      '1 Jul 2027, 00:30',
    ),

  'generates distinct UUIDs': async () =>
    assertEqual(new Set([createUuid(), createUuid()]).size, 2),
};
