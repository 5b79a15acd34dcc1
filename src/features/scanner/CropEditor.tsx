import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { FULL_CROP, type ScanPage } from '../../operations/scan-page';
import type { CropRegion } from '../../services/image-processor';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { Toolbar, ToolButton } from '../../ui/Toolbar';
import { layoutStyles } from '../../ui/layout';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';

import { CropFrame } from './CropFrame';
import { CropHandle } from './CropHandle';
import { Hint } from './Hint';
import { PageImage } from './PageImage';
import { PageViewport } from './PageViewport';
import type { HandleEdges } from './crop';

/** The corners come last, so that they get the touch where targets overlap. */
const HANDLE_EDGES: HandleEdges[] = [
  ['top'],
  ['bottom'],
  ['left'],
  ['right'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

interface CropEditorProps {
  page: ScanPage;
  subtitle: string;
  onApply: (page: ScanPage) => void;
}

export function CropEditor({ page, subtitle, onApply }: CropEditorProps): ReactNode {
  const { t } = useTranslation();
  const [crop, setCrop] = useState(page.crop);
  const liveCrop = useSharedValue(page.crop);
  const uncroppedPage = { ...page, crop: FULL_CROP };

  function changeCrop(newCrop: CropRegion): void {
    liveCrop.set(newCrop);
    setCrop(newCrop);
  }

  const applyButton = (
    <Button isCompact label={t('scanner.crop.apply')} onPress={() => onApply({ ...page, crop })} />
  );

  return (
    <ScreenFrame>
      <Header
        exit="back"
        title={t('scanner.crop.title')}
        subtitle={subtitle}
        actions={applyButton}
      />
      <View style={[layoutStyles.fill, layoutStyles.column]}>
        <PageViewport page={uncroppedPage} margin={MIN_TARGET_SIZE / 2}>
          {(imageSize) => {
            const control = { crop, liveCrop, imageSize, onChange: changeCrop };
            return (
              <View>
                <View style={styles.image}>
                  <PageImage isFullSize page={uncroppedPage} size={imageSize} />
                  <CropFrame control={control} />
                </View>
                {HANDLE_EDGES.map((edges) => (
                  <CropHandle key={edges.join()} control={control} edges={edges} />
                ))}
              </View>
            );
          }}
        </PageViewport>
      </View>
      <View style={styles.hint}>
        <Hint text={t('scanner.crop.hint')} />
      </View>
      <Toolbar>
        <ToolButton
          icon="expand-outline"
          label={t('scanner.crop.reset')}
          onPress={() => changeCrop(FULL_CROP)}
        />
      </Toolbar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  image: { margin: MIN_TARGET_SIZE / 2 },
  hint: { paddingBottom: SPACING.lg },
});
