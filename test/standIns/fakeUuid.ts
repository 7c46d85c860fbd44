let uuidCount = 0;

/** Well-formed and unique within one process. */
export function createFakeUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}
