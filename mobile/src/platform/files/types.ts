export interface PickedFile {
  name: string | null;
  /** What `FormData.append` takes on this platform. */
  part: Blob;
}

export type PickOutcome =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' | 'denied' | 'tooLarge' };

export interface Files {
  /** Lets the user choose one PDF, JPEG or PNG. */
  pick(maxBytes: number): Promise<PickOutcome>;
  /** Shows a download, from where it can be shared or saved. */
  open(name: string, content: Blob): Promise<void>;
  /** Removes the copies that `pick` and `open` left on the device. */
  erase(): Promise<void>;
}
