import { list, type Scene } from './scene'

export const kPop: Scene = {
  artists: list(`
    NOVA9 | Seo Harin | LUMIÈRE | Blue Hour Club | Kang Doyun | PRISMIX | 하늘빛 | Cherry Orbit | Yoon Sael | AXIS7 | 달무리
    Mint Parade | JIAN | ODD COMET
  `),
  australians: 0,
  neighbour: 'pop',
  titles: list(`
    Afterimage | 별빛 아래 (Under Starlight) | Boom Boom Bloom | 첫눈처럼 | Checkmate Me | Peach Soda | 너의 계절 (Your Season)
    Run the Night | 새벽 두 시 | Supernova Heart | Ping! | 한강에서
  `),
  openings: list('푸른 | 우리의 | 마지막 | 여름밤의 | 비밀의 | Candy | Cosmic | Lucky | Hyper | Pastel | Diamond | Bubble'),
  endings: list(`
    Melody | Signal | Universe | Dream | Parallel | Festival | Wave | Runway | Magic | Spotlight | Love Letter
  `),
}

export const latin: Scene = {
  artists: list(`
    Lucía Maré | Nico Solano | Los Faros del Sur | Valentina Brisa | El Cometa Ruiz | Mar y Ceniza | Joaquín Ferrer
    La Niña Eléctrica | Tomás Aldana | Orquesta Medialuna | Camila Duende | Rafa Montaño | Inés Caribe | Dúo Papaya
  `),
  australians: 0,
  neighbour: 'pop',
  titles: list(`
    Bailando Sin Reloj | Corazón de Neón | Otra Vez Tú | Mañana Vemos | Sal y Limón | ¿Dónde Estabas? | La Última Ola
    Azotea | No Me Sueltes | Café con Luna | Despacio, Mi Vida | Año Nuevo en Cali
  `),
  openings: list(`
    Noche | Besos | Fuego | Cumbia | Sueños | Ritmo | Cartas | Luna | Promesas | Lágrimas | Canción | Sabor
  `),
  endings: list(`
    de Verano | del Caribe | en la Arena | de Medianoche | Sin Fin | para Ti | de Abril | del Barrio | en Silencio
    de Miel | al Amanecer
  `),
}

export const jazz: Scene = {
  artists: list(`
    Laneway Quartet | Hattie Lindqvist | Otis Pemberton Trio | Celeste Abara | Milo Thibodeaux | The Blue Hour Five
    Renée Valcourt | Augie Strand | Kenji Morrow | Ida Bellweather | Lowell Grant Sextet | Pilar Nakamura
    Desmond Achebe | The Uptown Nightjars
  `),
  australians: 2,
  neighbour: 'rnb',
  titles: list(`
    Blues for a Slow Tram | Table for None | Brushes at Dawn | Minor Inconvenience | Waltz for Hattie
    One More Before Closing | Umbrella Weather | Take the Stairs | A Night in Fitzroy | Second Set
    Smoke Signals in B Flat | Déjà Blue
  `),
  openings: list(`
    Autumn | Indigo | Sidewalk | Moonlit | Harbourside | Rainy Day | After Hours | Espresso | Penny Arcade
    Fifth Floor | Lamplight | Matinée
  `),
  endings: list(`
    Stroll | Serenade | Swing | Nocturne | Bounce | Ballad | Shuffle | Reverie | Sketches | Blues | Interlude
  `),
}
