/** Presses the Import screen's "Choose file" and picks a CSV file made of `lines`. */
export async function chooseCsvFile(page, name, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
