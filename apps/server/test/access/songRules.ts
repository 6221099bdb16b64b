import { updateSong } from '@stepjam/core/song';
import { WebSocket } from 'ws';

import { CREATOR, EDITOR, READERS, SIGNED_IN, WRITERS, type Rule, type Scene } from './rule.ts';

function upgrade({ server, caller, songId }: Scene): Promise<{ statusCode: number }> {
  const headers = { authorization: `Bearer ${caller.token}` };
  const socket = new WebSocket(`${server.url}/ws/songs/${songId}`, { headers });

  return new Promise<{ statusCode: number }>((resolve, reject) => {
    socket.on('open', () => resolve({ statusCode: 101 }));
    socket.on('unexpected-response', (_request, { statusCode = 500 }) => resolve({ statusCode }));
    socket.on('error', reject);
  }).finally(() => socket.terminate());
}

export const SONG_RULES: Rule[] = [
  ['GET /songs', SIGNED_IN, ({ caller }) => caller.get('/songs')],
  ['POST /songs', SIGNED_IN, ({ caller }) => caller.post('/songs', { title: 'Sketch' })],
  ['GET /songs/:id', READERS, ({ caller, songId }) => caller.get(`/songs/${songId}`)],
  ['DELETE /songs/:id', CREATOR, ({ caller, songId }) => caller.delete(`/songs/${songId}`)],
  ['GET /ws/songs/:id', READERS, upgrade],
  [
    'PUT /songs/:id/seen',
    READERS,
    ({ caller, songId }) => caller.put(`/songs/${songId}/seen`, { version: 1 }),
  ],
  [
    'GET /songs/:id/edits',
    READERS,
    ({ caller, songId }) => caller.get(`/songs/${songId}/edits?since=0`),
  ],
  [
    'POST /songs/:id/edits',
    WRITERS,
    ({ caller, songId }) => {
      const edits = [{ seq: 1, changes: [updateSong(songId, { bpm: 90 })] }];
      return caller.post(`/songs/${songId}/edits`, { clientId: 'phone', edits });
    },
  ],
  [
    'PUT /songs/:id/fields (tempo)',
    WRITERS,
    ({ caller, songId }) => caller.put(`/songs/${songId}/fields`, { bpm: 90 }),
  ],
  [
    'PUT /songs/:id/fields (going public)',
    CREATOR,
    ({ caller, songId }) => caller.put(`/songs/${songId}/fields`, { visibility: 'public' }),
  ],
  [
    'PUT /songs/:id/fields (going private)',
    CREATOR,
    ({ caller, songId }) => caller.put(`/songs/${songId}/fields`, { visibility: 'private' }),
  ],
  [
    'PATCH /notes',
    WRITERS,
    ({ caller, songId, samplerId }) =>
      caller.patch('/notes', { songId, samplerId, pattern: 1, step: 0, pitch: 60, op: 'create' }),
  ],
  [
    'DELETE /samplers/:id',
    WRITERS,
    ({ caller, samplerId }) => caller.delete(`/samplers/${samplerId}`),
  ],
  [
    'GET /songs/:id/participants',
    READERS,
    ({ caller, songId }) => caller.get(`/songs/${songId}/participants`),
  ],
  [
    'DELETE /songs/:id/participants/:userId (removing)',
    CREATOR,
    ({ caller, songId, bystander }) =>
      caller.delete(`/songs/${songId}/participants/${bystander.id}`),
  ],
  [
    'DELETE /songs/:id/participants/:userId (leaving)',
    EDITOR,
    ({ caller, songId }) => caller.delete(`/songs/${songId}/participants/${caller.id}`),
  ],
];
