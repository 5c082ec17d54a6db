import TrackPlayer, { type Track } from 'react-native-track-player'
import type { LoadRequest, PlayerEvent } from '@/types/player'
import { readPlayer, type Status } from './reading'

/** Three missed progress ticks. */
const SILENCE_MS = 1500

/** An empty `url` or `artwork` crashes Android, where an address that leads nowhere only fails. */
const toTrack = ({ source, title, artist, artworkUrl }: LoadRequest): Track => ({
  url: source.url.trim() || 'about:blank',
  title,
  artist,
  ...(source.headers && { headers: source.headers }),
  ...(artworkUrl?.trim() && { artwork: artworkUrl }),
})

/** One song's time in the player. Once closed, it sends and reports nothing more. */
export class Load {
  /** iOS hands a seek that it hasn't made yet, or the position of a failure, on to the next song. */
  mayLeavePosition = false

  private readonly loadId: number
  private readonly emit: (event: PlayerEvent) => void
  private commands: Promise<unknown>
  private unanswered = 0
  private isClosed = false
  private wantsSound = false
  private status?: Status
  /** Stands for the position until the song moves on from there, since iOS seeks in its own time. */
  private soughtMs?: number
  private silenceTimer?: ReturnType<typeof setTimeout>

  constructor (loadId: number, playerReady: Promise<unknown>, emit: (event: PlayerEvent) => void) {
    this.loadId = loadId
    this.commands = playerReady
    this.emit = emit
  }

  start (request: LoadRequest, inheritsPosition: boolean) {
    this.mayLeavePosition = inheritsPosition
    const mustSeek = request.positionMs > 0 || inheritsPosition
    // A phone that was playing goes straight on with the new song.
    if (mustSeek || !request.autoplay) this.send(() => TrackPlayer.pause())
    this.send(() => TrackPlayer.load(toTrack(request)))
    if (mustSeek) this.seek(request.positionMs)
    this.setWantsSound(request.autoplay)
  }

  setWantsSound (wantsSound: boolean) {
    this.wantsSound = wantsSound
    this.send(async () => {
      // A browser answers `play` only once there is sound, and a pause can't wait for that.
      if (this.wantsSound) TrackPlayer.play().catch(() => this.report('failed'))
      else await TrackPlayer.pause()
    })
    if (!wantsSound) this.report('paused')
    else if (this.status !== 'playing') this.report('loading')
  }

  seek (positionMs: number) {
    this.soughtMs = positionMs
    this.send(() => {
      this.mayLeavePosition = positionMs > 0
      return TrackPlayer.seekTo(positionMs / 1000)
    })
  }

  onTick () {
    if (this.status === 'playing' && this.unanswered === 0) this.soughtMs = undefined
    void this.refresh()
  }

  /** The library's events name no song and can come late, so they only prompt this fresh reading. */
  async refresh (lastHeardAtMs?: number) {
    if (this.isClosed || this.unanswered > 0) return
    const { commands } = this
    const reading = await readPlayer().catch(() => undefined)
    if (this.isClosed || commands !== this.commands) return
    if (!reading || reading.status === 'failed') return this.report('failed')

    const { status, positionMs, durationMs } = reading
    // During a call Android goes on saying `Playing`. Only its clock stops.
    const isHeld = status === 'playing' && positionMs === lastHeardAtMs
    clearTimeout(this.silenceTimer)
    if (status === 'playing' && !isHeld) this.silenceTimer = setTimeout(() => this.refresh(positionMs), SILENCE_MS)

    const shownMs = status === 'ended' ? durationMs : this.soughtMs ?? positionMs
    this.emit({ type: 'progress', loadId: this.loadId, positionMs: Math.min(shownMs, durationMs || Infinity), durationMs })
    // A listener may have answered the progress with a command.
    if (commands === this.commands) this.report(isHeld ? 'paused' : status)
  }

  close () {
    this.isClosed = true
    clearTimeout(this.silenceTimer)
  }

  /** Commands go one at a time. A newer load has its own line, so it never waits for these. */
  private send (command: () => Promise<unknown>) {
    this.unanswered++
    this.commands = this.commands
      .then(() => this.isClosed ? undefined : command())
      .catch(() => this.report('failed'))
      .then(() => {
        this.unanswered--
        void this.refresh()
      })
  }

  private report (status: Status) {
    if (this.isClosed || status === this.status) return
    this.status = status
    this.mayLeavePosition ||= status === 'failed'
    if (status === 'failed' || status === 'ended') this.close()
    const { loadId } = this
    this.emit(status === 'failed' ? { type: 'error', loadId } : { type: 'status', loadId, status })
  }
}
