import TrackPlayer from 'react-native-track-player'
import type { LoadRequest, PlayerEvent } from '@/types/player'
import { readPlayer, type Status } from './reading'

/** Three missed progress ticks. */
const SILENCE_MS = 1500

/** An empty `url` or `artwork` crashes Android, where an address that leads nowhere only fails. */
function describeTrack ({ source: { url, headers, artworkUrl }, title, artist }: LoadRequest) {
  return {
    track: { url: url.trim() || 'about:blank', title, artist, ...(headers && { headers }) },
    // Given with the track, a slow cover could land on a later song in iOS. Given apart, the next one cancels it.
    lockScreen: { title, artist, ...(artworkUrl?.trim() && { artwork: artworkUrl }) },
  }
}

/** One song's time in the player. Once closed, it sends and reports nothing more. */
export class Load {
  /** iOS hands a seek that it hasn't made yet, or the position of a failure, on to the next song. */
  mayLeavePosition = false

  private readonly loadId: number
  private readonly emit: (event: PlayerEvent) => void
  /** What the next command has to wait for, if anything. */
  private pending: Promise<unknown> | undefined
  private commandCount = 0
  private isClosed = false
  private wantsSound = false
  private status?: Status
  /** Stands for the position until the song moves on from there, since iOS seeks in its own time. */
  private soughtMs?: number
  private silenceTimer?: ReturnType<typeof setTimeout>

  constructor (loadId: number, playerReady: Promise<unknown> | undefined, emit: (event: PlayerEvent) => void) {
    this.loadId = loadId
    this.pending = playerReady
    this.emit = emit
  }

  /** The player takes calls in order, so these are sent together and none waits for an answer to the last. */
  start (request: LoadRequest, inheritsPosition: boolean) {
    const { track, lockScreen } = describeTrack(request)
    const mustSeek = request.positionMs > 0 || inheritsPosition
    this.mayLeavePosition = inheritsPosition
    this.wantsSound = request.autoplay
    if (mustSeek) this.soughtMs = request.positionMs

    this.send(() => Promise.all([
      // A phone that was playing goes straight on with the new song.
      (mustSeek || !this.wantsSound) && TrackPlayer.pause(),
      TrackPlayer.load(track),
      TrackPlayer.setVolume(request.source.volume ?? 1),
      mustSeek && this.seekNow(request.positionMs),
      this.playOrPause(),
      TrackPlayer.updateNowPlayingMetadata(lockScreen),
    ]))
    this.report(request.autoplay ? 'loading' : 'paused')
  }

  /** A load that is over can still be silenced, in case only a command failed and the sound goes on. */
  setWantsSound (wantsSound: boolean) {
    this.wantsSound = wantsSound && !this.isOver
    this.send(() => this.playOrPause())
    this.report(wantsSound ? 'loading' : 'paused')
  }

  seek (positionMs: number) {
    this.soughtMs = positionMs
    this.send(() => this.seekNow(positionMs))
  }

  onTick () {
    if (this.status === 'playing' && !this.pending) this.soughtMs = undefined
    void this.refresh()
  }

  /** The library's events name no song and can come late, so they only prompt this fresh reading. */
  async refresh (lastHeardAtMs?: number) {
    if (this.isOver || this.pending) return
    const { commandCount } = this
    const isOutdated = () => this.isOver || commandCount !== this.commandCount
    const reading = await readPlayer().catch(error => this.fail(error))
    if (!reading || isOutdated()) return
    if (reading.status === 'failed') return this.report('failed')

    const { status, positionMs, durationMs, bufferedMs } = reading
    // During a call Android goes on saying `Playing`. Only its clock stops.
    const isInCall = status === 'playing' && positionMs === lastHeardAtMs
    clearTimeout(this.silenceTimer)
    if (status === 'playing' && !isInCall) this.silenceTimer = setTimeout(() => this.refresh(positionMs), SILENCE_MS)

    const reachedMs = status === 'ended' ? durationMs : this.soughtMs ?? positionMs
    const progress = { positionMs: Math.min(reachedMs, durationMs || Infinity), durationMs, bufferedMs }
    this.emit({ type: 'progress', loadId: this.loadId, ...progress })
    // A listener may have answered the progress with a command.
    if (!isOutdated()) this.report(isInCall ? 'paused' : status)
  }

  close () {
    this.isClosed = true
    clearTimeout(this.silenceTimer)
  }

  private get isOver () {
    return this.isClosed || this.status === 'failed' || this.status === 'ended'
  }

  private async playOrPause () {
    // A browser answers `play` only once there is sound, and a pause can't wait for that.
    if (this.wantsSound) TrackPlayer.play().catch(error => this.fail(error))
    else await TrackPlayer.pause()
  }

  private seekNow (positionMs: number) {
    this.mayLeavePosition = positionMs > 0
    return TrackPlayer.seekTo(positionMs / 1000)
  }

  /** A command goes at once, unless an earlier one is unanswered. A newer load never waits for this one's. */
  private send (command: () => Promise<unknown>) {
    const run = async () => this.isClosed ? undefined : command()
    const answer = this.pending?.then(run) ?? run()
    // Counted afterwards, which voids any reading that a browser prompts from inside the command.
    const number = ++this.commandCount
    this.pending = answer
      .catch(error => this.fail(error))
      .then(() => {
        if (number !== this.commandCount) return
        this.pending = undefined
        void this.refresh()
      })
  }

  private fail (cause: unknown) {
    // This is how a browser says that the source is at fault.
    const isBadSource = cause instanceof Error && cause.name === 'NotSupportedError'
    if (!isBadSource) this.emit({ type: 'fault', cause })
    this.report('failed')
  }

  private report (status: Status) {
    if (this.isOver || status === this.status) return
    this.status = status
    this.mayLeavePosition ||= status === 'failed'
    const { loadId } = this
    this.emit(status === 'failed' ? { type: 'error', loadId } : { type: 'status', loadId, status })
  }
}
