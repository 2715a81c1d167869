function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "4:05", or "1:04:05" from one hour on. */
export function formatPlaybackTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(Math.floor(totalSeconds % 60));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
