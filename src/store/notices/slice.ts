import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Notice } from '@/types/notice'

interface NoticesState {
  current?: Notice
  lastId: number
}

const initialState: NoticesState = { lastId: 0 }

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown (state, { payload }: PayloadAction<Omit<Notice, 'id'>>) {
      state.current = { ...payload, id: ++state.lastId }
    },
    noticeDismissed (state) {
      state.current = undefined
    },
  },
})

export const { noticeShown, noticeDismissed } = noticesSlice.actions
