import type { Language } from '@stepjam/core/api/auth';
import { APP_LINK_PREFIX } from '@stepjam/core/api/links';
import type { Thumbnail } from '@stepjam/core/api/songs';
import type { VNode } from 'preact';

import { groupCode } from '../mail/letter.ts';
import { Page } from '../pages/Page.tsx';
import type { PhoneAppSettings } from '../settings.ts';
import { Beat } from './Beat.tsx';
import { LINK_WORDING } from './wording.ts';

export interface Landing {
  /** Where in the app the link leads. */
  path: string;
  title: string;
  body: string;
  thumbnail?: Thumbnail;
  codeHint?: string;
  code?: string;
}

interface LandingPageProps {
  language: Language;
  landing: Landing;
  phoneApp: PhoneAppSettings;
}

/** What a link shows when the phone did not hand it straight to the app. */
export function LandingPage({ language, landing, phoneApp }: LandingPageProps): VNode {
  const { path, title, body, thumbnail, codeHint, code } = landing;
  const wording = LINK_WORDING[language];
  const head = (
    <>
      <meta name="robots" content="noindex" />
      <meta property="og:description" content={body} />
    </>
  );

  return (
    <Page language={language} title={title} head={head}>
      {thumbnail && <Beat thumbnail={thumbnail} />}
      <h1>{title}</h1>
      <p class="quiet">{body}</p>
      <a class="button main" href={APP_LINK_PREFIX + path.slice(1)}>
        {wording.open}
      </a>

      {code && (
        <div class="panel">
          <p class="quiet">{codeHint}</p>
          <p class="code">{groupCode(code)}</p>
        </div>
      )}

      <p class="quiet">{wording.noApp}</p>
      <div class="row">
        {phoneApp.appStoreUrl && (
          <a class="button" href={phoneApp.appStoreUrl}>
            App Store
          </a>
        )}
        {phoneApp.playStoreUrl && (
          <a class="button" href={phoneApp.playStoreUrl}>
            Google Play
          </a>
        )}
      </div>
    </Page>
  );
}
