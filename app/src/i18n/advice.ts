import { ADVICE, type AdviceKey } from '@einvoice/core/transmission/error-advice';
import type { Texts } from '.';

export const adviceTexts: Texts<Record<AdviceKey, string>> = {
  en: ADVICE,
  zh: {
    platform_fault: '平台本身發生錯誤。請先到平台查詢：查得到就手動結案為已上傳，查不到再重送。',
    duplicate_message: '平台已經收過這筆資料，請勿重送。平台上的內容若相同，請手動結案為已上傳。',
    duplicate_number: '平台上已經有同號的發票，請勿重送或作廢，先查明是哪一套系統用了這個號碼。',
    exchange_mode: 'Turnkey 以交換模式送出了這筆資料。請改為存證（B2SSTORAGE）後重送。',
    void_allowance_instead: '消費者的折讓單不能註銷，請改為作廢折讓單。',
    certificate: '請先在這個平台登錄憑證（測試區與正式區要分別登錄），再重送。',
    blank_range: '平台不接受其中一段空白號碼。請到平台核對這一期的字軌與發票後重送。',
    dated_ahead: '發票日期晚於今天。請校正伺服器時間後重送。',
    empty_file: 'Turnkey 讀到空白檔案。請檢查 Turnkey 資料夾所在的磁碟後重送。',
    sender_missing: '請在 Turnkey 的「送方管理」新增這個營業人後重送。',
    turnkey_network: 'Turnkey 下載平台回覆時出了問題。請檢查網路與登錄的 IP，重送前先到平台查詢。',
    invalid_field: 'Turnkey 檢核欄位不通過，資料沒有送出。請依錯誤訊息修正（例如賣方地址）後重送。',
  },
};
