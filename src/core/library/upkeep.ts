import { libraryForgotten, libraryOutdated } from '@/store/library/slice'
import type { Thunk } from '../context'

/** Songs and playlists belong to one subscription. Play orders are the listener's own, and stay in storage. */
export const forgetLibrary = (): Thunk => dispatch => {
  dispatch(libraryForgotten())
}

/** Another app may have changed the library while this one was away. */
export const outdateLibrary = (): Thunk => dispatch => {
  dispatch(libraryOutdated('all'))
}

export const retryLibrary = (): Thunk => dispatch => {
  dispatch(libraryOutdated('failed'))
}
