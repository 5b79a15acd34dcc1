import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { removeExtension } from '../../domain/file-name';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { joinParts } from '../../i18n/item-text';
import {
  useAttachmentUri,
  useDeleteAttachment,
  useShareAttachment,
} from '../../queries/attachments';
import type { RootScreenProps } from '../../routes';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Header } from '../../ui/Header';
import { SHARE_ICON } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { Sheet } from '../../ui/Sheet';
import type { TextInputHandle } from '../../ui/TextInput';
import { useShowToast } from '../../ui/Toast';
import { Toolbar, ToolButton } from '../../ui/Toolbar';
import { layoutStyles } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { useSheet } from '../../ui/use-sheet';

import { FileContent } from './FileContent';
import { RenameForm } from './RenameForm';

export function AttachmentViewerScreen({
  navigation,
  route,
}: RootScreenProps<'AttachmentViewer'>): ReactNode {
  const { attachment, isReadOnly } = route.params;
  const { t, formatSize } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const showToast = useShowToast();
  const uriQuery = useAttachmentUri(attachment);
  const sharing = useShareAttachment();
  const deletion = useDeleteAttachment();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const nameInputRef = useRef<TextInputHandle>(null);
  const title = removeExtension(attachment.fileName);

  function shareFile(): void {
    deletion.reset();
    sharing.mutate(attachment);
  }

  function deleteFile(): void {
    deletion.mutate(attachment, {
      onSuccess: () => {
        showToast(t('detail.deleted', { title }));
        navigation.goBack();
      },
    });
  }

  function showNewName(fileName: string): void {
    renameSheet.close();
    navigation.setParams({ attachment: { ...attachment, fileName } });
  }

  return (
    <ScreenFrame>
      <Header
        exit="close"
        title={title}
        subtitle={joinParts([
          t(`attachments.kind.${attachment.kind}`),
          formatSize(attachment.sizeBytes),
        ])}
      />
      {(sharing.isError || deletion.isError) && (
        <View style={[layoutStyles.column, { paddingBottom: SPACING.sm }]}>
          <Notice
            tone="danger"
            message={t(deletion.isError ? 'common.deleteError' : 'detail.shareError')}
          />
        </View>
      )}
      <View style={[layoutStyles.fill, isReadOnly && { marginBottom: bottom }]}>
        <FileContent attachment={attachment} uriQuery={uriQuery} />
      </View>
      {!isReadOnly && (
        <Toolbar>
          <ToolButton
            icon="create-outline"
            label={t('attachments.viewer.rename')}
            onPress={renameSheet.open}
          />
          <ToolButton
            icon={SHARE_ICON}
            label={t('common.share')}
            isDisabled={!uriQuery.data || sharing.isPending}
            onPress={shareFile}
          />
          <ToolButton
            isDestructive
            icon="trash-outline"
            label={t('common.delete')}
            onPress={deleteSheet.open}
          />
        </Toolbar>
      )}
      <Sheet
        onShow={() => nameInputRef.current?.focus()}
        control={renameSheet}
        title={t('attachments.viewer.rename')}
      >
        <RenameForm attachment={attachment} inputRef={nameInputRef} onRenamed={showNewName} />
      </Sheet>
      <ConfirmSheet
        control={deleteSheet}
        title={t('detail.deleteTitle', { title })}
        message={t('attachments.viewer.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteFile}
      />
    </ScreenFrame>
  );
}
