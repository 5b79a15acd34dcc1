import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormat } from '../../operations/export-details';
import { useExportDetails, useItemCount } from '../../queries/items';
import type { RootScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { PageTitle } from '../../ui/PageTitle';
import { QueryContent } from '../../ui/QueryContent';
import { RadioList } from '../../ui/RadioList';
import { Section } from '../../ui/Section';
import { StackScreen } from '../../ui/StackScreen';
import { StateCard } from '../../ui/StateCard';
import { StatusCard } from '../../ui/StatusCard';
import { useShowToast } from '../../ui/Toast';

const FORMATS: ExportFormat[] = ['csv', 'json'];

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const countQuery = useItemCount();
  const exporting = useExportDetails();
  const [format, setFormat] = useState<ExportFormat>('csv');

  function exportDetails(): void {
    exporting.mutate(format, {
      onSuccess: (outcome) => outcome === 'saved' && showToast(t('export.done')),
    });
  }

  const hasItems = countQuery.isSuccess && countQuery.data > 0;
  return (
    <StackScreen
      header={{ exit: 'back' }}
      notice={exporting.isError && <Notice tone="danger" message={t('common.writeError')} />}
      footer={
        hasItems && (
          <Button label={t('export.action')} isBusy={exporting.isPending} onPress={exportDetails} />
        )
      }
    >
      <PageTitle title={t('settings.export')} />
      <QueryContent
        query={countQuery}
        renderEmpty={(count) =>
          count === 0 && (
            <StateCard
              illustration="table"
              title={t('export.empty.title')}
              message={t('export.empty.message')}
              action={{
                label: t('common.addItem'),
                icon: 'add',
                onPress: () => navigation.navigate('TypePicker'),
              }}
            />
          )
        }
      >
        {(count) => (
          <>
            <StatusCard
              icon="list"
              title={t('common.itemCount', { count })}
              subtitle={t('export.summary')}
            />
            <Notice tone="warning" message={t('export.warning')} />
            <Section title={t('export.format')}>
              <RadioList
                label={t('export.format')}
                options={FORMATS.map((value) => ({
                  value,
                  title: value.toUpperCase(),
                  subtitle: t(`export.${value}`),
                }))}
                selectedValue={format}
                onSelect={setFormat}
              />
            </Section>
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
