/** A Player that answers a moment later, as a real one does. `sources` decides how an address fares. */
export function createPlayerDouble (sources) {
  let listener
  let request
  let wantsSound = false

  const report = (loaded, event) => sources.latency().then(() => listener({ ...event, loadId: loaded.loadId }))

  const progressAt = positionMs =>
    ({ type: 'progress', positionMs, durationMs: sources.lengthMs, bufferedMs: sources.bufferedMs ?? sources.lengthMs })

  function sound () {
    const { url } = request.source
    wantsSound = !sources.isBroken(url)
    if (!wantsSound) return report(request, { type: 'error' })
    if (sources.stalls(url)) return
    report(request, progressAt(request.positionMs))
    report(request, { type: 'status', status: 'playing' })
  }

  const player = {
    loads: [],
    seeks: [],
    /** The request that can be heard. */
    get sounding () { return wantsSound && !sources.stalls(request.source.url) ? request : undefined },

    prepare () {},
    load (next) {
      player.loads.push(request = next)
      wantsSound = false
      if (next.autoplay) sound()
    },
    play () { if (request) sound() },
    pause () {
      wantsSound = false
      if (request) player.emit({ type: 'status', status: 'paused' })
    },
    seek (positionMs) { player.seeks.push(positionMs) },
    stop () {
      wantsSound = false
      request = undefined
    },
    subscribe (next) { listener = next },

    emit: event => listener({ ...(!event.type.startsWith('remote') && { loadId: request.loadId }), ...event }),
    reach: positionMs => player.emit(progressAt(positionMs)),
    finish () {
      wantsSound = false
      player.emit({ type: 'status', status: 'ended' })
    },
  }
  return player
}
