import type { AlertKind } from '@einvoice/core/api/alert';
import type { Texts } from '../../i18n';

interface Wording {
  /** The count and the period come ready to print. */
  title: (facts: { count: string; period: string }) => string;
  /** What clears it. */
  action: string;
}

export const kindTexts: Texts<Record<AlertKind, Wording>> = {
  en: {
    database_behind: {
      title: () => 'Issuing is paused: the database is behind',
      action:
        'It looks like a restored backup, so a number could be issued twice. On the server, restore the latest backup or run the command “restore reconcile”.',
    },
    clock_behind: {
      title: () => 'Issuing is paused: the server’s clock is behind',
      action:
        'The clock is earlier than the last sale. Correct it on the server, or stop the track if that sale was misdated.',
    },
    period_not_closed: {
      title: ({ period }) => `${period} is not closed: check the server’s date`,
      action:
        'The server was off for days, or its clock is wrong. If the date above is today’s, close the period. If not, correct the clock.',
    },
    messages_failed: {
      title: ({ count }) => `${count} failed to upload`,
      action: 'Read the reason, fix the cause and resend.',
    },
    deadline_missed: {
      title: ({ count }) => `${count} missed the upload deadline`,
      action:
        'Upload now: check that Turnkey is running, and resend what failed. Putting it right before the tax office asks may spare you the fine.',
    },
    deadline_near: {
      title: ({ count }) => `${count} close to the upload deadline`,
      action: 'Check that Turnkey is running, and resend what failed.',
    },
    verdict_overdue: {
      title: ({ count }) => `${count} still not confirmed by the platform`,
      action:
        'Check Turnkey’s upload and download schedules, or look on the platform, then resend or settle by hand.',
    },
    turnkey_not_collecting: {
      title: ({ count }) => `Turnkey is not collecting: ${count} waiting`,
      action: 'Start Turnkey and check its upload schedule. You can keep issuing.',
    },
    turnkey_folder_unusable: {
      title: () => 'Turnkey’s folder cannot be used',
      action:
        'Check that it is mounted, that it has room and that the server may write to it. You can keep issuing; uploads catch up afterwards.',
    },
    turnkey_database_unreachable: {
      title: () => 'Turnkey’s database does not answer',
      action:
        'Check that it is running, and the TURNKEY_DATABASE_URL setting. Until then, most confirmations arrive overnight.',
    },
    result_unreadable: {
      title: ({ count }) => `${count} of Turnkey’s result files cannot be read`,
      action: 'On the server, put a fresh copy in its place or move it out of Turnkey’s folder.',
    },
    unknown_number: {
      title: ({ count }) => `The platform answered for numbers not issued here: ${count}`,
      action:
        'Another system may be using your numbers. Find it, then set the track’s first free number.',
    },
    no_numbers: {
      title: ({ period }) => `No numbers for ${period}`,
      action: 'Nothing can be issued. Get numbers from the platform and import its file.',
    },
    numbers_low: {
      title: ({ count, period }) => `Numbers are low for ${period}: ${count} left`,
      action: 'Get more numbers from the platform and import its file.',
    },
    no_track_next_period: {
      title: ({ period }) => `No track yet for ${period}`,
      action: 'Get numbers from the platform and import its file before the period begins.',
    },
    track_needs_first_number: {
      title: ({ period }) => `A track for ${period} needs its first free number`,
      action:
        'It came through Turnkey while the period was running. Say whether another system has used part of it.',
    },
    filing_setting_missing: {
      title: () => 'The filing file needs your tax registration number',
      action: 'Add the nine-digit number (稅籍編號) to the server’s settings and restart it.',
    },
  },
  zh: {
    database_behind: {
      title: () => '資料庫不是最新的，已暫停開立',
      action:
        '資料庫可能剛從備份還原，繼續開立會重號。請在伺服器上還原最新的備份，或執行「restore reconcile」指令。',
    },
    clock_behind: {
      title: () => '伺服器時間落後，已暫停開立',
      action:
        '伺服器時間比上一張發票還早，請校正伺服器時間；若是該張發票的時間有誤，請停用它的字軌。',
    },
    period_not_closed: {
      title: ({ period }) => `${period}尚未結算，請確認伺服器日期`,
      action:
        '伺服器可能關機多日，或時間設定有誤。若上方日期就是今天，請結算該期；若不是，請校正伺服器時間。',
    },
    messages_failed: {
      title: ({ count }) => `${count} 筆資料上傳失敗`,
      action: '請查看失敗原因，排除後重送。',
    },
    deadline_missed: {
      title: ({ count }) => `${count} 筆資料已超過上傳期限`,
      action:
        '請立即補傳：確認 Turnkey 正在執行，並重送失敗的資料。在國稅局查核前自行補正，有機會免罰。',
    },
    deadline_near: {
      title: ({ count }) => `${count} 筆資料即將超過上傳期限`,
      action: '請確認 Turnkey 正在執行，並重送失敗的資料。',
    },
    verdict_overdue: {
      title: ({ count }) => `${count} 筆資料遲遲沒有收到平台確認`,
      action: '請檢查 Turnkey 的上傳與下載排程，或到平台查詢後重送或手動結案。',
    },
    turnkey_not_collecting: {
      title: ({ count }) => `Turnkey 沒有取件，${count} 筆資料等候中`,
      action: '請啟動 Turnkey 並檢查上傳排程。這段期間可以照常開立。',
    },
    turnkey_folder_unusable: {
      title: () => '無法使用 Turnkey 的資料夾',
      action:
        '請確認資料夾已掛載、空間足夠，而且伺服器有寫入權限。可以照常開立，恢復後會自動補傳。',
    },
    turnkey_database_unreachable: {
      title: () => 'Turnkey 的資料庫沒有回應',
      action:
        '請確認資料庫正在執行，並檢查 TURNKEY_DATABASE_URL 設定。恢復前，多數確認結果要到隔天凌晨才會收到。',
    },
    result_unreadable: {
      title: ({ count }) => `${count} 個 Turnkey 結果檔無法讀取`,
      action: '請在伺服器上換成完整的檔案，或把它移出 Turnkey 的資料夾。',
    },
    unknown_number: {
      title: ({ count }) => `平台回覆了 ${count} 個不是本系統開立的號碼`,
      action: '可能有其他系統在使用您的號碼。請查明後設定字軌的起用號碼。',
    },
    no_numbers: {
      title: ({ period }) => `${period}沒有可用的發票號碼`,
      action: '目前無法開立發票。請到平台取號後匯入字軌檔。',
    },
    numbers_low: {
      title: ({ count, period }) => `${period}的發票號碼只剩 ${count} 個`,
      action: '請到平台加取號碼後匯入字軌檔。',
    },
    no_track_next_period: {
      title: ({ period }) => `還沒有 ${period}的字軌`,
      action: '請在下一期開始前到平台取號，並匯入字軌檔。',
    },
    track_needs_first_number: {
      title: ({ period }) => `${period}有字軌尚未設定起用號碼`,
      action: '這組字軌是期中由 Turnkey 收到的，請確認其他系統是否用過其中的號碼。',
    },
    filing_setting_missing: {
      title: () => '媒體申報檔需要稅籍編號',
      action: '請把 9 碼的稅籍編號加入伺服器設定，再重新啟動。',
    },
  },
};
