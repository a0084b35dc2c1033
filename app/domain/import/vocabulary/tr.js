import { buildPhraseSource } from '../../quantity/textScanning'
import { splitPhrases } from '../../text/splitText'

const VERB_STEMS = splitPhrases(`
  aç, al, aktar, at, bekle, beklet, bırak, böl, çek, çevir, çıkar, çırp, demle, dilimle, dinlendir, diz, doğra,
  doldur, dök, ed, ekle, erit, ez, geçir, gezdir, haşla, hazırla, ısıt, ıslat, kapat, karıştır, kat, kavur, kayna,
  kaynat, kes, kır, kızart, koy, piş, pişir, rendele, sar, serp, serpiştir, sık, soğut, sotele, soy, sür, süsle, süz,
  ver, yağla, yap, yay, yerleştir, yıka, yoğur, harmanla, dinlen, kızar, yuvarla, tuzla, batır, bula, ört, indir,
  yak, öldür, fırınla, ov, ovala, yedir, bastır, tut, ser, ayır, sal`)

export const TR_VOCABULARY = {
  ingredientHeadings: splitPhrases(`
    … Malzemeler …, … malzemeleri, … malzeme listesi, … malzemesi, malzeme, içindekiler, … gerekenler,
    … malzemeleri nelerdir, … için malzemeler, neler gerekiyor, neler lazım, lazım olanlar`),
  stepHeadings: splitPhrases(`
    … Hazırlanışı, hazırlanış, hazırlık, … yapılışı, yapılış, … yapımı, … nasıl yapılır …, … nasıl hazırlanır,
    talimatlar, adımlar, … adımları, … yapım aşamaları, yöntem, hazırlanması, yapılması, işlem basamakları,
    nasıl yapıyoruz`),
  noteHeadings: splitPhrases('not, notlar, ipucu, ipuçları, … önerisi, kaynak, … notu, dikkat, … püf …'),
  equipmentHeadings: splitPhrases('ekipman, ekipmanlar, … gereçler'),
  asideHeadings: splitPhrases('… besin değerleri …, … besin değeri, … videosu, etiketler …, kategoriler …'),
  endHeadings: splitPhrases(`
    yorumlar, yorumunuz, yorum yaz, benzer …, ilgili …, diğer tarifler …, bunları da …, önceki tarif …, sonraki tarif …,
    sıkça sorulan …, … tarifi denediniz …`),
  sources: splitPhrases('… bardağı ölçüsü …, … bardak ölçüsü …, … çok yakışır …, … saklanır, bardak ölçüm …'),
  greetings: splitPhrases(`
    merhaba …, selam …, canım …, kızım …, oğlum …, tamam …, tabii, teşekkürler …, teşekkür ederim …, öptüm …,
    sevgiler …, … kolay gelsin …, deneyenlere …, işte tarif …, ellerine sağlık …, sevgili …, hayırlı …, iyi akşamlar …,
    iyi çalışmalar, … selamlar, … öpüyorum …, … gönderildi, günaydın …, … afiyet olsun …`),
  mailHeaders: splitPhrases('kimden, kime, konu, tarih, gönderen'),
  buttons: splitPhrases(`
    ara, menü, yanıtla, yazdır, kaydet, paylaş, beğen, yorum, oy, yorum yap, giriş yap, iletişim, ana sayfa, tarifler,
    medya dahil edilmedi, fotoğraf …, … göster, mesajlar, üye, cevapla, ölçü, … devamı, iletildi, takip et, beğenme,
    … gönder`),
  adLabels: splitPhrases('reklam, sponsorlu …, … ilginizi çekebilir …, ilgili haber …, … görüntüleme …'),
  promotions: splitPhrases(
    'abone, alışveriş listesi, listesine, hakları saklıdır, beğenmeyi, indirim, sepete, kaydetmeyi',
  ),
  fillers: splitPhrases('tarif, tarifi, tarifin, bu, ve, için'),
  ungroupedHeadings: splitPhrases('Diğer malzemeler, tarif'),
  groupLabels: splitPhrases('… için, üzerine, üzeri, üstüne, yanına, arasına, içine, tarif'),
  partNames: splitPhrases('harcı, harç, hamur, hamuru, şerbeti, şerbet, sos, sosu, kreması, terbiyesi, keki'),
  staples: splitPhrases(`
    tuz, karabiber, yağ, zeytinyağı, tereyağı, su, şeker, un, biber, susam, maydanoz, nane, kekik, kimyon, soya`),
  vagueAmounts: splitPhrases('biraz, bolca, az, bir tutam, tutam, aldığı kadar, yeteri kadar, göz kararı'),
  metadataLabels: splitPhrases('yazar, şef, kategori, zorluk, güncelleme, kalori, karbonhidrat, enerji, kolay'),
  yieldLabels: splitPhrases('Miktar, kaç kişilik, kişi sayısı, porsiyon'),
  yieldVerbs: splitPhrases('çıkıyor, çıkar'),
  dozenWords: ['düzine'],
  dayWords: splitPhrases('gün, gece, hafta'),
  degreeWords: splitPhrases('derece, derecede, derecelik'),
  ovenWords: splitPhrases('fırın, fırında, sıcaklık'),
  panWords: splitPhrases('kalıp, kalıbı, tepsi, tepsisi, borcam'),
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
  listConjunctions: ['ve'],
  purposeWords: ['nasıl'],
  chapterNames: splitPhrases('bölüm …, çorbalar, salatalar, tatlılar, … yemekleri, … tarifleri, … tarif defteri'),
  dishWords: splitPhrases(`
    çorbası, salatası, kek, keki, böreği, börek, kurabiye, kurabiyesi, pilavı, pilav, köfte, köftesi, tatlısı, helvası,
    poğaça, kebabı, sarması, dolması, çörek, çöreği, pastası, turşusu, reçeli, kavurması, sote, mantısı`),
  titleTemplates: splitPhrases(`
    konu: ynt:/re:/ilt: _, başlık:/tarif:/konu: _, … canım/kızım/oğlum/sana/işte _ tarifi/tarifini …, _ tarifini …,
    _ tarifi şöyle, _ için malzemeler/gerekenler, _ için/malzemeleri/şöyle, yemeğin/tarifin/tarif adı: _`),
  liquids: splitPhrases('su, suyu, süt, yağ'),
  connectives: splitPhrases('ve, veya, ile, bir, ince'),
  commonWords: splitPhrases('ve, ile, bir, için, adet, kaşığı, kaşık, bardağı, bardak, yumurta, süt, dakika, soğan'),
  methodWords: splitPhrases(`
    önce, sonra, en son, hepsi, hepsini, iyice, ateşte, tavada, fırında, fırına, tencereye, tepsiye, dolapta`),
  conversationWords: splitPhrases(`
    ben, bana, beni, benim, biz, bizim, sana, seni, sizin, sizlere, kızlar, arkadaşlar, canlar, tarifimi, tarifini,
    video, videoyu, kanalıma, bugün, dün, yazıyorum, aldım, unutmayın, valla`),
  remarkWords: splitPhrases('için, veya, ya da, isteğe, isteyen, arzuya, varsa'),
  // Case endings and converbs: "naneyi", "yağında", "eklenip", "sararınca"
  clauseWordSource:
    '.{3,}(?:[ae]y[aei]|[iu]n[iu]|[iu]nd[ae]|[iu]nc[ae]|[iu]p|[ae]r[ae]k|m[ae]d[ae]n|[^aeiou]l[ae]|[iu]l[iu]r|m[ae]k|s[iu]n)|dakika|saat|.{4,}[ae]n[ae]',
  // "ekle", "eklenir" and "eklersin" have a listed stem. "ufalayın" and "eziyoruz" are verbs by their form. The bare
  // stems "at" and "soy" are also English words.
  finalVerbSource: `${buildPhraseSource(VERB_STEMS)}(?:[iu]n|[iu]?[ln][iu]r|[aeiu]?r?s[iu]n|y?[iu]p|(?<!\\bat|\\bsoy))|[a-z]{2,}(?:y[iu]n|(?<!bilirs)[iu]n[iu]z|[ae]lim|[ael]c[ae]k(?:sin)?|[ae]rsin|yor(?:u[zm]|sun))`,
  approximations: splitPhrases('yaklaşık, ortalama, en az, isteğe bağlı, isteğe göre, arzuya göre, tepeleme, silme, ~'),
  unitModifiers: splitPhrases('büyük, küçük, orta, boy, tepeleme, silme, dolu, ince, kalın, iri'),
  qualifiers: splitPhrases('dolusu, kadar, yakın, silme, tepeleme, biraz az, biraz fazla, az'),
  literalLabels: splitPhrases('düzine, cm'),
  formatSizePerPiece: size => `tanesi ${size}`,
  portionCuts: splitPhrases('fileto, biftek, pirzola, bonfile, göğsü, levrek, çipura'),
  additionWords: ['artı', 've'],
  alternativeWords: splitPhrases('veya, ya da, yoksa, yerine'),
  companionWords: ['ile'],
  foodParts: splitPhrases('için, üzerine'),
  identifierWords: splitPhrases('no, numara, tip, sayfa, adım'),
  remarks: splitPhrases('isteğe bağlı, isteğe göre, arzuya göre, damak tadına göre, yeteri kadar, lazım'),
}
