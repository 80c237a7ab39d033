import type { CoreServices } from '../coreServices';

export interface AccountService {
  isSignedIn(): boolean;
}

export async function createAccountService(_dependencies: CoreServices): Promise<AccountService> {
  return { isSignedIn: () => false };
}
