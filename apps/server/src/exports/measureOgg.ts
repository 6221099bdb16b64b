import { MAX_EXPORT_MINUTES } from '@stepjam/core/api/exports';

import { ApiError } from '../http/ApiError.ts';
import { oggPages, type OggPage } from './oggPages.ts';

/** The identification, comment and setup packets, with which every Vorbis stream begins. */
const VORBIS_HEADERS = ['\x01vorbis', '\x03vorbis', '\x05vorbis'];
const IDENTIFICATION_BYTES = 30;
const SAMPLE_RATE_OFFSET = 12;

/**
 * The length of an Ogg Vorbis file. It refuses anything but one whole stream, in which every page
 * is in its place and has the right checksum. The audio itself is not decoded.
 */
export async function measureOgg(file: AsyncIterable<Buffer>): Promise<{ durationMs: number }> {
  const firstPackets: Buffer[] = [];
  let lastPage: OggPage | undefined;

  for await (const page of oggPages(file)) {
    if (!page || !follows(page, lastPage)) {
      throw invalidOgg(
        lastPage ? 'This OGG is damaged.' : 'OGG only. This file is of another type.',
      );
    }

    if (firstPackets.length <= VORBIS_HEADERS.length) firstPackets.push(...page.packetStarts);
    lastPage = page;
  }
  if (!lastPage?.isLast) throw invalidOgg('This OGG is cut short.');

  const sampleRateHz = vorbisSampleRateHz(firstPackets);
  if (!sampleRateHz) throw invalidOgg('This OGG does not hold Vorbis audio.');

  const durationMs = Math.ceil((lastPage.granulePosition * 1000) / sampleRateHz);
  const hasAudio = firstPackets.length > VORBIS_HEADERS.length && durationMs > 0;
  if (!hasAudio) throw invalidOgg('This OGG is empty.');
  if (durationMs > MAX_EXPORT_MINUTES * 60_000) {
    throw invalidOgg(`This OGG is longer than ${MAX_EXPORT_MINUTES} minutes.`);
  }

  return { durationMs };
}

function follows(page: OggPage, previous: OggPage | undefined): boolean {
  if (!previous) return page.sequence === 0;
  return (
    !previous.isLast &&
    page.streamSerial === previous.streamSerial &&
    page.sequence === previous.sequence + 1
  );
}

function vorbisSampleRateHz(packets: Buffer[]): number | null {
  const [identification] = packets;
  const isVorbis = VORBIS_HEADERS.every((header, index) =>
    packets[index]?.toString('latin1').startsWith(header),
  );

  if (!isVorbis || identification?.length !== IDENTIFICATION_BYTES) return null;
  return identification.readUInt32LE(SAMPLE_RATE_OFFSET);
}

function invalidOgg(message: string): ApiError {
  return new ApiError(415, 'invalid_ogg', message);
}
