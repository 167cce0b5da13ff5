import { Caller } from '../backend/testing/client';
import { PASSWORD, ago, expect, newEmail, test } from './support';

test('check 10: a feeder has no Users screen, in the menu or by link', async ({ app, farm, page }) => {
  const feeder = await farm.join('feeder');
  for (const path of ['users', 'invite-form']) {
    await app.open(feeder, path);
    await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
    await expect(page.getByText(/^(Users|Members|Invite someone)$/)).toHaveCount(0);
  }
  await app.tab('More');
  await expect(app.button('Change password')).toBeVisible();
  await expect(app.button('Users')).toHaveCount(0);
});

test('an Admin invites someone, changes their profile and deactivates them, but stays the last Admin', async ({
  app,
  farm,
  page,
}) => {
  const email = newEmail();
  const inDialog = (name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  // Where the browser has a share sheet, a test cannot see into it.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await app.open(farm, 'users');
  await app.tap('Invite someone');
  await app.fill({ 'E-mail address': email });
  await app.choose(/^Technician/);
  await app.isAccessible();
  await app.save('Create invite');
  await app.tap('Share invite');
  await app.sees('The invite is copied');
  const [, code] = /Invite code: (\S+)/.exec(await page.evaluate(() => navigator.clipboard.readText()))!;
  // As on a page served over plain HTTP.
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'clipboard'));
  await app.tap('Share invite');
  await app.sees('Select the text and copy it.');
  await app.tap('Done');
  await app.sees(/^Technician · expires/);
  await app.isAccessible();

  const session = await farm.post('/auth/invite/accept', { code, email, password: PASSWORD });
  const member = new Caller(farm.urls, session);
  await app.tap(`${email}, Technician`);
  await app.choose(/^Feeder/);
  await app.save();
  await app.tap(`${email}, Feeder`);
  await app.tap('Deactivate');
  await app.sees('Deactivate this member?');
  await inDialog('Deactivate').click();
  await app.sees(/^Deactivated$/);
  expect((await member.post('/auth/refresh')).memberships).toEqual([]);

  await app.tap(/Admin · you$/);
  await app.choose(/^Feeder/);
  await app.tap('Save');
  await inDialog('Step down').click();
  await app.sees('A farm needs an Admin');
});

test('a new profile reaches a phone that is open, with the records that it may now see', async ({ app, farm }) => {
  await farm.stock(ago(5), 100, 5, { code: 'T-1' });
  const member = await farm.join('plant');
  await app.open(member, 'more');
  await app.sees('Plant operator');
  const members = await farm.all(`/memberships?farm_id=${farm.id}`);
  await farm.must('PATCH', `/memberships/${members.find(({ profile }) => profile === 'plant').id}`, {
    profile: 'feeder',
  });
  await app.tap('Units');
  await app.sees('T-1 · Tilapia');
});

test('the password and the farm’s settings can be changed', async ({ app, farm }) => {
  await app.open(farm, 'more');
  await app.tap('Change password');
  await app.fill({ 'Current password': 'not this one', 'New password': 'a fresh password' });
  await app.tap('Save');
  await app.sees('That is not your current password.');
  await app.isAccessible();
  await app.fill({ 'Current password': PASSWORD });
  await app.save();
  await farm.post('/auth/signin', { email: farm.session.user.email, password: 'a fresh password' });

  await app.tap('Farm settings');
  await app.fill({ Region: 'Littoral' });
  await app.select('Time zone', 'Africa/Douala');
  await app.save();
  expect(await farm.get(`/farms/${farm.id}`)).toMatchObject({ region: 'Littoral', tz: 'Africa/Douala' });

  await farm.stock(ago(5), 100, 5);
  await app.tap('Farm settings');
  await app.seesFigure('Time zone', 'Africa/Douala');
  await app.isAccessible();
  await app.fill({ Region: '' });
  await app.save();
  expect((await farm.get(`/farms/${farm.id}`)).region).toBeNull();
});
