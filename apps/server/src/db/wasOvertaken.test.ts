import { expect, test, vi } from 'vitest';

import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer({ LOG_LEVEL: 'silent' });

test('a request whose account is deleted just after its token was checked is told to try again', async () => {
  const creator = await server.signUp('creator');
  const { sessions } = server.dependencies;
  const caller = await sessions.findCaller(creator.token);
  await creator.delete('/me');
  vi.spyOn(sessions, 'findCaller').mockResolvedValueOnce(caller);

  const reply = await creator.post('/songs', { title: 'Test' });

  expect(reply.json()).toMatchObject({ code: 'unavailable' });
});
