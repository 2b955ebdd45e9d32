const MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;

export const UPLOAD_TOO_LARGE_MESSAGE =
  'That is over the 20 MB limit. Zip the files, or export fewer schools at a time.';
export const UNPACKED_TOO_LARGE_MESSAGE =
  'That unpacks to more than the 200 MB limit. Export fewer schools at a time.';
