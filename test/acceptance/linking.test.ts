import { expect, test } from 'vitest';
import { accessibilityFaults, openPage } from '../support/browser';
import { openLinkingShop } from '../support/linking';
import { MEMBER } from '../support/online';

test('a buyer links one carrier from an invoice, and another from the platform', async () => {
  const { shop, platform, url, linkMailedTo } = await openLinkingShop();
  const own = await shop.issue(MEMBER);
  const member = await shop.issue({ ...MEMBER, memberId: '1001' });
  const page = await openPage(url);
  async function press(name: string) {
    const button = page.getByRole('button', { name });
    await button.waitFor();
    expect(await accessibilityFaults(page)).toEqual([]);
    await button.click();
  }

  await page.goto(String(own.buyerUrl));
  await page.getByRole('link', { name: '開始歸戶' }).click();
  await press('寄出確認信');
  await page.goto(await linkMailedTo(MEMBER.buyerEmail));
  await press('確認歸戶');
  await press('前往財政部平台');
  await page.getByLabel('Mobile barcode').waitFor();
  await page.goBack();
  await press('前往財政部平台');
  await press('Link');
  await press('Back to the shop');
  await page.getByText('歸戶完成').waitFor();

  await page.goto(platform.url);
  await page.getByLabel('Mobile barcode').fill('/XYZ.789');
  await press('Sign in');
  await press('Go to the shop');
  await page.getByLabel('電子郵件').fill(MEMBER.buyerEmail);
  await press('寄出確認信');
  const code = await page.getByRole('definition').innerText();
  await page.goto(await linkMailedTo(MEMBER.buyerEmail));
  await page.getByLabel('確認碼').fill(code);
  await page.keyboard.press('Enter');
  await press('會員編號 1001');
  await press('前往財政部平台');
  await page.getByText('Linked to').waitFor();

  expect([...platform.links]).toEqual([
    [own.carrierCode, '/ABC+123'],
    [member.carrierCode, '/XYZ.789'],
  ]);
});
