export type ImagePickOutcome =
  /** `uri` is the `file://` URI of a temporary copy, which the caller deletes. */
  {status: 'picked'; uri: string} | {status: 'cancelled'};

export interface ImagePicker {
  /** Opens the system photo picker, which needs no permission. Rejects on failure. */
  pickImage(): Promise<ImagePickOutcome>;
}
