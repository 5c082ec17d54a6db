export const log = {
  share: 'Share the error log',
  note: 'It lists what has gone wrong in the app, with no songs or searches. It is never sent by itself.',
  title: (version = '') => `Riffdeck ${version} error log`,
  entry: (at: string, activity: string, times: number) => `${at} while ${activity} (${times}x)`,
  empty: 'Nothing has gone wrong, so the log is empty',
}
