export const rankingsErrors = {
  IMAGE_MISSING: 'Choose a picture and try again.',
  IMAGE_FORMAT_UNSUPPORTED: 'Choose a JPEG, PNG or WebP picture.',
  IMAGE_CORRUPT: 'That picture is damaged. Choose another one.',
  IMAGE_TOO_LARGE: 'Choose a picture of up to {{maxMegabytes}} MB and {{maxMegapixels}} megapixels.',
  MEDIA_NOT_FOUND: 'That picture is no longer available. Choose it again.',
} as const;
