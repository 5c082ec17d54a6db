import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { findSyntaxError } from '../../../scripts/checkNativeSyntax'

const folder = mkdtempSync(join(tmpdir(), 'riffdeck-syntax-'))

afterAll(() => rmSync(folder, { recursive: true }))

describe.each([
  'android/app/src/main/java/app/riffdeck/MainApplication.kt',
  'ios/Riffdeck/AppDelegate.swift',
])('%s', path => {
  it('parses', () => {
    expect(findSyntaxError(path)).toBeUndefined()
  })

  it.each([
    ['its last line is lost', text => text.trimEnd().replace(/.*$/, '')],
    ['a bracket is left open', text => text.replace(/\)(?![^]*\))/, '')],
  ])('is refused when %s', (_, damage) => {
    const copy = join(folder, basename(path))
    writeFileSync(copy, damage(readFileSync(path, 'utf8')))
    expect(findSyntaxError(copy)).toContain(copy)
  })
})
