import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_ITEM_LIMIT } from '../../domain/plan';
import { useCanCreateItem, usePrice, useStoreAction } from '../../queries/premium';
import { useSettings } from '../../queries/settings';
import type { RootScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { StackScreen } from '../../ui/StackScreen';
import { StoreNotice } from '../../ui/StoreNotice';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { Illustration } from '../../ui/illustrations/Illustration';
import { useIsLargeText } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

import { PriceBlock } from './PriceBlock';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinite' },
  { name: 'keepAccess', icon: 'lock-open' },
] as const;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const showToast = useShowToast();
  const { premiumActive } = useSettings();
  const canCreateItem = useCanCreateItem();
  const price = usePrice();
  const storeAction = useStoreAction();
  const runningAction = storeAction.isPending ? storeAction.variables : undefined;

  // Follows the setting, not the purchase, so that a pending purchase that clears also counts.
  const leaveAsSubscriber = useEffectEvent(() => {
    if (route.params.isAddingItem) {
      return navigation.replace('TypePicker', { hasJustSubscribed: true });
    }
    showToast(t('premium.outcome.active'));
    navigation.goBack();
  });
  useEffect(() => {
    if (premiumActive && isFocused) leaveAsSubscriber();
  }, [premiumActive, isFocused]);

  function retryPrice(): void {
    storeAction.reset();
    void price.refetch();
  }

  const hasFailed = price.isError || storeAction.isError;
  const outcome = storeAction.data ?? (hasFailed ? 'unavailable' : undefined);
  // The price stays beside the Buy button, unless large text would make the footer fill the screen.
  const priceBlock = <PriceBlock price={price.data} isLoading={price.isPending} />;
  const footer = (
    <>
      {!isLargeText && priceBlock}
      {price.isError ? (
        <Button label={t('common.tryAgain')} onPress={retryPrice} />
      ) : (
        <Button
          label={t('premium.buy')}
          isBusy={runningAction === 'purchase'}
          isDisabled={price.isPending || runningAction === 'restore'}
          onPress={() => storeAction.mutate('purchase')}
        />
      )}
      <Button
        variant="plain"
        label={t('premium.restore')}
        isBusy={runningAction === 'restore'}
        isDisabled={runningAction === 'purchase'}
        onPress={() => storeAction.mutate('restore')}
      />
    </>
  );

  return (
    <StackScreen
      isModal
      header={{ exit: 'close' }}
      notice={outcome && <StoreNotice outcome={outcome} />}
      footer={footer}
    >
      <View style={styles.pitch}>
        <Illustration name="unlimited" height={150} />
        <Text role="heading" variant="pageTitle" isCentered>
          {t('premium.title')}
        </Text>
        <Text color="textSecondary" isCentered>
          {t(canCreateItem ? 'premium.limitAhead' : 'premium.limitReached', {
            limit: FREE_ITEM_LIMIT,
          })}
        </Text>
      </View>
      {isLargeText && priceBlock}
      <Card>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="success" />}
            title={t(`premium.${name}.title`)}
            subtitle={t(`premium.${name}.message`)}
          />
        ))}
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
