import { defineTexts } from '../../../i18n';

export const branchTexts = defineTexts({
  en: {
    heldBy: (name: string) => `Handed to ${name}`,
    left: 'Left',
    assign: 'Hand to a branch',
    confirmAssign: 'Hand over',
    assigned: 'Booklets handed over',
    assignText:
      'The branch can sell from them at once. You can take unused ones back until the period is closed.',
    branch: 'Branch',
    takeBack: 'Take back',
    takeBackTitle: 'Take booklets back',
    takenBack: 'Booklets taken back',
    takeBackText: (name: string) => `${name} can no longer sell from them.`,
    booklets: 'Booklets of 50 numbers',
    upTo: (spare: string) => `From 1 to ${spare}`,
    numbers: 'Numbers',
    leftAfter: 'Left in this track',
  },
  zh: {
    heldBy: (name) => `已配給${name}`,
    left: '剩餘',
    assign: '配號給分支機構',
    confirmAssign: '配號',
    assigned: '已配號給分支機構',
    assignText: '分支機構可以立即使用這些號碼。結算前，未使用的整本號碼都可以收回。',
    branch: '分支機構',
    takeBack: '收回',
    takeBackTitle: '收回未使用的號碼',
    takenBack: '已收回號碼',
    takeBackText: (name) => `收回後，${name}就不能再用這些號碼開立發票。`,
    booklets: '本數（每本 50 號）',
    upTo: (spare) => `請輸入 1 到 ${spare}`,
    numbers: '號碼區間',
    leftAfter: '這組字軌還剩',
  },
});
