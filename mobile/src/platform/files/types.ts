export interface PickedFile {
  name: string | null;
  /** What `FormData.append` takes on this platform. */
  part: Blob;
}

export type PickOutcome =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' | 'denied' | 'tooLarge' };

export interface Download {
  name: string;
  /** Given apart, since a downloaded Blob has no type on Android. */
  mimeType: string;
  content: Blob;
}

export interface Files {
  /** Lets the user choose one PDF, JPEG or PNG. */
  pick(maxBytes: number): Promise<PickOutcome>;
  /** Shows a download, from where it can be shared or saved. */
  open(download: Download): Promise<void>;
  /** Removes the copies that `pick` and `open` left on the device. */
  erase(): Promise<void>;
}
