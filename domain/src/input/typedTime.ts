const TIME = /^(\d{1,2})(?:[:h.,]?(\d\d)|h)?(am|pm)?$/;

/** Reads a time of day as people type it ("9", "0930", "9h30", "9.30", "2:15 pm") and gives it as `HH:mm`. */
export function readTypedTime(typed: string): string | null {
  const [, hour, minutes = '00', half] = TIME.exec(typed.normalize('NFKC').replace(/\s/g, '').toLowerCase()) ?? [];
  if (hour === undefined || (half && Number(hour) > 12)) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  return hours < 24 && Number(minutes) < 60 ? `${String(hours).padStart(2, '0')}:${minutes}` : null;
}
