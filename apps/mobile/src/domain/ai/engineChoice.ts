import type { AiResult } from '../note/noteSnapshot';

export type EngineKind = AiResult['engine'];

export interface CloudConditions {
  isCloudAllowed: boolean;
  isSignedIn: boolean;
  isPrivate: boolean;
}

export interface EngineConditions extends CloudConditions {
  /** The engine that the badge shows. */
  requestedEngine: EngineKind;
  hasDeviceModel: boolean;
  isOnline: boolean;
}

type CloudRestriction = 'privateNote' | 'cloudNotAllowed' | 'signedOut';

/** The engine to run, or the reason why none can. */
export type EngineChoice = EngineKind | CloudRestriction | 'offerCloud' | 'offline';

/** Cloud runs only if it was requested: a missing device model leads to an offer, never to an upload. */
export function chooseEngine(conditions: EngineConditions): EngineChoice {
  const restriction = getCloudRestriction(conditions);
  if (conditions.requestedEngine === 'cloud' && restriction === null) {
    return conditions.isOnline ? 'cloud' : 'offline';
  }
  return conditions.hasDeviceModel ? 'device' : (restriction ?? 'offerCloud');
}

export function getCloudRestriction(conditions: CloudConditions): CloudRestriction | null {
  if (conditions.isPrivate) return 'privateNote';
  if (!conditions.isCloudAllowed) return 'cloudNotAllowed';
  return conditions.isSignedIn ? null : 'signedOut';
}
