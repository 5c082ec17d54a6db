import { list, type Scene } from './scene'

export const pop: Scene = {
  artists: list(`
    Odessa Vale | Indi Marlowe | Kit Sorrento | Billie Coogee | Zoë Lumen | Cassia Blue | Theo Larkin | Honey Avenue
    Mila Fontaine | Remy Castell | The Confetti Hearts | Noa Winslet | Juno Bellamy | Arlo Devereux
  `),
  australians: 4,
  neighbour: 'k-pop',
  titles: list(`
    Night Tram | Cherry Cola Sky | Text Me When You Land | Better in Colour | Almost Famous for You
    Glitter on the Floor | Say It Twice | Heart on Aeroplane Mode | Café au Late | Plus One | Not Your Summer
    Kiss & Run
  `),
  openings: list(`
    Neon | Sugar | Weekend | Electric | Golden | Secret | Rooftop | Lipstick | Strawberry | Teenage | Disco
    Last-Minute
  `),
  endings: list(`
    Crush | Heartbeat | Fever | Fireworks | Rumours | Tears | Romance | Butterflies | Confession | Rush | Encore
  `),
}

export const hipHop: Scene = {
  artists: list(`
    Westside Koda | Mali Verse | Tenpoint | Lil Meridian | Dre Halcyon | K. Sable | Yung Almanac | Nia Cipher
    Big Tempo | Ovid Blaq | The Corner Committee | Rook Santana | MC Paloma | Jett Ledger
  `),
  australians: 3,
  neighbour: 'rnb',
  titles: list(`
    Rent's Due | Postcode | No Co-Sign | Overtime Freestyle | Told You So, Pt. 2 | Mum's Kitchen | Window Seat Money
    Receipts | 4AM in Footscray | Small Circle | Built Not Bought | Last Train West
  `),
  openings: list(`
    Corner Store | Penthouse | Basement | Cold | Platinum | Late Shift | Uptown | Heavyweight | Payday | Southside
    Day One | Backseat
  `),
  endings: list('Sermon | Hustle | Flow | Legends | Cypher | Ambition | Talk | Blueprint | Anthem | Moves | Stories'),
}

export const rnb: Scene = {
  artists: list(`
    Amara Sol | Jules Okafor | Velvet Yarra | Simone Adair | Dorian Reese | Naomi Lux | Cole Baptiste | Imani Rowe
    Satin Theory | Léon Marchand | Kiara Monday | Ezra Goodwin | The Low Lights | Thandi Rivers
  `),
  australians: 3,
  neighbour: 'hip-hop',
  titles: list(`
    Stay for Coffee | Slow Burner | Your Side of the Bed | Honey, Honestly | Do Not Disturb Us | Warm Leather
    Closer Than Close | Something Like Patience | After the Party | Unsent | Soft Landing | All the Way Down Low
  `),
  openings: list(`
    Velvet | Midnight | Tender | Candlelit | Silk | Unspoken | Sweet | Amber | Slow Motion | Barefoot | Cashmere
    Quiet
  `),
  endings: list(`
    Devotion | Touch | Intentions | Affair | Surrender | Whispers | Chemistry | Desire | Remedy | Gravity | Company
  `),
}

export const electronic: Scene = {
  artists: list(`
    Coral Circuit | Halcyon Grid | Nite Ferry | Opal Transit | Vektor Bloom | Ångström Twins | Lumi Kask | Parallax Kid
    DJ Meridienne | Subaqua | Mono Lagoon | Iris Voltaire | Phase Garden | 0800 Sunrise
  `),
  australians: 4,
  neighbour: 'pop',
  titles: list(`
    Bioluminescence | Warehouse Sunrise | Signal Lost | Deep End Theory | Hold the Drop | Aurora Australis | Soft Reset
    Lights Over Kyoto | Zero Hour Shuttle | Afterglow Protocol | Tunnel Vision 303 | Weightless Again
  `),
  openings: list(`
    Liquid | Solar | Chrome | Infinite | Lunar | Analog | Crystal | Magnetic | Ultraviolet | Polar | Phantom
    Binary
  `),
  endings: list('Pulse | Drift | Horizon | Echoes | Current | Bloom | Mirage | Frequency | Cascade | Motion | Tides'),
}
