import { readFileSync } from 'node:fs';

import type { Language } from '@stepjam/core/api/auth';
import type { ComponentChildren, VNode } from 'preact';

// Inlined, so that a page is one request.
const STYLES = readFileSync(new URL('./page.css', import.meta.url), 'utf8');
const LOGO = readFileSync(new URL('./logo.svg', import.meta.url), 'utf8');

interface PageProps {
  language: Language;
  title: string;
  /** More tags for the head, such as a preview's or a page's own styles. */
  head?: ComponentChildren;
  children: ComponentChildren;
}

/** The frame of every web page, in the app's colours. */
export function Page({ language, title, head, children }: PageProps): VNode {
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0e0f13" />
        <title>{`${title} · Stepjam`}</title>
        <meta property="og:site_name" content="Stepjam" />
        <meta property="og:title" content={title} />
        <link rel="icon" href={`data:image/svg+xml;base64,${btoa(LOGO)}`} />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
        {head}
      </head>
      <body>
        <header>
          <span class="logo" aria-hidden="true" dangerouslySetInnerHTML={{ __html: LOGO }} />
          Stepjam
        </header>
        <main>{children}</main>
      </body>
    </html>
  );
}
