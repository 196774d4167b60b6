const DAY_MS = 24 * 60 * 60 * 1000;

export function getPastTimestamp(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}
