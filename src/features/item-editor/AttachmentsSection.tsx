import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAttachmentPreviews } from '../../queries/attachments';
import type { EditorData } from '../../queries/drafts';
import { useServices } from '../../services/services-context';
import { AttachmentStrip } from '../../ui/AttachmentStrip';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { StatusCard } from '../../ui/StatusCard';
import { ToolButton } from '../../ui/Toolbar';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

import { useEditorForm } from './editor-context';
import type { AttachmentPicker } from './use-attachment-picker';

const SOURCES = [
  { source: 'scan', icon: 'scan-outline' },
  { source: 'photo', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
  { source: 'pdf', icon: 'document-outline' },
] as const;

function PickerStatus({
  picker: { progress, hasFailed, result },
}: {
  picker: AttachmentPicker;
}): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();

  if (progress) {
    const { finishedCount, fileCount } = progress;
    const title = t('attachments.importing', { number: finishedCount + 1, fileCount });
    return <StatusCard icon="attach" title={title} progress={finishedCount / fileCount} />;
  }
  if (hasFailed) return <Notice tone="danger" message={t('attachments.pickerError')} />;
  if (result?.isCameraDenied) {
    return (
      <Notice
        isAnnounced
        tone="warning"
        title={t('attachments.cameraDenied.title')}
        message={t('attachments.cameraDenied.message')}
        actions={[
          { label: t('common.openSettings'), onPress: () => void device.openSystemSettings() },
        ]}
      />
    );
  }
  if (!result?.failures.length) return null;
  return (
    <Notice
      tone="danger"
      title={t('attachments.refusedTitle', { count: result.failures.length })}
      message={result.failures
        .map(({ name, reason }) => t(`attachments.failure.${reason}`, { name }))
        .join('\n')}
    />
  );
}

interface AttachmentsSectionProps {
  data: EditorData;
  picker: AttachmentPicker;
}

export const AttachmentsSection = memo(function AttachmentsSection({
  data,
  picker,
}: AttachmentsSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { surface } = useColors();
  const { control } = useEditorForm();
  const { value: removedIds, onChange: setRemovedIds } = useController({
    control,
    name: 'removedAttachmentIds',
  }).field;
  const attachments = [...data.storedAttachments, ...data.draftAttachments];
  const previews = useAttachmentPreviews(attachments.filter(({ id }) => !removedIds.includes(id)));

  return (
    <Section title={t('attachments.title')}>
      <View style={styles.sources}>
        {SOURCES.map(({ source, icon }) => (
          <ToolButton
            key={source}
            icon={icon}
            label={t(`attachments.source.${source}`)}
            isDisabled={picker.isBusy}
            style={[styles.source, { backgroundColor: surface }]}
            onPress={() => picker.open(source)}
          />
        ))}
      </View>
      <PickerStatus picker={picker} />
      {previews.length > 0 && (
        <AttachmentStrip
          previews={previews}
          onOpen={(attachment) =>
            navigation.navigate('AttachmentViewer', { attachment, isReadOnly: true })
          }
          onRemove={({ id }) => setRemovedIds([...removedIds, id])}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: SPACING.sm },
  source: { minHeight: 64, borderRadius: RADII.card },
});
