/**
 * Entry `n` upgrades the schema from version `n` to `n + 1`. Never edit a released entry: append
 * one. Columns have the names of the domain's fields.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE items (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    notes TEXT NOT NULL,
    reminderOffsets TEXT NOT NULL,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX itemsByCreatedAt ON items (createdAt);

  CREATE TABLE productDetails (
    itemId TEXT PRIMARY KEY NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    purchaseDate TEXT NOT NULL,
    warrantyMonths INTEGER NOT NULL,
    price TEXT,
    currency TEXT,
    store TEXT NOT NULL,
    brand TEXT NOT NULL,
    model TEXT NOT NULL,
    serialNumber TEXT NOT NULL
  );

  CREATE TABLE documentDetails (
    itemId TEXT PRIMARY KEY NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    docKind TEXT NOT NULL,
    documentNumber TEXT NOT NULL,
    issuer TEXT NOT NULL,
    issueDate TEXT,
    expiryDate TEXT
  );

  CREATE TABLE contractDetails (
    itemId TEXT PRIMARY KEY NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    provider TEXT NOT NULL,
    contractNumber TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT,
    renewalDate TEXT,
    noticePeriod TEXT,
    billingFrequency TEXT,
    amount TEXT,
    currency TEXT
  );

  CREATE TABLE keyDates (
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    dateField TEXT NOT NULL,
    date TEXT NOT NULL,
    PRIMARY KEY (itemId, dateField, date)
  ) WITHOUT ROWID;
  CREATE INDEX keyDatesByDate ON keyDates (date);

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    dateField TEXT NOT NULL,
    keyDate TEXT NOT NULL,
    offsetDays INTEGER NOT NULL,
    fireDate TEXT GENERATED ALWAYS AS (date(keyDate, -offsetDays || ' days')) STORED,
    fireAt TEXT NOT NULL,
    notificationId TEXT,
    state TEXT NOT NULL,
    UNIQUE (itemId, dateField, keyDate, offsetDays)
  );
  CREATE INDEX remindersByFireDate ON reminders (state, fireDate, id);
  CREATE INDEX remindersInScheduler ON reminders (notificationId) WHERE notificationId IS NOT NULL;

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    fileName TEXT NOT NULL,
    relativePath TEXT NOT NULL UNIQUE,
    pageCount INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX attachmentsByItem ON attachments (itemId);

  CREATE TABLE drafts (
    itemId TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    formValues TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE draftAttachments (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES drafts (itemId) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    fileName TEXT NOT NULL,
    relativePath TEXT NOT NULL UNIQUE,
    pageCount INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL DEFAULT 'system',
    defaultOffsets TEXT NOT NULL DEFAULT '[60,30,7]',
    reminderHour INTEGER NOT NULL DEFAULT 9,
    onboardingDone INTEGER NOT NULL DEFAULT 0,
    premiumActive INTEGER NOT NULL DEFAULT 0,
    premiumExpiresAt TEXT,
    appLockEnabled INTEGER NOT NULL DEFAULT 0,
    lastBackupAt TEXT,
    firstChangeSinceBackupAt TEXT,
    backupCardDismissedAt TEXT
  );
  INSERT INTO settings (id) VALUES (1);
  `,
];
