/** The reasons that we give for a failure when Turnkey and the platform give none. */
export const OWN_REASONS = {
  refused: {
    en: "Turnkey refused the file and moved it to ERR. Turnkey's log has the reason.",
    zh: 'Turnkey 不接受這個檔案，已移到 ERR 資料夾。原因請查看 Turnkey 的事件紀錄。',
  },
  rejected: {
    en: "The platform rejected it. Turnkey's log has the reason.",
    zh: '平台退回了這筆資料。原因請查看 Turnkey 的事件紀錄。',
  },
  interrupted: {
    en: 'Turnkey was interrupted while sending it.',
    zh: 'Turnkey 在傳送途中被中斷。',
  },
  voidLost: {
    en: 'Its file was withdrawn by a void that the database does not know, as after a restored backup. Abandon it, or resend it if the sale stands.',
    zh: '這張發票的檔案曾因作廢而撤回，但資料庫沒有那次作廢的紀錄，可能是剛從備份還原。請放棄上傳；若交易仍然有效，請重送。',
  },
};

/** The API has ours in English. Turnkey's and the platform's stay as they came. */
export const reasonIn = (language: 'en' | 'zh', reason: string | null): string | null =>
  Object.values(OWN_REASONS).find(({ en }) => en === reason)?.[language] ?? reason;
