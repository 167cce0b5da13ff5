/** A build can name its server. Without one, Sign in asks for the address. */
export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
