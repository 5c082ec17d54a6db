import { createElement } from 'react'
import LinearGradient from 'react-native-linear-gradient'
import { createNativeShell } from '@/navigation'
import { createCacheFolder } from '@/plugins/cacheFolder'
import { dialogs } from '@/plugins/dialogs'
import { files } from '@/plugins/files'
import { logUncaughtErrors } from '@/plugins/uncaughtErrors'
import type { GradientProps } from '@/types/host'
import type { Platform } from '@/types/platform'

const Gradient = (props: GradientProps) => createElement(LinearGradient, props)

/** The parts of the app that need Android or iOS. */
export const createPhone = (): Platform => ({
  shell: createNativeShell(),
  Gradient,
  files,
  dialogs,
  cacheFolder: createCacheFolder(),
  logUncaughtErrors,
})
