import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SPACING } from '../../ui/tokens';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The store's own price string, with the terms that come with it. */
export function PriceBlock({
  price,
  isLoading,
}: {
  price: string | undefined;
  isLoading: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.block}>
      {isLoading && (
        <View style={[styles.line, styles.loading]}>
          <Spinner />
          <Text variant="subhead" color="textTertiary">
            {t('premium.loadingPrice')}
          </Text>
        </View>
      )}
      {price && (
        <Text variant="hero" isCentered>
          {t('premium.price', { price })}
        </Text>
      )}
      <Text variant="caption" color="textTertiary" isCentered>
        {t('premium.renewalTerms')}
      </Text>
      <View style={styles.line}>
        {LEGAL_PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            style={styles.link}
            onPress={() => navigation.navigate('Legal', { page })}
          >
            <Text variant="caption" color="textSecondary" isCentered style={styles.linkText}>
              {t(`about.${page}.title`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  loading: { minHeight: 30, flexWrap: 'nowrap' },
  link: { justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
