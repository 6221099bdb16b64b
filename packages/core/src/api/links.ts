/** The app opens each path below both under this prefix and under the server's public URL. */
export const APP_LINK_PREFIX = 'stepjam://';

export function signInLinkPath(token: string): string {
  return `/sign-in/${token}`;
}

export function invitationLinkPath(token: string): string {
  return `/invite/${token}`;
}

export function songLinkPath(songId: string): string {
  return `/song/${songId}`;
}
