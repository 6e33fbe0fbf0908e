import assert from 'node:assert/strict';
import { it } from 'node:test';
import { makeReviewer } from '../__tests__/support/accounts.js';
import { startTestServer } from '../__tests__/support/index.js';
import { MISSING, prepareReporter } from '../__tests__/support/reports.js';
import { expectAccessible, needsBrowser, openApp } from './support/index.js';
import { signInToReview } from './support/review.js';

const MARKUP = '<img src=x onerror="document.title=1"><b>Sold</b>';

it(
  'the reviewer page works through a queue',
  { skip: needsBrowser },
  async t => {
    const server = await startTestServer(t);
    const { places, reporter, report, mine } = await prepareReporter(server, 2);
    await report({ text: MARKUP, evidenceUrl: 'https://news.example/?a="b"' });
    await report({ placeId: places[1].id, issueType: 'closed' });
    await report(MISSING);
    const reviewer = await makeReviewer(server);
    const page = await openApp(
      t,
      { url: `${server.url}/admin` },
      { width: 1200 },
    );
    const card = title => page.getByRole('article').filter({ hasText: title });
    const press = (title, name) =>
      card(title).getByRole('button', { name }).click();

    await signInToReview(page, reporter);
    await page.getByText('This page is for reviewers only.').waitFor();
    await signInToReview(page, reviewer);
    await page.getByText('Pending reports: 3.').waitFor();
    assert.equal(
      await card('Wrong own').locator('blockquote').innerText(),
      MARKUP,
    );
    await card('Wrong own').getByText('Open map data').waitFor();
    await expectAccessible(page);

    await card('Missing place').getByLabel('Name').fill(MARKUP);
    await press('Missing place', 'Approve');
    await page.getByText('A new place needs a name and a category.').waitFor();
    await card('Missing place').getByLabel('Category').selectOption('bike');

    // The edits above outlive both another decision and the end of the session.
    await press('Wrong own', 'Reject');
    await page.getByText('Pending reports: 2.').waitFor();
    await server.db
      .deleteFrom('sessions')
      .where('user_id', '=', reviewer.user.id)
      .execute();
    await press('Missing place', 'Approve');
    await signInToReview(page, reviewer);
    await press('Missing place', 'Approve');
    await page.getByText(`The report on ${MARKUP} was approved.`).waitFor();
    await press('Closed: Wren', 'Approve');
    await page.getByText('No reports are waiting.').waitFor();

    const statuses = (await mine()).map(({ status }) => status);
    assert.deepEqual(statuses, ['approved', 'approved', 'rejected']);
    const { body } = await server.request('GET', '/places?bbox=-99,39,-98,40');
    assert.deepEqual(body.places.map(({ name }) => name).sort(), [
      MARKUP,
      places[0].name,
    ]);
  },
);
