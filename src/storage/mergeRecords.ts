function isSameJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Content before and after the changes that this instance made. */
export interface Changes<Content> {
  base: Content;
  local: Content;
}

export interface MergeInput<Content> extends Changes<Content> {
  stored: Content;
}

/** Three-way merge by key: what `local` added, changed or removed since `base` overrides `stored`. */
export function mergeRecords<Fields extends object>({
  base,
  local,
  stored,
}: MergeInput<Fields>): Fields {
  const keys = Object.keys({ ...stored, ...local }) as (keyof Fields)[];
  const entries = keys.map((key) => [
    key,
    isSameJson(local[key], base[key]) ? stored[key] : local[key],
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
