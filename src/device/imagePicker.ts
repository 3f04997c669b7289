export interface PickedImage {
  /** A data URI. Unlike the picker's temporary file, it stays valid until a retried upload succeeds. */
  uri: string;
  mimeType: string;
  fileName: string;
}

export interface ImagePicker {
  /** Opens the photo library and returns an image of at most 512 pixels a side, or null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
  /** Appends the image as a file field, in the form that this platform's `FormData` takes. */
  appendImage(form: FormData, fieldName: string, image: PickedImage): Promise<void>;
}
