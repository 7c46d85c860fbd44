import { err, ok, okAsync, type Result, type ResultAsync } from 'neverthrow';
import type { FileStore, FileStoreError } from '../services/fileStore';
import { parseFile, serializeFile, type FileFormat, type ParsedFile } from './fileFormat';

export type StorageError = FileStoreError | 'newerVersion';

/** What replaced a damaged file: its valid part, the previous file, or nothing. */
export type Recovery = 'salvaged' | 'restored' | 'reset';

export interface LoadOutcome<Content> {
  /** Null if there is no file, or if it is as this instance last loaded or saved it. */
  changedContent: Content | null;
  recovery: Recovery | null;
}

type StorageResult<Value> = ResultAsync<Value, StorageError>;

/**
 * A JSON file that holds the old content or the new after a kill at any step. The caller holds
 * the store's lock around `load` and `save`, and loads before each save: loading completes an
 * interrupted save, whose temporary file may be the only copy.
 */
export class AtomicJsonFile<Content extends object> {
  readonly mainName: string;
  private readonly temporaryName: string;
  private readonly previousName: string;
  private knownText: string | null = null;
  private hasMainFile = false;

  constructor(
    private readonly fileStore: FileStore,
    private readonly format: FileFormat<Content>,
  ) {
    this.mainName = `${format.name}.json`;
    this.temporaryName = `${format.name}.tmp`;
    this.previousName = `${format.name}.previous.json`;
  }

  load(): StorageResult<LoadOutcome<Content>> {
    return this.fileStore.readText(this.mainName).andThen((text) => {
      this.hasMainFile = text !== null;
      if (this.hasMainFile && text === this.knownText) {
        return okAsync({ changedContent: null, recovery: null });
      }
      return this.parseText(text).asyncAndThen((main) =>
        main.status === 'valid' ? okAsync(this.acceptFile(main)) : this.replaceMainFile(main),
      );
    });
  }

  save(content: Content): StorageResult<void> {
    return this.writeTemporaryFile(content)
      .andTee((text) => (this.knownText = text))
      .andThen(() =>
        this.hasMainFile ? this.fileStore.moveFile(this.mainName, this.previousName) : okAsync(),
      )
      .andThen(() => this.commitTemporaryFile());
  }

  private replaceMainFile(main: ParsedFile<Content>): StorageResult<LoadOutcome<Content>> {
    return this.readFile(this.temporaryName).andThen((temporary) => {
      if (temporary.status === 'valid') {
        const recovery: Recovery | null = main.status === 'damaged' ? 'restored' : null;
        return this.quarantineIfDamaged(this.mainName, main)
          .andThen(() => this.commitTemporaryFile())
          .map(() => ({ ...this.acceptFile(temporary), recovery }));
      }
      if (main.status === 'damaged' && main.salvagedContent) {
        return this.writeRecoveredFile(main, main.salvagedContent, 'salvaged');
      }
      return this.restorePreviousFile(main);
    });
  }

  private restorePreviousFile(main: ParsedFile<Content>): StorageResult<LoadOutcome<Content>> {
    return this.readFile(this.previousName).andThen((previous) => {
      if (previous.status === 'valid') {
        return this.writeRecoveredFile(main, previous.content, 'restored');
      }
      const isFirstLaunch = main.status === 'missing' && previous.status === 'missing';
      const recovery: Recovery | null = isFirstLaunch ? null : 'reset';
      return this.quarantineIfDamaged(this.previousName, previous)
        .andThen(() => this.quarantineIfDamaged(this.mainName, main))
        .andTee(() => (this.hasMainFile = false))
        .map(() => ({ changedContent: null, recovery }));
    });
  }

  /** The replacement is written first, so that a kill never leaves only the quarantined copy. */
  private writeRecoveredFile(main: ParsedFile<Content>, content: Content, recovery: Recovery) {
    return this.writeTemporaryFile(content)
      .andThrough(() => this.quarantineIfDamaged(this.mainName, main))
      .andThrough(() => this.commitTemporaryFile())
      .map((text): LoadOutcome<Content> => ({ ...this.acceptFile({ content, text }), recovery }));
  }

  private quarantineIfDamaged(name: string, file: ParsedFile<Content>): StorageResult<void> {
    if (file.status !== 'damaged') return okAsync();
    return this.findQuarantineName(1).andThen((target) => this.fileStore.moveFile(name, target));
  }

  private findQuarantineName(index: number): StorageResult<string> {
    const name = `${this.format.name}.damaged-${index}.json`;
    return this.fileStore
      .readText(name)
      .andThen((text) => (text === null ? okAsync(name) : this.findQuarantineName(index + 1)));
  }

  private writeTemporaryFile(content: Content): StorageResult<string> {
    const text = serializeFile(this.format, content);
    return this.fileStore.writeText(this.temporaryName, text).map(() => text);
  }

  private commitTemporaryFile(): StorageResult<void> {
    return this.fileStore
      .moveFile(this.temporaryName, this.mainName)
      .andTee(() => (this.hasMainFile = true));
  }

  private acceptFile({ content, text }: { content: Content; text: string }): LoadOutcome<Content> {
    const changedContent = text === this.knownText ? null : content;
    this.knownText = text;
    return { changedContent, recovery: null };
  }

  private readFile(name: string): StorageResult<ParsedFile<Content>> {
    return this.fileStore.readText(name).andThen((text) => this.parseText(text));
  }

  private parseText(text: string | null): Result<ParsedFile<Content>, StorageError> {
    const file = parseFile(this.format, text);
    return file.status === 'newerVersion' ? err('newerVersion') : ok(file);
  }
}
