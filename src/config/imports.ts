/** Inclusive. */
export const MAX_IMPORT_BYTES = 500 * 1024 * 1024

export const MAX_TRACK_NAME_LENGTH = 200

/** Below the documents folder. Each file in them is named `<track id>.<extension>`. */
export const TRACKS_FOLDER = 'tracks'
export const COVERS_FOLDER = 'covers'

/** Raise it when tracks gain a field from their tags, and earlier imports are read again in the background. */
export const TAGS_VERSION = 2
