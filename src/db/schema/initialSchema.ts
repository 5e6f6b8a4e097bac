/**
 * Version 1. The repositories derive the `search*` columns with
 * `normalizeSearchText`, because SQLite folds the case of ASCII letters only.
 */
export const INITIAL_SCHEMA = `
  CREATE TABLE people (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    phone TEXT,
    contactId TEXT UNIQUE,
    createdAt TEXT NOT NULL,
    searchName TEXT NOT NULL
  ) STRICT;
  CREATE INDEX peopleByName ON people (searchName);

  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    builtIn INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  ) STRICT;
  INSERT INTO categories VALUES
    ('books', 'Books', 'book-open', 1, 0),
    ('tools', 'Tools', 'wrench', 1, 1),
    ('games', 'Games', 'dices', 1, 2),
    ('kitchen', 'Kitchen', 'cooking-pot', 1, 3),
    ('sport', 'Sport', 'bike', 1, 4),
    ('electronics', 'Electronics', 'laptop', 1, 5),
    ('clothing', 'Clothing', 'shirt', 1, 6),
    ('music', 'Music', 'music', 1, 7),
    ('films', 'Films', 'clapperboard', 1, 8),
    ('garden', 'Garden', 'sprout', 1, 9),
    ('money', 'Money', 'banknote', 1, 10),
    ('other', 'Other', 'package', 1, 11);

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    direction TEXT NOT NULL CHECK (direction IN ('lent', 'borrowed')),
    personId TEXT NOT NULL REFERENCES people (id),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    searchTitle TEXT NOT NULL,
    searchNote TEXT NOT NULL,
    searchPersonName TEXT NOT NULL, -- a copy, so that a search reads one table
    title TEXT NOT NULL,
    note TEXT,
    photoPath TEXT,
    loanDate TEXT NOT NULL,
    dueDate TEXT CHECK (dueDate >= loanDate),
    remind3 INTEGER NOT NULL,
    remind7 INTEGER NOT NULL,
    returnedAt TEXT,
    amountMinor INTEGER,
    currency TEXT CHECK ((currency IS NULL) = (amountMinor IS NULL)),
    quantity INTEGER CHECK (quantity IS NULL OR amountMinor IS NULL),
    partialReturns TEXT NOT NULL, -- JSON array
    outstandingValue INTEGER CHECK (outstandingValue >= 0),
    lastAskedAt TEXT,
    notificationIds TEXT NOT NULL DEFAULT '[]', -- JSON array
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX itemsByPerson ON items (personId, createdAt, returnedAt, direction, dueDate, loanDate);
  CREATE INDEX itemsByTitle ON items (searchTitle, createdAt);
  CREATE INDEX itemsWithPhoto ON items (photoPath) WHERE photoPath IS NOT NULL;
  CREATE INDEX itemsWithNotifications ON items (id) WHERE notificationIds <> '[]';
  CREATE INDEX returnedItems ON items (direction, returnedAt)
    WHERE returnedAt IS NOT NULL;
  CREATE INDEX activeItemsByDueDate ON items (direction, dueDate, loanDate, createdAt)
    WHERE returnedAt IS NULL;
  CREATE INDEX activeItemsByLoanDate ON items (direction, loanDate, createdAt)
    WHERE returnedAt IS NULL;
  CREATE INDEX activeItemsByTitle ON items (direction, searchTitle)
    WHERE returnedAt IS NULL;
  CREATE INDEX activeItemsWithAmount ON items (direction, currency, outstandingValue)
    WHERE returnedAt IS NULL AND currency IS NOT NULL;
  CREATE INDEX activeItemsWithReminder ON items (dueDate, direction, remind3, remind7, id)
    WHERE returnedAt IS NULL AND dueDate IS NOT NULL;
  CREATE TRIGGER copyPersonName AFTER UPDATE OF searchName ON people
    WHEN new.searchName <> old.searchName
  BEGIN
    UPDATE items SET searchPersonName = new.searchName WHERE personId = new.id;
  END;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderHour INTEGER NOT NULL DEFAULT 9,
    templateTone TEXT NOT NULL DEFAULT 'friendly',
    messageLanguage TEXT,
    appearance TEXT NOT NULL DEFAULT 'system',
    isPro INTEGER NOT NULL DEFAULT 0,
    lastBackupAt TEXT
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE purchases (
    productId TEXT PRIMARY KEY,
    transactionId TEXT NOT NULL,
    verifiedAt TEXT NOT NULL
  ) STRICT;
`;
