import { CLIP_CACHE } from '@/config/limits'
import type { ClipStore } from '@/types/device'
import type { AudioSource, MusicService } from '@/types/music'
import type { Song } from '@/types/song'

/** A preview to download, or a full stream to open. */
export interface Wanted {
  song: Song
  mode: 'preview' | 'full'
}

/** Gets songs ready before they are asked for, within `CLIP_CACHE`. */
export interface Lookahead {
  /** Names all that is wanted now. Unfinished work on anything else is called off. */
  prepare: (wanted: Wanted[]) => void
  /** The source, if it is ready. The song asked for last counts as playing, and is never evicted. */
  claim: (wanted: Wanted) => AudioSource | undefined
  forget: (wanted: Wanted) => void
}

interface Entry {
  controller: AbortController
  source?: AudioSource
}

const keyOf = ({ song, mode }: Wanted) => `${mode} ${mode === 'preview' ? song.previewUrl : song.id}`

export function createLookahead (clips: ClipStore, music: Pick<MusicService, 'play'>): Lookahead {
  /** Least recently wanted first. */
  const entries = new Map<string, Entry>()
  let playing: string | undefined

  async function fetchSource ({ song, mode }: Wanted, signal: AbortSignal): Promise<AudioSource | undefined> {
    if (mode === 'full') return await music.play(song)
    if (!song.previewUrl) return undefined

    const url = await clips.keep(song.previewUrl, { maxBytes: CLIP_CACHE.bytesPerClip, signal })
    const discard = () => { void clips.discard(url) }
    if (signal.aborted) discard()
    else signal.addEventListener('abort', discard)
    return { url }
  }

  function begin (wanted: Wanted): Entry {
    const entry: Entry = { controller: new AbortController() }
    // If this fails the song streams when its turn comes, and any error is reported then.
    fetchSource(wanted, entry.controller.signal).then(source => { entry.source = source }, () => {})
    return entry
  }

  function evict (key: string) {
    entries.get(key)?.controller.abort()
    entries.delete(key)
  }

  return {
    prepare (wanted) {
      const keys = wanted.map(keyOf)
      const spare = [...entries.keys()].filter(key => key !== playing && !keys.includes(key))
      const finished = spare.filter(key => entries.get(key)?.source)
      const kept = finished.slice(Math.max(0, finished.length - (CLIP_CACHE.clips - keys.length - 1)))
      spare.filter(key => !kept.includes(key)).forEach(evict)

      for (const each of wanted) {
        const entry = entries.get(keyOf(each)) ?? begin(each)
        entries.delete(keyOf(each))
        entries.set(keyOf(each), entry)
      }
    },
    claim (wanted) {
      playing = keyOf(wanted)
      return entries.get(playing)?.source
    },
    forget: wanted => evict(keyOf(wanted)),
  }
}
