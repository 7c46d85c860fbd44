import { okAsync, type ResultAsync } from 'neverthrow';
import type { AppStore } from '../../app/store';
import type { Services } from '../../services/services';
import { AtomicJsonFile, type LoadOutcome, type StorageError } from '../../storage/atomicJsonFile';
import { ChangeJournal } from '../../storage/changeJournal';
import { applyChanges, findChanges, type RecordChange } from '../../storage/recordChanges';
import { fileLoaded, selectIsLoaded, syncFinished } from './persistenceSlice';
import type { StoredFile } from './storedFile';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Keeps one file and its part of the store equal. Each pass loads, merges, then saves. */
export class FileSynchronizer<Content extends object> {
  private readonly file: AtomicJsonFile<Content>;
  private readonly journal?: ChangeJournal;
  private readonly initialContent: Content;
  /** The content that the store and the file last had in common. */
  private baseContent: Content;
  private isReplacingContent = false;
  private isSyncing = false;
  private isSyncRequested = false;
  private isStopped = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    private readonly services: Pick<Services, 'fileStore' | 'device'>,
    private readonly storedFile: StoredFile<Content>,
  ) {
    this.file = new AtomicJsonFile(services.fileStore, storedFile);
    const { journalStore } = services.fileStore;
    this.journal = journalStore && new ChangeJournal(journalStore, storedFile);
    this.initialContent = this.getLocalContent();
    this.baseContent = this.initialContent;
  }

  /** Returns the function that stops synchronizing. */
  start(): () => void {
    let observedContent = this.getLocalContent();
    const unsubscribers = [
      this.store.subscribe(() => {
        const previousContent = observedContent;
        observedContent = this.getLocalContent();
        if (observedContent === previousContent || this.isReplacingContent) return;
        // A file that never loads, such as one from a newer version, would never empty its journal.
        if (this.isLoaded()) this.journal?.addChanges(this.findChangesSince(previousContent));
        this.requestSync();
      }),
      // Timers stop in the background, so a save that awaits its retry goes out now.
      this.services.device.subscribeToForeground(() => this.requestSync()),
      this.services.fileStore.subscribeToMoves((targetName) => {
        if (targetName === this.file.mainName) this.requestSync();
      }),
    ];
    this.requestSync();
    return () => {
      this.isStopped = true;
      clearTimeout(this.retryTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }

  /** Requests that arrive during a pass share one further pass. */
  private requestSync(): void {
    this.isSyncRequested = true;
    if (!this.isSyncing) void this.runRequestedPasses();
  }

  private async runRequestedPasses(): Promise<void> {
    const fileName = this.storedFile.name;
    this.isSyncing = true;
    while (this.isSyncRequested) {
      this.isSyncRequested = false;
      const result = await this.services.fileStore.runExclusive(fileName, () => this.runPass());
      const error = result.isErr() ? result.error : null;
      this.store.dispatch(syncFinished({ fileName, error }));
      this.scheduleRetry(error);
    }
    this.isSyncing = false;
  }

  private runPass(): ResultAsync<void, StorageError> {
    return this.file
      .load()
      .map((outcome) => this.applyLoadOutcome(outcome))
      .andThen(() => {
        const content = this.getLocalContent();
        if (content === this.baseContent) return okAsync();
        return this.file.save(content).map(() => {
          this.baseContent = content;
          this.journal?.removeSavedChanges(this.storedFile.splitContent(content));
        });
      });
  }

  private applyLoadOutcome({ changedContent, recovery }: LoadOutcome<Content>): void {
    const fileName = this.storedFile.name;
    const isFirstLoad = !this.isLoaded();
    // A file damaged while the app runs lacks content that the store still has. From the initial
    // base all of that is a local change, so the merge keeps it.
    const isStoreIntact = recovery !== null && !isFirstLoad;
    if (isStoreIntact) this.baseContent = this.initialContent;
    if (changedContent) this.mergeIntoStore(changedContent);
    if (isFirstLoad) this.replayJournal();
    this.store.dispatch(fileLoaded({ fileName, recovery: isStoreIntact ? 'restored' : recovery }));
  }

  private mergeIntoStore(stored: Content): void {
    const hasLocalChanges = this.getLocalContent() !== this.baseContent;
    this.replaceLocalContent(
      hasLocalChanges ? this.patchContent(stored, this.findChangesSince(this.baseContent)) : stored,
    );
    this.baseContent = hasLocalChanges ? stored : this.getLocalContent();
  }

  private replayJournal(): void {
    const changes = this.journal?.readChanges() ?? [];
    if (changes.length === 0) return;
    this.replaceLocalContent(this.patchContent(this.getLocalContent(), changes));
  }

  private findChangesSince(content: Content): RecordChange[] {
    const { splitContent } = this.storedFile;
    return findChanges(splitContent(content), splitContent(this.getLocalContent()));
  }

  private patchContent(content: Content, changes: RecordChange[]): Content {
    const { splitContent, joinRecords } = this.storedFile;
    return joinRecords(applyChanges(splitContent(content), changes));
  }

  private scheduleRetry(error: StorageError | null): void {
    clearTimeout(this.retryTimer);
    const isTransient = error === 'readFailed' || error === 'writeFailed';
    if (isTransient && !this.isStopped) {
      this.retryTimer = setTimeout(() => this.requestSync(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  private replaceLocalContent(content: Content): void {
    this.isReplacingContent = true;
    for (const action of this.storedFile.createLoadActions(content)) this.store.dispatch(action);
    this.isReplacingContent = false;
  }

  private isLoaded(): boolean {
    return selectIsLoaded(this.store.getState(), this.storedFile.name);
  }

  private getLocalContent(): Content {
    return this.storedFile.selectContent(this.store.getState());
  }
}
