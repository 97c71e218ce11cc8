import { CERTIFICATE_ALERTS } from './certificate-kinds';
import { counted, type AlertDefinition } from './definition';
import { MAIL_ALERTS } from './mail-kinds';
import { OFFER_ALERTS } from './offer-kinds';
import { ORDER_ALERTS } from './order-kinds';
import { WINNER_ALERTS } from './winner-kinds';

/** Every kind of alert, with the words that the API, the mail and the app use for it. */
export const ALERT_KINDS = {
  database_behind: {
    severity: 'critical',
    en: {
      title: () => 'Issuing is paused: the database is behind',
      action:
        'This number was issued, but the database lacks it, as after restoring a backup. On the server, restore the latest backup that you have, then run “cli restore reconcile”.',
    },
    zh: {
      title: () => '資料庫不是最新的，已暫停開立',
      action:
        '這個號碼已經開立，資料庫裡卻沒有，可能是剛從備份還原。請在伺服器上還原手邊最新的備份，再執行「cli restore reconcile」。',
    },
    detail: ({ subject }) =>
      `${subject} was issued, and is not in it. Hand-off and closing have stopped too.`,
  },
  clock_behind: {
    severity: 'critical',
    en: {
      title: () => 'Issuing is paused: the server’s clock is behind',
      action:
        'The clock is earlier than the last sale. Correct it on the server, or stop the track if that sale was misdated.',
    },
    zh: {
      title: () => '伺服器時間落後，已暫停開立',
      action:
        '伺服器時間比上一張發票還早，請校正伺服器時間；若是該張發票的時間有誤，請停用它的字軌。',
    },
    detail: () => 'It is more than 5 minutes behind the last sale or closing.',
  },
  period_not_closed: {
    severity: 'critical',
    en: {
      title: ({ period }) => `${period} is not closed: check the server’s date`,
      action:
        'This is the server’s date. It was off for days, or its clock is wrong. If the date is right, close the period on the Period screen. If not, correct the clock.',
    },
    zh: {
      title: ({ period }) => `${period}尚未結算，請確認伺服器日期`,
      action:
        '這是伺服器目前的日期。可能曾關機多日，或時間設定有誤。日期正確請到「期別報表」結算該期；不正確請校正伺服器時間。',
    },
    detail: ({ since, subject }) => `The date went from ${since} to ${subject}.`,
  },
  messages_failed: {
    severity: 'critical',
    en: {
      title: ({ count }) => `${counted(count, 'upload')} failed`,
      action: 'Read the reason, fix the cause and resend.',
    },
    zh: {
      title: ({ count }) => `${count} 筆資料上傳失敗`,
      action: '請查看失敗原因，排除後重送。',
    },
  },
  deadline_missed: {
    severity: 'critical',
    en: {
      title: ({ count }) => `${counted(count, 'upload')} past the deadline`,
      action:
        'Check that Turnkey is running, and resend what failed or was never confirmed. Putting it right before the tax office asks may spare you the fine.',
    },
    zh: {
      title: ({ count }) => `${count} 筆資料已超過上傳期限`,
      action:
        '請確認 Turnkey 正在執行，並重送失敗或遲未確認的資料。在國稅局查核前自行補正，有機會免罰。',
    },
  },
  deadline_near: {
    severity: 'warning',
    en: {
      title: ({ count }) => `${counted(count, 'upload')} due within 24 hours`,
      action: 'Check that Turnkey is running, and resend what failed or was never confirmed.',
    },
    zh: {
      title: ({ count }) => `${count} 筆資料即將超過上傳期限`,
      action: '請確認 Turnkey 正在執行，並重送失敗或遲未確認的資料。',
    },
  },
  verdict_overdue: {
    severity: 'warning',
    en: {
      title: ({ count }) => `${counted(count, 'upload')} still not confirmed by the platform`,
      action:
        'Check Turnkey’s upload and download schedules. If nothing comes, look on the platform: settle by hand what is there, and resend what is not.',
    },
    zh: {
      title: ({ count }) => `${count} 筆資料遲遲沒有收到平台確認`,
      action:
        '請檢查 Turnkey 的上傳與下載排程。仍無回覆請到平台查詢：查得到就手動結案，查不到就重送。',
    },
  },
  day_differs: {
    severity: 'warning',
    en: {
      title: () => 'The platform’s summary of a day differs from what was sent',
      action:
        'Resend what is unconfirmed, and look on the platform for what this server did not send. This alert ends after 7 days at the latest.',
    },
    zh: {
      title: () => '這一天的傳送筆數與平台彙總不符',
      action: '請重送未確認的資料；不是本系統送出的，請到平台查詢。這則提醒最晚會在 7 天後消失。',
    },
    detail: ({ subject }) => `The day is ${subject}.`,
  },
  abandoned_but_accepted: {
    severity: 'warning',
    en: {
      title: () => 'The platform accepted a document that was abandoned',
      action:
        'The server is voiding it there too. If the sale or refund stands and has not been issued again, issue it again. This alert ends after 7 days.',
    },
    zh: {
      title: () => '已放棄上傳的單據其實已送達平台',
      action:
        '伺服器會自動向平台送出作廢。若交易或退款仍然有效且尚未重開，請重新開立。這則提醒會在 7 天後消失。',
    },
    detail: ({ subject }) => `Its number is ${subject}.`,
  },
  turnkey_not_collecting: {
    severity: 'warning',
    en: {
      title: ({ count }) => `Turnkey is not collecting: ${counted(count, 'upload')} waiting`,
      action: 'Start Turnkey and check its upload schedule. This does not stop sales.',
    },
    zh: {
      title: ({ count }) => `Turnkey 沒有取件，${count} 筆資料等候中`,
      action: '請啟動 Turnkey 並檢查上傳排程。這個問題不影響開立。',
    },
    detail: () => 'The wait has passed an hour.',
  },
  turnkey_folder_unusable: {
    severity: 'critical',
    en: {
      title: () => 'Turnkey’s folder cannot be used',
      action:
        'Check that it is the right folder, is mounted, has room and lets the server write. This does not stop sales, and uploads catch up afterwards. If a share that hung is back and this stays, restart the server.',
    },
    zh: {
      title: () => '無法使用 Turnkey 的資料夾',
      action:
        '請確認資料夾正確、已掛載、空間足夠，而且伺服器有寫入權限。這個問題不影響開立，恢復後會自動補傳。若網路磁碟已恢復而提醒仍在，請重新啟動伺服器。',
    },
  },
  turnkey_database_unreachable: {
    severity: 'warning',
    en: {
      title: () => 'Turnkey’s database cannot be read',
      action:
        'Check that it is running, and that this setting’s address and user are right. Until then, most confirmations arrive overnight.',
    },
    zh: {
      title: () => '無法讀取 Turnkey 的資料庫',
      action:
        '請確認資料庫正在執行，並檢查這項設定的位址與帳號。恢復前，多數確認結果要到隔天凌晨才會收到。',
    },
    hint: 'The user in TURNKEY_DATABASE_URL must be allowed to read the three log tables.',
  },
  result_unreadable: {
    severity: 'warning',
    en: {
      title: ({ count }) => `${counted(count, 'file')} from Turnkey cannot be used`,
      action:
        'If the file is damaged, replace it on the server or move it out of Turnkey’s folder. If its numbers overlap a mistyped track, delete that track.',
    },
    zh: {
      title: ({ count }) => `Turnkey 收到的 ${count} 個檔案無法使用`,
      action:
        '若是檔案毀損，請在伺服器上換成完整的檔案，或移出 Turnkey 的資料夾；若是號碼與輸入錯誤的字軌重疊，請刪除那組字軌。',
    },
  },
  unknown_number: {
    severity: 'critical',
    en: {
      title: ({ count }) => `The platform answered for ${counted(count, 'number')} not issued here`,
      action:
        'This server passes over such numbers. Find the system that sent them and stop it. If it has used more of a track, set that track’s first free number. For a number in none of your tracks, this alert ends after 7 days.',
    },
    zh: {
      title: ({ count }) => `平台回覆了 ${count} 個不是本系統開立的號碼`,
      action:
        '本系統會跳過這些號碼。請找出並停用上傳的系統；它若還用了其他號碼，請設定該字軌的起用號碼。號碼若不在您的字軌內，這則提醒會在 7 天後消失。',
    },
    detail: ({ subject }) => `The first is ${subject}.`,
  },
  numbers_missing: {
    severity: 'critical',
    en: {
      title: ({ count, period }) =>
        `${counted(count, 'number')} of ${period} cannot be accounted for`,
      action:
        'The track has gone past them, with no invoice and no record of another use. One range shows at a time. Look it up on the platform and in the tills’ records. Then, on the server, run “cli numbers settle FIRST LAST --as blank” for numbers that nobody got, or “--as used” for the others, whose sales your bookkeeper must add to the return.',
    },
    zh: {
      title: ({ count, period }) => `${period}有 ${count} 個號碼去向不明`,
      action:
        '字軌已用過這些號碼，卻沒有發票，也沒有其他使用紀錄。這裡一次只顯示一段號碼。請到平台及收銀紀錄查詢，再到伺服器上執行「cli numbers settle 起號 迄號 --as blank」（沒有開出）或「--as used」（已開出，銷售額須請記帳士另行併入申報）。',
    },
    detail: ({ subject }) => `The first range is ${subject}.`,
  },
  no_numbers: {
    severity: 'critical',
    en: {
      title: ({ period }) => `No numbers for ${period}`,
      action: 'Nothing can be issued. Get numbers from the platform and import its file.',
    },
    zh: {
      title: ({ period }) => `${period}沒有可用的發票號碼`,
      action: '目前無法開立發票。請到平台取號後匯入字軌檔。',
    },
  },
  numbers_low: {
    severity: 'warning',
    en: {
      title: ({ count, period }) => `Numbers are low for ${period}: ${count} left`,
      action: 'Get more numbers from the platform and import its file.',
    },
    zh: {
      title: ({ count, period }) => `${period}的發票號碼只剩 ${count} 個`,
      action: '請到平台加取號碼後匯入字軌檔。',
    },
  },
  no_track_next_period: {
    severity: 'warning',
    en: {
      title: ({ period }) => `No track yet for ${period}`,
      action: 'Get numbers from the platform and import its file before the period begins.',
    },
    zh: {
      title: ({ period }) => `還沒有 ${period}的字軌`,
      action: '請在下一期開始前到平台取號，並匯入字軌檔。',
    },
  },
  track_needs_first_number: {
    severity: 'warning',
    en: {
      title: ({ period }) => `A track for ${period} needs its first free number`,
      action:
        'Nothing is issued from it, or reported blank, until you say whether another system uses part of it.',
    },
    zh: {
      title: ({ period }) => `${period}有字軌尚未設定起用號碼`,
      action: '請確認其他系統是否使用其中的號碼。確認之前，這組字軌不會開立，也不會申報為空白。',
    },
    detail: ({ subject }) => `The track is ${subject}.`,
  },
  track_incomplete: {
    severity: 'warning',
    en: {
      title: ({ period }) => `A track for ${period} must be imported again`,
      action:
        'The restored backup lacks it, and only this booklet of it is known. Import the platform’s track file, so that the rest is used or reported blank.',
    },
    zh: {
      title: ({ period }) => `${period}有字軌需要重新匯入`,
      action:
        '還原的備份裡沒有這組字軌，目前只知道其中這一本。請匯入平台的字軌檔，其餘號碼才能開立或申報為空白。',
    },
    detail: ({ subject }) => `It holds the booklet ${subject}.`,
  },
  filed_period_changed: {
    severity: 'warning',
    en: {
      title: ({ period }) => `${period} has changed since it was filed`,
      action:
        'Tell your bookkeeper, who may have to correct the return. Then acknowledge the change on the Period screen.',
    },
    zh: {
      title: ({ period }) => `${period}申報後金額有變動`,
      action: '請告知記帳士或會計師，可能需要更正申報；處理後到「期別報表」確認這項變動。',
    },
  },
  filing_setting_missing: {
    severity: 'warning',
    en: {
      title: () => 'The filing file needs your tax registration number',
      action: 'Put the nine-digit number (稅籍編號) in this setting on the server, and restart it.',
    },
    zh: {
      title: () => '媒體申報檔需要稅籍編號',
      action: '請在伺服器的這項設定填入 9 碼的稅籍編號，再重新啟動。',
    },
    detail: ({ period, subject }) => `Period ${period} cannot be exported without ${subject}.`,
  },
  tax_registration_missing: {
    severity: 'warning',
    en: {
      title: () => "The filing file needs this seller's tax registration number",
      action:
        'An administrator for all sellers enters the nine-digit number (稅籍編號) under Sellers.',
    },
    zh: {
      title: () => '媒體申報檔需要這個營業人的稅籍編號',
      action: '請可管理所有營業人的管理員，到「營業人」填入 9 碼的稅籍編號。',
    },
  },
  ...CERTIFICATE_ALERTS,
  ...MAIL_ALERTS,
  ...OFFER_ALERTS,
  ...ORDER_ALERTS,
  ...WINNER_ALERTS,
} satisfies Record<string, AlertDefinition>;
