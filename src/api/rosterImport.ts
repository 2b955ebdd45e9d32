import {
  IMPORT_TIMEOUT_SECONDS,
  importProgressCallable,
  rosterImportCallable,
  type ApplyRequest,
  type ImportProgress,
  type ImportResult,
  type PreviewRequest,
} from '../../domain/rosterImport/importCallables';
import type { PreviewResult } from '../../domain/rosterImport/preview';
import type { Backend } from './backend';
import { callFunction } from './callFunction';

const PREVIEW_TIMEOUT_MS = 300_000;

export function previewImport(backend: Backend, request: PreviewRequest): Promise<PreviewResult> {
  return callFunction(backend, rosterImportCallable, 'preview', request, PREVIEW_TIMEOUT_MS);
}

export function applyImport(backend: Backend, request: ApplyRequest): Promise<ImportResult> {
  const timeoutMs = IMPORT_TIMEOUT_SECONDS * 1000;
  return callFunction(backend, rosterImportCallable, 'apply', request, timeoutMs);
}

export function fetchImportProgress(
  backend: Backend,
  importId: string,
): Promise<ImportProgress | null> {
  return callFunction(backend, importProgressCallable, 'getProgress', { import_id: importId });
}
