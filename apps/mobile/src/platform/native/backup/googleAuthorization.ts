import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Unlike `appDataFolder`, files of this scope survive when the user disconnects the app. */
const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

/** Runs Google's consent flow with PKCE. Resolves to null if the user grants no Drive access. */
export async function requestGoogleRefreshToken(
  clientId: string,
  applicationId: string,
): Promise<string | null> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: [DRIVE_FILE_SCOPE],
    prompt: [Prompt.SelectAccount, Prompt.Consent],
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new Error(`Google authorization failed with "${result.error?.code}"`);
  }
  if (result.type !== 'success' || !result.params.code) return null;

  const { refreshToken, scope } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  return refreshToken && scope?.includes(DRIVE_FILE_SCOPE) ? refreshToken : null;
}
