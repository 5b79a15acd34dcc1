import type { TestServices } from './test-services';

const FILE_METHODS = [
  'getSizeBytes',
  'listFileNames',
  'readBytes',
  'openReader',
  'openWriter',
  'copy',
  'move',
  'delete',
  'deleteLibraryCopies',
];
const SCHEDULER_METHODS = ['schedule', 'cancel', 'listScheduled'];

type FaultTarget = 'database' | 'files' | 'scheduler';

export interface Fault {
  targets: FaultTarget[];
  /** The number of calls to `targets` that succeed first. */
  callIndex: number;
  /** Fails every later call to `targets` too, as if the process had been killed. */
  isPersistent: boolean;
}

export interface FaultInjector {
  /** Replaces the current fault and restarts the call count. */
  setFault(fault: Fault | null): void;
  /** Whether the current fault has failed a call. */
  hasTriggered(): boolean;
}

function interceptCalls(service: object, methodNames: string[], beforeCall: () => void): void {
  for (const methodName of methodNames) {
    const method = Reflect.get(service, methodName);
    Reflect.set(service, methodName, async (...parameters: unknown[]) => {
      beforeCall();
      return method(...parameters);
    });
  }
}

/** A failed call has no effect. */
export function installFaultInjector(services: TestServices): FaultInjector {
  let fault: Fault | null = null;
  let callCount = 0;

  function countCall(target: FaultTarget): void {
    if (!fault?.targets.includes(target)) return;
    const callIndex = callCount;
    callCount += 1;
    if (callIndex === fault.callIndex || (fault.isPersistent && callIndex > fault.callIndex)) {
      throw new Error(`injected ${target} failure at callIndex ${callIndex}`);
    }
  }

  services.databaseFile.beforeStatement = () => countCall('database');
  interceptCalls(services.files, FILE_METHODS, () => countCall('files'));
  interceptCalls(services.scheduler, SCHEDULER_METHODS, () => countCall('scheduler'));

  return {
    setFault(nextFault) {
      fault = nextFault;
      callCount = 0;
    },
    hasTriggered: () => fault !== null && callCount > fault.callIndex,
  };
}
