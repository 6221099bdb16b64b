import { expect, type Page } from '@playwright/test';
import { createPerson, PASSWORD, type Person } from '@stepjam/mobile/test/person.ts';

import { test } from './fixtures.ts';

const AUDIBLE_PEAK = 0.05;
const SILENT_PEAK = 0.001;

function tap(phone: Page, name: string) {
  return phone.getByLabel(name, { exact: true }).tap();
}

function step(phone: Page, number: number) {
  return phone.getByRole('checkbox', { name: `Step ${number}`, exact: true });
}

async function signIn(phone: Page, { email }: Person) {
  await phone.getByLabel('E-mail', { exact: true }).fill(email);
  await phone.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tap(phone, 'Continue');
}

/** The preview stands in for the share sheet with a prompt that holds the link. */
async function shareLink(phone: Page) {
  const link = new Promise<string>((resolve) => {
    phone.once('dialog', (sheet) => void sheet.dismiss().then(() => resolve(sheet.defaultValue())));
  });
  await tap(phone, 'Song menu');
  await tap(phone, 'Share link');

  return link;
}

/** Meters whatever the app goes on to connect to the speaker: the peak of its last 0.7 seconds. */
async function listenTo(phone: Page) {
  const meters = await phone.evaluateHandle(() => {
    const analysers: AnalyserNode[] = [];

    window.AudioContext = class extends AudioContext {
      constructor(options?: AudioContextOptions) {
        super(options);
        const analyser = new AnalyserNode(this, { fftSize: 32_768 });
        analyser.connect(this.destination);
        Object.defineProperty(this, 'destination', { value: analyser });
        analysers.push(analyser);
      }
    };
    return analysers;
  });

  const readPeak = () =>
    meters.evaluate(([analyser]) => {
      const samples = new Float32Array(analyser?.fftSize ?? 0);
      analyser?.getFloatTimeDomainData(samples);
      return Math.max(0, ...samples);
    });

  return () => expect.poll(readPeak, { intervals: [200] });
}

test('two people make a beat together, and each sees and hears the other’s notes', async ({
  openPhone,
}) => {
  const a = await openPhone();
  const expectPeakOnA = await listenTo(a);

  await test.step('A creates a public song, draws a kick and plays it', async () => {
    await signIn(a, await createPerson('A'));
    await tap(a, 'Create your first song');
    await a.getByLabel('Title', { exact: true }).fill('Together');
    await tap(a, 'Public');
    await tap(a, 'Create song');
    await tap(a, 'Add the Boom Bap kit');
    for (const number of [1, 5, 9, 13]) await step(a, number).tap();
    await tap(a, 'Play');

    await expect(a.getByLabel('Stop')).toBeVisible();
    await expectPeakOnA().toBeGreaterThan(AUDIBLE_PEAK);
  });

  const b = await openPhone({ link: await shareLink(a) });
  const expectPeakOnB = await listenTo(b);

  await test.step('B signs in from the link, and each sees the other’s avatar', async () => {
    await signIn(b, await createPerson('B'));

    await expect(a.getByLabel('Go to B')).toBeVisible();
    await expect(b.getByLabel('Go to A')).toBeVisible();
  });

  await test.step('B sees and hears the kick', async () => {
    await tap(b, 'Play');

    await expect(step(b, 9)).toBeChecked();
    await expectPeakOnB().toBeGreaterThan(AUDIBLE_PEAK);
  });

  await test.step('A listens to the snare alone, which is still silent', async () => {
    await tap(a, 'Dusty Snare');
    await tap(a, 'Listen alone');

    await expectPeakOnA().toBeLessThan(SILENT_PEAK);
  });

  await test.step('B adds a snare, and A sees and hears it in the same loop', async () => {
    await tap(b, 'Dusty Snare');
    await step(b, 5).tap();

    await expect(step(a, 5)).toBeChecked();
    await expectPeakOnA().toBeGreaterThan(AUDIBLE_PEAK);
  });
});
