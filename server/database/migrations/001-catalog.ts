import { type Kysely, sql } from 'kysely'

export async function up (db: Kysely<unknown>): Promise<void> {
  await sql`
    create table songs (
      key bigint generated always as identity primary key,
      id text collate "C" not null unique,
      title text not null,
      artist text not null,
      album text,
      genres text[] not null,
      tags text[] not null,
      release_date date,
      duration_ms integer,
      isrc text,
      storefronts text[],
      similar_artists text[],
      preview text,
      artwork text,
      search_title text collate "C" not null,
      search_artist text collate "C" not null,
      search_keys integer[] not null
    );
    create index songs_by_title on songs (search_title);
    create index songs_by_artist on songs (search_artist);
    create index songs_by_search_key on songs using gin (search_keys);

    create table feed_blocks (
      feed text collate "C",
      start integer,
      song_keys bigint[] not null,
      primary key (feed, start)
    );

    -- An import merges the rows of one song with these two aggregates.
    create function list_union (first text[], second text[]) returns text[] language sql immutable strict as $$
      select first || array(select item from unnest(second) item where item <> all (first))
    $$;
    create aggregate every_item (text[]) (sfunc = list_union, stype = text[]);

    create function first_of (first anyelement, second anyelement) returns anyelement
      language sql immutable strict as 'select first';
    create aggregate first_given (anyelement) (sfunc = first_of, stype = anyelement);
  `.execute(db)
}
