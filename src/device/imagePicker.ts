export interface PickedImage {
  /** A data URI. Unlike the picker's temporary file, it stays valid until a retried upload succeeds. */
  uri: string;
  mimeType: string;
  fileName: string;
}

export interface ImagePicker {
  /** Opens the photo library and returns an image of at most 512 pixels a side, or null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
  /** Returns the value that this platform's `FormData.append` takes for the image. */
  createFormDataPart(image: PickedImage): Promise<Blob | FormDataFilePart>;
}

export interface FormDataFilePart {
  uri: string;
  type: string;
  name: string;
}
