import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';
import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ItemFields } from '../../components/editor/ItemFields';
import { SPACING } from '../../constants/layout';
import { createFollowingDraft } from '../../domain/draftFactories';
import { itemDraftSchema, type ItemDraft } from '../../domain/itemDraft';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftDefaults } from '../../hooks/useDraftDefaults';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenCloser } from '../../hooks/useScreenCloser';
import { useToast } from '../../hooks/useToast';
import { useSaveItemMutation } from '../../store/api/itemsApi';
import { clearListFilter } from '../../store/listFiltersSlice';
import type { RouteProps } from '../../types/navigation';

export function ItemEditorScreen({
  route,
}: RouteProps<'ItemEditor'>): ReactElement {
  const { draft: initialDraft, purpose } = route.params;
  const isNewItem = purpose !== 'edit';
  const { t } = useFormatter();
  const { systemUi } = useDependencies();
  const { edgeOffset } = useBottomSpacing();
  const dispatch = useDispatch();
  const closeScreen = useScreenCloser();
  const showToast = useToast();
  const runAction = useActionRunner();
  const createDefaults = useDraftDefaults();
  const [saveItem] = useSaveItemMutation();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const form = useForm<ItemDraft>({
    resolver: zodResolver(itemDraftSchema),
    defaultValues: initialDraft,
  });
  const { isDirty, isSubmitting } = form.formState;
  const draftId = useWatch({ control: form.control, name: 'id' });
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveDraft(draft: ItemDraft): Promise<void> {
    await saveItem(draft).unwrap();
    systemUi.playSuccessHaptic();
    showToast({ text: t('common:saved', { name: draft.title }) });
    if (isNewItem) {
      dispatch(clearListFilter(draft.direction));
    }
  }

  function submitForm(onSaved: (draft: ItemDraft) => void): void {
    form.handleSubmit(
      draft =>
        runAction(async () => {
          await saveDraft(draft);
          onSaved(draft);
        }),
      // The first invalid input is focused next, and scrolls into view only if it was blurred.
      () => Keyboard.dismiss(),
    )();
  }

  function closeEditor({ direction }: ItemDraft): void {
    disableDiscardGuard();
    if (purpose === 'add') {
      closeScreen(StackActions.popTo('Tabs', { screen: direction }));
    } else {
      closeScreen();
    }
  }

  function startNextItem(savedDraft: ItemDraft): void {
    form.reset(createFollowingDraft(createDefaults(), savedDraft));
  }

  return (
    <Screen>
      <ScreenHeader
        exitAction="cancel"
        title={isNewItem ? t('editor:newTitle') : t('editor:editTitle')}
      />
      <FormProvider {...form}>
        <ItemFields
          key={draftId}
          isNewItem={isNewItem}
          actionBarHeight={actionBarHeight}
        />
      </FormProvider>
      <KeyboardStickyView
        offset={{ opened: edgeOffset - SPACING.md }}
        onLayout={({ nativeEvent }) =>
          setActionBarHeight(nativeEvent.layout.height)
        }
      >
        <ActionBar>
          <ButtonRow>
            {isNewItem && (
              <Button
                variant="plain"
                label={t('editor:saveAndAddAnother')}
                isDisabled={isSubmitting}
                onPress={() => submitForm(startNextItem)}
              />
            )}
            <Button
              label={t('common:save')}
              isBusy={isSubmitting}
              onPress={() => submitForm(closeEditor)}
            />
          </ButtonRow>
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}
