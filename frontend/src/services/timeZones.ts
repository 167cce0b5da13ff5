/** The zones that the FormatJS polyfill carries. Hermes cannot list its own. */
export const timeZones = (): string[] => Object.keys((Intl.DateTimeFormat as { tzData?: object }).tzData ?? {});
