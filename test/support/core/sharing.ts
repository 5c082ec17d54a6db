export function createSharingDouble () {
  const sharing = {
    shared: [],
    copied: [],
    opened: [],
    async share (content) { sharing.shared.push(content) },
    copy (text) { sharing.copied.push(text) },
    async openLink (url) { sharing.opened.push(url) },
  }
  return sharing
}
