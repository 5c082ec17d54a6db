// What Gradle and Xcode ask before a build, so that both follow the same rules.
import { existsSync } from 'node:fs'
import { z } from 'zod'
import { version } from '../package.json'

const required = (meaning: string) => z.string(meaning).min(1, meaning)

const catalog = {
  // A release blocks plain HTTP, so any other address would give an app that finds no music.
  EXPO_PUBLIC_CATALOG_URL: z.url({ protocol: /^https$/, error: "the catalog server's https address" }),
}

const androidSigning = {
  RIFFDECK_KEYSTORE: z.string("the keystore's path").refine(existsSync, 'the path of a keystore that exists'),
  RIFFDECK_KEYSTORE_PASSWORD: required("the keystore's password"),
  RIFFDECK_KEY_ALIAS: required("the signing key's alias"),
  RIFFDECK_KEY_PASSWORD: required("the signing key's password"),
}

/** Xcode shows a line that starts with "error:" among the build's issues. */
function fail (messages: string[]): never {
  messages.forEach(message => console.error(`error: ${message}`))
  process.exit(1)
}

function readEnvironment<Shape extends z.ZodRawShape> (shape: Shape) {
  const { data, error } = z.object(shape).safeParse(process.env)
  if (error) fail(error.issues.map(({ path, message }) => `Set ${path.join()} to ${message}. See docs/releasing.md.`))
  return data
}

/** Version 1.2.3 is build 1002003, unless a second upload of one version needs a number of its own. */
function buildNumber () {
  const { RIFFDECK_BUILD_NUMBER } = readEnvironment({
    RIFFDECK_BUILD_NUMBER: z.string().regex(/^([1-9]\d{0,8})?$/, 'a whole number from 1 to 999999999').optional(),
  })
  if (RIFFDECK_BUILD_NUMBER) return RIFFDECK_BUILD_NUMBER
  const parts = version.split('.', 3).map(part => parseInt(part, 10))
  return String(parts.reduce((total, part) => total * 1000 + part))
}

const commands: Record<string, () => void> = {
  version: () => console.log(version),
  'build-number': () => console.log(buildNumber()),
  'check-android': () => readEnvironment({ ...catalog, ...androidSigning }),
  'check-ios': () => readEnvironment(catalog),
}

const command = commands[process.argv[2] ?? ''] ?? fail([`Name one of: ${Object.keys(commands).join(', ')}.`])
command()
