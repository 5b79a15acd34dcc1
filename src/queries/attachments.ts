import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Attachment, AttachmentPreview } from '../domain/attachment';
import { ensureThumbnail, findAttachmentUri } from '../operations/attachment-files';
import { deleteAttachment, recordPageCount, renameAttachment } from '../operations/edit-attachment';
import { pickAttachments, type PickRequest, type PickResult } from '../operations/pick-attachments';
import { shareAttachment } from '../operations/share';

import { useVault } from './vault-context';
import { useVaultMutation, type Mutation } from './vault-hooks';

export function useAttachmentPreviews(attachments: Attachment[]): AttachmentPreview[] {
  const vault = useVault();
  const queries = useQueries({
    queries: attachments.map((attachment) => ({
      queryKey: ['preview', attachment.relativePath],
      queryFn: async () => {
        const uri = await findAttachmentUri(vault, attachment);
        return uri !== null && attachment.kind === 'image'
          ? ensureThumbnail(vault, attachment)
          : uri;
      },
    })),
  });
  return attachments.map((attachment, index) => {
    const uri = queries[index]?.data;
    return { attachment, isMissing: uri === null, uri: uri ?? undefined };
  });
}

/** The data is null when the file is missing. */
export function useAttachmentUri(attachment: Attachment): UseQueryResult<string | null> {
  const vault = useVault();
  return useQuery({
    queryKey: ['file', attachment.relativePath],
    queryFn: () => findAttachmentUri(vault, attachment),
  });
}

export function usePickAttachments(): Mutation<PickRequest, PickResult> {
  return useVaultMutation(['state'], pickAttachments);
}

export function useRenameAttachment(attachment: Attachment): Mutation<string> {
  return useVaultMutation(['state'], (vault, fileName) =>
    renameAttachment(vault, attachment, fileName),
  );
}

export function useRecordPageCount(attachment: Attachment): Mutation<number> {
  return useVaultMutation(['state'], (vault, pageCount) =>
    recordPageCount(vault, attachment, pageCount),
  );
}

export function useDeleteAttachment(): Mutation<Attachment> {
  return useVaultMutation(['state'], deleteAttachment);
}

export function useShareAttachment(): Mutation<Attachment> {
  return useVaultMutation([], shareAttachment);
}
