import { AppRegistry } from 'react-native'
import { createPlayer } from '@/plugins/player'

/** The real player, with a record of what it says. Loads are numbered from 1. */
export function watchPlayer () {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockClear().mockImplementation(() => {})
  const player = createPlayer()
  const events = []
  let lastId = 0
  player.subscribe(event => events.push(event))
  const eventsOf = (loadId, ...types) => events.filter(event => event.loadId === loadId && types.includes(event.type))

  return {
    ...player,
    plugin: player,
    events,
    registerTask,
    load: (url, request = {}) =>
      player.load({
        loadId: ++lastId,
        source: { url },
        title: 'Night Tram',
        artist: 'Odessa Vale',
        positionMs: 0,
        autoplay: true,
        ...request,
      }),
    statuses: (loadId = lastId) => eventsOf(loadId, 'status', 'error').map(event => event.status ?? 'error'),
    status: () => eventsOf(lastId, 'status').at(-1).status,
    progress: () => eventsOf(lastId, 'progress').map(event => [event.positionMs, event.durationMs]),
  }
}
