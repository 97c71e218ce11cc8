import { worded } from './definition';

/** About the server's database, clock and folders. */
export const MACHINE_FINDINGS = {
  database_unreachable: worded<'cause'>(({ cause }) => ({
    en: [
      `Cannot connect: ${cause}`,
      "Start PostgreSQL, and check DATABASE_URL's host, name, user and password.",
    ],
    zh: [`無法連線：${cause}`, '請啟動 PostgreSQL，並檢查 DATABASE_URL 的主機、名稱、帳號與密碼。'],
  })),
  /** In the words with which the server refuses to start. */
  database_unfit: worded<'cause' | 'remedy'>(({ cause, remedy }) => ({
    en: [cause, remedy],
    zh: [`資料庫不符合需求：${cause}`, remedy],
  })),
  database_not_owned: worded(() => ({
    en: ['This user may not create tables.', "Make it the database's owner."],
    zh: ['這個帳號沒有建立資料表的權限。', '請將它設為資料庫的擁有者。'],
  })),
  database_not_durable: worded(() => ({
    en: ['A power cut could lose sales.', 'Turn on fsync and synchronous_commit.'],
    zh: ['停電時可能遺失發票資料。', '請開啟 PostgreSQL 的 fsync 與 synchronous_commit。'],
  })),
  database_not_vacuumed: worded(() => ({
    en: ['It will get slow as it grows.', 'Turn on autovacuum.'],
    zh: ['資料變多後會越來越慢。', '請開啟 PostgreSQL 的 autovacuum。'],
  })),
  database_empty: worded<'version'>(({ version }) => ({
    en: [`PostgreSQL ${version} answers. The first start will set it up.`],
    zh: [`PostgreSQL ${version} 連線正常，第一次啟動時會建立資料表。`],
  })),
  database_old: worded<'version'>(({ version }) => ({
    en: [`PostgreSQL ${version} answers. The next start will upgrade it.`],
    zh: [`PostgreSQL ${version} 連線正常，下次啟動時會升級。`],
  })),
  database_current: worded<'version'>(({ version }) => ({
    en: [`PostgreSQL ${version} answers.`],
    zh: [`PostgreSQL ${version} 連線正常。`],
  })),
  clocks_agree: worded<'time'>(({ time }) => ({
    en: [`${time} in Taiwan. Compare it with your phone.`],
    zh: [`台灣時間 ${time}，請與手機對時。`],
  })),
  clocks_differ: worded<'minutes'>(({ minutes }) => ({
    en: [
      `This clock and the database's are ${minutes} min apart.`,
      'Keep both machines on network time: timedatectl set-ntp true',
    ],
    zh: [
      `伺服器與資料庫的時間相差 ${minutes} 分鐘。`,
      '請讓兩台主機都自動校時：timedatectl set-ntp true',
    ],
  })),
  folder_writable: worded<'path'>(({ path }) => ({
    en: [`${path} can be written.`],
    zh: [`${path} 可以寫入。`],
  })),
  folder_closed: worded<'need' | 'cause' | 'user'>(({ need, cause, user }) => {
    const verb = need === 'read' ? '讀取' : '寫入';
    return {
      en: [
        `Cannot ${need} there: ${cause}`,
        `Make it a folder in which user ${user} may ${need}, or run the server as its owner.`,
      ],
      zh: [
        `無法${verb}資料夾：${cause}`,
        `請讓使用者 ${user} 可以${verb}這個資料夾，或改用資料夾擁有者的身分執行伺服器。`,
      ],
    };
  }),
  turnkey_folder_unreadable: worded<'path' | 'cause'>(({ path, cause }) => ({
    en: [
      `Cannot read ${path}: ${cause}`,
      'See that it is mounted, answers and is open to this user.',
    ],
    zh: [`無法讀取 ${path}：${cause}`, '請確認資料夾已掛載、有回應，而且伺服器有存取權限。'],
  })),
  turnkey_folder_wrong: worded<'path'>(({ path }) => ({
    en: [
      `There is no UpCast to be seen in ${path}.`,
      "Set TURNKEY_DIR to Turnkey's work folder, and see that it is mounted and open to this user.",
    ],
    zh: [
      `${path} 裡找不到 UpCast。`,
      '請將 TURNKEY_DIR 設為 Turnkey 的工作目錄，並確認已掛載，而且伺服器有存取權限。',
    ],
  })),
  turnkey_subfolder_missing: worded<'path'>(({ path }) => ({
    en: [
      `${path} is missing, or lies in a closed folder.`,
      "Save Turnkey's folder settings with message version 4.1, and Turnkey makes it.",
    ],
    zh: [
      `找不到 ${path}，或沒有上層資料夾的權限。`,
      '請在 Turnkey 的「目錄設定」選擇訊息版本 4.1 並儲存，Turnkey 就會建立它。',
    ],
  })),
  turnkey_folder_split: worded<'path'>(({ path }) => ({
    en: [`${path} is on another file system.`, 'Mount TURNKEY_DIR as a whole.'],
    zh: [`${path} 位於另一個檔案系統。`, '請將 TURNKEY_DIR 整個掛載，不要分開掛載。'],
  })),
  turnkey_folder_ready: worded<'path'>(({ path }) => ({
    en: [`${path} takes every kind of message.`],
    zh: [`${path} 可以放入每一種訊息。`],
  })),
};
