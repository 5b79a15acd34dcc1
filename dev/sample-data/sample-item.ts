import type * as z from 'zod';

import type { AttachmentKind } from '../../src/domain/attachment';
import type { itemSchema } from '../../src/domain/item';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

export interface SampleAttachment {
  name: string;
  kind: AttachmentKind;
  pageCount: number;
}

export type SampleItem = OmitFromEach<
  z.input<typeof itemSchema>,
  'id' | 'createdAt' | 'updatedAt'
> & { attachments?: SampleAttachment[] };
