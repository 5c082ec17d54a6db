import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import type { Cover } from '../cover'

export const cover: Cover = async render => {
  const dialog = document.body.appendChild(document.createElement('dialog'))
  const root = createRoot(dialog)
  // The content must be there for the dialog to move the focus into it.
  flushSync(() => root.render(render(() => dialog.close())))
  dialog.showModal()

  await new Promise(resolve => dialog.addEventListener('close', resolve))
  root.unmount()
  dialog.remove()
}
