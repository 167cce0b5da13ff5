/** Makes the app itself start with no network. On a phone it is installed, so there is nothing to do. */
export function keepPage(): void {}
