// The steps of a phone build that need no SDK: native syntax, autolinking, codegen, bundling and the Hermes compiler.
import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { z } from 'zod'
import { dependencies } from '../package.json'
import { checkNativeSyntax } from './checkNativeSyntax'

type Platform = 'android' | 'ios'

const OUT = resolve('out/bundles')
const CATALOG_URL = 'https://catalog.example'
const DEV_ONLY = /^\/?(dev|test|bench|scripts)\//
const HERMESC_FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' }
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform] ?? 'linux64-bin'}/hermesc`

const sourceMapSchema = z.object({ sources: z.array(z.string()) })
const linkedSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) })
const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) })

const sizeOf = (path: string) => `${(statSync(path).size / 1e6).toFixed(1)} MB`

function run (command: string, args: string[]) {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_CATALOG_URL: CATALOG_URL }
  const { status, error, stdout, stderr } = spawnSync(command, args, { env, encoding: 'utf8', maxBuffer: Infinity })
  if (status !== 0) throw new Error(`${command} ${args.join(' ')} failed.\n${error?.message ?? stdout + stderr}`)
  return stdout
}

const runTool = (tool: string, ...args: string[]) => run(process.execPath, [join('node_modules', tool), ...args])

function checkLinking (platform: Platform) {
  const autolink = (command: string): unknown =>
    JSON.parse(runTool('expo/bin/autolinking', command, '--json', '--platform', platform))
  const linked = linkedSchema.parse(autolink('react-native-config')).dependencies
  const { modules } = expoModulesSchema.parse(autolink('resolve'))
  const native = Object.keys(dependencies).filter(name => existsSync(join('node_modules', name, 'android')))
  const missing = native.filter(name => !(name in linked) && !modules.some(({ packageName }) => packageName === name))
  if (missing.length > 0) throw new Error(`Autolinking for ${platform} misses ${missing.join(', ')}.`)

  runTool('react-native/cli.js', 'codegen', '--platform', platform, '--outputPath', join(OUT, `codegen-${platform}`))
  console.log(`${platform}: ${native.length} native libraries link, and codegen runs`)
}

function bundle (platform: Platform, entry: string, { isDebug }: { isDebug: boolean }) {
  const path = join(OUT, `${platform}-${isDebug ? 'debug' : 'release'}.js`)
  runTool('expo/bin/cli', 'export:embed', '--platform', platform, '--entry-file', resolve(entry),
    '--dev', String(isDebug), '--minify', 'false', '--bundle-output', path, '--sourcemap-output', `${path}.map`)
  // The compiler refuses syntax and regular expressions that Hermes can't run.
  run(HERMESC, [isDebug ? '-O0' : '-O', '-w', '-emit-binary', '-out', `${path}.hbc`, path])
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${path}.map`, 'utf8')))
  const sizes = `${sizeOf(path)} of JavaScript, ${sizeOf(`${path}.hbc`)} of bytecode`
  console.log(`${platform}: ${entry} is ${sources.length} modules, ${sizes}`)
  return { code: readFileSync(path, 'utf8'), devFiles: sources.filter(source => DEV_ONLY.test(source)) }
}

function checkBundles (platform: Platform) {
  const release = bundle(platform, 'index.js', { isDebug: false })
  if (release.devFiles.length > 0) {
    throw new Error(`The ${platform} release holds development files:\n${release.devFiles.join('\n')}`)
  }
  if (!release.code.includes(CATALOG_URL)) {
    throw new Error(`The ${platform} release doesn't hold the catalog address that it was built with.`)
  }

  const debug = bundle(platform, 'dev/phone.ts', { isDebug: true })
  if (debug.devFiles.length === 0) {
    throw new Error("Even the dev entry's source map names no development file, so the release is unchecked.")
  }
}

try {
  checkNativeSyntax()
  if (spawnSync(HERMESC, ['-version']).status !== 0) {
    throw new Error(`The Hermes compiler can't run on ${process.platform} ${process.arch}. ` +
      'It is published for macOS, and for Linux and Windows on x64.')
  }
  mkdirSync(OUT, { recursive: true })
  for (const platform of ['android', 'ios'] as const) {
    checkLinking(platform)
    checkBundles(platform)
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
}
