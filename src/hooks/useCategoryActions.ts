import type { Category, CategoryDraft } from '../domain/category';
import { toFailure } from '../domain/errors';
import { translateError } from '../i18n/failures';
import {
  useDeleteCategoryMutation,
  useSaveCategoryMutation,
} from '../store/api/categoriesApi';
import { useActionRunner } from './useActionRunner';
import { useDependencies } from './useDependencies';
import { useDialog } from './useDialog';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

interface Handlers {
  onDone: () => void;
  onDuplicateName: () => void;
}

interface CategoryActions {
  submitDraft(draft: CategoryDraft): Promise<void>;
  removeCategory(category: Category): Promise<void>;
}

export function useCategoryActions({
  onDone,
  onDuplicateName,
}: Handlers): CategoryActions {
  const { t } = useFormatter();
  const { systemUi } = useDependencies();
  const showDialog = useDialog();
  const showToast = useToast();
  const runAction = useActionRunner();
  const [saveCategory] = useSaveCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();

  function submitDraft(draft: CategoryDraft): Promise<void> {
    return runAction(async () => {
      const { error } = await saveCategory(draft);
      if (error === undefined) {
        systemUi.playSuccessHaptic();
        showToast({ text: t('common:saved', { name: draft.name }) });
        onDone();
      } else if (toFailure(error).code === 'duplicateCategoryName') {
        onDuplicateName();
      } else {
        throw error;
      }
    });
  }

  function removeCategory(category: Category): Promise<void> {
    const { id, name } = category;
    return runAction(async () => {
      const { error } = await deleteCategory(id);
      if (error === undefined) {
        showToast({
          text: t('common:deleted', { name }),
          onUndo: () => runAction(() => saveCategory(category).unwrap()),
        });
        onDone();
      } else if (toFailure(error).code === 'categoryInUse') {
        await showDialog({
          title: t('categories:deleteBlockedTitle', { name }),
          message: translateError(t, error),
        });
      } else {
        throw error;
      }
    });
  }

  return { submitDraft, removeCategory };
}
