import { zipSync } from 'fflate';

export function buildKeepJson(fields = {}) {
  const defaults = {
    color: 'DEFAULT',
    isTrashed: false,
    isPinned: false,
    isArchived: false,
    title: 'Allotment',
  };
  return JSON.stringify(
    { ...defaults, userEditedTimestampUsec: Date.UTC(2022, 4, 6) * 1000, ...fields },
    null,
    1,
  );
}

function buildEnexNote({ title = 'Allotment', content = '', elements = '' } = {}) {
  return `<note>
    <title>${title}</title>
    <content><![CDATA[<?xml version="1.0" encoding="UTF-8"?>
      <!DOCTYPE en-note SYSTEM "http://xml.evernote.com/pub/enml2.dtd">
      <en-note>${content}</en-note>]]></content>
    ${elements}
  </note>`;
}

export function buildEnex(notes) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<en-export>\n${notes.map(buildEnexNote).join('\n')}\n</en-export>\n`;
}

export function buildEnexResource(bytes, mime, fileName = '') {
  const data = Buffer.from(bytes).toString('base64').replace(/.{76}/g, '$&\n');
  return `<resource><data encoding="base64">\n${data}\n</data><mime>${mime}</mime>
    <resource-attributes><file-name>${fileName}</file-name></resource-attributes></resource>`;
}

/** `contents` maps each path to its text or bytes. */
export function buildZip(contents, options = {}) {
  const entries = Object.entries(contents).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}
