import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from '../../mobile/src/core/api/client';
import type { Schema } from '../../mobile/src/core/api/types';
import { API_URL } from './environment';

/** A signed-in user, and a client that acts as that user in `organizationId`. */
export interface Actor {
  email: string;
  token: string;
  organizationId: string | null;
  api: ApiClient;
}

export interface Member extends Actor {
  organizationId: string;
}

/** Calls one of the `/dev` routes, which the OpenAPI file does not describe. */
export async function callDevRoute<Result>(url: string, body?: object): Promise<Result> {
  const response = await fetch(`${API_URL}/dev${url}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`/dev${url} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@keelway.example`;
}

export async function readNewestMail(email: string): Promise<{ text: string; html: string }> {
  const { items } = await callDevRoute<{ items: { text: string; html: string }[] }>(
    `/mailbox?email=${encodeURIComponent(email)}`,
  );
  if (!items[0]) throw new Error(`The mailbox has no mail to ${email}`);
  return items[0];
}

export async function readSignInCode(email: string): Promise<string> {
  const code = (await readNewestMail(email)).text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The newest mail to ${email} has no sign-in code`);
  return code;
}

/** Returns `actor` with `organizationId` as the active organization. */
export function selectOrganization<Id extends string | null>(
  { email, token }: Pick<Actor, 'email' | 'token'>,
  organizationId: Id,
): Actor & { organizationId: Id } {
  const api = createApiClient({ baseUrl: API_URL, language: 'en', token, organizationId });
  return { email, token, organizationId, api };
}

/** Signs in without a code, with the user's first organization active. */
export async function signIn(email: string): Promise<Actor> {
  const { token } = await callDevRoute<Schema<'SessionResponse'>>('/sessions', { email });
  const { items } = await selectOrganization({ email, token }, null).api.get(
    '/api/v1/me/memberships',
  );
  return selectOrganization({ email, token }, items[0]?.organization.id ?? null);
}

export async function createUser(displayName = 'Ana Ribeiro'): Promise<Actor> {
  const user = await signIn(createEmail());
  await user.api.patch('/api/v1/me', { body: { displayName } });
  return user;
}

interface OrganizationOptions {
  type: Schema<'OrganizationType'>;
  name?: string;
  isVerified?: boolean;
  /** Defaults to a new user. */
  admin?: Actor;
}

/** Creates an organization, verified by default, and returns its admin. */
export async function createOrganization({
  type,
  name = `Test ${type} ${randomUUID().slice(0, 4)}`,
  isVerified = true,
  admin,
}: OrganizationOptions): Promise<Member> {
  const user = admin ?? (await createUser());
  const { id } = await user.api.post('/api/v1/organizations', {
    body: { name, type, country: 'NL' },
  });
  if (isVerified) await callDevRoute(`/organizations/${id}/verify`, {});
  return selectOrganization(user, id);
}

/** Adds a new user with `role` to the organization of `admin`. */
export async function addMember(
  admin: Member,
  role: Schema<'Role'>,
  displayName?: string,
): Promise<Member> {
  const user = await createUser(displayName);
  const { inviteCode } = await admin.api.post('/api/v1/invitations', {
    body: { email: user.email, role },
  });
  await user.api.post('/api/v1/invitations/accept', { body: { inviteCode } });
  return selectOrganization(user, admin.organizationId);
}
