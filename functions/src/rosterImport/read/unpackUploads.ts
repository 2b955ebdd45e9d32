import { sumBy } from 'es-toolkit';
import { unzipSync, type UnzipFileFilter, type UnzipFileInfo, type Unzipped } from 'fflate';
import { posix } from 'node:path';
import type { Upload } from '../../../../domain/rosterImport/importCallables';
import {
  MAX_UNPACKED_BYTES,
  MAX_UPLOAD_BYTES,
  UNPACKED_TOO_LARGE_MESSAGE,
  UPLOAD_TOO_LARGE_MESSAGE,
} from '../../../../domain/rosterImport/limits';
import { RosterFileError } from './rosterFileError';

/** Read on demand, so that a file which no format uses is never inflated. */
export interface SourceFile {
  path: string;
  byteCount: number;
  readBytes: () => Uint8Array;
}

/** macOS resource forks, hidden files and Office lock files. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\.[^./]|~\$)/;

export function decodeUpload({ name, base64 }: Upload): SourceFile {
  const bytes = Buffer.from(base64, 'base64');
  return { path: name, byteCount: bytes.length, readBytes: () => bytes };
}

export function getExtension({ path }: SourceFile): string {
  return posix.extname(path).toLowerCase();
}

function unzipFile(archive: SourceFile, filter: UnzipFileFilter): Unzipped {
  const bytes = archive.readBytes();
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new RosterFileError(
      `${archive.path} cannot be opened. It is damaged, has a password or is not a real ${getExtension(archive)} file.`,
    );
  }
}

function listEntries(archive: SourceFile): SourceFile[] {
  const entries: UnzipFileInfo[] = [];
  unzipFile(archive, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries.map(({ name, originalSize }) => ({
    path: name.replaceAll('\\', '/'),
    byteCount: originalSize,
    readBytes: () => unzipFile(archive, (entry) => entry.name === name)[name] as Uint8Array,
  }));
}

function expandArchives(files: SourceFile[], extension: string): SourceFile[] {
  return files.flatMap((file) => (getExtension(file) === extension ? listEntries(file) : [file]));
}

function assertTotalSize(files: SourceFile[], maxBytes: number, message: string): void {
  if (sumBy(files, (file) => file.byteCount) > maxBytes) throw new RosterFileError(message);
}

/** Replaces each zip by its files, and enforces both size limits from the declared sizes. */
export function unpackUploads(uploads: SourceFile[]): SourceFile[] {
  assertTotalSize(uploads, MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE_MESSAGE);
  const files = expandArchives(uploads, '.zip').filter(
    ({ path }) => !path.endsWith('/') && !SYSTEM_FILE_PATTERN.test(path),
  );
  assertTotalSize(files, MAX_UNPACKED_BYTES, UNPACKED_TOO_LARGE_MESSAGE);
  // A workbook is itself a zip.
  assertTotalSize(expandArchives(files, '.xlsx'), MAX_UNPACKED_BYTES, UNPACKED_TOO_LARGE_MESSAGE);
  return files;
}
