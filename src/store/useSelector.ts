import { useSelector as useUntypedSelector } from 'react-redux'
import type { RootState } from './reducer'

export const useSelector = useUntypedSelector.withTypes<RootState>()
