// Writes the server and the catalog command as one file each, which runs anywhere with Node alone.
import { join } from 'node:path'
import { build } from 'esbuild'
import { failCommand } from '../server/errors'

const ROOT = join(__dirname, '..')
const OUTPUT = join(ROOT, 'out/server')

/** The CommonJS libraries in the bundle expect these. */
const COMMONJS_GLOBALS = `
import { createRequire as createBundleRequire } from 'node:module'
const require = createBundleRequire(import.meta.url)
const __dirname = import.meta.dirname
`

async function main (): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: { server: 'server/main.ts', catalog: 'server/cli.ts' },
    outdir: OUTPUT,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    banner: { js: COMMONJS_GLOBALS.trim() },
    logLevel: 'info',
  })
}

main().catch(failCommand)
