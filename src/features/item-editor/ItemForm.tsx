import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { useDiscardDraft } from '../../queries/drafts';
import { useSaveItem } from '../../queries/items';
import type { RootScreenProps } from '../../routes';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { StackScreen } from '../../ui/StackScreen';
import { useShowToast } from '../../ui/Toast';
import { useLeaveGuard } from '../../ui/use-leave-guard';

import { AttachmentsSection } from './AttachmentsSection';
import { ContractDates, ContractDetails } from './ContractFields';
import { DocumentDates, DocumentDetails } from './DocumentFields';
import { ProductDates, ProductDetails } from './ProductFields';
import { SaveErrorNotice } from './SaveErrorNotice';
import { NotesCard, TitleCard } from './SharedFields';
import { EditorFormContext } from './editor-context';
import { useAttachmentPicker } from './use-attachment-picker';
import { useItemForm, type EditorTarget } from './use-item-form';
import { useStoredDraft } from './use-stored-draft';

const FIELDS_BY_TYPE = {
  product: { Dates: ProductDates, Details: ProductDetails },
  document: { Dates: DocumentDates, Details: DocumentDetails },
  contract: { Dates: ContractDates, Details: ContractDetails },
};

interface ItemFormProps extends EditorTarget {
  startsAtAttachments?: boolean;
}

export function ItemForm({ startsAtAttachments, ...target }: ItemFormProps): ReactNode {
  const { itemId, type, data } = target;
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ItemEditor'>['navigation']>();
  const { device } = useServices();
  const showToast = useShowToast();
  const saving = useSaveItem();
  const discarding = useDiscardDraft();

  const [{ isNew, isResumed }] = useState({ isNew: !data.item, isResumed: data.draft !== null });
  const { control, getValues, setFocus, setValue, subscribe, handleSubmit, formState } =
    useItemForm(target);
  const editorForm = useMemo(
    () => ({ control, getValues, setFocus, setValue }),
    [control, getValues, setFocus, setValue],
  );
  const getDraft = useCallback(
    () => ({ itemId, type, formValues: getValues() }),
    [itemId, type, getValues],
  );
  const picker = useAttachmentPicker(getDraft);

  const hasUnsavedWork =
    formState.isDirty || isResumed || data.draftAttachments.length > 0 || picker.isBusy;
  const guard = useLeaveGuard(hasUnsavedWork);
  /** Set from Save or Discard on, so that a double tap or a late draft changes nothing. */
  const isClosingRef = useRef(false);
  useStoredDraft({ getDraft, subscribe, hasUnsavedWork, isClosing: () => isClosingRef.current });

  function saveItem(item: Item): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    saving.mutate(
      { item, removedAttachmentIds: getValues('removedAttachmentIds') },
      {
        onSuccess: () => {
          showToast(t('editor.saved', { title: item.title }));
          guard.leave(() =>
            isNew ? navigation.replace('ItemDetail', { itemId }) : navigation.goBack(),
          );
        },
        onError: () => {
          isClosingRef.current = false;
          device.playHaptic('error');
        },
      },
    );
  }

  function discardChanges(): void {
    isClosingRef.current = true;
    discarding.mutate(itemId, { onSettled: guard.confirmLeave });
  }

  // A save that has started cannot be discarded, so the question waits for it to fail.
  const canDiscard = saving.isIdle || saving.isError;
  const { Dates, Details } = FIELDS_BY_TYPE[type];
  const attachments = <AttachmentsSection data={data} picker={picker} />;
  const saveButton = (
    <Button
      isCompact
      label={t('common.save')}
      isBusy={saving.isPending}
      isDisabled={picker.isBusy}
      onPress={() => void handleSubmit(saveItem, () => device.playHaptic('error'))()}
    />
  );

  return (
    <EditorFormContext value={editorForm}>
      <StackScreen
        isModal
        header={{
          exit: 'cancel',
          title: isNew ? t(`editor.newTitle.${type}`) : t('editor.editTitle'),
          actions: saveButton,
        }}
        notice={saving.error && <SaveErrorNotice error={saving.error} />}
      >
        <TitleCard type={type} shouldFocus={isNew && !isResumed} />
        <Dates />
        {startsAtAttachments ? <ScrollTarget>{attachments}</ScrollTarget> : attachments}
        <Details />
        <NotesCard />
      </StackScreen>
      {canDiscard && (
        <ConfirmSheet
          control={guard.confirmSheet}
          title={t('editor.discard.title')}
          message={t('editor.discard.message')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('editor.discard.keep')}
          onConfirm={discardChanges}
        />
      )}
    </EditorFormContext>
  );
}
