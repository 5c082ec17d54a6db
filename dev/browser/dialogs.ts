import type { FileDialogs, PickedFile } from '@/types/files'
import { fileAt } from './files'

const toPickedFile = (file: File): PickedFile => ({ uri: URL.createObjectURL(file), name: file.name, size: file.size })

function choose (options: { accept?: string, multiple?: boolean }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options })
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove()
      resolve(Array.from(input.files ?? [], toPickedFile))
    }
    document.body.append(input)
    input.click()
  })
}

export const dialogs: FileDialogs = {
  pickAudio: () => choose({ accept: 'audio/*,.mp3,.wav,.m4a', multiple: true }),

  pickDocument: async () => (await choose({}))[0],

  release: async file => URL.revokeObjectURL(file.uri),

  async save (path, mimeType) {
    const file = await fileAt(path)
    // The download outlasts this call, and the caller may remove the file, so the browser gets a copy of its own.
    const bytes = file.stream().pipeThrough(new TransformStream())
    const copy = await new Response(bytes, { headers: { 'Content-Type': mimeType } }).blob()
    const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(copy), download: file.name })
    link.click()
    URL.revokeObjectURL(link.href)
    return true
  },
}
