export interface SharedFile {
  /** The URI of a file in `Dependencies.cacheFiles`. */
  uri: string;
  fileName: string;
  mimeType: string;
}

/** 'shared' means that the user chose a target, not that the target kept the data. */
export type ShareResult = 'shared' | 'cancelled';

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
}

export interface LinkOpener {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
