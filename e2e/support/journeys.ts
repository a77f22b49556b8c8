import { PASSWORD } from '../../backend/test/client';
import { button, expect, field, openTab, rows, typePin } from './fixtures';

export async function setPassword(page) {
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Repeat password').fill(PASSWORD);
  await button(page, 'Join').click();
}

export async function joinByLink(phone, link) {
  const page = await phone({ url: link });
  await expect(field(page, 'Invitation code')).toHaveValue(new URL(link).searchParams.get('code'));
  await setPassword(page);
  await expect(page.getByRole('tablist')).toBeVisible();
  return page;
}

const visitor = (page, kind) => rows(page, kind).filter({ hasText: 'Kofi Mensah' });

export async function inviteAndAdmit(resident, guard) {
  await button(resident, 'New pass').click();
  await field(resident, 'Visitor name').fill('Kofi Mensah');
  await resident.getByRole('radio', { name: 'North Gate' }).click();
  await button(resident, 'Save').click();
  await typePin(guard, await resident.getByTestId('pin').innerText());
  await button(guard, 'Confirm').click();
  await expect(resident.getByTestId('pass-status')).toContainText('Inside');
}

export async function seeOut(resident, guard) {
  await openTab(guard, 'Inside');
  await button(guard, 'Check out Kofi Mensah').click();
  await expect(visitor(guard, 'inside')).toHaveCount(0);
  await openTab(guard, 'Log');
  await expect(visitor(guard, 'event')).toHaveText([/Checked out/, /Checked in/]);
  await expect(resident.getByTestId('pass-status')).toContainText('Departed');
}
