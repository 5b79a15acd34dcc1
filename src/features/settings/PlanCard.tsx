import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_ITEM_LIMIT } from '../../domain/plan';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useItemCount } from '../../queries/items';
import { useStoreAction } from '../../queries/premium';
import { useSettings } from '../../queries/settings';
import { Button } from '../../ui/Button';
import { Card, CardBlock } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Spinner } from '../../ui/Spinner';
import { SplitLine } from '../../ui/SplitLine';
import { StoreNotice } from '../../ui/StoreNotice';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

function FreePlan(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const itemCount = useItemCount().data;
  const usage =
    itemCount !== undefined && itemCount > FREE_ITEM_LIMIT
      ? t('premium.overLimit', { items: t('common.itemCount', { count: itemCount }) })
      : t('premium.usage', { itemCount: itemCount ?? '–', limit: FREE_ITEM_LIMIT });

  return (
    <CardBlock>
      <SplitLine style={styles.planLine}>
        <View style={styles.planTexts}>
          <Text variant="bodyStrong">{t('premium.freePlan')}</Text>
          <Text variant="caption" color="textTertiary">
            {usage}
          </Text>
        </View>
        <Button
          isCompact
          label={t('premium.upgrade')}
          onPress={() => navigation.navigate('Paywall', { isAddingItem: false })}
        />
      </SplitLine>
      <ProgressBar label={usage} fraction={(itemCount ?? 0) / FREE_ITEM_LIMIT} />
    </CardBlock>
  );
}

function PremiumPlan({ expiresAt }: { expiresAt: string | null }): ReactNode {
  const { t, formatInstant } = useLocalization();
  return (
    <ListRow
      leading={<IconTile icon="infinite" tone="success" />}
      title={t('premium.name')}
      subtitle={
        expiresAt
          ? t('premium.paidUntil', { date: formatInstant(expiresAt, 'short') })
          : t('premium.unlimited.title')
      }
    />
  );
}

export function PlanCard(): ReactNode {
  const { t } = useLocalization();
  const { premiumActive, premiumExpiresAt } = useSettings();
  const storeAction = useStoreAction();
  const outcome = storeAction.isError ? 'unavailable' : storeAction.data;
  const isOutdated = outcome === (premiumActive ? 'nothingToRestore' : 'active');

  return (
    <>
      <Card>
        {premiumActive ? <PremiumPlan expiresAt={premiumExpiresAt} /> : <FreePlan />}
        {premiumActive && (
          <ListRow
            hasChevron
            title={t('premium.manage')}
            onPress={() => storeAction.mutate('manage')}
          />
        )}
        <ListRow
          title={t('premium.restore')}
          disabled={storeAction.isPending}
          trailing={storeAction.isPending && <Spinner />}
          onPress={() => storeAction.mutate('restore')}
        />
      </Card>
      {!isOutdated && <StoreNotice outcome={outcome} />}
    </>
  );
}

const styles = StyleSheet.create({
  planLine: { rowGap: SPACING.sm, paddingVertical: SPACING.xs },
  planTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
