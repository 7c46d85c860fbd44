export const readings = {
  sources: { live: 'Live', tap: 'Tap' },
  noLabel: 'No label',
  tempo: '{{bpm}} BPM',
  spokenRow: '{{bpm}} beats per minute, {{label}}, from {{source}}, {{date}}',
  savedTitle: 'Saved {{bpm}} BPM',
  labelField: 'Label (optional)',
  labelPlaceholder: 'Song, record or exercise',
  labelLength: '{{length}} of {{maxLength}}',
  units: 'Other units',
  delete: 'Delete',
  missing: 'This reading is no longer in your list.',
  search: {
    field: 'Search by label or BPM',
    placeholder: 'House, 128 or 120-128',
    noMatch: 'Nothing matches “{{query}}”',
    clear: 'Show all readings',
    matchCount: '{{matchTotal}} of {{readings}}',
  },
  empty: {
    title: 'No saved tempos yet',
    body: 'Find a tempo on Live or Tap, then press Save.',
    openLive: 'Go to Live',
    import: 'Import a CSV file',
  },
  loading: 'Opening your readings…',
  notLoaded: "The readings you saved earlier can't be shown.",
  undo: {
    action: 'Undo',
    announcement: 'Removed. You can undo this at the bottom of the screen.',
  },
  clearAll: {
    action: 'Clear all',
    title: 'Clear all readings?',
    confirm: 'Delete all',
  },
  export: {
    action: 'Export',
    failed: "Couldn't export",
    advice: 'Your readings are unchanged. Check that there is free storage, then try again.',
  },
  import: {
    action: 'Import',
    finished: 'Import finished',
    nothingAdded: 'Nothing imported',
    noRows: 'The file has no readings under its headings.',
    noLabelColumn: 'The file has no column headed Label or Title, so no labels were read.',
    row: 'Row {{rowNumbers}}',
    rows: 'Rows {{rowNumbers}}',
    rowsAndMore: 'Rows {{rowNumbers}} and {{total}} more',
    errors: {
      openFailed: "Couldn't open that file. If it is in the cloud, download it and try again.",
      tooLarge: 'That file is over {{maxMegabytes}} MB. Choose a smaller one.',
      tooManyRows: 'That file has over {{maxRowCount}} rows. Choose a smaller one.',
      notUtf8:
        "That file isn't CSV in UTF-8. In your spreadsheet, save it as “CSV UTF-8” and try again.",
      noBpmColumn:
        'That file has no column headed BPM. Choose a file exported from this app, or a CSV file with the headings Label and BPM.',
    },
    rowErrors: {
      bpm: 'The BPM must be a number from {{minBpm}} to {{maxBpm}}.',
      source: 'The source must be live, tap or empty.',
      confidence: 'The confidence must be a number from 0 to 1, or empty.',
      createdAt: 'The date must be written year first, like 2026-12-31 18:30, or be empty.',
      quotes: 'A quotation mark is out of place. Rows after it may be missing too.',
      extraCells:
        'There are more cells than headings. Put quotation marks around text with commas.',
    },
  },
  counts: {
    readings: { one: '1 reading', other: '{{total}} readings' },
    deleted: { one: 'Deleted 1 reading', other: 'Deleted {{total}} readings' },
    clearAll: {
      one: "This deletes your saved reading and can't be undone. To keep a copy, export it first.",
      other:
        "This deletes all {{total}} saved readings and can't be undone. To keep a copy, export them first.",
    },
    added: { one: 'Added 1 reading.', other: 'Added {{total}} readings.' },
    duplicates: {
      one: 'Skipped 1 that you already have.',
      other: 'Skipped {{total}} that you already have.',
    },
    shortenedLabels: {
      one: 'Shortened 1 label to {{maxLength}} characters.',
      other: 'Shortened {{total}} labels to {{maxLength}} characters.',
    },
    rejectedRows: {
      one: "Couldn't read 1 row. Correct it and import the file again.",
      other: "Couldn't read {{total}} rows. Correct them and import the file again.",
    },
  },
} as const;
