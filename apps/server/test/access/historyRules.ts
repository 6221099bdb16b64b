import { savedVersionSchema } from '@stepjam/core/api/history';

import { CREATOR, EDITOR, READERS, WRITERS, type Rule, type Scene } from './rule.ts';

/** The id of a version that the editor named. */
async function versionOf({ editor, songId }: Scene): Promise<string> {
  const reply = await editor.post(`/songs/${songId}/versions`, { name: 'First take' });
  return savedVersionSchema.parse(reply.json()).id;
}

async function versionUrl(scene: Scene): Promise<string> {
  return `/songs/${scene.songId}/versions/${await versionOf(scene)}`;
}

async function restore(scene: Scene, part: object): Promise<{ statusCode: number }> {
  const versionId = await versionOf(scene);
  return scene.caller.post(`/songs/${scene.songId}/restore`, { versionId, ...part });
}

export const HISTORY_RULES: Rule[] = [
  [
    'GET /songs/:id/activity',
    READERS,
    ({ caller, songId }) => caller.get(`/songs/${songId}/activity`),
  ],
  [
    'GET /songs/:id/versions',
    READERS,
    ({ caller, songId }) => caller.get(`/songs/${songId}/versions`),
  ],
  [
    'POST /songs/:id/versions',
    WRITERS,
    ({ caller, songId }) => caller.post(`/songs/${songId}/versions`, { name: 'First take' }),
  ],
  [
    'GET /songs/:id/versions/:versionId',
    READERS,
    async (scene) => scene.caller.get(await versionUrl(scene)),
  ],
  [
    'DELETE /songs/:id/versions/:versionId (named by the editor)',
    EDITOR,
    async (scene) => scene.caller.delete(await versionUrl(scene)),
  ],
  ['POST /songs/:id/restore (whole)', CREATOR, (scene) => restore(scene, {})],
  ['POST /songs/:id/restore (one pattern)', WRITERS, (scene) => restore(scene, { pattern: 1 })],
  [
    'POST /songs/:id/revert',
    WRITERS,
    ({ caller, songId }) => caller.post(`/songs/${songId}/revert`, { version: 1 }),
  ],
  [
    'POST /songs/:id/remix',
    READERS,
    ({ caller, songId }) => caller.post(`/songs/${songId}/remix`, {}),
  ],
];
