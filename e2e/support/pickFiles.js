/** Runs `openPicker`, then answers the file chooser with `{ name, contentType, content }` files. */
export async function pickFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(
    files.map(({ name, contentType, content }) => ({
      name,
      mimeType: contentType,
      buffer: content,
    })),
  );
}

/** Presses the last "Choose a file", which is the sheet's when one is open. */
export function openFilePicker(app) {
  return app.getControl('button', app.t('uploads.sources.files')).last().click();
}
