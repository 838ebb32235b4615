const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  bodyBytes: MB,
  programmeBytes: 8 * MB,
  frameBytes: 64 * KB,
  imageBytes: 25 * MB,
  imagePixels: 110_000_000,
  videoBytes: 200 * MB,
  workouts: 400,
  items: 40,
  steps: 60_000,
  weeks: 52,
  sets: 20,
  importRows: 2000,
  importCells: 400_000,
  importBytes: 5 * MB,
};

export const sizeText = (bytes) =>
  bytes >= MB ? `${Math.round(bytes / MB)} MB` : `${Math.round(bytes / KB)} KB`;
