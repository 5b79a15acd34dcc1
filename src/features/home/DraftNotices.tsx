import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft } from '../../domain/draft';
import { useDiscardDraft, useDrafts } from '../../queries/drafts';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';
import { useSheet } from '../../ui/use-sheet';

function DraftNotice({ draft: { itemId, type, formValues } }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discarding = useDiscardDraft();
  const confirmSheet = useSheet();
  const title = formValues.title.trim() || t(`editor.newTitle.${type}`);

  return (
    <>
      <Notice
        tone="neutral"
        icon="create-outline"
        title={t('home.draft.title')}
        message={discarding.isError ? t('common.deleteError') : t('home.draft.message', { title })}
        actions={[
          {
            label: t('editor.discard.keep'),
            onPress: () => navigation.navigate('ItemEditor', { itemId, type }),
          },
          { label: t('common.discard'), onPress: confirmSheet.open },
        ]}
      />
      <ConfirmSheet
        control={confirmSheet}
        title={t('home.draft.discardTitle', { title })}
        message={t('editor.discard.message')}
        confirmLabel={t('common.discard')}
        onConfirm={() => discarding.mutate(itemId)}
      />
    </>
  );
}

/** Offers each editor that was open when the app was killed. */
export function DraftNotices(): ReactNode {
  return useDrafts().data?.map((draft) => <DraftNotice key={draft.itemId} draft={draft} />);
}
