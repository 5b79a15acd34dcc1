import assert from 'node:assert/strict';

import { setTimeZone } from '../time-zone';

import { checkReminders } from './check-reminders';
import { checkStorage } from './check-storage';
import { runAction, simulateRelaunch } from './run-action';
import { createSimulation, type Simulation } from './simulation';
import type { Step } from './steps';

async function runStep(simulation: Simulation, { action, fault }: Step): Promise<void> {
  const { injector, model } = simulation;
  injector.setFault(fault);
  const [result] = await Promise.allSettled([runAction(simulation, action)]);
  const hasFailed = injector.hasTriggered();
  const hasStorageFailed = hasFailed && !fault?.targets.includes('scheduler');
  injector.setFault(null);

  // A scheduler failure must never fail an operation.
  if (result.status === 'rejected' && !hasStorageFailed) throw result.reason;
  model.mayHaveOrphans ||= hasStorageFailed;

  const isLaunch = action.name === 'relaunch' || action.name === 'advanceClock';
  const hasCrashed =
    hasStorageFailed && (fault?.isPersistent || (isLaunch && result.status === 'rejected'));
  if (hasCrashed) await simulateRelaunch(simulation);

  if (hasFailed && !hasCrashed) {
    checkReminders(simulation, 'uncertain');
  } else if (result.status === 'fulfilled' && !result.value && !hasCrashed) {
    checkReminders(simulation, 'none');
  } else {
    assert.equal(simulation.vault.hasLastSyncFailed, false);
    checkReminders(simulation, 'complete');
  }
  await checkStorage(simulation);
}

/** Ends with a launch without a fault, which must repair whatever the faults have left. */
export async function runSequence(steps: Step[]): Promise<void> {
  setTimeZone('Europe/Berlin');
  const simulation = await createSimulation();
  try {
    for (const step of steps) await runStep(simulation, step);
    await runStep(simulation, { action: { name: 'relaunch' }, fault: null });
  } finally {
    simulation.services.dispose();
  }
}
