import { IMAGE_MAX_BYTES, IMAGE_MAX_PIXELS } from '@rondo/football-rules/media';
import sharp from 'sharp';
import { BadRequestError, PayloadTooLargeError, UnsupportedMediaTypeError } from '../../http/errors';

export const STORED_IMAGE_TYPE = 'image/webp';
const STORED_SIDE_PIXELS = 512;

// The leading bytes of JPEG, PNG and WebP, in hexadecimal. Checking them keeps uploads from sharp's other decoders.
const ACCEPTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

export function createImageTooLargeError(message: string): PayloadTooLargeError {
  const limits = { maxMegabytes: IMAGE_MAX_BYTES / 2 ** 20, maxMegapixels: IMAGE_MAX_PIXELS / 1e6 };
  return new PayloadTooLargeError('IMAGE_TOO_LARGE', message, limits);
}

function throwCorruptImageError(): never {
  throw new BadRequestError('IMAGE_CORRUPT', 'file has an image signature but cannot be decoded');
}

/** Applies the EXIF orientation, fits the image within STORED_SIDE_PIXELS and drops all metadata. */
export async function encodeImage(input: Buffer): Promise<Buffer> {
  if (!ACCEPTED_SIGNATURE.test(input.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw new UnsupportedMediaTypeError('IMAGE_FORMAT_UNSUPPORTED', 'file is not a JPEG, PNG or WebP image');
  }
  const image = sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptImageError);
  if (width * height > IMAGE_MAX_PIXELS) {
    throw createImageTooLargeError(`file has ${width}x${height} pixels; the limit is ${IMAGE_MAX_PIXELS}`);
  }
  return image
    .resize(STORED_SIDE_PIXELS, STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82 })
    .toBuffer()
    .catch(throwCorruptImageError);
}
