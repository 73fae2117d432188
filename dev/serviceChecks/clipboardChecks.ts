import {assertEqual, type ServiceChecks} from './serviceCheck';

export const clipboardChecks: ServiceChecks = {
  'reads back multi-line text': async ({clipboard}) => {
    await clipboard.writeText('AB12 CDE\n£12.40');
    assertEqual(await clipboard.readText(), 'AB12 CDE\n£12.40');
  },
};
