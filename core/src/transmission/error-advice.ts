/** What to do about a failure, in English. */
export const ADVICE = {
  platform_fault:
    'The platform had a fault of its own. Look the document up there: settle it as uploaded if it is there, and resend it if not.',
  duplicate_message:
    'The platform already has this message. Do not resend. If its copy matches yours, settle this as uploaded. If it is an invoice for another sale, abandon yours and issue it again.',
  duplicate_number:
    'The platform already has an invoice with this number. Do not resend or void. Find out which system used the number. If it is another sale, abandon yours and issue it again.',
  exchange_mode:
    'Turnkey sent this in exchange mode. Set it to storage mode (B2SSTORAGE), then resend.',
  void_allowance_instead: "A consumer's allowance cannot be annulled. Void the allowance instead.",
  certificate:
    'Register your certificate on this platform (test and production are separate), then resend.',
  blank_range:
    "The platform refused a range of blank numbers. Compare the report with the period's tracks and invoices there, then resend.",
  dated_ahead: "The invoice is dated in the future. Check the server's clock, then resend.",
  empty_file: "Turnkey found the file empty. Check the disk of Turnkey's folder, then resend.",
  sender_missing: "Add the seller in Turnkey's sender management (送方管理), then resend.",
  turnkey_network:
    "Turnkey had trouble fetching the platform's reply. Check its network and registered IP address, and look on the platform before you resend.",
  invalid_field:
    "Turnkey refused a field, and sent nothing. Correct what the reason names, such as the seller's address, then resend.",
} as const;

export type AdviceKey = keyof typeof ADVICE;

export const ADVICE_ZH: Record<AdviceKey, string> = {
  platform_fault: '平台本身發生錯誤。請先到平台查詢：查得到就手動結案為已上傳，查不到再重送。',
  duplicate_message:
    '平台已經收過這筆資料，請勿重送。平台上的內容若相同，請手動結案為已上傳；若是另一筆交易的發票，請放棄上傳並重新開立。',
  duplicate_number:
    '平台上已經有同號的發票，請勿重送或作廢，先查明是哪一套系統用了這個號碼。若是另一筆交易，請放棄上傳並重新開立。',
  exchange_mode: 'Turnkey 以交換模式送出了這筆資料。請改為存證（B2SSTORAGE）後重送。',
  void_allowance_instead: '消費者的折讓單不能註銷，請改為作廢折讓單。',
  certificate: '請先在這個平台登錄憑證（測試區與正式區要分別登錄），再重送。',
  blank_range: '平台不接受其中一段空白號碼。請到平台核對這一期的字軌與發票後重送。',
  dated_ahead: '發票日期晚於今天。請校正伺服器時間後重送。',
  empty_file: 'Turnkey 讀到空白檔案。請檢查 Turnkey 資料夾所在的磁碟後重送。',
  sender_missing: '請在 Turnkey 的「送方管理」新增這個營業人後重送。',
  turnkey_network: 'Turnkey 下載平台回覆時出了問題。請檢查網路與登錄的 IP，重送前先到平台查詢。',
  invalid_field: 'Turnkey 檢核欄位不通過，資料沒有送出。請依錯誤訊息修正（例如賣方地址）後重送。',
};

// Gathered from the reports of people who run Turnkey. The official list is much longer.
const CODES: Record<AdviceKey, string[]> = {
  platform_fault: ['E0001', 'E0002', 'E0003', 'E0004', 'E0005', 'E0007'],
  duplicate_message: ['E0201'],
  duplicate_number: ['E1003'],
  exchange_mode: ['E0145', 'E0146'],
  void_allowance_instead: ['E0230'],
  certificate: ['E0301', 'E0310'],
  blank_range: ['E0613'],
  dated_ahead: ['E1002'],
  empty_file: ['-002'],
  sender_missing: ['-003'],
  turnkey_network: ['-024', '-025'],
  invalid_field: ['-008', '7001'],
};

/** Null for a code that we do not know, which is shown as it came. */
export const adviceKey = (code: string | null): AdviceKey | null =>
  (Object.keys(CODES) as AdviceKey[]).find((key) => code && CODES[key].includes(code)) ?? null;

/** The platform has the number already. Sending it again cannot help. */
export const DUPLICATE_CODES = [...CODES.duplicate_message, ...CODES.duplicate_number];

export const isDuplicate = (code: string | null): boolean => DUPLICATE_CODES.includes(code ?? '');
