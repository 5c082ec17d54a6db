import { AppState, DeviceEventEmitter, Platform } from 'react-native'
import { engine } from './trackPlayerEngine'

export const platforms = ['android', 'ios']

const appStateListeners = new Set()

export function setAppState (state) {
  AppState.currentState = state
  appStateListeners.forEach(listener => listener(state))
}

/** Lets commands, buffering and events run their course. */
export const settle = (ms = 50) => jest.advanceTimersByTimeAsync(ms)

/** Gives each test of the enclosing block a fresh phone, with the app on screen and the clock in hand. */
export function runOnPhone (platform) {
  beforeEach(() => {
    jest.useFakeTimers()
    jest.replaceProperty(Platform, 'OS', platform)
    AppState.currentState = 'active'
    AppState.addEventListener = (_, listener) => {
      appStateListeners.add(listener)
      return { remove: () => appStateListeners.delete(listener) }
    }
    engine.reset()
  })

  afterEach(() => {
    appStateListeners.clear()
    DeviceEventEmitter.removeAllListeners()
    jest.clearAllTimers()
    jest.useRealTimers()
  })
}
