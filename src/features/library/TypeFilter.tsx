import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ITEM_TYPES, type ItemType } from '../../domain/item';
import { Chip } from '../../ui/Chip';
import { SPACING } from '../../ui/tokens';

interface TypeFilterProps {
  selectedType: ItemType | null;
  onSelect: (type: ItemType | null) => void;
}

export const TypeFilter = memo(function TypeFilter({
  selectedType,
  onSelect,
}: TypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('library.filterLabel')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[null, ...ITEM_TYPES].map((type) => (
        <Chip
          key={type}
          role="radio"
          label={t(`library.filter.${type ?? 'all'}`)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
