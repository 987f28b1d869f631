export async function downloadMatrixRelease(app, releaseGroup = 'SPARKS') {
  await app.pickFirstMatch('the matrix');
  await app.downloadResult(releaseGroup);
}

/** Toggles the best match for `query` in the open language sheet. */
export async function toggleSheetLanguage(app, query) {
  const sheet = app.page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(query);
  await sheet.getByRole('checkbox').first().click();
}

/** Replaces the default English selection on Results. */
export async function selectOnlyLanguage(app, query) {
  await app.pressButton('Choose languages');
  await toggleSheetLanguage(app, 'english');
  await toggleSheetLanguage(app, query);
  await app.pressButton('Close');
}
