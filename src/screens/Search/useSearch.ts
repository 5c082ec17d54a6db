import { useEffect, useState } from 'react'
import { useDispatch } from '@/components/useDispatch'
import { searchCatalog } from '@/core/search'
import { useIsOffline } from '@/store/network/hooks'
import { MusicError, type MusicErrorKind } from '@/types/music'
import type { Song } from '@/types/song'

const TYPING_PAUSE_MS = 250

/** Told apart by identity, so that a retry of the same term is a new question. */
interface Question {
  term: string
}

export type Answer = { question: Question } & ({ songs: Song[] } | { failure: MusicErrorKind })

/** Searches once typing pauses. The last answer stays until the next, and one to an older question is dropped. */
export function useSearch () {
  const dispatch = useDispatch()
  const isOffline = useIsOffline()
  const [text, setText] = useState('')
  const [question, setQuestion] = useState<Question>({ term: '' })
  const [answer, setAnswer] = useState<Answer>()

  useEffect(() => {
    if (question.term === '') return
    let isNewest = true
    const timer = setTimeout(async () => {
      const result = await dispatch(searchCatalog(question.term)).then(songs => ({ songs }), (error: unknown) => ({ failure: MusicError.kindOf(error) }))
      if (isNewest) setAnswer({ question, ...result })
    }, TYPING_PAUSE_MS)
    return () => {
      isNewest = false
      clearTimeout(timer)
    }
  }, [dispatch, question])

  function type (next: string) {
    const term = next.trim()
    setText(next)
    if (term !== question.term) setQuestion({ term })
    if (term === '') setAnswer(undefined)
  }

  const retry = () => setQuestion({ ...question })
  const isSearching = question.term !== '' && answer?.question !== question

  // Reconnecting repeats a search that failed.
  const [wasOffline, setWasOffline] = useState(isOffline)
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline)
    if (!isOffline && !isSearching && answer && 'failure' in answer) retry()
  }

  return { text, type, answer, isSearching, retry }
}
