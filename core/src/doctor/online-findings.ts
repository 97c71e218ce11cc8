import { platformInChinese, worded } from './definition';

/** About selling online: buyers' pages, the member carrier and ECPay's interface. */
export const ONLINE_FINDINGS = {
  public_url_unset: worded(() => ({
    en: ['PUBLIC_URL is not set, so invoices have no page for their buyers.'],
    zh: ['未設定 PUBLIC_URL，發票不會有給買方看的網頁。'],
  })),
  public_url_private: worded<'url'>(({ url }) => ({
    en: [
      `Buyers and the platform cannot reach ${url} from the internet.`,
      'Set PUBLIC_URL to a public https address.',
    ],
    zh: [`買方與平台無法從網際網路連到 ${url}。`, '請將 PUBLIC_URL 設為對外公開的 https 網址。'],
  })),
  public_url_ready: worded<'url'>(({ url }) => ({
    en: [`Links start with ${url}. Try one from outside your network.`],
    zh: [`連結的開頭是 ${url}，請從店外的網路試開一次。`],
  })),
  caddy_other_host: worded<'host' | 'served'>(({ host, served }) => ({
    en: [
      `Buyers' links lead to ${host}, but Caddy answers only at ${served.replace(' ', ' and ')}.`,
      "Make PUBLIC_URL's host the same as BUYER_ADDRESS, or as SITE_ADDRESS if the app is public.",
    ],
    zh: [
      `買方的連結指向 ${host}，但 Caddy 只回應 ${served.replace(' ', ' 與 ')}。`,
      '請讓 PUBLIC_URL 的主機名稱與 BUYER_ADDRESS 相同；若 App 對外公開，則與 SITE_ADDRESS 相同。',
    ],
  })),
  caddy_networks_unset: worded(() => ({
    en: [
      'BUYER_ADDRESS is set without SHOP_NETWORKS, so nobody can reach the app or the API.',
      'Set SHOP_NETWORKS to those who may, such as 192.168.1.0/24.',
    ],
    zh: [
      '設定了 BUYER_ADDRESS 卻沒有設定 SHOP_NETWORKS，沒有人能連上 App 或 API。',
      '請在 SHOP_NETWORKS 填入允許連線的網段，例如 192.168.1.0/24。',
    ],
  })),
  caddy_networks_comma: worded(() => ({
    en: ['SHOP_NETWORKS has a comma, which Caddy cannot read.', 'Separate them with spaces.'],
    zh: ['SHOP_NETWORKS 裡有逗號，Caddy 無法解讀。', '請改用空格分隔。'],
  })),
  member_carrier_unset: worded(() => ({
    en: ['MEMBER_CARRIER_TYPE is not set, so a buyer with no carrier of their own gets paper.'],
    zh: ['未設定 MEMBER_CARRIER_TYPE，沒有載具的買方會拿到紙本證明聯。'],
  })),
  member_carrier_ready: worded<'type' | 'page' | 'callback'>(({ type, page, callback }) => ({
    en: [`Type ${type}. Buyers link it at ${page}, which calls ${callback}.`],
    zh: [`載具類別 ${type}。買方在 ${page} 歸戶，平台會回呼 ${callback}。`],
  })),
  linking_ready: worded<'url'>(({ url }) => ({
    en: [`Register ${url} on the platform as your page for linking.`],
    zh: [`請在平台將 ${url} 登記為歸戶網址。`],
  })),
  linking_api_unset: worded<'url'>(({ url }) => ({
    en: [
      'Buyers cannot start linking on the platform.',
      `Set LINKING_API_URL and LINKING_API_KEY, and register ${url} there.`,
    ],
    zh: [
      '買方無法從平台發起歸戶。',
      `請設定 LINKING_API_URL 與 LINKING_API_KEY，並在平台登記 ${url}。`,
    ],
  })),
  linking_other_platform: worded<'setting' | 'its' | 'ours'>(({ setting, its, ours }) => ({
    en: [`${setting} is on the ${its} platform.`, `Use the ${ours} platform's address.`],
    zh: [
      `${setting} 是${platformInChinese(its)}的網址。`,
      `請改用${platformInChinese(ours)}的網址。`,
    ],
  })),
  ecpay_carrier_refused: worded(() => ({
    en: [
      "A sale with ECPay's own carrier (CarrierType 1) is refused.",
      "Set MEMBER_CARRIER_TYPE, or take that choice out of the shop's checkout.",
    ],
    zh: [
      '使用綠界載具（CarrierType 1）的訂單無法開立。',
      '請設定 MEMBER_CARRIER_TYPE，或從網站的結帳頁移除這個選項。',
    ],
  })),
};
