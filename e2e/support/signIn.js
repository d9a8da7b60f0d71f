export async function submitCredentials(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** `fault` is `wrongKey`, `cancelled` or `none`. It applies to the next passkey prompt. */
export async function setPasskeyFault(page, fault) {
  await page.evaluate((value) => localStorage.setItem('leadlight.dev.passkey', value), fault);
}
