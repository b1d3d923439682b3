import { ObservableValue } from './observableValue';

const HIGHLIGHT_DURATION_MS = 2500;

/** Tells the log which entry to scroll to and mark after a save. */
export class SavedEntryHighlight {
  readonly entryId = new ObservableValue<string | undefined>(undefined);
  private timer: ReturnType<typeof setTimeout> | undefined;

  highlightEntry(entryId: string): void {
    clearTimeout(this.timer);
    this.entryId.setValue(entryId);
    this.timer = setTimeout(() => this.entryId.setValue(undefined), HIGHLIGHT_DURATION_MS);
  }
}
