export const MAX_SAMPLES_PER_USER = 30;
export const MAX_SAMPLE_BYTES = 10 * 1024 * 1024;
export const MAX_SAMPLE_SECONDS = 30;
export const MAX_SAMPLE_CHANNELS = 2;
export const MAX_SAMPLE_NAME_LENGTH = 120;

export const SAMPLE_RATES_HZ: readonly number[] = [44_100, 48_000];
export const SAMPLE_BIT_DEPTHS: readonly number[] = [16, 24];
