import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';
import { ActionBar } from '../../components/common/ActionBar';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ItemFields } from '../../components/editor/ItemFields';
import { SPACING } from '../../constants/layout';
import { MONEY_CATEGORY_ID } from '../../domain/category';
import { createFollowingDraft } from '../../domain/draftFactories';
import type { ErrorCode } from '../../domain/errors';
import type { Item } from '../../domain/item';
import { itemDraftSchema, type ItemDraft } from '../../domain/itemDraft';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftDefaults } from '../../hooks/useDraftDefaults';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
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

  function showFigureError({ categoryId }: ItemDraft, code: ErrorCode): void {
    Keyboard.dismiss();
    form.setError(
      categoryId === MONEY_CATEGORY_ID ? 'amountText' : 'quantityText',
      { message: code },
      { shouldFocus: true },
    );
  }

  async function saveDraft(
    draft: ItemDraft,
    onSaved: (item: Item) => void,
  ): Promise<void> {
    const { data: item, error } = await saveItem(draft);
    if (error?.code === 'conflictsWithPartialReturns') {
      showFigureError(draft, error.code);
      return;
    }
    if (item === undefined) {
      throw error;
    }
    systemUi.playSuccessHaptic();
    showToast({ text: t('common:saved', { name: item.title }) });
    if (isNewItem) {
      dispatch(clearListFilter(item.direction));
    }
    onSaved(item);
  }

  function submitForm(onSaved: (item: Item) => void): void {
    form.handleSubmit(
      draft => runAction(() => saveDraft(draft, onSaved)),
      // The first invalid input is focused next, and scrolls into view only if it was blurred.
      () => Keyboard.dismiss(),
    )();
  }

  function closeEditor({ direction }: Item): void {
    disableDiscardGuard();
    if (purpose === 'add') {
      closeScreen(StackActions.popTo('Tabs', { screen: direction }));
    } else {
      closeScreen();
    }
  }

  function startNextItem({ personId }: Item): void {
    form.setValue('person.personId', personId);
    form.reset(createFollowingDraft(createDefaults(), form.getValues()));
  }

  function renderAddAnotherButton(): ReactElement {
    return (
      <View style={styles.addAnother}>
        <Button
          variant="plain"
          label={t('editor:saveAndAddAnother')}
          isDisabled={isSubmitting}
          onPress={() => submitForm(startNextItem)}
        />
      </View>
    );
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
        >
          {isNewItem && hasLargeText && renderAddAnotherButton()}
        </ItemFields>
      </FormProvider>
      <KeyboardStickyView
        offset={{ opened: edgeOffset - SPACING.md }}
        onLayout={({ nativeEvent }) =>
          setActionBarHeight(nativeEvent.layout.height)
        }
      >
        <ActionBar>
          <View style={styles.buttons}>
            {isNewItem && !hasLargeText && renderAddAnotherButton()}
            <View style={styles.save}>
              <Button
                label={t('common:save')}
                isBusy={isSubmitting}
                onPress={() => submitForm(closeEditor)}
              />
            </View>
          </View>
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A second row of buttons would leave no room for the form above a keyboard.
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  addAnother: { flexShrink: 1 },
  save: { flexGrow: 1, flexBasis: '40%' },
});
