import type { FieldCode } from '../api/problem';

type Wording = [code: FieldCode, en: string, zh: string];

/** What can be wrong with an order file or one of its rows. `{0}` is a fault's first value. */
export const FAULTS = {
  unreadable: [
    'invalid_format',
    'Cannot be read. Open it in a spreadsheet, and save it as XLSX or as CSV in UTF-8.',
    '無法讀取這個檔案。請用試算表開啟，另存為 XLSX 或 CSV UTF-8。',
  ],
  pdf: [
    'invalid_format',
    'Is a PDF, not a spreadsheet. Export it as CSV or XLSX.',
    '這是 PDF 檔，不是試算表。請改為匯出 CSV 或 XLSX。',
  ],
  old_workbook: [
    'invalid_format',
    'Is in the old .xls format. Open it in a spreadsheet, and save it as XLSX.',
    '這是舊版的 .xls 格式。請用試算表開啟，另存為 XLSX。',
  ],
  locked: [
    'invalid_format',
    'Has a password. Save it without one.',
    '檔案設有密碼，請移除密碼後另存。',
  ],
  open_quote: ['invalid_format', 'A quote is not closed in row {0}.', '第 {0} 列的引號沒有成對。'],
  too_many_rows: ['too_many', 'Has over {0} rows. Split it.', '檔案超過 {0} 列，請分成幾個檔案。'],
  unpacks_too_large: [
    'too_large',
    'Unpacks to over {0} MB. Split it, or save it as CSV.',
    '活頁簿解壓縮後超過 {0} MB，請分成幾個檔案，或另存為 CSV。',
  ],
  too_heavy: [
    'too_large',
    'Takes too much memory or time to read. Split it.',
    '讀取這個檔案所需的記憶體或時間過多，請分成幾個檔案。',
  ],
  no_header: [
    'required',
    'Needs a header row that names its columns, as our template has.',
    '找不到標題列。請比照範本，在資料上方加上欄位名稱。',
  ],
  own_result: [
    'not_allowed',
    'Is the result of an import, which has no goods and no buyers. Mend the order file itself, and bring that.',
    '這是匯入的結果清單，沒有品項與買方資料。請修正原本的訂單檔後再匯入。',
  ],
  no_orders: ['required', 'Has no order below its header.', '標題列下方沒有任何訂單。'],
  several_sheets: [
    'too_many',
    'The sheets "{0}" and "{1}" both hold orders. Bring each as a file of its own.',
    '工作表「{0}」和「{1}」都有訂單，請分別存成檔案再匯入。',
  ],

  no_order_id: [
    'required',
    'Is empty, so the row belongs to no order.',
    '沒有填寫，無法判斷這一列屬於哪一筆訂單。',
  ],
  stray_row: [
    'required',
    'Row {0} has no sure order number, and may be a line of this order.',
    '第 {0} 列的訂單編號無法確定，可能是這筆訂單的品項。',
  ],
  no_head: [
    'required',
    'Order "{0}" has lines but no S record.',
    '訂單「{0}」只有明細，沒有 S 開頭的發票資料。',
  ],
  repeated_order: [
    'duplicate',
    '"{0}" is also the number of the invoice in row {1}.',
    '「{0}」與第 {1} 列的發票重複。',
  ],
  repeated_rows: [
    'duplicate',
    'The order starts again as in row {0}, as if it had been pasted twice. Delete the copy, or add the quantities up in one row.',
    '這一列與第 {0} 列相同，訂單可能重複貼上了。請刪除重複的列；若確實多買，請把數量合併成一列。',
  ],
  too_many_lines: [
    'too_many',
    'The order has over {0} lines, which no invoice can hold.',
    '這筆訂單超過 {0} 個品項，一張發票無法容納。',
  ],
  shifted: [
    'too_many',
    'A comma seems to have cut one of the row’s cells in two. Write 1,200 as 1200, or put it in quotes.',
    '這一列似乎有內容被逗號拆成兩欄。請把 1,200 寫成 1200，或加上引號。',
  ],
  rounded: [
    'digits_lost',
    'The spreadsheet has rounded it to {0}. Format the column as text, and enter or export it again.',
    '試算表把它變成了科學記號 {0}，原本的數字已遺失。請將欄位設為文字後重新輸入，或重新匯出。',
  ],
  too_many_digits: [
    'digits_lost',
    '{0} has been saved as a number, of which a spreadsheet keeps only 15 digits. Format the column as text, and enter or export it again.',
    '{0} 被存成數字，而試算表只保留前 15 位。請將欄位設為文字後重新輸入，或重新匯出。',
  ],
  became_date: [
    'invalid_format',
    'The spreadsheet has turned it into the date {0}. Format the column as text, and enter it again.',
    '試算表把它變成了日期 {0}。請將欄位設為文字後重新輸入。',
  ],
  formula_failed: [
    'invalid_format',
    'Holds a formula without a result ({0}). Mend it, and save the file again.',
    '公式沒有算出結果（{0}）。請修正後重新存檔。',
  ],
  garbled: [
    'invalid_character',
    '"{0}" has lost characters. Save the original as XLSX or as CSV in UTF-8.',
    '「{0}」含有亂碼。請將原始檔案另存為 XLSX 或 CSV UTF-8。',
  ],
  two_columns: [
    'duplicate',
    'Two columns have this title, and say "{0}" and "{1}".',
    '有兩欄同名，內容分別是「{0}」和「{1}」。',
  ],
  rows_differ: [
    'not_allowed',
    'Is "{0}", but row {2} of the same order says "{1}".',
    '這一列是「{0}」，但同一筆訂單的第 {2} 列是「{1}」。',
  ],
  not_a_number: [
    'invalid_format',
    '"{0}" is not a number such as 1200 or 12.5.',
    '「{0}」不是數字，請填寫如 1200 或 12.5。',
  ],
  point_or_thousands: [
    'invalid_format',
    'The point in "{0}" may mark decimals or thousands. Write it like 1200 or 1.2.',
    '無法判斷「{0}」的點是小數點還是千分位，請寫成 1200 或 1.2 的形式。',
  ],
  unknown_choice: ['invalid_choice', '"{0}" is not one of: {1}.', '無法辨識「{0}」，可填寫：{1}。'],
  no_total: [
    'required',
    'Is empty, so the amount to invoice is not known.',
    '沒有填寫，無法得知要開立的金額。',
  ],
  sum_as_line: [
    'not_allowed',
    '"{0}" would be invoiced on top of the lines that it adds up. Delete the row.',
    '「{0}」會被當成品項重複開立，請刪除這一列。',
  ],
  line_mismatch: [
    'amount_mismatch',
    'Is {0}, but quantity × price is {1}.',
    '金額是 {0}，但數量 × 單價是 {1}。',
  ],
  sum_mismatch: [
    'amount_mismatch',
    'Is {0}, but the order adds up to {1}.',
    '檔案上是 {0}，但訂單各項加總是 {1}。',
  ],
  unknown_status: [
    'invalid_choice',
    '"{0}" does not tell us whether the order is to be invoiced. If it is, change it to 已完成.',
    '無法從「{0}」判斷這筆訂單是否該開立發票。若要開立，請改為「已完成」。',
  ],
  returned: [
    'not_allowed',
    '"{0}" shows a return or a refund. Issue what the buyer kept by hand or with our template.',
    '「{0}」表示有退貨或退款。請依買方實際保留的商品，手動開立或改用範本匯入。',
  ],
  asked_in_note: [
    'required',
    '"{0}" seems to ask for a tax ID, a carrier or a donation. Add a column 買方統編, 載具號碼 or 捐贈碼 and put it there, or else clear the note.',
    '「{0}」似乎要打統編、存載具或捐贈。請加上「買方統編」、「載具號碼」或「捐贈碼」欄並填入；不需要的話，請清空備註。',
  ],

  other_total: [
    'amount_mismatch',
    'The order comes to {0}, but its invoice is for {1}. If this is another order, give it a new number. If the order has changed, void the invoice and bring the file again.',
    '這筆訂單是 {0} 元，已開立的發票卻是 {1} 元。若是另一筆訂單，請改用新的編號；若是訂單有變更，請作廢發票後重新匯入。',
  ],
  other_content: [
    'duplicate',
    'The invoice for this number has other goods or another buyer. If this is another order, give it a new number. If the order has changed, void the invoice and bring the file again.',
    '這個編號已開立的發票，品項或買方與檔案不同。若是另一筆訂單，請改用新的編號；若是訂單有變更，請作廢發票後重新匯入。',
  ],
  called_off: [
    'not_allowed',
    'The file shows a cancellation or a refund, but the invoice for {0} still stands. If it covers what was paid back, void it or give an allowance.',
    '檔案顯示訂單已取消或有退款，但 {0} 元的發票仍然有效。若發票包含退還的金額，請作廢或開立折讓。',
  ],
  lost_called_off: [
    'not_allowed',
    'The file shows a cancellation or a refund, but this order has invoice {0}, which a restored backup lacks. It cannot be voided or refunded here. If it covers what was paid back, tell your bookkeeper.',
    '檔案顯示訂單已取消或有退款，但這筆訂單開過發票 {0}，而發票在還原備份時遺失，無法在這裡作廢或折讓。若發票包含退還的金額，請告知記帳人員。',
  ],
  lost_in_doubt: [
    'not_allowed',
    'This order had invoice {0}, which a restored backup lacks. It may have been voided, or never uploaded. Look on the platform. If the order has no valid invoice there, issue it by hand or give it a new number.',
    '這筆訂單開過發票 {0}，但發票在還原備份時遺失，可能已作廢或沒有上傳。請到平台查詢；這筆訂單若沒有有效的發票，請手動開立，或改用新的編號匯入。',
  ],
} satisfies Record<string, Wording>;

export type Cause = keyof typeof FAULTS;
