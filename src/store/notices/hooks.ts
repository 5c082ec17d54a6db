import { useSelector } from '../useSelector'

export const useNotice = () => useSelector(state => state.notices.current)
