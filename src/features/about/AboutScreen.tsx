import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '../../routes';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { Illustration } from '../../ui/illustrations/Illustration';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().device;

  return (
    <StackScreen header={{ exit: 'back' }}>
      <Illustration name="papers" height={160} />
      <View>
        <Text role="heading" variant="pageTitle" isCentered>
          Paperdue
        </Text>
        <Text variant="subhead" color="textTertiary" isCentered>
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <Notice tone="neutral" message={t('about.disclaimer')} />
      <Card>
        <ListRow
          hasChevron
          title={t('about.privacy.title')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          hasChevron
          title={t('about.terms.title')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <ListRow
          hasChevron
          title={t('about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </StackScreen>
  );
}
