/** The parts of a file that change independently, by key: a reading by its id, a setting by its name. */
export type Records = ReadonlyMap<string, unknown>;

export interface RecordChange {
  key: string;
  /** Absent if the record was removed. */
  value?: unknown;
}

export function isChangeApplied(records: Records, { key, value }: RecordChange): boolean {
  const currentValue = records.get(key);
  return currentValue === value || JSON.stringify(currentValue) === JSON.stringify(value);
}

/** What `next` adds to, changes in or removes from `previous`. */
export function findChanges(previous: Records, next: Records): RecordChange[] {
  const removedKeys = [...previous.keys()].filter((key) => !next.has(key));
  return [...next.keys(), ...removedKeys]
    .map((key) => ({ key, value: next.get(key) }))
    .filter((change) => !isChangeApplied(previous, change));
}

export function applyChanges(records: Records, changes: RecordChange[]): Records {
  const result = new Map(records);
  for (const { key, value } of changes) {
    if (value === undefined) result.delete(key);
    else result.set(key, value);
  }
  return result;
}
