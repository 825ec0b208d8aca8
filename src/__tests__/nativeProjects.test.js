// A mismatch between these files and the app's code shows only on a device.
import { readdirSync, readFileSync } from 'node:fs';

const infoPlist = readFileSync('ios/Hayani/Info.plist', 'utf8');
const xcodeProject = readFileSync('ios/Hayani.xcodeproj/project.pbxproj', 'utf8');
const androidManifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const fontFileNames = readdirSync('src/assets/fonts').filter(name => /\.[ot]tf$/.test(name));

test.each(fontFileNames)('iOS bundles and registers %s', fileName => {
    expect(xcodeProject).toContain(`${fileName} in Resources`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test('every iOS permission text has a Korean translation', () => {
    const koreanStrings = readFileSync('ios/Hayani/ko.lproj/InfoPlist.strings', 'utf8');
    const listPermissionKeys = text => text.match(/NS\w+UsageDescription/g).sort();

    expect(listPermissionKeys(koreanStrings)).toEqual(listPermissionKeys(infoPlist));
});

test('both projects register the URL scheme of shared links', () => {
    expect(infoPlist).toContain('<string>hayani</string>');
    expect(androidManifest).toContain('android:scheme="hayani"');
});

test('Android does not declare CAMERA, which would make the photo picker require it', () => {
    expect(androidManifest).not.toContain('android.permission.CAMERA');
});

test("iOS has the permission text without which a web view's Save to Photos crashes", () => {
    expect(infoPlist).toContain('NSPhotoLibraryAddUsageDescription');
});
