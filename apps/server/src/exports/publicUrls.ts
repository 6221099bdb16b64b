export function listeningUrl(serverUrl: string, publicationId: string): string {
  return `${serverUrl}/listen/${publicationId}`;
}

export function publicAudioUrl(serverUrl: string, publicationId: string): string {
  return `${listeningUrl(serverUrl, publicationId)}/audio.ogg`;
}
