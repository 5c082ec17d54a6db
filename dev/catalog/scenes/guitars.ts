import { list, type Scene } from './scene'

export const indie: Scene = {
  artists: list(`
    The Paperbarks | Marlo Finch | Tram Stop Poets | Wren Halloway | Lorikeet Social | Kite Theory | June Arcade
    Soft Cartography | Elodie Marsh | The Quiet Tenants | Moth Lantern | Søren Ashby | Postcard Weather
    Library Swim Team
  `),
  australians: 5,
  neighbour: 'rock',
  titles: list(`
    Saltwater Static | Glass Harbour | Share House Ghosts | Your Sister's Bicycle | Slow Orbit | Jacaranda Season
    I Kept the Receipt | Low Tide Radio | Everyone Moved to Hobart | Second-Hand Coat | Pilot Light
    We Were Never Early | Houseplants | Southerly Change
  `),
  openings: list(`
    Paper | Borrowed | Suburban | Overcast | Lemon Tree | Sunburnt | Off-Season | Cardboard | Laundromat
    Half-Awake | Weatherboard | Ferry
  `),
  endings: list(`
    Astronauts | Postcards | Daydream | Choir | Apologies | Polaroids | Parade | Diaries | Holiday | Satellites
    Waltz
  `),
}

export const rock: Scene = {
  artists: list(`
    Ironbark Riot | The Road Trains | Dead Reckoners Club | Tess Calloway | Voltage Saints | The Hollow Pistons
    Crimson Ferry | Mötor Vixen | Black Gasket | Harlan Stroud | Wolves of Arden | The Last Amplifiers | Granite Youth
    Sister Shrapnel
  `),
  australians: 4,
  neighbour: 'indie',
  titles: list(`
    Burn the Map | Redline Hymn | Louder Than Sorry | Dust Devil | No Brakes on Sunday | Teeth of the Storm
    Kick the Door In | Bad Wiring | Ten Tonne Heart | Feedback Prayer | Run It Ragged | Ashes for Breakfast
  `),
  openings: list(`
    Diesel | Broken | Rusted | Howling | Concrete | Reckless | Barbed Wire | Thunderhead | Gasoline | Feral
    Blackout | Iron
  `),
  endings: list('Crown | Revival | Horses | Alibi | Empire | Sirens | Gospel | Mutiny | Halo | Engine | Verdict'),
}

export const country: Scene = {
  artists: list(`
    Georgie Tallow | Clay Rennick | The Stockyard Sisters | Banjo Merritt | Adelaide Crowe | Wyatt Lockridge
    Loretta Sayer | Cedar Gap Ramblers | Boone Hartwell | Maybelle Quinn | Tucker Dunmore | Josie Rae Colter
    The Tin Roof Band | Emmett Larkspur
  `),
  australians: 5,
  neighbour: 'rock',
  titles: list(`
    Nullarbor | Rain on the Way | Two Towns Over | Dad's Old Ute | Leave the Porch Light On | Long Paddock
    Cheaper Than Leaving | Last Dance in Tamworth | Good Dog, Bad Year | Fence Line | Boots by the Door
    Half a Tank from Home
  `),
  openings: list(`
    Gravel Road | Whiskey | Tailgate | Small Town | Harvest | Campfire | Riverbank | Roadhouse | Rodeo | Back Porch
    Red Dirt | Wildflower
  `),
  endings: list(`
    Promise | Lullaby | Goodbye | Sweetheart | Sunday | Heartache | Moon | Memories | Angel | Prayer | Sundown
  `),
}
