import type { Schema } from '../src/core/api/types';

export function buildDocument(
  overrides: Partial<Schema<'DocumentResponse'>> = {},
): Schema<'DocumentResponse'> {
  return {
    id: 'document-1',
    orgId: 'org-1',
    orgName: 'Granaria Trading',
    entityType: 'booking',
    entityId: 'booking-1',
    entityName: 'KW-27-0001',
    name: 'Bill of lading',
    fileName: 'Bill of lading.pdf',
    mime: 'application/pdf',
    sizeBytes: 240 * 1024,
    tags: [],
    uploadedBy: 'user-1',
    uploadedByName: 'Ana Duarte',
    uploadedAt: '2027-01-08T12:00:00Z',
    pageCount: 2,
    previewError: null,
    previewPath: '/document-previews/token',
    isShared: false,
    allowedActions: ['edit', 'delete', 'share'],
    ...overrides,
  };
}
