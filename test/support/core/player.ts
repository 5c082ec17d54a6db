import type { LoadRequest, PlayerEvent } from '@/types/player'

/** How each address fares. */
export interface Sources {
  isBroken: (url: string) => boolean
  stalls: (url: string) => boolean
  lengthMs: number
  bufferedMs?: number
  latency: () => Promise<void>
}

/** A `PlayerEvent` whose `loadId` the double fills in. */
interface BareEvent extends Record<string, unknown> {
  type: PlayerEvent['type']
}

/** A Player that answers a moment later, as a real one does. */
export function createPlayerDouble (sources: Sources) {
  let listener: (event: PlayerEvent) => void
  let request: LoadRequest | undefined
  let wantsSound = false

  const report = ({ loadId }: LoadRequest, event: BareEvent) =>
    sources.latency().then(() => listener({ ...event, loadId } as PlayerEvent))

  const progressAt = (positionMs: number): BareEvent =>
    ({ type: 'progress', positionMs, durationMs: sources.lengthMs, bufferedMs: sources.bufferedMs ?? sources.lengthMs })

  function sound (loaded: LoadRequest) {
    const { url } = loaded.source
    wantsSound = !sources.isBroken(url)
    if (!wantsSound) return report(loaded, { type: 'error' })
    if (sources.stalls(url)) return
    report(loaded, progressAt(loaded.positionMs))
    report(loaded, { type: 'status', status: 'playing' })
  }

  const player = {
    loads: [] as LoadRequest[],
    seeks: [] as number[],
    /** The request that can be heard. */
    get sounding () { return wantsSound && request && !sources.stalls(request.source.url) ? request : undefined },

    prepare () {},
    load (next: LoadRequest) {
      player.loads.push(request = next)
      wantsSound = false
      if (next.autoplay) sound(next)
    },
    play () { if (request) sound(request) },
    pause () {
      wantsSound = false
      if (request) player.emit({ type: 'status', status: 'paused' })
    },
    seek (positionMs: number) { player.seeks.push(positionMs) },
    stop () {
      wantsSound = false
      request = undefined
    },
    subscribe (next: typeof listener) { listener = next },

    emit (event: BareEvent) {
      const load = event.type.startsWith('remote') ? {} : { loadId: request!.loadId }
      listener({ ...load, ...event } as PlayerEvent)
    },
    reach (positionMs: number) { player.emit(progressAt(positionMs)) },
    finish () {
      wantsSound = false
      player.emit({ type: 'status', status: 'ended' })
    },
  }
  return player
}
