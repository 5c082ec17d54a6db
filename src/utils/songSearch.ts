export { songSearch } from '../../common/matching/search'
