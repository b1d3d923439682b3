import { createRequiredContext } from '../../contexts/createRequiredContext';
import type { Measure } from '../../growth/types';

interface EntryActions {
  editEntry(entryId: string): void;
  deleteEntry(entryId: string, measure?: Measure): void;
}

export const [EntryActionsContext, useEntryActions] =
  createRequiredContext<EntryActions>('EntryActionsContext');
