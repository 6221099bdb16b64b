import type { Credit } from '@stepjam/core/api/library';

import { ALL_RECIPES } from './recipes/allRecipes.ts';

const SONIC_PI_NOTICE = `Recorded by contributors to freesound.org and by The Black Dog, and gathered for Sonic Pi by Sam Aaron. Dedicated to the public domain under Creative Commons Zero.`;

/** The MIT licence requires this notice to go wherever the sounds do. */
const MUSESCORE_NOTICE = `Adaptation for MuseScore_General Copyright © 2018-2021 S. Christian Collins
Debian packaging, Metronome/documentation © 2018-2021 mirabilos
Fluid (R3) Mono version Copyright © 2014-2017 Michael Cowgill
Fluid (R3) GM SoundFont Copyright © 2000-2002, 2008 Frank Wen
Inclusion into Debian derivatives © 2008 Toby Smithe
Temple Blocks instrument Copyright © 2002 Ethan Winer
Drumline Cymbals Copyright © 2016 Michael Schorsch
MuseScore Drumline samples (CC0) by S. Christian Collins & Amir Oosman
Splendid Grand piano from AKAI S5000 (Public Domain)

Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`;

const SOURCES: Omit<Credit, 'soundCount'>[] = [
  { origin: 'stepjam', name: 'Stepjam', licence: null, notice: null },
  {
    origin: 'sonic-pi',
    name: 'Sonic Pi',
    licence: 'CC0-1.0',
    notice: SONIC_PI_NOTICE,
  },
  {
    origin: 'musescore',
    name: 'MuseScore General',
    licence: 'MIT',
    notice: MUSESCORE_NOTICE,
  },
];

export const CREDITS: Credit[] = SOURCES.map((credit) => ({
  ...credit,
  soundCount: ALL_RECIPES.filter(({ source }) => source.origin === credit.origin).length,
}));
