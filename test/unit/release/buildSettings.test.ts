import { spawnSync } from 'node:child_process'
import { version } from '../../../package.json'

const catalog = { EXPO_PUBLIC_CATALOG_URL: 'https://catalog.example/api' }
const signing = {
  RIFFDECK_KEYSTORE: __filename,
  RIFFDECK_KEYSTORE_PASSWORD: 'one',
  RIFFDECK_KEY_ALIAS: 'upload',
  RIFFDECK_KEY_PASSWORD: 'two',
}

const script = ['--import', 'tsx', 'scripts/buildSettings.ts']
const ask = (command, env = {}) => spawnSync(process.execPath, [...script, command], { env, encoding: 'utf8' })
const refusal = name => ({ status: 1, stderr: expect.stringContaining(`error: Set ${name} to `) })

test('the version and build number come from package.json', () => {
  const [major, minor, patch] = version.split('.').map(Number)
  expect(ask('version').stdout).toBe(`${version}\n`)
  expect(Number(ask('build-number').stdout)).toBe(major * 1e6 + minor * 1e3 + patch)
})

test('a build number can be given, if it is one', () => {
  expect(ask('build-number', { RIFFDECK_BUILD_NUMBER: '4711' }).stdout).toBe('4711\n')
  expect(ask('build-number', { RIFFDECK_BUILD_NUMBER: '1.2' })).toMatchObject(refusal('RIFFDECK_BUILD_NUMBER'))
})

test('a release with all of its settings goes ahead', () => {
  expect(ask('check-ios', catalog).status).toBe(0)
  expect(ask('check-android', { ...catalog, ...signing }).status).toBe(0)
})

test.each([
  undefined, 'http://catalog.example', 'catalog.example',
])('a release with the catalog at %p is refused', address => {
  expect(ask('check-ios', { EXPO_PUBLIC_CATALOG_URL: address })).toMatchObject(refusal('EXPO_PUBLIC_CATALOG_URL'))
})

test('an Android release names every missing setting at once', () => {
  const result = ask('check-android', { RIFFDECK_KEYSTORE: 'missing.jks', RIFFDECK_KEY_ALIAS: '' })
  for (const name of Object.keys({ ...catalog, ...signing })) expect(result).toMatchObject(refusal(name))
})
