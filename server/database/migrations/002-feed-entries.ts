import { sql } from 'kysely'
import { insertSongs } from '../../changes/saveSongs'
import { nextVersion } from '../../changes/versions'
import { inBatches } from '../batches'
import { BLANK_SONG, type Database, type StoredSong } from '../tables'

// Feeds were stored as whole orders, and are now an entry for each song. The songs move to a new table through the
// import's own code, which works out their entries, look-ups and search columns.

const SET_SONGS_ASIDE = sql`
  create temporary table old_songs on commit drop as
  with charted as (
    select key, jsonb_object_agg(
      substr(feed, length('chart/') + 1),
      jsonb_build_object('rank', start + place, 'place', start + place)
    ) as charts
    from feed_blocks, unnest(song_keys) with ordinality as entry (key, place)
    where starts_with(feed, 'chart/')
    group by key
  )
  select
    row_number() over (order by key) as key,
    id, title, artist, album, genres, tags, duration_ms, isrc, preview, artwork,
    to_char(release_date, 'YYYY-MM-DD') as release_date,
    coalesce(storefronts, '{}') as storefronts,
    coalesce(similar_artists, '{}') as similar_artists,
    coalesce(charts, '{}') as charts
  from songs left join charted using (key);

  drop table songs, feed_blocks;
  drop function list_union, first_of cascade
`

const CREATE_TABLES = sql`
  create table songs (
    key integer primary key,
    id text collate "C" not null unique,
    title text not null,
    artist text not null,
    artists text[] not null,
    album text,
    genres text[] not null,
    tags text[] not null,
    release_date text collate "C",
    duration_ms integer,
    isrc text,
    storefronts text[] not null,
    picks text[] not null,
    similar_artists text[] not null,
    popularity smallint,
    link text,
    preview text,
    artwork text,
    thumbnail text,
    audio_hash text,
    preview_start_ms integer,
    charts jsonb not null,
    removed_in bigint,
    search_title text collate "C" not null,
    search_artist text collate "C" not null,
    search_keys integer[] not null
  );
  create table song_lookups (hash integer not null, song_key integer not null, position bigint not null);
  create table feed_entries (
    position bigint not null,
    change bigint not null,
    song_key integer not null,
    starts integer not null,
    ends integer not null,
    list text collate "C" not null
  );
  create table retired_entries (
    position bigint not null,
    change bigint not null,
    song_key integer not null,
    starts integer not null,
    list text collate "C" not null
  );
  create table changes (change bigint primary key, song_count integer not null);
  create table audio_files (
    digest text primary key,
    audio_hash text not null,
    duration_ms integer not null,
    hook_ms integer not null
  )
`

const CREATE_INDEXES = sql`
  create index songs_by_title on songs ((replace(search_title, ' ', '')), popularity desc nulls last);
  create index songs_by_artist on songs ((replace(search_artist, ' ', '')), popularity desc nulls last);
  create index songs_by_search_key on songs using gin (search_keys);
  create index songs_by_removal on songs (removed_in) where removed_in is not null;
  create index songs_by_audio on songs (audio_hash) where audio_hash is not null;
  create index songs_by_preview on songs (preview) where preview like 'v1/media/%';
  create index songs_by_artwork on songs (artwork) where artwork like 'v1/media/%';
  create index songs_by_thumbnail on songs (thumbnail) where thumbnail like 'v1/media/%';

  create index lookups_in_order on song_lookups (hash, position);

  create index entries_in_order on feed_entries (list, position) include (song_key, starts, ends);
  create index entries_by_change on feed_entries (change);
  -- No reader began before day 20,800, in 2026, and an entry that ends after day 2,900,000 is one that never ends.
  create index entries_by_start on feed_entries (list, starts) where starts > 20800;
  create index entries_by_end on feed_entries (ends) where ends < 2900000;

  create index retired_by_list on retired_entries (list, change);
  create index retired_by_change on retired_entries (change);

  analyze songs, song_lookups, feed_entries
`

export async function up (db: Database): Promise<void> {
  await SET_SONGS_ASIDE.execute(db)
  await CREATE_TABLES.execute(db)

  const version = nextVersion(0)
  let count = 0
  for await (const songs of inBatches(db, sql<Pick<StoredSong, 'key' | 'id'>>`select * from old_songs`)) {
    await db.executeQuery(insertSongs(db, songs.map(song => ({ ...BLANK_SONG, ...song })), version))
    count += songs.length
  }
  await db.insertInto('changes').values({ change: version.change, song_count: count }).execute()

  await CREATE_INDEXES.execute(db)
}
