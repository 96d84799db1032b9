function getSalutation(hour: number): string {
  if (hour < 5) {
    return 'Hello';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** `Evening, Sam`. A greeting that exceeds maxLength shortens to `Hi, Sam`, and then to `Evening`. */
export function formatGreeting(displayName: string | null | undefined, now: Date, maxLength: number): string {
  const salutation = getSalutation(now.getHours());
  const [firstName] = (displayName ?? '').trim().split(/\s+/);
  const candidates = firstName ? [`${salutation}, ${firstName}`, `Hi, ${firstName}`] : [];
  return candidates.find((greeting) => greeting.length <= maxLength) ?? salutation;
}
