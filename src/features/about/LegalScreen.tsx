import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../routes';
import { Card, CardBlock } from '../../ui/Card';
import { PageTitle } from '../../ui/PageTitle';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';

const SECTIONS = {
  privacy: [
    'privacy.storage',
    'privacy.tracking',
    'privacy.camera',
    'privacy.reminders',
    'privacy.leaving',
  ],
  terms: ['terms.purpose', 'terms.data', 'terms.subscription', 'terms.ending'],
} as const;

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  const { page } = route.params;
  return (
    <StackScreen isModal header={{ exit: 'close' }} collapsedTitle={t(`about.${page}.title`)}>
      <PageTitle title={t(`about.${page}.title`)} />
      <Card tabIndex={0}>
        {SECTIONS[page].map((section) => (
          <CardBlock key={section}>
            <Text role="heading" variant="bodyStrong">
              {t(`about.${section}.title`)}
            </Text>
            <Text color="textSecondary">{t(`about.${section}.text`)}</Text>
          </CardBlock>
        ))}
      </Card>
    </StackScreen>
  );
}
