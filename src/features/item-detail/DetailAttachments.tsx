import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '../../domain/attachment';
import { useAttachmentPreviews } from '../../queries/attachments';
import { AttachmentStrip } from '../../ui/AttachmentStrip';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function DetailAttachments({
  attachments,
  onEdit,
}: {
  attachments: Attachment[];
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previews = useAttachmentPreviews(attachments);

  if (previews.length === 0) {
    return (
      <Card>
        <ListRow
          hasChevron
          leading={<Icon name="attach" />}
          title={t('detail.addAttachment')}
          onPress={onEdit}
        />
      </Card>
    );
  }
  return (
    <AttachmentStrip
      previews={previews}
      onOpen={(attachment) =>
        navigation.navigate('AttachmentViewer', { attachment, isReadOnly: false })
      }
    />
  );
}
