import { beginExport, OGG, publishExport, putChunk, uploadExport } from '../media.ts';
import { ANYONE, CREATOR, EDITOR, PARTICIPANTS, READERS, type Rule, type Scene } from './rule.ts';

async function exportUrl({ editor, songId }: Scene): Promise<string> {
  return `/exports/${(await beginExport(editor, songId)).id}`;
}

async function listeningUrl({ creator, songId }: Scene): Promise<string> {
  return String((await publishExport(creator, songId)).publicUrl);
}

/** Each export here is the editor's, unless the rule says otherwise. */
export const EXPORT_RULES: Rule[] = [
  [
    'POST /songs/:id/exports',
    PARTICIPANTS,
    async ({ caller, editor, songId }) => {
      // An earlier export leaves the song arranged.
      await beginExport(editor, songId);
      return caller.post(`/songs/${songId}/exports`, {});
    },
  ],
  [
    'GET /songs/:id/exports',
    READERS,
    ({ caller, songId }) => caller.get(`/songs/${songId}/exports`),
  ],
  ['GET /exports/:id', PARTICIPANTS, async (scene) => scene.caller.get(await exportUrl(scene))],
  [
    'PATCH /exports/:id',
    EDITOR,
    async (scene) => scene.caller.patch(await exportUrl(scene), { status: 'failed' }),
  ],
  [
    'DELETE /exports/:id',
    PARTICIPANTS,
    async (scene) => scene.caller.delete(await exportUrl(scene)),
  ],
  [
    "DELETE /exports/:id (the creator's)",
    CREATOR,
    async ({ caller, creator, songId }) =>
      caller.delete(`/exports/${(await beginExport(creator, songId)).id}`),
  ],
  [
    'HEAD /exports/:id/content',
    EDITOR,
    async ({ caller, editor, songId }) =>
      caller.request({ method: 'HEAD', url: (await beginExport(editor, songId)).url }),
  ],
  [
    'PUT /exports/:id/content',
    EDITOR,
    async ({ caller, editor, songId }) =>
      putChunk(caller, (await beginExport(editor, songId)).url, OGG),
  ],
  [
    'PUT /exports/:id/publication',
    CREATOR,
    async ({ caller, editor, songId }) => {
      const { id } = await uploadExport(editor, songId);
      return caller.put(`/exports/${id}/publication`, { published: true });
    },
  ],
  [
    'GET /media/* (an export)',
    PARTICIPANTS,
    async ({ caller, editor, songId }) =>
      caller.get(`/media/${(await uploadExport(editor, songId)).audioPath}`),
  ],
  ['GET /listen/:id', ANYONE, async (scene) => scene.caller.get(await listeningUrl(scene))],
  [
    'GET /listen/:id/audio.ogg',
    ANYONE,
    async (scene) => scene.caller.get(`${await listeningUrl(scene)}/audio.ogg`),
  ],
];
