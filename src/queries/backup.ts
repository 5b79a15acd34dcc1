import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { listDrafts } from '../database/drafts';
import type { BackupContent } from '../domain/backup-body';
import { createBackup, type CreatedBackup } from '../operations/backup/create-backup';
import type { EncryptedFile } from '../operations/backup/encrypted-file';
import { pickBackup, type PickedBackup } from '../operations/backup/pick-backup';
import { readBackup } from '../operations/backup/read-backup';
import { restoreBackup, type RestoreMode } from '../operations/backup/restore-backup';
import { saveBackup } from '../operations/backup/save-backup';
import { readSnapshot, type Snapshot } from '../operations/backup/snapshot';
import { stageBackup, type StagedBackup } from '../operations/backup/stage-backup';
import { discardTemporaryBackup } from '../operations/backup/storage';
import type { ByteProgress } from '../operations/backup/task';
import type { BackupProgress } from '../operations/backup/write-body';
import { deleteFiles } from '../operations/temporary-files';
import type { SaveOutcome } from '../services/sharing';

import { useTask, type Task } from './backup-task';
import { ALL_SCOPES, invalidateScopes } from './query-client';
import { useVault } from './vault-context';
import { useDatabaseQuery, useVaultMutation, type Mutation } from './vault-hooks';

export interface VaultContents extends Snapshot {
  draftCount: number;
}

export type BackupCreation = Task<string, CreatedBackup, BackupProgress>;
export type BackupPicking = Task<void, PickedBackup | null>;
export type BackupReading<Result = BackupContent> = Task<EncryptedFile, Result, ByteProgress>;

export function useVaultContents(): UseQueryResult<VaultContents> {
  return useDatabaseQuery(['state', 'contents'], async (database) => ({
    ...(await readSnapshot(database)),
    draftCount: (await listDrafts(database)).length,
  }));
}

export function useCreateBackup(): BackupCreation {
  return useTask(createBackup, discardTemporaryBackup);
}

export function useSaveBackup(): Mutation<CreatedBackup, SaveOutcome> {
  return useVaultMutation(['state'], saveBackup);
}

export function usePickBackup(): BackupPicking {
  return useTask(pickBackup, (vault, file) => file && deleteFiles(vault, [file.uri]));
}

export function useCheckBackup(): BackupReading {
  return useTask(readBackup);
}

export function useStageBackup(): BackupReading<StagedBackup> {
  return useTask(stageBackup, discardTemporaryBackup);
}

/** Settles only once the queries are fresh, so that its message is in the restored language. */
export function useRestoreBackup(): Mutation<{ backup: StagedBackup; mode: RestoreMode }, number> {
  const vault = useVault();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ backup, mode }) => restoreBackup(vault, backup, mode),
    onSuccess: () => invalidateScopes(client, ALL_SCOPES),
  });
}
