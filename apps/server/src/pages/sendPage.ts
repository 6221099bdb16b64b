import { LANGUAGES, type Language } from '@stepjam/core/api/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

/** Preact escapes all text and attributes, so what people wrote stays text. */
export function sendPage(reply: FastifyReply, page: VNode): FastifyReply {
  reply.helmet();

  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${renderToString(page)}`);
}

/** The first of our languages that the browser lists. */
export function languageOf(request: Pick<FastifyRequest, 'headers'>): Language {
  const tags = request.headers['accept-language']?.toLowerCase().split(',') ?? [];
  const spoken = tags.flatMap((tag) => LANGUAGES.filter((ours) => tag.trim().startsWith(ours)));
  return spoken[0] ?? 'en';
}
