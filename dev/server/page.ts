import { dirname, join } from 'node:path'
import serveStatic from '@fastify/static'
import type { FastifyPluginAsync, RouteShorthandOptions } from 'fastify'
import { colors, fonts } from '@/theme'
import { parseSwitches } from '../switches'
import { BUNDLE_PATH } from './expo'

const FONT_FOLDERS = [
  join(__dirname, '../../src/resources/fonts'),
  dirname(require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf')),
]
const FONT_FACES = [...Object.values(fonts), 'Ionicons']
  .map(family => `@font-face { font-family: '${family}'; src: url('/fonts/${family}.ttf') }`)

const FAVICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
  <rect width="32" height="32" rx="7" fill="${colors.page}"/>
  <rect x="6" y="8" width="13" height="17" rx="3" fill="${colors.cyan}" transform="rotate(-12 12 16)"/>
  <rect x="13" y="7" width="13" height="17" rx="3" fill="${colors.pink}" transform="rotate(10 19 16)"/>
</svg>`

const html = (usesCatalog: boolean) => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
  <meta name="theme-color" content="${colors.page}">
  <title>Riffdeck</title>
  <link rel="icon" href="/favicon.svg">
  <style>
    ${FONT_FACES.join('\n    ')}
    html {
      color-scheme: dark;
      background: ${colors.page};
      overscroll-behavior: none;
      -webkit-tap-highlight-color: transparent;
    }
    * { scrollbar-width: none }
    #root, dialog[open] {
      position: fixed;
      inset: 0;
      display: flex;
      flex-direction: column;
      overflow: clip;
      user-select: none;
    }
    dialog { width: auto; max-width: none; height: auto; max-height: none; margin: 0; padding: 0; border: 0 }
  </style>
</head>
<body data-catalog="${usesCatalog}">
  <!-- A phone has its fonts from the start, and still has them offline. -->
  <script>document.fonts.forEach(font => font.load())</script>
  <script src="${BUNDLE_PATH}?platform=web"></script>
</body>
</html>`

const explainBadSwitch: RouteShorthandOptions['errorHandler'] = (error, _request, reply) =>
  reply.code(400).type('text/plain').send(error.message)

export const page: FastifyPluginAsync<{ usesCatalog: boolean }> = async (app, { usesCatalog }) => {
  await app.register(serveStatic, { root: FONT_FOLDERS, prefix: '/fonts/', maxAge: '1d' })
  app.get('/favicon.svg', (_request, reply) => reply.type('image/svg+xml').send(FAVICON))

  app.get('/', { errorHandler: explainBadSwitch }, (request, reply) => {
    parseSwitches(request.url.slice(1))
    return reply.type('text/html').send(html(usesCatalog))
  })
}
