import { startDemo } from '../backend/src/demo/startDemo.js';
import { advanceCall, readCall } from './support/calls.js';
import { button, expect, test } from './support/index.js';

test('one person can try a billed call with a sample expert', async ({ server, openAs }) => {
  const stopDemo = await startDemo({ url: server.url, count: 20, print: () => {} });
  try {
    const member = await server.member();
    const page = await openAs(member, { path: '/?available=now' });
    await expect(page.getByText(/\bSample\b/).first()).toBeVisible();
    await page
      .getByRole('button', { name: /^Call / })
      .first()
      .click();
    await page.getByRole('button', { name: /^Start call/ }).click();
    // The timer starts only once sound has arrived on both sides.
    await expect(page.getByRole('timer')).toBeVisible();

    const { call } = (await member.get('/calls/current')).body;
    await advanceCall(server, call, 70);
    await button(page, 'End').click();
    await expect(button(page, 'Send review')).toBeVisible();
    const { receipt } = await readCall(member, call);
    expect(receipt).toMatchObject({ billableMinutes: 1, freeMinutesUsed: 1, chargeCents: 0 });
  } finally {
    await stopDemo();
  }
});
