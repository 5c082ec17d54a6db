export const liked = {}
