import { spawnSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { extname, join } from 'node:path'
import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'

const LANGUAGES: Record<string, string | undefined> = { '.kt': 'kotlin', '.swift': 'swift' }
/** Swift's grammar doesn't allow these everywhere that the compiler does. */
const COMPILER_DIRECTIVE = /^[ \t]*#(if|elseif|else|endif)\b.*$/gm

registerDynamicLanguage({ kotlin, swift })

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(path => join(folder, path))

const filesChangedBy = (patch: string) => readFileSync(patch, 'utf8').match(/(?<=^\+\+\+ b\/).+/gm) ?? []

/** The parser marks what it can't read, and puts in an empty token for one that is missing. */
function findFault (node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return node
  return node.children().map(findFault).find(Boolean)
}

/** Says where a Kotlin file, a Swift file or a Podfile first fails to parse, if it does. */
export function findSyntaxError (path: string): string | undefined {
  const language = LANGUAGES[extname(path)]
  if (language) {
    const fault = findFault(parse(language, readFileSync(path, 'utf8').replace(COMPILER_DIRECTIVE, '')).root())
    return fault && `${path}:${fault.range().start.line + 1}: syntax error`
  }
  const { error, status, stderr } = spawnSync('ruby', ['-c', path], { encoding: 'utf8' })
  if (error) throw new Error(`Checking ${path} needs Ruby on the PATH.`, { cause: error })
  return status === 0 ? undefined : stderr
}

/** Covers the app's own native code, and the files of libraries that it patches. */
export function checkNativeSyntax (): void {
  const sources = ['android/app/src', 'ios/Riffdeck'].flatMap(filesIn)
  const patched = filesIn('patches').flatMap(filesChangedBy)
  const paths = [...sources, ...patched].filter(path => LANGUAGES[extname(path)]).concat('ios/Podfile')

  const errors = paths.flatMap(path => findSyntaxError(path) ?? [])
  if (errors.length > 0) throw new Error(errors.join('\n'))
  console.log(`native: ${paths.length} Kotlin, Swift and Ruby files parse`)
}
