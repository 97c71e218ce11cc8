import { defineTexts } from '../../i18n';

const duration = (seconds: number, second: string, minute: string): string =>
  seconds > 120 ? `${Math.ceil(seconds / 60)} ${minute}` : `${seconds} ${second}`;

export const lockTexts = defineTexts({
  en: {
    locked: 'Locked',
    enter: 'Enter your passcode',
    choose: 'Choose a six-digit passcode',
    repeat: 'Enter it again',
    mismatch: 'The passcodes did not match. Start again.',
    entered: (count: number) => `${count} of 6 digits entered`,
    erase: 'Delete',
    wrong: (left: number) => `Wrong passcode. ${left} ${left === 1 ? 'try' : 'tries'} left.`,
    wait: (seconds: number) =>
      `Too many wrong passcodes. Try again in ${duration(seconds, 's', 'min')}.`,
    useBiometrics: 'Unlock with face or fingerprint',
    biometricPrompt: 'Unlock E-Invoice',
    forgot: 'Forgot passcode?',
    forgotText:
      'The only way in is to erase the server address, API key and passcode from this device. Your invoices stay on the server. You will need an API key to connect again.',
    eraseDevice: 'Erase and start over',
    title: 'Lock',
    enable: 'Passcode lock',
    enableHint: 'Asks for six digits when the app opens or comes back.',
    turnOff: 'Turn off the lock',
    change: 'Change passcode',
    changed: 'Passcode changed',
    biometrics: 'Face or fingerprint unlock',
    noBiometrics: 'Not available on this device, so the passcode is used.',
    notEnrolled: 'The device did not confirm that it is you, so this stays off.',
    limit: 'Background limit',
    minutes: (count: number) => (count === 0 ? 'Immediately' : `${count} min`),
  },
  zh: {
    locked: '已鎖定',
    enter: '請輸入密碼',
    choose: '請設定 6 位數密碼',
    repeat: '請再輸入一次',
    mismatch: '兩次輸入的密碼不同，請重新設定。',
    entered: (count) => `已輸入 ${count} 位，共 6 位`,
    erase: '刪除',
    wrong: (left) => `密碼錯誤，還可以試 ${left} 次。`,
    wait: (seconds) => `錯誤次數過多，請於 ${duration(seconds, '秒', '分鐘')}後再試。`,
    useBiometrics: '用臉部或指紋解鎖',
    biometricPrompt: '解鎖電子發票',
    forgot: '忘記密碼？',
    forgotText:
      '只能清除這台裝置上的伺服器網址、API 金鑰與密碼，再重新連接。發票都還在伺服器上，重新連接時需要 API 金鑰。',
    eraseDevice: '清除並重新設定',
    title: '鎖定',
    enable: '密碼鎖',
    enableHint: '開啟或回到 App 時，須輸入 6 位數密碼。',
    turnOff: '關閉密碼鎖',
    change: '變更密碼',
    changed: '密碼已變更',
    biometrics: '臉部或指紋解鎖',
    noBiometrics: '這台裝置不支援，將使用密碼解鎖。',
    notEnrolled: '裝置沒有完成驗證，這項功能尚未開啟。',
    limit: '離開 App 多久後鎖定',
    minutes: (count) => (count === 0 ? '立即' : `${count} 分鐘`),
  },
});
