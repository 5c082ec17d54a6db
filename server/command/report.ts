import type { ImportCounts, ImportOptions } from '../import'

const PROGRESS_INTERVAL_MS = 1000

const figure = (count: number): string => count.toLocaleString('en')
const counted = (count: number, noun: string): string => `${figure(count)} ${noun}${count === 1 ? '' : 's'}`

/** Progress goes to standard error, so that standard output is the same on every run. */
export function printingListener (): ImportOptions {
  let shownAt = performance.now()
  return {
    onNote: message => console.log(message),
    onRow (rows) {
      if (performance.now() - shownAt < PROGRESS_INTERVAL_MS) return
      shownAt = performance.now()
      console.error(`Read ${counted(rows, 'row')}…`)
    },
    onSaving: rows => console.error(`Read ${counted(rows, 'row')}. Saving them and ordering the feeds…`),
  }
}

export function printCounts ({ rows, songs, added, total, charts }: ImportCounts): void {
  for (const chart of charts) {
    console.log(`The chart ${chart.id} now has ${counted(chart.songs, 'song')}.`)
  }
  console.log(`Imported ${counted(songs, 'song')} from ${counted(rows, 'row')}: ${figure(added)} new, ${figure(songs - added)} already there. The catalog has ${counted(total, 'song')}.`)
}
