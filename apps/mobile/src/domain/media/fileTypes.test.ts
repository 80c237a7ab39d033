import { getFileType } from './fileTypes';

test.each([
  ['IMG_1.HEIC', null, 'image', 'image/heic'],
  ['scan', 'IMAGE/JPEG', 'image', 'image/jpeg'],
  ['shared.png', 'image/*', 'image', 'image/png'],
  ['clip.mov', 'application/octet-stream', 'video', 'video/quicktime'],
  ['clip.mp4', null, 'video', 'video/mp4'],
  ['memo.m4a', '', 'audio', 'audio/mp4'],
  ['logo.svg', null, 'file', 'image/svg+xml'],
  ['png', null, 'file', 'application/octet-stream'],
])('classifies %s with the reported type %p as %s', (fileName, reportedMime, kind, mime) => {
  expect(getFileType(fileName, reportedMime)).toEqual({ kind, mime });
});
