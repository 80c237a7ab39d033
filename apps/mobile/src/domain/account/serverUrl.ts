const DEVELOPMENT_SERVER_PORT = 8080;

/** Returns the base URL without a trailing slash, or null if `input` is no HTTP(S) address. */
export function parseServerUrl(input: string): string | null {
  const address = input.trim();
  if (/\s/.test(address)) return null;
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    const isSupported = ['http:', 'https:'].includes(url.protocol) && url.username === '';
    return isSupported ? url.origin + url.pathname.replace(/\/+$/, '') : null;
  } catch {
    return null;
  }
}

/** `bundlerHost` is the host and port that serve the JavaScript bundle. */
export function getDevelopmentServerUrl(bundlerHost: string): string {
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

export function isEncryptedUrl(serverUrl: string): boolean {
  return serverUrl.startsWith('https://');
}

/** Omits "https://" but keeps "http://", so that an unencrypted address stands out. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
