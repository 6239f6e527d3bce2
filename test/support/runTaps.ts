import { expect } from '@playwright/test';

export async function start(phone, driver?) {
  await phone.tap('Start the run');
  if (driver) await phone.fill('Driver', driver);
  await phone.tap('Start');
}

export async function finish(phone) {
  await phone.tap('Check the van and finish');
  await phone.role('checkbox', /seat belt/).click();
  await expect(phone.button('Confirm both to finish')).toBeDisabled();
  await phone.role('checkbox', /van is empty/).click();
  await phone.tap('Finish the run');
  await expect(phone.text(/^Finished \d/)).toBeVisible();
}

export async function tapEach(phone, children, what) {
  for (const { name } of children) await phone.tap(`${name}: ${what}`);
}
