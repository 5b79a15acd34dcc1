import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Attachment, AttachmentPreview } from '../domain/attachment';
import { removeExtension } from '../domain/file-name';
import { joinParts } from '../i18n/item-text';
import { useServices } from '../services/services-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './theme';
import { LIGHT_COLORS, MAX_BAR_FONT_SCALE, RADII, SPACING } from './tokens';

const TILE_WIDTH = 92;
const THUMBNAIL_HEIGHT = 120;

function Thumbnail({ attachment, uri, isMissing }: AttachmentPreview): ReactNode {
  const { PdfView } = useServices().views;
  const [pdfFailure, setPdfFailure] = useState<string>();

  if (isMissing) return <Icon name="help-circle-outline" size={28} color="danger" />;
  if (pdfFailure === 'password') {
    return <Icon name="lock-closed-outline" size={28} color="textTertiary" />;
  }
  if (!uri || pdfFailure) {
    return (
      <Icon
        name={attachment.kind === 'pdf' ? 'document-outline' : 'image-outline'}
        size={28}
        color="textTertiary"
      />
    );
  }
  return (
    <View aria-hidden style={styles.picture}>
      {attachment.kind === 'pdf' ? (
        <PdfView uri={uri} mode="thumbnail" onError={setPdfFailure} />
      ) : (
        // A disk cache would keep a copy after the attachment is deleted.
        <Image source={{ uri }} cachePolicy="memory" alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

interface TileActions {
  onOpen: (attachment: Attachment) => void;
  onRemove?: (attachment: Attachment) => void;
}

function AttachmentTile({
  preview,
  onOpen,
  onRemove,
}: TileActions & { preview: AttachmentPreview }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { attachment, isMissing } = preview;
  const { kind, pageCount } = attachment;
  const name = removeExtension(attachment.fileName);
  const label = [
    name,
    t(`attachments.kind.${kind}`),
    kind === 'pdf' && pageCount > 0 && t('attachments.pageCount', { count: pageCount }),
    isMissing && t('attachments.missing'),
  ];

  return (
    <View>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => onOpen(attachment)}
        style={styles.tile}
      >
        <View
          style={[
            styles.thumbnail,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <Thumbnail {...preview} />
        </View>
        <Text
          variant="caption"
          color={isMissing ? 'danger' : 'textTertiary'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {isMissing ? t('attachments.missing') : name}
        </Text>
      </Touchable>
      {kind === 'pdf' && (
        <View aria-hidden style={styles.pdfBadge}>
          <Text
            variant="badge"
            style={styles.pdfBadgeText}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {joinParts([t('attachments.kind.pdf'), pageCount > 0 && String(pageCount)])}
          </Text>
        </View>
      )}
      {onRemove && (
        <Touchable
          aria-label={t('attachments.remove', { name })}
          onPress={() => onRemove(attachment)}
          style={styles.removeTarget}
        >
          <View
            style={[
              styles.removeButton,
              { backgroundColor: colors.primary, borderColor: colors.surface },
            ]}
          >
            <Icon name="close" size={16} color="onPrimary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

/** A scrolling row of thumbnails that runs to the edges of the screen. */
export function AttachmentStrip({
  previews,
  ...actions
}: TileActions & { previews: AttachmentPreview[] }): ReactNode {
  return (
    <FlatList
      horizontal
      data={previews}
      keyExtractor={({ attachment }) => attachment.id}
      renderItem={({ item }) => <AttachmentTile preview={item} {...actions} />}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  tile: { width: TILE_WIDTH, gap: SPACING.xs },
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pdfBadgeText: { color: LIGHT_COLORS.onPrimary },
  // The badge lies on a page, which is white in both themes.
  pdfBadge: {
    backgroundColor: LIGHT_COLORS.primary,
    position: 'absolute',
    left: SPACING.xs + 2,
    top: THUMBNAIL_HEIGHT - 24,
    pointerEvents: 'none',
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: 1,
    borderRadius: RADII.badge - 2,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeButton: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.full,
  },
});
