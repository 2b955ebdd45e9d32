import { mapValues } from 'es-toolkit';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { readRoster } from '../../../functions/src/rosterImport/read/readRoster';
import { decodeUpload } from '../../../functions/src/rosterImport/read/unpackUploads';

// `files` maps each path to its content: text, bytes or a list of row objects.

export function formatCsv(rows, options = {}) {
  const columns = new Set();
  for (const row of rows) for (const column in row) columns.add(column);
  return Papa.unparse(rows, { columns: [...columns], ...options });
}

export function toBytes(content) {
  return Buffer.from(Array.isArray(content) ? formatCsv(content) : content);
}

export function zipFiles(files) {
  return { 'export.zip': zipSync(mapValues(files, toBytes)) };
}

export function toUploads(files) {
  return Object.entries(files).map(([name, content]) => ({
    name,
    base64: toBytes(content).toString('base64'),
  }));
}

export function readFiles(files, listMapping = null) {
  return readRoster(toUploads(files).map(decodeUpload), listMapping);
}
