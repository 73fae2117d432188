import {ApiError} from '@/shared/api/apiError';
import type {Services} from '@/shared/services/services';
import type {Random} from '../../../dev/sampleData/random';

/** One call to a service. */
interface Step {
  /** Such as `fileSystem.writeBytes`. */
  name: string;
  args: unknown[];
  invoke(args: unknown[]): Promise<unknown>;
}

type StepHandler = (step: Step) => Promise<unknown>;

export interface Fault {
  /** Selects the steps at which the fault can occur. */
  stepPattern: RegExp;
  /** If true, the fault also affects every later step. */
  isPermanent: boolean;
  handleStep: StepHandler;
}

const NETWORK_STEPS = /^backupApi/;
const WRITE_STEPS = /writeBytes|appendBytes|executeBatch|setItem/;
const SIDE_EFFECT_STEPS =
  /^backupApi|writeBytes|appendBytes|moveFile|removePath|executeBatch|setItem|removeItem/;

function createFailure(
  stepPattern: RegExp,
  error: Error,
  isPermanent: boolean,
): Fault {
  return {stepPattern, isPermanent, handleStep: () => Promise.reject(error)};
}

function createLostResponse(error: Error): Fault {
  return {
    stepPattern: NETWORK_STEPS,
    isPermanent: false,
    async handleStep({invoke, args}) {
      await invoke(args);
      throw error;
    },
  };
}

export const FAILURES = {
  'a lost request': createFailure(
    NETWORK_STEPS,
    new ApiError('offline'),
    false,
  ),
  'a lost response': createLostResponse(new ApiError('offline')),
  'a lost response and a retry': createLostResponse(new ApiError('timeout')),
  'a kill': createFailure(SIDE_EFFECT_STEPS, new Error('Process killed'), true),
  'a full disk': createFailure(WRITE_STEPS, new Error('ENOSPC'), true),
};

export function createFlippedByte(random: Random): Fault {
  function corruptValue(value: unknown): unknown {
    if (value instanceof Uint8Array) {
      const flippedIndex = random.nextInteger(0, value.length - 1);
      return value.map((byte, index) =>
        index === flippedIndex ? byte ^ 1 : byte,
      );
    }
    const hasSealedBytes = value instanceof Object && 'sealed' in value;
    return hasSealedBytes
      ? {...value, sealed: corruptValue(value.sealed)}
      : value;
  }

  return {
    stepPattern: /^backupApi\.(get|put)/,
    isPermanent: false,
    handleStep: async ({invoke, args}) =>
      corruptValue(await invoke(args.map(corruptValue))),
  };
}

export function createConcurrentEdit(editLog: () => Promise<unknown>): Fault {
  return {
    stepPattern: /^backupApi|getFileSize|readBytes|appendBytes/,
    isPermanent: false,
    async handleStep({invoke, args}) {
      await editLog();
      return invoke(args);
    },
  };
}

/** Wraps `services`, which behave normally until `armFault` is called. */
export function createFaultInjector(services: Services) {
  let handleStep: StepHandler = ({invoke, args}) => invoke(args);

  function wrapService<Service extends object>(
    serviceName: string,
    service: Service,
  ): Service {
    return new Proxy(service, {
      get(target, key) {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') {
          return member;
        }
        const invoke = (args: unknown[]) => member(...args);
        return (...args: unknown[]) =>
          handleStep({name: `${serviceName}.${String(key)}`, args, invoke});
      },
    });
  }

  return {
    services: {
      ...services,
      backupApi: wrapService('backupApi', services.backupApi),
      fileSystem: wrapService('fileSystem', services.fileSystem),
      keyValueStore: wrapService('keyValueStore', services.keyValueStore),
      secretStore: wrapService('secretStore', services.secretStore),
      sqlDriver: {
        openConnection: async (name: string) =>
          wrapService('sql', await services.sqlDriver.openConnection(name)),
      },
    },
    /** Returns a function that tells whether the step at `faultIndex` has been reached. */
    armFault(fault: Fault, faultIndex: number) {
      let stepCount = 0;
      handleStep = step => {
        const stepIndex = fault.stepPattern.test(step.name) ? stepCount++ : -1;
        const isAffected = fault.isPermanent
          ? stepIndex >= faultIndex
          : stepIndex === faultIndex;
        return isAffected ? fault.handleStep(step) : step.invoke(step.args);
      };
      return () => stepCount > faultIndex;
    },
  };
}
