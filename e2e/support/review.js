/** The reviewer page, in a desktop tab beside the app's. */
export async function openReviewPage(appPage, server) {
  const page = await appPage.context().newPage();
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto(`${server.url}/admin`);
  return page;
}

export async function signInToReview(page, { email, password }) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Password').press('Enter');
}
