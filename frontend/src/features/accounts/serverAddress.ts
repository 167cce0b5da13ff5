const ON_LOCAL_NETWORK = /^(localhost|\d+(\.\d+){3}|[^/:]+\.local)(:\d+)?(\/|$)/i;

/** The API's address from what someone typed or pasted, such as the app's own link. */
export function serverAddress(typed: string): string {
  const address = typed.replace(/\s/g, '').replace(/(?<=[^/:])\/(app(\/.*)?)?$/, '');
  if (/^https?:\/\//i.test(address)) return address;
  return `${ON_LOCAL_NETWORK.test(address) ? 'http' : 'https'}://${address}`;
}
