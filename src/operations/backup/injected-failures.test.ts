import { createHash, randomBytes } from 'node:crypto';

import { createBackupBytes, readVaultState, storeAttachment } from '../../../test/backup-steps';
import { buildContract, buildDocument } from '../../../test/builders';
import { writeLibraryCopy } from '../../../test/library-cache.fake';
import { BACKUP_PASSWORD } from '../../../test/node/backup-reference';
import { createTestVault, reopenVault, type TestVault } from '../../../test/test-vault';
import { readSettings } from '../../database/settings';
import type { Item } from '../../domain/item';

import { createBackup } from './create-backup';
import { restoreBackup, type RestoreMode } from './restore-backup';
import { saveBackup } from './save-backup';
import { stageBackup } from './stage-backup';

const OLD_ITEM = buildContract({ endDate: '2027-12-31', reminderOffsets: { endDate: [30] } });
const NEW_ITEM = buildDocument({ expiryDate: '2028-04-15', reminderOffsets: { expiryDate: [7] } });
const FILE_METHODS = ['getSizeBytes', 'getFreeBytes', 'openReader', 'openWriter', 'move', 'delete'];

type Fault = 'error' | 'kill';

/** Each test runs about a hundred backups, so its key is one hash and not 310,000. */
async function createVaultWith(item: Item): Promise<TestVault> {
  const vault = await createTestVault({ items: [item] });
  vault.services.cryptography.deriveKey = async (password) =>
    createHash('sha256').update(password).digest();
  await storeAttachment(vault, item.id, randomBytes(100));
  await storeAttachment(vault, item.id, randomBytes(100));
  return vault;
}

/**
 * Runs `operation` with a fault in its call number `faultIndex` to files, database, scheduler or
 * save dialog. After `kill` that call never settles. Returns the number of calls.
 */
async function runWithFault(
  { services }: TestVault,
  fault: Fault,
  faultIndex: number,
  operation: () => Promise<unknown>,
): Promise<{ outcome: 'resolved' | 'rejected' | 'killed'; callCount: number }> {
  const originals = [services.files, services.scheduler, services.sharing].map(
    (service) => [service, { ...service }] as const,
  );
  let callCount = 0;
  let reportKill = () => {};
  const killed = new Promise<'killed'>((resolve) => (reportKill = () => resolve('killed')));

  async function countCall(): Promise<void> {
    if (callCount++ !== faultIndex) return;
    if (fault === 'error') throw new Error(`injected at faultIndex ${faultIndex}`);
    reportKill();
    await new Promise(() => {});
  }

  function intercept(target: object, methodNames: string[]): void {
    for (const name of methodNames) {
      const method = Reflect.get(target, name);
      Reflect.set(target, name, async (...parameters: unknown[]) => {
        await countCall();
        const result = await method(...parameters);
        if (name.startsWith('open')) intercept(result, Object.keys(result));
        return result;
      });
    }
  }

  intercept(services.files, FILE_METHODS);
  intercept(services.scheduler, ['schedule', 'cancel', 'listScheduled']);
  intercept(services.sharing, ['saveFile']);
  services.databaseFile.beforeStatement = countCall;
  const settled = operation().then(
    () => 'resolved' as const,
    () => 'rejected' as const,
  );
  const outcome = await Promise.race([killed, settled]);
  originals.forEach(([service, methods]) => Object.assign(service, methods));
  services.databaseFile.beforeStatement = null;
  return { outcome, callCount };
}

async function readRelaunchedState(vault: TestVault) {
  const state = await readVaultState(await reopenVault(vault));
  expect(vault.services.files.listCachePaths()).toEqual([]);
  expect(vault.services.files.listDocumentPaths()).toHaveLength(state.attachments.length);
  return state;
}

describe.each(['error', 'kill'] as const)('with a fault of kind %s at each step', (fault) => {
  test('a backup changes no data and is recorded only if it was saved', async () => {
    async function backUp(faultIndex: number): Promise<number> {
      const vault = await createVaultWith(OLD_ITEM);
      const expectedState = await readVaultState(vault);

      const { callCount } = await runWithFault(vault, fault, faultIndex, async () =>
        saveBackup(vault, await createBackup(vault, BACKUP_PASSWORD)),
      );

      expect(await readRelaunchedState(vault)).toEqual(expectedState);
      const { lastBackupAt } = await (await reopenVault(vault)).database.read(readSettings);
      expect(vault.services.sharing.savedFiles.length > 0 || lastBackupAt === null).toBe(true);
      return callCount;
    }

    const callCount = await backUp(-1);
    expect(callCount).toBeGreaterThan(25);
    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) await backUp(faultIndex);
  });

  test.each<RestoreMode>(['merge', 'replace'])('%s applies all or nothing', async (mode) => {
    const source = await createVaultWith(NEW_ITEM);
    const backupState = await readVaultState(source);
    const bytes = await createBackupBytes(source);

    async function restore(faultIndex: number): Promise<number> {
      const vault = await createVaultWith(OLD_ITEM);
      const oldState = await readVaultState(vault);
      const uri = await writeLibraryCopy(vault.services.files, 'vaultbk', bytes);

      const { outcome, callCount } = await runWithFault(vault, fault, faultIndex, async () =>
        restoreBackup(vault, await stageBackup(vault, { uri, password: BACKUP_PASSWORD }), mode),
      );

      if (outcome === 'rejected') {
        expect(vault.services.files.listCachePaths()).toHaveLength(1);
        expect(vault.services.files.listDocumentPaths()).toHaveLength(2);
      }
      const mergedState = {
        ...oldState,
        items: [OLD_ITEM, NEW_ITEM].sort((first, second) => first.id.localeCompare(second.id)),
        attachments: [...oldState.attachments, ...backupState.attachments],
        reminders: [...oldState.reminders, ...backupState.reminders].sort(),
      };
      const newState = mode === 'merge' ? mergedState : backupState;
      const allowedStates = {
        resolved: [newState],
        rejected: [oldState],
        killed: [oldState, newState],
      };
      expect(allowedStates[outcome]).toContainEqual(await readRelaunchedState(vault));
      return callCount;
    }

    const callCount = await restore(-1);
    expect(callCount).toBeGreaterThan(25);
    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) await restore(faultIndex);
  });
});
