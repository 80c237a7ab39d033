// Metro cannot bundle sqlite-wasm, so the preview serves it, and its font, as static files.
import { cpSync } from 'node:fs';

const sqliteUrl = import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
const assetUrls = {
  'sqlite3.wasm': new URL(sqliteUrl),
  'sqlite3.mjs': new URL('sqlite3.mjs', sqliteUrl),
  'inter.woff2': new URL(
    import.meta.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  ),
};

for (const [fileName, sourceUrl] of Object.entries(assetUrls)) {
  cpSync(sourceUrl, new URL(`public/vendor/${fileName}`, import.meta.url));
}
