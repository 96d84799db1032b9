function getSalutation(hour: number): string {
  if (hour < 5) {
    return 'Hello';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** `Evening, Sam`. Uses only the first word of displayName, so that it fits in the header. */
export function formatGreeting(displayName: string | null | undefined, now: Date): string {
  const [firstName] = (displayName ?? '').trim().split(/\s+/);
  return [getSalutation(now.getHours()), firstName].filter(Boolean).join(', ');
}
