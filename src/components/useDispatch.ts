import { useDispatch as useUntypedDispatch } from 'react-redux'
import type { Dispatch } from '@/core/context'

export const useDispatch = useUntypedDispatch.withTypes<Dispatch>()
