import type { Indicator } from '../../growth/types';
import { useEntryActions } from './EntryActionsContext';

export interface RowAction {
  name: 'edit' | 'delete';
  label: string;
  onPress(): void;
}

/**
 * The actions of a row that shows a whole entry, or only its value of `indicator`. A BMI is
 * derived, so it cannot be deleted.
 */
export function useRowActions(entryId: string, indicator: Indicator | undefined): RowAction[] {
  const { editEntry, deleteEntry } = useEntryActions();
  const editAction: RowAction = { name: 'edit', label: 'Edit', onPress: () => editEntry(entryId) };
  if (indicator === 'bmi') return [editAction];
  return [
    editAction,
    { name: 'delete', label: 'Delete', onPress: () => deleteEntry(entryId, indicator) },
  ];
}
