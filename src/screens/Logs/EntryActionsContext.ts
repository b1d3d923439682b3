import { createContext } from 'react';
import { createRequiredContext } from '../../contexts/createRequiredContext';

interface EntryActions {
  editEntry(entryId: string): void;
  deleteEntry(entryId: string): void;
}

export const [EntryActionsContext, useEntryActions] =
  createRequiredContext<EntryActions>('EntryActionsContext');

/** The id of the entry that is briefly marked after a save. */
export const HighlightedEntryContext = createContext<string | undefined>(undefined);
