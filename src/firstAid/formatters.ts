const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Names the hemisphere in words, since a minus sign is easily lost over the phone. */
export function formatSpokenCoordinates(latitude: number, longitude: number): [string, string] {
  return [
    `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? 'South' : 'North'}`,
    `${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? 'West' : 'East'}`,
  ];
}

export function formatElapsedTime(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / MS_PER_MINUTE);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min ago`;
  }
  if (minutes < 2 * MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ${minutes % MINUTES_PER_HOUR} min ago`;
  }
  return `${Math.floor(minutes / MINUTES_PER_DAY)} days ago`;
}
