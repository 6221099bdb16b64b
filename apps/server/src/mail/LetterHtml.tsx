import type { VNode } from 'preact';

import { groupCode, type Letter } from './letter.ts';

// Mail programs drop style sheets, so each element carries its own styles.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#0e0f13;font:16px/1.45 system-ui,Arial,sans-serif',
  card: 'max-width:420px;margin:auto;padding:24px;border-radius:20px;background:#191b22;color:#f4f5f7;word-break:break-word',
  brand: 'margin:0;color:#c6f432;font-weight:700',
  heading: 'margin:16px 0 8px;font-size:24px;line-height:1.25',
  button:
    'display:block;margin:24px 0;padding:15px;border-radius:14px;background:#c6f432;color:#0e0f13;font-weight:700;text-align:center;text-decoration:none',
  quiet: 'margin:0;color:#9aa0b2;font-size:14px',
  code: 'margin:4px 0 24px;font:700 22px ui-monospace,Menlo,Consolas,monospace',
};

export function LetterHtml({ letter }: { letter: Letter }): VNode {
  return (
    <html lang={letter.language}>
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
      </head>
      <body style={STYLES.body}>
        <div style={STYLES.card}>
          <p style={STYLES.brand}>Stepjam</p>
          <h1 style={STYLES.heading}>{letter.subject}</h1>
          <p>{letter.body}</p>
          <a style={STYLES.button} href={letter.url}>
            {letter.action}
          </a>
          {letter.code && (
            <>
              <p style={STYLES.quiet}>{letter.codeHint}</p>
              <p style={STYLES.code}>{groupCode(letter.code)}</p>
            </>
          )}
          <p style={STYLES.quiet}>{letter.footnote}</p>
        </div>
      </body>
    </html>
  );
}
