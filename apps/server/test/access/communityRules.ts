import { SIGNED_IN, type Rule } from './rule.ts';

export const COMMUNITY_RULES: Rule[] = [
  ['GET /community', SIGNED_IN, ({ caller }) => caller.get('/community')],
  [
    'POST /reports',
    SIGNED_IN,
    ({ caller, bystander }) =>
      caller.post('/reports', { kind: 'person', id: bystander.id, reason: 'spam' }),
  ],
  ['GET /blocks', SIGNED_IN, ({ caller }) => caller.get('/blocks')],
  [
    'PUT /blocks/:userId',
    SIGNED_IN,
    ({ caller, bystander }) => caller.put(`/blocks/${bystander.id}`),
  ],
  [
    'DELETE /blocks/:userId',
    SIGNED_IN,
    ({ caller, bystander }) => caller.delete(`/blocks/${bystander.id}`),
  ],
];
