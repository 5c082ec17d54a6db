import 'expo'
import { createRoot } from 'react-dom/client'
import { start } from '@/app'
import { cacheFolder } from './browser/cacheFolder'
import { cover } from './browser/cover'
import { dialogs } from './browser/dialogs'
import { files } from './browser/files'
import { Gradient } from './browser/Gradient'
import { obeyAirplaneMode } from './browser/offline'
import { createBrowserShell } from './browser/shell'
import { Workbench } from './browser/workbench'
import { createStandIns } from './services'
import { parseSwitches } from './switches'

const root = createRoot(document.body.appendChild(Object.assign(document.createElement('div'), { id: 'root' })))
const switches = () => parseSwitches(location.search)

const fillsPage = new URLSearchParams(location.search).get('frame') === '0' ||
  matchMedia('(width < 900px) or (height < 500px) or (pointer: coarse)').matches

if (fillsPage) {
  if (window.frameElement) obeyAirplaneMode(window.frameElement)
  const usesCatalog = document.body.dataset.catalog === 'true'
  start(
    createStandIns({ switches, origin: location.origin, usesCatalog, cover }),
    { shell: createBrowserShell(root), Gradient, files, dialogs, cacheFolder },
  )
} else {
  root.render(<Workbench initialSwitches={switches()} />)
}
