export async function openImportExport(app) {
  await app.openTab('Settings');
  await app.pressButton('Import & export');
}

/** `contents` maps each file name to its text or bytes. */
export async function chooseImportFiles(app, contents) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose files');
  const files = Object.entries(contents).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(files);
}
