import { useState } from 'react';

import type { ApiClient } from '../../../core/api/client';
import type { Schema } from '../../../core/api/types';
import type { PickedFile } from '../../../platform/files';
import { usePlatform } from '../../../platform/PlatformContext';
import { useApiMutation, useErrorToast } from '../../session';
import type { VesselType } from '../vesselTypes';

/** Android's providers report several types for a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export type ImportResult = Schema<'VesselImportResponse'>;
export type ImportRow = Schema<'VesselImportRow'>;

export interface ImportRequest {
  file: PickedFile;
  /** By row number. */
  rowTypes: Record<number, VesselType | undefined>;
  numberFormat?: Schema<'NumberFormat'>;
}

export interface ImportPreview {
  request: ImportRequest;
  result: ImportResult;
}

export interface FleetImport {
  /** The last request that succeeded, which is the one that `confirmImport` saves. */
  preview: ImportPreview | null;
  isLoadingPreview: boolean;
  isImporting: boolean;
  error: Error | null;
  pickFile: () => void;
  loadPreview: (request: ImportRequest) => void;
  confirmImport: (request: ImportRequest) => void;
}

function sendImport(api: ApiClient, request: ImportRequest, dryRun: boolean) {
  const { file, rowTypes, numberFormat } = request;
  return api.post('/api/v1/vessel-imports', {
    form: { file: file.upload, dryRun, rowTypes: JSON.stringify(rowTypes), numberFormat },
  });
}

export function countRows({ rows }: ImportResult, status: ImportRow['status']): number {
  return rows.filter((row) => row.status === status).length;
}

export function useFleetImport(onImported: (result: ImportResult) => void): FleetImport {
  const { files } = usePlatform();
  const showError = useErrorToast();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const dryRun = useApiMutation((api, request: ImportRequest) => sendImport(api, request, true), {
    invalidates: [],
    errorToast: false,
  });
  const save = useApiMutation((api, request: ImportRequest) => sendImport(api, request, false), {
    errorToast: false,
  });

  function loadPreview(request: ImportRequest): void {
    save.reset();
    dryRun.mutate(request, { onSuccess: (result) => setPreview({ request, result }) });
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickDocument(SPREADSHEET_MIME_TYPES);
    if (!file) return;
    setPreview(null);
    loadPreview({ file, rowTypes: {} });
  }

  return {
    preview,
    isLoadingPreview: dryRun.isPending,
    isImporting: save.isPending,
    error: save.error ?? dryRun.error,
    pickFile: () => void pickFile().catch(showError),
    loadPreview,
    confirmImport: (request) => save.mutate(request, { onSuccess: onImported }),
  };
}
