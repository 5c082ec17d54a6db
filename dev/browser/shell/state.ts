import { shallowEqual } from 'react-redux'
import type { OpenScreen } from '@/navigation/stage'
import { isModal, ROUTES } from '@/screens/routes'
import type { RootName, Route, ScreenName, TabName } from '@/types/navigation'

export interface Entry extends OpenScreen {
  routeProps?: object
  /** The tab whose stack holds it. Roots, sheets and dialogs have none. */
  tab?: TabName
}

export interface NavigationState {
  /** In the order of opening. A tab opens when it is first selected. */
  entries: Entry[]
  tab?: TabName
}

let lastId = 0

function createEntry (name: ScreenName, rest?: Pick<Entry, 'routeProps' | 'tab'>): Entry {
  return { id: String(++lastId), name, ...rest }
}

const withoutModals = (entries: Entry[]) => entries.filter(({ name }) => !isModal(name))

export function stageOf ({ entries, tab }: NavigationState): Entry[] {
  const stack = withoutModals(entries).filter(entry => entry.tab === tab)
  return [...stack.slice(-1), ...entries.filter(({ name }) => isModal(name))]
}

/** Goes to a tab as it was left. */
export function switchTab ({ entries }: NavigationState, tab: TabName): NavigationState {
  const kept = withoutModals(entries)
  return { tab, entries: kept.some(({ name }) => name === tab) ? kept : [...kept, createEntry(tab, { tab })] }
}

/** Goes to a tab's own screen. */
export function selectTab ({ entries }: NavigationState, tab: TabName): NavigationState {
  return switchTab({ entries: entries.filter(entry => entry.tab !== tab || entry.name === tab) }, tab)
}

export function setRoot (root: RootName, tab: TabName): NavigationState {
  return root === 'Tabs' ? switchTab({ entries: [] }, tab) : { entries: [createEntry(root)] }
}

export function open (state: NavigationState, ...[name, routeProps]: Route): NavigationState {
  const { entries, tab } = state
  const top = stageOf(state).at(-1)
  // A double tap opens nothing twice, but one artist's page may lead to another's.
  if (top?.name === name && (isModal(name) || shallowEqual(top.routeProps, routeProps))) return state
  return isModal(name)
    ? { tab, entries: [...entries, createEntry(name, { routeProps })] }
    : { tab, entries: [...withoutModals(entries), createEntry(name, { routeProps, tab })] }
}

const isPermanent = ({ name }: Entry) => ['root', 'tab'].includes(ROUTES[name].kind)

export function close (state: NavigationState, id: string): NavigationState {
  return { ...state, entries: state.entries.filter(entry => entry.id !== id || isPermanent(entry)) }
}
