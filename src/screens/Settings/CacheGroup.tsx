import { Text } from '@/components/common/Text'
import { useDispatch } from '@/components/useDispatch'
import { CACHE_BYTES } from '@/config/cache'
import { clearCache } from '@/core/playback/cache'
import { t } from '@/lang'
import { useCacheBytes } from '@/store/cache/hooks'
import { formatFileSize } from '@/utils/format'
import { Group } from './Group'
import { Line } from './Line'

export function CacheGroup () {
  const dispatch = useDispatch()
  const bytes = useCacheBytes()
  const words = t.player.cache
  return (
    <Group title={words.title}>
      <Line
        icon='cloud-download-outline'
        title={words.previews}
        note={words.previewsHint(formatFileSize(CACHE_BYTES))}
        accessory={<Text testID='cache-size' tone='secondary'>{formatFileSize(bytes)}</Text>}
      />
      <Line
        icon='trash-outline'
        accent='pink'
        title={words.clear}
        note={words.clearHint}
        isDisabled={bytes === 0}
        onPress={() => dispatch(clearCache())}
      />
    </Group>
  )
}
