import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FILE_NAME_LENGTH, type Attachment } from '../../domain/attachment';
import { buildFileName, removeExtension } from '../../domain/file-name';
import { useRenameAttachment } from '../../queries/attachments';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import type { TextInputHandle } from '../../ui/TextInput';

interface RenameFormProps {
  attachment: Attachment;
  inputRef: Ref<TextInputHandle>;
  onRenamed: (fileName: string) => void;
}

export function RenameForm({ attachment, inputRef, onRenamed }: RenameFormProps): ReactNode {
  const { t } = useTranslation();
  const renaming = useRenameAttachment(attachment);
  const [name, setName] = useState(removeExtension(attachment.fileName));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = name.trim() === '';

  function submitName(): void {
    setWasSubmitted(true);
    if (isBlank) return;
    const fileName = buildFileName(name, attachment.kind);
    renaming.mutate(fileName, { onSuccess: () => onRenamed(fileName) });
  }

  return (
    <>
      <Card>
        <TextField
          ref={inputRef}
          selectTextOnFocus
          label={t('attachments.viewer.name')}
          value={name}
          maxLength={MAX_FILE_NAME_LENGTH}
          error={wasSubmitted && isBlank ? t('attachments.viewer.nameRequired') : undefined}
          returnKeyType="done"
          onChangeText={setName}
          onSubmitEditing={submitName}
        />
      </Card>
      {renaming.isError && <Notice tone="danger" message={t('common.writeError')} />}
      <Button label={t('common.save')} isBusy={renaming.isPending} onPress={submitName} />
    </>
  );
}
