import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const readProjectFile = filePath => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
const listFiles = (directory, extension) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory)).filter(fileName => fileName.endsWith(extension));

const infoPlist = readProjectFile('ios/Rondo/Info.plist');
const xcodeProject = readProjectFile('ios/Rondo.xcodeproj/project.pbxproj');

// An app built with the iOS 27 SDK crashes at launch without one.
it('declares a scene delegate that exists', () => {
  const [, className] = /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</.exec(infoPlist);

  expect(readProjectFile(`ios/Rondo/${className}.swift`)).toMatch(`class ${className}: UIResponder`);
});

it.each(listFiles('ios/Rondo', '.swift'))('compiles %s', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Sources */,`);
});

it.each(listFiles('assets/fonts', '.ttf'))('bundles and registers %s', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

it("lets the navigator's options control the status bar", () => {
  expect(infoPlist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
});
