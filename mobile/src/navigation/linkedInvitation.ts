import { create } from 'zustand';

/** The code of the last invitation link. Route parameters do not survive a new user's profile step. */
export const useLinkedInvitation = create<{ inviteCode?: string }>(() => ({}));
