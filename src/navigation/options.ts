import { Ionicons } from '@react-native-vector-icons/ionicons/static'
import { type Options, OptionsModalPresentationStyle, type OptionsTopBarButton } from 'react-native-navigation'
import { t } from '@/lang'
import { type HeaderButton, ROUTES } from '@/screens/routes'
import { colors, fonts, sizes, type } from '@/theme'
import type { IconName } from '@/types/icon'
import type { ScreenName, TabName } from '@/types/navigation'

const image = (name: IconName) => Ionicons.getImageSourceSync(name, { size: sizes.icon.md })

/** It names no orientation, so that the native projects and the listener's rotation lock decide. */
export const DEFAULT_OPTIONS: Options = {
  layout: { backgroundColor: colors.surface, componentBackgroundColor: colors.page },
  statusBar: { style: 'light', backgroundColor: colors.page },
  // Android doesn't restore this bar's colour after a modal, so it is always clear and shows the layout behind it.
  navigationBar: { drawBehind: false, backgroundColor: colors.clear },
  topBar: {
    background: { color: colors.page },
    title: { color: colors.text, fontFamily: type.title.fontFamily, fontSize: type.title.fontSize },
    backButton: {
      color: colors.cyan,
      displayMode: 'minimal',
      accessibilityLabel: t.navigation.back,
      testID: 'header-Back',
    },
    noBorder: true,
    elevation: 0,
  },
  bottomTabs: {
    backgroundColor: colors.surface,
    titleDisplayMode: 'alwaysShow',
    tabsAttachMode: 'onSwitchToTab',
    // The mini player joins the tabs. iOS 26 would draw it behind them.
    drawBehind: false,
    hideShadow: true,
    elevation: 0,
  },
  bottomTab: {
    iconColor: colors.secondary,
    textColor: colors.secondary,
    selectedIconColor: colors.cyan,
    selectedTextColor: colors.cyan,
    fontFamily: fonts.medium,
    fontSize: type.label.fontSize,
    selectedFontSize: type.label.fontSize,
  },
}

const EDGE_TO_EDGE: Options = {
  statusBar: { drawBehind: true, backgroundColor: colors.clear },
  navigationBar: { drawBehind: true },
}

/** Sheets and dialogs animate themselves. */
export const NO_MODAL_ANIMATION: Options = {
  animations: { showModal: { enter: { enabled: false } }, dismissModal: { exit: { enabled: false } } },
}

const MODAL: Options = {
  ...EDGE_TO_EDGE,
  ...NO_MODAL_ANIMATION,
  layout: { backgroundColor: colors.clear, componentBackgroundColor: colors.clear },
  modalPresentationStyle: OptionsModalPresentationStyle.overCurrentContext,
  // Back then arrives as a button press, for the screen to answer.
  hardwareBackButton: { dismissModalOnPress: false },
}

function headerButton ({ opens, icon }: HeaderButton): OptionsTopBarButton {
  return {
    id: opens,
    icon: image(icon),
    color: colors.cyan,
    accessibilityLabel: t.navigation.titles[opens],
    showAsAction: 'always',
    testID: `header-${opens}`,
  }
}

export function screenOptions (name: ScreenName): Options {
  const route = ROUTES[name]
  switch (route.kind) {
    case 'root':
      return EDGE_TO_EDGE
    case 'sheet':
    case 'dialog':
      return MODAL
    case 'tab':
    case 'page':
      // Both platforms put the first button at the edge.
      return { topBar: { title: { text: route.title }, rightButtons: route.buttons.map(headerButton).reverse() } }
  }
}

export function tabOptions (name: TabName): Options {
  const { title, icon, selectedIcon } = ROUTES[name]
  const icons = { icon: image(icon), selectedIcon: image(selectedIcon) }
  return { bottomTab: { text: title, ...icons, popToRoot: true, testID: `tab-${name}` } }
}
