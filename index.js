import 'expo'
import { start } from '@/app'
import { createPhone } from '@/phone'
import { createCatalogClient } from './server/client'

start({ music: createCatalogClient(process.env.EXPO_PUBLIC_CATALOG_URL) }, createPhone())
