import { readFileSync } from 'node:fs';

import type { Language } from '@stepjam/core/api/auth';
import { MUSESCORE_CREDIT } from '@stepjam/core/api/library';
import { songLinkPath } from '@stepjam/core/api/links';
import type { VNode } from 'preact';

import { Page } from '../../pages/Page.tsx';
import { listeningUrl, publicAudioUrl } from '../publicUrls.ts';
import { Cover } from './Cover.tsx';
import type { Publication } from './findPublication.ts';
import { Player } from './Player.tsx';
import { byline, WORDING } from './wording.ts';

const STYLES = readFileSync(new URL('./listening.css', import.meta.url), 'utf8');

interface ListeningPageProps {
  language: Language;
  serverUrl: string;
  publication: Publication;
}

export function ListeningPage({ language, serverUrl, publication }: ListeningPageProps): VNode {
  const { id, title, publicSongId } = publication;
  const words = WORDING[language];
  const makers = byline(publication.makerNames, language);
  const audioUrl = publicAudioUrl(serverUrl, id);

  const head = (
    <>
      <meta name="description" content={makers} />
      <meta property="og:type" content="music.song" />
      <meta property="og:description" content={makers} />
      <meta property="og:url" content={listeningUrl(serverUrl, id)} />
      <meta property="og:image" content={`${serverUrl}/assets/preview.png`} />
      <meta property="og:audio" content={audioUrl} />
      <meta property="og:audio:type" content="audio/ogg" />
      <meta name="twitter:card" content="summary_large_image" />
      <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      <script type="module" src={`${serverUrl}/assets/player.js`} />
    </>
  );

  return (
    <Page language={language} title={title} head={head}>
      <Cover id={id} />
      <hgroup>
        <h1 dir="auto">{title}</h1>
        <p class="quiet">{makers}</p>
      </hgroup>

      <Player language={language} audioUrl={audioUrl} durationMs={publication.durationMs} />

      <div class="row">
        <a class="button" href={audioUrl} download={`${title}.ogg`}>
          {words.download}
        </a>
        {publicSongId && (
          <a class="button" href={serverUrl + songLinkPath(publicSongId)}>
            {words.openInApp}
          </a>
        )}
      </div>

      {publication.creditsMusescore && (
        <small class="quiet">{`${words.sounds} ${MUSESCORE_CREDIT}`}</small>
      )}
    </Page>
  );
}

export function GonePage({ language }: { language: Language }): VNode {
  const words = WORDING[language];

  return (
    <Page language={language} title={words.goneTitle}>
      <h1>{words.goneTitle}</h1>
      <p class="quiet">{words.gone}</p>
    </Page>
  );
}
