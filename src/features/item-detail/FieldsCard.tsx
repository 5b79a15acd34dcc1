import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../domain/item';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { listItemFields, NUMBER_FIELDS, type FieldText } from '../../i18n/item-fields';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { SPACING } from '../../ui/tokens';

function FieldRow({ name, value }: FieldText): ReactNode {
  const { t } = useLocalization();
  const { device } = useServices();
  const showToast = useShowToast();
  const label = t(`item.field.${name}`);

  async function copyValue(): Promise<void> {
    await device.copyText(value);
    showToast(t('detail.copied'));
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        <Text selectable={value !== ''} color={value ? 'textPrimary' : 'textTertiary'}>
          {value || t('common.notSet')}
        </Text>
      </View>
      {value !== '' && NUMBER_FIELDS.includes(name) && (
        <IconButton
          variant="plain"
          icon="copy-outline"
          label={t('detail.copy', { label })}
          onPress={copyValue}
        />
      )}
    </View>
  );
}

/** Lists every field, those with a value first. */
export function FieldsCard({ item }: { item: Item }): ReactNode {
  const fields = listItemFields(item, useLocalization());
  const orderedFields = [
    ...fields.filter(({ value }) => value),
    ...fields.filter(({ value }) => !value),
  ];
  return (
    <Card>
      {orderedFields.map((field) => (
        <FieldRow key={field.name} {...field} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.md - 2, paddingRight: SPACING.md },
});
