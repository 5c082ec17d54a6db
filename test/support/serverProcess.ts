import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'

const ROOT = resolve(__dirname, '../..')

/** Runs a TypeScript file of the project in a process of its own. */
export function runScript (script: string, args: string[], env: Record<string, string>) {
  const options = { cwd: ROOT, env: { ...process.env, ...env } }
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...args], options)
  const output = { stdout: '', stderr: '' }
  child.stdout.setEncoding('utf8').on('data', text => { output.stdout += text })
  child.stderr.setEncoding('utf8').on('data', text => { output.stderr += text })
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }))
  return { child, output, ended }
}

/** Starts a server on a free port of loopback, and resolves once it has printed its address. */
export async function startServerProcess (env: Record<string, string>, script = 'server/main.ts') {
  const { child, output, ended } = runScript(script, [], { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...env })
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /listening at (http:[/\d.:]+)/.exec(output.stdout)?.[1]
      if (address) resolve(address)
    })
    ended.then(() => reject(new Error(output.stderr)), reject)
  })
  return {
    url,
    output,
    stop () {
      child.kill()
      return ended
    },
  }
}
