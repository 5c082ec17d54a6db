/** The ways for text to leave the app, each at the listener's request. */
export interface Sharing {
  /** Opens the system's share sheet. Closing it without sharing is no failure. */
  share: (content: { title: string, message: string }) => Promise<void>
  copy: (text: string) => void
  /** Hands a web address to the browser, or to the app that claims it. */
  openLink: (url: string) => Promise<void>
}
