import type { Ads } from '@/types/ads'
import type { Cover } from '../../cover'
import { Banner } from './Banner'
import { Interstitial } from './Interstitial'

/** An ad network with two invented advertisers, which makes no request. */
export const createLocalAds = (cover: Cover): Ads => ({
  Banner,
  showInterstitial: onShown => cover(close => <Interstitial onShown={onShown} onClose={close} />),
})
