import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/scratch';
import { APP, reactNative } from './tools';

const readIos = (path: string) => readFile(join(APP, 'ios', path), 'utf8');

test('autolinking finds the project and a pod for each native library', async () => {
  const { project, dependencies } = JSON.parse(await reactNative('config'));
  const withPods = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms.ios?.podspecPath,
  );

  expect(project.ios.xcodeProject.name).toMatch(/^EInvoice\./);
  expect(withPods.sort()).toEqual([
    '@react-native-clipboard/clipboard',
    '@react-native-documents/picker',
    'react-native-blob-util',
    'react-native-camera-kit',
    'react-native-get-random-values',
    'react-native-nitro-modules',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-sensitive-info',
    'react-native-share',
    'react-native-svg',
  ]);
});

test('codegen takes every library’s specs, and registers the native views', async () => {
  const folder = scratchFolder();
  await reactNative('codegen', '--platform', 'ios', '--outputPath', folder);

  const provider = 'build/generated/ios/ReactCodegen/RCTThirdPartyComponentsProvider.mm';
  const registered = await readFile(join(folder, provider), 'utf8');
  for (const view of ['CKCamera', 'RNPDFPdfView', 'RNSScreenStack', 'RNSVGPath']) {
    expect(registered).toContain(`@"${view}"`);
  }
});

test.each(['en', 'zh-Hant'])('the name and every usage text are in %s', async (language) => {
  const usages = (await readIos('EInvoice/Info.plist')).match(/NS\w+UsageDescription/g) ?? [];
  const strings = await readIos(`EInvoice/${language}.lproj/InfoPlist.strings`);

  expect(usages).toEqual(
    expect.arrayContaining(['NSCameraUsageDescription', 'NSFaceIDUsageDescription']),
  );
  expect(strings.match(/(?<=^")\w+(?=" = ".+";$)/gm)).toEqual(['CFBundleDisplayName', ...usages]);
});
