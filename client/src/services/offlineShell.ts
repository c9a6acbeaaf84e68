/** A phone has the app's code installed. The browser build has to store it: see the twin of this file. */
export function keepAppOffline(): void {}
