export type PickedFile = {
  name: string;
  /** In bytes, known before the file is read. Null when the provider does not say. */
  size: number | null;
  read(): Promise<Uint8Array>;
};

/** A file being written piece by piece, so that a large one is never whole in memory. */
export type OutgoingFile = {
  append(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet with it. */
  share(): Promise<void>;
  discard(): Promise<void>;
};

/** The system's pickers and share sheet. */
export interface Files {
  /** Empty when the rider cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** A resized JPEG in base64, or null when the rider cancels. */
  pickPhoto(): Promise<string | null>;
  startFile(name: string, mimeType: string): Promise<OutgoingFile>;
  shareText(text: string): Promise<void>;
}
