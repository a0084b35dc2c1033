import { buildPhraseSource } from '../../../quantity/textScanning'
import { splitPhrases } from '../../../text/splitText'

const VERB_STEMS = splitPhrases(`
  aç, al, aktar, at, bekle, beklet, bırak, böl, çek, çevir, çıkar, çırp, demle, dilimle, dinlendir, diz, doğra,
  doldur, dök, ed, ekle, erit, ez, geçir, gezdir, haşla, hazırla, ısıt, ıslat, kapat, karıştır, kat, kavur, kayna,
  kaynat, kes, kır, kızart, koy, piş, pişir, rendele, sar, serp, serpiştir, sık, soğut, sotele, soy, sür, süsle, süz,
  ver, yağla, yap, yay, yerleştir, yıka, yoğur, harmanla, dinlen, kızar, yuvarla, tuzla, batır, bula, ört, indir,
  yak, öldür, fırınla, ov, ovala, yedir, bastır, tut, ser, ayır, sal`)

export const TR_RECIPE_TEXT = {
  ingredientHeadings: splitPhrases(`
    … Malzemeler …, … malzemeleri, … malzeme listesi, … malzemesi, malzeme, içindekiler, … gerekenler,
    … malzemeleri nelerdir`),
  stepHeadings: splitPhrases(`
    … Hazırlanışı, hazırlanış, hazırlık, … yapılışı, yapılış, … yapımı, … nasıl yapılır …, … nasıl hazırlanır,
    talimatlar, adımlar, … adımları, … yapım aşamaları, yöntem`),
  noteHeadings: splitPhrases(`
    not, notlar, … püf noktası, … püf noktaları …, ipucu, ipuçları, … önerisi, … önerileri, kaynak`),
  equipmentHeadings: splitPhrases('ekipman, ekipmanlar, … gereçler'),
  asideHeadings: splitPhrases('… besin değerleri …, … besin değeri, … videosu, etiketler …, kategoriler …'),
  endHeadings: splitPhrases(`
    yorumlar, yorumunuz, yorum yaz, benzer …, ilgili …, diğer tarifler …, bunları da …, önceki tarif …,
    sonraki tarif …, sıkça sorulan …, … tarifi denediniz …`),
  sources: splitPhrases('… bardağı ölçüsü …, … bardak ölçüsü …'),
  greetings: splitPhrases(`
    merhaba …, selam …, canım …, kızım …, oğlum …, yavrum …, tamam …, tabii, teşekkürler …, teşekkür ederim …,
    sağ ol …, öptüm …, öpüyorum …, sevgiler …, … kolay gelsin …, afiyet olsun …, afiyetler …, deneyenlere …,
    şimdiden afiyet …, bu kadar, … tarif şöyle, işte tarif …, ellerine sağlık …`),
  mailHeaders: splitPhrases('kimden, kime, konu, tarih'),
  buttons: splitPhrases(`
    ara, menü, yanıtla, devamı, yazdır, kaydet, paylaş, beğen, beğeni, yorum, oy, yorum yap, giriş yap, tarife git,
    hakkımızda, iletişim, deftere ekle, ana sayfa, anasayfa, tarifler, medya dahil edilmedi, fotoğraf …, … göster`),
  adLabels: splitPhrases('reklam, sponsorlu …'),
  promotions: splitPhrases(`
    abone, tıklayın, tıklayınız, alışveriş listesi, alışveriş listesine, hakları saklıdır, yorumlarda, takip etmeyi,
    beğenmeyi, indirim, kupon`),
  teasers: splitPhrases('… ilginizi çekebilir …, bunu da deneyin …'),
  fillers: splitPhrases('tarif, tarifi, tarifin, bu, ve, için'),
  ungroupedHeadings: ['Diğer malzemeler'],
  groupLabels: splitPhrases('… için, üzerine, üzeri, üstüne, yanına, arasına, içine'),
  partNames: splitPhrases('harcı, harç, hamur, hamuru, şerbeti, şerbet, sos, sosu, kreması, terbiyesi'),
  staples: splitPhrases(`
    tuz, karabiber, yağ, zeytinyağı, tereyağı, su, şeker, un, biber, susam, maydanoz, nane, kekik, kimyon, soya`),
  vagueAmounts: splitPhrases(
    'biraz, bolca, az, bir tutam, tutam, aldığı kadar, yeteri kadar, alabildiği kadar, göz kararı',
  ),
  metadataLabels: splitPhrases('yazar, şef, kategori, zorluk, güncelleme'),
  nutrients: splitPhrases('kalori, karbonhidrat, enerji'),
  yieldLabels: splitPhrases('Miktar, kaç kişilik, kişi sayısı, porsiyon, servis'),
  valuePrefixes: ['yaklaşık'],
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
  conjunctions: splitPhrases('ve, veya'),
  purposeWords: ['nasıl'],
  chapterNames: splitPhrases(`
    bölüm …, çorbalar, salatalar, mezeler, zeytinyağlılar, … yemekleri, ana yemekler, pilavlar, hamur işleri, tatlılar`),
  titleTemplates: splitPhrases(`
    başlık:/tarif:/konu: _, … canım/kızım/oğlum/sana/işte _ tarifi/tarifini …, _ tarifini …, _ tarifi şöyle,
    _ için malzemeler/gerekenler, _ için/malzemeleri/şöyle`),
  creditLabels: ['fotoğraf'],
  liquids: splitPhrases('su, suyu, süt, yağ'),
  connectives: splitPhrases('ve, veya, ile, bir, ince'),
  commonWords: splitPhrases(`
    ve, ile, bir, için, adet, kaşığı, kaşık, bardağı, bardak, su, tuz, un, yumurta, şeker, süt, dakika, soğan,
    malzemeler`),
  methodWords: splitPhrases(`
    önce, sonra, en son, hepsi, hepsini, iyice, ateşte, ocakta, tavada, fırında, fırına, tencereye, tepsiye, dolapta,
    dolaba`),
  remarkWords: splitPhrases('için, veya, ya da, isteğe, isteyen, arzuya, varsa'),
  // Case endings and converbs: "naneyi", "yağında", "eklenip", "sararınca"
  clauseWordSource:
    '.{3,}(?:[ae]y[aei]|[iu]n[iu]|[iu]nd[ae]|[iu]nc[ae]|[iu]p|[ae]r[ae]k|m[ae]d[ae]n|[^aeiou]l[ae]|[iu]l[iu]r|m[ae]k|s[iu]n)|dakika|saat|.{4,}[ae]n[ae]',
  // "ekle", "eklenir" and "eklersin" have a listed stem. "ufalayın" and "eziyoruz" are verbs by their form. The bare
  // stems "at" and "soy" are also English words.
  finalVerbSource: `${buildPhraseSource(VERB_STEMS)}(?:[iu]n|[iu]?[ln][iu]r|[aeiu]?r?s[iu]n|y?[iu]p|(?<!^at|^soy))|[a-z]{2,}(?:y[iu]n|(?<!bilirs)[iu]n[iu]z|[ae]lim|[ael]c[ae]k(?:sin)?|[ae]rsin|yor(?:u[zm]|sun))`,
}
