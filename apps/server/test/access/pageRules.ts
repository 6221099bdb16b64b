import { ANYONE, type Rule } from './rule.ts';

const PUBLIC_PATHS = [
  '/health',
  '/ready',
  '/openapi.json',
  '/.well-known/apple-app-site-association',
  '/.well-known/assetlinks.json',
  '/assets/player.js',
  '/assets/preview.png',
];

export const PAGE_RULES: Rule[] = [
  ...PUBLIC_PATHS.map((path): Rule => [`GET ${path}`, ANYONE, ({ caller }) => caller.get(path)]),
  ['GET /sign-in/:token', ANYONE, ({ caller }) => caller.get('/sign-in/token')],
  ['GET /invite/:token', ANYONE, ({ caller }) => caller.get('/invite/token')],
  ['GET /song/:id', ANYONE, ({ caller, songId }) => caller.get(`/song/${songId}`)],
];
