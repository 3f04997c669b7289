import { IMAGE_MAX_BYTES } from '@rondo/football-rules/media';
import type { FastifyRequest } from 'fastify';
import { BadRequestError } from '../../http/errors';
import { createImageTooLargeError } from './imageEncoding';

const MULTIPART_LIMITS = { fileSize: IMAGE_MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 };

/** Returns the content of the first file of a multipart request. */
export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  let content: Buffer | undefined;
  try {
    const file = await request.file({ limits: MULTIPART_LIMITS });
    content = await file?.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createImageTooLargeError(`file exceeds ${IMAGE_MAX_BYTES} bytes`);
    }
    throw new BadRequestError('IMAGE_MISSING', 'The body is not valid multipart/form-data with one file');
  }
  if (content === undefined) {
    throw new BadRequestError('IMAGE_MISSING', 'The multipart body has no file');
  }
  return content;
}
