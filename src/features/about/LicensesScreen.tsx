import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardBlock } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { PageTitle } from '../../ui/PageTitle';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';

import licenses from './licenses.json';

function LicenseRow({
  name,
  license,
  copyright,
  textIndex,
}: (typeof licenses.packages)[number]): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={name}
        subtitle={license}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textTertiary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <CardBlock>
          <Text variant="caption" color="textSecondary">
            {[copyright, licenses.texts[textIndex]].filter(Boolean).join('\n\n')}
          </Text>
        </CardBlock>
      )}
    </View>
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen header={{ exit: 'back' }} collapsedTitle={t('about.licenses')}>
      <PageTitle title={t('about.licenses')} />
      <Card>
        {licenses.packages.map((entry) => (
          <LicenseRow key={entry.name} {...entry} />
        ))}
      </Card>
    </StackScreen>
  );
}
