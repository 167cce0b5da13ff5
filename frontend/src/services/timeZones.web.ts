export const timeZones = (): string[] => Intl.supportedValuesOf('timeZone');
