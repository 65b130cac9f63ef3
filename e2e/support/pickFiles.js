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
