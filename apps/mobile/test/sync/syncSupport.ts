import { once } from 'node:events';

import { getContentText } from '../../src/domain/note/note';
import { createDocumentFromText } from '../../src/domain/richText/richText';
import { createNetworkError } from '../fakes/sync/createSyncFakes';
import { createSignedInDevices, syncDevices } from '../support/signedInDevices';
import { getAllNotes } from '../support/storedData';
import { waitUntil } from '../support/waitUntil';

export const PUSH_PATH = '/sync/push';
export const PULL_PATH = '/sync/pull';

/** Returns signed-in devices that all hold one note with `fields`. */
export async function createSharedNote(server, fields = {}, deviceCount = 2) {
  const devices = await createSignedInDevices(server, deviceCount);
  const note = await devices[0].addNote({ title: 'Plan', ...fields });
  await syncDevices(...devices);
  return { devices, noteId: note.id };
}

export function setText(device, noteId, text) {
  return setFields(device, noteId, { body: createDocumentFromText(text) });
}

export function setFields(device, noteId, fields) {
  return device.notes.editNote(noteId, (note) => ({ ...note, ...fields }));
}

export async function getText(device, noteId) {
  return getContentText(await device.notes.getNote(noteId));
}

/** Returns "title: text" for every note, sorted. */
export async function describeNotes(device) {
  return (await getAllNotes(device)).map((note) => `${note.title}: ${getContentText(note)}`).sort();
}

export function addNumberedNotes(device, noteCount, fields = {}) {
  return device.addNotes(
    Array.from({ length: noteCount }, (_, index) => ({ title: `Note ${index}`, ...fields })),
  );
}

export function getSession(device) {
  return device.account.store.getState().session;
}

export function getSyncState(device) {
  return device.sync.store.getState();
}

export function waitForSyncState(device, expectedState) {
  return waitUntil(() => expect(getSyncState(device)).toMatchObject(expectedState));
}

export function countRequests(device, path) {
  return device.adapters.sync.requestPaths.filter((requestPath) => requestPath === path).length;
}

/**
 * Passes requests for `path` to `intercept(config, forward, requestIndex)`, and returns the function
 * that stops doing so.
 */
export function interceptRequests(device, path, intercept) {
  const { sync } = device.adapters;
  const previousInterceptor = sync.interceptRequest;
  let requestCount = 0;
  sync.interceptRequest = async (config, forward) =>
    config.url === path
      ? intercept(config, forward, requestCount++)
      : previousInterceptor(config, forward);
  return () => {
    sync.interceptRequest = previousInterceptor;
  };
}

export function interceptNextRequest(device, path, intercept) {
  interceptRequests(device, path, (config, forward, requestIndex) =>
    requestIndex === 0 ? intercept(config, forward) : forward(config),
  );
}

export function dropRequest() {
  throw createNetworkError();
}

export async function dropResponse(config, forward) {
  await forward(config);
  throw createNetworkError();
}

export function respondWith(status, data) {
  return (config) => ({ status, data, headers: {}, config });
}

/** Returns an array that receives the operations of each later push. */
export function recordPushes(device) {
  const pushes = [];
  const { sync } = device.adapters;
  const previousInterceptor = sync.interceptRequest;
  interceptRequests(device, PUSH_PATH, (config, forward) => {
    pushes.push(JSON.parse(config.data).operations);
    return previousInterceptor(config, forward);
  });
  return pushes;
}

/** Fakes `setTimeout` and `Date`. Sockets keep working, because Node uses its internal timers. */
export function installFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
}

/** Starts the services, and resolves once the live connection is ready and sync is idle. */
export async function startLiveDevice(device) {
  device.start();
  await once(device.adapters.sync.webSockets.at(-1), 'message');
  await syncDevices(device);
}

/** The server refuses a malformed token with the same 401 as an expired one. */
export function expireAccessToken({ account }) {
  account.store.setState(({ session }) => ({ session: { ...session, accessToken: 'expired' } }));
}
