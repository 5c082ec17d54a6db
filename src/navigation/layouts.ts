import type { Layout } from 'react-native-navigation'
import { TABS } from '@/screens/routes'
import type { ScreenName, TabName } from '@/types/navigation'
import { screenOptions, tabOptions } from './options'

export const TABS_ID = 'Tabs'

export const stackId = (tab: TabName) => `${tab}Stack`

export const screenLayout = (name: ScreenName, routeProps?: object): Layout =>
  ({ component: { name, passProps: { routeProps }, options: screenOptions(name) } })

export const tabsLayout = (selected: TabName): Layout => ({
  bottomTabs: {
    id: TABS_ID,
    options: { bottomTabs: { currentTabIndex: TABS.indexOf(selected) } },
    children: TABS.map(tab => ({ stack: { id: stackId(tab), options: tabOptions(tab), children: [screenLayout(tab)] } })),
  },
})
