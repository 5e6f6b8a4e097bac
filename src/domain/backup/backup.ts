import type { Instant } from '../calendarDate';
import type { Category } from '../category';
import type { Item } from '../item';
import type { Person } from '../person';
import type { Preferences } from '../settings';

export const BACKUP_VERSION = 1;

export interface BackupItem extends Omit<Item, 'photoPath'> {
  /** Also true when the photo file was missing at backup time. */
  hasPhoto: boolean;
}

/** The validated values of a backup file, without its photos. */
export interface BackupRecords {
  exportedAt: Instant;
  preferences: Partial<Preferences>;
  people: Person[];
  customCategories: Category[];
  items: BackupItem[];
}

export interface BackupContent extends BackupRecords {
  /** The staged files, which no row references yet. */
  photoPathsByItemId: Map<string, string>;
}

export interface RecordCounts {
  itemCount: number;
  personCount: number;
  photoCount: number;
  customCategoryCount: number;
}

/** A validated backup that awaits the choice between merge and replace. */
export interface StagedBackup {
  exportedAt: Instant;
  counts: RecordCounts;
  /**
   * Transfers ownership of the staged photos to the first caller, and returns null
   * to every later one. A discard therefore cannot delete the photos of a restore.
   */
  claimContent(): BackupContent | null;
}

/** The outcome for the items of a backup. */
export interface RestoreSummary {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
}

export interface BackupFile {
  uri: string;
  fileName: string;
  exportedAt: Instant;
  counts: RecordCounts;
  /** The titles of the items whose photo file was missing or unusable. */
  missingPhotoTitles: string[];
}

export function hasAnyRecord(counts: RecordCounts): boolean {
  return Object.values(counts).some(count => count > 0);
}

/** Lists the fields, so that the labels of a `LabeledItem` stay out of the file. */
export function toBackupItem(item: Item): BackupItem {
  return {
    id: item.id,
    direction: item.direction,
    title: item.title,
    personId: item.personId,
    categoryId: item.categoryId,
    note: item.note,
    hasPhoto: item.photoPath !== null,
    loanDate: item.loanDate,
    dueDate: item.dueDate,
    remind3: item.remind3,
    remind7: item.remind7,
    returnedAt: item.returnedAt,
    amountMinor: item.amountMinor,
    currency: item.currency,
    quantity: item.quantity,
    partialReturns: item.partialReturns,
    lastAskedAt: item.lastAskedAt,
    createdAt: item.createdAt,
    updatedAt: item.updatedAt,
  };
}
