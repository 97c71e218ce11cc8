import type { Health } from '@einvoice/core/api/health';
import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    title: 'Connection Setup',
    serverUrl: 'Server URL',
    invalidUrl: 'Invalid URL. Enter an https address, such as https://invoice.example.com',
    endsInApiPath: (server: string) => `Leave out /v1, which the app adds by itself: ${server}`,
    apiKey: 'API key',
    keyHint:
      'An administrator creates keys under Settings, or with the server’s “keys create” command.',
    invalidKey: 'A key has no spaces or full-width characters. Paste it again.',
    test: 'Test',
    scan: 'Scan a key’s QR code',
    privacy: 'The address and the key are stored on this device only.',
    unreachable:
      'Check the address and the network, and that the server’s TLS certificate is valid.',
    otherOrigin: (here: string, there: string) =>
      `A browser lets this page reach only the address that it came from, ${here}. Open ${there} in the browser, and connect there. If that fails too, check the address, the network and the server’s TLS certificate.`,
    withoutPath: (origin: string) => `Try it with nothing after the server’s name: ${origin}`,
    retryKey: 'Try the saved key again',
    keyRefused: 'The server no longer accepts this device’s key. Enter a new one to carry on.',
    connected: ({ sellerName, sellerTaxId, version }: Health) =>
      `Connected to ${sellerName}\nSeller tax ID ${sellerTaxId} · Server ${version}`,
  },
  zh: {
    title: '連線設定',
    serverUrl: '伺服器網址',
    invalidUrl: '網址不正確。請輸入 https 網址，例如 https://invoice.example.com',
    endsInApiPath: (server) => `網址不用加 /v1，App 會自動補上。請輸入 ${server}`,
    apiKey: 'API 金鑰',
    keyHint: '管理員可以在「設定」建立金鑰，或在伺服器執行 keys create 指令。',
    invalidKey: '金鑰不會有空格或全形字，請重新貼上。',
    test: '測試連線',
    scan: '掃描金鑰 QR Code',
    privacy: '網址與金鑰只會存在這台裝置。',
    unreachable: '請檢查網址與網路，並確認伺服器的 TLS 憑證有效。',
    otherOrigin: (here, there) =>
      `瀏覽器只允許這個網頁連線到它所在的網址 ${here}。請改用瀏覽器開啟 ${there}，再從那裡連接。若也打不開，請檢查網址、網路與伺服器的 TLS 憑證。`,
    withoutPath: (origin) => `請去掉網址後面的路徑再試一次：${origin}`,
    retryKey: '用原本的金鑰再試一次',
    keyRefused: '伺服器已不接受這台裝置的金鑰，請輸入新的金鑰後繼續。',
    connected: ({ sellerName, sellerTaxId, version }) =>
      `已連接 ${sellerName}\n統一編號 ${sellerTaxId} · 伺服器 ${version}`,
  },
});
