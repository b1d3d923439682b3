import { createRequiredContext } from '../../contexts/createRequiredContext';

interface EntryActions {
  editEntry(entryId: string): void;
  deleteEntry(entryId: string): void;
}

export const [EntryActionsContext, useEntryActions] =
  createRequiredContext<EntryActions>('EntryActionsContext');
