import { PASSWORD, ago, expect, newEmail, test } from './support';

test('check 1: a new account creates a farm, and Units offers to add the first unit', async ({ app, page, server }) => {
  await page.goto(server.url);
  await app.choose('Sign up');
  await app.fill({ 'E-mail address': ` ${newEmail().toUpperCase()} `, Password: 'short' });
  await app.tap('Create account');
  await app.sees('Use at least 8 characters.');
  await app.isAccessible();
  await app.fill({ Password: PASSWORD });
  await app.tap('Create account');

  await app.fill({ 'Farm name': 'Étang Bleu', Country: 'Cameroon' });
  await app.select('Time zone', 'Africa/Douala');
  await app.tap('Create farm');
  await app.sees('Add your first pond, cage or lake');
  await expect(app.button('Add a unit')).toBeVisible();
  await app.tap('Back');
  await app.sees('Étang Bleu');
});

test('a unit is added once on a double tap, then edited and deleted', async ({ app, farm }) => {
  await app.open(farm, 'units');
  await app.tap('Add a unit');
  await app.fill({ Name: 'North cage', Area: '1,250', Volume: '62,5' });
  await app.select('Type', 'Cage');
  await app.tap('Save');
  await app.sees('Which do you mean?');
  await app.isAccessible();
  await app.tap('1250 m², whole');
  await app.button('Save').dblclick();
  await app.sees('Cage · 1,250 m² · 62.5 m³');
  expect(await farm.all(`/units?farm_id=${farm.id}`)).toMatchObject([{ area_m2: 1250, volume_m3: 62.5 }]);

  await app.tap(/^North cage/);
  await app.fill({ Name: 'South cage' });
  await app.tap('Back');
  await app.sees('Leave without saving?');
  await app.tap('Cancel');
  await app.save();
  await app.tap(/^South cage/);
  await app.tap('Delete this unit');
  await app.tap('Delete');
  await app.sees('Add your first pond, cage or lake');
});

test('a unit with fish cannot be deleted', async ({ app, farm }) => {
  await farm.stock(ago(3), 500, 5);
  await app.open(farm, 'units');
  await app.tap(/^Pond 1.*500 fish/);
  await app.tap('Delete this unit');
  await app.tap('Delete');
  await app.sees('This unit holds fish. Move or harvest them first.');
});

test('sign-in says to try again while the server is unreachable, and keeps what was typed', async ({
  app,
  page,
  farm,
}) => {
  await page.goto(farm.urls[0]);
  await app.fill({ 'E-mail address': farm.session.user.email, Password: PASSWORD });
  await page.route('**/auth/signin', (route) => route.abort(), { times: 1 });
  await app.tap('Sign in');
  await app.sees('The server cannot be reached. Check the signal, then try again.');
  await app.input('Password').press('Enter');
  await app.sees('Lake Side');
});

test('an invite joins its farm; More switches farm and language, and signs out', async ({ app, page, farm }) => {
  const email = newEmail();
  await (await farm.signUp(email)).newFarm({ name: 'Own Farm' });
  const { code } = await farm.post('/invites', { farm_id: farm.id, email, profile: 'technician' });
  await page.goto(farm.urls[0]);
  await app.choose('Invite code');
  await app.fill({ 'Invite code': ` ${code.toLowerCase()}`, 'E-mail address': email, Password: PASSWORD });
  await app.tap('Join the farm');
  await app.tab('More');
  await app.sees('Technician');
  await app.isAccessible();
  await app.tap('Own Farm, Admin');
  await expect(app.button('Lake Side, Technician')).toBeVisible();
  await app.choose('Français');
  await page.reload();
  await app.tap('Se déconnecter');
  await expect(app.button('Se connecter')).toBeVisible();
});
