import { records } from '@/config/records'
import type { CollectionHead, ReactionChange, ReactionKind, ReactionsHead } from '@/types/reaction'
import { type Change, put, type Storage } from '../storage'
import { Collection, type Collections } from './collection'
import { withCopy } from './copies'
import { CollectionWithFormat1 } from './format1'
import { readHead } from './head'

type Needs = Pick<ReactionsHead, 'needsRebuild' | 'needsTidying'>

/** The collections in use, and the order in which things happen to them. Only short edits ever wait for each other. */
export class Database {
  needs: Needs = { needsRebuild: false, needsTidying: false }
  /** While a rebuild runs, the edits that it has yet to catch up with. */
  journal?: ReactionChange[]

  private current?: Promise<Collections>
  private lastEdit: Promise<unknown> = Promise.resolve()

  constructor (readonly storage: Storage, private readonly onDamaged: () => void) {}

  open (): Promise<Collections> {
    this.current ??= readHead(this.storage).then(({ like, skip, ...needs }) => {
      this.needs = needs
      return { like: this.createCollection('like', like), skip: this.createCollection('skip', skip) }
    }, (error: unknown) => {
      this.close()
      throw error
    })
    return this.current
  }

  /** Forgets what is in memory, so that it is read again. */
  close (): void {
    this.current = undefined
  }

  createCollection (kind: ReactionKind, head: CollectionHead): Collection {
    const Kind = head.hasFormat1Rows ? CollectionWithFormat1 : Collection
    return new Kind(this.storage, kind, head, this.onDamaged)
  }

  /** Runs a short task alone, after the earlier ones. */
  edit<Result> (task: () => Promise<Result>): Promise<Result> {
    const result = this.lastEdit.then(task)
    this.lastEdit = Promise.allSettled([result])
    return result
  }

  /** Holds up no edit, and runs again if one came meanwhile, so that its result includes every edit made so far. */
  async read<Result> (task: (collections: Collections) => Promise<Result>): Promise<Result> {
    while (true) {
      const { lastEdit } = this
      await lastEdit
      const result = await task(await this.open())
      if (lastEdit === this.lastEdit) return result
    }
  }

  /** A long job calls this between its steps. It goes on once any swipe has been saved. */
  pause (): Promise<void> {
    return this.read(this.storage.idle)
  }

  headChanges ({ like, skip }: Collections, needs = this.needs): Change[] {
    return withCopy(put(records.reactions, { like: like.head, skip: skip.head, ...needs }))
  }

  /** Puts these collections in use with one write, or rejects and changes nothing. Call it within an edit. */
  async commit (collections: Collections, needs: Partial<Needs>): Promise<void> {
    await this.storage.writeOrFail(this.headChanges(collections, { ...this.needs, ...needs }))
    this.current = Promise.resolve(collections)
    this.needs = { ...this.needs, ...needs }
  }
}
