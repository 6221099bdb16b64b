import { addTrack, beginSample, putChunk, uploadSample, WAV } from '../media.ts';
import { EDITOR, READERS, SIGNED_IN, type Rule, type Scene } from './rule.ts';

const NEW_SAMPLE = { name: 'Rim', category: 'percussion', sizeBytes: WAV.length };

async function sampleUrl({ editor }: Scene): Promise<string> {
  return `/samples/${(await uploadSample(editor)).id}`;
}

/** Each sample here is an upload of the editor's, and unshared unless the rule says otherwise. */
export const SAMPLE_RULES: Rule[] = [
  ['GET /kits', SIGNED_IN, ({ caller }) => caller.get('/kits')],
  ['GET /credits', SIGNED_IN, ({ caller }) => caller.get('/credits')],
  ['GET /samples', SIGNED_IN, ({ caller }) => caller.get('/samples?source=community')],
  ['POST /samples', SIGNED_IN, ({ caller }) => caller.post('/samples', NEW_SAMPLE)],
  ['GET /samples/:id', EDITOR, async (scene) => scene.caller.get(await sampleUrl(scene))],
  ['DELETE /samples/:id', EDITOR, async (scene) => scene.caller.delete(await sampleUrl(scene))],
  [
    'PATCH /samples/:id',
    EDITOR,
    async (scene) => scene.caller.patch(await sampleUrl(scene), { shared: true }),
  ],
  [
    'HEAD /samples/:id/content',
    EDITOR,
    async ({ caller, editor }) =>
      caller.request({ method: 'HEAD', url: (await beginSample(editor)).url }),
  ],
  [
    'PUT /samples/:id/content',
    EDITOR,
    async ({ caller, editor }) => putChunk(caller, (await beginSample(editor)).url, WAV),
  ],
  [
    'GET /media/* (a sample in no song)',
    EDITOR,
    async ({ caller, editor }) => caller.get(`/media/${(await uploadSample(editor)).storagePath}`),
  ],
  [
    'GET /media/* (a shared sample)',
    SIGNED_IN,
    async ({ caller, editor }) => {
      const { storagePath } = await uploadSample(editor, { shared: true });
      return caller.get(`/media/${storagePath}`);
    },
  ],
  [
    'GET /media/* (a sample in the song)',
    READERS,
    async ({ caller, editor, songId }) => {
      const { id, storagePath } = await uploadSample(editor);
      await addTrack(editor, songId, id);
      return caller.get(`/media/${storagePath}`);
    },
  ],
];
