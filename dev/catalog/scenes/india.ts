import { list, type Scene } from './scene'

export const bollywood: Scene = {
  artists: list(`
    Ira Malhotra | Vihaan Sethi | Meher Kapadia | Raghav Trivedi | Sanaya Bhasin | Kabir Wadekar | Tara Deshmukh
    Nikhil-Sameer | Anvita Raina | Zoravar Mirza | Ruhani Sen | Devansh Kaul | श्रेया वर्धन | Farhan Lakhani
  `),
  australians: 0,
  neighbour: 'hindi-pop',
  titles: list(`
    बारिश की रात | Dil Ka Musafir | Chaand Se Pooch Lo | Rang De Shaam | तेरे शहर में | Ishq Wali Chai | Naina Bole
    Baaraat Aayi Re | दिल की पतंग | Saajna Ve Sun | Jashn-e-Zindagi | Phir Wahi Mod
  `),
  openings: list(`
    Ishq Ki | Dil Ki | Sapnon Ki | Yaadon Ki | Saawan Ki | Mohabbat Ki | Chaahat Ki | Sitaaron Ki | Khwaabon Ki
    Nazron Ki | Mehendi Ki | Wafa Ki
  `),
  endings: list('Baarish | Galiyan | Kahani | Raat | Dhun | Mehfil | Roshni | Khushboo | Dastaan | Udaan | Baatein'),
}

export const punjabi: Scene = {
  artists: list(`
    Jass Virk | Noor Sandhu | Gurtaj Maan | Simar Dhaliwal | Harnav Gill | Manreet Kaur | Fateh Brar | Tegh Sidhu
    Avneet Bajwa | Dhol Syndicate | ਜੋਤ ਰੰਧਾਵਾ | Ekam Cheema | Rubal Grewal | Zora Pannu
  `),
  australians: 2,
  neighbour: 'hip-hop',
  titles: list(`
    Gedi Route | ਦਿਲ ਦੀ ਗੱਲ | Pind to Parramatta | Nachdi Raat | ਚੰਨ ਵਰਗੀ | Kaali Jeep | Dhol Te Bass | Sohniye Sun
    ਸਾਡਾ ਪਿੰਡ | Phulkari | Yaaran Naal | Chandigarh Calling
  `),
  openings: list(`
    Gabru Da | Yaari Da | Pind Da | Ishqe Da | Mitran Da | Jhanjar Da | Akhiyan Da | Bhangre Da | Mutiyar Da
    Punjab Da | Sajjna Da | Jawani Da
  `),
  endings: list('Swag | Nakhra | Mela | Shor | Jaadu | Rang | Geet | Naam | Josh | Daur | Suroor'),
}

export const hindiPop: Scene = {
  artists: list(`
    Aarav Mehra | Kavya Rao | Chai Break | Rhea Bhonsle | Ishaan Vora | The Monsoon Project | Myra Sahni | Advait Joshi
    Zoya Qadri | Dilli Metro Band | नील आकाश | Samar Ahuja | Tanvi Oberoi | Parinda Collective
  `),
  australians: 0,
  neighbour: 'bollywood',
  titles: list(`
    Aadhi Raat Ki Chai | Tu Aur Main | खोया सा | Metro Mein Mile | Befikar | Chhat Pe | धीरे धीरे चल | Purani Playlist
    Kal Dekhenge | Sukoon Sa | आवारा बादल | Bas Yun Hi
  `),
  openings: list(`
    Adhoori | Gulaabi | Anjaani | Meethi | Pehli | Bheegi | Teri | Khamosh | Nayi | Chhoti Si | Sunehri | Aakhri
  `),
  endings: list('Shaam | Subah | Baat | Mulaqat | Chitthi | Dhoop | Hawa | Neend | Muskaan | Khwahish | Sadak'),
}

export const regionalIndian: Scene = {
  artists: list(`
    Nila Raghavan | Karthik Selvam | Madras Tide | Anjali Varma | இளமாறன் | Yazhini Kumar | Pranav Iyengar
    Kaveri Ensemble | Meenakshi Pillai | Arivu Chandran | Marina Beat Club | Thenmozhi | Surya Nambiar | Deepthi Rajan
  `),
  australians: 0,
  neighbour: 'bollywood',
  titles: list(`
    Mazhai Saaral | நிலா பாடல் | Godavari Gaali | Kayal Theeram | கடல் காற்று | Brishti Bheja Mon | Pausachi Gaani
    Marina Kuthu | என் ஊரு | Bengaluru Male | Vennela Daari | Ponveyil
  `),
  openings: list(`
    Kadhal | Nila | Mazhai | Kanavu | Vaanavil | Thendral | Iravu | Malligai | Chennai | Kadal | Minnal | Margazhi
  `),
  endings: list('Paattu | Payanam | Kavithai | Neram | Raagam | Thiruvizha | Kaalam | Megam | Saalai | Osai | Kadhai'),
}
