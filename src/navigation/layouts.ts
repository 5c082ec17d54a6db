import type { Layout } from 'react-native-navigation'
import { TABS } from '@/screens/routes'
import type { ScreenName, TabName } from '@/types/navigation'
import { screenOptions, tabOptions } from './options'

export const TABS_ID = 'Tabs'

export const stackId = (tab: TabName) => `${tab}Stack`

/** The tab whose stack holds a screen, read from the screen's id. */
export const tabOf = (id: string) => TABS.find(tab => id.startsWith(`${tab}/`))

interface ScreenPlace {
  tab?: TabName
  routeProps?: object
}

let serial = 0

export function screenLayout (name: ScreenName, { tab, routeProps }: ScreenPlace = {}): Layout {
  const id = [tab, name, ++serial].join('/')
  return { component: { id, name, passProps: { routeProps }, options: screenOptions(name) } }
}

export const tabsLayout = (selected: TabName): Layout => ({
  bottomTabs: {
    id: TABS_ID,
    options: { bottomTabs: { currentTabIndex: TABS.indexOf(selected) } },
    children: TABS.map(tab => ({
      stack: { id: stackId(tab), options: tabOptions(tab), children: [screenLayout(tab, { tab })] },
    })),
  },
})
