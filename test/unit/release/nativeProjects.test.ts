import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { IOSConfig, XML } from 'expo/config-plugins'
import { fonts } from '@/theme/typography'

const text = path => readFileSync(path, 'utf8')
const readXml = path => XML.parseXMLAsync(text(path))
const filesIn = (folder, name) =>
  readdirSync(folder, { recursive: true }).map(path => join(folder, path)).filter(path => name.test(path))
const stringsOf = (plist, key) =>
  plist.split(`<key>${key}</key>`)[1].split('</array>')[0].match(/(?<=<string>).*(?=<\/string>)/g)

const autolink = command => JSON.parse(execFileSync(
  process.execPath,
  ['node_modules/expo/bin/autolinking', command, '--json', '--platform', 'android'],
))
const libraries = [
  ...Object.keys(autolink('react-native-config').dependencies),
  ...autolink('resolve').modules.map(({ packageName }) => packageName),
]
const inLibraries = name => libraries.flatMap(library => filesIn(join('node_modules', library), name))

test('every XML file of both projects parses', async () => {
  const paths = ['android/app/src', 'ios/Riffdeck', 'ios/Riffdeck.xcodeproj']
    .flatMap(folder => filesIn(folder, /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/))
  expect(paths).toContain('ios/Riffdeck/Info.plist')
  for (const path of paths) expect(Object.keys(await readXml(path))).toHaveLength(1)
})

describe('the Android project', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
  const permissionsOf = async path => ((await readXml(path)).manifest['uses-permission'] ?? []).map(({ $ }) => $)

  test('merges into only the permissions that the app uses', async () => {
    const manifests = [MANIFEST, ...inLibraries(/src\/main\/AndroidManifest\w*\.xml$/)]
    const asked = (await Promise.all(manifests.map(permissionsOf))).flat()
    const removed = asked.filter(permission => permission['tools:node'] === 'remove')
      .map(permission => permission['android:name'])
    const merged = asked.map(permission => permission['android:name']).filter(name => !removed.includes(name))
    expect([...new Set(merged)].map(name => name.split('.').pop()).sort())
      .toEqual([
        'ACCESS_NETWORK_STATE',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'INTERNET',
        'WAKE_LOCK',
      ])
  })

  test('keeps its data out of backups and transfers', async () => {
    const [application] = (await readXml(MANIFEST)).manifest.application
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    const rules = (await readXml('android/app/src/main/res/xml/data_extraction_rules.xml'))['data-extraction-rules']
    for (const kind of ['cloud-backup', 'device-transfer']) {
      expect(rules[kind][0].exclude.map(({ $ }) => $.domain))
        .toEqual(expect.arrayContaining(['root', 'file', 'database']))
    }
  })

  test('has a playback service that the system does not restart into the foreground', () => {
    const [service] = filesIn('node_modules/react-native-track-player/android/src', /MusicService\.kt$/)
    const [onStart] = text(service).match(/fun onStartCommand[^]*?\n {4}\}/)

    expect(onStart).toMatch(/if \(intent == null\) \{[^}]*return/)
    expect(onStart).not.toContain('return START_STICKY')
  })

  test('has every resource that it refers to', () => {
    const files = filesIn('android/app/src/main', /\.(xml|png)$/)
    const xml = files.filter(path => path.endsWith('.xml')).map(text).join()
    const defined = [
      ...files.map(path => path.replace(/.*res\/([a-z]+)[^/]*\/(\w+)\..*/, '@$1/$2')),
      ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, kind, name]) => `@${kind}/${name}`),
    ]
    // AppCompat's own begin with abc_.
    expect(xml.match(/@[a-z]+\/(?!abc_)\w+/g).filter(name => !defined.includes(name))).toEqual([])
  })
})

describe('the iOS project', () => {
  const info = text('ios/Riffdeck/Info.plist')

  test('copies files that exist, with every font of the theme among them', () => {
    const { PBXBuildFile, PBXFileReference, PBXGroup, PBXResourcesBuildPhase } =
      IOSConfig.XcodeUtils.getPbxproj('.').hash.project.objects
    const copied = Object.values(PBXResourcesBuildPhase)[0].files.map(({ value }) => {
      const { fileRef } = PBXBuildFile[value]
      const group = Object.values(PBXGroup).find(({ children }) => children?.some(child => child.value === fileRef))
      return join('ios', group.path ?? '', PBXFileReference[fileRef].path).replaceAll('"', '')
    })
    const fontFiles = Object.values(fonts).map(family => `${family}.ttf`)

    expect(copied.filter(path => !existsSync(path))).toEqual([])
    expect(copied.map(path => basename(path))).toEqual(expect.arrayContaining([...fontFiles, 'PrivacyInfo.xcprivacy']))
    expect(stringsOf(info, 'UIAppFonts')).toEqual(['Ionicons.ttf', ...fontFiles])
  })

  test('builds React Native from source, as static libraries', () => {
    expect(text('ios/Podfile')).toMatch(/ENV\['RCT_USE_PREBUILT_RNCORE'\] = '0'[^]*^require/m)
    expect(text('ios/Podfile')).not.toContain('use_frameworks')
  })

  test('plays in the background, asks for no permission and allows no plain HTTP', () => {
    expect(stringsOf(info, 'UIBackgroundModes')).toEqual(['audio'])
    expect(info).not.toMatch(/UsageDescription|NSAppTransportSecurity/)
  })

  test('gives a reason for each kind of private API that a linked library declares', () => {
    const categoriesOf = path => text(path).match(/NSPrivacyAccessedAPICategory\w+/g) ?? []
    expect(new Set(categoriesOf('ios/Riffdeck/PrivacyInfo.xcprivacy')))
      .toEqual(new Set(inLibraries(/\.xcprivacy$/).flatMap(categoriesOf)))
  })
})
