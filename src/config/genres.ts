export { GENRE_IDS, type GenreId } from '../../common/feeds/genres'
