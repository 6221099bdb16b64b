import { invitationLinkSchema, type InvitationLink } from '@stepjam/core/api/invitations';
import type { LightMyRequestResponse } from 'fastify';

import type { TestClient } from './testClient.ts';

export async function createInvitationLink(
  creator: TestClient,
  songId: string,
): Promise<InvitationLink & { token: string }> {
  const reply = await creator.post(`/songs/${songId}/invitation-links`);
  const link = invitationLinkSchema.parse(reply.json());
  return { ...link, token: link.url.slice(link.url.lastIndexOf('/') + 1) };
}

export function accept(friend: TestClient, token: string): Promise<LightMyRequestResponse> {
  return friend.post('/invitations/accept', { token });
}

export async function bringIn(
  creator: TestClient,
  songId: string,
  friend: TestClient,
): Promise<void> {
  const { token } = await createInvitationLink(creator, songId);
  await accept(friend, token);
}
