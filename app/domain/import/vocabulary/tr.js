import { splitPhrases } from '../../text/splitText'

export const TR_VOCABULARY = {
  ingredientHeadings: splitPhrases(`
    Malzemeler, malzemeleri, malzeme listesi, malzemesi, içindekiler, gerekenler, malzemeleri nelerdir`),
  ungroupedHeadings: ['Diğer malzemeler'],
  stepHeadings: splitPhrases(`
    Hazırlanışı, hazırlanış, yapılışı, yapılış, yapımı, nasıl yapılır, nasıl hazırlanır, talimatlar, adımlar,
    adımları, yapım aşamaları, yöntem`),
  endHeadings: splitPhrases(`
    not, notlar, püf noktası, püf noktaları, ipucu, ipuçları, önerisi, önerileri, besin değerleri, besin değeri,
    videosu, yorumlar, etiketler, kategoriler, benzer, ilgili, ilginizi, diğer tarifler, bunları da, önceki,
    sonraki, sıkça sorulan`),
  nonHeadings: [],
  closings: splitPhrases('afiyet olsun, afiyetler, deneyenlere, şimdiden afiyet, bu tarifi, tarifi denediniz, kaynak'),
  controls: splitPhrases('ara, menü, yanıtla, devamı, teşekkürler, teşekkür ederim, medya dahil edilmedi'),
  controlPrefixes: splitPhrases(`
    yazdır, kaydet, paylaş, beğen, yorum yap, abone ol, giriş yap, reklam, tarife git, deftere ekle, ana sayfa,
    anasayfa, tarifler, fotoğraf`),
  boilerplate: splitPhrases(`
    abone, tıklayın, tıklayınız, alışveriş listesi, alışveriş listesine, hakları saklıdır, yorumlarda, takip etmeyi`),
  factLabels: splitPhrases('yazar, şef, kategori, zorluk, güncelleme'),
  nutrients: splitPhrases('kalori, karbonhidrat, enerji'),
  yieldLabels: splitPhrases('Miktar, kaç kişilik, kişi sayısı, porsiyon, servis'),
  yieldVerbs: [],
  valuePrefixes: ['yaklaşık'],
  perWords: [],
  degreeWords: ['derece', 'derecede'],
  yieldUnits: {
    serving: splitPhrases('porsiyon, porsiyon, kişilik, kişi, porsiyonluk'),
    piece: splitPhrases('adet, adet, tane'),
    slice: splitPhrases('dilim, dilim'),
    loaf: splitPhrases('somun, somun'),
    jar: splitPhrases('kavanoz, kavanoz'),
    batch: splitPhrases('ölçü, ölçü'),
  },
  timeLabels: {
    total: splitPhrases('Toplam süre, toplam'),
    unspecified: splitPhrases('süre'),
    preparation: splitPhrases('Hazırlık süresi, hazırlama süresi, hazırlanma süresi, hazırlık, hazırlama'),
    cooking: splitPhrases('Pişirme süresi, pişme süresi, pişirme'),
    resting: splitPhrases('bekleme süresi, dinlenme süresi, dinlendirme süresi'),
  },
  minuteUnit: 'dk',
  stepWords: ['adım'],
  groupStarts: [],
  groupEnds: splitPhrases('için, üzerine, üzeri, arasına, içine, harcı, harç, hamur, şerbeti, şerbet, sos, terbiyesi'),
  staples: splitPhrases(`
    tuz, karabiber, yağ, zeytinyağı, tereyağı, su, şeker, un, biraz, biber, susam, maydanoz, nane, kekik, kimyon`),
  controlSuffixes: splitPhrases('göster, yazdır, kaydet'),
  counters: splitPhrases('yorum, beğeni, oy'),
  conjunctions: splitPhrases('ve, veya'),
  purposeWords: [],
  vagueAmounts: splitPhrases('biraz, bir tutam'),
  itemWords: splitPhrases('biraz, tutam, yarım, bir, iki, üç, kadar'),
  genericWords: splitPhrases('tarif, tarifi, tarifin, tarifleri, için'),
  titlePrefixes: splitPhrases('başlık:, tarif:'),
  creditLabels: ['fotoğraf'],
  canWords: splitPhrases('konserve, kutu'),
  liquids: splitPhrases('su, suyu, süt, yağ'),
  connectives: splitPhrases('ve, veya, ile, bir, ince'),
  commonWords: splitPhrases('ve, ile, bir, için, adet, kaşığı, bardağı, su, tuz, un, yumurta, şeker, süt, dakika'),
  verbs: splitPhrases(`
    aç, al, aktar, at, beklet, bırak, böl, çevir, çıkar, çırp, dilimle, dinlendir, diz, doğra, doldur, dök, ed,
    ekle, erit, ez, gezdir, haşla, hazırla, ısıt, kapat, karıştır, kat, kavur, kaynat, kes, kır, kızart, koy, pişir,
    rendele, sar, serp, serpiştir, soğut, sotele, soy, sür, süsle, süz, ver, yağla, yap, yay, yerleştir, yıka, yoğur`),
  isVerbFinal: true,
  verbPrefixSource: '',
  // The bare stem counts only when it is long: "at" and "soy" are also English words.
  verbSuffixSource: '(?:y?[iu]n(?:[iu]z)?|y?[ae]lim|[iu]?yoru[zm]|y?[iu]p|[iu]?[ln][iu]r|(?<=[a-z]{4}))',
}
