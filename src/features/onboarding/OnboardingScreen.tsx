import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useItemCount } from '../../queries/items';
import { useCompleteOnboarding } from '../../queries/reminders';
import type { RootScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Message, MessageFooter } from '../../ui/MessageScreen';
import { Notice } from '../../ui/Notice';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { Text } from '../../ui/Text';
import { ToastHost } from '../../ui/Toast';

import { PageDots } from './PageDots';

const PANELS = [
  { name: 'privacy', illustration: 'phone' },
  { name: 'backup', illustration: 'safe' },
  { name: 'originals', illustration: 'originals' },
] as const;
const TOAST_BOTTOM_INSET = 180;

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const panelWidth = useWindowDimensions().width - left - right;
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);
  const completion = useCompleteOnboarding();
  const isVaultEmpty = !useItemCount().data;
  const isLastPanel = panelIndex === PANELS.length - 1;

  function showNextPanel(): void {
    setPanelIndex(panelIndex + 1);
    pagerRef.current?.scrollTo({ x: (panelIndex + 1) * panelWidth, animated: !isMotionReduced });
  }

  /** Counts only a resting position, so that the index does not flicker during a scroll. */
  function handleScroll(offset: number): void {
    const nearestIndex = Math.round(offset / panelWidth);
    if (Math.abs(offset - nearestIndex * panelWidth) < 1) setPanelIndex(nearestIndex);
  }

  return (
    <ScreenFrame>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      >
        {PANELS.map(({ name, illustration }, index) => (
          <View
            key={name}
            aria-hidden={index !== panelIndex}
            style={{ width: panelWidth, height: '100%' }}
          >
            <Message
              illustration={illustration}
              title={t(`onboarding.${name}.title`)}
              message={t(`onboarding.${name}.message`)}
            />
          </View>
        ))}
      </ScrollView>
      <MessageFooter>
        <PageDots pageIndex={panelIndex} pageCount={PANELS.length} />
        {completion.isError && <Notice tone="danger" message={t('common.writeError')} />}
        <Button
          label={t(isLastPanel ? 'onboarding.finish' : 'onboarding.next')}
          isBusy={completion.isPending}
          onPress={isLastPanel ? () => completion.mutate() : showNextPanel}
        />
        <View style={styles.secondaryArea}>
          {isLastPanel && (
            <Text variant="caption" color="textTertiary" isCentered>
              {t('onboarding.permissionHint')}
            </Text>
          )}
          {!isLastPanel && isVaultEmpty && (
            <Button
              variant="plain"
              label={t('onboarding.restore')}
              onPress={() => navigation.navigate('Restore')}
            />
          )}
        </View>
      </MessageFooter>
      <ToastHost bottomInset={TOAST_BOTTOM_INSET} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  secondaryArea: { minHeight: 52, justifyContent: 'center' },
});
