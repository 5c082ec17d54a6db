import type { Sharing } from '@/types/sharing'

type Content = Parameters<Sharing['share']>[0]

export function createSharingDouble () {
  const sharing = {
    shared: [] as Content[],
    copied: [] as string[],
    opened: [] as string[],
    async share (content: Content) { sharing.shared.push(content) },
    copy (text: string) { sharing.copied.push(text) },
    async openLink (url: string) { sharing.opened.push(url) },
  }
  return sharing
}
