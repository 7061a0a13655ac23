import { create } from 'zustand';

import { ApiError } from '../../core/api/errors';

/** Whether the sheet that explains verification is open. */
export const useVerificationPrompt = create(() => ({ isOpen: false }));

export function isVerificationRequired(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'verification_required';
}
