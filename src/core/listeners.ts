import { type ActionCreatorWithPayload, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectIsReady } from '@/store/app/selectors'
import type { RootState } from '@/store/reducer'
import type { Log } from '@/types/log'
import type { Dispatch, Thunk } from './context'

type Selector<Value> = (state: RootState) => Value
type Effect = () => Thunk<unknown> | UnknownAction
type ActionEffect<Payload> = (payload: Payload, before: RootState) => ReturnType<Effect>

/** The ways to start an effect. One that fails is logged, and the others still run. */
export function createListeners (log: Log) {
  const { middleware, startListening } = createListenerMiddleware<RootState, Dispatch>({
    onError: error => log.error('running an effect', error),
  })

  function onAction<Payload> (actionCreator: ActionCreatorWithPayload<Payload>, ...effects: ActionEffect<Payload>[]) {
    startListening({
      actionCreator,
      async effect ({ payload }, { dispatch, getOriginalState }) {
        await Promise.all(effects.map(async effect => dispatch(effect(payload, getOriginalState()))))
      },
    })
  }

  /** Changes of state count only once the app has booted. */
  function when (happened: (now: RootState, before: RootState) => boolean, ...effects: Effect[]) {
    startListening({
      predicate: (_, now, before) => now !== before && selectIsReady(before) && happened(now, before),
      async effect (_, { dispatch }) {
        await Promise.all(effects.map(async effect => dispatch(effect())))
      },
    })
  }

  const onChange = (select: Selector<unknown>, ...effects: Effect[]) =>
    when((now, before) => !shallowEqual(select(now), select(before)), ...effects)

  const onStart = (select: Selector<boolean>, ...effects: Effect[]) =>
    when((now, before) => select(now) && !select(before), ...effects)

  const onEnd = (select: Selector<boolean>, ...effects: Effect[]) => onStart(state => !select(state), ...effects)

  return { middleware, onAction, when, onChange, onStart, onEnd }
}
