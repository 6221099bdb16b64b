import type { UploadFailure } from '../../api/upload.ts';
import type { RenderFailure } from '../../audio/render/renderSong.ts';

type EncodingCode = 'encoder_died' | 'no_webassembly' | 'storage_full';

/** Thrown from within a render, which is the one way to stop it with a reason. */
export class EncodingError extends Error {
  readonly code: EncodingCode;

  constructor(code: EncodingCode, cause?: unknown) {
    super(`The export failed: ${code}`, { cause });
    this.code = code;
  }
}

export type ExportFailure = RenderFailure | EncodingError | UploadFailure;

export function toExportFailure(cause: unknown): ExportFailure {
  return cause instanceof EncodingError ? cause : { code: 'render_failed', cause };
}

/** Uploading the same file again would be of no use. */
export function isFileLost({ code }: ExportFailure): boolean {
  return code === 'unreadable_file' || code === 'invalid_ogg';
}

export function awaitsNetwork({ code }: ExportFailure): boolean {
  return code === 'unreachable' || code === 'timeout';
}
