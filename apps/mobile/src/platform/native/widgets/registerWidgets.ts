import type { AppEnvironment } from '../../../AppProviders';

export function registerWidgets(_environment: AppEnvironment): void {}
