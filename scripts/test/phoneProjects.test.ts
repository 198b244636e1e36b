// No native build runs in CI, so nothing else would notice these mistakes.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import app from '../../mobile/app.json';

const read = file => readFileSync(file, 'utf8');
const captures = (file, pattern) =>
  [...read(file).matchAll(pattern)].map(match => match[1]);

const ANDROID = 'mobile/android/app/src/main';
const XCODE_PROJECT = 'mobile/ios/FlightSchool.xcodeproj/project.pbxproj';
const INFO_PLIST = 'mobile/ios/FlightSchool/Info.plist';

test.each([
  ['mobile/android/settings.gradle', /includeBuild\(["'](.+?)["']/g, 2],
  ['mobile/android/app/build.gradle', /\bfile\("(.+?)"/g, 6],
])('every path in %s exists', (file, pattern, count) => {
  const paths = captures(file, pattern);
  expect(paths).toHaveLength(count);
  expect(paths.filter(path => !existsSync(join(dirname(file), path)))).toEqual(
    [],
  );
});

test('every source file and resource of the Xcode project exists', () => {
  const paths = captures(
    XCODE_PROJECT,
    /path = "?((?:FlightSchool|\.\.)\/[^";]+)/g,
  );
  expect(paths).toContain('FlightSchool/Info.plist');
  expect(paths.filter(path => !existsSync(`mobile/ios/${path}`))).toEqual([]);
});

test('every resource that Android refers to exists', () => {
  const files = readdirSync(ANDROID, { recursive: true })
    .filter(file => file.endsWith('.xml'))
    .map(file => join(ANDROID, file));
  const defined = files.flatMap(file => [
    file.replace(/.*res\/([a-z]+)[^/]*\/(\w+)\.xml/, '$1/$2'),
    ...captures(file, /<(\w+ name="\w+)"/g).map(tag =>
      tag.replace(' name="', '/'),
    ),
  ]);
  const used = files
    .flatMap(file => captures(file, /@(\w+\/\w+)/g))
    .filter(name => !name.includes('/abc_')); // AppCompat's own
  expect(used).toContain('mipmap/ic_launcher');
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});

test('iOS bundles and declares every font', () => {
  const fonts = readdirSync('mobile/assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  const icons = readdirSync(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  expect(captures(INFO_PLIST, /<string>(.+\.ttf)</g).sort()).toEqual(
    [...fonts, ...icons].sort(),
  );
  for (const font of fonts) {
    expect(read(XCODE_PROJECT)).toContain(`/* ${font} in Resources */,`);
  }
});

test.each([
  `${ANDROID}/java/app/flightschool/MainActivity.kt`,
  'mobile/ios/FlightSchool/SceneDelegate.swift',
])('%s starts the component that index.js registers', file => {
  expect(read(file)).toContain(`"${app.name}"`);
});

describe('SERVER_URL', () => {
  const compile = env =>
    execFileSync(
      process.execPath,
      [
        '-p',
        "require('@babel/core').transformFileSync('src/platform/serverUrl.ts').code",
      ],
      { cwd: 'mobile', env, encoding: 'utf8', stdio: 'pipe' },
    );

  test('is written into a release, less its last slash', () => {
    const SERVER_URL = 'https://school.example/';
    expect(compile({ BABEL_ENV: 'production', SERVER_URL })).toContain(
      '"https://school.example"',
    );
  });

  test.each(['', 'http://school.example'])('"%s" stops a release', url => {
    expect(() => compile({ BABEL_ENV: 'production', SERVER_URL: url })).toThrow(
      'Release builds need HTTPS',
    );
  });

  test('may be plain HTTP in development', () => {
    expect(compile({ SERVER_URL: 'http://localhost:4000' })).toContain(':4000');
  });
});
